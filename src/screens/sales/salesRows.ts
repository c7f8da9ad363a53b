import {getOutstandingAmount, isOverdue, type SalesDoc, type SalesStatus} from '@cratewell/domain';

import type {BadgeProps} from '../../components/Badge';
import {accounts} from '../../constants/strings/accounts';
import {common} from '../../constants/strings/common';
import {salesKindNames, salesStatusNames} from '../../constants/strings/sales';
import type {Tone} from '../../constants/theme';
import {getSalesDocNumber, isAwaitingSync} from '../../format/salesDocs';
import {WAITING_BADGE} from '../../widgets/badges';
import {isCreditNote, type SalesRecord} from './salesPages';

const STATUS_TONES: Record<SalesStatus, Tone> = {
  draft: 'neutral',
  held: 'neutral',
  confirmed: 'info',
  invoiced: 'info',
  partPaid: 'warning',
  paid: 'success',
  cancelled: 'neutral',
};

/** An order, an invoice or a credit note as the list shows it. A credit note's amounts are negative. */
export interface SalesRow {
  id: string;
  kind: keyof typeof salesKindNames;
  number: string;
  date: string;
  dueDate: string | null;
  customerName: string;
  badge: BadgeProps;
  subtotal: number;
  taxTotal: number;
  total: number;
  outstandingAmount: number;
}

export function getSalesDocBadge(document: SalesDoc, today: string): BadgeProps {
  if (isAwaitingSync(document)) {
    return WAITING_BADGE;
  }
  return isOverdue(document, today)
    ? {label: accounts.overdue, tone: 'error'}
    : {label: salesStatusNames[document.status], tone: STATUS_TONES[document.status]};
}

export const CREDIT_NOTE_BADGE: BadgeProps = {label: salesKindNames.creditNote, tone: 'neutral'};

export function toSalesRow(record: SalesRecord, today: string): SalesRow {
  const {id, date, subtotal, taxTotal, total} = record;
  const identity = {id, date, customerName: record.customerName ?? common.walkInCustomer};
  if (isCreditNote(record)) {
    return {
      ...identity,
      kind: 'creditNote',
      number: record.number,
      dueDate: null,
      badge: CREDIT_NOTE_BADGE,
      subtotal: 0 - subtotal,
      taxTotal: 0 - taxTotal,
      total: 0 - total,
      outstandingAmount: 0,
    };
  }
  return {
    ...identity,
    kind: record.kind,
    number: getSalesDocNumber(record),
    dueDate: record.dueDate,
    badge: getSalesDocBadge(record, today),
    subtotal,
    taxTotal,
    total,
    outstandingAmount: record.kind === 'order' ? 0 : getOutstandingAmount(record),
  };
}
