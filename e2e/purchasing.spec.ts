import {readFile} from 'node:fs/promises';

import {
  addSentOrder,
  addSupplier,
  buildPurchaseLine,
  buildPurchaseOrder,
  buildReceipt,
  CASE_OF_24,
} from '../functions/test/purchasing/fixtures';
import {addProduct, EmulatorBusiness, getStockLevel} from '../test/support/fixtures';
import {expect, test} from './support/app';

let business;
let supplier;

test.beforeEach(async () => {
  business = await EmulatorBusiness.create();
  supplier = await addSupplier(business);
});

async function openPurchases(app, member) {
  await app.signIn(member);
  await app.getTab('Purchases').click();
}

/** Sends the open draft, and returns the text of the document that is shared. */
async function sendOrder(app) {
  const download = app.page.waitForEvent('download');
  await app.pressButton('Send order');
  await app.pressButton('Send');
  return readFile(await (await download).path(), 'utf8');
}

test('acceptance check 7: receiving 10 at 7.00 onto 10 at 5.00 gives 20 at 6.00', async ({app}) => {
  const product = await addProduct(business, {sku: 'OIL-1', onHand: 10, avgCost: 500});
  await openPurchases(app, business.admin);

  await app.getButton('New order').first().click();
  await app.pressButton('Supplier: Choose');
  await app.getRow('Valley Farms').click();
  await app.scanCode('10*OIL-1');
  await app.getField('Cost each').fill('7.00');
  await app.pressButton('Save draft');
  await sendOrder(app);
  await app.pressButton('Receive');
  await app.pressButton('Receive all');
  await app.pressButton('Add to stock');

  await expect.poll(() => getStockLevel(business, product)).toMatchObject({onHand: 20, onOrder: 0});
  await expect(app.getText('Complete')).toBeVisible();
  expect(await business.getRecord('productCosts', product.id)).toMatchObject({avgCost: 600});
});

test('a purchaser goes from what is running out to a sent order, in whole cases at the last cost', async ({app}) => {
  const product = await addProduct(business, {onHand: 0, reorderLevel: 48, packs: [CASE_OF_24]});
  const line = buildPurchaseLine(product, {packId: 'case', qtyOrdered: 1, unitCost: 1200});
  await business.admin.post('receivePurchaseOrder', buildReceipt(await addSentOrder(business, supplier, [line]), 1));
  await openPurchases(app, await business.addMember('purchaser'));

  await app.getTab('Running out').click();
  await app.pressButton('Create 1 draft order');
  const document = await sendOrder(app);

  expect(document).toMatch(/PO-000002.*Valley Farms.*case of 24.*\$12\.00.*\$36\.00/is);
  expect(await getStockLevel(business, product)).toMatchObject({onOrder: 72});
  await app.pressButton('Back');
  await expect(app.getText('Nothing is running out')).toBeVisible();
});

test('a changed reorder quantity is kept while the purchaser looks at another list', async ({app}) => {
  await addProduct(business, {onHand: 0, reorderLevel: 5});
  await openPurchases(app, await business.addMember('purchaser'));
  await app.getTab('Running out').click();
  await app.getField('Quantity of Olive oil').fill('77');

  await app.getTab('Suppliers').click();
  await app.getTab('Running out').click();

  await expect(app.getField('Quantity of Olive oil')).toHaveValue('77');
});

test('a clerk receives part of a delivery by scanner while offline', async ({app}) => {
  const product = await addProduct(business, {onHand: 0, packs: [{...CASE_OF_24, barcode: '4006381333931'}]});
  await addSentOrder(business, supplier, [buildPurchaseLine(product, {packId: 'case', qtyOrdered: 5})]);
  await openPurchases(app, await business.addMember('clerk'));
  await expect(app.getRow('PO-000001')).toBeVisible();
  await app.setOffline(true);

  await app.getRow('PO-000001').click();
  await expect(app.getField('Scan what has arrived')).toBeFocused();
  await app.scanCode('4006381333931');
  await app.scanCode('4006381333931');
  await expect(app.getField('Quantity of Olive oil')).toHaveValue('2');
  await expect(app.getText(/\$/)).toHaveCount(0);
  await app.pressButton('Receive 1 line');
  await app.pressButton('Add to stock');
  await expect(app.getText('Part received')).toBeVisible();
  await app.setOffline(false);

  await expect.poll(() => getStockLevel(business, product)).toMatchObject({onHand: 48, onOrder: 72});
});

