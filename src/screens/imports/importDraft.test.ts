import {utils, write} from 'xlsx';

import {MAIN_WAREHOUSE, planFile} from '../../../test/support/importFixtures';
import {Formatter} from '../../format/Formatter';
import {describeRow} from './describeRow';
import {assignColumn, getMappingErrorMessage, readDraft} from './importDraft';

const format = new Formatter('USD', 'UTC', 'en-US');

function readText(type, text) {
  return readDraft({type, file: {name: 'file.csv', bytes: new TextEncoder().encode(text)}}, [MAIN_WAREHOUSE], 'USD');
}

async function describeFirstRow(type, text, options) {
  const {rows} = await planFile(type, text, options);
  return describeRow(rows[0], readText(type, text), format);
}

test('assigning a field leaves out the column that held it', () => {
  expect(assignColumn([{field: 'name'}, null], 1, {field: 'name'})).toEqual([null, {field: 'name'}]);
});

test('each warehouse keeps its own stock column', () => {
  const [main, north] = ['main', 'north'].map(warehouseId => ({field: 'openingQty', warehouseId}));
  expect(assignColumn([main, null], 1, north)).toEqual([main, north]);
});

test('an incomplete mapping names the missing column', () => {
  expect(getMappingErrorMessage(readText('prices', 'SKU,Preis\nA,1'))).toContain('“Price”');
});

test('reads the chosen sheet instead of the likeliest one', () => {
  const workbook = utils.book_new(
    utils.aoa_to_sheet([
      ['SKU', 'Name'],
      ['A', 'Oil'],
    ]),
    'Current',
  );
  utils.book_append_sheet(workbook, utils.aoa_to_sheet([['SKU'], ['B']]), 'Old');
  const file = {name: 'file.xlsx', bytes: write(workbook, {type: 'buffer'})};
  expect(readDraft({type: 'products', file, sheetName: 'Old'}, [], 'USD').table.rows[0].cells).toEqual(['B']);
});

test('describes a product with the values that were parsed', async () => {
  expect(
    await describeFirstRow('products', 'SKU;Name;Price;Cost;Stock\nA;Oil;13,75;9,10;4', {
      existing: {warehouses: [MAIN_WAREHOUSE]},
    }),
  ).toEqual({
    name: 'Oil',
    facts: ['A', 'Cost $9.10', 'Stock 4'],
    amount: 1375,
  });
});

test('names a failed row from its name cell', async () => {
  expect(await describeFirstRow('products', 'SKU,Name,Price\nA,Oil,free')).toEqual({name: 'Oil', facts: []});
});

test('describes each price break of a product separately', async () => {
  const existing = {priceLists: [{id: 'trade'}], products: [{id: 'oil', sku: 'A', name: 'Oil', packs: []}]};
  const text = 'SKU,Minimum quantity,Price\nA,12,8.50\nA,24,8.00';
  expect(await describeFirstRow('prices', text, {existing, priceListId: 'trade'})).toEqual({
    name: 'Oil',
    facts: ['A', 'From 12'],
    amount: 850,
  });
});
