import {getCurrencyDecimals, multiplyAndRound, toMinorUnits} from './money';
import {QTY_DECIMALS} from './quantity';

export type DecimalSeparator = '.' | ',';

/** Arabic-Indic, Persian, Devanagari, Bengali, Thai and Lao digits. */
const LOCAL_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59\u0ed0-\u0ed9]/g;
const LOCAL_ZERO_CODES = [0x0ed0, 0x0e50, 0x09e6, 0x0966, 0x06f0, 0x0660];

function toAsciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String(code - (LOCAL_ZERO_CODES.find(zeroCode => zeroCode <= code) ?? 0));
}

/** Replaces the digits and the decimal separator of other scripts, which a device's keypad or a file can hold. */
export function toAsciiNumber(text: string): string {
  return text
    .replace(LOCAL_DIGIT, toAsciiDigit)
    .replace(/[０-９，．]/g, character => character.normalize('NFKC'))
    .replace(/٫/g, '.');
}

/**
 * Parses a typed non-negative number, or returns null. A point is accepted in every locale because
 * hardware keypads send one, except where it could be a comma locale's thousands separator.
 */
export function parseDecimal(text: string, maxDecimals: number, separator: DecimalSeparator): number | null {
  const trimmedText = toAsciiNumber(text.trim());
  if (separator === ',' && /^[1-9]\d{0,2}\.\d{3}$/.test(trimmedText)) {
    return null;
  }
  const match = /^(\d{0,12})(?:\.(\d*))?$/.exec(trimmedText.replace(separator, '.'));
  if (!match || !/\d/.test(trimmedText) || (match[2] ?? '').length > maxDecimals) {
    return null;
  }
  return Number(match[0]);
}

export function parseQty(text: string, separator: DecimalSeparator): number | null {
  return parseDecimal(text, QTY_DECIMALS, separator);
}

/** Returns minor units, or null. */
export function parseAmount(text: string, currency: string, separator: DecimalSeparator): number | null {
  const majorUnits = parseDecimal(text, getCurrencyDecimals(currency), separator);
  return majorUnits === null ? null : toMinorUnits(majorUnits, currency);
}

/** Returns basis points, or null. */
export function parsePercent(text: string, separator: DecimalSeparator): number | null {
  const percent = parseDecimal(text, 2, separator);
  return percent === null ? null : multiplyAndRound(percent, 100);
}
