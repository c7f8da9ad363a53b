import {sumBy} from 'es-toolkit';

import {createValidationError} from '../errors';
import {MAX_TOTAL} from '../limits';
import {applyRateBp, multiplyAndRound} from '../money';

export interface PricedLine {
  qty: number;
  unitPrice: number;
  discount: number;
  taxRateBp: number;
}

export interface LineAmounts {
  lineTotal: number;
  tax: number;
}

export interface DocumentTotals {
  subtotal: number;
  taxTotal: number;
  total: number;
}

export interface TaxSummary {
  taxRateBp: number;
  net: number;
  tax: number;
}

/** Returns a line's value before discount and tax. */
export function calculateGrossAmount(line: Pick<PricedLine, 'qty' | 'unitPrice'>): number {
  return multiplyAndRound(line.qty, line.unitPrice);
}

export function calculateLineAmounts(line: PricedLine, lineIndex = 0): LineAmounts {
  const grossAmount = calculateGrossAmount(line);
  if (line.discount > grossAmount) {
    throw createValidationError(
      `lines.${lineIndex}.discount`,
      `${line.discount} exceeds the line value ${grossAmount}`,
    );
  }
  const lineTotal = grossAmount - line.discount;
  return {lineTotal, tax: applyRateBp(lineTotal, line.taxRateBp)};
}

export function calculateTotals(lines: readonly LineAmounts[]): DocumentTotals {
  const subtotal = sumBy(lines, line => line.lineTotal);
  const taxTotal = sumBy(lines, line => line.tax);
  const total = subtotal + taxTotal;
  if (total > MAX_TOTAL) {
    throw createValidationError('lines', `total ${total} exceeds ${MAX_TOTAL}`);
  }
  return {subtotal, taxTotal, total};
}

/** Sums net and tax for each rate, lowest rate first. */
export function summarizeTax(lines: readonly (LineAmounts & {taxRateBp: number})[]): TaxSummary[] {
  const summaries = new Map<number, TaxSummary>();
  for (const {taxRateBp, lineTotal, tax} of lines) {
    const summary = summaries.get(taxRateBp);
    summaries.set(taxRateBp, {taxRateBp, net: (summary?.net ?? 0) + lineTotal, tax: (summary?.tax ?? 0) + tax});
  }
  return [...summaries.values()].sort((a, b) => a.taxRateBp - b.taxRateBp);
}
