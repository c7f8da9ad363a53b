import {COST_SCALE, getPricesId, PRODUCT_DEFAULTS} from '@cratewell/domain';

import {createMemorySqlite} from '../../dev/support/HeadlessDevice';
import {Database} from './Database';
import {BUSINESS_MIGRATIONS} from './migrations';
import {getPriceListTotals, listPriceListSummaries, readPriceRowPage} from './priceLists';
import {putRecords} from './records';

const CASE = {id: 'case', name: 'Case', unitCount: 12, salePrice: 1000, barcode: null};

const FIRST_PAGE = {limit: 50, offset: 0};
const TRADE = {id: 'trade', discountBp: 0};
const UNIT_BREAK = {packId: null, minQty: 1, unitPrice: 90};

let database;

function putRecord(collection, record) {
  return database.transact(transaction => putRecords(transaction, collection, [{changeSeq: 1, ...record}]));
}

function putPrices(priceBreaks, {priceListId = 'trade', productId = 'oil'} = {}) {
  return putRecord('prices', {id: getPricesId(priceListId, productId), priceListId, productId, priceBreaks});
}

async function putPricedProduct(id, name) {
  await putRecord('products', {...PRODUCT_DEFAULTS, id, name, salePrice: 100});
  await putPrices([UNIT_BREAK], {productId: id});
}

async function listPrices(terms, filter = {}) {
  const {rows} = await readPriceRowPage(database, terms, filter, FIRST_PAGE);
  return rows.map(row => [row.pack?.id ?? row.product.id, row.unitPrice]);
}

async function listBelowCostPrices(discountBp) {
  const terms = {...TRADE, discountBp};
  const {belowCostProductIds} = await getPriceListTotals(database, terms);
  return listPrices(terms, {belowCostProductIds});
}

beforeEach(async () => {
  database = await Database.open(createMemorySqlite(), 'test', BUSINESS_MIGRATIONS);
  await putRecord('products', {...PRODUCT_DEFAULTS, id: 'oil', name: 'Oil', salePrice: 100, packs: [CASE]});
  await putRecord('productCosts', {id: 'oil', avgCostScaled: 75 * COST_SCALE});
});

afterEach(() => database.close());

test('a percentage that leaves a pack exactly at cost takes nothing below it', async () => {
  expect(await listBelowCostPrices(1000)).toEqual([]);
});

test('a percentage that takes only the pack below cost lists the pack', async () => {
  expect(await listBelowCostPrices(1100)).toEqual([['case', 890]]);
});

test('a lowered standard price without packs is compared with the cost', async () => {
  await putRecord('products', {...PRODUCT_DEFAULTS, id: 'oil', name: 'Oil', salePrice: 80, changeSeq: 2});
  expect(await listBelowCostPrices(1000)).toEqual([['oil', 72]]);
});

test('a price from quantity 1 replaces a percentage that is below cost', async () => {
  await putPrices([{packId: 'case', minQty: 1, unitPrice: 950}]);
  expect(await listBelowCostPrices(1100)).toEqual([]);
});

test('each break is compared with the cost', async () => {
  await putPrices([UNIT_BREAK, {packId: null, minQty: 50, unitPrice: 70}]);
  expect(await listBelowCostPrices(0)).toEqual([['oil', 70]]);
});

test('breaks are listed by quantity', async () => {
  await putPrices([{packId: null, minQty: 50, unitPrice: 70}, UNIT_BREAK]);
  expect(await listPrices(TRADE)).toEqual([
    ['oil', 90],
    ['oil', 70],
  ]);
});

test('the breaks of a deleted pack are not listed', async () => {
  await putPrices([{packId: 'pallet', minQty: 1, unitPrice: 9000}]);
  expect(await listPrices(TRADE)).toEqual([]);
});

test('the breaks of another list are not listed', async () => {
  await putPrices([UNIT_BREAK], {priceListId: 'schools'});
  expect(await listPrices(TRADE)).toEqual([]);
});

test('a search lists the prices of the matching products', async () => {
  await putPrices([UNIT_BREAK]);
  await putPricedProduct('rice', 'Basmati rice');
  expect(await listPrices(TRADE, {text: 'basm'})).toEqual([['rice', 90]]);
});

test('a page holds `limit` products in the order of their names', async () => {
  await putPrices([UNIT_BREAK]);
  await putPricedProduct('rice', 'Basmati rice');
  expect(await readPriceRowPage(database, TRADE, {}, {limit: 1, offset: 0})).toMatchObject({
    rows: [{product: {id: 'rice'}}],
    nextOffset: 1,
  });
});

test('a page whose products have no prices left is skipped', async () => {
  await putPrices([]);
  await putPricedProduct('tea', 'Tea');
  expect(await readPriceRowPage(database, TRADE, {}, {limit: 1, offset: 0})).toMatchObject({
    rows: [{product: {id: 'tea'}}],
    nextOffset: 2,
  });
});

test('the totals count a percentage price below cost, but not as a break', async () => {
  await putPrices([UNIT_BREAK]);
  expect(await getPriceListTotals(database, {...TRADE, discountBp: 1100})).toEqual({
    priceBreakCount: 1,
    belowCostCount: 1,
    belowCostProductIds: ['oil'],
  });
});

test.each([
  [[], 0],
  [[UNIT_BREAK], 1],
])('the breaks %j give a product count of %i', async (priceBreaks, productCount) => {
  await putRecord('priceLists', {id: 'trade', name: 'Trade', discountBp: 0});
  await putPrices(priceBreaks);
  expect(await listPriceListSummaries(database)).toMatchObject([{productCount}]);
});
