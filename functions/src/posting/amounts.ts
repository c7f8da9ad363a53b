import {pickBy} from 'es-toolkit';

/** Adds `changes` to `amounts` by key. */
export function addAmounts(
  amounts: Record<string, number> = {},
  changes: Record<string, number> = {},
): Record<string, number> {
  const sums = {...amounts};
  for (const [key, change] of Object.entries(changes)) {
    sums[key] = (sums[key] ?? 0) + change;
  }
  return sums;
}

/** Returns an account's `outstandingByDueDate` after `changes`, without the dates on which nothing is due. */
export function addOutstandingAmounts(
  amountsByDueDate: Record<string, number>,
  changes: Record<string, number>,
): Record<string, number> {
  return pickBy(addAmounts(amountsByDueDate, changes), amount => amount !== 0) as Record<string, number>;
}
