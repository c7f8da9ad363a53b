import {
  addDaysToDate,
  buildSalesSearchQueries,
  getCursor,
  matchesQuery,
  matchesSearch,
  OPEN_INVOICE_STATUSES,
  QUERIES,
  type CreditNote,
  type DateRange,
  type FieldValue,
  type RecordQuery,
  type SalesDoc,
} from '@cratewell/domain';
import {chunk, orderBy, uniqBy} from 'es-toolkit';

import type {salesViewNames} from '../../constants/strings/sales';
import type {SqlReader} from '../../database/Database';
import {listContactTexts} from '../../database/recordIndex';
import {findRecord, listPendingRecords} from '../../database/records';
import {searchRecords} from '../../database/search';
import {getNextCursor, readPage, type ListPage, type RecordPage} from '../../sync/remoteReads';
import type {Session} from '../../sync/Session';

/**
 * Firestore allows 100 filters and sort orders in a query's disjunctive normal form. With a date
 * range, `all` has 12 filters per customer: three kinds, each with four filters.
 */
const CUSTOMERS_PER_QUERY = 7;
/** Each query reads up to a page, so this bounds the cost of a search for one letter. */
export const MAX_SEARCHED_CUSTOMERS = 4 * CUSTOMERS_PER_QUERY;

export type SalesView = keyof typeof salesViewNames;
export type SalesRecord = SalesDoc | CreditNote;

export interface SalesFilter {
  view: SalesView;
  text: string;
  customerId: string | null;
  /** Of the document's date, or of its due date in the `overdue` view. */
  range: DateRange | null;
}

type SalesQuery = RecordQuery<'salesDocs' | 'creditNotes'>;

const VIEW_CONDITIONS = {
  all: {kind: ['order', 'invoice', 'openingBalance']},
  orders: {kind: 'order', status: ['draft', 'confirmed']},
  invoices: {kind: 'invoice'},
  unpaid: {status: OPEN_INVOICE_STATUSES},
  paid: {status: 'paid'},
  draft: {status: 'draft'},
  confirmed: {status: 'confirmed'},
  partPaid: {status: 'partPaid'},
  cancelled: {kind: 'order', status: 'cancelled'},
} as const;

export function isCreditNote(record: SalesRecord): record is CreditNote {
  return 'invoiceId' in record;
}

/** Returns the queries of a view. When there are two, they have the same sort fields. */
function buildViewQueries(
  {view, range}: SalesFilter,
  customerId: string | string[] | undefined,
  today: string,
): SalesQuery[] {
  if (view === 'overdue') {
    const yesterday = addDaysToDate(today, -1);
    const dueRange = {from: range?.from, to: range && range.to < yesterday ? range.to : yesterday};
    return [QUERIES.salesDocsByDueDate({where: {status: OPEN_INVOICE_STATUSES, customerId}, range: dueRange})];
  }
  const creditNotes = QUERIES.creditNotesByDate({where: {customerId}, range: {...range}});
  if (view === 'creditNotes') {
    return [creditNotes];
  }
  const salesDocs = QUERIES.salesDocsByDate({where: {...VIEW_CONDITIONS[view], customerId}, range: {...range}});
  return view === 'all' ? [salesDocs, creditNotes] : [salesDocs];
}

async function readPages(
  session: Session,
  queries: readonly SalesQuery[],
  after: FieldValue[] | null,
  limit: number,
): Promise<RecordPage<SalesRecord>> {
  const pages = await Promise.all(queries.map(query => readPage(session, query, {limit, after: after ?? undefined})));
  return {items: pages.flatMap(page => page.items), isFromCache: pages.some(page => page.isFromCache)};
}

/** Reads one page of the union of `queries`, which share their sort fields and therefore one cursor. */
async function readMergedPage(
  session: Session,
  queries: readonly SalesQuery[],
  after: FieldValue[] | null,
  limit: number,
): Promise<ListPage<SalesRecord, FieldValue[]>> {
  const [query] = queries;
  if (!query) {
    return {items: [], isFromCache: false, nextCursor: null};
  }
  const page = await readPages(session, queries, after, limit);
  const getSortKey = (record: SalesRecord): string => getCursor(query, record).join(' ');
  const items = orderBy(page.items, [getSortKey], [query.direction]).slice(0, limit);
  return {...page, items, nextCursor: getNextCursor(query, items, limit)};
}

async function searchCustomerIds(sql: SqlReader, {text, customerId}: SalesFilter): Promise<string[]> {
  if (customerId !== null) {
    const customer = await findRecord(sql, 'customers', customerId);
    return customer && matchesSearch(text, listContactTexts(customer)) ? [customerId] : [];
  }
  const customers = await searchRecords(sql, 'customers', {text}, {limit: MAX_SEARCHED_CUSTOMERS, offset: 0});
  return customers.map(customer => customer.id);
}

async function buildListQueries(session: Session, filter: SalesFilter, today: string): Promise<SalesQuery[]> {
  if (filter.text === '') {
    return buildViewQueries(filter, filter.customerId ?? undefined, today);
  }
  const customerIds = await searchCustomerIds(session.database, filter);
  return chunk(customerIds, CUSTOMERS_PER_QUERY).flatMap(ids => buildViewQueries(filter, ids, today));
}

function buildReferenceQueries({business}: Session, text: string): SalesQuery[] {
  if (text === '') {
    return [];
  }
  const {salesDocs, creditNotes} = buildSalesSearchQueries(text, business.invoicePrefix);
  return [...salesDocs, creditNotes];
}

/**
 * Reads a page of the Sales tab. The first page starts with the documents that are still queued,
 * and then those whose number or reference is `filter.text`, whatever the other filters.
 */
export async function readSalesPage(
  session: Session,
  filter: SalesFilter,
  today: string,
  after: FieldValue[] | null,
  limit: number,
): Promise<ListPage<SalesRecord, FieldValue[]>> {
  const listQueries = await buildListQueries(session, filter, today);
  const referenceQueries = buildReferenceQueries(session, filter.text);
  const [page, referencePage, queuedDocs] = await Promise.all([
    readMergedPage(session, listQueries, after, limit),
    readPages(session, referenceQueries, null, limit),
    listPendingRecords(session.database, 'salesDocs'),
  ]);
  const salesDocQueries = [...listQueries, ...referenceQueries].filter(query => query.collection === 'salesDocs');
  const leadingItems = uniqBy(
    [...queuedDocs.filter(doc => salesDocQueries.some(query => matchesQuery(query, doc))), ...referencePage.items],
    record => record.id,
  ).filter(record => isCreditNote(record) || record.kind !== 'heldSale');
  const leadingIds = new Set(leadingItems.map(record => record.id));
  return {
    items: [...(after ? [] : leadingItems), ...page.items.filter(record => !leadingIds.has(record.id))],
    isFromCache: page.isFromCache || referencePage.isFromCache,
    nextCursor: page.nextCursor,
  };
}
