import {
  RefusalError,
  type BaseRecord,
  type Business,
  type CollectionName,
  type PageRequest,
  type RecordKey,
  type RecordQuery,
  type Records,
} from '@cratewell/domain';
import type {DocumentReference, DocumentSnapshot, Transaction} from 'firebase-admin/firestore';

import {getBusinessReference, getDatabase} from '../firebaseAdmin';
import {buildFirestoreQuery} from '../firestoreQuery';

export interface RecordWrite extends RecordKey {
  record: BaseRecord;
}

/** Returns a record's path under its business. */
export function getRecordPath({collection, id}: RecordKey): string {
  return `${collection}/${id}`;
}

function getRecordReference(businessId: string, path: string): DocumentReference {
  return getDatabase().doc(`businesses/${businessId}/${path}`);
}

/**
 * A Firestore transaction on one business that reads each record at most once. It holds the records as stored.
 *
 * Only `open` takes locks. Whoever writes a record also writes the business document, so no record changes between
 * that read and a successful commit. Locking the later reads would only add deadlocks, which in the emulator span
 * businesses.
 */
export class CachedTransaction {
  /** A record that does not exist is undefined. */
  private readonly recordsByPath = new Map<string, BaseRecord | undefined>();

  private constructor(
    private readonly transaction: Transaction,
    readonly business: Business,
  ) {}

  /** Reads the business document, which serializes its writers, and `keys` in the same request. */
  static async open(
    transaction: Transaction,
    businessId: string,
    keys: readonly RecordKey[],
  ): Promise<CachedTransaction> {
    const paths = [...new Set(keys.map(getRecordPath))];
    const [business, ...snapshots] = await transaction.getAll(
      getBusinessReference(businessId),
      ...paths.map(path => getRecordReference(businessId, path)),
    );
    if (!business?.exists) {
      throw new RefusalError('forbidden', `Business ${businessId} does not exist.`);
    }
    const cachedTransaction = new CachedTransaction(transaction, business.data() as Business);
    cachedTransaction.cacheSnapshots(paths, snapshots);
    return cachedTransaction;
  }

  /** Reads the records that are not cached yet, in one request. */
  async loadRecords(keys: readonly RecordKey[]): Promise<void> {
    const paths = [...new Set(keys.map(getRecordPath))].filter(path => !this.recordsByPath.has(path));
    if (paths.length > 0) {
      const references = paths.map(path => getRecordReference(this.business.id, path));
      this.cacheSnapshots(paths, await getDatabase().getAll(...references));
    }
  }

  isLoaded(key: RecordKey): boolean {
    return this.recordsByPath.has(getRecordPath(key));
  }

  getRecord(key: RecordKey): BaseRecord | undefined {
    return this.recordsByPath.get(getRecordPath(key));
  }

  async runQuery<Collection extends CollectionName>(
    query: RecordQuery<Collection>,
    page?: PageRequest,
  ): Promise<Records[Collection][]> {
    const snapshot = await buildFirestoreQuery(this.business.id, query, page).get();
    const records = snapshot.docs.map(document => document.data() as Records[Collection]);
    for (const record of records) {
      this.recordsByPath.set(getRecordPath({collection: query.collection, id: record.id}), record);
    }
    return records;
  }

  /** Firestore allows no read after it. */
  writeRecords(business: Business, writes: Iterable<RecordWrite>): void {
    for (const write of writes) {
      this.transaction.set(getRecordReference(business.id, getRecordPath(write)), write.record);
    }
    this.transaction.set(getBusinessReference(business.id), business);
  }

  private cacheSnapshots(paths: readonly string[], snapshots: readonly DocumentSnapshot[]): void {
    paths.forEach((path, index) => this.recordsByPath.set(path, snapshots[index]?.data() as BaseRecord | undefined));
  }
}
