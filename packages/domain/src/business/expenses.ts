import type {Payload} from '../operations';
import type {RecordFields} from '../records';
import type {Expense} from './records';

/** Returns the fields that `saveExpense` stores, so that a device can show a queued expense the same way. */
export function buildExpenseFields(
  {date, category, amount, method, note}: Payload<'saveExpense'>,
  userId: string,
  current?: Expense,
): RecordFields<Expense> {
  return {
    date,
    category,
    amount,
    method,
    note: note === undefined ? (current?.note ?? null) : note,
    status: 'recorded',
    voidReason: null,
    createdBy: current?.createdBy ?? userId,
  };
}
