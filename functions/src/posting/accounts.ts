import type {AccountEntry, PostingTime, RecordFields} from '@cratewell/domain';

import type {OperationContext} from '../runner/OperationContext';
import type {UnitOfWork} from '../runner/UnitOfWork';
import {addOutstandingAmounts} from './amounts';

/** The only way a loaded customer's `balance` changes, so it always equals the sum of their entries. */
export function addAccountEntry(
  context: OperationContext,
  entry: Omit<RecordFields<AccountEntry>, keyof PostingTime>,
  time: PostingTime = context.time,
): void {
  const {unit} = context;
  unit.create('accountEntries', context.createChildId(), {...entry, ...time});
  unit.update('customers', entry.customerId, {
    balance: unit.require('customers', entry.customerId).balance + entry.amount,
  });
}

/** Records that what a loaded customer owes on `dueDate` changed by `amount`. */
export function changeOutstandingAmount(unit: UnitOfWork, customerId: string, dueDate: string, amount: number): void {
  const {outstandingByDueDate} = unit.require('customers', customerId);
  unit.update('customers', customerId, {
    outstandingByDueDate: addOutstandingAmounts(outstandingByDueDate, {[dueDate]: amount}),
  });
}
