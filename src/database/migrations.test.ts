import {COST_SCALE, PRODUCT_DEFAULTS} from '@cratewell/domain';

import {createMemorySqlite} from '../../dev/support/HeadlessDevice';
import {Database} from './Database';
import {BUSINESS_MIGRATIONS} from './migrations';
import {getPriceListTotals} from './priceLists';
import {listProducts} from './productStock';
import {putRecords} from './records';
import {searchRecords} from './search';

const FIRST_PAGE = {limit: 50, offset: 0};

test('a product cached by schema version 1 is found by its name together with its SKU', async () => {
  const sqlite = createMemorySqlite();
  const oldDatabase = await Database.open(sqlite, 'test', BUSINESS_MIGRATIONS.slice(0, 1));
  const product = {...PRODUCT_DEFAULTS, id: 'oil', changeSeq: 1, sku: 'GRO-7', name: 'Olive oil'};
  await oldDatabase.transact(transaction => putRecords(transaction, 'products', [product]));
  await oldDatabase.query("UPDATE records SET sort_key = 'olive oil'");
  await oldDatabase.close();

  const database = await Database.open(sqlite, 'test', BUSINESS_MIGRATIONS);

  expect(await searchRecords(database, 'products', {text: 'olive gro'}, FIRST_PAGE)).toEqual([product]);
});

test.each([
  ['after punctuation', 'sirloin cut'],
  ['in its SKU and inside another word of its name', 'sirloin tea'],
])('a product cached by schema version 3 is found by a word %s', async (_, text) => {
  const sqlite = createMemorySqlite();
  const oldDatabase = await Database.open(sqlite, 'test', BUSINESS_MIGRATIONS.slice(0, 3));
  const product = {...PRODUCT_DEFAULTS, id: 'steak', changeSeq: 1, sku: 'TEA-7', name: 'Sirloin steak, thick-cut'};
  await oldDatabase.transact(transaction => putRecords(transaction, 'products', [product]));
  await oldDatabase.query('UPDATE records SET sort_key = ?', ['sirloin steak, thick-cut\n7']);
  await oldDatabase.close();

  const database = await Database.open(sqlite, 'test', BUSINESS_MIGRATIONS);

  expect(await searchRecords(database, 'products', {text}, FIRST_PAGE)).toEqual([product]);
  expect(await listProducts(database, {text}, FIRST_PAGE)).toEqual([product]);
});

test('a pack cached by schema version 4 is counted when a price list takes it below cost', async () => {
  const sqlite = createMemorySqlite();
  const oldDatabase = await Database.open(sqlite, 'test', BUSINESS_MIGRATIONS.slice(0, 4));
  const pack = {id: 'case', name: 'Case', unitCount: 12, salePrice: 1000, barcode: null};
  const product = {
    ...PRODUCT_DEFAULTS,
    id: 'oil',
    changeSeq: 1,
    sku: 'OIL',
    name: 'Oil',
    salePrice: 100,
    packs: [pack],
  };
  await oldDatabase.transact(async transaction => {
    await putRecords(transaction, 'products', [product]);
    await putRecords(transaction, 'productCosts', [{id: 'oil', changeSeq: 1, avgCostScaled: 75 * COST_SCALE}]);
  });
  await oldDatabase.close();

  const database = await Database.open(sqlite, 'test', BUSINESS_MIGRATIONS);

  expect(await getPriceListTotals(database, {id: 'trade', discountBp: 1100})).toMatchObject({belowCostCount: 1});
});
