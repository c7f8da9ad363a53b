import Big from 'big.js';

import {toAsciiNumber, type DecimalSeparator} from '../decimalInput';
import {MAX_QTY} from '../limits';
import {getCurrencyDecimals} from '../money';
import {QTY_DECIMALS} from '../quantity';
import {CellError} from './errors';
import {getCellText, type ImportCell} from './readFile';
import {rejectScientificNotation} from './values';

export interface NumberFormat {
  currency: string;
  /** Null when neither the file nor the user has settled it. */
  decimalSeparator: DecimalSeparator | null;
}

const MAX_NUMBER_LENGTH = 40;
/** Spreadsheets keep 15 significant digits; those after them are binary noise. */
const SPREADSHEET_PRECISION = 15;
const CURRENCY = String.raw`[A-Z]{0,2}\p{Sc}|[A-Z]{3}|[Kk]r\.?|Rs\.?|Fr\.|zł|Kč|Ft|lei|Rp|RM|R|円|元|บาท`;
const AFFIXED_NUMBER = new RegExp(
  String.raw`^([-+]?) ?(${CURRENCY})? ?([-+]?) ?([\d.,](?:[\d.,' ]*\d)?)(?:[.,]-)? ?(${CURRENCY})? ?(-?)$`,
  'u',
);
/** An integer part is plain, grouped in threes, or grouped in the Indian way. */
const NUMBER_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?$/,
};

/** Separates the sign and the currency from the digits, or returns null when `text` is no number. */
function splitNumber(text: string): {digits: string; isNegative: boolean; currency: string | undefined} | null {
  if (text.length > MAX_NUMBER_LENGTH) {
    return null;
  }
  if (/^\d+([.,]\d+)?$/.test(text)) {
    return {digits: text, isNegative: false, currency: undefined};
  }
  const asciiText = toAsciiNumber(text)
    .replace(/[\u200e\u200f]|^'/g, '')
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/[’٬]/g, "'")
    .replace(/^([^\d(]*)\((.*)\)(\D*)$/, '-$1$2$3');
  const [, outerSign, prefix, innerSign, digits, suffix, trailingSign] = AFFIXED_NUMBER.exec(asciiText) ?? [];
  const signs = `${outerSign}${innerSign}${trailingSign}`;
  return digits && signs.length <= 1 ? {digits, isNegative: signs === '-', currency: prefix ?? suffix} : null;
}

function readDigits(digits: string, separator: DecimalSeparator): string | null {
  const match = NUMBER_PATTERNS[separator].exec(digits);
  return match && `0${match[1]?.replace(/\D/g, '')}.${match[2] ?? 0}`;
}

/** Returns the only decimal separator with which `cell` is a number, or null when both or neither fit. */
export function inferDecimalSeparator(cell: ImportCell | undefined): DecimalSeparator | null {
  const digits = typeof cell === 'string' && /[.,]/.test(cell) && splitNumber(cell.replace(/%$/, ''))?.digits;
  if (!digits) {
    return null;
  }
  const fitsPoint = NUMBER_PATTERNS['.'].test(digits);
  return fitsPoint === NUMBER_PATTERNS[','].test(digits) ? null : fitsPoint ? '.' : ',';
}

function parseNumber(cell: ImportCell, {currency, decimalSeparator}: NumberFormat): Big {
  if (typeof cell === 'object' && typeof cell.value === 'number' && Number.isFinite(cell.value)) {
    return new Big(cell.value.toPrecision(SPREADSHEET_PRECISION));
  }
  rejectScientificNotation(getCellText(cell));
  const parts = splitNumber(getCellText(cell));
  const readings = parts && {'.': readDigits(parts.digits, '.'), ',': readDigits(parts.digits, ',')};
  const anyReading = readings?.['.'] ?? readings?.[','];
  if (!parts || !readings || !anyReading) {
    throw new CellError('invalidValue', 'is not a number.');
  }
  if (parts.currency && /^[A-Z]{3}$/.test(parts.currency) && parts.currency !== currency) {
    throw new CellError('otherCurrency', `is not in ${currency}.`);
  }
  if (!decimalSeparator && readings['.'] && readings[','] && readings['.'] !== readings[',']) {
    const choices = `${Number(readings['.'])} or ${Number(readings[','])}`;
    throw new CellError('ambiguousNumber', `could be ${choices}. Choose the file’s decimal separator.`);
  }
  const value = new Big(readings[decimalSeparator ?? '.'] ?? anyReading);
  return parts.isNegative ? value.neg() : value;
}

function checkNumber(value: Big, maxDecimals: number, min: number, max: number): Big {
  if (!value.round(maxDecimals).eq(value)) {
    throw new CellError(
      'tooManyDecimals',
      maxDecimals ? `has more than ${maxDecimals} decimals.` : 'is not a whole number.',
    );
  }
  if (value.lt(min) || value.gt(max)) {
    throw new CellError('invalidValue', min === 0 && value.lt(0) ? 'is negative.' : 'is too large.');
  }
  return value;
}

/** Returns minor units from `min` to `max`. Extra decimals are an error, unless `onRound` accepts their rounding. */
export function parseMoneyCell(
  cell: ImportCell,
  format: NumberFormat,
  {min = 0, max, onRound}: {min?: number; max: number; onRound?: () => void},
): number {
  const decimals = getCurrencyDecimals(format.currency);
  // `1,200` yen and `1.250` dinars have one plausible reading each.
  const isPointImplied = decimals !== 2 && getCellText(cell).includes(decimals === 0 ? ',' : '.');
  const value = parseNumber(cell, {
    ...format,
    decimalSeparator: format.decimalSeparator ?? (isPointImplied ? '.' : null),
  });
  const amount = onRound ? value.round(decimals) : value;
  if (!amount.eq(value)) {
    onRound?.();
  }
  const scale = 10 ** decimals;
  // Adding zero turns -0 into 0.
  return (
    checkNumber(amount, decimals, min / scale, max / scale)
      .times(scale)
      .toNumber() + 0
  );
}

export function parseQtyCell(cell: ImportCell, format: NumberFormat, min = 0): number {
  return checkNumber(parseNumber(cell, format), QTY_DECIMALS, min, MAX_QTY).toNumber() + 0;
}

/** Returns basis points. */
export function parsePercentCell(cell: ImportCell, format: NumberFormat): number {
  const hasPercentSign = getCellText(cell).includes('%');
  const percent =
    typeof cell === 'string'
      ? parseNumber(cell.replace('%', '').trim(), format)
      : parseNumber(cell, format).times(hasPercentSign ? 100 : 1);
  if (!hasPercentSign && percent.gt(0) && percent.lt(1)) {
    throw new CellError('ambiguousNumber', `could be ${percent}% or ${percent.times(100)}%. Add the % sign.`);
  }
  return checkNumber(percent, 2, 0, 100).times(100).toNumber() + 0;
}
