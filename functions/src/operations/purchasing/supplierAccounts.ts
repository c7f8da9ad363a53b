import type {PostingTime, PurchaseOrder, RecordFields, SupplierEntry} from '@cratewell/domain';

import {addOutstandingAmounts} from '../../posting/amounts';
import type {OperationContext} from '../../runner/OperationContext';

type NewEntry = Omit<
  RecordFields<SupplierEntry>,
  keyof PostingTime | 'supplierId' | 'purchaseOrderId' | 'purchaseOrderNumber'
>;

/** The only way a supplier's `balance` changes. The values of `changesByDueDate` sum to the entry's amount. */
export async function addSupplierEntry(
  context: OperationContext,
  order: PurchaseOrder,
  entry: NewEntry,
  changesByDueDate: Record<string, number>,
): Promise<void> {
  const {unit, time} = context;
  const supplier = await unit.get('suppliers', order.supplierId);
  unit.create('supplierEntries', context.createChildId(), {
    ...entry,
    ...time,
    supplierId: supplier.id,
    purchaseOrderId: order.id,
    purchaseOrderNumber: order.number,
  });
  unit.update('suppliers', supplier.id, {
    balance: supplier.balance + entry.amount,
    outstandingByDueDate: addOutstandingAmounts(supplier.outstandingByDueDate, changesByDueDate),
  });
}
