import {randomUUID} from 'node:crypto';

import {addProduct, addWarehouse, buildRefusal, EmulatorBusiness} from '../../../test/support/fixtures';
import {buildCount, buildCountLine, buildOfflineOptions, CASE_OF_12, getOnHand, listMovements} from './fixtures';

let business;
let clerk;
let destination;
let product;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  clerk = await business.addMember('clerk');
  destination = await addWarehouse(business);
});

beforeEach(async () => {
  product = await addProduct(business, {onHand: 30, avgCost: 600, packs: [CASE_OF_12]});
});

function buildTransfer(lines, fields = {}) {
  return {
    id: randomUUID(),
    fromWarehouseId: business.warehouseId,
    toWarehouseId: destination.id,
    lines: lines.map(line => ({productId: product.id, ...line})),
    ...fields,
  };
}

function listOnHand() {
  return Promise.all([getOnHand(business, product), getOnHand(business, product, destination.id)]);
}

function postTransfer(lines, fields, options) {
  return clerk.post('transferStock', buildTransfer(lines, fields), options);
}

test('a clerk moves stock from an assigned warehouse to any other', async () => {
  await postTransfer([{qty: 4}]);
  expect(await listOnHand()).toEqual([26, 4]);
});

test('records a movement in each warehouse', async () => {
  const {id} = await postTransfer([{qty: 4}]);
  expect(await listMovements(business, id)).toMatchObject([
    {type: 'transferOut', warehouseId: business.warehouseId, qty: -4},
    {type: 'transferIn', warehouseId: destination.id, qty: 4},
  ]);
});

test('moves the units of a pack', async () => {
  await postTransfer([{qty: 2, packId: 'case'}]);
  expect(await listOnHand()).toEqual([6, 24]);
});

test('keeps the average cost', async () => {
  await postTransfer([{qty: 30}]);
  expect(await business.getRecord('productCosts', product.id)).toMatchObject({avgCost: 600});
});

test('keeps cost out of the record that clerks read', async () => {
  const {id} = await postTransfer([{qty: 4}]);
  expect(JSON.stringify(await business.getRecord('stockTransfers', id))).not.toMatch(/cost/i);
});

test('refuses lines that together exceed the stock on hand', async () => {
  await expect(postTransfer([{qty: 2, packId: 'case'}, {qty: 7}])).rejects.toMatchObject(
    buildRefusal('insufficientStock', {requestedQty: 31, availableQty: 30}),
  );
});

test('posts and flags an offline transfer below zero', async () => {
  const {flags} = await postTransfer([{qty: 31}], {}, buildOfflineOptions());
  expect({flags, onHand: await listOnHand()}).toEqual({flags: ['negativeStock'], onHand: [-1, 31]});
});

test('posts a repeated clientOpId once', async () => {
  const fields = {id: randomUUID()};
  const options = {...buildOfflineOptions(), clientOpId: randomUUID()};
  await postTransfer([{qty: 4}], fields, options);
  await postTransfer([{qty: 4}], fields, options);
  expect(await listOnHand()).toEqual([26, 4]);
});

test('offsets a late offline transfer only in the warehouse that was counted since', async () => {
  await business.admin.post('postStockCount', buildCount(business, [buildCountLine(product, 26)]));
  await postTransfer([{qty: 4}], {}, buildOfflineOptions(1));
  expect(await listOnHand()).toEqual([26, 4]);
});

test('refuses an unassigned source', async () => {
  const fields = {fromWarehouseId: destination.id, toWarehouseId: business.warehouseId};
  await expect(postTransfer([{qty: 1}], fields)).rejects.toMatchObject(buildRefusal('forbidden'));
});

test('refuses a destination equal to the source', async () => {
  await expect(postTransfer([{qty: 1}], {toWarehouseId: business.warehouseId})).rejects.toMatchObject(
    buildRefusal('validation'),
  );
});

test('refuses an inactive destination', async () => {
  const {id} = await business.admin.post('saveWarehouse', {
    id: randomUUID(),
    version: 0,
    name: 'Closed',
    active: false,
  });
  await expect(postTransfer([{qty: 1}], {toWarehouseId: id})).rejects.toMatchObject(buildRefusal('inactiveRecord'));
});
