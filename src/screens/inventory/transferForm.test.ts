import {PRODUCT_DEFAULTS} from '@cratewell/domain';

import {createMemorySqlite} from '../../../dev/support/HeadlessDevice';
import {Database} from '../../database/Database';
import {BUSINESS_MIGRATIONS} from '../../database/migrations';
import {putRecords} from '../../database/records';
import {loadTransferDraft} from './transferForm';

const CASE = {id: 'case', name: 'Case', unitCount: 12, barcode: null};
const CASE_LINE = {productId: 'oil', packId: 'case', unitCount: 12, qty: 2};
const UNIT_LINE = {productId: 'oil', packId: null, unitCount: 1, qty: 5};

async function loadLines(lines, currentPacks) {
  const database = await Database.open(createMemorySqlite(), 'test', BUSINESS_MIGRATIONS);
  const product = {...PRODUCT_DEFAULTS, id: 'oil', sku: 'OIL-1', name: 'Olive oil', changeSeq: 1, packs: currentPacks};
  await database.transact(transaction => putRecords(transaction, 'products', [product]));
  const values = await loadTransferDraft(database, {lines});
  await database.close();
  return values.lines;
}

test('stored lines keep their order and packs', async () => {
  expect(await loadLines([CASE_LINE, UNIT_LINE], [CASE])).toMatchObject([
    {packId: 'case', qty: 2},
    {packId: null, qty: 5},
  ]);
});

test('a line of a removed pack is merged into the single units', async () => {
  expect(await loadLines([CASE_LINE, UNIT_LINE], [])).toMatchObject([{packId: null, qty: 29}]);
});

test('a line of a resized pack keeps its number of units', async () => {
  expect(await loadLines([CASE_LINE], [{...CASE, unitCount: 6}])).toMatchObject([{packId: null, qty: 24}]);
});
