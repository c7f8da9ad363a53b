import {checkActive, createProductSnapshot, requireTrackedProduct} from '@cratewell/domain';

import {getLineCost} from '../../posting/costs';
import {listStockReads, loadStock} from '../../posting/stockLevels';
import {requireUnusedId} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import {applyAdjustment, checkAdjustmentStock, createAdjustment} from './adjustments';

export const adjustStock: OperationHandler<'adjustStock'> = {
  listReads: ({id, warehouseId, productId}, {business, date}) => [
    {collection: 'stockAdjustments', id},
    {collection: 'warehouses', id: warehouseId},
    {collection: 'dailyTotals', id: date},
    ...listStockReads(business, [productId]),
  ],

  async run(context, {id, warehouseId, productId, qty, reason, note = null}) {
    const {unit} = context;
    await requireUnusedId(unit, 'stockAdjustments', id);
    context.enforceRules(checkActive([await unit.get('warehouses', warehouseId)]));
    await loadStock(unit, [productId]);
    const product = unit.require('products', productId);
    requireTrackedProduct(product, 'productId');

    const line = {...createProductSnapshot(product, null), qty};
    const adjustment = createAdjustment(context, id, {warehouseId, reason, note, line, productCount: 1});
    context.enforceRules(checkAdjustmentStock(unit, adjustment, line));
    if (adjustment.status === 'applied') {
      await applyAdjustment(context, adjustment, line);
    }
    return {id, amount: getLineCost(unit, productId, Math.abs(qty)).cost};
  },
};
