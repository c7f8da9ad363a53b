import {
  getPack,
  getPriceBreakKey,
  getPricesId,
  type AuditChange,
  type PriceBreak,
  type Product,
} from '@cratewell/domain';
import {uniqBy} from 'es-toolkit';

import {loadForSave} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';

/** Lists each break's price before and after, under the field `priceBreaks.<pack name or unit>.<minQty>`. */
function listPriceChanges(
  product: Product,
  before: readonly PriceBreak[],
  after: readonly PriceBreak[],
): AuditChange[] {
  return uniqBy([...after, ...before], getPriceBreakKey).map(priceBreak => {
    const {packId, minQty} = priceBreak;
    const label = product.packs.find(pack => pack.id === packId)?.name ?? packId ?? product.unit;
    const findPrice = (priceBreaks: readonly PriceBreak[]): number | null =>
      priceBreaks.find(candidate => getPriceBreakKey(candidate) === getPriceBreakKey(priceBreak))?.unitPrice ?? null;
    return {field: `priceBreaks.${label}.${minQty}`, before: findPrice(before), after: findPrice(after)};
  });
}

export const savePrices: OperationHandler<'savePrices'> = {
  listReads: ({priceListId, productId}) => [
    {collection: 'prices', id: getPricesId(priceListId, productId)},
    {collection: 'priceLists', id: priceListId},
    {collection: 'products', id: productId},
  ],

  async run(context, payload) {
    const {unit} = context;
    const {priceListId, productId, version, priceBreaks} = payload;
    const id = getPricesId(priceListId, productId);
    const priceList = await unit.get('priceLists', priceListId);
    const product = await unit.get('products', productId);
    const current = await loadForSave(unit, 'prices', {id, version});
    // `getPack` refuses a pack that the product does not have.
    for (const {packId} of priceBreaks) {
      getPack(product, packId);
    }

    unit.save('prices', id, {priceListId, productId, priceBreaks});
    context.addAuditEvent({
      type: 'price',
      subjectId: productId,
      subjectName: `${product.name} (${priceList.name})`,
      changes: listPriceChanges(product, current?.priceBreaks ?? [], priceBreaks),
    });
    return {id};
  },
};
