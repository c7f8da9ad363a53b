import {uniqBy} from 'es-toolkit';

import type {FigureChanges} from '../Model';
import type {Generators} from './GeneratorContext';

export const STOCK_GENERATORS: Generators = {
  async adjustStock(context) {
    const {id, warehouseId} = context;
    const {id: productId} = await context.pickCached('products');
    const qty = context.pickItem([-2, -0.5, 60, 200]);
    return {
      payload: {id, warehouseId, productId, qty, reason: 'other'},
      // Whether it applies depends on a role and a review, so the model follows the record and not the stock.
      changes: [[`adjustment/${productId}_${warehouseId}`, qty]],
    };
  },
  async postStockCount(context) {
    const lines = uniqBy(await context.pickProducts(), product => product.id).map(product => ({
      productId: product.id,
      countedQty: context.random.getInteger(100, 600),
      countedAt: context.now,
    }));
    const [countId] = context.hasChance(0.3) ? context.model.listRecordIds('postStockCount').slice(-1) : [];
    return {payload: {id: context.id, warehouseId: context.warehouseId, lines, countId}};
  },
  async reviewAdjustment(context) {
    const {id} = await context.pickCached('stockAdjustments', "data ->> 'status' = 'pending'");
    return {payload: {id, approved: context.hasChance(0.8)}};
  },
  async transferStock(context) {
    const {id, warehouseId: fromWarehouseId} = context;
    const {id: toWarehouseId} = await context.pickCached('warehouses', `id != '${fromWarehouseId}'`);
    const lines = (await context.pickProducts()).map(product => ({productId: product.id, qty: 1}));
    return {
      payload: {id, fromWarehouseId, toWarehouseId, lines},
      changes: lines.flatMap(({productId, qty}): FigureChanges => [
        [`onHand/${productId}_${fromWarehouseId}`, -qty],
        [`onHand/${productId}_${toWarehouseId}`, qty],
      ]),
    };
  },

  saveSupplier: async ({id}) => ({payload: {id, version: 0, name: id}}),
  async savePurchaseOrder(context) {
    const {id: supplierId} = await context.pickCached('suppliers');
    const lines = (await context.pickProducts()).map(product => ({
      productId: product.id,
      qtyOrdered: 100,
      unitCost: context.random.getInteger(1, 500),
    }));
    return {payload: {id: context.id, version: 0, supplierId, warehouseId: context.warehouseId, lines}};
  },
  async sendPurchaseOrder(context) {
    const {id, version} = await context.pickStored('purchaseOrders', 'savePurchaseOrder', order => !order.sentAt);
    return {payload: {id, version}};
  },
  async receivePurchaseOrder(context) {
    const {id, warehouseId, lines} = await context.pickCached('expectedDeliveries', "data ->> 'status' = 'open'");
    const line = context.pickItem(lines);
    const qty = context.random.getInteger(1, 20);
    return {
      payload: {id: context.id, purchaseOrderId: id, lines: [{lineIndex: lines.indexOf(line), qty}]},
      changes: [[`onHand/${line.productId}_${warehouseId}`, qty]],
    };
  },
  async recordSupplierBill(context) {
    const {id, supplierId} = await context.pickStored('purchaseOrders', 'sendPurchaseOrder');
    const amount = context.random.getInteger(1000, 9000);
    return {
      payload: {id: context.id, purchaseOrderId: id, reference: context.id, amount},
      changes: [[`supplier/${supplierId}`, amount]],
    };
  },
  async recordSupplierPayment(context) {
    const order = await context.pickStored('purchaseOrders', 'sendPurchaseOrder', ({billed, paid}) => billed > paid);
    const amount = context.random.getInteger(1, order.billed - order.paid);
    return {
      payload: {id: context.id, purchaseOrderId: order.id, method: 'bank', amount},
      changes: [[`supplier/${order.supplierId}`, -amount]],
    };
  },
  async voidSupplierBill(context) {
    const {id, supplierId, amount} = await context.pickStored('supplierBills', 'recordSupplierBill');
    return {payload: {id}, changes: [[`supplier/${supplierId}`, -amount]]};
  },
  async reverseSupplierPayment(context) {
    const {id, supplierId, amount} = await context.pickStored('supplierPayments', 'recordSupplierPayment');
    return {payload: {id}, changes: [[`supplier/${supplierId}`, amount]]};
  },
  async cancelPurchaseOrder(context) {
    const {id, version} = await context.pickStored('purchaseOrders', 'savePurchaseOrder', order => !order.closedAt);
    return {payload: {id, version}};
  },
};
