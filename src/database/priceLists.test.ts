import {COST_SCALE, getPricesId, PRODUCT_DEFAULTS} from '@cratewell/domain';

import {createMemorySqlite} from '../../dev/support/HeadlessDevice';
import {Database} from './Database';
import {BUSINESS_MIGRATIONS} from './migrations';
import {isBelowCost, listPriceListSummaries, listPriceRows} from './priceLists';
import {putRecords} from './records';

const CASE = {id: 'case', name: 'Case', unitCount: 12, salePrice: 1000, barcode: null};

let database;

function putRecord(collection, record) {
  return database.transact(transaction => putRecords(transaction, collection, [{changeSeq: 1, ...record}]));
}

function putPrices(priceBreaks, priceListId = 'trade') {
  return putRecord('prices', {id: getPricesId(priceListId, 'oil'), priceListId, productId: 'oil', priceBreaks});
}

async function listPrices(discountBp) {
  const rows = await listPriceRows(database, {id: 'trade', discountBp});
  return rows.map(row => [row.pack?.id ?? 'unit', row.unitPrice, isBelowCost(row)]);
}

beforeEach(async () => {
  database = await Database.open(createMemorySqlite(), 'test', BUSINESS_MIGRATIONS);
  await putRecord('products', {...PRODUCT_DEFAULTS, id: 'oil', name: 'Oil', salePrice: 100, packs: [CASE]});
  await putRecord('productCosts', {id: 'oil', avgCostScaled: 75 * COST_SCALE});
});

afterEach(() => database.close());

test('a percentage that leaves a pack exactly at cost lists nothing', async () => {
  expect(await listPrices(1000)).toEqual([]);
});

test('a percentage that takes only the pack below cost lists the pack', async () => {
  expect(await listPrices(1100)).toEqual([['case', 890, true]]);
});

test('a price from quantity 1 replaces a percentage that is below cost', async () => {
  await putPrices([{packId: 'case', minQty: 1, unitPrice: 950}]);
  expect(await listPrices(1100)).toEqual([['case', 950, false]]);
});

test('breaks are listed by quantity, each compared with the cost', async () => {
  await putPrices([
    {packId: null, minQty: 50, unitPrice: 70},
    {packId: null, minQty: 10, unitPrice: 90},
  ]);
  expect(await listPrices(0)).toEqual([
    ['unit', 90, false],
    ['unit', 70, true],
  ]);
});

test('the breaks of a deleted pack are not listed', async () => {
  await putPrices([{packId: 'pallet', minQty: 1, unitPrice: 9000}]);
  expect(await listPrices(0)).toEqual([]);
});

test('the breaks of another list are not listed', async () => {
  await putPrices([{packId: null, minQty: 1, unitPrice: 90}], 'schools');
  expect(await listPrices(0)).toEqual([]);
});

test.each([
  [[], 0],
  [[{packId: null, minQty: 1, unitPrice: 90}], 1],
])('the breaks %j give a product count of %i', async (priceBreaks, productCount) => {
  await putRecord('priceLists', {id: 'trade', name: 'Trade', discountBp: 0});
  await putPrices(priceBreaks);
  expect(await listPriceListSummaries(database)).toMatchObject([{productCount}]);
});
