import type {Payment, RecordFields} from '@cratewell/domain';

import type {OperationContext} from '../runner/OperationContext';
import {addDailyTotals} from './dailyTotals';

export type NewPayment = Omit<RecordFields<Payment>, 'docType' | 'at' | 'date'>;

/** Writes a Payment and adds money that moved to the day's totals. The caller updates the invoice and the account. */
export async function recordPayment(context: OperationContext, payment: NewPayment): Promise<void> {
  const {unit, time} = context;
  unit.create('payments', context.createChildId(), {...payment, docType: 'sale', at: time.occurredAt, date: time.date});
  if (payment.method !== 'account') {
    await addDailyTotals(unit, time.date, {paymentsByMethod: {[payment.method]: payment.amount}});
  }
}
