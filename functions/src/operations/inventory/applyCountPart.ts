import {
  calculateCountVariances,
  getBusinessDate,
  getStockLevelId,
  listCountMovementQueries,
  type RecordFields,
  type StockAdjustment,
  type StockCountLine,
  type StockLevel,
} from '@cratewell/domain';

import {getAvgCostScaled, getLineCost, recordWriteOff} from '../../posting/costs';
import {moveStock} from '../../posting/movements';
import {getStockLevel, loadStock} from '../../posting/stockLevels';
import type {OperationContext} from '../../runner/OperationContext';

function getLatestCountedAt(lines: readonly StockCountLine[]): string {
  return lines.reduce((latest, {countedAt}) => (countedAt > latest ? countedAt : latest), '');
}

/** Posts the variances of one count part, stores them on its lines, and returns the value written off. */
export async function applyCountPart(context: OperationContext, {id, warehouseId}: StockAdjustment): Promise<number> {
  const {unit} = context;
  const {lines} = await unit.get('stockCountParts', id);
  await loadStock(
    unit,
    lines.map(line => line.productId),
  );
  const trackedLines = lines.filter(line => unit.require('products', line.productId).tracksStock);
  const getLevel = (productId: string): RecordFields<StockLevel> => getStockLevel(unit, productId, warehouseId);
  const movements = await Promise.all(
    listCountMovementQueries(warehouseId, trackedLines, getLevel).map(query => unit.query(query)),
  );
  const variances = calculateCountVariances(trackedLines, {
    movements: movements.flat(),
    getLevel,
    getAvgCostScaled: productId => getAvgCostScaled(unit, productId),
  }).filter(variance => !variance.isSuperseded);

  const reference = {collection: 'stockAdjustments', id} as const;
  for (const {productId, varianceQty: qty, countedAt: occurredAt} of variances) {
    await moveStock(context, {productId, warehouseId, qty, type: 'adjust', reason: 'count', reference, occurredAt});
    unit.upsert('stockLevels', getStockLevelId(productId, warehouseId), {
      ...getLevel(productId),
      lastCountedAt: occurredAt,
    });
  }

  const varianceQtyByProductId = new Map(variances.map(variance => [variance.productId, variance.varianceQty]));
  const appliedLines = lines.map(line => ({...line, varianceQty: varianceQtyByProductId.get(line.productId) ?? 0}));
  unit.update('stockCountParts', id, {lines: appliedLines});
  const lineCosts = appliedLines.map(line => getLineCost(unit, line.productId, 0 - line.varianceQty));
  await recordWriteOff(unit, reference, getBusinessDate(getLatestCountedAt(lines), unit.business.timeZone), lineCosts);
  return lineCosts.reduce((total, {cost}) => total + cost, 0);
}