test('a delivery’s count survives a restart, and is gone once it is received', async ({app}) => {
  await addSentOrder(business, supplier, [buildPurchaseLine(await addProduct(business))]);
  await openPurchases(app, await business.addMember('clerk'));
  await app.getRow('PO-000001').click();
  await app.getField('Quantity of Olive oil').fill('4');
  await expect(app.getButton('Receive 1 line')).toBeVisible();

  await app.restart();
  await app.getTab('Purchases').click();
  await app.getRow('Count started').click();

  await expect(app.getField('Quantity of Olive oil')).toHaveValue('4');
  await app.pressButton('Receive 1 line');
  await app.pressButton('Add to stock');
  await app.getRow('Part received').click();
  await expect(app.getField('Quantity of Olive oil')).toHaveValue('0');
});

test('an unsaved order survives a restart, with the supplier that was added from its picker', async ({app}) => {
  await addProduct(business, {sku: 'OIL-1'});
  await openPurchases(app, await business.addMember('purchaser'));
  await app.getButton('New order').first().click();
  await app.pressButton('Supplier: Choose');
  await app.getField('Name, phone or email').fill('Casa Verde');
  await app.pressButton('Add supplier');
  await expect(app.getField('Name')).toBeFocused();
  await app.pressButton('Save');
  await expect(app.getButton('Supplier: Casa Verde')).toBeVisible();
  await app.scanCode('7*OIL-1');
  await app.getField('Cost each').fill('3');

  await app.restart();
  await app.getTab('Purchases').click();
  await app.getButton('New order').first().click();
  await app.pressButton('Save draft');

  await expect(app.getButton('Send order')).toBeVisible();
  expect(await business.listRecords('purchaseOrders')).toMatchObject([{supplierName: 'Casa Verde', total: 2100}]);
});

test('a new order whose response was lost can be changed and saved again', async ({app}) => {
  await addProduct(business, {sku: 'OIL-1'});
  await openPurchases(app, await business.addMember('purchaser'));
  await app.getButton('New order').first().click();
  await app.pressButton('Supplier: Choose');
  await app.getRow(supplier.name).click();
  await app.scanCode('7*OIL-1');
  await app.getField('Cost each').fill('3');
  await app.loseNextResponse();
  await app.pressButton('Save draft');
  await expect(app.getText(/^Couldn’t save the order/)).toBeVisible();

  await app.getField('Cost each').fill('4');
  await app.pressButton('Save draft');
  await app.pressButton('Apply my changes');
  await app.pressButton('Save draft');

  await expect(app.getButton('Send order')).toBeVisible();
  expect(await business.listRecords('purchaseOrders')).toMatchObject([{total: 2800}]);
});

test('a clerk is stopped when a colleague receives a line that they are counting', async ({app}) => {
  const order = await addSentOrder(business, supplier, [buildPurchaseLine(await addProduct(business))]);
  await openPurchases(app, await business.addMember('clerk'));
  await app.getRow('PO-000001').click();
  await app.getField('Quantity of Olive oil').fill('4');

  await business.admin.post('receivePurchaseOrder', buildReceipt(order, 4));

  await expect(app.getText(/^Someone else has received/)).toBeVisible();
  await expect(app.getButton('Receive 1 line')).toBeDisabled();
});

