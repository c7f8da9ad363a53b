import type {AuditEvent, PostingTime, PurchaseOrder, RecordFields, Reversal, SupplierEntry} from '@cratewell/domain';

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

export function buildReversal({member, time}: OperationContext, reason: string | null | undefined): Reversal {
  return {occurredAt: time.occurredAt, userId: member.userId, reason: reason ?? null};
}

/** As `addSupplierEntry`, for an entry that undoes an earlier one and so also goes into the activity log. */
export async function addReversingEntry(
  context: OperationContext,
  order: PurchaseOrder,
  entry: NewEntry & Pick<AuditEvent, 'type'>,
  changesByDueDate: Record<string, number>,
  {reason}: Reversal,
): Promise<void> {
  const {id, name, balance} = await context.unit.get('suppliers', order.supplierId);
  await addSupplierEntry(context, order, entry, changesByDueDate);
  context.addAuditEvent({
    type: entry.type,
    subjectId: id,
    subjectName: name,
    changes: [{field: 'balance', before: balance, after: balance + entry.amount}],
    reason: reason ?? undefined,
  });
}
