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
} from '@cratewell/domain';

import type {SqlReader} from './Database';
import {tags} from './recordIndex';
import {getRecords, listRecordsByName, selectRecords} from './records';
import {searchRecords} from './search';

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

/**
 * Selects the products with a `prices` record whose id starts with ?1, and the active ones that the
 * price ratio ?2 may take below cost. It allows a minor unit for rounding; `isBelowCost` decides.
 */
const LISTED_PRODUCTS = `
  SELECT p.data FROM records p LEFT JOIN records c ON c.collection = 'productCosts' AND c.id = p.id
  WHERE p.collection = 'products' AND (
    EXISTS (SELECT 1 FROM records WHERE collection = 'prices' AND id = ?1 || p.id)
    OR p.data ->> 'active' AND (
      (p.data ->> 'salePrice') * ?2 - 1 < (c.data ->> 'avgCostScaled') / ${COST_SCALE}.0
      OR EXISTS (
        SELECT 1 FROM json_each(p.data, '$.packs')
        WHERE (value ->> 'salePrice') * ?2 - 1 < (value ->> 'unitCount') * (c.data ->> 'avgCostScaled') / ${COST_SCALE}.0
      )
    )
  ) ORDER BY p.sort_key`;

/** Returns, by product name, a list's price breaks and the prices that its percentage takes below cost. */
export async function listPriceRows(
  sql: SqlReader,
  {id, discountBp}: Pick<PriceList, 'id' | 'discountBp'>,
): Promise<PriceRow[]> {
  const priceRatio = 1 - discountBp / BASIS_POINTS;
  const products = await selectRecords(sql, 'products', LISTED_PRODUCTS, [getPricesId(id, ''), priceRatio]);
  const pricesById = await getRecords(
    sql,
    'prices',
    products.map(product => getPricesId(id, product.id)),
  );
  return (await loadSellingUnits(sql, products)).flatMap(sellingUnit => {
    const {product, pack} = sellingUnit;
    const breakRows = (pricesById.get(getPricesId(id, product.id))?.priceBreaks ?? [])
      .filter(({packId}) => packId === (pack?.id ?? null))
      .sort((a, b) => a.minQty - b.minQty)
      .map(({minQty, unitPrice}) => ({...sellingUnit, minQty, unitPrice, isPriceBreak: true}));
    const percentageRow = buildPercentageRow(sellingUnit, -discountBp);
    const isPercentageCharged = product.active && breakRows.every(row => row.minQty > 1);
    return isPercentageCharged && isBelowCost(percentageRow) ? [percentageRow, ...breakRows] : breakRows;
  });
}

/** Returns the units and packs of a category's active products. */
export async function listCategorySellingUnits(sql: SqlReader, category: string): Promise<SellingUnit[]> {
  const products = await searchRecords(sql, 'products', {tags: [tags.category(category)]}, {limit: -1, offset: 0});
  return loadSellingUnits(
    sql,
    products.filter(product => product.active),
  );
}
