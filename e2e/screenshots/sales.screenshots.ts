import {range} from 'es-toolkit';

import {addProduct, buildLine, buildSale, createRequest, EmulatorBusiness} from '../../test/support/fixtures';
import {expect, test} from '../support/app';

const QUERY_URL = '**/*:runQuery*';

async function openSales(app) {
  await app.signInToSample('manager');
  await app.getTab('Sales').click();
  await expect(app.getRow('INV-')).toBeVisible();
}

async function discardChanges(app) {
  await app.pressButton('Back');
  await app.pressButton('Discard');
}

test('the sales list and an invoice', async ({app}) => {
  await openSales(app);
  await app.takeScreenshot('sales-list');
  await app.pressButton('Overdue');
  await app.takeScreenshot('sales-overdue');
  await app.page.route(QUERY_URL, () => undefined, {times: 1});
  await app.pressButton('Unpaid');
  await app.takeScreenshot('sales-loading', {isLoading: true});
  await app.page.route(QUERY_URL, route => route.fulfill({status: 403, json: {error: {status: 'PERMISSION_DENIED'}}}));
  await app.pressButton('Paid');
  await expect(app.getButton('Retry')).toBeVisible();
  await app.takeScreenshot('sales-error');
  await app.page.unroute(QUERY_URL);
  await app.pressButton('All');
  await app.getField('Customer or number').fill('nothing like this');
  await expect(app.getText('Nothing matches')).toBeVisible();
  await app.takeScreenshot('sales-no-results');
  await app.getField('Customer or number').fill('LH-20418');
  await app.getRow('Part paid').click();
  await expect(app.getRow('Credit note')).toBeVisible();
  await app.takeScreenshot('sales-invoice');
  await app.pressButton('Print or share');
  await app.takeScreenshot('sales-documents');
  await app.pressButton('Close');
  await app.pressButton('Return items');
  await app
    .getButton(/^One more/)
    .first()
    .click();
  await app.takeScreenshot('sales-return');
  await discardChanges(app);
  await app.getRow('Credit note').click();
  await expect(app.getButton('View invoice')).toBeVisible();
  await app.takeScreenshot('sales-credit-note');
});

test('orders', async ({app}) => {
  await openSales(app);
  await app.pressButton('Orders');
  await expect(app.getText(/^\d+ shown$/)).toBeVisible();
  await app.getRow('Northgate Bakery').click();
  await app.takeScreenshot('sales-order');
  await app.pressButton('Invoice');
  await app
    .getButton(/^One less/)
    .first()
    .click();
  await app.takeScreenshot('sales-part-invoice');
  await discardChanges(app);
  await app.pressButton('Back');
  await app.pressButton('New order');
  await app.takeScreenshot('sales-order-editor-empty');
  await app.pressButton('Back');
  await app.getField('Customer or number').fill('LH-20418');
  await app.getRow('Part paid').click();
  await app.chooseMenuItem('More actions', 'Order again');
  await expect(app.getText(/Last paid/)).toBeVisible();
  await app.takeScreenshot('sales-order-editor');
  if (!app.isWide) {
    await app.pressButton('Details');
    await app.takeScreenshot('sales-order-details');
    await app.pressButton('Done');
  }
  await app.setOffline(true);
  await app.getButton(/^Save/).click();
  await expect(app.getText('Waiting to sync')).toBeVisible();
  await app.takeScreenshot('sales-order-offline');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressButton('Clear search');
  await expect(app.getRow('Waiting to sync')).toBeVisible();
  await app.takeScreenshot('sales-offline');
});

test('a search that matches more customers than it covers', async ({app}) => {
  const business = await EmulatorBusiness.create();
  const lines = [buildLine(await addProduct(business))];
  await business.admin.postAll(
    range(10, 39).flatMap(index => [
      createRequest('saveCustomer', {id: `cafe-${index}`, version: 0, name: `Café at ${index} Harbour Street`}),
      createRequest('postSale', buildSale(business, lines, {customerId: `cafe-${index}`})),
    ]),
  );
  await app.signIn(business.admin);
  await app.getTab('Sales').click();
  await app.getField('Customer or number').fill('cafe');
  await expect(app.getText(/first 28 matching customers/)).toBeVisible();
  await app.takeScreenshot('sales-search-limit');
});
