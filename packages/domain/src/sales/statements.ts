import {sumBy} from 'es-toolkit';

import type {DateRange} from '../dates';
import type {AccountEntry} from './records';

type DatedAmount = Pick<AccountEntry, 'date' | 'amount'>;

export type WithBalance<Entry> = Entry & {
  /** The account's balance after this entry. */
  balance: number;
};

export interface Statement<Entry> {
  openingBalance: number;
  /** Oldest first. */
  rows: WithBalance<Entry>[];
  debitTotal: number;
  creditTotal: number;
  closingBalance: number;
}

/** Works back from `currentBalance`, so the first pages of a history need no older ones. `entries` are newest first. */
export function addRunningBalances<Entry extends DatedAmount>(
  entries: readonly Entry[],
  currentBalance: number,
): WithBalance<Entry>[] {
  let balance = currentBalance;
  return entries.map(entry => {
    const row = {...entry, balance};
    balance -= entry.amount;
    return row;
  });
}

/** `entries` are newest first, and include every entry from `period.from` to the present. */
export function buildStatement<Entry extends DatedAmount>(
  entries: readonly Entry[],
  currentBalance: number,
  period: DateRange,
): Statement<Entry> {
  const rows = addRunningBalances(entries, currentBalance)
    .filter(({date}) => date >= period.from && date <= period.to)
    .reverse();
  const closingBalance = currentBalance - sumBy(entries, ({date, amount}) => (date > period.to ? amount : 0));
  const debitTotal = sumBy(rows, ({amount}) => Math.max(amount, 0));
  const creditTotal = sumBy(rows, ({amount}) => Math.max(-amount, 0));
  return {openingBalance: closingBalance - debitTotal + creditTotal, rows, debitTotal, creditTotal, closingBalance};
}
