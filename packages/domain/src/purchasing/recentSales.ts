import {memoize, pickBy} from 'es-toolkit';

import {addDaysToDate, countDaysBetween} from '../dates';
import {roundQty, sumQty} from '../quantity';

const DAYS_PER_WEEK = 7;
const FULL_WEEK_COUNT = 4;
const REFERENCE_MONDAY = '2001-01-01';

/** Units sold, keyed by the Monday of their week. */
type UnitsByWeek = Record<string, number>;

// Both are memoized, because every line of every sale asks for the same date.
const getWeekStart = memoize((date: string): string =>
  addDaysToDate(date, -(countDaysBetween(REFERENCE_MONDAY, date) % DAYS_PER_WEEK)),
);

/** Recent sales are those of the current week and the four weeks before it. */
export const getRecentSalesStart = memoize((today: string): string =>
  addDaysToDate(getWeekStart(today), -FULL_WEEK_COUNT * DAYS_PER_WEEK),
);

/** Adds `units` to the week of `date`, and drops the weeks that are no longer recent on that date. */
export function addUnitsSold(unitsByWeek: UnitsByWeek, date: string, units: number): UnitsByWeek {
  const weekStart = getWeekStart(date);
  const startDate = getRecentSalesStart(date);
  return {
    ...(pickBy(unitsByWeek, (_, week) => week >= startDate) as UnitsByWeek),
    [weekStart]: roundQty((unitsByWeek[weekStart] ?? 0) + units),
  };
}

export function sumUnitsSoldSince(unitsByWeek: UnitsByWeek, startDate: string): number {
  return sumQty(Object.entries(unitsByWeek).map(([week, units]) => (week >= startDate ? units : 0)));
}
