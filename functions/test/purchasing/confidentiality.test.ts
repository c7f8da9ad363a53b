import {randomUUID} from 'node:crypto';

import {canReadCollection, COLLECTION_NAMES, PURCHASING_COLLECTIONS} from '@cratewell/domain';

import {addProduct, buildLine, buildRefusal, buildSale, EmulatorBusiness} from '../../../test/support/fixtures';
import {addSentOrder, addSupplier, buildPurchaseLine, buildReceipt} from './fixtures';

// The rules tests show that each role reads exactly the collections that `canReadCollection` allows.

const UNIT_COST = 765_431;
const PURCHASE_COST_PATTERN = new RegExp(`cost|total|amount|${UNIT_COST}`, 'i');

let business;
let clients;
let order;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  clients = {
    clerk: await business.addMember('clerk'),
    purchaser: await business.addMember('purchaser'),
    cashier: await business.addMember('cashier'),
  };
  const product = await addProduct(business, {onHand: 10, avgCost: 500, reorderLevel: 100});
  order = await addSentOrder(business, await addSupplier(business), [
    buildPurchaseLine(product, {unitCost: UNIT_COST}),
  ]);
  await clients.clerk.post('receivePurchaseOrder', buildReceipt(order, 4));
  await clients.purchaser.post('recordSupplierBill', {
    id: randomUUID(),
    purchaseOrderId: order.id,
    reference: 'VF-1',
    amount: UNIT_COST,
  });
  await business.admin.post('postSale', buildSale(business, [buildLine(product)]));
});

async function serializeReadableRecords(role) {
  const collections = COLLECTION_NAMES.filter(collection => canReadCollection(role, collection));
  return JSON.stringify(await Promise.all(collections.map(collection => business.listRecords(collection))));
}

describe('a clerk', () => {
  test('reads the delivery and no cost', async () => {
    const records = await serializeReadableRecords('clerk');
    expect(records).toContain('qtyOrdered');
    expect(records).not.toMatch(PURCHASE_COST_PATTERN);
  });

  test('gets no cost in the result of a flagged receipt', async () => {
    const result = await clients.clerk.post('receivePurchaseOrder', buildReceipt(order, 7), {offline: true});
    expect(JSON.stringify(result)).not.toMatch(PURCHASE_COST_PATTERN);
  });

  test('gets no cost in a refusal', async () => {
    const {message, details} = await clients.clerk
      .post('receivePurchaseOrder', buildReceipt(order, 99))
      .catch(error => error);
    expect(details.reason).toBe('overReceipt');
    expect(JSON.stringify({message, details})).not.toMatch(PURCHASE_COST_PATTERN);
  });
});

test('a purchaser reads order costs and no average cost or profit', async () => {
  const records = await serializeReadableRecords('purchaser');
  expect(records).toContain(String(UNIT_COST));
  expect(records).not.toMatch(/avgCost|totalCost|profit|revenue/i);
});

test('a cashier reads no purchasing collection', () => {
  expect(Object.keys(PURCHASING_COLLECTIONS).filter(collection => canReadCollection('cashier', collection))).toEqual(
    [],
  );
});

test.each(['clerk', 'cashier'])('a %s cannot obtain an order through a version conflict', async role => {
  await expect(clients[role].post('cancelPurchaseOrder', {id: order.id, version: 1})).rejects.toMatchObject(
    buildRefusal('forbidden'),
  );
});

test.each(['purchaser', 'cashier'])('a %s cannot receive', async role => {
  await expect(clients[role].post('receivePurchaseOrder', buildReceipt(order, 1))).rejects.toMatchObject(
    buildRefusal('forbidden'),
  );
});

test('a purchaser cannot pay a supplier', async () => {
  const payment = {id: randomUUID(), purchaseOrderId: order.id, method: 'bank', amount: 1};
  await expect(clients.purchaser.post('recordSupplierPayment', payment)).rejects.toMatchObject(
    buildRefusal('forbidden'),
  );
});
