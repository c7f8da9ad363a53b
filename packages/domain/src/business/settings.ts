import {z} from 'zod';

import {isTimeZone} from '../dates';
import {getCurrencyDecimals} from '../money';
import {areDistinct, createListSchema, nameSchema, rateBpSchema} from '../schemas';
import type {Business, BusinessSettings} from './records';

const MAX_PREFIX_LENGTH = 20;
const MAX_TAX_RATES = 50;

/** The prefix of each number series besides invoices, whose prefix is a setting. */
export const FIXED_PREFIXES = {nextOrderNo: 'SO-', nextCreditNoteNo: 'CN-', nextPurchaseOrderNo: 'PO-'} as const;

/** The settings of a new business, and the value that null restores. */
export const BUSINESS_DEFAULTS: BusinessSettings = {
  address: null,
  phone: null,
  email: null,
  taxId: null,
  receiptFooter: null,
  defaultTaxRateBp: 0,
  taxRates: [],
  maxCashierDiscountBp: 2500,
  invoicePrefix: 'INV-',
};

/** Every posting writes at least one of these collections. */
const POSTING_COLLECTIONS = [
  'dailyTotals',
  'stockMovements',
  'salesDocs',
  'accountEntries',
  'purchaseOrders',
  'shifts',
];

/** Returns whether the currency and the time zone are locked, because stored amounts and dates depend on them. */
export function hasPostings({changeSeqByCollection}: Pick<Business, 'changeSeqByCollection'>): boolean {
  return POSTING_COLLECTIONS.some(collection => changeSeqByCollection[collection] !== undefined);
}

/** The collections that can hold an amount before the first posting. */
const PRICED_COLLECTIONS = ['products', 'customers', 'prices'];

/** Returns whether stored minor units would mean other figures in `newCurrency`, as 10.00 USD would mean 1,000 JPY. */
export function wouldRescaleAmounts(
  {currency, changeSeqByCollection}: Pick<Business, 'currency' | 'changeSeqByCollection'>,
  newCurrency: string,
): boolean {
  return (
    getCurrencyDecimals(newCurrency) !== getCurrencyDecimals(currency) &&
    PRICED_COLLECTIONS.some(collection => changeSeqByCollection[collection] !== undefined)
  );
}

/** Trailing digits are ignored, because they read as part of the sequence number. */
export function isReservedPrefix(prefix: string): boolean {
  const stem = prefix.toUpperCase().replace(/\d+$/, '');
  return Object.values<string>(FIXED_PREFIXES).includes(stem);
}

export const invoicePrefixSchema = nameSchema
  .max(MAX_PREFIX_LENGTH)
  .refine(prefix => !isReservedPrefix(prefix), `must differ from ${Object.values(FIXED_PREFIXES).join(', ')}`);

export const taxRatesSchema = createListSchema(
  z.strictObject({name: nameSchema, rateBp: rateBpSchema}),
  0,
  MAX_TAX_RATES,
).refine(taxRates => areDistinct(taxRates, ({name}) => name.toLowerCase()), 'must have unique names');

/** Hermes has no list of currencies, so on a device only the form of the code is checked. */
function isCurrency(code: string): boolean {
  return 'supportedValuesOf' in Intl ? Intl.supportedValuesOf('currency').includes(code) : /^[A-Z]{3}$/.test(code);
}

export const currencySchema = z.string().toUpperCase().refine(isCurrency, 'must be an ISO 4217 code such as USD');
export const timeZoneSchema = z.string().refine(isTimeZone, 'must be an IANA time zone such as America/Chicago');
