import {addDaysToDate} from '../dates';
import {calculateAccountAgeing, calculateAgeing} from './ageing';

const TODAY = '2026-04-10';

test.each([
  [-1, 'notDue'],
  [0, 'notDue'],
  [1, 'days1To30'],
  [30, 'days1To30'],
  [31, 'days31To60'],
  [60, 'days31To60'],
  [61, 'days61To90'],
  [90, 'days61To90'],
  [91, 'over90Days'],
])('an amount %i days past due is in %s', (dayCount, bucket) => {
  expect(calculateAgeing({[addDaysToDate(TODAY, -dayCount)]: 500}, TODAY)[bucket]).toBe(500);
});

test('overdue leaves out what is not due yet', () => {
  const amounts = {'2025-01-01': 100, '2026-04-09': 20, '2026-05-01': 3};
  expect(calculateAgeing(amounts, TODAY)).toMatchObject({overdue: 120, total: 123});
});

describe('an account with queued operations', () => {
  const outstandingByDueDate = {'2026-01-20': 5000, '2026-03-20': 7000};
  const calculateWithBalance = balance => calculateAccountAgeing({balance, outstandingByDueDate}, '2026-03-01');

  test('counts a sale as not due', () => {
    expect(calculateWithBalance(15_000)).toMatchObject({notDue: 10_000, overdue: 5000});
  });

  test('takes a payment off the oldest amount', () => {
    expect(calculateWithBalance(8000)).toMatchObject({notDue: 7000, overdue: 1000});
  });

  test('owes nothing while in credit', () => {
    expect(calculateWithBalance(-1000).total).toBe(0);
  });
});
