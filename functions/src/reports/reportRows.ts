import {
  calculateFigures,
  calculateMargin,
  QUERIES,
  roundQty,
  type DailyTotals,
  type DateRange,
  type Product,
  type ProductLabel,
  type ReportRows,
} from '@cratewell/domain';
import {orderBy, sumBy} from 'es-toolkit';

import {addAmounts} from '../posting/amounts';
import {sumBreakdowns} from './breakdowns';
import type {BusinessSnapshot} from './BusinessSnapshot';

function getProductLabel({id, sku, name, unit}: Product): ProductLabel {
  return {productId: id, sku, name, unit};
}

function sumAmounts(
  days: readonly DailyTotals[],
  field: 'netByTaxRateBp' | 'taxByTaxRateBp' | 'paymentsByMethod',
): Record<string, number> {
  return days.reduce<Record<string, number>>((sums, day) => addAmounts(sums, day[field]), {});
}

export async function listSalesByProduct(
  snapshot: BusinessSnapshot,
  range: DateRange,
): Promise<ReportRows['salesByProduct'][]> {
  const entries = await sumBreakdowns(snapshot, 'product', range, await snapshot.listDailyTotals(range));
  return (await snapshot.joinRecords('products', entries)).map(([product, [qty, revenue, cost]]) => ({
    ...getProductLabel(product),
    qty,
    ...calculateMargin(revenue, cost),
  }));
}

/** Walk-in sales have no breakdown entry; they are what remains of the period's totals. */
export async function listSalesByCustomer(
  snapshot: BusinessSnapshot,
  range: DateRange,
): Promise<ReportRows['salesByCustomer'][]> {
  const days = await snapshot.listDailyTotals(range);
  const entries = await snapshot.joinRecords('customers', await sumBreakdowns(snapshot, 'customer', range, days));
  const rows = entries.map(([{id, name}, [invoiceCount, revenue, cost]]) => ({
    customerId: id,
    name,
    invoiceCount,
    ...calculateMargin(revenue, cost),
  }));
  const totals = calculateFigures(days);
  const walkInRow = {
    customerId: null,
    name: null,
    invoiceCount: totals.invoiceCount - sumBy(rows, row => row.invoiceCount),
    ...calculateMargin(
      totals.revenue - sumBy(rows, row => row.revenue),
      totals.costOfGoods - sumBy(rows, row => row.cost),
    ),
  };
  const hasWalkInSales = walkInRow.invoiceCount !== 0 || walkInRow.revenue !== 0 || walkInRow.cost !== 0;
  return hasWalkInSales ? orderBy([...rows, walkInRow], ['revenue'], ['desc']) : rows;
}

export async function listTaxByRate(snapshot: BusinessSnapshot, range: DateRange): Promise<ReportRows['taxByRate'][]> {
  const days = await snapshot.listDailyTotals(range);
  const taxByRate = sumAmounts(days, 'taxByTaxRateBp');
  const rows = Object.entries(sumAmounts(days, 'netByTaxRateBp')).map(([rate, net]) => ({
    taxRateBp: Number(rate),
    net,
    tax: taxByRate[rate] ?? 0,
  }));
  return orderBy(rows, ['taxRateBp'], ['asc']);
}

export async function listPaymentsByMethod(
  snapshot: BusinessSnapshot,
  range: DateRange,
): Promise<ReportRows['paymentsByMethod'][]> {
  const amountsByMethod = sumAmounts(await snapshot.listDailyTotals(range), 'paymentsByMethod');
  const rows = Object.entries(amountsByMethod).map(([method, amount]) => ({method, amount}));
  return orderBy(rows, ['amount'], ['desc']);
}

export async function listStockWrittenOff(
  snapshot: BusinessSnapshot,
  range: DateRange,
): Promise<ReportRows['stockWrittenOff'][]> {
  const sumsByProductId = new Map<string, {qty: number; cost: number}>();
  for await (const {lines} of snapshot.scan(QUERIES.writeOffCosts({where: {isWriteOff: true}, range}))) {
    for (const {productId, units, cost} of lines) {
      const sums = sumsByProductId.get(productId) ?? {qty: 0, cost: 0};
      sumsByProductId.set(productId, {qty: roundQty(sums.qty + units), cost: sums.cost + cost});
    }
  }
  const entries = [...sumsByProductId].filter(([, {qty, cost}]) => qty !== 0 || cost !== 0);
  const rows = (await snapshot.joinRecords('products', entries)).map(([product, sums]) => ({
    ...getProductLabel(product),
    ...sums,
  }));
  return orderBy(rows, ['cost'], ['desc']);
}

export async function listExpensesByCategory(
  snapshot: BusinessSnapshot,
  range: DateRange,
): Promise<ReportRows['expensesByCategory'][]> {
  const rowsByCategory = new Map<string, ReportRows['expensesByCategory']>();
  for await (const {category, amount} of snapshot.scan(QUERIES.expenses({where: {status: 'recorded'}, range}))) {
    const row = rowsByCategory.get(category) ?? {expenseCount: 0, amount: 0};
    rowsByCategory.set(category, {category, expenseCount: row.expenseCount + 1, amount: row.amount + amount});
  }
  return orderBy([...rowsByCategory.values()], ['amount'], ['desc']);
}
