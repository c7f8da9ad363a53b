import {QUERIES} from '@cratewell/domain';

import type {SqlReader} from './Database';
import {queryRecords} from './records';

/** Returns the id of the user's latest open shift in the warehouse, counting queued openings and closings. */
export async function findOpenShiftId(sql: SqlReader, userId: string, warehouseId: string): Promise<string | null> {
  const shifts = await queryRecords(sql, QUERIES.shifts({where: {userId, warehouseId, status: 'open'}}));
  // The query filters on the stored status, which a queued `closeShift` has not changed yet.
  return shifts.find(shift => shift.status === 'open')?.id ?? null;
}
