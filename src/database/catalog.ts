import {
  getPricesId,
  getStockLevelId,
  normalizeBarcode,
  type Customer,
  type CustomerPricing,
  type Product,
  type StockLevel,
} from '@cratewell/domain';

import type {SqlReader} from './Database';
import {applyEffects} from './effects';
import {tags} from './recordIndex';
import {findRecord, getRecords} from './records';
import {listTagValues, searchRecords} from './search';

export type StockFigures = Pick<StockLevel, 'onHand' | 'reserved' | 'onOrder'>;

export type StockState = StockFigures & Pick<StockLevel, 'lastCountedAt' | 'lastMovedAt'>;

export const NO_STOCK: StockState = {onHand: 0, reserved: 0, onOrder: 0, lastCountedAt: null, lastMovedAt: null};

/** A product as single units, or as one of its packs. */
export interface ProductChoice {
  product: Product;
  packId: string | null;
}

async function findProductByTag(sql: SqlReader, tag: string): Promise<Product | undefined> {
  const [product] = await searchRecords(sql, 'products', {tags: [tag]}, {limit: 1, offset: 0});
  return product;
}

/** Resolves a scanned or typed code: barcodes first, then SKUs. Inactive products are found too. */
export async function findProductByCode(sql: SqlReader, code: string): Promise<ProductChoice | null> {
  const scannedProduct = await findProductByTag(sql, tags.barcode(code));
  if (scannedProduct) {
    const pack = scannedProduct.packs.find(
      ({barcode}) => barcode !== null && normalizeBarcode(barcode) === normalizeBarcode(code),
    );
    return {product: scannedProduct, packId: pack?.id ?? null};
  }
  const product = await findProductByTag(sql, tags.sku(code));
  return product ? {product, packId: null} : null;
}

export async function listCategories(sql: SqlReader): Promise<string[]> {
  return (await listTagValues(sql, 'products', tags.category(''))).sort((a, b) => a.localeCompare(b));
}

/** Returns each product's stock in one warehouse, with the queue's effects. */
export async function getStockByProduct(
  sql: SqlReader,
  productIds: readonly string[],
  warehouseId: string,
): Promise<Map<string, StockState>> {
  const emptyLevels = productIds.map(productId => ({
    ...NO_STOCK,
    productId,
    id: getStockLevelId(productId, warehouseId),
    changeSeq: 0,
  }));
  const cachedLevels = await getRecords(
    sql,
    'stockLevels',
    emptyLevels.map(level => level.id),
  );
  const uncachedLevels = await applyEffects(
    sql,
    'stockLevels',
    emptyLevels.filter(level => !cachedLevels.has(level.id)),
  );
  return new Map([...cachedLevels.values(), ...uncachedLevels].map(level => [level.productId, level]));
}

export async function getCustomerPricing(
  sql: SqlReader,
  customer: Customer | null,
  productIds: readonly string[],
): Promise<CustomerPricing> {
  const priceList = await findRecord(sql, 'priceLists', customer?.priceListId);
  const prices = priceList
    ? (
        await getRecords(
          sql,
          'prices',
          productIds.map(productId => getPricesId(priceList.id, productId)),
        )
      ).values()
    : [];
  return {
    priceList,
    priceBreaksByProductId: new Map([...prices].map(({productId, priceBreaks}) => [productId, priceBreaks])),
    taxExempt: customer?.taxExempt ?? false,
  };
}
