import {COLLECTIONS, type CollectionName} from '@cratewell/domain';

/** An ascending and a descending entry, each with the names of the document and its parent. */
const INDEX_BYTES_PER_FIELD = 700;

/**
 * The emulator's limit on a commit. The margin to Firestore's 10 MiB covers what the estimate
 * omits: composite indexes, long values and long ids.
 */
const MAX_ESTIMATED_BYTES = 4 * 1024 * 1024;

const sizesByRecord = new WeakMap<object, number>();

function estimateWriteSize(collection: CollectionName, record: object): number {
  let size = sizesByRecord.get(record);
  if (size === undefined) {
    const indexedFieldCount = Object.keys(record).length - (COLLECTIONS[collection].unindexedFields?.length ?? 0);
    size = Buffer.byteLength(JSON.stringify(record)) + indexedFieldCount * INDEX_BYTES_PER_FIELD;
    sizesByRecord.set(record, size);
  }
  return size;
}

/** Whether `writes`, with their index entries, safely fit in one Firestore transaction. */
export function fitsInTransaction(writes: Iterable<{collection: CollectionName; record: object}>): boolean {
  let size = 0;
  for (const {collection, record} of writes) {
    size += estimateWriteSize(collection, record);
  }
  return size <= MAX_ESTIMATED_BYTES;
}
