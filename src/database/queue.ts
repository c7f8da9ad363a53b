import {MAX_BATCH_OPERATIONS, type OperationName, type SerializedError} from '@cratewell/domain';

import type {SqlValue} from '../services/types';
import type {SqlReader, SqlTransaction} from './Database';

export interface NewQueueEntry {
  clientOpId: string;
  /** The member who made the change. */
  userId: string;
  op: OperationName;
  payload: Record<string, unknown>;
  occurredAt: string;
  /** What the queue screen shows: a customer's or a product's name, and the money involved. */
  subject: string | null;
  amount: number | null;
}

export interface QueueEntry extends NewQueueEntry {
  /** The member whose session sends it: `userId`, or a manager who took it over. */
  senderId: string;
  /** An acknowledged entry stays until delta sync has fetched what it wrote. */
  status: 'pending' | 'refused' | 'acknowledged';
  attempts: number;
  lastError: SerializedError | null;
}

export interface QueueCounts {
  pendingCount: number;
  refusedCount: number;
}

type QueueRow = Omit<QueueEntry, 'payload' | 'lastError'> & {payload: string; lastError: string | null};

const ENTRY_COLUMNS = `client_op_id AS clientOpId, user_id AS userId, sender_id AS senderId, op, payload,
  occurred_at AS occurredAt, subject, amount, status, attempts, last_error AS lastError`;

/** The entries that the member ?1 cannot send: refused ones, other members', and later ones that refer to any of those. */
const BLOCKED_ENTRIES = `
  WITH RECURSIVE blocked (sequence, record_id) AS (
    SELECT sequence, record_id FROM queue WHERE status = 'refused'
    UNION SELECT sequence, record_id FROM queue WHERE status = 'pending' AND sender_id < ?1
    UNION SELECT sequence, record_id FROM queue WHERE status = 'pending' AND sender_id > ?1
    UNION SELECT q.sequence, q.record_id FROM blocked b
      CROSS JOIN queue_references r ON r.record_id = b.record_id AND r.sequence > b.sequence
      CROSS JOIN queue q ON q.sequence = r.sequence
      WHERE q.status = 'pending' AND q.sender_id = ?1
  )`;

/** Returns the payload's own id and the ids in its `…Id` and `…Ids` fields. */
export function getReferencedIds(payload: Record<string, unknown>): string[] {
  return Object.entries(payload)
    .flatMap(([field, value]) => (/^id$|Ids?$/.test(field) ? value : []))
    .filter(value => typeof value === 'string');
}

async function selectEntries(
  sql: SqlReader,
  statement: string,
  parameters: readonly SqlValue[],
): Promise<QueueEntry[]> {
  const rows = await sql.query<QueueRow>(statement, parameters);
  return rows.map(row => ({...row, payload: JSON.parse(row.payload), lastError: JSON.parse(row.lastError ?? 'null')}));
}

export async function updateQueue(
  transaction: SqlTransaction,
  statement: string,
  parameters: readonly SqlValue[],
): Promise<void> {
  await transaction.query(statement, parameters);
  transaction.markChanged('queue');
}

export function insertEntry(
  transaction: SqlTransaction,
  {clientOpId, userId, op, payload, occurredAt, subject, amount}: NewQueueEntry,
): Promise<void> {
  return updateQueue(
    transaction,
    `INSERT INTO queue (client_op_id, user_id, sender_id, op, record_id, referenced_ids, occurred_at, subject, amount, payload)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      clientOpId,
      userId,
      userId,
      op,
      String(payload.id),
      JSON.stringify(getReferencedIds(payload)),
      occurredAt,
      subject,
      amount,
      JSON.stringify(payload),
    ],
  );
}

/** Returns the oldest entries that `senderId` can send now, up to one batch. */
export function listSendableEntries(sql: SqlReader, senderId: string): Promise<QueueEntry[]> {
  return selectEntries(
    sql,
    `${BLOCKED_ENTRIES} SELECT ${ENTRY_COLUMNS} FROM queue
     WHERE status = 'pending' AND sender_id = ?1 AND sequence NOT IN (SELECT sequence FROM blocked) ORDER BY sequence LIMIT ?2`,
    [senderId, MAX_BATCH_OPERATIONS],
  );
}

/** Returns the entries that the server has not acknowledged: refused ones first, then oldest first. */
export function listUnsentEntries(sql: SqlReader, {limit, offset} = {limit: -1, offset: 0}): Promise<QueueEntry[]> {
  const statement = `SELECT ${ENTRY_COLUMNS} FROM queue WHERE status IN ('pending', 'refused') ORDER BY status DESC, sequence LIMIT ? OFFSET ?`;
  return selectEntries(sql, statement, [limit, offset]);
}

export async function countEntries(sql: SqlReader): Promise<QueueCounts> {
  const [counts] = await sql.query<QueueCounts>(
    `SELECT (SELECT COUNT(*) FROM queue WHERE status = 'pending') AS pendingCount,
            (SELECT COUNT(*) FROM queue WHERE status = 'refused') AS refusedCount`,
  );
  return counts ?? {pendingCount: 0, refusedCount: 0};
}

/** Call it before the request, which can post although the app never sees its response. */
export async function markEntriesSent(transaction: SqlTransaction, clientOpIds: readonly string[]): Promise<void> {
  const statement = 'UPDATE queue SET was_sent = 1 WHERE client_op_id IN (SELECT value FROM json_each(?))';
  await transaction.query(statement, [JSON.stringify(clientOpIds)]);
}

/** Returns the `clientOpId` of each entry, of any member, that may have posted without an acknowledgement. */
export async function listUnacknowledgedIds(sql: SqlReader): Promise<string[]> {
  const rows = await sql.query<{clientOpId: string}>(
    `SELECT client_op_id AS clientOpId FROM queue WHERE status IN ('pending', 'refused') AND was_sent`,
  );
  return rows.map(row => row.clientOpId);
}

export function recordFailedAttempt(
  transaction: SqlTransaction,
  clientOpIds: readonly string[],
  error: SerializedError,
): Promise<void> {
  const statement =
    'UPDATE queue SET attempts = attempts + 1, last_error = ? WHERE client_op_id IN (SELECT value FROM json_each(?))';
  return updateQueue(transaction, statement, [JSON.stringify(error), JSON.stringify(clientOpIds)]);
}

export function refuseEntry(transaction: SqlTransaction, clientOpId: string, error: SerializedError): Promise<void> {
  return updateQueue(transaction, `UPDATE queue SET status = 'refused', last_error = ? WHERE client_op_id = ?`, [
    JSON.stringify(error),
    clientOpId,
  ]);
}

export function requeueEntry(transaction: SqlTransaction, clientOpId: string): Promise<void> {
  return updateQueue(
    transaction,
    `UPDATE queue SET status = 'pending', last_error = NULL WHERE client_op_id = ? AND status = 'refused'`,
    [clientOpId],
  );
}

/** Requeues the entries that failed with a server fault, which unlike a refusal can be transient. */
export function requeueFaultedEntries(transaction: SqlTransaction): Promise<void> {
  const statement = `UPDATE queue SET status = 'pending' WHERE status = 'refused' AND last_error ->> 'code' = 'internal'`;
  return updateQueue(transaction, statement, []);
}

/** Lets `senderId`, a manager, send the entries that `userId` queued. */
export function reassignEntries(transaction: SqlTransaction, userId: string, senderId: string): Promise<void> {
  return updateQueue(transaction, 'UPDATE queue SET sender_id = ? WHERE user_id = ?', [senderId, userId]);
}
