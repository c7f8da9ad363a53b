import {sumBy} from 'es-toolkit';
import fc from 'fast-check';

import {addDaysToDate} from '../dates';
import {calculateChangeBp, calculateFigures, groupRevenue, listDailyRevenue} from './dashboard';
import {MAX_RANGE_DAYS} from './periods';

function buildDay(fields) {
  return {revenue: 0, costOfGoods: 0, expenses: 0, invoiceCount: 0, stockWrittenOff: 0, ...fields};
}

function buildSeries(from, dayCount) {
  return Array.from({length: dayCount}, (_, dayIndex) => ({date: addDaysToDate(from, dayIndex), revenue: 10}));
}

test('the average sale rounds a half up', () => {
  expect(calculateFigures([buildDay({revenue: 1001, invoiceCount: 2})]).averageSale).toBe(501);
});

test('the average sale is 0 on a day with only a credit note', () => {
  expect(calculateFigures([buildDay({revenue: -500})]).averageSale).toBe(0);
});

test('stock written off stays out of both profits', () => {
  expect(calculateFigures([buildDay({revenue: 1000, stockWrittenOff: 300})])).toMatchObject({
    grossProfit: 1000,
    netProfit: 1000,
    stockWrittenOff: 300,
  });
});

test('the daily series includes days without sales', () => {
  expect(listDailyRevenue({from: '2026-03-01', to: '2026-03-02'}, [{date: '2026-03-02', revenue: 70}])).toEqual([
    {date: '2026-03-01', revenue: 0},
    {date: '2026-03-02', revenue: 70},
  ]);
});

test.each([
  [150, 100, 5000],
  [50, 100, -5000],
  [-50, -100, 5000],
  [50, 0, null],
])('the change to %d from %d is %s basis points', (current, previous, expectedChangeBp) => {
  expect(calculateChangeBp(current, previous)).toBe(expectedChangeBp);
});

test.each([
  [31, 'day'],
  [32, 'week'],
  [182, 'week'],
  [183, 'month'],
])('%d days are grouped by %s', (dayCount, expectedInterval) => {
  expect(groupRevenue(buildSeries('2026-01-01', dayCount)).interval).toBe(expectedInterval);
});

test('the first week runs from the first day of the range to Sunday', () => {
  expect(groupRevenue(buildSeries('2026-01-01', 40)).groups[0]).toEqual({
    from: '2026-01-01',
    to: '2026-01-04',
    revenue: 40,
  });
});

test('any range gives at most 31 groups that add up to its revenue', () => {
  fc.assert(
    fc.property(fc.nat(365), fc.integer({min: 1, max: MAX_RANGE_DAYS}), (dayOffset, dayCount) => {
      const {groups} = groupRevenue(buildSeries(addDaysToDate('2026-01-01', dayOffset), dayCount));
      expect(groups.length).toBeLessThanOrEqual(31);
      expect(sumBy(groups, group => group.revenue)).toBe(dayCount * 10);
    }),
    {seed: 1},
  );
});
