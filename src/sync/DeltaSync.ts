import {getCursor, getSyncedCollections, getSyncQuery, type Business, type CollectionName} from '@cratewell/domain';
import {sum} from 'es-toolkit';

import {countCachedRecords, getSyncCursors, putSyncCursor, type SyncCursor} from '../database/cache';
import {deleteSyncedEntries} from '../database/queueOutcomes';
import {putRecords} from '../database/records';
import {putSetting} from '../database/settings';
import {SETTING_KEYS, type SyncContext} from './syncState';

const SYNC_PAGE_SIZE = 1000;
const INITIAL_CURSOR: SyncCursor = {position: null, completedSeq: 0};

/** Brings the cache up to a business document, fetching only the collections that changed. */
export class DeltaSync {
  constructor(private readonly context: SyncContext) {}

  /** Fetches at most one page, so that queued operations need not wait for a long pull. Returns false when up to date. */
  async pullPage(business: Business): Promise<boolean> {
    const {database, store} = this.context;
    const {member, hasSyncedOnce, progress, syncedChangeSeq} = store.getState();
    if (syncedChangeSeq >= business.changeSeq) {
      return false;
    }
    const collections = getSyncedCollections(member.role).filter(
      collection => business.changeSeqByCollection[collection],
    );
    if (!hasSyncedOnce && !progress) {
      await this.measureProgress(business, collections);
    }
    const cursors = await getSyncCursors(database);
    for (const collection of collections) {
      const cursor = cursors.get(collection) ?? INITIAL_CURSOR;
      const targetSeq = business.changeSeqByCollection[collection] ?? 0;
      if (cursor.completedSeq < targetSeq) {
        await this.fetchPage(business, collection, cursor, targetSeq);
        return true;
      }
    }
    await database.transact(async transaction => {
      await deleteSyncedEntries(transaction, business.changeSeq, member.role);
      await putSetting(transaction, SETTING_KEYS.business, business);
      await putSetting(transaction, SETTING_KEYS.hasSyncedOnce, true);
    });
    store.setState({hasSyncedOnce: true, progress: null, syncedChangeSeq: business.changeSeq});
    return true;
  }

  private async measureProgress(business: Business, collections: readonly CollectionName[]): Promise<void> {
    const {backend, database, store} = this.context;
    const counts = await Promise.all(
      collections.map(collection =>
        backend.countRecords(business.id, getSyncQuery(collection, store.getState().member)),
      ),
    );
    store.setState({
      progress: {completedCount: await countCachedRecords(database, collections), totalCount: sum(counts)},
    });
  }

  private async fetchPage(
    business: Business,
    collection: CollectionName,
    cursor: SyncCursor,
    targetSeq: number,
  ): Promise<void> {
    const {backend, database, store} = this.context;
    const query = getSyncQuery(collection, store.getState().member);
    const records = await backend.fetchPage(business.id, query, {
      limit: SYNC_PAGE_SIZE,
      after: cursor.position ?? undefined,
    });
    const lastRecord = records[records.length - 1];
    await database.transact(async transaction => {
      await putRecords(transaction, collection, records);
      await putSyncCursor(transaction, collection, {
        position: lastRecord ? getCursor(query, lastRecord) : cursor.position,
        completedSeq: records.length < SYNC_PAGE_SIZE ? targetSeq : cursor.completedSeq,
      });
    });
    store.setState(({progress}) => ({
      progress: progress && {...progress, completedCount: progress.completedCount + records.length},
    }));
  }
}
