import {QUERIES, type RecordKey, type SupplierBill} from '@cratewell/domain';
import {orderBy} from 'es-toolkit';

import {getUniqueKey} from '../../posting/uniqueKeys';
import type {UnitOfWork} from '../../runner/UnitOfWork';

type ChangesByDueDate = Record<string, number>;

/** A reference is unique for its supplier, ignoring case. */
export function getReferenceKey({supplierId, reference}: SupplierBill): RecordKey {
  return getUniqueKey('billReference', `${supplierId}_${reference.normalize('NFC').toLowerCase()}`);
}

/** Adds the signed `amount` to the `paid` of `bills` in order, keeping each between 0 and its own amount. */
function allocateAmount(unit: UnitOfWork, bills: readonly SupplierBill[], amount: number): ChangesByDueDate {
  const changesByDueDate: ChangesByDueDate = {};
  let remainingAmount = amount;
  for (const bill of bills) {
    const paid = Math.min(Math.max(bill.paid + remainingAmount, 0), bill.amount);
    const status = paid === bill.amount ? 'paid' : 'open';
    if (status !== bill.status) {
      unit.edit('supplierBills', bill.id, {paid, status});
    } else if (paid !== bill.paid) {
      unit.update('supplierBills', bill.id, {paid});
    }
    changesByDueDate[bill.dueDate] = (changesByDueDate[bill.dueDate] ?? 0) - (paid - bill.paid);
    remainingAmount -= paid - bill.paid;
  }
  return changesByDueDate;
}

/** Pays the order's bills, oldest due first, and returns the negative change for each due date. */
export async function settleBills(
  unit: UnitOfWork,
  purchaseOrderId: string,
  amount: number,
): Promise<ChangesByDueDate> {
  const bills = await unit.query(QUERIES.supplierBillsByDueDate({where: {purchaseOrderId, status: 'open'}}));
  return allocateAmount(unit, bills, amount);
}

/** Takes `amount` off the order's bills, most recently settled first, and returns the positive change for each due date. */
export async function reopenBills(
  unit: UnitOfWork,
  purchaseOrderId: string,
  amount: number,
): Promise<ChangesByDueDate> {
  const bills = await unit.query(QUERIES.supplierBillsByDueDate({where: {purchaseOrderId}}));
  const settledBills = bills.filter(bill => bill.paid > 0);
  return allocateAmount(unit, orderBy(settledBills, ['changeSeq', 'dueDate'], ['desc', 'desc']), -amount);
}
