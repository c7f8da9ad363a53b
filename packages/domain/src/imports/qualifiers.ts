import type {ImportField, ImportType} from './fields';
import {matchHeader, normalizeHeader, SQUARE_STOCK_HEADER} from './headers';

/** Normalized qualifiers that only tell how to fill a column. A lone currency code leaves the empty one. */
const HINT_QUALIFIER = /^(|required|optional|yn|yesno|days|yyyymmdd)$/;
const UNIT_QUALIFIER = /^(each|ea|(per)?(unit|item|piece)|units|pieces|pcs|qty)$/;
const TAX_EXCLUSIVE_QUALIFIER = /^(net|(ex|exc|excl|excluding|before|without)(vat|tax|gst))$/;

const UNIT_FIELDS: readonly ImportField[] = ['openingQty', 'reorderLevel', 'minQty'];
export const UNIT_AMOUNT_FIELDS: readonly ImportField[] = ['salePrice', 'unitPrice', 'avgCost', 'openingCost'];
/** `Phone (work)` is a phone number whatever its qualifier. */
export const CONTACT_DETAIL_FIELDS: readonly ImportField[] = [
  'phone',
  'email',
  'address',
  'address2',
  'city',
  'region',
  'postalCode',
  'country',
];

const TEMPLATE_STOCK_HEADER = /^opening[\s_]*stock[\s_]*\[/i;
const LOYVERSE_SHOP_HEADER = /^(price|in[\s_]*stock|low[\s_]*stock)[\s_]*\[/i;

/** True when `qualifier` leaves the meaning of `field` as it is, as in `Price (ex VAT)`. */
export function isNeutralQualifier(type: ImportType, field: ImportField, qualifier: string, currency = ''): boolean {
  if (matchHeader(type, qualifier)?.field === field) {
    return true;
  }
  const text = normalizeHeader(qualifier).replace(currency.toLowerCase(), '');
  const isUnitAmount = UNIT_AMOUNT_FIELDS.includes(field);
  return (
    HINT_QUALIFIER.test(text) ||
    ((isUnitAmount || UNIT_FIELDS.includes(field)) && UNIT_QUALIFIER.test(text)) ||
    (isUnitAmount && TAX_EXCLUSIVE_QUALIFIER.test(text))
  );
}

/** True for the per-shop headers of the template, Square and Loyverse. A Loyverse export has a `Handle` column. */
export function isShopHeader(header: string, hasHandleColumn: boolean): boolean {
  return (
    TEMPLATE_STOCK_HEADER.test(header) ||
    SQUARE_STOCK_HEADER.test(header) ||
    (hasHandleColumn && LOYVERSE_SHOP_HEADER.test(header))
  );
}
