import {randomUUID} from 'node:crypto';

import {toDateString, type Expense} from '@cratewell/domain';
import {subDays} from 'date-fns';
import {range} from 'es-toolkit';

import {createRequest} from '../support/ApiClient';
import {SET_UP_DAYS_AGO, type Sample} from './sample';

type ExpenseFields = Pick<Expense, 'category' | 'method' | 'note' | 'amount'>;

interface RecurringExpense extends Omit<ExpenseFields, 'amount'> {
  intervalDays: number;
  lastDaysAgo: number;
  amounts: [min: number, max: number];
}

const RECURRING_EXPENSES: RecurringExpense[] = [
  {
    category: 'Rent',
    method: 'bank',
    note: '48 Wharf Road',
    intervalDays: 30,
    lastDaysAgo: 9,
    amounts: [140_000, 140_000],
  },
  {
    category: 'Wages',
    method: 'bank',
    note: 'Weekend counter staff',
    intervalDays: 7,
    lastDaysAgo: 2,
    amounts: [52_000, 61_000],
  },
  {
    category: 'Utilities',
    method: 'bank',
    note: 'Electricity and water',
    intervalDays: 30,
    lastDaysAgo: 16,
    amounts: [28_000, 36_000],
  },
  {
    category: 'Fuel and transport',
    method: 'card',
    note: 'Diesel for the van',
    intervalDays: 6,
    lastDaysAgo: 0,
    amounts: [4800, 8600],
  },
  {
    category: 'Packaging',
    method: 'cash',
    note: 'Tape and stretch wrap',
    intervalDays: 13,
    lastDaysAgo: 1,
    amounts: [1800, 5200],
  },
  {category: 'Insurance', method: 'bank', note: null, intervalDays: 30, lastDaysAgo: 21, amounts: [18_500, 18_500]},
];

function addExpense({history}: Sample, daysAgo: number, fields: ExpenseFields): string {
  const id = randomUUID();
  const date = toDateString(subDays(history.now, daysAgo));
  history.add('manager', daysAgo, '17:20', [createRequest('saveExpense', {...fields, id, version: 0, date})]);
  return id;
}

/** Recurring expenses, and one that is voided. */
export function addExpenses(sample: Sample): void {
  const {history, random} = sample;
  for (const {intervalDays, lastDaysAgo, amounts, ...fields} of RECURRING_EXPENSES) {
    for (const daysAgo of range(lastDaysAgo, SET_UP_DAYS_AGO, intervalDays)) {
      addExpense(sample, daysAgo, {...fields, amount: random.getInteger(...amounts)});
    }
  }
  const id = addExpense(sample, 4, {category: 'Repairs', amount: 12_000, method: 'card', note: 'Cold room door seal'});
  history.add('manager', 2, '17:20', [
    createRequest('voidExpense', {id, version: 1, reason: 'Covered by the warranty'}),
  ]);
}
