import {
  getBusinessDate,
  getOutstandingAmount,
  MAX_PAYMENT_DOCUMENTS,
  OPEN_INVOICE_STATUSES,
  QUERIES,
  settleTenders,
  type AccountEntry,
  type Payload,
  type SalesDoc,
} from '@cratewell/domain';
import {differenceBy, sortBy} from 'es-toolkit';

import {listUnsentEntries, type QueueEntry} from '../../database/queue';
import {findRecord, queryRecords} from '../../database/records';
import {readPage, readRecord, type RecordPage} from '../../sync/remoteReads';
import type {Session} from '../../sync/Session';

/** An account entry, or with a `changeSeq` of 0 one that a queued operation will write. */
export type HistoryEntry = Pick<
  AccountEntry,
  'id' | 'date' | 'type' | 'amount' | 'refId' | 'refNumber' | 'method' | 'changeSeq'
>;

/** Returns a customer's unpaid invoices, queued ones included, oldest due first. */
export async function readOpenInvoices(session: Session, customerId: string): Promise<RecordPage<SalesDoc>> {
  const query = QUERIES.salesDocsByDueDate({where: {customerId, status: OPEN_INVOICE_STATUSES}});
  const pageRequest = {limit: MAX_PAYMENT_DOCUMENTS};
  const {items, isFromCache} = await readPage(session, query, pageRequest);
  const queryCache = (): Promise<SalesDoc[]> => queryRecords(session.database, query, pageRequest);
  // The server's page leaves out invoices that were settled since they were cached, so those are read again.
  const staleInvoices = differenceBy(await queryCache(), items, invoice => invoice.id);
  await Promise.all(staleInvoices.map(invoice => readRecord(session, 'salesDocs', invoice.id)));
  return {items: (await queryCache()).filter(invoice => getOutstandingAmount(invoice) > 0), isFromCache};
}

async function toHistoryEntries(session: Session, queueEntry: QueueEntry): Promise<HistoryEntry[]> {
  const {clientOpId, op, payload, occurredAt} = queueEntry;
  const date = getBusinessDate(occurredAt, session.business.timeZone);
  const entry = {id: clientOpId, date, refId: String(payload.id), refNumber: null, changeSeq: 0};
  if (op === 'recordCustomerPayment') {
    const {amount, method} = payload as Payload<'recordCustomerPayment'>;
    return [{...entry, type: 'payment', amount: -amount, method}];
  }
  const sale = op === 'postSale' ? await findRecord(session.database, 'salesDocs', entry.refId) : null;
  if (!sale) {
    return [];
  }
  const invoiceEntry: HistoryEntry = {...entry, type: 'invoice', amount: sale.total, method: null};
  const settlement = settleTenders(sale.total, sale.tenders);
  const tenderEntries = (['card', 'cash'] as const)
    .filter(method => settlement[method] > 0)
    .map((method): HistoryEntry => ({
      ...entry,
      id: `${clientOpId}_${method}`,
      type: 'payment',
      method,
      amount: -settlement[method],
    }));
  return [invoiceEntry, ...tenderEntries];
}

/** Returns the entries that the queue will add to a customer's account, newest first. The cached `balance` already counts them. */
export async function listQueuedEntries(session: Session, customerId: string): Promise<HistoryEntry[]> {
  const queueEntries = (await listUnsentEntries(session.database)).filter(
    ({payload}) => payload.customerId === customerId,
  );
  const orderedEntries = sortBy(queueEntries, ['occurredAt']);
  return (await Promise.all(orderedEntries.map(entry => toHistoryEntries(session, entry)))).flat().reverse();
}
