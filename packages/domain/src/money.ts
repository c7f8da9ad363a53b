import Big from 'big.js';

import {createValidationError} from './errors';

export const BASIS_POINTS = 10_000;

/** Division by this constructor rounds the exact quotient once, to an integer, halves away from zero. */
const RoundingBig = Big();
RoundingBig.DP = 0;
RoundingBig.RM = Big.roundHalfUp;

/** Returns round(Σ(a × b) ÷ divisor) over `terms` in exact decimal arithmetic. */
export function divideSumOfProducts(terms: readonly (readonly [number, number])[], divisor: number): number {
  const sum = terms.reduce((total, [a, b]) => total.plus(new RoundingBig(a).times(b)), new RoundingBig(0));
  const result = sum.div(divisor).toNumber();
  if (!Number.isSafeInteger(result)) {
    throw createValidationError('amount', `${result} exceeds the safe integer range`);
  }
  // Adding zero turns -0 into 0.
  return result + 0;
}

/** Returns round(value × multiplier ÷ divisor) in exact decimal arithmetic. */
export function multiplyAndRound(value: number, multiplier: number, divisor = 1): number {
  return divideSumOfProducts([[value, multiplier]], divisor);
}

export function applyRateBp(amount: number, rateBp: number): number {
  return multiplyAndRound(amount, rateBp, BASIS_POINTS);
}

const ZERO_DECIMAL_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/**
 * Returns the ISO 4217 exponent. `Intl` is not asked, because its value differs between engines
 * and would change the meaning of stored minor units.
 */
export function getCurrencyDecimals(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

export function toMajorUnits(amount: number, currency: string): number {
  return amount / 10 ** getCurrencyDecimals(currency);
}

export function toMinorUnits(majorUnits: number, currency: string): number {
  return multiplyAndRound(majorUnits, 10 ** getCurrencyDecimals(currency));
}
