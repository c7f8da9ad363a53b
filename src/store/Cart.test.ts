import {PRODUCT_DEFAULTS} from '@cratewell/domain';
import {range} from 'es-toolkit';

import {createMemorySqlite} from '../../dev/support/HeadlessDevice';
import {Database} from '../database/Database';
import {BUSINESS_MIGRATIONS} from '../database/migrations';
import {putRecords} from '../database/records';
import {Cart, hasHeldPrices} from './Cart';
import {useOverlays} from './overlays';

const product = {...PRODUCT_DEFAULTS, id: 'oil', name: 'Olive oil', salePrice: 1000, changeSeq: 1};

let database;
let cart;

function cacheRecord(collection, record) {
  return database.transact(transaction => putRecords(transaction, collection, [{changeSeq: 1, ...record}]));
}

async function updateFirstLine(changes) {
  cart.updateLine(cart.getDraft().lines[0].key, changes);
  await cart.setCustomer(cart.getDraft().customerId);
}

beforeEach(async () => {
  database = await Database.open(createMemorySqlite(), 'test', BUSINESS_MIGRATIONS);
  await cacheRecord('products', product);
  cart = new Cart(database);
  await cart.addProduct({product, packId: null});
});

test('products added at the same time join one line', async () => {
  await Promise.all([cart.addProduct({product, packId: null}, 0.1), cart.addProduct({product, packId: null}, 0.2)]);
  expect(cart.getPayloadLines()).toMatchObject([{qty: 1.3}]);
});

test('a line with another price is not added to', async () => {
  await updateFirstLine({priceOverride: 800});
  await cart.addProduct({product, packId: null});
  expect(cart.getPayloadLines()).toMatchObject([{unitPrice: 800}, {unitPrice: 1000}]);
});

test('a percentage discount follows the quantity', async () => {
  await updateFirstLine({discount: {kind: 'percent', value: 1000}, qty: 3});
  expect(cart.getPayloadLines()).toMatchObject([{discount: 300}]);
});

test('a discount never exceeds the value of a reduced quantity', async () => {
  await updateFirstLine({discount: {kind: 'money', value: 900}, qty: 0.5});
  expect(cart.store.getState().totals.total).toBe(0);
});

test('choosing a customer reprices the lines', async () => {
  await cacheRecord('priceLists', {id: 'trade', name: 'Trade', discountBp: 1000});
  await cacheRecord('customers', {id: 'cafe', name: 'Café', phone: null, email: null, priceListId: 'trade'});
  await cart.setCustomer('cafe');
  expect(cart.getPayloadLines()).toMatchObject([{unitPrice: 900}]);
});

test('line 201 is refused with a message', async () => {
  for (const index of range(200)) {
    await cart.addProduct({product: {...product, id: `other-${index}`}, packId: null});
  }
  expect([cart.getPayloadLines().length, useOverlays.getState().toast.message]).toEqual([
    200,
    expect.stringContaining('up to 200 lines'),
  ]);
});

test('a change that passes the total limit leaves the cart as it was', async () => {
  await updateFirstLine({priceOverride: 1e11, qty: 11});
  expect(cart.getPayloadLines()).toMatchObject([{qty: 1, unitPrice: 1000}]);
});

test('removing the last line of a resumed cart releases its held sale', async () => {
  const lines = cart.store.getState().lines.map(line => line.salesLine);
  await cart.loadDocument({id: 'held', kind: 'heldSale', customerId: null, lines}, {keepsPrices: true});
  await updateFirstLine({qty: 0});
  expect(cart.getDraft().heldSaleId).toBeNull();
});

describe('a resumed cart', () => {
  function resumeCart(unitPrice) {
    const lines = [{productId: 'oil', packId: null, unitCount: 1, qty: 2, unitPrice, discount: 50}];
    return cart.loadDocument({id: 'held', kind: 'heldSale', customerId: null, lines}, {keepsPrices: true});
  }

  test.each([
    [900, true],
    [1000, false],
  ])('with unitPrice %d has hasHeldPrices %s', async (unitPrice, expected) => {
    await resumeCart(unitPrice);
    expect(hasHeldPrices(cart.store.getState())).toBe(expected);
  });

  test('keeps its discounts and its held sale when it takes the current prices', async () => {
    await resumeCart(900);
    await cart.applyCurrentPrices();
    expect([cart.getPayloadLines(), cart.getDraft().heldSaleId]).toMatchObject([
      [{qty: 2, unitPrice: 1000, discount: 50}],
      'held',
    ]);
  });
});

describe('a line of 2 cases of 12', () => {
  const pack = {id: 'case', name: 'Case', unitCount: 12, salePrice: 10_000, barcode: null};
  const order = {
    kind: 'order',
    customerId: null,
    lines: [{productId: 'oil', packId: 'case', unitCount: 12, qty: 2, unitPrice: 10_000, discount: 0}],
  };

  test('loads as 24 units at the unit price once the case holds 24', async () => {
    await cacheRecord('products', {...product, packs: [{...pack, unitCount: 24, salePrice: 20_000}], changeSeq: 2});
    await cart.loadDocument(order, {keepsPrices: true});
    expect(cart.getPayloadLines()).toEqual([{productId: 'oil', qty: 24, unitPrice: 1000, discount: 0, taxRateBp: 0}]);
  });

  test('becomes 24 units when the case is removed while the cart is open', async () => {
    await cacheRecord('products', {...product, packs: [pack], changeSeq: 2});
    await cart.loadDocument(order, {keepsPrices: true});
    await cacheRecord('products', {...product, changeSeq: 3});
    await cart.setCustomer(null);
    expect(cart.getPayloadLines()).toMatchObject([{qty: 24, unitPrice: 1000}]);
  });
});
