import {roundQty, type BaseRecord, type CollectionName} from '@cratewell/domain';
import {groupBy} from 'es-toolkit';

import type {SqlReader, SqlTransaction} from './Database';

/** A change that a queued operation will make to one field of a record: `delta` is added, `value` replaces. */
export type Effect = {collection: CollectionName; id: string; field: string} & ({delta: number} | {value: unknown});

interface EffectRow {
  record_id: string;
  field: string;
  delta: number | null;
  value: string | null;
  change_seq: number | null;
}

export async function insertEffects(
  transaction: SqlTransaction,
  clientOpId: string,
  effects: readonly Effect[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO pending_effects (client_op_id, collection, record_id, field, delta, value)
     SELECT ?, e.value ->> 'collection', e.value ->> 'id', e.value ->> 'field', e.value ->> 'delta', e.value -> 'value'
     FROM json_each(?) e`,
    [clientOpId, JSON.stringify(effects)],
  );
  transaction.markChanged(...effects.map(effect => effect.collection));
}

/**
 * Adds the queue's effects to `records`. An effect counts until its record's `changeSeq` reaches the
 * operation's, so it is never dropped early or counted twice.
 */
export async function applyEffects<StoredRecord extends Pick<BaseRecord, 'id' | 'changeSeq'>>(
  sql: SqlReader,
  collection: CollectionName,
  records: StoredRecord[],
): Promise<StoredRecord[]> {
  if (records.length === 0) {
    return records;
  }
  // With MAX, SQLite takes the bare column `value` from the latest row of each group.
  const rows = await sql.query<EffectRow>(
    `SELECT record_id, field, SUM(delta) AS delta, value, change_seq, MAX(rowid) AS last_rowid FROM pending_effects
     WHERE collection = ? AND record_id IN (SELECT value FROM json_each(?))
     GROUP BY record_id, field, change_seq ORDER BY last_rowid`,
    [collection, JSON.stringify(records.map(record => record.id))],
  );
  const rowsById = new Map(Object.entries(groupBy(rows, row => row.record_id)));
  return records.map(record =>
    (rowsById.get(record.id) ?? [])
      .filter(row => row.change_seq === null || row.change_seq > record.changeSeq)
      .reduce((current, {field, delta, value}) => {
        const currentValue = Number(current[field as keyof StoredRecord] ?? 0);
        return {...current, [field]: delta === null ? JSON.parse(value ?? 'null') : roundQty(currentValue + delta)};
      }, record),
  );
}
