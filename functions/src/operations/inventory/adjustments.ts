import {
  buildAdjustmentFields,
  checkStockRemoval,
  type NewAdjustmentFields,
  type StockAdjustment,
  type StockLine,
  type Violation,
} from '@cratewell/domain';

import {getLineCost, recordWriteOff} from '../../posting/costs';
import {moveStock} from '../../posting/movements';
import {getStockLevel} from '../../posting/stockLevels';
import type {OperationContext} from '../../runner/OperationContext';
import type {UnitOfWork} from '../../runner/UnitOfWork';

/** Creates the record of an adjustment or count part. */
export function createAdjustment(context: OperationContext, id: string, fields: NewAdjustmentFields): StockAdjustment {
  const {offline} = context.request;
  return context.unit.create('stockAdjustments', id, buildAdjustmentFields(context, {...fields, offline}));
}

/** Returns a violation when `line`, whose stock is loaded, would take on-hand stock below zero. */
export function checkAdjustmentStock(
  unit: UnitOfWork,
  {warehouseId, occurredAt}: StockAdjustment,
  {productId, qty}: StockLine,
): Violation[] {
  const level = getStockLevel(unit, productId, warehouseId);
  return checkStockRemoval(unit.require('products', productId), level, {units: -qty, occurredAt});
}

/** Posts `line` at the time when the adjustment was made, so that a count since then offsets it. */
export async function applyAdjustment(
  context: OperationContext,
  {id, warehouseId, reason, occurredAt, date}: StockAdjustment,
  {productId, qty}: StockLine,
): Promise<void> {
  const reference = {collection: 'stockAdjustments', id} as const;
  await moveStock(context, {productId, warehouseId, qty, type: 'adjust', reason, reference, occurredAt});
  await recordWriteOff(context.unit, reference, date, [getLineCost(context.unit, productId, -qty)]);
}
