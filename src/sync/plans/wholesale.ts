import {buildOpenShift} from '@cratewell/domain';

import type {Planners} from './plan';

export const WHOLESALE_PLANNERS: Planners = {
  async openShift(payload, {member, time}) {
    return {
      amount: payload.openingFloat,
      records: [{collection: 'shifts', id: payload.id, fields: buildOpenShift(payload, member.userId, time)}],
    };
  },

  async closeShift({id, countedCash}) {
    return {amount: countedCash, effects: [{collection: 'shifts', id, field: 'status', value: 'closed'}]};
  },
};
