import {
  getStockLevelId,
  roundQty,
  sumQty,
  type Business,
  type Product,
  type RecordFields,
  type RecordKey,
  type StockLevel,
} from '@cratewell/domain';

import type {UnitOfWork} from '../runner/UnitOfWork';

/** A product's level in every warehouse is read, because low stock and average cost span warehouses. */
export function listStockLevelReads(business: Business, productIds: readonly string[]): RecordKey[] {
  return productIds.flatMap((productId): RecordKey[] => [
    {collection: 'products', id: productId},
    ...business.warehouseIds.map((warehouseId): RecordKey => ({
      collection: 'stockLevels',
      id: getStockLevelId(productId, warehouseId),
    })),
  ]);
}

export function listStockReads(business: Business, productIds: readonly string[]): RecordKey[] {
  return [
    ...listStockLevelReads(business, productIds),
    ...productIds.map((id): RecordKey => ({collection: 'productCosts', id})),
  ];
}

/** Loads the products with their costs and stock levels, which the other stock and cost functions need. */
export async function loadStock(unit: UnitOfWork, productIds: readonly string[]): Promise<Map<string, Product>> {
  await unit.load(listStockReads(unit.business, productIds));
  return unit.getMany('products', productIds);
}

/** Returns a loaded stock level; one that was never written is zero. */
export function getStockLevel(unit: UnitOfWork, productId: string, warehouseId: string): RecordFields<StockLevel> {
  return (
    unit.peek('stockLevels', getStockLevelId(productId, warehouseId)) ?? {
      productId,
      warehouseId,
      onHand: 0,
      reserved: 0,
      onOrder: 0,
      lastCountedAt: null,
      lastMovedAt: null,
    }
  );
}

export function getTotalOnHand(unit: UnitOfWork, productId: string): number {
  return sumQty(unit.business.warehouseIds.map(warehouseId => getStockLevel(unit, productId, warehouseId).onHand));
}

/** Adds `change` to a stock level. `onHand` changes only through `moveStock`, which records the movement. */
export function changeStockLevel(
  unit: UnitOfWork,
  productId: string,
  warehouseId: string,
  change: Partial<Pick<StockLevel, 'onHand' | 'reserved' | 'onOrder'>>,
): void {
  const level = getStockLevel(unit, productId, warehouseId);
  unit.upsert('stockLevels', getStockLevelId(productId, warehouseId), {
    ...level,
    onHand: roundQty(level.onHand + (change.onHand ?? 0)),
    reserved: roundQty(level.reserved + (change.reserved ?? 0)),
    onOrder: roundQty(level.onOrder + (change.onOrder ?? 0)),
  });
}
