import type {Business, Member} from '@cratewell/domain';
import type {StoreApi} from 'zustand/vanilla';

import type {Backend} from '../api/Backend';
import type {Database} from '../database/Database';

export interface SyncState {
  member: Member;
  /** Null only until the first sync has fetched it. */
  business: Business | null;
  /** The warehouse that the POS sells from; null until the user has one. */
  warehouseId: string | null;
  /** True when the device has no network or the server does not respond. */
  isOffline: boolean;
  hasSyncedOnce: boolean;
  /** Records downloaded so far by the first sync. */
  progress: {completedCount: number; totalCount: number} | null;
  /** The cache holds every change up to this `changeSeq`. */
  syncedChangeSeq: number;
}

/** What the parts of one session share. */
export interface SyncContext {
  backend: Backend;
  database: Database;
  store: StoreApi<SyncState>;
}

export const SETTING_KEYS = {
  business: 'business',
  hasSyncedOnce: 'hasSyncedOnce',
  lastReader: 'lastReader',
  warehouseId: 'warehouseId',
};
