import {getCurrencyDecimals, multiplyAndRound, toMinorUnits} from './money';
import {QTY_DECIMALS} from './quantity';

export type DecimalSeparator = '.' | ',';

/**
 * Parses a typed non-negative number, or returns null. A point is accepted in every locale because
 * hardware keypads send one, except where it could be a comma locale's thousands separator.
 */
export function parseDecimal(text: string, maxDecimals: number, separator: DecimalSeparator): number | null {
  const trimmedText = text.trim();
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
