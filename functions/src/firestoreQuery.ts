import {
  getCollectionQuery,
  getConditions,
  getCursor,
  type CollectionName,
  type PageRequest,
  type RecordQuery,
  type Records,
} from '@cratewell/domain';
import {FieldPath, type Query, type Transaction} from 'firebase-admin/firestore';

import {getBusinessReference, getDatabase} from './firebaseAdmin';

const SCAN_PAGE_SIZE = 1000;

export function buildFirestoreQuery(businessId: string, recordQuery: RecordQuery, page?: PageRequest): Query {
  let query: Query = getBusinessReference(businessId).collection(recordQuery.collection);
  for (const {field, operator, value} of getConditions(recordQuery)) {
    query = query.where(field, operator, value);
  }
  for (const field of [...recordQuery.orderBy, FieldPath.documentId()]) {
    query = query.orderBy(field, recordQuery.direction);
  }
  if (page?.after) {
    query = query.startAfter(...page.after);
  }
  return page ? query.limit(page.limit) : query;
}

/** Yields every match, holding one page in memory. With a read-only `transaction`, all pages are one snapshot. */
export async function* scanRecords<Collection extends CollectionName>(
  businessId: string,
  query: RecordQuery<Collection>,
  {transaction, pageSize = SCAN_PAGE_SIZE}: {transaction?: Transaction; pageSize?: number} = {},
): AsyncGenerator<Records[Collection]> {
  const page: PageRequest = {limit: pageSize};
  for (;;) {
    const pageQuery = buildFirestoreQuery(businessId, query, page);
    const snapshot = await (transaction ? transaction.get(pageQuery) : pageQuery.get());
    const records = snapshot.docs.map(document => document.data() as Records[Collection]);
    yield* records;
    const lastRecord = records[pageSize - 1];
    if (!lastRecord) {
      return;
    }
    page.after = getCursor(query, lastRecord);
  }
}

/** Reads the records that exist among `ids` in one request. */
export async function readRecordsById<Collection extends CollectionName>(
  businessId: string,
  collection: Collection,
  ids: readonly string[],
): Promise<Map<string, Records[Collection]>> {
  const references = ids.map(id => getBusinessReference(businessId).collection(collection).doc(id));
  const snapshots = references.length > 0 ? await getDatabase().getAll(...references) : [];
  return new Map(
    snapshots.filter(({exists}) => exists).map(snapshot => [snapshot.id, snapshot.data() as Records[Collection]]),
  );
}

/** Reads a whole collection, in id order. */
export async function readAllRecords<Collection extends CollectionName>(
  businessId: string,
  collection: Collection,
): Promise<Records[Collection][]> {
  const records: Records[Collection][] = [];
  for await (const record of scanRecords(businessId, getCollectionQuery(collection))) {
    records.push(record);
  }
  return records;
}
