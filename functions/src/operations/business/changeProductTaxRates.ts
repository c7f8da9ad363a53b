import type {OperationHandler} from '../../runner/handler';

/** Skips a product that no longer has `fromTaxRateBp`, so a stale or repeated list overwrites no other edit. */
export const changeProductTaxRates: OperationHandler<'changeProductTaxRates'> = {
  async run(context, {fromTaxRateBp, toTaxRateBp, lines}) {
    const {unit} = context;
    const productsById = await unit.getMany(
      'products',
      lines.map(line => line.productId),
    );
    for (const {id, name, taxRateBp} of productsById.values()) {
      if (taxRateBp === fromTaxRateBp && taxRateBp !== toTaxRateBp) {
        unit.edit('products', id, {taxRateBp: toTaxRateBp});
        context.addAuditEvent({
          type: 'price',
          subjectId: id,
          subjectName: name,
          changes: [{field: 'taxRateBp', before: taxRateBp, after: toTaxRateBp}],
        });
      }
    }
    return {id: unit.business.id};
  },
};
