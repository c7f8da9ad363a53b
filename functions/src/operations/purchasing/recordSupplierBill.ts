import {addDaysToDate, RefusalError, type SupplierBill} from '@cratewell/domain';

import {getKeyOwnerId, setKeyOwnerId} from '../../posting/uniqueKeys';
import {requireStatus, requireUnusedId} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import type {UnitOfWork} from '../../runner/UnitOfWork';
import {loadPurchaseOrder, updatePurchaseOrder} from './purchaseOrders';
import {addSupplierEntry} from './supplierAccounts';
import {getReferenceKey} from './supplierBills';

async function claimReference(unit: UnitOfWork, bill: SupplierBill): Promise<void> {
  const {id, supplierId, reference} = bill;
  const key = getReferenceKey(bill);
  await unit.load([key]);
  const ownerId = getKeyOwnerId(unit, key);
  if (ownerId) {
    const {purchaseOrderNumber} = await unit.get('supplierBills', ownerId);
    const message = `Reference ${JSON.stringify(reference)} of supplier ${supplierId} is used by bill ${ownerId}.`;
    throw new RefusalError('duplicateReference', message, {recordId: ownerId, name: purchaseOrderNumber});
  }
  setKeyOwnerId(unit, key, id);
}

export const recordSupplierBill: OperationHandler<'recordSupplierBill'> = {
  listReads: ({id, purchaseOrderId}) => [
    {collection: 'supplierBills', id},
    {collection: 'purchaseOrders', id: purchaseOrderId},
  ],

  async run(context, payload) {
    const {unit, time} = context;
    const {id, purchaseOrderId, reference, amount} = payload;
    const order = await loadPurchaseOrder(context, purchaseOrderId);
    await requireUnusedId(unit, 'supplierBills', id);
    requireStatus(order, ['sent', 'partReceived', 'received', 'billed', 'paid']);
    const supplier = await unit.get('suppliers', order.supplierId);
    const taxAmount = payload.taxAmount ?? 0;
    const dueDate = payload.dueDate ?? addDaysToDate(time.date, supplier.paymentTermsDays);

    const bill = unit.create('supplierBills', id, {
      ...time,
      supplierId: supplier.id,
      supplierName: supplier.name,
      purchaseOrderId,
      purchaseOrderNumber: order.number,
      reference,
      status: 'open',
      amount,
      taxAmount,
      paid: 0,
      dueDate,
    });
    await claimReference(unit, bill);
    updatePurchaseOrder(unit, order, {billed: order.billed + amount, billedTax: order.billedTax + taxAmount});
    await addSupplierEntry(
      context,
      order,
      {type: 'bill', amount, refId: id, reference, method: null},
      {[dueDate]: amount},
    );
    return {id};
  },
};
