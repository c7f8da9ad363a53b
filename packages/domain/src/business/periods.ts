import {endOfMonth} from 'date-fns/endOfMonth';
import {parseISO} from 'date-fns/parseISO';
import {subMonths} from 'date-fns/subMonths';
import {z} from 'zod';

import {addDaysToDate, countDaysBetween, toDateString, type DateRange} from '../dates';
import {dateSchema} from '../schemas';

export const NAMED_PERIODS = ['today', 'last7Days', 'last30Days', 'thisMonth'] as const;
/** Two years with a leap day, and both end dates. */
export const MAX_RANGE_DAYS = 732;
const MIN_DATE = '1970-01-01';

export function countDays({from, to}: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

const dateRangeSchema = z
  .strictObject({from: dateSchema, to: dateSchema})
  .refine(({from}) => from >= MIN_DATE, {path: ['from'], error: `must not be before ${MIN_DATE}`})
  .refine(({from, to}) => from <= to, {path: ['to'], error: 'must not be before from'})
  .refine(range => countDays(range) <= MAX_RANGE_DAYS, {
    path: ['to'],
    error: `must end a range of at most ${MAX_RANGE_DAYS} days`,
  });

export const periodSchema = z.union([z.enum(NAMED_PERIODS), dateRangeSchema]);
export type Period = z.output<typeof periodSchema>;

/** Returns the `YYYY-MM` month of `date`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getMonthRange(month: string): DateRange {
  return {from: `${month}-01`, to: toDateString(endOfMonth(parseISO(month)))};
}

/** Returns the dates of `period`. A named period ends on `today`, the current date in the business's time zone. */
export function resolvePeriod(period: Period, today: string): DateRange {
  switch (period) {
    case 'today':
      return {from: today, to: today};
    case 'last7Days':
      return {from: addDaysToDate(today, -6), to: today};
    case 'last30Days':
      return {from: addDaysToDate(today, -29), to: today};
    case 'thisMonth':
      return {from: getMonthRange(getMonth(today)).from, to: today};
    default:
      return period;
  }
}

/**
 * Returns the dates with which `period` is compared: as many days directly before it, or for
 * `thisMonth` the same days of the previous month.
 */
export function resolvePreviousPeriod(period: Period, today: string): DateRange {
  if (period === 'thisMonth') {
    return resolvePeriod(period, toDateString(subMonths(parseISO(today), 1)));
  }
  const range = resolvePeriod(period, today);
  return {from: addDaysToDate(range.from, -countDays(range)), to: addDaysToDate(range.from, -1)};
}

export function listDates(range: DateRange): string[] {
  return Array.from({length: countDays(range)}, (_, dayIndex) => addDaysToDate(range.from, dayIndex));
}
