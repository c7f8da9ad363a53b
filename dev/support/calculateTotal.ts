import {calculateLineAmounts, calculateTotals, type SalesLineInput} from '@cratewell/domain';

/** Returns what a sale of `lines` costs with tax. */
export function calculateTotal(lines: readonly SalesLineInput[]): number {
  return calculateTotals(lines.map(line => calculateLineAmounts(line))).total;
}
