import {OPEN_ADJUSTMENT_STATUSES, QUERIES, RefusalError, type Warehouse} from '@cratewell/domain';

import {loadForSave} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import type {UnitOfWork} from '../../runner/UnitOfWork';

/** Returns why the warehouse must stay active, or null. */
async function findUsage(unit: UnitOfWork, warehouseId: string): Promise<string | null> {
  const warehouses = await unit.getMany('warehouses', unit.business.warehouseIds);
  if (![...warehouses.values()].some(warehouse => warehouse.active && warehouse.id !== warehouseId)) {
    return 'is the last active warehouse';
  }
  for (const range of [{from: 0.001}, {to: -0.001}]) {
    if ((await unit.query(QUERIES.stockLevelsByOnHand({where: {warehouseId}, range}), 1)).length > 0) {
      return 'has stock';
    }
  }
  const openPurchases = await unit.query(
    QUERIES.purchaseOrders({where: {warehouseId, status: ['draft', 'sent', 'partReceived']}}),
    1,
  );
  if (openPurchases.length > 0) {
    return 'has open purchase orders';
  }
  const openAdjustments = await unit.query(
    QUERIES.stockAdjustmentsByTime({where: {warehouseId, status: OPEN_ADJUSTMENT_STATUSES}}),
    1,
  );
  if (openAdjustments.length > 0) {
    return 'has adjustments or counts to review';
  }
  const openSales = await unit.query(
    QUERIES.salesDocsByWarehouse({where: {warehouseId, status: ['draft', 'held', 'confirmed']}}),
    1,
  );
  return openSales.length > 0 ? 'has open sales documents' : null;
}

async function requireUnused(unit: UnitOfWork, {id, name}: Warehouse): Promise<void> {
  const usage = await findUsage(unit, id);
  if (usage) {
    throw new RefusalError('warehouseInUse', `Warehouse ${id} ${usage}.`, {recordId: id, name});
  }
}

export const saveWarehouse: OperationHandler<'saveWarehouse'> = {
  async run({unit}, payload) {
    const {id, name, active} = payload;
    const current = await loadForSave(unit, 'warehouses', payload);
    if (!current) {
      unit.updateBusiness({warehouseIds: [...unit.business.warehouseIds, id]});
    } else if (current.active && !active) {
      await requireUnused(unit, current);
    }
    unit.save('warehouses', id, {name, active});
    return {id};
  },
};
