import {randomUUID} from 'node:crypto';

import {getStockLevelId} from '@cratewell/domain';

import {calculateTotal} from '../../dev/support/calculateTotal';

export {ApiClient, createRequest, TEST_PASSWORD} from '../../dev/support/ApiClient';
export {EmulatorBusiness} from '../../dev/support/EmulatorBusiness';

export function buildProductPayload(fields = {}) {
  const id = randomUUID();
  return {
    id,
    version: 0,
    sku: `SKU-${id.slice(0, 8)}`,
    name: 'Olive oil',
    unit: 'each',
    salePrice: 1000,
    taxRateBp: 0,
    reorderLevel: 0,
    active: true,
    ...fields,
  };
}

/** Creates a product at 10.00 without tax, with `onHand` units in the first warehouse, and returns its record. */
export async function addProduct(business, {onHand = 100, ...fields} = {}) {
  const openingStock = fields.tracksStock === false ? [] : [{warehouseId: business.warehouseId, qty: onHand}];
  const {id} = await business.admin.post('saveProduct', buildProductPayload({openingStock, ...fields}));
  return business.getRecord('products', id);
}

export async function addCustomer(business, fields = {}) {
  const {id} = await business.admin.post('saveCustomer', {
    id: randomUUID(),
    version: 0,
    name: 'Harbour Street Café',
    ...fields,
  });
  return business.getRecord('customers', id);
}

export async function addWarehouse(business, name = 'North store') {
  const {id} = await business.admin.post('saveWarehouse', {id: randomUUID(), version: 0, name, active: true});
  return business.getRecord('warehouses', id);
}

export function buildLine(product, fields = {}) {
  return {
    productId: product.id,
    qty: 1,
    unitPrice: product.salePrice,
    discount: 0,
    taxRateBp: product.taxRateBp,
    ...fields,
  };
}

/** Returns a `postSale` payload that is paid exactly with `method`, unless `tenders` is given. */
export function buildSale(business, lines, {method = 'cash', ...fields} = {}) {
  const total = calculateTotal(lines);
  return {
    id: randomUUID(),
    warehouseId: business.warehouseId,
    lines,
    tenders: total > 0 ? [{method, amount: total}] : [],
    ...fields,
  };
}

export function getStockLevel(business, product, warehouseId = business.warehouseId) {
  return business.getRecord('stockLevels', getStockLevelId(product.id, warehouseId));
}

/** For `expect(promise).rejects.toMatchObject(buildRefusal('insufficientStock'))`. */
export function buildRefusal(reason, values = {}) {
  return {details: {reason, ...values}};
}
