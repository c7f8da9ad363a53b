import type {RefusalDetails, RefusalReason} from '@cratewell/domain';

import type {Formatter} from '../../format/Formatter';

type Describe = (details: RefusalDetails, format: Formatter) => string;

export const refusalMessages: Record<RefusalReason, Describe> = {
  validation: () => 'Something entered isn’t valid. Check the amounts and quantities.',
  forbidden: () => 'Your role isn’t allowed to do this.',
  invalidPin: () => 'That PIN isn’t right.',
  pinLocked: ({lockedUntil}, format) =>
    `Too many wrong tries. The PIN is locked${lockedUntil ? ` until ${format.formatTime(lockedUntil)}` : ''}.`,
  notFound: ({name}) => (name ? `${name} is no longer sold that way.` : 'Something it refers to doesn’t exist.'),
  versionConflict: () => 'Someone else changed this first. Check it and try again.',
  insufficientStock: ({name, availableQty = 0}, format) =>
    availableQty > 0 ? `Only ${format.formatQty(availableQty)} of ${name} in stock.` : `${name} is out of stock.`,
  creditLimitExceeded: ({excessAmount = 0}, format) => `Credit limit exceeded by ${format.formatAmount(excessAmount)}`,
  priceChanged: ({name, currentPrice = 0}, format) =>
    `The current price of ${name} is ${format.formatMoney(currentPrice)}.`,
  discountLimitExceeded: ({name, maxDiscountBp = 0}, format) =>
    `The discount on ${name} is above ${format.formatPercent(maxDiscountBp)}.`,
  inactiveRecord: ({name}) => `${name ?? 'Something it refers to'} is no longer active.`,
  duplicateSku: ({name}) => `${name} already uses this SKU`,
  duplicateBarcode: ({name}) => `${name} already uses this barcode`,
  duplicateReference: () => 'This supplier already has a bill with this reference.',
  duplicateId: () => 'This has already been saved.',
  invalidStatus: () => 'Someone has already completed or cancelled this.',
  overpayment: ({excessAmount}, format) =>
    excessAmount ? `That is ${format.formatMoney(excessAmount)} more than is owed.` : 'That is more than is owed.',
  paymentsExceedBills: ({excessAmount = 0}, format) =>
    `Without this bill, the order would be overpaid by ${format.formatMoney(excessAmount)}. A manager must reverse a payment first.`,
  overReturn: ({name}) => `That is more${name ? ` ${name}` : ''} than is left to return.`,
  overReceipt: ({name}) => `That is more${name ? ` ${name}` : ''} than is still on order.`,
  lastAdmin: () => 'The business needs at least one active admin.',
  warehouseInUse: ({name}) => `${name} has stock or open documents, or is the last warehouse.`,
  emailInUse: () => 'This address belongs to another business.',
};

export const errors = {
  actionFailed: (actionName: string): string => `Couldn’t ${actionName}.`,
  noConnection: 'Check the connection.',
  signInAgain: 'Sign in again.',
  unexpected: 'Something went wrong.',
};

export const fieldErrors = {
  required: 'Fill this in',
  invalidNumber: 'Enter a number, without separators or extra decimals',
  invalidEmail: 'Enter an email address',
  aboveZero: 'Enter more than 0',
  tooSmall: 'This is too small',
  tooLarge: 'This is too large',
  tooLong: (maxLength: number): string => `Use at most ${maxLength.toLocaleString()} characters`,
  tooMany: (maxCount: number): string => `Use at most ${maxCount.toLocaleString()}`,
  addLine: 'Add at least one line',
  invalid: 'Check this value',
};
