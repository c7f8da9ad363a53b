import {addSentOrder, addSupplier, buildPurchaseLine, buildReceipt} from '../../functions/test/purchasing/fixtures';
import {addProduct, EmulatorBusiness} from '../../test/support/fixtures';
import {expect, test} from '../support/app';

async function openPurchases(app, role) {
  await app.signInToSample(role);
  await app.getTab('Purchases').click();
}

test('purchase orders', async ({app}) => {
  await openPurchases(app, 'manager');
  await app.takeScreenshot('purchases-orders');
  await app.getRow('PO-000008').click();
  await expect(app.getText('Left to pay')).toBeVisible();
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
  await app.pressButton('Add supplier');
  await app.takeScreenshot('purchases-supplier-new');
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

test('correcting a bill and a payment', async ({app}) => {
  const business = await EmulatorBusiness.create();
  const order = await addSentOrder(business, await addSupplier(business), [
    buildPurchaseLine(await addProduct(business)),
  ]);
  const fields = {purchaseOrderId: order.id, amount: 77_000};
  await business.admin.post('recordSupplierBill', {...fields, id: 'bill', reference: 'VF-100', taxAmount: 7000});
  await business.admin.post('recordSupplierPayment', {...fields, id: 'payment', method: 'bank'});
  await app.signIn(business.admin);
  await app.getTab('Purchases').click();
  await app.getRow('PO-000001').click();
  await app.getButton(/^Bill VF-100/).click();
  await expect(app.getText(/must first reverse/)).toBeVisible();
  await app.takeScreenshot('purchases-bill-paid');
  await app.pressButton('Close');
  await app.getButton(/^Payment/).click();
  await app.takeScreenshot('purchases-payment-detail');
  await app.pressButton('Reverse payment');
  await app.takeScreenshot('purchases-payment-reverse');
  await app.pressButton('Reverse');
  await expect(app.getButton(/^Payment/)).toContainText('Reversed');
  await app.chooseMenuItem('More actions', 'View supplier');
  await app.getRow('VF-100').click();
  await expect(app.getButton('Void bill')).toBeVisible();
  await app.takeScreenshot('purchases-bill-detail');
  await app.pressButton('Void bill');
  await app.getField(/^Reason/).fill('One zero too many');
  await app.takeScreenshot('purchases-bill-void');
  await app.pressButton('Void');
  await app.getRow('Bill voided').scrollIntoViewIfNeeded();
  await app.takeScreenshot('purchases-supplier-corrected');
  await app.getRow('Bill voided').click();
  await app.takeScreenshot('purchases-bill-voided');
  await app.pressButton('View order');
  await app.getButton(/^Payment/).scrollIntoViewIfNeeded();
  await app.takeScreenshot('purchases-order-corrected');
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

test('an empty business, failures, and then long names and large amounts', async ({app, page}) => {
  const business = await EmulatorBusiness.create();
  await app.signIn(business.admin);
  await app.getTab('Purchases').click();
  await app.takeScreenshot('purchases-orders-empty');
  await app.getTab('Suppliers').click();
  await app.takeScreenshot('purchases-suppliers-empty');
  const pendingRoute = new Promise(resolve => page.route('**/getReorderSuggestions', resolve));
  await app.getTab('Running out').click();
  await app.takeScreenshot('purchases-running-out-loading', {isLoading: true});
  await page.route('**/getReorderSuggestions', route => route.abort());
  await (await pendingRoute).abort();
  await app.takeScreenshot('purchases-running-out-offline');
  await page.unrouteAll();
  await app.pressButton('Retry');
  await expect(app.getText('Nothing is running out')).toBeVisible();

  const name = 'Stainless steel combination steam oven with twenty trays, automatic cleaning and core probe';
  const supplier = await addSupplier(business, {
    name: 'Transcontinental Hospitality Equipment and Provisions Wholesale',
  });
  const product = await addProduct(business, {name, sku: 'EQUIPMENT-2027-000001'});
  const order = await addSentOrder(business, supplier, [
    buildPurchaseLine(product, {qtyOrdered: 1250, unitCost: 8_765_432}),
  ]);
  await app.getTab('Orders').click();
  await app.takeScreenshot('purchases-long-orders');
  await app.getRow('PO-000001').click();
  await app.takeScreenshot('purchases-long-order');
  await app.chooseMenuItem('More actions', 'Order again');
  await app.takeScreenshot('purchases-long-editor');
  await app.pressButton('Back');
  await app.pressButton('Receive');
  await app.getField(`Quantity of ${name}`).fill('1000');
  await business.admin.post('receivePurchaseOrder', buildReceipt(order, 100));
  await expect(app.getButton('Count again')).toBeVisible();
  await app.takeScreenshot('purchases-long-delivery');
});
