import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';

import {getCashVariance, getExpectedCash} from '@cratewell/domain';

import {addCustomer, addProduct, buildLine, buildSale, EmulatorBusiness, getStockLevel} from '../test/support/fixtures';
import {expect, test} from './support/app';
import {chooseFile} from './support/imports';

const CASE = {id: 'case', name: 'Case', unitCount: 12, salePrice: 1000, barcode: '14006381333938'};
const CASE_BREAK = {packId: CASE.id, minQty: 3, unitPrice: 800};

let business;
let product;

test.beforeEach(async () => {
  business = await EmulatorBusiness.create();
  product = await addProduct(business, {
    name: 'Chopped tomatoes',
    category: 'Tinned',
    salePrice: 100,
    avgCost: 60,
    onHand: 200,
    packs: [CASE],
  });
});

async function addPriceList(name, priceBreaks) {
  const {id} = await business.admin.post('savePriceList', {id: randomUUID(), version: 0, name, discountBp: 1000});
  if (priceBreaks) {
    await business.admin.post('savePrices', {priceListId: id, productId: product.id, version: 0, priceBreaks});
  }
  return id;
}

async function readDownload(app, startDownload) {
  const download = app.page.waitForEvent('download');
  await startDownload();
  return readFile(await (await download).path());
}

async function closeShift(app, countedCash) {
  await app.pressButton('Close shift');
  await app.getField('Counted cash').fill(countedCash);
  await app.pressButton('Close shift');
  await app.pressButton('Confirm count');
}

/** Expects the row of the first figure called `label` to hold `amount`. */
function expectFigure(app, label, amount) {
  return expect(app.getText(label).locator('..')).toHaveText(`${label}${amount}`);
}

test('after a shift worked offline, the server has the stock, balance and totals that the device showed', async ({
  app,
}) => {
  const cashier = await business.addMember('cashier');
  const customer = await addCustomer(business, {
    creditLimit: 50_000,
    priceListId: await addPriceList('Trade', [CASE_BREAK]),
  });
  const olderSale = buildSale(business, [buildLine(product, {qty: 50})], {customerId: customer.id, method: 'account'});
  await business.admin.post('postSale', olderSale);
  await app.signIn(cashier);
  await app.setOffline(true);

  await app.openMore('Shifts');
  await app.pressButton('Open shift');
  await app.getField('Opening float').fill('50');
  await app.pressButton('Open shift');
  await expect(app.getText('0 sales')).toBeVisible();
  await app.pressButton('Back');

  await app.getTab('POS').click();
  await app.scanCode(`3*${CASE.barcode}`);
  await app.openCart();
  await app.chooseCustomer(customer.name);
  await app.pressButton('Charge $24.00');
  await app.pressButton('On account');
  await app.pressButton('Complete sale');
  await app.pressButton('New sale');
  await expect(app.getText('114 in stock')).toBeVisible();

  await app.getTab('Customers').click();
  await app.getRow(customer.name).click();
  await app.pressButton('Record payment');
  await app.getField('Amount').fill('50');
  await app.pressButton('Record $50.00');
  await expect(app.getText('Balance').locator('..')).toContainText('$24.00');
  await app.pressButton('Back');

  await app.getTab('POS').click();
  await app.pressButton('Shift');
  await closeShift(app, '99.50');
  await expect(app.getText('$0.50 short')).toBeVisible();
  await expectFigure(app, 'On account', '$24.00');
  await expectFigure(app, 'Cash collected', '$50.00');
  await expectFigure(app, 'Expected', '$100.00');
  expect(await business.listRecords('shifts')).toEqual([]);

  await app.setOffline(false);
  await expect(app.getText(/^Includes changes on this device/)).toBeHidden();

  await expectFigure(app, 'Expected', '$100.00');
  const [shift] = await business.listRecords('shifts');
  expect(shift.totals).toMatchObject({saleCount: 1, sales: {account: 2400}, collections: {cash: 5000}});
  expect([getExpectedCash(shift), getCashVariance(shift)]).toEqual([10_000, -50]);
  expect((await getStockLevel(business, product)).onHand).toBe(114);
  expect((await business.getRecord('customers', customer.id)).balance).toBe(2400);
  expect((await business.getRecord('salesDocs', olderSale.id)).status).toBe('paid');
});

