import type {OperationHandler} from '../../runner/handler';
import {listCartReads, loadCart} from './cart';
import {cancelHeldSale} from './heldSales';

export const holdSale: OperationHandler<'holdSale'> = {
  listReads: listCartReads,

  async run(context, payload) {
    const {fields} = await loadCart(context, payload);
    if (payload.heldSaleId) {
      await cancelHeldSale(context, payload.heldSaleId);
    }
    context.unit.create('salesDocs', payload.id, {...fields, flags: context.flags});
    return {id: payload.id, amount: fields.total};
  },
};
