import {addCashMovement} from '@cratewell/domain';

import {updateShift} from '../../posting/shifts';
import type {OperationHandler} from '../../runner/handler';

export const recordCashMovement: OperationHandler<'recordCashMovement'> = {
  listReads: ({shiftId}) => [{collection: 'shifts', id: shiftId}],

  async run(context, payload) {
    await updateShift(context, payload.shiftId, shift => addCashMovement(shift, payload, context.time.occurredAt));
    return {id: payload.id, amount: payload.amount};
  },
};
