import {expect, test} from '../support/app';

async function openPurchases(app, role) {
  await app.signInToSample(role);
  await app.getTab('Purchases').click();
}

test('purchase orders', async ({app}) => {
  await openPurchases(app, 'manager');
  await app.takeScreenshot('purchases-orders');
  await app.getRow('PO-000008').click();
  await expect(app.getText(/^Bill SI-/)).toBeVisible();
  await app.takeScreenshot('purchases-order-billed');
  await app.pressButton('Record payment');
  await app.takeScreenshot('purchases-payment');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton('On order');
  await app.getRow('PO-000011').click();
  await app.takeScreenshot('purchases-order-part-received');
  await app.pressButton('More actions');
  await app.takeScreenshot('purchases-order-menu');
  await app.page.getByRole('menuitem', {name: 'Close short'}).click();
  await app.takeScreenshot('purchases-close-short');
  await app.pressButton('Keep order');
  await app.pressButton('Record bill');
  await app.getField('Amount with tax').fill('990');
  await app.takeScreenshot('purchases-bill');
});

test('the purchase order editor', async ({app}) => {
  await openPurchases(app, 'purchaser');
  await app.getRow('PO-000014').click();
  await app.takeScreenshot('purchases-order-draft');
  await app.pressButton('Edit');
  await app.takeScreenshot('purchases-editor');
  await app.pressButton('Back');
  await expect(app.getButton('Send order')).toBeVisible();
  await app.pressButton('Back');
  await app.getField('Supplier or number').fill('zzz');
  await expect(app.getText('Nothing matches')).toBeVisible();
  await app.takeScreenshot('purchases-no-results');
  await app.pressButton('New order');
  await app.pressButton('Save draft');
  await app.takeScreenshot('purchases-editor-errors');
  await app.pressButton('Supplier: Choose');
  await app.takeScreenshot('purchases-supplier-picker');
});

test('reordering, suppliers and payables', async ({app}) => {
  await openPurchases(app, 'purchaser');
  await app.getTab('Running out').click();
  await expect(app.getText(/running out at/)).toBeVisible();
  await app.takeScreenshot('purchases-running-out');
  await app.getTab('Suppliers').click();
  await app.takeScreenshot('purchases-suppliers');
  await app.pressButton('Payables');
  await app.takeScreenshot('purchases-payables');
  await app.getRow('Casa Verde Imports').click();
  await app.takeScreenshot('purchases-supplier');
  await app.pressButton('Edit');
  await app.takeScreenshot('purchases-supplier-editor');
});

test('receiving', async ({app}) => {
  await openPurchases(app, 'clerk');
  await app.takeScreenshot('purchases-deliveries');
  await app.getRow('PO-000011').click();
  await app.pressButton('Receipts');
  await app.takeScreenshot('purchases-receipts');
  await app.pressButton('Close');
  await app.setOffline(true);
  await app.front.getByRole('checkbox', {checked: false}).first().click();
  await app
    .getButton(/^One more/)
    .last()
    .click();
  await app.takeScreenshot('purchases-delivery');
  await app.pressButton('Receive 2 lines');
  await app.takeScreenshot('purchases-delivery-confirm');
});
