import {requireStatus, requireVersion} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import {loadPurchaseOrder, updateExpectedDelivery, updatePurchaseOrder} from './purchaseOrders';

/** Cancels an order, or closes it short when part of it has been received or billed. */
export const cancelPurchaseOrder: OperationHandler<'cancelPurchaseOrder'> = {
  async run(context, {id, version}) {
    const {unit} = context;
    const current = await loadPurchaseOrder(context, id);
    requireVersion(current, version);
    requireStatus(current, ['draft', 'sent', 'partReceived']);
    const order = updatePurchaseOrder(unit, current, {closedAt: unit.now});
    if (order.sentAt) {
      await updateExpectedDelivery(unit, order);
    }
    return {id, number: order.number};
  },
};
