import {sumUnitsByProduct, type SalesDoc} from '@cratewell/domain';

import {changeStockLevel} from '../../posting/stockLevels';
import type {UnitOfWork} from '../../runner/UnitOfWork';

type OrderLines = Pick<SalesDoc, 'warehouseId' | 'lines'>;

function changeReservation(unit: UnitOfWork, {warehouseId, lines}: OrderLines, sign: 1 | -1): void {
  for (const [productId, units] of sumUnitsByProduct(lines.filter(line => line.tracksStock))) {
    changeStockLevel(unit, productId, warehouseId, {reserved: sign * units});
  }
}

/** The stock of the lines must be loaded. */
export function reserveStock(unit: UnitOfWork, order: OrderLines): void {
  changeReservation(unit, order, 1);
}

/** The stock of the lines must be loaded. */
export function releaseStock(unit: UnitOfWork, order: OrderLines): void {
  changeReservation(unit, order, -1);
}
