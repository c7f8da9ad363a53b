import {sum, sumBy} from 'es-toolkit';

import {createViolation, type Violation} from '../errors';
import type {Customer, Payment, PaymentMethod} from './records';
import {getOutstandingAmount, type InvoiceAmounts} from './salesDocs';

export const MAX_PAYMENT_DOCUMENTS = 200;

export interface PaymentAllocation<Invoice> {
  parts: {invoice: Invoice; amount: number}[];
  /** What is left after every invoice is settled. */
  excessAmount: number;
}

export interface PaymentSettlement<Invoice> extends Pick<PaymentAllocation<Invoice>, 'parts'> {
  /** Cash that is handed back. */
  change: number;
  /** The excess that the customer's account keeps. */
  credit: number;
  violations: Violation[];
}

/** Spreads `amount` over `invoices` in the given order. */
export function allocatePayment<Invoice extends InvoiceAmounts>(
  amount: number,
  invoices: readonly Invoice[],
): PaymentAllocation<Invoice> {
  const parts: PaymentAllocation<Invoice>['parts'] = [];
  let excessAmount = amount;
  for (const invoice of invoices) {
    const partAmount = Math.min(excessAmount, getOutstandingAmount(invoice));
    if (partAmount > 0) {
      parts.push({invoice, amount: partAmount});
      excessAmount -= partAmount;
    }
  }
  return {parts, excessAmount};
}

/**
 * Allocates a customer's payment and decides what its excess becomes. An amount that is
 * `netOfChange` gives no more change, because the client has already handed that back.
 */
export function settlePayment<Invoice extends InvoiceAmounts>(
  payment: {method: PaymentMethod; amount: number; keepAsCredit: boolean; netOfChange: boolean},
  invoices: readonly Invoice[],
): PaymentSettlement<Invoice> {
  const {parts, excessAmount} = allocatePayment(payment.amount, invoices);
  if (excessAmount === 0 || payment.keepAsCredit) {
    return {parts, change: 0, credit: excessAmount, violations: []};
  }
  if (payment.method === 'cash' && !payment.netOfChange && parts.length > 0) {
    return {parts, change: excessAmount, credit: 0, violations: []};
  }
  const message = `amount ${payment.amount} exceeds the outstanding amount by ${excessAmount}.`;
  return {
    parts,
    change: 0,
    credit: excessAmount,
    violations: [createViolation('overpayment', message, {excessAmount})],
  };
}

/** Returns the customer's credit that settles no invoice yet. */
export function getUnappliedCredit(customer: Pick<Customer, 'balance' | 'outstandingByDueDate'>): number {
  return sum(Object.values(customer.outstandingByDueDate)) - customer.balance;
}

/** True when `invoices` account for all that the customer owes, so a cached list of them is complete and current. */
export function isBalanceItemized(customer: Pick<Customer, 'balance'>, invoices: readonly InvoiceAmounts[]): boolean {
  return sumBy(invoices, getOutstandingAmount) === Math.max(customer.balance, 0);
}

/** `payments` are the records that share one `groupId`. */
export function isPaymentReversed(payments: readonly Pick<Payment, 'kind'>[]): boolean {
  return payments.some(payment => payment.kind === 'reversal');
}
