import {
  addRunningBalances,
  getOutstandingAmount,
  isBalanceItemized,
  type Customer,
  type SalesDoc,
} from '@cratewell/domain';
import {sumBy} from 'es-toolkit';

import type {BadgeProps} from '../../components/Badge';
import {accounts} from '../../constants/strings/accounts';
import {paymentMethodNames} from '../../constants/strings/common';
import {accountEntryNames, customerDetail} from '../../constants/strings/customers';
import type {Formatter} from '../../format/Formatter';
import type {RecordPage} from '../../sync/remoteReads';
import type {AccountHistoryRow} from '../../widgets/accountHistory';
import {getDueBadge, WAITING_BADGE} from '../../widgets/badges';
import type {HistoryEntry} from './accountReads';

/** What a row opens. */
export type HistoryTarget = {kind: 'salesDoc' | 'creditNote' | 'payment'; id: string} | {kind: 'queue'};

export interface HistoryRow extends AccountHistoryRow {
  target: HistoryTarget;
}

function getTarget({type, refId: id, changeSeq}: HistoryEntry, invoiceIds: ReadonlySet<string>): HistoryTarget {
  if (type === 'creditNote' || type === 'refund') {
    return {kind: 'creditNote', id};
  }
  // The tender of a counter sale refers to its invoice.
  if (invoiceIds.has(id)) {
    return {kind: 'salesDoc', id};
  }
  return changeSeq === 0 ? {kind: 'queue'} : {kind: 'payment', id};
}

/** A running balance works back from the present one, so it needs every later entry. */
function areLatestEntriesKnown(customer: Customer, {items, isFromCache}: RecordPage<HistoryEntry>): boolean {
  return (
    !isFromCache ||
    items.some(entry => entry.changeSeq >= customer.changeSeq && entry.changeSeq > 0) ||
    sumBy(items, entry => entry.amount) === customer.balance
  );
}

/** `entries` are newest first, and start with the queued ones. */
export function buildHistoryRows(
  customer: Customer,
  entries: RecordPage<HistoryEntry>,
  openInvoices: RecordPage<SalesDoc> | undefined,
  format: Formatter,
): HistoryRow[] {
  const listRefIds = (...types: HistoryEntry['type'][]): Set<string> =>
    new Set(entries.items.filter(entry => types.includes(entry.type)).map(entry => entry.refId));
  const invoiceIds = listRefIds('invoice', 'openingBalance');
  const reversedIds = listRefIds('reversal');
  const dueDatesById = new Map(openInvoices?.items.map(invoice => [invoice.id, invoice.dueDate]));
  const hasRunningBalance = areLatestEntriesKnown(customer, entries);

  function getBadge({type, refId, changeSeq}: HistoryEntry): BadgeProps | null {
    if (changeSeq === 0) {
      return WAITING_BADGE;
    }
    if (type !== 'invoice' && type !== 'openingBalance') {
      return type === 'payment' && reversedIds.has(refId) ? {label: customerDetail.reversed, tone: 'neutral'} : null;
    }
    const dueDate = dueDatesById.get(refId);
    if (dueDate) {
      return getDueBadge(dueDate, format);
    }
    return openInvoices && isBalanceItemized(customer, openInvoices.items)
      ? {label: accounts.paid, tone: 'success'}
      : null;
  }

  return addRunningBalances(entries.items, customer.balance).map(entry => ({
    id: entry.id,
    date: entry.date,
    title: accountEntryNames[entry.type],
    reference: entry.method ? paymentMethodNames[entry.method] : entry.refNumber,
    amount: entry.amount,
    balance: hasRunningBalance || entry.changeSeq === 0 ? entry.balance : null,
    badge: getBadge(entry),
    target: getTarget(entry, invoiceIds),
  }));
}

/** The outstanding-by-invoice view: `balance` is what is left to pay on each. */
export function buildUnpaidRows(invoices: readonly SalesDoc[], format: Formatter): HistoryRow[] {
  return invoices.map(invoice => ({
    id: invoice.id,
    date: invoice.date,
    title: accountEntryNames[invoice.kind === 'openingBalance' ? 'openingBalance' : 'invoice'],
    reference: invoice.number,
    amount: invoice.total,
    balance: getOutstandingAmount(invoice),
    badge: invoice.dueDate ? getDueBadge(invoice.dueDate, format) : null,
    target: {kind: 'salesDoc', id: invoice.id},
  }));
}
