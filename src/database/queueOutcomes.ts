// These change an entry together with its effects and provisional records.

import {
  canReadCollection,
  COLLECTION_NAMES,
  type CollectionName,
  type PostedOperation,
  type Role,
} from '@cratewell/domain';

import type {SqlValue} from '../services/types';
import type {SqlTransaction} from './Database';
import {updateQueue} from './queue';

/** Runs a statement that returns the `collection` of each changed row, and marks those collections. */
async function changeCollections(
  transaction: SqlTransaction,
  statement: string,
  parameters: readonly SqlValue[],
): Promise<void> {
  const rows = await transaction.query<{collection: CollectionName}>(`${statement} RETURNING collection`, parameters);
  rows.forEach(row => transaction.markChanged(row.collection));
}

/** Takes a whole batch, because preparing each statement compiles the cache's triggers, which costs more than running it. */
export async function acknowledgeEntries(
  transaction: SqlTransaction,
  results: readonly PostedOperation[],
): Promise<void> {
  const parameters = [JSON.stringify(results)];
  const matchingResult = `FROM json_each(?) result WHERE client_op_id = result.value ->> 'clientOpId'`;
  await updateQueue(
    transaction,
    `UPDATE queue SET status = 'acknowledged', change_seq = result.value ->> 'changeSeq' ${matchingResult}`,
    parameters,
  );
  await changeCollections(
    transaction,
    `UPDATE pending_effects SET change_seq = result.value ->> 'changeSeq' ${matchingResult}`,
    parameters,
  );
  await changeCollections(
    transaction,
    `UPDATE records SET data = json_set(data, '$.number', result.value ->> 'number') ${matchingResult}
     AND records.id = result.value ->> 'id' AND result.value ->> 'number' IS NOT NULL`,
    parameters,
  );
}

/** Removes an entry that did not post, with its effects and provisional records. */
export async function deleteEntry(transaction: SqlTransaction, clientOpId: string): Promise<void> {
  await updateQueue(transaction, 'DELETE FROM queue WHERE client_op_id = ?', [clientOpId]);
  await changeCollections(transaction, 'DELETE FROM pending_effects WHERE client_op_id = ?', [clientOpId]);
  await changeCollections(transaction, 'DELETE FROM records WHERE client_op_id = ?', [clientOpId]);
}

/**
 * Writes the effects of synced entries into the cached invoices, which delta sync does not fetch.
 * Clearing `change_seq` lets any copy from the server replace the result.
 */
async function storeInvoiceEffects(transaction: SqlTransaction, syncedChangeSeq: number): Promise<void> {
  const effects = await transaction.query<{rowid: number}>(
    `SELECT rowid FROM pending_effects WHERE collection = 'salesDocs' AND change_seq <= ? ORDER BY rowid`,
    [syncedChangeSeq],
  );
  for (const {rowid} of effects) {
    await transaction.query(
      `UPDATE records
       SET change_seq = 0, data = json_set(data, '$.' || e.field, json(coalesce((data ->> e.field) + e.delta, e.value)))
       FROM pending_effects e
       WHERE e.rowid = ? AND records.collection = e.collection AND id = e.record_id AND data ->> 'changeSeq' < e.change_seq`,
      [rowid],
    );
  }
}

/**
 * Removes the acknowledged entries whose writes the cache now holds. Delta sync does not replace
 * their provisional records in collections that `role` may not read, so those are removed too.
 */
export async function deleteSyncedEntries(
  transaction: SqlTransaction,
  syncedChangeSeq: number,
  role: Role,
): Promise<void> {
  await storeInvoiceEffects(transaction, syncedChangeSeq);
  const syncedEntries = `FROM queue WHERE status = 'acknowledged' AND change_seq <= ?`;
  await changeCollections(
    transaction,
    `DELETE FROM pending_effects WHERE client_op_id IN (SELECT client_op_id ${syncedEntries})`,
    [syncedChangeSeq],
  );
  const unreadableCollections = COLLECTION_NAMES.filter(collection => !canReadCollection(role, collection));
  await changeCollections(
    transaction,
    `DELETE FROM records WHERE client_op_id IN (SELECT client_op_id ${syncedEntries})
       AND +collection IN (SELECT value FROM json_each(?))`,
    [syncedChangeSeq, JSON.stringify(unreadableCollections)],
  );
  await transaction.query(`DELETE ${syncedEntries}`, [syncedChangeSeq]);
}
