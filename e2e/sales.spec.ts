import {readFile} from 'node:fs/promises';

import {getAvailableQty} from '@cratewell/domain';

import {addInvoice, buildOrder} from '../functions/test/sales/salesFixtures';
import {addCustomer, addProduct, buildLine, EmulatorBusiness, getStockLevel} from '../test/support/fixtures';
import {expect, test} from './support/app';

let business;
let customer;
let product;

test.beforeEach(async () => {
  business = await EmulatorBusiness.create();
  customer = await addCustomer(business, {creditLimit: 100_000});
  product = await addProduct(business, {
    onHand: 5,
    barcode: '4006381333931',
    packs: [{id: 'case', name: 'Case', unitCount: 2, salePrice: 1800, barcode: '14006381333938'}],
  });
});

async function openSales(app, member = business.admin) {
  await app.signIn(member);
  await app.getTab('Sales').click();
}

async function writeOrder(app, scannedText) {
  await app.getButton('New order').first().click();
  await app.chooseCustomer(customer.name);
  await app.scanCode(scannedText);
  await expect(app.getField('Quantity of Olive oil')).toBeVisible();
  await app.getButton(/^Save/).click();
}

test('acceptance check 8: confirming reserves stock, and cancelling releases it', async ({app}) => {
  await openSales(app);
  await writeOrder(app, '3*4006381333931');

  await app.pressButton('Confirm');
  await expect(app.getText('Confirmed')).toBeVisible();
  expect(getAvailableQty(await getStockLevel(business, product))).toBe(2);
  await app.pressButton('Back');
  await app.getTab('POS').click();
  await expect(app.getText(/^2 (left|in stock)$/)).toBeVisible();

  await app.getTab('Sales').click();
  await app.getRow('SO-000001').click();
  await app.pressButton('Cancel order');
  await expect(app.getText('Cancel this order?')).toBeVisible();
  await app.pressButton('Cancel order');
  await expect(app.getText('Cancelled')).toBeVisible();
  expect(getAvailableQty(await getStockLevel(business, product))).toBe(5);
});

test('part of an order of cases is invoiced, and the rest becomes a backorder', async ({app, page}) => {
  const caseLine = buildLine(product, {qty: 2, packId: 'case', unitPrice: 1800});
  const {id} = await business.admin.post('saveSalesOrder', buildOrder(business, customer, [caseLine]));
  await business.admin.post('confirmSalesOrder', {id, version: 1});
  await openSales(app);
  await app.getRow('SO-000001').click();

  await app.pressButton('Invoice');
  await app.pressButton('One less Olive oil');
  await app.pressButton('Invoice $18.00');
  await app.pressButton('Post invoice');

  await expect(app.getText('Invoice INV-000001')).toBeVisible();
  expect(await getStockLevel(business, product)).toMatchObject({onHand: 3, reserved: 2});
  await app.pressButton('Print or share');
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Share delivery note')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('case of 2');
  await app.pressButton('Close');
  await app.getRow('Backorder').click();
  await expect(app.getText('Order SO-000002')).toBeVisible();
});

test('an order written offline is listed as waiting, and numbered once it syncs', async ({app}) => {
  await openSales(app);
  await app.setOffline(true);
  await app.getTab('Customers').click();
  await app.getRow(customer.name).click();
  await app.chooseMenuItem('More actions', 'New order');
  await app.scanCode('olive');
  await app.getRow('Olive oil').click();
  await expect(app.getField('Quantity of Olive oil')).toBeVisible();
  await app.getButton(/^Save/).click();
  await expect(app.getText('Waiting to sync')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.getTab('Sales').click();
  await expect(app.getRow('Pending number')).toBeVisible();

  await app.setOffline(false);

  await expect(app.getRow('SO-000001')).toContainText('Draft');
});

test('a draft that someone else saved first offers the user’s lines again', async ({app}) => {
  const order = buildOrder(business, customer, [buildLine(product)]);
  await business.admin.post('saveSalesOrder', order);
  await openSales(app);
  await app.getRow('SO-000001').click();
  await app.pressButton('Edit');
  await app.pressButton('One more Olive oil');
  await business.admin.post('saveSalesOrder', {...order, version: 1, lines: [buildLine(product, {qty: 4})]});

  await app.getButton(/^Save/).click();
  await expect(app.getField('Quantity of Olive oil')).toHaveValue('4');
  await app.pressButton('Apply my changes');
  await expect(app.getField('Quantity of Olive oil')).toHaveValue('2');
  await app.getButton(/^Save/).click();

  await expect(app.getButton('Confirm')).toBeVisible();
  expect((await business.getRecord('salesDocs', order.id)).total).toBe(2000);
});

test('a cashier posts a return with a manager’s PIN', async ({app}) => {
  await addInvoice(business, [buildLine(product, {qty: 3})]);
  await business.admin.call('setOverridePin', {pin: '246810'});
  await openSales(app, await business.addMember('cashier'));
  await app.getField('Customer or number').fill('1');
  await app.getRow('INV-000001').click();

  await app.pressButton('Return items');
  await app.pressButton('One more Olive oil');
  await app.pressButton('Credit $10.00');
  await app.getField('Reason').fill('Wrong size');
  await app.front.getByLabel('Manager’s PIN').fill('246810');
  await app.pressButton('Approve');

  await expect(app.getText('Credit note CN-000001')).toBeVisible();
  await expect(app.getText('Refunded by cash')).toBeVisible();
  expect((await getStockLevel(business, product)).onHand).toBe(3);
});
