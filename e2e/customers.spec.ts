import {readFile} from 'node:fs/promises';

import {addAccountInvoice} from '../functions/test/sales/salesFixtures';
import {addCustomer, addProduct, EmulatorBusiness} from '../test/support/fixtures';
import {expect, test} from './support/app';

let business;
let customer;

test.beforeEach(async ({app}) => {
  business = await EmulatorBusiness.create();
  customer = await addCustomer(business, {creditLimit: 100_000});
  const product = await addProduct(business, {barcode: '4006381333931'});
  await addAccountInvoice(business, customer, product, 5000);
  await addAccountInvoice(business, customer, product, 7000);
  await app.signIn(business.admin);
  await app.getTab('Customers').click();
  await app.getRow(customer.name).click();
  await expect(app.getRow('INV-000002')).toContainText('Due');
});

async function getBalance() {
  return (await business.getRecord('customers', customer.id)).balance;
}

test('one payment settles two invoices, appears on the statement and can be reversed', async ({app, page}) => {
  await app.pressButton('Record payment');
  await app.pressButton('Bank');
  await app.getField('Amount').fill('130');
  await app.front.getByRole('switch', {name: 'Keep $10.00 as credit'}).click();
  await app.pressButton('Record $130.00');
  await expect(app.getText('In credit')).toBeVisible();
  await expect.poll(getBalance).toBe(-1000);

  await app.pressButton('Statement');
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Share PDF')]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/Closing balance<\/td>\s*<td[^>]*>−\$10\.00/);
  await app.pressButton('Close');

  await app.getRow('Bank transfer').click();
  await app.pressButton('Reverse payment');
  await app.pressButton('Reverse');
  await expect(app.getText('Reversed')).toBeVisible();
  expect(await getBalance()).toBe(12_000);
});

test('cash taken offline is queued net of change', async ({app}) => {
  await app.setOffline(true);
  await app.pressButton('Record payment');
  await app.getRow('INV-000002').click();
  await app.getField('Amount').fill('100');
  await app.pressButton('Record $70.00');
  await expect(app.getText(/Give \$30\.00 change/)).toBeVisible();
  await expect(app.getRow('Waiting to sync')).toContainText('$50.00');

  await app.setOffline(false);

  await expect.poll(getBalance).toBe(5000);
  expect(await business.listRecords('reviewItems')).toEqual([]);
});

test('a new sale opens the POS with the customer and the price that they last paid', async ({app}) => {
  await app.pressButton('New sale');
  await expect(app.getTab('POS')).toHaveAttribute('aria-selected', 'true');
  await app.scanCode('4006381333931');
  await app.openCart();

  await expect(app.getButton(`Customer: ${customer.name}`)).toBeVisible();
  await expect(app.getText(/^Last paid \$70\.00/)).toBeVisible();
});

test('a manager changes the terms', async ({app}) => {
  await app.pressButton('Edit');
  await app.getField('Credit limit').fill('100');
  await app.front.getByRole('switch', {name: 'Tax exempt'}).click();
  await app.pressButton('Save');

  await expect(app.getText('$20.00 over the limit')).toBeVisible();
  expect(await business.getRecord('customers', customer.id)).toMatchObject({creditLimit: 10_000, taxExempt: true});
});
