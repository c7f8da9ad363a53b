import {
  getConditions,
  getCursor,
  type CollectionName,
  type PageRequest,
  type RecordQuery,
  type Records,
} from '@cratewell/domain';
import {FieldPath, type Query} from 'firebase-admin/firestore';

import {getBusinessReference} from './firebaseAdmin';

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

/** Yields every match, outside any transaction, holding one page in memory. */
export async function* scanRecords<Collection extends CollectionName>(
  businessId: string,
  query: RecordQuery<Collection>,
): AsyncGenerator<Records[Collection]> {
  const page: PageRequest = {limit: SCAN_PAGE_SIZE};
  for (;;) {
    const snapshot = await buildFirestoreQuery(businessId, query, page).get();
    const records = snapshot.docs.map(document => document.data() as Records[Collection]);
    yield* records;
    const lastRecord = records[SCAN_PAGE_SIZE - 1];
    if (!lastRecord) {
      return;
    }
    page.after = getCursor(query, lastRecord);
  }
}
