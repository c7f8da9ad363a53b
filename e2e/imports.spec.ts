import {readFile} from 'node:fs/promises';

import {readImportFile} from '@cratewell/domain';
import {utils, write} from 'xlsx';

import {EmulatorBusiness} from '../test/support/fixtures';
import {expect, test} from './support/app';
import {chooseFile, matchColumn} from './support/imports';

async function openImport(app) {
  const business = await EmulatorBusiness.create();
  await app.signIn(business.admin);
  await app.openMore('Import');
  return business;
}

test('imports with a corrected column, and returns the failed row as a file', async ({app, page}) => {
  const business = await openImport(app);
  const rows = [
    'SKU;Name;Preis;Cost;Stock;Barcode',
    'OIL;Olive oil;13,75;9,00;10;00123',
    'RICE;Rice;2,10;1,50;4;4.00638E+12',
  ];

  await chooseFile(app, 'products.csv', rows.join('\n'));
  await matchColumn(app, 'Preis', 'Price');
  await app.pressButton('Preview');
  await expect(app.getText('$90.00')).toBeVisible();
  expect(await business.listRecords('products')).toEqual([]);
  await app.pressButton('Import 1 row');
  await expect(app.getText('1 row imported')).toBeVisible();
  const download = page.waitForEvent('download');
  await app.pressButton('Get failed rows');

  const [sheet] = readImportFile({name: 'failed.xlsx', bytes: await readFile(await (await download).path())});
  expect(sheet.rows[1].slice(0, 2)).toEqual([expect.stringContaining('Row 3. Column “Barcode”'), 'RICE']);
  expect(await business.listRecords('products')).toMatchObject([{sku: 'OIL', salePrice: 1375, barcode: '00123'}]);
});

test('asks about columns whose headers may mean something else', async ({app}) => {
  await openImport(app);
  await chooseFile(app, 'products.csv', 'SKU,Name,Price (trade),Cost (case)\nOIL,Olive oil,13.75,96.00');
  await expect(app.getButton('Preview')).toBeDisabled();

  await matchColumn(app, 'Price (trade)', 'Price');
  await matchColumn(app, 'Cost (case)', 'Left out');
  await app.pressButton('Preview');

  await expect(app.getRow('Olive oil')).toContainText('$13.75');
});

test('the template has the headers of the chosen type', async ({app, page}) => {
  await openImport(app);
  await page.getByRole('radio', {name: 'Suppliers'}).click();
  const download = page.waitForEvent('download');

  await app.pressButton('Get a template');

  const [sheet] = readImportFile({name: 'template.xlsx', bytes: await readFile(await (await download).path())});
  expect(sheet.rows[0]).toEqual(expect.arrayContaining(['Name', 'Phone', 'Email']));
});

test('reads a file again with the separator or the sheet that the user picks', async ({app}) => {
  await openImport(app);
  await chooseFile(app, 'products.csv', 'SKU|Name, unit, category\nOIL|Oil, 5 L, Oils');
  await app.pressButton('Separator: automatic');
  await app.getRow('Bars').click();
  await expect(app.getRow('Name, unit, category')).toContainText('Oil, 5 L, Oils');

  const workbook = utils.book_new();
  for (const name of ['Spring', 'Autumn']) {
    utils.book_append_sheet(workbook, utils.json_to_sheet([{SKU: 'OIL', Name: `${name} oil`, Price: 5}]), name);
  }
  await app.pressButton('Other file');
  await chooseFile(app, 'products.xlsx', write(workbook, {type: 'buffer', bookType: 'xlsx'}));
  await app.pressButton('Sheet: Spring');
  await app.getRow('Sheet: Autumn').click();
  await expect(app.getRow('Name')).toContainText('Autumn oil');
});

test('resumes after a lost response without repeating a balance', async ({app, page}) => {
  const business = await openImport(app);
  await page.getByRole('radio', {name: 'Customers'}).click();
  await chooseFile(app, 'customers.csv', 'Name,Opening balance\nCorner Deli,120.50');
  await app.pressButton('Preview');
  await app.loseNextResponse();

  await app.pressButton('Import 1 row');
  await expect(app.getText('Import paused')).toBeVisible();
  await app.setOffline(true);
  await app.setOffline(false);

  await expect(app.getText('1 row imported')).toBeVisible();
  expect(await business.listRecords('customers')).toMatchObject([{name: 'Corner Deli', balance: 12050}]);
});
