import {RefusalError, type ShiftFields} from '@cratewell/domain';

import {requireStatus} from '../runner/guards';
import type {OperationContext} from '../runner/OperationContext';

/**
 * Applies `change` to the acting member's own shift, or with `allowsAnyOwner` to any member's. A closed
 * shift accepts only offline operations, which belong to the shift in which they were made.
 */
export async function updateShift(
  {unit, member, request}: OperationContext,
  shiftId: string,
  change: (shift: ShiftFields) => ShiftFields,
  {allowsAnyOwner = false} = {},
): Promise<void> {
  const shift = await unit.get('shifts', shiftId);
  if (shift.userId !== member.userId && !allowsAnyOwner) {
    throw new RefusalError('forbidden', `Shift ${shiftId} does not belong to user ${member.userId}.`, {
      recordId: shiftId,
    });
  }
  if (!request.offline) {
    requireStatus(shift, ['open']);
  }
  unit.update('shifts', shiftId, change(shift));
}
