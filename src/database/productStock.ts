import {calculateCost, COST_SCALE, sumQty, type Product} from '@cratewell/domain';
import {delay, range} from 'es-toolkit';

import {getStockByProduct, NO_STOCK, type StockFigures} from './catalog';
import type {SqlReader} from './Database';
import {ALL_WAREHOUSES_SCOPE, toScope} from './productListSchema';
import {tags} from './recordIndex';
import {getRecords, listRecords} from './records';
import {
  findRareRange,
  getTagRange,
  getWordRanges,
  joinClauses,
  listEntryClauses,
  type OffsetPage,
  type SqlClause,
} from './search';

/** Rows summed by one statement. Other queries and the UI run between two of them. */
const TOTALS_CHUNK_SIZE = 5000;
/** With no other word to exclude entries, seeking this many in the name index costs as much as scanning all of it. */
const SINGLE_WORD_ENTRY_LIMIT = 7000;

export interface ProductFilter {
  text?: string;
  category?: string | null;
  /** The warehouse whose stock counts; null or omitted for all of them together. */
  warehouseId?: string | null;
  isLowStockOnly?: boolean;
  isActiveOnly?: boolean;
  isTrackedOnly?: boolean;
}

export interface ProductStock {
  product: Product;
  /** With the queue's effects. */
  stock: StockFigures;
  /** Both are null when the role may not see cost. */
  avgCost: number | null;
  stockValue: number | null;
}

export interface ProductTotals {
  productCount: number;
  /** The sum of `stockValue`; 0 when the role may not see cost. */
  stockValue: number;
}

/** Returns the conditions on `product_list` for `filter`, the likeliest to exclude a row first. */
function listFilterClauses(filter: ProductFilter): SqlClause[] {
  const {category, warehouseId, isLowStockOnly, isActiveOnly, isTrackedOnly} = filter;
  const lowStockClause: SqlClause = warehouseId
    ? [`NOT instr(stocked_scopes, ${toScope('?')})`, warehouseId]
    : ['NOT instr(stocked_scopes, ?)', ALL_WAREHOUSES_SCOPE];
  const clauses: (SqlClause | false | undefined)[] = [
    typeof category === 'string' && ['category = ?', category],
    isLowStockOnly && lowStockClause,
    (isActiveOnly || isLowStockOnly) && ['active'],
    (isTrackedOnly || isLowStockOnly) && ['tracks_stock'],
    ...getWordRanges(filter.text).map(({needle}): SqlClause => ['instr(words, ?)', needle]),
  ];
  return clauses.filter(clause => Array.isArray(clause));
}

/** Returns a condition that limits a search of the name index to the entries of a rare word or category, if any. */
async function listRareTermClauses(sql: SqlReader, {text, category}: ProductFilter): Promise<SqlClause[]> {
  const wordRanges = getWordRanges(text);
  const categoryRanges = category && wordRanges.length > 0 ? [getTagRange(tags.category(category))] : [];
  const entryLimit = wordRanges.length === 1 ? SINGLE_WORD_ENTRY_LIMIT : undefined;
  const rareRange = await findRareRange(sql, 'products', [...wordRanges, ...categoryRanges], entryLimit);
  if (!rareRange) {
    return [];
  }
  const {condition, parameters} = joinClauses(listEntryClauses('products', rareRange, wordRanges));
  return [[`sort_key IN (SELECT t.sort_key FROM record_terms t WHERE ${condition})`, ...parameters]];
}

