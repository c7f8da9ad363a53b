import {
  getCursor,
  matchesQuery,
  RefusalError,
  type BaseRecord,
  type Business,
  type CollectionName,
  type FieldValue,
  type RecordFields,
  type RecordKey,
  type RecordQuery,
  type Records,
} from '@cratewell/domain';
import type {DocumentReference, Transaction} from 'firebase-admin/firestore';

import {getBusinessReference} from '../firebaseAdmin';
import {buildFirestoreQuery} from '../firestoreQuery';

interface Write extends RecordKey {
  record: BaseRecord;
}

type Changes<Collection extends CollectionName> = Partial<RecordFields<Records[Collection]>>;

function getPath(collection: CollectionName, id: string): string {
  return `${collection}/${id}`;
}

function compareCursors(a: readonly FieldValue[], b: readonly FieldValue[]): number {
  const index = a.findIndex((value, valueIndex) => value !== b[valueIndex]);
  return index < 0 ? 0 : (a[index] ?? '') < (b[index] ?? '') ? -1 : 1;
}

/**
 * One business's records inside one Firestore transaction. Reads are cached and see earlier
 * writes; writes are buffered until `commit`. Returned records are shared and must not be mutated.
 */
export class UnitOfWork {
  /** The server's time for the whole transaction. */
  readonly now = new Date().toISOString();
  /** Stamped as `updatedBy`. */
  userId: string;
  private readonly storedRecords = new Map<string, BaseRecord | undefined>();
  private writes = new Map<string, Write>();
  private storedBusiness!: Business;
  private currentBusiness!: Business;

  private constructor(
    private readonly transaction: Transaction,
    readonly businessId: string,
    userId: string,
  ) {
    this.userId = userId;
  }

  /** Reads the business document, which serializes its writers, and `keys` in the same request. */
  static async open(
    transaction: Transaction,
    businessId: string,
    userId: string,
    keys: readonly RecordKey[],
  ): Promise<UnitOfWork> {
    const unit = new UnitOfWork(transaction, businessId, userId);
    const paths = unit.getUnloadedPaths(keys);
    const [business, ...snapshots] = await transaction.getAll(
      getBusinessReference(businessId),
      ...paths.map(path => unit.getReference(path)),
    );
    if (!business?.exists) {
      throw new RefusalError('forbidden', `Business ${businessId} does not exist.`);
    }
    unit.storedBusiness = unit.currentBusiness = business.data() as Business;
    paths.forEach((path, index) => unit.storedRecords.set(path, snapshots[index]?.data() as BaseRecord | undefined));
    return unit;
  }

  get business(): Business {
    return this.currentBusiness;
  }

  /** The `changeSeq` that this transaction stamps on its writes. */
  get changeSeq(): number {
    return this.storedBusiness.changeSeq + 1;
  }

  /** Reads the records that are not cached yet, in one request. */
  async load(keys: readonly RecordKey[]): Promise<void> {
    const paths = this.getUnloadedPaths(keys);
    if (paths.length > 0) {
      const snapshots = await this.transaction.getAll(...paths.map(path => this.getReference(path)));
      paths.forEach((path, index) => this.storedRecords.set(path, snapshots[index]?.data() as BaseRecord | undefined));
    }
  }

  /** Returns a record that was already loaded or written, or undefined when it does not exist. */
  peek<Collection extends CollectionName>(collection: Collection, id: string): Records[Collection] | undefined {
    const write = this.writes.get(getPath(collection, id));
    return write ? (write.record as Records[Collection]) : this.peekStored(collection, id);
  }

  /** Returns a loaded record as it was before this transaction. */
  peekStored<Collection extends CollectionName>(collection: Collection, id: string): Records[Collection] | undefined {
    const path = getPath(collection, id);
    if (!this.storedRecords.has(path) && !this.writes.has(path)) {
      throw new Error(`${path} was read before it was loaded.`);
    }
    return this.storedRecords.get(path) as Records[Collection] | undefined;
  }

  /** As `peek`, but refuses with `notFound`. */
  require<Collection extends CollectionName>(collection: Collection, id: string): Records[Collection] {
    const record = this.peek(collection, id);
    if (!record) {
      throw new RefusalError('notFound', `${getPath(collection, id)} does not exist.`, {recordId: id});
    }
    return record;
  }

  async find<Collection extends CollectionName>(
    collection: Collection,
    id: string,
  ): Promise<Records[Collection] | undefined> {
    await this.load([{collection, id}]);
    return this.peek(collection, id);
  }

  /** As `find`, but refuses with `notFound`. */
  async get<Collection extends CollectionName>(collection: Collection, id: string): Promise<Records[Collection]> {
    await this.load([{collection, id}]);
    return this.require(collection, id);
  }

  async getMany<Collection extends CollectionName>(
    collection: Collection,
    ids: readonly string[],
  ): Promise<Map<string, Records[Collection]>> {
    await this.load(ids.map(id => ({collection, id})));
    return new Map(ids.map(id => [id, this.require(collection, id)]));
  }

