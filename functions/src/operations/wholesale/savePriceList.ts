import {loadForSave} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';

export const savePriceList: OperationHandler<'savePriceList'> = {
  listReads: ({id}) => [{collection: 'priceLists', id}],

  async run(context, payload) {
    const {id, name, discountBp} = payload;
    const current = await loadForSave(context.unit, 'priceLists', payload);
    context.unit.save('priceLists', id, {name, discountBp});
    context.addAuditEvent({
      type: 'price',
      subjectId: id,
      subjectName: name,
      changes: [{field: 'discountBp', before: current?.discountBp ?? 0, after: discountBp}],
    });
    return {id};
  },
};
