import {hasPermission, type Business, type Member, type Role} from '@cratewell/domain';

import {restrictCache} from '../database/cache';
import {Database} from '../database/Database';
import {BUSINESS_MIGRATIONS} from '../database/migrations';
import {reassignEntries, requeueFaultedEntries} from '../database/queue';
import {deleteSetting, getSetting, putSetting} from '../database/settings';
import type {SqliteService} from '../services/types';
import {SETTING_KEYS, type SyncState} from './syncState';

async function prepareForMember(database: Database, member: Member): Promise<SyncState> {
  const reader = `${member.userId}/${member.role}`;
  const lastReader = await getSetting<string>(database, SETTING_KEYS.lastReader);
  if (lastReader !== reader) {
    const lastRole = lastReader?.split('/')[1] as Role | undefined;
    await database.transact(async transaction => {
      await restrictCache(transaction, member);
      // The last role left no customers or price lists, so a cart would lose its customer and their prices.
      if (lastRole && !hasPermission(lastRole, 'sell') && hasPermission(member.role, 'sell')) {
        await deleteSetting(transaction, SETTING_KEYS.hasSyncedOnce);
      }
      // What a manager took over and did not send would otherwise wait for that manager.
      await reassignEntries(transaction, member.userId, member.userId);
      await putSetting(transaction, SETTING_KEYS.lastReader, reader);
    });
  }
  // On a full disk the entries stay refused, and the app still starts.
  await database.transact(requeueFaultedEntries).catch(() => undefined);
  return {
    member,
    business: await getSetting<Business>(database, SETTING_KEYS.business),
    warehouseId: await getSetting<string>(database, SETTING_KEYS.warehouseId),
    hasSyncedOnce: (await getSetting<boolean>(database, SETTING_KEYS.hasSyncedOnce)) ?? false,
    isOffline: false,
    progress: null,
    syncedChangeSeq: 0,
  };
}

/** Opens the database of the member's business, without what they may not read, and returns its stored state. */
export async function openBusinessDatabase(
  sqlite: SqliteService,
  member: Member,
): Promise<{database: Database; state: SyncState}> {
  const database = await Database.open(sqlite, `business-${member.businessId}`, BUSINESS_MIGRATIONS);
  try {
    return {database, state: await prepareForMember(database, member)};
  } catch (error) {
    await database.close();
    throw error;
  }
}
