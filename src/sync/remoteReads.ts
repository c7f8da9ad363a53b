import {
  getCursor,
  type CollectionName,
  type FieldValue,
  type PageRequest,
  type RecordQuery,
  type Records,
} from '@cratewell/domain';
import {TimeoutError, withTimeout} from 'es-toolkit';

import {ConnectionError} from '../api/errors';
import {applyEffects} from '../database/effects';
import {findRecord, putRecords, queryRecords} from '../database/records';
import type {Session} from './Session';

/** After this timeout a read falls back to the cache. */
const SLOW_READ_TIMEOUT_MS = 4000;

export interface RecordPage<Item> {
  items: Item[];
  /** True when the server did not respond, so the page holds only what this device has seen. */
  isFromCache: boolean;
}

export interface ListPage<Item, Cursor> extends RecordPage<Item> {
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

/** Returns undefined when the server is unreachable or slower than `timeoutMs`. */
export async function tryFetch<Result>(
  session: Session,
  fetch: () => Promise<Result>,
  timeoutMs = SLOW_READ_TIMEOUT_MS,
): Promise<Result | undefined> {
  try {
    return session.store.getState().isOffline ? undefined : await withTimeout(fetch, timeoutMs);
  } catch (error) {
    if (error instanceof ConnectionError || error instanceof TimeoutError) {
      return undefined;
    }
    throw error;
  }
}

/** Reads a page from Firestore and writes it through to the cache, which is the fallback when Firestore is unreachable. */
export async function readPage<Collection extends CollectionName>(
  session: Session,
  query: RecordQuery<Collection>,
  page: PageRequest,
): Promise<RecordPage<Records[Collection]>> {
  const {backend, database, member} = session;
  const records = await tryFetch(session, () => backend.fetchPage(member.businessId, query, page));
  if (!records) {
    return {items: await queryRecords(database, query, page), isFromCache: true};
  }
  await database.transact(transaction => putRecords(transaction, query.collection, records));
  return {items: await applyEffects(database, query.collection, records), isFromCache: false};
}

/** As `readPage`, for one record. Rejects with a `ConnectionError` when it is not cached and the server is unreachable. */
export async function readRecord<Collection extends CollectionName>(
  session: Session,
  collection: Collection,
  id: string,
): Promise<Records[Collection] | null> {
  const {backend, database, member} = session;
  const fetchedRecord = await tryFetch(session, () => backend.fetchRecord(member.businessId, collection, id));
  if (fetchedRecord) {
    await database.transact(transaction => putRecords(transaction, collection, [fetchedRecord]));
  }
  const record = await findRecord(database, collection, id);
  if (!record && fetchedRecord === undefined) {
    throw new ConnectionError(`${collection}/${id} is not cached, and the server did not respond.`);
  }
  return record;
}

/** Returns the cursor after a full page of `limit` records, or null when `records` are the last page. */
export function getNextCursor<Collection extends CollectionName>(
  query: RecordQuery<Collection>,
  records: readonly Records[Collection][],
  limit: number,
): FieldValue[] | null {
  const lastRecord = records[limit - 1];
  return lastRecord ? getCursor(query, lastRecord) : null;
}

export async function readQueryPage<Collection extends CollectionName>(
  session: Session,
  query: RecordQuery<Collection>,
  after: FieldValue[] | null,
  limit: number,
): Promise<ListPage<Records[Collection], FieldValue[]>> {
  const page = await readPage(session, query, {limit, after: after ?? undefined});
  return {...page, nextCursor: getNextCursor(query, page.items, limit)};
}

/** Brings the cache up to the server's latest change without waiting for the listener. Offline, it does nothing. */
export async function pullLatestChanges(session: Session): Promise<void> {
  const business = await tryFetch(session, () => session.backend.fetchBusiness(session.member.businessId));
  if (business) {
    await session.waitForChangeSeq(business.changeSeq);
  }
}
