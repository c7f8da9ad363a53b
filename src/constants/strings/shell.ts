import type {OperationName, QueueableOperationName} from '@cratewell/domain';

import {formatCount} from './common';

export const tabNames = {
  Dashboard: 'Dashboard',
  POS: 'POS',
  Inventory: 'Inventory',
  Sales: 'Sales',
  Purchases: 'Purchases',
  Customers: 'Customers',
  More: 'More',
};

export const auth = {
  tagline: 'Sales, stock and accounts',
  headline: 'From the stockroom to the counter',
  description: 'Every sale, delivery and balance in one place, with or without a network.',
  email: 'Email',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: 'Sign in',
  footer: 'Accounts are issued by your administrator.',
  passwordRequired: 'Enter your password',
  signInUnreachable: 'Couldn’t sign in. Check the connection.',
  accessErrors: {
    invalidCredentials: 'Email or password incorrect',
    tooManyAttempts: 'Too many tries. Wait a few minutes, or reset your password.',
    noAccess: 'Your account has no access; contact your administrator',
    sessionExpired: 'Your session ended. Sign in again; waiting changes are kept.',
  },
  forgotPassword: 'Forgot password?',
  resetTitle: 'Reset your password',
  resetMessage: 'We’ll email you a link to choose a new one.',
  sendLink: 'Send link',
  resetUnreachable: 'Couldn’t send the link. Check the connection.',
  tooManyResets: 'Too many tries. Wait a few minutes.',
  resetSent: (email: string): string => `If ${email} has an account, the link is on its way.`,
};

export const account = {
  menu: 'Account',
  switchWarehouse: 'Switch warehouse',
  switchWarehouseAction: 'switch warehouse',
  signOut: 'Sign out',
  signOutAction: 'sign out',
  signOutTitle: 'Sign out now?',
  signOutMessage: (changeCount: number): string =>
    `${formatCount(changeCount, 'change')} will stay on this device until you or a manager sign in again.`,
  signOutOfflineMessage: 'You’re offline, and signing in again needs a connection.',
  pickWarehouseTitle: 'Where are you working?',
  pickWarehouseMessage: 'Sales and stock come from this warehouse. You can switch at any time.',
  lastUsed: 'Last used',
  noWarehouseTitle: 'No warehouse yet',
  noWarehouseMessage: 'Ask your administrator to assign you to a warehouse.',
};

export const sync = {
  firstSyncTitle: 'Getting this device ready',
  firstSyncMessage: 'Products, stock and customers are downloaded once, so that you can work without a network.',
  firstSyncProgress: (completedCount: number, totalCount: number): string =>
    `${completedCount.toLocaleString()} of ${formatCount(totalCount, 'record')}`,
  connecting: 'Connecting…',
  firstSyncOffline: 'Offline. The download goes on when you’re connected.',
  offline: 'Offline.',
  offlineIdle: 'Offline. You can keep working.',
  waiting: (changeCount: number): string => `${formatCount(changeCount, 'change')} waiting.`,
  needsAttention: (changeCount: number): string =>
    `${formatCount(changeCount, 'change needs', 'changes need')} attention.`,
  view: 'View',
  queueTitle: 'Sync queue',
  needsAttentionBadge: 'Needs attention',
  waitingBadge: 'Waiting',
  allSyncedTitle: 'Everything is synced',
  allSyncedMessage: 'Changes made without a network wait here until they reach the server.',
  syncNow: 'Sync now',
  serverFault: 'The server couldn’t process this change.',
  madeBy: 'Made by',
  madeAt: 'Made on',
  amount: 'Amount',
  reference: 'Reference',
  attempts: 'Failed tries',
  waitsForNetwork:
    'It is sent as soon as the server can be reached and earlier changes that it depends on have posted.',
  waitsForMember: (name: string): string =>
    `It is sent when ${name} signs in on this device, or when a manager sends it.`,
  sendForMember: 'Send their changes',
  tryAgain: 'Try again',
  updateQueueAction: 'update the queue',
  discardTitle: 'Discard this change?',
  discardMessage: 'It will never reach the books. If goods or money changed hands, enter it again.',
  rebuildCache: 'Download data again',
  rebuildCacheAction: 'download the data again',
  rebuildCacheMessage:
    'Products, stock and customers are replaced with the server’s copy. Waiting changes and the open cart are kept.',
  download: 'Download',
  otherChange: 'Change',
};

/** The names of the operations that can wait in the queue. */
export const operationNames: Partial<Record<OperationName, string>> = {
  postSale: 'Sale',
  holdSale: 'Held cart',
  discardHeldSale: 'Discarded cart',
  saveCustomer: 'New customer',
  saveSalesOrder: 'New order',
  recordCustomerPayment: 'Customer payment',
  adjustStock: 'Stock adjustment',
  postStockCount: 'Stock count',
  transferStock: 'Transfer',
  receivePurchaseOrder: 'Delivery received',
  saveExpense: 'Expense',
  openShift: 'Shift opened',
  recordCashMovement: 'Cash in or out',
  closeShift: 'Shift closed',
} satisfies Record<QueueableOperationName, string>;

export const more = {
  sections: {daily: 'Day to day', money: 'Money', setUp: 'Set-up'},
  items: {
    Reviews: {title: 'Reviews', detail: 'Approve adjustments and check flagged sales'},
    Shifts: {title: 'Shifts', detail: 'Open, count and close the drawer'},
    SyncQueue: {title: 'Sync queue', detail: 'Changes waiting on this device'},
    Activity: {title: 'Activity', detail: 'Who changed prices, limits and roles'},
    Reports: {title: 'Reports', detail: 'Sales, margin, tax and stock value'},
    Receivables: {title: 'Receivables', detail: 'Who owes what, by age'},
    Payables: {title: 'Payables', detail: 'What you owe suppliers, by age'},
    Expenses: {title: 'Expenses', detail: 'Rent, wages and running costs'},
    PriceLists: {title: 'Price lists', detail: 'Trade prices and quantity breaks'},
    Import: {title: 'Import', detail: 'Products, customers and suppliers from a spreadsheet'},
    Warehouses: {title: 'Warehouses', detail: 'Where stock is kept'},
    Team: {title: 'Team', detail: 'Invite people and set their roles'},
    OverridePin: {title: 'My approval PIN', detail: 'For approving overrides at the counter'},
    Settings: {title: 'Settings', detail: 'Business profile, receipts and tax rates'},
  },
};
