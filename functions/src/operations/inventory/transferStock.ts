import {
  checkActive,
  checkStockRemoval,
  createProductSnapshot,
  getProduct,
  requireTrackedProduct,
  requireUnitsInRange,
  sumUnitsByProduct,
  toUnits,
} from '@cratewell/domain';

import {getLineCost, recordDocumentCost} from '../../posting/costs';
import {moveStock} from '../../posting/movements';
import {getStockLevel, listStockReads, loadStock} from '../../posting/stockLevels';
import {requireUnusedId} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import {loadLineProducts} from './removedPacks';

export const transferStock: OperationHandler<'transferStock'> = {
  listReads: ({id, fromWarehouseId, toWarehouseId, lines}, {business}) => [
    {collection: 'stockTransfers', id},
    {collection: 'warehouses', id: fromWarehouseId},
    {collection: 'warehouses', id: toWarehouseId},
    ...listStockReads(
      business,
      lines.map(line => line.productId),
    ),
  ],

  async run(context, payload) {
    const {unit, time, member} = context;
    const {id, fromWarehouseId, toWarehouseId, note = null} = payload;
    await requireUnusedId(unit, 'stockTransfers', id);
    context.enforceRules(checkActive((await unit.getMany('warehouses', [fromWarehouseId, toWarehouseId])).values()));
    const productsById = await loadLineProducts(context, payload.lines);
    await loadStock(unit, [...productsById.keys()]);
    const lines = payload.lines.map(({productId, packId, qty}, lineIndex) => {
      const product = getProduct(productsById, productId);
      requireTrackedProduct(product, `lines.${lineIndex}.productId`);
      return {...createProductSnapshot(product, packId), qty};
    });

    const reference = {collection: 'stockTransfers', id} as const;
    for (const [productId, units] of sumUnitsByProduct(lines)) {
      requireUnitsInRange(productId, units);
      const level = getStockLevel(unit, productId, fromWarehouseId);
      context.enforceRules(
        checkStockRemoval(unit.require('products', productId), level, {units, occurredAt: time.occurredAt}),
      );
      await moveStock(context, {productId, warehouseId: fromWarehouseId, qty: -units, type: 'transferOut', reference});
      await moveStock(context, {productId, warehouseId: toWarehouseId, qty: units, type: 'transferIn', reference});
    }

    unit.create('stockTransfers', id, {...time, fromWarehouseId, toWarehouseId, lines, note, userId: member.userId});
    const {totalCost} = recordDocumentCost(unit, reference, {
      date: time.date,
      lines: lines.map(line => getLineCost(unit, line.productId, toUnits(line))),
    });
    return {id, amount: totalCost};
  },
};
