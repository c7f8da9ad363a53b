import {uniqBy} from 'es-toolkit';

import type {FigureChanges} from '../Model';
import type {Generators} from './Scene';

export const STOCK_GENERATORS: Generators = {
  async adjustStock(scene) {
    const {id, warehouseId} = scene;
    const {id: productId} = await scene.pickCached('products');
    const qty = scene.pickItem([-2, -0.5, 60, 200]);
    return {
      payload: {id, warehouseId, productId, qty, reason: 'other'},
      // Whether it applies depends on a role and a review, so the model follows the record and not the stock.
      changes: [[`adjustment/${productId}_${warehouseId}`, qty]],
    };
  },
  async postStockCount(scene) {
    const lines = uniqBy(await scene.pickProducts(), product => product.id).map(product => ({
      productId: product.id,
      countedQty: scene.random.getInteger(100, 600),
      countedAt: scene.now,
    }));
    const [countId] = scene.hasChance(0.3) ? scene.model.listRecordIds('postStockCount').slice(-1) : [];
    return {payload: {id: scene.id, warehouseId: scene.warehouseId, lines, countId}};
  },
  async reviewAdjustment(scene) {
    const {id} = await scene.pickCached('stockAdjustments', "data ->> 'status' = 'pending'");
    return {payload: {id, approved: scene.hasChance(0.8)}};
  },
  async transferStock(scene) {
    const {id, warehouseId: fromWarehouseId} = scene;
    const {id: toWarehouseId} = await scene.pickCached('warehouses', `id != '${fromWarehouseId}'`);
    const lines = (await scene.pickProducts()).map(product => ({productId: product.id, qty: 1}));
    return {
      payload: {id, fromWarehouseId, toWarehouseId, lines},
      changes: lines.flatMap(({productId, qty}): FigureChanges => [
        [`onHand/${productId}_${fromWarehouseId}`, -qty],
        [`onHand/${productId}_${toWarehouseId}`, qty],
      ]),
    };
  },

  saveSupplier: async ({id}) => ({payload: {id, version: 0, name: id}}),
  async savePurchaseOrder(scene) {
    const {id: supplierId} = await scene.pickCached('suppliers');
    const lines = (await scene.pickProducts()).map(product => ({
      productId: product.id,
      qtyOrdered: 100,
      unitCost: scene.random.getInteger(1, 500),
    }));
    return {payload: {id: scene.id, version: 0, supplierId, warehouseId: scene.warehouseId, lines}};
  },
  async sendPurchaseOrder(scene) {
    const {id, version} = await scene.pickStored('purchaseOrders', 'savePurchaseOrder', order => !order.sentAt);
    return {payload: {id, version}};
  },
  async receivePurchaseOrder(scene) {
    const {id, warehouseId, lines} = await scene.pickCached('expectedDeliveries', "data ->> 'status' = 'open'");
    const line = scene.pickItem(lines);
    const qty = scene.random.getInteger(1, 20);
    return {
      payload: {id: scene.id, purchaseOrderId: id, lines: [{lineIndex: lines.indexOf(line), qty}]},
      changes: [[`onHand/${line.productId}_${warehouseId}`, qty]],
    };
  },
  async recordSupplierBill(scene) {
    const {id, supplierId} = await scene.pickStored('purchaseOrders', 'sendPurchaseOrder');
    const amount = scene.random.getInteger(1000, 9000);
    return {
      payload: {id: scene.id, purchaseOrderId: id, reference: scene.id, amount},
      changes: [[`supplier/${supplierId}`, amount]],
    };
  },
  async recordSupplierPayment(scene) {
    const order = await scene.pickStored('purchaseOrders', 'sendPurchaseOrder', ({billed, paid}) => billed > paid);
    const amount = scene.random.getInteger(1, order.billed - order.paid);
    return {
      payload: {id: scene.id, purchaseOrderId: order.id, method: 'bank', amount},
      changes: [[`supplier/${order.supplierId}`, -amount]],
    };
  },
  async cancelPurchaseOrder(scene) {
    const {id, version} = await scene.pickStored('purchaseOrders', 'savePurchaseOrder', order => !order.closedAt);
    return {payload: {id, version}};
  },
};
