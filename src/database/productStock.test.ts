import {getAvailableQty, getStockLevelId, isLowStock, PRODUCT_DEFAULTS} from '@cratewell/domain';
import {range, sumBy} from 'es-toolkit';
import fc from 'fast-check';

import {createMemorySqlite} from '../../dev/support/HeadlessDevice';
import {createStockEffect} from '../sync/plans/plan';
import {restrictCache} from './cache';
import {Database} from './Database';
import {insertEffects} from './effects';
import {BUSINESS_MIGRATIONS} from './migrations';
import {getProductTotals, listProductStock} from './productStock';
import {acknowledgeEntries, deleteEntry} from './queueOutcomes';
import {putRecords} from './records';

const ALL_ROWS = {limit: 10_000, offset: 0};

let database;

async function openDatabase() {
  await database?.close();
  database = await Database.open(createMemorySqlite(), 'test', BUSINESS_MIGRATIONS);
  await cacheRecords('warehouses', [{id: 'main'}, {id: 'north'}]);
}

function cacheRecords(collection, records) {
  const stampedRecords = records.map(record => ({changeSeq: 1, ...record}));
  return database.transact(transaction => putRecords(transaction, collection, stampedRecords));
}

function buildProduct(id, fields = {}) {
  return {...PRODUCT_DEFAULTS, id, sku: id, name: id, reorderLevel: 5, ...fields};
}

function buildLevel(productId, warehouseId, onHand, fields = {}) {
  return {
    id: getStockLevelId(productId, warehouseId),
    productId,
    warehouseId,
    onHand,
    reserved: 0,
    onOrder: 0,
    ...fields,
  };
}

function queueChange(productId, delta) {
  return database.transact(transaction =>
    insertEffects(transaction, 'op', [createStockEffect(productId, 'main', delta)]),
  );
}

async function listIds(filter, page = ALL_ROWS) {
  return (await listProductStock(database, filter, page)).map(({product}) => product.id);
}

beforeEach(openDatabase);

test('sums stock over all warehouses', async () => {
  await cacheRecords('products', [buildProduct('oil')]);
  await cacheRecords('stockLevels', [
    buildLevel('oil', 'main', 10, {reserved: 2}),
    buildLevel('oil', 'north', 5, {onOrder: 24}),
  ]);
  expect(await listProductStock(database, {}, ALL_ROWS)).toMatchObject([
    {stock: {onHand: 15, reserved: 2, onOrder: 24}},
  ]);
});

test('combines search words with a category', async () => {
  await cacheRecords('products', [
    buildProduct('a', {name: 'Olive oil', category: 'Oils'}),
    buildProduct('b', {name: 'Olives in oil', category: 'Tinned'}),
    buildProduct('c', {name: 'Sesame oil', category: 'Oils'}),
  ]);
  expect(await listIds({text: 'OIL oli', category: 'Oils'})).toEqual(['a']);
});

test('a search leaves out a product of another category that has the same name and SKU words', async () => {
  await cacheRecords('products', [
    buildProduct('a', {name: 'Olive oil 1', sku: 'OIL-1', category: 'Oils'}),
    buildProduct('b', {name: 'Olive oil 1', sku: 'OLIVE-1', category: 'Tinned'}),
  ]);
  expect(await listIds({text: 'olive', category: 'Oils'})).toEqual(['a']);
});

test('pages by name through a search word that most products have', async () => {
  await cacheRecords(
    'products',
    range(7100).map(index => buildProduct(`p${index}`, {name: `Rice ${9999 - index}`})),
  );
  expect(await listIds({text: 'ric'}, {limit: 2, offset: 1})).toEqual(['p7098', 'p7097']);
});

describe('the low-stock filter', () => {
  const LOW_IN_MAIN = {isLowStockOnly: true, warehouseId: 'main'};

  beforeEach(async () => {
    await cacheRecords('products', [buildProduct('oil')]);
    await cacheRecords('stockLevels', [buildLevel('oil', 'main', 10)]);
  });

  test('includes a product that the warehouse never had', async () => {
    expect(await listIds({isLowStockOnly: true, warehouseId: 'north'})).toEqual(['oil']);
  });

  test('follows a new reorder level', async () => {
    await cacheRecords('products', [buildProduct('oil', {reorderLevel: 10, changeSeq: 2})]);
    expect(await listIds(LOW_IN_MAIN)).toEqual(['oil']);
  });

  test('counts a queued sale', async () => {
    await queueChange('oil', -5);
    expect(await listIds(LOW_IN_MAIN)).toEqual(['oil']);
  });

  test('forgets a discarded sale', async () => {
    await queueChange('oil', -5);
    await database.transact(transaction => deleteEntry(transaction, 'op'));
    expect(await listIds(LOW_IN_MAIN)).toEqual([]);
  });

  test('does not count a sale twice once its level has synced', async () => {
    await queueChange('oil', -3);
    await database.transact(transaction =>
      acknowledgeEntries(transaction, [{clientOpId: 'op', id: 'sale', changeSeq: 2}]),
    );
    await cacheRecords('stockLevels', [buildLevel('oil', 'main', 7, {changeSeq: 2})]);
    expect(await listIds(LOW_IN_MAIN)).toEqual([]);
  });
});

test('keeps no stock value for a role that may not see cost', async () => {
  await cacheRecords('products', [buildProduct('oil')]);
  await cacheRecords('productCosts', [{id: 'oil', avgCost: 600, avgCostScaled: 6_000_000}]);
  await cacheRecords('stockLevels', [buildLevel('oil', 'main', 10)]);
  await database.transact(transaction => restrictCache(transaction, {userId: 'luis', role: 'cashier'}));
  expect(await getProductTotals(database, {})).toEqual({productCount: 1, stockValue: 0});
});

test('agrees with the domain rules, in whichever order the collections sync', async () => {
  const qty = fc.integer({min: -2000, max: 12_000}).map(thousandths => thousandths / 1000);
  const item = fc.record({
    active: fc.boolean(),
    main: qty,
    north: qty,
    reserved: qty,
    avgCostScaled: fc.nat(9_000_000),
  });
  const order = fc.shuffledSubarray(['products', 'productCosts', 'stockLevels'], {minLength: 3});
  const property = fc.asyncProperty(
    fc.array(item, {minLength: 5}),
    order,
    fc.constantFrom(null, 'main', 'north'),
    async (items, collections, warehouseId) => {
      await openDatabase();
      const records = {
        products: items.map(({active}, index) => buildProduct(`p${index}`, {active})),
        productCosts: items.map(({avgCostScaled}, index) => ({id: `p${index}`, avgCostScaled})),
        stockLevels: items.flatMap(({main, north, reserved}, index) => [
          buildLevel(`p${index}`, 'main', main, {reserved}),
          buildLevel(`p${index}`, 'north', north),
        ]),
      };
      for (const collection of collections) {
        await cacheRecords(collection, records[collection]);
      }
      const rows = await listProductStock(database, {warehouseId}, ALL_ROWS);
      const lowRows = rows.filter(({product, stock}) => isLowStock(product, getAvailableQty(stock)));
      expect(await listProductStock(database, {warehouseId, isLowStockOnly: true}, ALL_ROWS)).toEqual(lowRows);
      expect((await getProductTotals(database, {warehouseId})).stockValue).toBe(sumBy(rows, row => row.stockValue));
    },
  );
  await fc.assert(property, {seed: 3, numRuns: 12});
});
