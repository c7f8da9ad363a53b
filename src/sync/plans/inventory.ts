import {
  buildAdjustmentFields,
  calculateCountVariances,
  checkStockRemoval,
  createProductSnapshot,
  isMovedAfter,
  RefusalError,
  requireTrackedProduct,
  sumUnitsByProduct,
  type Payload,
  type Product,
  type StockLine,
  type Violation,
} from '@cratewell/domain';

import {getStockByProduct, NO_STOCK} from '../../database/catalog';
import type {Effect} from '../../database/effects';
import {listQueuedMovements} from '../../database/queuedMovements';
import {findRecord, getRecords} from '../../database/records';
import {createStockEffect, type PlanContext, type Planners} from './plan';

interface LoadedLines {
  lines: StockLine[];
  productsById: Map<string, Product>;
}

/** Resolves each line's product and pack in the cache. */
async function loadLines(
  {sql}: PlanContext,
  inputs: readonly {productId: string; packId?: string | null; qty: number}[],
): Promise<LoadedLines> {
  const productsById = await getRecords(
    sql,
    'products',
    inputs.map(input => input.productId),
  );
  const lines = inputs.map(({productId, packId, qty}) => {
    const product = productsById.get(productId);
    if (!product) {
      throw new RefusalError('notFound', `products/${productId} is not cached.`, {recordId: productId});
    }
    return {...createProductSnapshot(product, packId), qty};
  });
  return {lines, productsById};
}

/** Checks that the warehouse has on hand what `lines` remove from it. */
async function checkRemoval(
  {sql, time: {occurredAt}}: PlanContext,
  warehouseId: string,
  {lines, productsById}: LoadedLines,
): Promise<Violation[]> {
  const unitsByProductId = sumUnitsByProduct(lines);
  const stockByProductId = await getStockByProduct(sql, [...productsById.keys()], warehouseId);
  return [...productsById.values()].flatMap(product => {
    requireTrackedProduct(product, 'productId');
    const units = unitsByProductId.get(product.id) ?? 0;
    return checkStockRemoval(product, stockByProductId.get(product.id) ?? NO_STOCK, {units, occurredAt});
  });
}

/** Returns the variances that the device can know. A product that has moved on the server since the count gets no effect. */
async function listCountEffects(
  {sql}: PlanContext,
  {warehouseId, lines}: Payload<'postStockCount'>,
  unitsByProductId: ReadonlyMap<string, number>,
): Promise<Effect[]> {
  const productIds = [...unitsByProductId.keys()];
  const stockByProductId = await getStockByProduct(sql, productIds, warehouseId);
  const getLevel = (productId: string): typeof NO_STOCK => stockByProductId.get(productId) ?? NO_STOCK;
  const countedLines = [...new Map(lines.map(line => [line.productId, line])).values()]
    .filter(({productId, countedAt}) => !isMovedAfter(getLevel(productId), countedAt))
    .map(line => ({...line, countedQty: unitsByProductId.get(line.productId) ?? 0}));
  const movements = await listQueuedMovements(sql, productIds, [warehouseId]);
  return calculateCountVariances(countedLines, {movements, getLevel, getAvgCostScaled: () => 0})
    .filter(({varianceQty}) => varianceQty !== 0)
    .map(({productId, varianceQty}) => createStockEffect(productId, warehouseId, varianceQty));
}

export const INVENTORY_PLANNERS = {
  async adjustStock({id, warehouseId, productId, qty, reason, note = null}, context) {
    const removal = await loadLines(context, [{productId, qty: -qty}]);
    const [line = null] = removal.lines.map(removedLine => ({...removedLine, qty}));
    const fields = buildAdjustmentFields(context, {warehouseId, reason, note, line, productCount: 1});
    return {
      subject: line?.name,
      violations: await checkRemoval(context, warehouseId, removal),
      effects: fields.status === 'applied' ? [createStockEffect(productId, warehouseId, qty)] : [],
      records: [{collection: 'stockAdjustments', id, fields}],
    };
  },

  async postStockCount(payload, context) {
    const {id, warehouseId, partCount = null, category = null, note = null} = payload;
    const countId = payload.countId ?? id;
    const {lines} = await loadLines(
      context,
      payload.lines.map(line => ({...line, qty: line.countedQty})),
    );
    const unitsByProductId = sumUnitsByProduct(lines.filter(line => line.tracksStock));
    const productCount = unitsByProductId.size;
    const fields = buildAdjustmentFields(context, {
      warehouseId,
      reason: 'count',
      note,
      countId,
      partCount,
      category,
      productCount,
    });
    return {
      subject: (await findRecord(context.sql, 'warehouses', warehouseId))?.name,
      effects: fields.status === 'applied' ? await listCountEffects(context, payload, unitsByProductId) : [],
      records: [{collection: 'stockAdjustments', id, fields}],
    };
  },

  async transferStock({id, fromWarehouseId, toWarehouseId, note = null, ...payload}, context) {
    const removal = await loadLines(context, payload.lines);
    const {lines} = removal;
    const fields = {...context.time, fromWarehouseId, toWarehouseId, lines, note, userId: context.member.userId};
    return {
      subject: (await findRecord(context.sql, 'warehouses', toWarehouseId))?.name,
      violations: await checkRemoval(context, fromWarehouseId, removal),
      effects: [...sumUnitsByProduct(lines)].flatMap(([productId, units]) => [
        createStockEffect(productId, fromWarehouseId, -units),
        createStockEffect(productId, toWarehouseId, units),
      ]),
      records: [{collection: 'stockTransfers', id, fields}],
    };
  },
} satisfies Planners;
