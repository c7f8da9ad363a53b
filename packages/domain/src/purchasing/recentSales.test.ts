import {addUnitsSold, getRecentSalesStart, sumUnitsSoldSince} from './recentSales';

test('a sale on a Sunday joins the week of the Monday before', () => {
  expect(addUnitsSold({'2026-02-02': 1}, '2026-02-08', 2.5)).toEqual({'2026-02-02': 3.5});
});

test('a sale drops the weeks that are no longer recent', () => {
  expect(addUnitsSold({'2025-12-29': 9, '2026-01-05': 4}, '2026-02-02', 1)).toEqual({'2026-01-05': 4, '2026-02-02': 1});
});

test('a late offline sale keeps the later weeks', () => {
  expect(addUnitsSold({'2026-02-02': 4}, '2026-01-05', 1)).toEqual({'2026-01-05': 1, '2026-02-02': 4});
});

test('the sum leaves out weeks that have aged since the last sale', () => {
  expect(sumUnitsSoldSince({'2025-12-29': 9, '2026-01-05': 4}, getRecentSalesStart('2026-02-04'))).toBe(4);
});
