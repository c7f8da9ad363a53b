import type {AgeingBucket} from '@cratewell/domain';

import {formatCount} from './common';

/** Wording that customers' and suppliers' accounts share. */
export const accounts = {
  balance: 'Balance',
  inCredit: 'In credit',
  reason: 'Reason',
  reversed: 'Reversed',
  creditUsed: 'Credit used',
  limit: (amount: string): string => `Limit ${amount}`,
  ageingTitle: 'What is owed',
  detailsTitle: 'Details',
  historyTitle: 'Account history',
  date: 'Date',
  entry: 'Entry',
  amount: 'Amount',
  overdue: 'Overdue',
  paid: 'Paid',
  unpaid: 'Unpaid',
  dueToday: 'Due today',
  dueOn: (date: string): string => `Due ${date}`,
  daysOverdue: (dayCount: number): string => `${formatCount(dayCount, 'day')} overdue`,
  amountOverdue: (amount: string): string => `${amount} overdue`,
  reference: 'Reference',
  daysToPay: (dayCount: number): string => (dayCount === 0 ? 'Due at once' : `${formatCount(dayCount, 'day')} to pay`),
  accountCount: (count: number): string => formatCount(count, 'account'),
  totalOwed: 'Total owed',
  searchByName: 'Search by name',
};

export const ageingBucketNames: Record<AgeingBucket, string> = {
  notDue: 'Not yet due',
  days1To30: '1–30 days late',
  days31To60: '31–60 days late',
  days61To90: '61–90 days late',
  over90Days: 'Over 90 days late',
};

export const recordPayment = {
  title: 'Record payment',
  action: 'record the payment',
  outstanding: 'Outstanding',
  method: 'Paid by',
  bank: 'Bank',
  amount: 'Amount',
  remaining: 'Left to pay',
  submit: (amount: string): string => `Record ${amount}`,
};

export const paymentReversal = {
  label: 'Reverse payment',
  question: 'Reverse this payment?',
  describeEffect: (amount: string): string => `${amount} is owed again. The payment stays in the history.`,
  confirmLabel: 'Reverse',
  actionName: 'reverse the payment',
  done: 'Payment reversed.',
};
