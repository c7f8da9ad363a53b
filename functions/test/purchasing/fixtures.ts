import {randomUUID} from 'node:crypto';

export const CASE_OF_24 = {id: 'case', name: 'Case', unitCount: 24, salePrice: 1800};

export async function addSupplier(business, fields = {}) {
  const {id} = await business.admin.post('saveSupplier', {
    id: randomUUID(),
    version: 0,
    name: 'Valley Farms',
    ...fields,
  });
  return business.getRecord('suppliers', id);
}

/** Returns a line of 10 at 7.00. */
export function buildPurchaseLine(product, fields = {}) {
  return {productId: product.id, qtyOrdered: 10, unitCost: 700, ...fields};
}

export function buildPurchaseOrder(business, supplier, lines, fields = {}) {
  return {id: randomUUID(), version: 0, supplierId: supplier.id, warehouseId: business.warehouseId, lines, ...fields};
}

export async function addSentOrder(business, supplier, lines, fields = {}) {
  const {id} = await business.admin.post('savePurchaseOrder', buildPurchaseOrder(business, supplier, lines, fields));
  await business.admin.post('sendPurchaseOrder', {id, version: 1});
  return business.getRecord('purchaseOrders', id);
}

/** Returns a receipt of the order's first line. */
export function buildReceipt(order, qty, lineFields = {}) {
  return {id: randomUUID(), purchaseOrderId: order.id, lines: [{lineIndex: 0, qty, ...lineFields}]};
}

export async function cancelOrder(business, {id}) {
  const {version} = await business.getRecord('purchaseOrders', id);
  await business.admin.post('cancelPurchaseOrder', {id, version});
}
