import {
  getBusinessDate,
  QUERIES,
  type Business,
  type CollectionName,
  type DailyTotals,
  type DateRange,
  type RecordQuery,
  type Records,
} from '@cratewell/domain';
import {chunk} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';

import {getBusinessReference, getDatabase} from '../firebaseAdmin';
import {scanRecords} from '../firestoreQuery';
import {authorizeCaller, type Caller} from '../runner/authorization';

const LOOKUP_BATCH_SIZE = 1000;

/** A business's records at one instant, so that a report's figures agree with each other. It blocks no posting. */
export class BusinessSnapshot {
  readonly now = new Date().toISOString();

  private constructor(
    private readonly transaction: Transaction,
    readonly business: Business,
    readonly userId: string,
  ) {}

  /** Runs `work` in a read-only transaction, for a member who may see cost. */
  static async read<Result>(caller: Caller, work: (snapshot: BusinessSnapshot) => Promise<Result>): Promise<Result> {
    const {business} = await authorizeCaller(caller, 'viewCost');
    return getDatabase().runTransaction(
      transaction => work(new BusinessSnapshot(transaction, business, caller.userId)),
      {readOnly: true},
    );
  }

  get today(): string {
    return getBusinessDate(this.now, this.business.timeZone);
  }

  scan<Collection extends CollectionName>(
    query: RecordQuery<Collection>,
    pageSize?: number,
  ): AsyncGenerator<Records[Collection]> {
    return scanRecords(this.business.id, query, {transaction: this.transaction, pageSize});
  }

  /** Returns the totals of the dates in `range` on which anything posted. */
  async listDailyTotals(range: DateRange): Promise<DailyTotals[]> {
    const days: DailyTotals[] = [];
    for await (const day of this.scan(QUERIES.dailyTotals({range}))) {
      days.push(day);
    }
    return days;
  }

  /** Reads `ids`, which must not be empty, in one request. A missing record is undefined. */
  async findMany<Collection extends CollectionName>(
    collection: Collection,
    ids: readonly string[],
  ): Promise<(Records[Collection] | undefined)[]> {
    const collectionReference = getBusinessReference(this.business.id).collection(collection);
    const documents = await this.transaction.getAll(...ids.map(id => collectionReference.doc(id)));
    return documents.map(document => document.data() as Records[Collection] | undefined);
  }

  /** Returns each `[id, value]` entry with its id replaced by the record. Products and customers are never deleted. */
  async joinRecords<Collection extends 'products' | 'customers', Value>(
    collection: Collection,
    entries: readonly [id: string, value: Value][],
  ): Promise<[Records[Collection], Value][]> {
    const joinedEntries: [Records[Collection], Value][] = [];
    for (const batch of chunk(entries, LOOKUP_BATCH_SIZE)) {
      const ids = batch.map(([id]) => id);
      const records = await this.findMany(collection, ids);
      batch.forEach(([, value], index) => joinedEntries.push([records[index] as Records[Collection], value]));
    }
    return joinedEntries;
  }
}
