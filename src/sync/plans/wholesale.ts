import {buildOpenShift} from '@cratewell/domain';

import type {Planners} from './plan';

// A shift's totals are not effects: `findCurrentShift` derives them from the queued operations.
export const WHOLESALE_PLANNERS = {
  async openShift(payload, {member, time}) {
    return {
      amount: payload.openingFloat,
      records: [{collection: 'shifts', id: payload.id, fields: buildOpenShift(payload, member.userId, time)}],
    };
  },

  async recordCashMovement({reason, direction, amount}) {
    return {subject: reason, amount: direction === 'in' ? amount : -amount};
  },

  async closeShift({id, countedCash}) {
    return {amount: countedCash, effects: [{collection: 'shifts', id, field: 'status', value: 'closed'}]};
  },
} satisfies Planners;
