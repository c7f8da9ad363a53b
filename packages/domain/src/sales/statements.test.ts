import {addRunningBalances, buildStatement} from './statements';

const entries = [
  {date: '2026-03-05', amount: 900},
  {date: '2026-02-28', amount: -300},
  {date: '2026-02-01', amount: 700},
  {date: '2026-01-10', amount: 500},
];

test('running balances need only the newest entries', () => {
  expect(addRunningBalances(entries.slice(0, 2), 1800).map(row => row.balance)).toEqual([1800, 900]);
});

test('a statement lists its period oldest first between the opening and closing balances', () => {
  expect(buildStatement(entries, 1800, {from: '2026-02-01', to: '2026-02-28'})).toMatchObject({
    openingBalance: 500,
    rows: [{balance: 1200}, {balance: 900}],
    debitTotal: 700,
    creditTotal: 300,
    closingBalance: 900,
  });
});

test('a period without entries carries the balance through', () => {
  expect(buildStatement(entries, 1800, {from: '2026-03-01', to: '2026-03-04'})).toMatchObject({
    openingBalance: 900,
    closingBalance: 900,
  });
});
