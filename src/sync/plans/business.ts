import {buildExpenseFields} from '@cratewell/domain';

import type {Planners} from './plan';

export const BUSINESS_PLANNERS = {
  async saveExpense(payload, {member}) {
    return {
      subject: payload.category,
      amount: payload.amount,
      records: [{collection: 'expenses', id: payload.id, fields: buildExpenseFields(payload, member.userId)}],
    };
  },
} satisfies Planners;
