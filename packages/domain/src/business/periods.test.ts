import {listDates, periodSchema, resolvePeriod, resolvePreviousPeriod} from './periods';

test.each([
  ['today', '2026-03-10'],
  ['last7Days', '2026-03-04'],
  ['last30Days', '2026-02-09'],
  ['thisMonth', '2026-03-01'],
])('%s on 10 March starts on %s', (period, from) => {
  expect(resolvePeriod(period, '2026-03-10')).toEqual({from, to: '2026-03-10'});
});

test.each([
  ['today', '2026-01-01', '2025-12-31', '2025-12-31'],
  ['last7Days', '2026-03-10', '2026-02-25', '2026-03-03'],
  ['thisMonth', '2026-03-10', '2026-02-01', '2026-02-10'],
  ['thisMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  [{from: '2025-06-11', to: '2025-06-20'}, '2026-03-10', '2025-06-01', '2025-06-10'],
])('%j on %s is compared with %s to %s', (period, today, from, to) => {
  expect(resolvePreviousPeriod(period, today)).toEqual({from, to});
});

test('listDates includes both ends and a leap day', () => {
  expect(listDates({from: '2028-02-28', to: '2028-03-01'})).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

test('a range of two years with a leap day is valid', () => {
  expect(periodSchema.safeParse({from: '2027-01-01', to: '2029-01-01'}).success).toBe(true);
});

test.each([
  {from: '2027-01-01', to: '2029-01-02'},
  {from: '2026-03-02', to: '2026-03-01'},
  {from: '2026-02-30', to: '2026-03-01'},
  {from: '0001-01-01', to: '0001-01-02'},
  {from: '2026-03-01'},
  'yesterday',
])('period %j is invalid', period => {
  expect(periodSchema.safeParse(period).success).toBe(false);
});
