import {getExcessPaymentAfterVoid, RefusalError} from '@cratewell/domain';

import {addAmounts} from '../../posting/amounts';
import {setKeyOwnerId} from '../../posting/uniqueKeys';
import {requireStatus} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import {loadPurchaseOrder, updatePurchaseOrder} from './purchaseOrders';
import {addReversingEntry, buildReversal} from './supplierAccounts';
import {getReferenceKey, settleBills} from './supplierBills';

/** What was paid on the bill moves to the order's other bills, and its reference is released. */
export const voidSupplierBill: OperationHandler<'voidSupplierBill'> = {
  listReads: ({id}) => [{collection: 'supplierBills', id}],

  async run(context, {id, reason}) {
    const {unit} = context;
    const bill = await unit.get('supplierBills', id);
    const {amount, taxAmount, paid, dueDate, reference} = bill;
    const order = await loadPurchaseOrder(context, bill.purchaseOrderId);
    requireStatus(bill, ['open', 'paid']);
    const excessAmount = getExcessPaymentAfterVoid(order, bill);
    if (excessAmount > 0) {
      const message = `Purchase order ${order.id}: paid ${order.paid} exceeds billed ${order.billed - amount} without bill ${id}.`;
      throw new RefusalError('paymentsExceedBills', message, {recordId: order.id, excessAmount});
    }

    const reversal = buildReversal(context, reason);
    unit.edit('supplierBills', id, {status: 'voided', paid: 0, reversal});
    const referenceKey = getReferenceKey(bill);
    await unit.load([referenceKey]);
    setKeyOwnerId(unit, referenceKey, null);
    updatePurchaseOrder(unit, order, {billed: order.billed - amount, billedTax: order.billedTax - taxAmount});
    const changesByDueDate = addAmounts(await settleBills(unit, order.id, paid), {[dueDate]: paid - amount});
    await addReversingEntry(
      context,
      order,
      {type: 'billVoid', amount: -amount, refId: id, reference, method: null},
      changesByDueDate,
      reversal,
    );
    return {id};
  },
};
