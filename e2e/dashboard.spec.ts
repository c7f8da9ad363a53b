import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';

import {range} from 'es-toolkit';
import {read, utils} from 'xlsx';

import {addProduct, ApiClient, buildLine, buildSale, createRequest, EmulatorBusiness} from '../test/support/fixtures';
import {expect, test} from './support/app';

let business;

test.beforeEach(async () => {
  business = await EmulatorBusiness.create();
});

function getCard(app, label) {
  return app.getButton(new RegExp(`^${label}, `));
}

function sellProduct(product, qty = 1) {
  return business.admin.post('postSale', buildSale(business, [buildLine(product, {qty})]));
}

function buildExpense(fields = {}) {
  const date = new Date().toISOString().slice(0, 10);
  return {id: randomUUID(), version: 0, date, category: 'Rent', amount: 1500, method: 'cash', ...fields};
}

test('acceptance check 9: invoices of 100.00 at cost 60.00 and an expense of 15.00 show profits of 40.00 and 25.00', async ({
  app,
}) => {
  const product = await addProduct(business, {salePrice: 1000, avgCost: 600, taxRateBp: 1500});
  await sellProduct(product, 4);
  await sellProduct(product, 6);
  await app.signIn(business.admin);
  await app.openMore('Expenses');
  await app.getButton('Add expense').first().click();
  await app.getField('Amount').fill('15');
  await app.getButton(/^Category/).click();
  await app.getRow('Packaging').click();
  await app.pressButton('Save');
  await expect(app.getRow('Packaging')).toContainText('$15.00');
  await app.pressButton('Back');

  await app.getTab('Dashboard').click();
  await app.pressButton('Today');

  await expect(getCard(app, 'Gross profit')).toContainText('$40.00');
  await expect(getCard(app, 'Net profit')).toContainText('$25.00');
});

test('the dashboard follows new sales and keeps its figures through an offline restart', async ({app}) => {
  const product = await addProduct(business);
  await app.signIn(business.admin);
  await expect(getCard(app, 'Revenue')).toContainText('$0.00');

  await sellProduct(product, 3);
  await expect(getCard(app, 'Revenue')).toContainText('$30.00');
  await app.restart({isOffline: true});

  await expect(app.getText(/Figures as of/)).toBeVisible();
  await expect(getCard(app, 'Revenue')).toContainText('$30.00');
});

test('the low-stock card opens Inventory with the same count', async ({app}) => {
  await addProduct(business, {name: 'Rice', onHand: 5, reorderLevel: 5});
  await addProduct(business, {name: 'Flour', onHand: 1, reorderLevel: 5});
  await addProduct(business, {name: 'Sugar', onHand: 6, reorderLevel: 5});
  await app.signIn(business.admin);
  await expect(getCard(app, 'Low stock')).toContainText('2 products');

  await getCard(app, 'Low stock').click();

  await expect(app.getRow('Flour')).toBeVisible();
  await expect(app.getText('2 products')).toBeVisible();
  await expect(app.getRow('Sugar')).toBeHidden();
});

test('a bar of the chart opens the invoices of its day', async ({app}) => {
  const product = await addProduct(business);
  const occurredAt = new Date(Date.now() - 24 * 60 * 60 * 1000).toISOString();
  await business.admin.post('postSale', buildSale(business, [buildLine(product)]), {offline: true, occurredAt});
  await sellProduct(product, 3);
  await app.signIn(business.admin);
  await app.pressButton('Today');
  await expect(getCard(app, 'Revenue')).toContainText('$30.00');

  await app.tapChart(0.25);
  await app.pressButton('View invoices');

  await expect(app.getRow('INV-000001')).toBeVisible();
  await expect(app.getRow('INV-000002')).toBeHidden();
});

test('an edited expense shows its new amount in the list', async ({app}) => {
  await business.admin.post('saveExpense', buildExpense());
  await app.signIn(business.admin);
  await app.openMore('Expenses');

  await app.getRow('Rent').click();
  await app.getField('Amount').fill('18.40');
  await app.pressButton('Save');

  await expect(app.getRow('Rent')).toContainText('$18.40');
});

test('a voided expense leaves the total', async ({app}) => {
  await business.admin.post('saveExpense', buildExpense({category: 'Repairs', amount: 9000}));
  await business.admin.post('saveExpense', buildExpense());
  await app.signIn(business.admin);
  await getCard(app, 'Expenses').click();
  await expect(app.getText('2 expenses')).toBeVisible();

  await app.getRow('Repairs').click();
  await app.pressButton('Void expense');
  await app.pressButton('Void expense');
  await expect(app.getText('Voided expense')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getRow('Repairs')).toContainText('Voided');
  await expect(app.getText('1 expense')).toBeVisible();
});

test('an export holds every row, beyond the pages on screen', async ({app}) => {
  await business.admin.postAll(range(120).map(() => createRequest('saveExpense', buildExpense())));
  await app.signIn(business.admin);
  await app.openMore('Expenses');

  const download = app.page.waitForEvent('download');
  await app.chooseMenuItem('Export', 'Export spreadsheet');

  const workbook = read(await readFile(await (await download).path()));
  expect(utils.sheet_to_json(workbook.Sheets[workbook.SheetNames[0]])).toHaveLength(120);
});

test('a price that another API client changes shows on the open POS', async ({app}) => {
  const {id, version, sku, name, unit, taxRateBp, reorderLevel, active} = await addProduct(business);
  await app.signIn(await business.addMember('cashier'));
  await expect(app.getRow(name)).toContainText('$10.00');

  const webClient = await ApiClient.signIn(business.admin.email);
  await webClient.call('postOp', {
    op: 'saveProduct',
    clientOpId: randomUUID(),
    payload: {id, version, sku, name, unit, taxRateBp, reorderLevel, active, salePrice: 1250},
  });

  await expect(app.getRow(name)).toContainText('$12.50');
});