test('a bill above what was received is pointed out, and is then paid from the supplier’s account', async ({app}) => {
  const order = await addSentOrder(business, supplier, [buildPurchaseLine(await addProduct(business))]);
  await business.admin.post('receivePurchaseOrder', buildReceipt(order, 10));
  await openPurchases(app, business.admin);

  await app.getRow('PO-000001').click();
  await app.pressButton('Record bill');
  await app.getField('Supplier’s invoice number').fill('A-17');
  await app.getField('Amount with tax').fill('75');
  await app.pressButton('Record bill');
  await expect(app.getText('Bill A-17')).toBeVisible();
  await expect(app.getText('Billed $5.00 more than was received, before tax.')).toBeVisible();
  await app.chooseMenuItem('More actions', 'View supplier');
  await expect(app.getText('You owe')).toBeVisible();
  await app.pressButton('Record payment');
  await app.getRow('Bill A-17').click();
  await app.pressButton('Record $75.00');

  await expect(app.getRow('Payment')).toContainText('−$75.00');
  expect(await business.getRecord('purchaseOrders', order.id)).toMatchObject({status: 'paid'});
});

test('a purchaser adds a supplier and edits a draft, whose missing cost is an error beside the field', async ({
  app,
}) => {
  await addProduct(business, {sku: 'OIL-1'});
  await openPurchases(app, await business.addMember('purchaser'));
  await app.getTab('Suppliers').click();
  await app.pressButton('Add supplier');
  await app.getField('Name').fill('Casa Verde');
  await app.pressButton('Save');
  await app.getRow('Casa Verde').click();
  await app.pressButton('New order');

  await app.pressButton('Add product');
  await app.getRow('Olive oil').click();
  await expect(app.getField('Cost each')).toBeVisible();
  await app.pressButton('Save draft');
  await expect(app.getText('Fill this in')).toBeVisible();
  await app.getField('Cost each').fill('3');
  await app.pressButton('Save draft');
  await app.pressButton('Edit');
  await app.pressButton('One more Olive oil');
  await app.pressButton('Save draft');

  await expect(app.getButton('Send order')).toBeVisible();
  expect(await business.listRecords('purchaseOrders')).toMatchObject([{supplierName: 'Casa Verde', total: 600}]);
});

test('the expected date chosen for an order is printed on it', async ({app, page}) => {
  await business.admin.post(
    'savePurchaseOrder',
    buildPurchaseOrder(business, supplier, [buildPurchaseLine(await addProduct(business))]),
  );
  // Headless Chromium has no print dialog, and would remove the preview's frame at once.
  await page.addInitScript(() => (window.print = () => undefined));
  await openPurchases(app, business.admin);
  await app.getRow('PO-000001').click();
  await app.pressButton('Edit');

  await app.getButton(/^Expected date/).click();
  await app.front.getByLabel('Choose a date').fill('2040-03-15');
  await app.pressButton('OK');
  await app.pressButton('Save draft');
  await expect(app.getText(/^Expected Mar 15/)).toBeVisible();
  await app.chooseMenuItem('More actions', 'Print');

  await expect(page.locator('iframe')).toHaveAttribute('srcdoc', /PO-000001.*Mar 15, 2040/s);
});

test('a mistyped bill that was paid is corrected under the same invoice number', async ({app}) => {
  const order = await addSentOrder(business, supplier, [buildPurchaseLine(await addProduct(business))]);
  const fields = {purchaseOrderId: order.id, amount: 70_000};
  await business.admin.post('recordSupplierBill', {...fields, id: 'bill', reference: 'VF-100'});
  await business.admin.post('recordSupplierPayment', {...fields, id: 'payment', method: 'bank'});
  await openPurchases(app, business.admin);

  await app.getRow('PO-000001').click();
  await app.getButton(/^Payment/).click();
  await app.pressButton('Reverse payment');
  await app.pressButton('Reverse');
  await expect(app.getButton(/^Payment/)).toContainText('Reversed');
  await app.getButton(/^Bill VF-100/).click();
  await app.pressButton('Void bill');
  await app.pressButton('Void');
  await expect(app.getButton(/^Bill VF-100/)).toContainText('Voided');
  await app.pressButton('Record bill');
  await app.getField('Supplier’s invoice number').fill('VF-100');
  await app.getField('Amount with tax').fill('70');
  await app.pressButton('Record bill');

  await expect.poll(() => business.getRecord('suppliers', supplier.id)).toMatchObject({balance: 7000});
});
