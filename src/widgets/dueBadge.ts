import {countDaysBetween} from '@cratewell/domain';

import type {BadgeProps} from '../components/Badge';
import {accounts} from '../constants/strings/accounts';
import type {Formatter} from '../format/Formatter';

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
