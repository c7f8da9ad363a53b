import {addSupplierCost, checkActive, type PurchaseOrder} from '@cratewell/domain';

import {loadStock} from '../../posting/stockLevels';
import {requireStatus, requireVersion} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import type {UnitOfWork} from '../../runner/UnitOfWork';
import {loadPurchaseOrder, updateExpectedDelivery, updatePurchaseOrder} from './purchaseOrders';

async function recordSupplierCosts(unit: UnitOfWork, {supplierId, lines}: PurchaseOrder): Promise<void> {
  await unit.load(lines.map(line => ({collection: 'purchaseCosts', id: line.productId})));
  for (const {productId, packId, unitCount, unitCost} of lines) {
    const supplierCosts = unit.peek('purchaseCosts', productId)?.supplierCosts ?? [];
    unit.upsert('purchaseCosts', productId, {
      supplierCosts: addSupplierCost(supplierCosts, {supplierId, packId, unitCount, unitCost}),
    });
  }
}

export const sendPurchaseOrder: OperationHandler<'sendPurchaseOrder'> = {
  listReads: ({id}) => [
    {collection: 'purchaseOrders', id},
    {collection: 'expectedDeliveries', id},
  ],

  async run(context, {id, version}) {
    const {unit} = context;
    const draft = await loadPurchaseOrder(context, id);
    requireVersion(draft, version);
    requireStatus(draft, ['draft']);
    const productsById = await loadStock(
      unit,
      draft.lines.map(line => line.productId),
    );
    context.enforceRules(checkActive([await unit.get('warehouses', draft.warehouseId), ...productsById.values()]));

    // A draft holds no stock, so nothing has kept `tracksStock` from changing since it was saved.
    const lines = draft.lines.map(line => ({
      ...line,
      tracksStock: unit.require('products', line.productId).tracksStock,
    }));
    const order = updatePurchaseOrder(unit, draft, {lines, sentAt: unit.now});
    await updateExpectedDelivery(unit, order);
    await recordSupplierCosts(unit, order);
    return {id, number: order.number};
  },
};
