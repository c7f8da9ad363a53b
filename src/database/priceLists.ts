import {
  BASIS_POINTS,
  calculateChangedPrice,
  calculateCost,
  COST_SCALE,
  getPricesId,
  type Pack,
  type PriceBreak,
  type PriceList,
  type Product,
  type ProductCost,
  type ProductPrices,
} from '@cratewell/domain';
import {delay, uniq} from 'es-toolkit';

import type {SqlReader} from './Database';
import {listProducts, listRowIdRanges} from './productStock';
import {tags} from './recordIndex';
import {getRecords, listRecordsByName, selectRecords} from './records';
import {searchRecords, type OffsetPage} from './search';

/** Products examined by one statement. Other queries and the UI run between two of them. */
const TOTALS_CHUNK_SIZE = 1000;

export interface PriceListSummary extends PriceList {
  /** Products with prices of their own on the list. */
  productCount: number;
  customerCount: number;
}

/** A product's unit or one of its packs, with the standard price and the cost of one. */
export interface SellingUnit {
  product: Product;
  pack: Pack | null;
  standardPrice: number;
  cost: number;
}

export interface PriceRow extends SellingUnit, Pick<PriceBreak, 'minQty' | 'unitPrice'> {
  /** False when the price comes from a percentage. */
  isPriceBreak: boolean;
}

export type PriceListTerms = Pick<PriceList, 'id' | 'discountBp'>;

export interface PriceListTotals {
  priceBreakCount: number;
  /** Price breaks and percentage prices. */
  belowCostCount: number;
  belowCostProductIds: string[];
}

export interface PriceRowFilter {
  text?: string;
  belowCostProductIds?: readonly string[];
}

export function isBelowCost({unitPrice, cost}: Pick<PriceRow, 'unitPrice' | 'cost'>): boolean {
  return unitPrice < cost;
}

export function listSellingUnits(product: Product, productCost: ProductCost | null | undefined): SellingUnit[] {
  return [null, ...product.packs].map(pack => ({
    product,
    pack,
    standardPrice: (pack ?? product).salePrice,
    cost: calculateCost(pack?.unitCount ?? 1, productCost?.avgCostScaled ?? 0),
  }));
}

/** Returns the breaks of one pack, or of single units when `pack` is null, by quantity. */
export function listPackBreaks(productPrices: ProductPrices | null | undefined, pack: Pack | null): PriceBreak[] {
  return (productPrices?.priceBreaks ?? [])
    .filter(({packId}) => packId === (pack?.id ?? null))
    .sort((a, b) => a.minQty - b.minQty);
}

async function loadSellingUnits(sql: SqlReader, products: readonly Product[]): Promise<SellingUnit[]> {
  const costsById = await getRecords(
    sql,
    'productCosts',
    products.map(product => product.id),
  );
  return products.flatMap(product => listSellingUnits(product, costsById.get(product.id)));
}

export function buildPercentageRow(sellingUnit: SellingUnit, changeBp: number): PriceRow {
  const unitPrice = calculateChangedPrice(sellingUnit.standardPrice, changeBp);
  return {...sellingUnit, minQty: 1, unitPrice, isPriceBreak: false};
}

async function countByPriceList(sql: SqlReader, condition: string): Promise<Map<string, number>> {
  const rows = await sql.query<{id: string; recordCount: number}>(
    `SELECT data ->> 'priceListId' AS id, COUNT(*) AS recordCount FROM records WHERE ${condition} GROUP BY 1`,
  );
  return new Map(rows.map(row => [row.id, row.recordCount]));
}

export async function listPriceListSummaries(sql: SqlReader): Promise<PriceListSummary[]> {
  const productCounts = await countByPriceList(sql, `collection = 'prices' AND data -> 'priceBreaks' != '[]'`);
  const customerCounts = await countByPriceList(sql, `collection = 'customers'`);
  return (await listRecordsByName(sql, 'priceLists')).map(priceList => ({
    ...priceList,
    productCount: productCounts.get(priceList.id) ?? 0,
    customerCount: customerCounts.get(priceList.id) ?? 0,
  }));
}

