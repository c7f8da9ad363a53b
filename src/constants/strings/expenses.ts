import {formatCount} from './common';

export const expenses = {
  title: 'Expenses',
  add: 'Add expense',
  editTitle: 'Edit expense',
  voidedTitle: 'Voided expense',
  date: 'Date',
  category: 'Category',
  allCategories: 'All categories',
  amount: 'Amount',
  method: 'Paid by',
  note: 'Note',
  voidedBy: 'Voided by',
  recordedBy: 'Recorded by',
  voided: 'Voided',
  count: (count: number): string => formatCount(count, 'expense'),
  emptyTitle: 'No expenses in this period',
  emptyMessage: 'Record rent, wages and other running costs to see your net profit.',
  saveAction: 'save the expense',
  saved: 'Expense saved.',
  queued: 'Expense saved on this device. It is sent when you’re connected.',
  editNeedsNetwork: 'You’re offline. Changing an expense needs a connection.',
  void: 'Void expense',
  voidReason: 'Reason',
  voidedNotice: 'This expense was voided and counts in no total.',
  suggestedCategories: [
    'Rent',
    'Wages',
    'Utilities',
    'Fuel and transport',
    'Packaging',
    'Repairs',
    'Insurance',
    'Marketing',
    'Bank fees',
    'Other',
  ],
};

export const expenseVoid = {
  label: expenses.void,
  question: 'Void this expense?',
  describeEffect: (amount: string): string =>
    `${amount} will no longer count in any total. It stays in the list, and this can’t be undone.`,
  confirmLabel: expenses.void,
  actionName: 'void the expense',
  done: 'Expense voided.',
};
