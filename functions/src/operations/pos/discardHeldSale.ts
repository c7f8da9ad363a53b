import type {OperationHandler} from '../../runner/handler';
import {cancelHeldSale} from './heldSales';

export const discardHeldSale: OperationHandler<'discardHeldSale'> = {
  async run(context, {id}) {
    await cancelHeldSale(context, id);
    return {id};
  },
};