/** Returns the price breaks of `products` on a list, and the prices that its percentage takes below cost. */
async function loadPriceRows(sql: SqlReader, terms: PriceListTerms, products: readonly Product[]): Promise<PriceRow[]> {
  const pricesById = await getRecords(
    sql,
    'prices',
    products.map(product => getPricesId(terms.id, product.id)),
  );
  return (await loadSellingUnits(sql, products)).flatMap(sellingUnit => {
    const {product, pack} = sellingUnit;
    const breakRows = listPackBreaks(pricesById.get(getPricesId(terms.id, product.id)), pack).map(
      ({minQty, unitPrice}) => ({...sellingUnit, minQty, unitPrice, isPriceBreak: true}),
    );
    const percentageRow = buildPercentageRow(sellingUnit, -terms.discountBp);
    const isPercentageCharged = product.active && breakRows.every(row => row.minQty > 1);
    return isPercentageCharged && isBelowCost(percentageRow) ? [percentageRow, ...breakRows] : breakRows;
  });
}

/** Selects the ids of the products that have a `prices` record on a list. Takes `getPricesId(priceListId, '')`. */
const PRICED_PRODUCT_IDS = `
  SELECT substr(id, length(prefix) + 1) FROM (SELECT ? AS prefix) CROSS JOIN records
  WHERE collection = 'prices' AND id BETWEEN prefix AND prefix || char(0x10ffff)`;

/**
 * Returns a list's price breaks by product name, or with `filter.belowCostProductIds` the prices below cost.
 * `page` counts products. The rows are empty only when no later product has any.
 */
export async function readPriceRowPage(
  sql: SqlReader,
  terms: PriceListTerms,
  filter: PriceRowFilter,
  {limit, offset}: OffsetPage,
): Promise<{rows: PriceRow[]; nextOffset: number | null}> {
  const {text, belowCostProductIds} = filter;
  const [selectIds, parameter] = belowCostProductIds
    ? ['SELECT value FROM json_each(?)', JSON.stringify(belowCostProductIds)]
    : [PRICED_PRODUCT_IDS, getPricesId(terms.id, '')];
  // The name index holds the rowid and not the id, so this condition needs no read of the table.
  const condition = `+rowid IN (SELECT rowid FROM product_list WHERE id IN (${selectIds}))`;
  const products = await listProducts(sql, {text}, {limit, offset}, [[condition, parameter]]);
  const rows = (await loadPriceRows(sql, terms, products)).filter(row =>
    belowCostProductIds ? isBelowCost(row) : row.isPriceBreak,
  );
  const nextOffset = products.length < limit ? null : offset + limit;
  return rows.length === 0 && nextOffset !== null
    ? readPriceRowPage(sql, terms, filter, {limit, offset: nextOffset})
    : {rows, nextOffset};
}

/**
 * Selects, in the rowid range (?3, ?4], the products with a `prices` record whose id starts with ?1, and the active
 * ones that the price ratio ?2 may take below cost. It allows a minor unit for rounding; `isBelowCost` decides.
 */
const LISTED_PRODUCTS = `
  SELECT p.data FROM product_list l CROSS JOIN records p ON p.collection = 'products' AND p.id = l.id
  WHERE l.rowid > ?3 AND l.rowid <= ?4 AND (
    l.active AND l.lowest_unit_price * ?2 - 1 < l.avg_cost_scaled / ${COST_SCALE}.0
    OR EXISTS (SELECT 1 FROM records WHERE collection = 'prices' AND id = ?1 || l.id)
  )`;

/** Counts a list's prices over the whole catalogue, in short statements that do not block a barcode scan. */
export async function getPriceListTotals(sql: SqlReader, terms: PriceListTerms): Promise<PriceListTotals> {
  const parameters = [getPricesId(terms.id, ''), 1 - terms.discountBp / BASIS_POINTS];
  const totals: PriceListTotals = {priceBreakCount: 0, belowCostCount: 0, belowCostProductIds: []};
  for (const rowIdRange of await listRowIdRanges(sql, TOTALS_CHUNK_SIZE)) {
    const products = await selectRecords(sql, 'products', LISTED_PRODUCTS, [...parameters, ...rowIdRange]);
    const rows = await loadPriceRows(sql, terms, products);
    const belowCostRows = rows.filter(isBelowCost);
    totals.priceBreakCount += rows.filter(row => row.isPriceBreak).length;
    totals.belowCostCount += belowCostRows.length;
    totals.belowCostProductIds.push(...uniq(belowCostRows.map(row => row.product.id)));
    await delay(0);
  }
  return totals;
}

/** Returns the units and packs of a category's active products. */
export async function listCategorySellingUnits(sql: SqlReader, category: string): Promise<SellingUnit[]> {
  const products = await searchRecords(sql, 'products', {tags: [tags.category(category)]}, {limit: -1, offset: 0});
  return loadSellingUnits(
    sql,
    products.filter(product => product.active),
  );
}
