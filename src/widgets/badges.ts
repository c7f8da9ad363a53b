import {countDaysBetween} from '@cratewell/domain';

import type {BadgeProps} from '../components/Badge';
import {accounts} from '../constants/strings/accounts';
import {common} from '../constants/strings/common';
import type {Formatter} from '../format/Formatter';

/** Marks a record that a queued operation will create or change. */
export const WAITING_BADGE: BadgeProps = {label: common.waitingToSync, tone: 'warning'};

/** Marks an account of which `overdueAmount` is past due. */
export function getOverdueBadge(overdueAmount: number, format: Formatter): BadgeProps | null {
  return overdueAmount > 0 ? {label: accounts.amountOverdue(format.formatMoney(overdueAmount)), tone: 'error'} : null;
}

/** Returns the status of an unpaid invoice or bill. */
export function getDueBadge(dueDate: string, format: Formatter): BadgeProps {
  const overdueDayCount = countDaysBetween(dueDate, format.getToday());
  if (overdueDayCount > 0) {
    return {label: accounts.daysOverdue(overdueDayCount), tone: 'error'};
  }
  return overdueDayCount === 0
    ? {label: accounts.dueToday, tone: 'warning'}
    : {label: accounts.dueOn(format.formatDate(dueDate)), tone: 'info'};
}
