import {RefusalError} from '@cratewell/domain';

import {requireStatus, requireUnusedId} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import {loadPurchaseOrder, updatePurchaseOrder} from './purchaseOrders';
import {addSupplierEntry} from './supplierAccounts';
import {settleBills} from './supplierBills';

export const recordSupplierPayment: OperationHandler<'recordSupplierPayment'> = {
  listReads: ({id, purchaseOrderId}) => [
    {collection: 'supplierPayments', id},
    {collection: 'purchaseOrders', id: purchaseOrderId},
  ],

  async run(context, {id, purchaseOrderId, method, amount}) {
    const {unit, time} = context;
    const order = await loadPurchaseOrder(context, purchaseOrderId);
    await requireUnusedId(unit, 'supplierPayments', id);
    requireStatus(order, ['sent', 'partReceived', 'received', 'billed', 'paid']);
    const unpaidAmount = order.billed - order.paid;
    if (amount > unpaidAmount) {
      const message = `Purchase order ${order.id}: amount ${amount} exceeds the unpaid amount ${unpaidAmount}.`;
      throw new RefusalError('overpayment', message, {recordId: order.id, excessAmount: amount - unpaidAmount});
    }

    unit.create('supplierPayments', id, {
      docType: 'purchase',
      docId: order.id,
      docNumber: order.number,
      supplierId: order.supplierId,
      method,
      amount,
      at: time.occurredAt,
      date: time.date,
    });
    updatePurchaseOrder(unit, order, {paid: order.paid + amount});
    const changesByDueDate = await settleBills(unit, order.id, amount);
    await addSupplierEntry(
      context,
      order,
      {type: 'payment', amount: -amount, refId: id, reference: null, method},
      changesByDueDate,
    );
    return {id};
  },
};