/** Returns one page of the products that match `filter` and `extraClauses`, by name. */
export async function listProducts(
  sql: SqlReader,
  filter: ProductFilter,
  {limit, offset}: OffsetPage,
  extraClauses: readonly SqlClause[] = [],
): Promise<Product[]> {
  const termClauses = await listRareTermClauses(sql, filter);
  const {condition, parameters} = joinClauses([...termClauses, ...listFilterClauses(filter), ...extraClauses]);
  const rows = await sql.query<{id: string}>(
    `SELECT id FROM product_list INDEXED BY product_list_by_name
     WHERE ${condition} ORDER BY sort_key, words LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
  const ids = rows.map(row => row.id);
  const productsById = await getRecords(sql, 'products', ids);
  return ids.flatMap(id => productsById.get(id) ?? []);
}

function sumStock(levels: readonly StockFigures[]): StockFigures {
  return {
    onHand: sumQty(levels.map(level => level.onHand)),
    reserved: sumQty(levels.map(level => level.reserved)),
    onOrder: sumQty(levels.map(level => level.onOrder)),
  };
}

/** Adds the stock in one warehouse, or in all with a null `warehouseId`, and the cost to `products`. */
async function addStock(
  sql: SqlReader,
  products: readonly Product[],
  warehouseId: string | null,
): Promise<ProductStock[]> {
  const productIds = products.map(product => product.id);
  const warehouseIds = warehouseId ? [warehouseId] : (await listRecords(sql, 'warehouses')).map(({id}) => id);
  const stockMaps = await Promise.all(warehouseIds.map(id => getStockByProduct(sql, productIds, id)));
  const costsById = await getRecords(sql, 'productCosts', productIds);
  return products.map(product => {
    const stock = sumStock(stockMaps.map(stockByProductId => stockByProductId.get(product.id) ?? NO_STOCK));
    const cost = costsById.get(product.id);
    return {
      product,
      stock,
      avgCost: cost?.avgCost ?? null,
      stockValue: cost ? calculateCost(stock.onHand, cost.avgCostScaled) : null,
    };
  });
}

/** Returns one product with its stock over all warehouses, or null when it is not cached. */
export async function findProductStock(sql: SqlReader, productId: string): Promise<ProductStock | null> {
  const productsById = await getRecords(sql, 'products', [productId]);
  return (await addStock(sql, [...productsById.values()], null))[0] ?? null;
}

/** Returns one page of the products that match `filter`, by name, with their stock, quantity on order and cost. */
export async function listProductStock(
  sql: SqlReader,
  filter: ProductFilter,
  page: OffsetPage,
): Promise<ProductStock[]> {
  return addStock(sql, await listProducts(sql, filter, page), filter.warehouseId ?? null);
}

/** Splits `product_list` into ranges of `rowCount` rowids, each as its exclusive start and its inclusive end. */
export async function listRowIdRanges(sql: SqlReader, rowCount: number): Promise<[number, number][]> {
  const [{lastRowId = 0} = {}] = await sql.query<{lastRowId?: number}>(
    'SELECT coalesce(MAX(rowid), 0) AS lastRowId FROM product_list',
  );
  return range(0, lastRowId, rowCount).map(rowId => [rowId, rowId + rowCount]);
}

/** Counts and values every product that matches `filter`, in short statements that do not block a barcode scan. */
export async function getProductTotals(sql: SqlReader, filter: ProductFilter): Promise<ProductTotals> {
  const {condition, parameters} = joinClauses(listFilterClauses(filter));
  const [onHand, ...onHandParameters]: SqlClause = filter.warehouseId
    ? ['on_hand_by_warehouse ->> ?', `$."${filter.warehouseId}"`]
    : ['on_hand'];
  // Whole thousandths keep the product exact, so that each value rounds as `calculateCost` does.
  const statement = `
    SELECT COUNT(*) AS productCount,
      total(round(round((${onHand}) * 1000) * avg_cost_scaled / ${COST_SCALE * 1000})) AS stockValue
    FROM product_list WHERE rowid > ? AND rowid <= ? AND ${condition}`;
  const totals = {productCount: 0, stockValue: 0};
  for (const rowIdRange of await listRowIdRanges(sql, TOTALS_CHUNK_SIZE)) {
    const [chunk] = await sql.query<ProductTotals>(statement, [...onHandParameters, ...rowIdRange, ...parameters]);
    totals.productCount += chunk?.productCount ?? 0;
    totals.stockValue += chunk?.stockValue ?? 0;
    await delay(0);
  }
  return totals;
}
