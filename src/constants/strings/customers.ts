import type {AccountEntry} from '@cratewell/domain';

import {formatCount} from './common';

export const accountEntryNames: Record<AccountEntry['type'], string> = {
  invoice: 'Invoice',
  openingBalance: 'Opening balance',
  payment: 'Payment',
  creditNote: 'Credit note',
  refund: 'Refund',
  reversal: 'Payment reversed',
};

export const customerList = {
  title: 'Customers',
  owing: 'Owing',
  contact: 'Contact',
  import: 'Import spreadsheet',
  emptyTitle: 'Add your first customer',
  emptyMessage: 'Keep their details, sell on account and see what they owe.',
  count: (count: number): string => formatCount(count, 'customer'),
  overLimit: 'Over limit',
};

export const customerDetail = {
  title: 'Customer',
  newSale: 'New sale',
  newSaleAction: 'start the sale',
  reversed: 'Reversed',
  leftToPay: 'Left to pay',
  noHistoryTitle: 'No history yet',
  noHistoryMessage: 'Invoices, payments and credit notes appear here.',
  nothingUnpaidTitle: 'Nothing unpaid',
  nothingUnpaidMessage: 'Every invoice is settled.',
};

export const customerEditor = {
  editTitle: 'Edit customer',
  action: 'save the customer',
  saved: 'Customer saved.',
  email: 'Email',
  taxId: 'Tax ID',
  address: 'Address',
  termsTitle: 'Credit and prices',
  termsLocked: 'A manager sets the credit limit, terms and prices.',
  creditLimit: 'Credit limit',
  creditLimitHint: '0 means no credit',
  paymentTermsDays: 'Days to pay',
  priceList: 'Price list',
  standardPrices: 'Standard prices',
  taxExempt: 'Tax exempt',
  taxExemptHint: 'No tax is charged on their sales',
};

export const customerPayment = {
  listTitle: 'Invoices',
  oldestFirst: 'Oldest first',
  chosenOutstanding: (invoiceCount: number): string => `${formatCount(invoiceCount, 'invoice')} chosen`,
  chooseHint: 'The oldest invoices are paid first. Tap invoices to choose others.',
  allocated: (amount: string): string => `Pays ${amount}`,
  keepAsCredit: (amount: string): string => `Keep ${amount} as credit`,
  keepAsCreditHint: 'It goes towards their other and later invoices',
  nothingUnpaidMessage: 'A payment now is kept as credit.',
  unknownInvoicesTitle: 'Invoices aren’t on this device',
  unknownInvoicesMessage: 'You can still take the payment. It goes to the oldest invoices when it syncs.',
  recorded: (amount: string): string => `${amount} recorded.`,
  queued: (amount: string): string => `${amount} saved on this device.`,
  giveChange: (amount: string): string => `Give ${amount} change.`,
};

export const paymentDetail = {
  title: 'Payment',
  keptAsCredit: 'Kept as credit',
  reversedNotice: 'This payment was reversed.',
};

export const statement = {
  title: 'Statement',
  account: 'Account',
  periods: {thisMonth: 'This month', lastMonth: 'Last month', last90Days: '90 days'},
  openingBalance: 'Balance brought forward',
  charges: 'Charges',
  credits: 'Payments and credits',
  closingBalance: 'Closing balance',
  ageingTitle: (date: string): string => `What is owed on ${date}`,
};

export const receivables = {
  title: 'Receivables',
  emptyTitle: 'Nobody owes you anything',
  emptyMessage: 'Unpaid invoices show here, by how late they are.',
};
