import {allocatePayment, getOutstandingAmount, type Customer, type SalesDoc} from '@cratewell/domain';
import {sumBy} from 'es-toolkit';

import type {MoneyMethod} from '../../widgets/PaymentFields';

export interface PaymentValues {
  method: MoneyMethod;
  /** Undefined until the user types, while the amount follows what is outstanding. */
  amount?: number | null;
  /** The chosen invoices, in the order in which they are paid. Empty for oldest first. */
  docIds: string[];
  keepAsCredit: boolean;
}

export interface PaymentPreview {
  outstandingAmount: number;
  /** What the customer hands over, as the amount field holds it. */
  amount: number | null;
  excessAmount: number;
  change: number;
  /** What is recorded: the amount net of change. */
  netAmount: number;
  amountsByInvoiceId: Map<string, number>;
}

/** `openInvoices` are oldest due first, and may be only some of those that make up the balance. */
export function previewPayment(
  {method, amount: typedAmount, docIds, keepAsCredit}: PaymentValues,
  customer: Pick<Customer, 'balance'>,
  openInvoices: readonly SalesDoc[],
): PaymentPreview {
  const hasChoice = docIds.length > 0;
  const invoices = hasChoice
    ? docIds.flatMap(id => openInvoices.find(invoice => invoice.id === id) ?? [])
    : openInvoices;
  const outstandingAmount = hasChoice ? sumBy(invoices, getOutstandingAmount) : Math.max(customer.balance, 0);
  const amount = typedAmount === undefined ? outstandingAmount || null : typedAmount;
  const validAmount = amount || 0;
  const excessAmount = Math.max(validAmount - outstandingAmount, 0);
  const change = method === 'cash' && !keepAsCredit && outstandingAmount > 0 ? excessAmount : 0;
  const {parts} = allocatePayment(validAmount, invoices);
  return {
    outstandingAmount,
    amount,
    excessAmount,
    change,
    netAmount: validAmount - change,
    amountsByInvoiceId: new Map(parts.map(part => [part.invoice.id, part.amount])),
  };
}
