import {PRODUCT_DEFAULTS} from '@cratewell/domain';

import {createMemorySqlite} from '../../dev/support/HeadlessDevice';
import {Database} from './Database';
import {BUSINESS_MIGRATIONS} from './migrations';
import {putRecords} from './records';
import {searchRecords} from './search';

test('a product cached by schema version 1 is found by its name together with its SKU', async () => {
  const sqlite = createMemorySqlite();
  const oldDatabase = await Database.open(sqlite, 'test', BUSINESS_MIGRATIONS.slice(0, 1));
  const product = {...PRODUCT_DEFAULTS, id: 'oil', changeSeq: 1, sku: 'GRO-7', name: 'Olive oil'};
  await oldDatabase.transact(transaction => putRecords(transaction, 'products', [product]));
  await oldDatabase.query("UPDATE records SET sort_key = 'olive oil'");
  await oldDatabase.close();

  const database = await Database.open(sqlite, 'test', BUSINESS_MIGRATIONS);

  expect(await searchRecords(database, 'products', {text: 'olive gro'}, {limit: 50, offset: 0})).toEqual([product]);
});
