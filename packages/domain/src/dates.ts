import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {memoize} from 'es-toolkit';

/** Inclusive range of `YYYY-MM-DD` dates. */
export interface DateRange {
  from: string;
  to: string;
}

const MAX_CLOCK_LEAD_MS = 5 * 60 * 1000;
const MAX_CLOCK_LAG_MS = 90 * 24 * 60 * 60 * 1000;

// Time-zone libraries need the `longOffset` option or `formatToParts`; plain `format` works on Hermes.
const getDateFormat = memoize(
  (timeZone: string) => new Intl.DateTimeFormat('en-US', {timeZone, year: 'numeric', month: '2-digit', day: '2-digit'}),
);

/** Returns the calendar date of `instant` in `timeZone`. */
export function getBusinessDate(instant: string | Date, timeZone: string): string {
  const [month, day, year] = getDateFormat(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    getDateFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Formats the local calendar date of `date` as `YYYY-MM-DD`. */
export function toDateString(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toDateString(addDays(parseISO(date), dayCount));
}

/** Returns `to` − `from` in calendar days. */
export function countDaysBetween(from: string, to: string): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

export function isClockSkewed(occurredAt: string, serverTime: string): boolean {
  const leadMs = Date.parse(occurredAt) - Date.parse(serverTime);
  return leadMs > MAX_CLOCK_LEAD_MS || -leadMs > MAX_CLOCK_LAG_MS;
}
