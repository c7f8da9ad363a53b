import {getAvailableQty, getStockLevelId, isLowStock, sumQty} from '@cratewell/domain';
import {sumBy} from 'es-toolkit';

import type {UnitOfWork} from '../runner/UnitOfWork';
import {listStockLevelReads} from './stockLevels';

function countLowStock(unit: UnitOfWork, productIds: readonly string[], read: 'peek' | 'peekStored'): number {
  return sumBy(productIds, productId => {
    const product = unit[read]('products', productId);
    const levels = unit.business.warehouseIds.map(warehouseId =>
      unit[read]('stockLevels', getStockLevelId(productId, warehouseId)),
    );
    return product && isLowStock(product, sumQty(levels.map(level => (level ? getAvailableQty(level) : 0)))) ? 1 : 0;
  });
}

/** Keeps `business.lowStockCount` consistent with the products and stock levels that the transaction wrote. */
export async function updateLowStockCount(unit: UnitOfWork): Promise<void> {
  const productIds = [
    ...new Set([
      ...unit.listWritten('products').map(product => product.id),
      ...unit.listWritten('stockLevels').map(level => level.productId),
    ]),
  ];
  await unit.load(listStockLevelReads(unit.business, productIds));
  const change = countLowStock(unit, productIds, 'peek') - countLowStock(unit, productIds, 'peekStored');
  if (change !== 0) {
    unit.updateBusiness({lowStockCount: unit.business.lowStockCount + change});
  }
}
