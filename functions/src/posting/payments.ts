import {addShiftPayment, type Payment, type RecordFields} from '@cratewell/domain';

import type {OperationContext} from '../runner/OperationContext';
import {addDailyTotals} from './dailyTotals';
import {updateShift} from './shifts';

export type NewPayment = Omit<RecordFields<Payment>, 'docType' | 'at' | 'date'>;

/**
 * Writes a Payment and adds money that moved to the totals of the day and of its shift. The caller
 * updates the invoice and the account.
 */
export async function recordPayment(context: OperationContext, payment: NewPayment): Promise<void> {
  const {unit, time} = context;
  unit.create('payments', context.createChildId(), {...payment, docType: 'sale', at: time.occurredAt, date: time.date});
  if (payment.method !== 'account') {
    await addDailyTotals(unit, time.date, {paymentsByMethod: {[payment.method]: payment.amount}});
  }
  if (payment.shiftId) {
    const allowsAnyOwner = payment.kind === 'reversal';
    await updateShift(context, payment.shiftId, shift => addShiftPayment(shift, payment), {allowsAnyOwner});
  }
}
