import {buildExpenseFields} from '@cratewell/domain';

import {addDailyTotals} from '../../posting/dailyTotals';
import {loadForSave, requireStatus} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';

export const saveExpense: OperationHandler<'saveExpense'> = {
  listReads: ({id, date}) => [
    {collection: 'expenses', id},
    {collection: 'dailyTotals', id: date},
  ],

  async run({unit, member}, payload) {
    const {id, date, amount} = payload;
    const current = await loadForSave(unit, 'expenses', payload);
    if (current) {
      requireStatus(current, ['recorded']);
      await addDailyTotals(unit, current.date, {expenses: -current.amount});
    }
    unit.save('expenses', id, buildExpenseFields(payload, member.userId, current));
    await addDailyTotals(unit, date, {expenses: amount});
    return {id, amount};
  },
};
