import {buildClosedShift} from '@cratewell/domain';

import {requirePermission} from '../../runner/authorization';
import {requireStatus} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';

/** Closes the member's own shift. A manager may also close one that a colleague left open. */
export const closeShift: OperationHandler<'closeShift'> = {
  listReads: ({id}) => [{collection: 'shifts', id}],

  async run({unit, member, time}, payload) {
    const shift = await unit.get('shifts', payload.id);
    if (shift.userId !== member.userId) {
      requirePermission(member, 'review');
    }
    requireStatus(shift, ['open']);
    unit.edit('shifts', shift.id, buildClosedShift(shift, payload, member.userId, time.occurredAt));
    return {id: shift.id, amount: payload.countedCash};
  },
};
