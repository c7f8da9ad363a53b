import {
  applyQueuedShiftOperations,
  QUERIES,
  type PageRequest,
  type RecordQuery,
  type Shift,
  type ShiftOperation,
} from '@cratewell/domain';

import type {SqlReader, SqlTransaction} from './Database';
import {findRecord, queryRecords} from './records';

/** A shift as the server will hold it once this device's queue has posted. */
export interface CurrentShift extends Shift {
  hasUnsentChanges: boolean;
}

type OperationRow = Omit<ShiftOperation, 'payload'> & {payload: string; changeSeq: number | null};

/** As with an effect, an operation counts until the shift's `changeSeq` reaches its own. */
async function addQueuedOperations(sql: SqlReader, shift: Shift): Promise<CurrentShift> {
  const rows = await sql.query<OperationRow>(
    `SELECT op, payload, user_id AS userId, occurred_at AS occurredAt, change_seq AS changeSeq FROM queue
     WHERE instr(referenced_ids, ?) AND (change_seq IS NULL OR change_seq > ?) ORDER BY sequence`,
    [JSON.stringify(shift.id), shift.changeSeq],
  );
  const operations = rows.map(row => ({...row, payload: JSON.parse(row.payload)}) as ShiftOperation);
  return {
    ...applyQueuedShiftOperations(shift, operations),
    hasUnsentChanges: rows.some(row => row.changeSeq === null),
  };
}

/** Takes a transaction, because a sync between reading the shift and reading the queue would drop operations. */
export async function findCurrentShift(transaction: SqlTransaction, id: string | null): Promise<CurrentShift | null> {
  const shift = await findRecord(transaction, 'shifts', id);
  return shift && addQueuedOperations(transaction, shift);
}

/** As `findCurrentShift`, for a page of `query`. Its filters see the stored values. */
export async function listCurrentShifts(
  transaction: SqlTransaction,
  query: RecordQuery<'shifts'>,
  page: PageRequest,
): Promise<CurrentShift[]> {
  const shifts = await queryRecords(transaction, query, page);
  return Promise.all(shifts.map(shift => addQueuedOperations(transaction, shift)));
}

/** Returns the id of the user's latest open shift in the warehouse, counting queued openings and closings. */
export async function findOpenShiftId(sql: SqlReader, userId: string, warehouseId: string): Promise<string | null> {
  const shifts = await queryRecords(sql, QUERIES.shifts({where: {userId, warehouseId, status: 'open'}}));
  // The query filters on the stored status, which a queued `closeShift` has not changed yet.
  return shifts.find(shift => shift.status === 'open')?.id ?? null;
}
