import {addCashMovement, validateCashMovement} from '@cratewell/domain';

import {updateShift} from '../../posting/shifts';
import type {OperationHandler} from '../../runner/handler';

export const recordCashMovement: OperationHandler<'recordCashMovement'> = {
  listReads: ({shiftId}) => [{collection: 'shifts', id: shiftId}],

  async run(context, payload) {
    await updateShift(context, payload.shiftId, shift => {
      validateCashMovement(shift, payload.id);
      return addCashMovement(shift, payload, context.time.occurredAt);
    });
    return {id: payload.id, amount: payload.amount};
  },
};
