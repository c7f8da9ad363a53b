import {
  checkActive,
  createProductSnapshot,
  createValidationError,
  getProduct,
  isClockSkewed,
  QUERIES,
  requireUnitsInRange,
  roundQty,
  toUnits,
  type Payload,
  type StockCountLine,
} from '@cratewell/domain';

import {requireUnusedId} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import type {OperationContext} from '../../runner/OperationContext';
import type {UnitOfWork} from '../../runner/UnitOfWork';
import {createAdjustment} from './adjustments';
import {applyCountPart} from './applyCountPart';
import {loadLineProducts} from './removedPacks';

type PayloadLine = Payload<'postStockCount'>['lines'][number];

/** Returns a `countedAt` that is not in the future, where it would offset every sale until then. */
function resolveCountedAt(context: OperationContext, countedAt: string, lineIndex: number): string {
  const {now} = context.unit;
  if (!isClockSkewed(countedAt, now)) {
    return countedAt < now ? countedAt : now;
  }
  const error = createValidationError(
    `lines.${lineIndex}.countedAt`,
    `${countedAt} is too far from server time ${now}`,
  );
  context.enforceRules([{flag: 'clockSkew', error}]);
  return now;
}

/** Returns one line per product, in units, with the latest `countedAt` of that product's payload lines. */
async function buildCountLines(
  context: OperationContext,
  payloadLines: readonly PayloadLine[],
): Promise<StockCountLine[]> {
  const productsById = await loadLineProducts(context, payloadLines);
  const linesByProductId = new Map<string, StockCountLine>();
  payloadLines.forEach((payloadLine, lineIndex) => {
    const product = getProduct(productsById, payloadLine.productId);
    const {productId, sku, name, unit, unitCount} = createProductSnapshot(product, payloadLine.packId);
    const previous = linesByProductId.get(productId);
    const countedQty = roundQty((previous?.countedQty ?? 0) + toUnits({qty: payloadLine.countedQty, unitCount}));
    requireUnitsInRange(productId, countedQty);
    const lineTime = resolveCountedAt(context, payloadLine.countedAt, lineIndex);
    const countedAt = previous && previous.countedAt > lineTime ? previous.countedAt : lineTime;
    linesByProductId.set(productId, {productId, sku, name, unit, countedQty, countedAt, varianceQty: null});
  });
  return [...linesByProductId.values()];
}

async function requireSameWarehouse(unit: UnitOfWork, countId: string, warehouseId: string): Promise<void> {
  const [otherPart] = await unit.query(QUERIES.stockAdjustmentsByTime({where: {countId}}), 1);
  if (otherPart && otherPart.warehouseId !== warehouseId) {
    throw createValidationError('warehouseId', `must be ${otherPart.warehouseId}, as in the rest of count ${countId}`);
  }
}

export const postStockCount: OperationHandler<'postStockCount'> = {
  listReads: ({id, warehouseId, lines}) => [
    {collection: 'stockAdjustments', id},
    {collection: 'warehouses', id: warehouseId},
    ...lines.map(line => ({collection: 'products' as const, id: line.productId})),
  ],

  async run(context, payload) {
    const {unit} = context;
    const {id, warehouseId, partCount = null, category = null, note = null} = payload;
    const countId = payload.countId ?? id;
    await requireUnusedId(unit, 'stockAdjustments', id);
    context.enforceRules(checkActive([await unit.get('warehouses', warehouseId)]));
    await requireSameWarehouse(unit, countId, warehouseId);
    const lines = await buildCountLines(context, payload.lines);
    unit.create('stockCountParts', id, {countId, lines});
    const part = createAdjustment(context, id, {
      warehouseId,
      reason: 'count',
      note,
      countId,
      partCount,
      category,
      productCount: lines.length,
    });
    const writtenOffValue = part.status === 'applied' ? await applyCountPart(context, part) : 0;
    return {id, amount: Math.abs(writtenOffValue)};
  },
};
