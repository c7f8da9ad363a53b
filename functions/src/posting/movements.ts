import {
  addUnitsSold,
  getBusinessDate,
  getStockLevelId,
  isMovedAfter,
  type MovementType,
  type StockMovement,
} from '@cratewell/domain';

import type {OperationContext} from '../runner/OperationContext';
import {getLineCost, recordWriteOff, type SourceDocument} from './costs';
import {changeStockLevel, getStockLevel} from './stockLevels';

export interface Movement {
  productId: string;
  warehouseId: string;
  /** Signed, in the product's unit. */
  qty: number;
  type: MovementType;
  reference: SourceDocument;
  reason?: string | null;
  /** Defaults to the operation's time. */
  occurredAt?: string;
}

function writeMovement(
  context: OperationContext,
  {reference, reason = null, occurredAt, ...movement}: Movement,
): StockMovement {
  const {unit} = context;
  const {productId, warehouseId} = movement;
  const time = occurredAt ? {occurredAt, date: getBusinessDate(occurredAt, unit.business.timeZone)} : context.time;
  changeStockLevel(unit, productId, warehouseId, {onHand: movement.qty});
  if (!isMovedAfter(getStockLevel(unit, productId, warehouseId), time.occurredAt)) {
    unit.update('stockLevels', getStockLevelId(productId, warehouseId), {lastMovedAt: time.occurredAt});
  }
  return unit.create('stockMovements', context.createChildId(), {
    ...movement,
    ...time,
    reason,
    refCollection: reference.collection,
    refId: reference.id,
    refNumber: reference.number ?? null,
  });
}

/**
 * Changes on-hand stock of a loaded product and records why. A movement that occurred before an
 * applied count is offset, because the count already saw it and wrote it off.
 */
export async function moveStock(context: OperationContext, movement: Movement): Promise<void> {
  if (movement.qty === 0) {
    return;
  }
  const {unit} = context;
  const {productId, warehouseId, qty, occurredAt, date} = writeMovement(context, movement);
  const {lastCountedAt, unitsSoldByWeek = {}} = getStockLevel(unit, productId, warehouseId);
  if (movement.type === 'sale') {
    unit.update('stockLevels', getStockLevelId(productId, warehouseId), {
      unitsSoldByWeek: addUnitsSold(unitsSoldByWeek, date, -qty),
    });
  }
  if (lastCountedAt !== null && occurredAt < lastCountedAt) {
    const offset = writeMovement(context, {
      ...movement,
      qty: -qty,
      type: 'adjust',
      reason: 'countOffset',
      occurredAt: lastCountedAt,
    });
    await recordWriteOff(unit, {collection: 'stockMovements', id: offset.id}, offset.date, [
      getLineCost(unit, productId, qty),
    ]);
  }
}
