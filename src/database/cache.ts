import {
  canReadCollection,
  COLLECTION_NAMES,
  COLLECTIONS,
  hasPermission,
  type CollectionName,
  type FieldValue,
  type Member,
  type Permission,
} from '@cratewell/domain';

import type {SqlReader, SqlTransaction} from './Database';

/** Every table that delta sync fills, directly or through triggers. */
const CACHE_TABLES = ['records', 'record_terms', 'product_list', 'sync_cursors'];

export interface SyncCursor {
  /** `(changeSeq, id)` of the last record fetched. */
  position: FieldValue[] | null;
  /** The collection's `changeSeq` up to which every record is cached. */
  completedSeq: number;
}

export async function getSyncCursors(sql: SqlReader): Promise<Map<CollectionName, SyncCursor>> {
  const rows = await sql.query<{collection: CollectionName; position: string; completed_seq: number}>(
    'SELECT * FROM sync_cursors',
  );
  return new Map(
    rows.map(row => [row.collection, {position: JSON.parse(row.position), completedSeq: row.completed_seq}]),
  );
}

export async function putSyncCursor(
  transaction: SqlTransaction,
  collection: CollectionName,
  cursor: SyncCursor,
): Promise<void> {
  await transaction.query('INSERT OR REPLACE INTO sync_cursors VALUES (?, ?, ?)', [
    collection,
    JSON.stringify(cursor.position),
    cursor.completedSeq,
  ]);
}

export async function countCachedRecords(sql: SqlReader, collections: readonly CollectionName[]): Promise<number> {
  const statement = 'SELECT COUNT(*) AS recordCount FROM records WHERE collection IN (SELECT value FROM json_each(?))';
  const [row] = await sql.query<{recordCount: number}>(statement, [JSON.stringify(collections)]);
  return row?.recordCount ?? 0;
}

/** Matches every record except the provisional ones of entries that the server has not acknowledged. */
const IS_NOT_QUEUED = `(client_op_id IS NULL
  OR client_op_id NOT IN (SELECT client_op_id FROM queue WHERE status != 'acknowledged'))`;

/** Deletes cached records with their cursors. The queue and the provisional records of its unsent entries stay. */
async function clearCollections(transaction: SqlTransaction, collections: readonly CollectionName[]): Promise<void> {
  const inCollections = 'collection IN (SELECT value FROM json_each(?))';
  const parameters = [JSON.stringify(collections)];
  await transaction.query(`DELETE FROM records WHERE ${inCollections} AND ${IS_NOT_QUEUED}`, parameters);
  await transaction.query(`DELETE FROM sync_cursors WHERE ${inCollections}`, parameters);
  transaction.markChanged(...collections);
}

/**
 * Empties the cache by dropping and creating its tables, which unlike a delete does not depend on
 * their content being intact. The queue and the provisional records of its entries stay.
 */
export async function resetCache(transaction: SqlTransaction): Promise<void> {
  const definitions = await transaction.query<{sql: string}>(
    'SELECT sql FROM sqlite_master WHERE tbl_name IN (SELECT value FROM json_each(?)) AND sql IS NOT NULL ORDER BY rowid',
    [JSON.stringify(CACHE_TABLES)],
  );
  for (const statement of [
    `CREATE TABLE queued_records AS SELECT * FROM records
     WHERE client_op_id IN (SELECT client_op_id FROM queue) AND json_valid(data) AND json_valid(terms)`,
    ...CACHE_TABLES.map(table => `DROP TABLE ${table}`),
    ...definitions.map(definition => definition.sql),
    'INSERT INTO records SELECT * FROM queued_records',
    'DROP TABLE queued_records',
  ]) {
    await transaction.query(statement);
  }
  transaction.markChanged(...COLLECTION_NAMES);
}

/** Keeps only the records of `userId` in collections with an `ownerField`, and makes delta sync fetch those again. */
async function restrictOwnedRecords(transaction: SqlTransaction, userId: string): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    const {ownerField} = COLLECTIONS[collection];
    if (ownerField) {
      const statement = `DELETE FROM records WHERE collection = ? AND data ->> ? != ? AND ${IS_NOT_QUEUED}`;
      await transaction.query(statement, [collection, ownerField, userId]);
      await transaction.query('DELETE FROM sync_cursors WHERE collection = ?', [collection]);
      transaction.markChanged(collection);
    }
  }
}

/** Deletes what the member may not read. Paged collections go too, because their rules can depend on the user. */
export async function restrictCache(
  transaction: SqlTransaction,
  {userId, role}: Pick<Member, 'userId' | 'role'>,
): Promise<void> {
  await restrictOwnedRecords(transaction, userId);
  await clearCollections(
    transaction,
    COLLECTION_NAMES.filter(collection => !canReadCollection(role, collection) || !COLLECTIONS[collection].sync),
  );
  const rows = await transaction.query<{permission: Permission}>(
    'SELECT DISTINCT permission FROM settings WHERE permission IS NOT NULL',
  );
  for (const {permission} of rows.filter(row => !hasPermission(role, row.permission))) {
    await transaction.query('DELETE FROM settings WHERE permission = ?', [permission]);
  }
}
