import {randomUUID} from 'node:crypto';

import {addDaysToDate, getBusinessDate, type Expense, type OperationRequest} from '@cratewell/domain';
import {range} from 'es-toolkit';

import {createRequest} from '../support/ApiClient';
import type {Sample} from './sample';

const DAY_COUNT = 60;

interface RecurringExpense extends Pick<Expense, 'category' | 'method' | 'note'> {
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

function buildExpenseRequests({random}: Sample, today: string): OperationRequest[] {
  const recurringRequests = RECURRING_EXPENSES.flatMap(({intervalDays, lastDaysAgo, amounts, ...fields}) =>
    range(lastDaysAgo, DAY_COUNT, intervalDays).map(daysAgo =>
      createRequest('saveExpense', {
        ...fields,
        id: randomUUID(),
        version: 0,
        date: addDaysToDate(today, -daysAgo),
        amount: random.getInteger(...amounts),
      }),
    ),
  );
  const id = randomUUID();
  const date = addDaysToDate(today, -4);
  return [
    ...recurringRequests,
    createRequest('saveExpense', {
      id,
      version: 0,
      date,
      category: 'Repairs',
      amount: 12_000,
      method: 'card',
      note: 'Cold room door seal',
    }),
    createRequest('voidExpense', {id, version: 1, reason: 'Covered by the warranty'}),
  ];
}

/** Edits of a price, a cost and a credit limit, which the activity log records. */
async function buildEditRequests({business}: Sample): Promise<OperationRequest[]> {
  const products = (await business.listRecords('products')).filter(({sku}) => ['OIL-1002', 'DRY-1002'].includes(sku));
  const customers = (await business.listRecords('customers')).filter(({name}) => name === 'Harbour Street Café');
  return [
    ...products.map(({id, version, sku, name, unit, salePrice, taxRateBp, reorderLevel, active}) =>
      createRequest('saveProduct', {
        ...{id, version, sku, name, unit, taxRateBp, reorderLevel, active},
        salePrice: salePrice + 50,
        avgCost: Math.round(salePrice * 0.7),
      }),
    ),
    ...customers.map(({id, version, name, creditLimit}) =>
      createRequest('saveCustomer', {id, version, name, creditLimit: creditLimit + 50_000}),
    ),
  ];
}

/** Sixty days of expenses, one of them voided, and a few edits for the activity log. */
export async function addRunningSamples(sample: Sample): Promise<void> {
  const {timeZone} = await sample.business.getBusiness();
  await sample.clients.manager.postAll([
    ...buildExpenseRequests(sample, getBusinessDate(new Date(), timeZone)),
    ...(await buildEditRequests(sample)),
  ]);
}
