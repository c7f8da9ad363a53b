import {summarizeTax, type RecordKey} from '@cratewell/domain';
import {sumBy} from 'es-toolkit';

import type {UnitOfWork} from '../runner/UnitOfWork';
import {addDailyBreakdown, addDailyTotals, listBreakdownReads} from './dailyTotals';

/** A line's contribution to the day's figures. The figures are negative on a credit note. */
export interface RevenueLine {
  productId: string;
  taxRateBp: number;
  units: number;
  lineTotal: number;
  tax: number;
  cost: number;
}

export function listRevenueReads(
  date: string,
  productIds: readonly string[],
  customerId: string | null | undefined,
): RecordKey[] {
  return [
    {collection: 'dailyTotals', id: date},
    ...listBreakdownReads(date, 'product', productIds),
    ...listBreakdownReads(date, 'customer', customerId ? [customerId] : []),
  ];
}

/** Adds an invoice (`invoiceCount` 1) or a credit note (0) to the totals of `date`. Walk-in sales have no customer entry. */
export async function recordRevenue(
  unit: UnitOfWork,
  {
    date,
    customerId,
    invoiceCount,
    lines,
  }: {date: string; customerId: string | null; invoiceCount: 0 | 1; lines: readonly RevenueLine[]},
): Promise<void> {
  await unit.load(
    listRevenueReads(
      date,
      lines.map(line => line.productId),
      customerId,
    ),
  );
  const revenue = sumBy(lines, line => line.lineTotal);
  const costOfGoods = sumBy(lines, line => line.cost);
  const taxSummaries = summarizeTax(lines);
  await addDailyTotals(unit, date, {
    revenue,
    costOfGoods,
    invoiceCount,
    netByTaxRateBp: Object.fromEntries(taxSummaries.map(({taxRateBp, net}) => [taxRateBp, net])),
    taxByTaxRateBp: Object.fromEntries(taxSummaries.map(({taxRateBp, tax}) => [taxRateBp, tax])),
  });
  await addDailyBreakdown(
    unit,
    date,
    'product',
    lines.map(line => [line.productId, [line.units, line.lineTotal, line.cost]]),
  );
  if (customerId) {
    await addDailyBreakdown(unit, date, 'customer', [[customerId, [invoiceCount, revenue, costOfGoods]]]);
  }
}
