import {
  allocatePayment,
  getInvoiceStatus,
  getOutstandingAmount,
  getUnappliedCredit,
  OPEN_INVOICE_STATUSES,
  QUERIES,
  type SalesDoc,
} from '@cratewell/domain';
import {sumBy} from 'es-toolkit';

import type {OperationContext} from '../runner/OperationContext';
import type {UnitOfWork} from '../runner/UnitOfWork';
import {changeOutstandingAmount} from './accounts';
import {recordPayment, type NewPayment} from './payments';

/** Returns the customer's unpaid invoices and opening balances, oldest due first. */
export function listOpenInvoices(unit: UnitOfWork, customerId: string): Promise<SalesDoc[]> {
  return unit.query(QUERIES.salesDocsByDueDate({where: {customerId, status: OPEN_INVOICE_STATUSES}}));
}

/** Adds `change` to a loaded invoice, and updates its status and its loaded customer's outstanding amounts. */
export function changeInvoiceAmounts(
  unit: UnitOfWork,
  invoiceId: string,
  change: Partial<Pick<SalesDoc, 'paid' | 'credited'>>,
): void {
  const invoice = unit.require('salesDocs', invoiceId);
  const amounts = {
    total: invoice.total,
    paid: invoice.paid + (change.paid ?? 0),
    credited: invoice.credited + (change.credited ?? 0),
  };
  const status = getInvoiceStatus(amounts);
  if (status === invoice.status) {
    unit.update('salesDocs', invoiceId, amounts);
  } else {
    unit.edit('salesDocs', invoiceId, {...amounts, status});
  }
  if (invoice.customerId && invoice.dueDate) {
    const outstandingChange = getOutstandingAmount(amounts) - getOutstandingAmount(invoice);
    changeOutstandingAmount(unit, invoice.customerId, invoice.dueDate, outstandingChange);
  }
}

/** Writes a Payment against a loaded invoice and adds it to `paid`. The caller writes the account entry. */
export async function recordInvoicePayment(
  context: OperationContext,
  invoiceId: string,
  payment: Omit<NewPayment, 'docId' | 'docNumber' | 'customerId'>,
): Promise<void> {
  const {number, customerId} = context.unit.require('salesDocs', invoiceId);
  await recordPayment(context, {...payment, docId: invoiceId, docNumber: number, customerId});
  changeInvoiceAmounts(context.unit, invoiceId, {paid: payment.amount});
}

function recordCredit(context: OperationContext, invoiceId: string, amount: number, groupId: string): Promise<void> {
  return recordInvoicePayment(context, invoiceId, {kind: 'credit', method: 'account', amount, groupId, shiftId: null});
}

/** Settles a loaded customer's open invoices with their unapplied credit, oldest due first. */
export async function applyCustomerCredit(
  context: OperationContext,
  customerId: string,
  groupId: string,
): Promise<void> {
  const {unit} = context;
  const credit = getUnappliedCredit(unit.require('customers', customerId));
  if (credit <= 0) {
    return;
  }
  for (const {invoice, amount} of allocatePayment(credit, await listOpenInvoices(unit, customerId)).parts) {
    await recordCredit(context, invoice.id, amount, groupId);
  }
}

/** Reopens invoices, latest settled first, that were settled with credit which a reversal has since removed. */
export async function withdrawCustomerCredit(
  context: OperationContext,
  customerId: string,
  groupId: string,
): Promise<void> {
  const {unit} = context;
  let shortfall = -getUnappliedCredit(unit.require('customers', customerId));
  if (shortfall <= 0) {
    return;
  }
  const payments = await unit.query(QUERIES.paymentsByTime({where: {customerId, kind: 'credit'}}));
  for (const invoiceId of new Set(payments.flatMap(payment => payment.docId ?? []))) {
    const appliedCredit = sumBy(payments, payment => (payment.docId === invoiceId ? payment.amount : 0));
    const amount = Math.min(shortfall, appliedCredit);
    if (amount > 0) {
      await unit.get('salesDocs', invoiceId);
      await recordCredit(context, invoiceId, -amount, groupId);
      shortfall -= amount;
    }
  }
}
