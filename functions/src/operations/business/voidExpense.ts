import {addDailyTotals} from '../../posting/dailyTotals';
import {getAtVersion, requireStatus} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';

export const voidExpense: OperationHandler<'voidExpense'> = {
  listReads: ({id}) => [{collection: 'expenses', id}],

  async run({unit}, payload) {
    const expense = await getAtVersion(unit, 'expenses', payload);
    requireStatus(expense, ['recorded']);
    unit.edit('expenses', expense.id, {status: 'voided', voidReason: payload.reason ?? null});
    await addDailyTotals(unit, expense.date, {expenses: -expense.amount});
    return {id: expense.id};
  },
};
