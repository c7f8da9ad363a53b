import {
  getCursor,
  matchesQuery,
  RefusalError,
  type BaseRecord,
  type BreakdownEntry,
  type Business,
  type CollectionName,
  type FieldValue,
  type RecordFields,
  type RecordKey,
  type RecordQuery,
  type Records,
} from '@cratewell/domain';

import {getRecordPath, type CachedTransaction, type RecordWrite} from './CachedTransaction';

type Changes<Collection extends CollectionName> = Partial<RecordFields<Records[Collection]>>;

function compareCursors(a: readonly FieldValue[], b: readonly FieldValue[]): number {
  const index = a.findIndex((value, valueIndex) => value !== b[valueIndex]);
  return index < 0 ? 0 : (a[index] ?? '') < (b[index] ?? '') ? -1 : 1;
}

/**
 * One business's records inside one Firestore transaction. Reads see earlier writes, and
 * writes are buffered until `commit`. Returned records are shared and must not be mutated.
 */
export class UnitOfWork {
  /** The server's time for the whole transaction. */
  readonly now = new Date().toISOString();
  /** Additions to the daily breakdowns that are not in the buffered shards yet. */
  breakdownChangesByShardId = new Map<string, readonly [id: string, entry: BreakdownEntry][]>();
  private writes = new Map<string, RecordWrite>();
  private currentBusiness: Business;

  constructor(
    private readonly transaction: CachedTransaction,
    /** Stamped as `updatedBy`. */
    public userId: string,
  ) {
    this.currentBusiness = transaction.business;
  }

  get business(): Business {
    return this.currentBusiness;
  }

  /** The `changeSeq` that this transaction stamps on its writes. */
  get changeSeq(): number {
    return this.transaction.business.changeSeq + 1;
  }

  /** Reads the records that are not cached yet, in one request. */
  load(keys: readonly RecordKey[]): Promise<void> {
    return this.transaction.loadRecords(keys.filter(key => !this.isWritten(key)));
  }

  /** Returns a record that was already loaded or written, or undefined when it does not exist. */
  peek<Collection extends CollectionName>(collection: Collection, id: string): Records[Collection] | undefined {
    const write = this.writes.get(getRecordPath({collection, id}));
    return write ? (write.record as Records[Collection]) : this.peekStored(collection, id);
  }

  /** Returns a loaded record as it was before this transaction. */
  peekStored<Collection extends CollectionName>(collection: Collection, id: string): Records[Collection] | undefined {
    const key = {collection, id};
    if (!this.transaction.isLoaded(key) && !this.isWritten(key)) {
      throw new Error(`${getRecordPath(key)} was read before it was loaded.`);
    }
    return this.transaction.getRecord(key) as Records[Collection] | undefined;
  }

  /** As `peek`, but refuses with `notFound`. */
  require<Collection extends CollectionName>(collection: Collection, id: string): Records[Collection] {
    const record = this.peek(collection, id);
    if (!record) {
      throw new RefusalError('notFound', `${getRecordPath({collection, id})} does not exist.`, {recordId: id});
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
    const storedRecords = await this.transaction.runQuery(query, page);
    const records = [
      ...writtenRecords.filter(record => matchesQuery(query, record)),
      ...storedRecords.filter(({id}) => !this.isWritten({collection, id})),
    ];
    const sign = direction === 'asc' ? 1 : -1;
    return records.sort((a, b) => sign * compareCursors(getCursor(query, a), getCursor(query, b))).slice(0, limit);
  }

  iterateWrites(): Iterable<RecordWrite> {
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
    return this.write(collection, id, {...fields, id, businessId: this.business.id, createdAt: this.now, version: 1});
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
    const breakdownChangesByShardId = new Map(this.breakdownChangesByShardId);
    const business = this.currentBusiness;
    try {
      return await work();
    } catch (error) {
      this.writes = writes;
      this.breakdownChangesByShardId = breakdownChangesByShardId;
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
    if (this.writes.size === 0 && this.currentBusiness === this.transaction.business) {
      return;
    }
    const business = {...this.business, ...this.getStamp(), changeSeqByCollection: this.getChangeSeqByCollection()};
    this.transaction.writeRecords(business, this.writes.values());
  }

  private write<Collection extends CollectionName>(
    collection: Collection,
    id: string,
    fields: object,
  ): Records[Collection] {
    const record = {...fields, ...this.getStamp()} as Records[Collection];
    this.writes.set(getRecordPath({collection, id}), {collection, id, record});
    return record;
  }

  private getStamp(): Pick<BaseRecord, 'updatedAt' | 'updatedBy' | 'changeSeq'> {
    return {updatedAt: this.now, updatedBy: this.userId, changeSeq: this.changeSeq};
  }

  private isWritten(key: RecordKey): boolean {
    return this.writes.has(getRecordPath(key));
  }
}
