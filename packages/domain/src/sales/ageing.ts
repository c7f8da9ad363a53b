import {countDaysBetween} from '../dates';

export const AGEING_BUCKETS = ['notDue', 'days1To30', 'days31To60', 'days61To90', 'over90Days'] as const;
export type AgeingBucket = (typeof AGEING_BUCKETS)[number];

export interface Ageing extends Record<AgeingBucket, number> {
  /** Every bucket except `notDue`. */
  overdue: number;
  total: number;
}

function getAgeingBucket(overdueDayCount: number): AgeingBucket {
  if (overdueDayCount <= 0) {
    return 'notDue';
  }
  if (overdueDayCount <= 30) {
    return 'days1To30';
  }
  if (overdueDayCount <= 60) {
    return 'days31To60';
  }
  return overdueDayCount <= 90 ? 'days61To90' : 'over90Days';
}

/** Sums amounts by how many days past due they are. An amount that is due `today` is not overdue. */
export function calculateAgeing(amountsByDueDate: Readonly<Record<string, number>>, today: string): Ageing {
  const buckets = {notDue: 0, days1To30: 0, days31To60: 0, days61To90: 0, over90Days: 0};
  let total = 0;
  for (const [dueDate, amount] of Object.entries(amountsByDueDate)) {
    buckets[getAgeingBucket(countDaysBetween(dueDate, today))] += amount;
    total += amount;
  }
  return {...buckets, overdue: total - buckets.notDue, total};
}