test('a cash payment and a cash refund taken online count in the open shift’s drawer', async ({app}) => {
  const customer = await addCustomer(business, {creditLimit: 50_000});
  const lines = [buildLine(product, {qty: 30})];
  await business.admin.post('postSale', buildSale(business, lines, {customerId: customer.id, method: 'account'}));
  await business.admin.post('openShift', {id: randomUUID(), warehouseId: business.warehouseId, openingFloat: 5000});
  await app.signIn(business.admin);
  await app.getTab('Sales').click();
  await app.getRow('INV-000001').click();

  await app.pressButton('Record payment');
  await app.pressButton('Record $30.00');
  // The toast has the second wording when the response takes longer than the online attempt.
  await expect(app.getText(/^\$30\.00 (recorded|saved on this device)\./)).toBeVisible();
  await expect.poll(async () => (await business.getRecord('customers', customer.id)).balance).toBe(0);
  await app.pressButton('Return items');
  await app.pressButton(`One more ${product.name}`);
  await app.pressButton('Cash');
  await app.pressButton('Credit $1.00');
  await app.pressButton('Post return');

  await expect(app.getText('Refunded by cash')).toBeVisible();
  const [shift] = await business.listRecords('shifts');
  expect(shift.totals).toMatchObject({collections: {cash: 3000}, refunds: {cash: 100}});
});

test('a manager closes a cashier’s shift and shares its report', async ({app}) => {
  const cashier = await business.addMember('cashier', {name: 'Luis Ortega'});
  const shiftId = randomUUID();
  await cashier.post('openShift', {id: shiftId, warehouseId: business.warehouseId, openingFloat: 5000});
  await cashier.post('postSale', buildSale(business, [buildLine(product, {qty: 75})], {shiftId}));
  await app.signIn(business.admin);
  await app.openMore('Shifts');
  await app.getRow('Luis Ortega').click();

  await closeShift(app, '125');

  await expect(app.getText('Balanced')).toBeVisible();
  const report = String(await readDownload(app, () => app.pressButton('Share PDF')));
  expect(report).toMatch(/Closed by[^]*Expected[^]*\$125\.00/);
});

test('a manager creates a list and is warned of a case price below cost', async ({app}) => {
  await app.signIn(business.admin);
  await app.openMore('Price lists');
  await app.getButton('Add price list').first().click();
  await app.getField('Name').fill('Trade');
  await app.pressButton('Save');
  await app.getButton('Add price').first().click();
  await app.getRow(product.name).click();

  await app.getButton('Set a price').last().click();
  await app.getField('From quantity').fill('10');
  await app.getField('Price').fill('7');
  await expect(app.getText('Below the cost of $7.20')).toBeVisible();
  await app.pressButton('Save');

  await expect(app.getText('1 price is below cost.')).toBeVisible();
  expect(await business.listRecords('prices')).toMatchObject([
    {priceBreaks: [{packId: 'case', minQty: 10, unitPrice: 700}]},
  ]);
});

test('the export of one price list imports into another', async ({app}) => {
  const priceBreaks = [{packId: null, minQty: 1, unitPrice: 95}, CASE_BREAK];
  await addPriceList('Trade', priceBreaks);
  const priceListId = await addPriceList('Schools');
  await app.signIn(business.admin);
  await app.openMore('Price lists');
  await app.getRow('Trade').click();
  await expect(app.getText('2 prices')).toBeVisible();
  const spreadsheet = await readDownload(app, () => app.chooseMenuItem('More actions', 'Export spreadsheet'));
  await app.pressButton('Back');

  await app.getRow('Schools').click();
  await app.pressButton('Import prices');
  await chooseFile(app, 'prices.xlsx', spreadsheet);
  await app.pressButton('Preview');
  await app.pressButton('Import 2 rows');

  await expect(app.getText('2 rows imported')).toBeVisible();
  expect(await business.listRecords('prices')).toContainEqual(expect.objectContaining({priceListId, priceBreaks}));
});

test('repricing a category applies the previewed prices once, although a response is lost', async ({app}) => {
  await app.signIn(business.admin);
  await app.openMore('Price lists');
  await app.pressButton('Reprice');
  await app.getButton(/^Category/).click();
  await app.getRow('Tinned').click();
  await app.getField('Percentage').fill('5');
  await expect(app.getText('$10.50')).toBeVisible();
  await app.loseNextResponse();

  await app.pressButton('Reprice 1 product');
  await app.pressButton('Change prices');
  await app.pressButton('Finish repricing');

  await expect(app.getText('1 product repriced')).toBeVisible();
  expect(await business.getRecord('products', product.id)).toMatchObject({salePrice: 105, packs: [{salePrice: 1050}]});
});
