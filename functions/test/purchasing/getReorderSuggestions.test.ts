import {
  addProduct,
  addWarehouse,
  buildLine,
  buildRefusal,
  buildSale,
  EmulatorBusiness,
} from '../../../test/support/fixtures';
import {addSentOrder, addSupplier, buildPurchaseLine, CASE_OF_24} from './fixtures';

let business;
let purchaser;
let supplier;
let otherWarehouse;
let sellingProduct;
let unstockedProduct;
let coveredProduct;
let response;

const getSuggestions = (client, request) =>
  client.call('getReorderSuggestions', {warehouseId: business.warehouseId, ...request});

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  purchaser = await business.addMember('purchaser');
  supplier = await addSupplier(business);
  otherWarehouse = await addWarehouse(business);
  sellingProduct = await addProduct(business, {onHand: 40, reorderLevel: 50, avgCost: 400, packs: [CASE_OF_24]});
  unstockedProduct = await addProduct(business, {reorderLevel: 5, openingStock: []});
  coveredProduct = await addProduct(business, {onHand: 0, reorderLevel: 5});
  await addProduct(business, {onHand: 0, active: false});
  await addProduct(business, {tracksStock: false});
  await addSentOrder(business, supplier, [
    buildPurchaseLine(sellingProduct, {packId: 'case', qtyOrdered: 1}),
    buildPurchaseLine(coveredProduct, {qtyOrdered: 6}),
  ]);
  await business.admin.post('postSale', buildSale(business, [buildLine(sellingProduct, {qty: 30})]));
  const otherSale = buildSale(business, [buildLine(sellingProduct, {qty: 7})], {warehouseId: otherWarehouse.id});
  await business.admin.post('postSale', otherSale, {offline: true});
  response = await getSuggestions(purchaser);
});

test('lists active, tracked products whose stock and orders do not exceed the reorder level, most urgent first', () => {
  expect(response.suggestions.map(({productId}) => productId)).toEqual([sellingProduct.id, unstockedProduct.id]);
});

test('counts the stock and sales of the requested warehouse only', () => {
  expect(response.suggestions[0]).toMatchObject({availableQty: 10, onOrder: 24, unitsSold: 30});
});

test('suggests whole packs from the last supplier', () => {
  expect(response.suggestions[0]).toMatchObject({packId: 'case', suggestedQty: 3, supplierId: supplier.id});
});

test('holds no cost or price', () => {
  expect(JSON.stringify(response)).not.toMatch(/cost|price|profit|revenue/i);
});

test('considers only productIds when they are given', async () => {
  const {suggestions} = await getSuggestions(purchaser, {
    productIds: [sellingProduct.id, coveredProduct.id, 'unknown'],
  });
  expect(suggestions).toEqual([response.suggestions[0]]);
});

test('refuses a warehouse that is not assigned to the purchaser', async () => {
  await expect(getSuggestions(purchaser, {warehouseId: otherWarehouse.id})).rejects.toMatchObject(
    buildRefusal('forbidden'),
  );
});

test('refuses a cashier', async () => {
  await expect(getSuggestions(await business.addMember('cashier'))).rejects.toMatchObject(buildRefusal('forbidden'));
});
