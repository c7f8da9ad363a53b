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

export interface Account {
  balance: number;
  outstandingByDueDate: Readonly<Record<string, number>>;
}

/**
 * Ages what an account owes, so that `total` is its positive `balance`. A queued operation changes
 * only `balance`: an increase is not yet due, and a decrease settles the oldest amounts.
 */
export function calculateAccountAgeing({balance, outstandingByDueDate}: Account, today: string): Ageing {
  const amountsByDueDate: Record<string, number> = {};
  let unallocatedAmount = Math.max(balance, 0);
  for (const [dueDate, amount] of Object.entries(outstandingByDueDate).sort(([a], [b]) => b.localeCompare(a))) {
    amountsByDueDate[dueDate] = Math.min(amount, unallocatedAmount);
    unallocatedAmount -= amountsByDueDate[dueDate];
  }
  return calculateAgeing({...amountsByDueDate, [today]: (amountsByDueDate[today] ?? 0) + unallocatedAmount}, today);
}