  /** Runs `query` over the stored records and the buffered writes. */
  async query<Collection extends CollectionName>(
    query: RecordQuery<Collection>,
    limit = Infinity,
  ): Promise<Records[Collection][]> {
    const {collection, direction} = query;
    const writtenRecords = this.listWritten(collection);
    // Each buffered write can remove one stored match, so that many more are fetched.
    const page = limit === Infinity ? undefined : {limit: limit + writtenRecords.length};
    const snapshot = await this.transaction.get(buildFirestoreQuery(this.businessId, query, page));
    const records = writtenRecords.filter(record => matchesQuery(query, record));
    for (const document of snapshot.docs) {
      const path = getPath(collection, document.id);
      const record = document.data() as Records[Collection];
      this.storedRecords.set(path, record);
      if (!this.writes.has(path)) {
        records.push(record);
      }
    }
    const sign = direction === 'asc' ? 1 : -1;
    return records.sort((a, b) => sign * compareCursors(getCursor(query, a), getCursor(query, b))).slice(0, limit);
  }

  iterateWrites(): Iterable<Write> {
    return this.writes.values();
  }

  listWritten<Collection extends CollectionName>(collection: Collection): Records[Collection][] {
    return [...this.writes.values()]
      .filter(write => write.collection === collection)
      .map(write => write.record as Records[Collection]);
  }

  /** Creates a record with version 1. The caller has established that `id` is unused. */
  create<Collection extends CollectionName>(
    collection: Collection,
    id: string,
    fields: RecordFields<Records[Collection]>,
  ): Records[Collection] {
    return this.write(collection, id, {...fields, id, businessId: this.businessId, createdAt: this.now, version: 1});
  }

  /** Changes figures that the server maintains; `version` stays. */
  update<Collection extends CollectionName>(
    collection: Collection,
    id: string,
    changes: Changes<Collection>,
  ): Records[Collection] {
    return this.write(collection, id, {...this.require(collection, id), ...changes});
  }

  /** Applies a user's edit or a change of status; `version` rises by 1. */
  edit<Collection extends CollectionName>(
    collection: Collection,
    id: string,
    changes: Changes<Collection>,
  ): Records[Collection] {
    const record = this.require(collection, id);
    return this.write(collection, id, {...record, ...changes, version: record.version + 1});
  }

  /** Calls `create` or `update` for a loaded id. */
  upsert<Collection extends CollectionName>(
    collection: Collection,
    id: string,
    fields: RecordFields<Records[Collection]>,
  ): Records[Collection] {
    return this.peek(collection, id) ? this.update(collection, id, fields) : this.create(collection, id, fields);
  }

  /** Calls `create` or `edit` for a loaded id. */
  save<Collection extends CollectionName>(
    collection: Collection,
    id: string,
    fields: RecordFields<Records[Collection]>,
  ): Records[Collection] {
    return this.peek(collection, id) ? this.edit(collection, id, fields) : this.create(collection, id, fields);
  }

  updateBusiness(changes: Partial<Business>): void {
    this.currentBusiness = {...this.currentBusiness, ...changes};
  }

  /** Runs `work`, and discards the writes that it buffered if it throws. */
  async runWithSavepoint<Result>(work: () => Promise<Result>): Promise<Result> {
    const writes = new Map(this.writes);
    const business = this.currentBusiness;
    try {
      return await work();
    } catch (error) {
      this.writes = writes;
      this.currentBusiness = business;
      throw error;
    }
  }

  /** Returns the business's `changeSeqByCollection` with the buffered writes counted. */
  getChangeSeqByCollection(): Business['changeSeqByCollection'] {
    const changeSeqByCollection = {...this.business.changeSeqByCollection};
    for (const {collection} of this.writes.values()) {
      changeSeqByCollection[collection] = this.changeSeq;
    }
    return changeSeqByCollection;
  }

  /** Passes the buffered writes and the new change sequence numbers to the transaction. */
  commit(): void {
    if (this.writes.size === 0 && this.currentBusiness === this.storedBusiness) {
      return;
    }
    for (const [path, {record}] of this.writes) {
      this.transaction.set(this.getReference(path), record);
    }
    this.transaction.set(getBusinessReference(this.businessId), {
      ...this.business,
      ...this.getStamp(),
      changeSeqByCollection: this.getChangeSeqByCollection(),
    });
  }

  private write<Collection extends CollectionName>(
    collection: Collection,
    id: string,
    fields: object,
  ): Records[Collection] {
    const record = {...fields, ...this.getStamp()} as Records[Collection];
    this.writes.set(getPath(collection, id), {collection, id, record});
    return record;
  }

  private getStamp(): Pick<BaseRecord, 'updatedAt' | 'updatedBy' | 'changeSeq'> {
    return {updatedAt: this.now, updatedBy: this.userId, changeSeq: this.changeSeq};
  }

  private getUnloadedPaths(keys: readonly RecordKey[]): string[] {
    const paths = new Set(keys.map(({collection, id}) => getPath(collection, id)));
    return [...paths].filter(path => !this.storedRecords.has(path) && !this.writes.has(path));
  }

  private getReference(path: string): DocumentReference {
    return getBusinessReference(this.businessId).firestore.doc(`businesses/${this.businessId}/${path}`);
  }
}
