import {addProduct, buildLine, EmulatorBusiness} from '../../test/support/fixtures';
import {expect, test} from '../support/app';

test('a sale', async ({app}) => {
  await app.signInToSample('cashier');
  await app.takeScreenshot('pos-empty');
  await app.getButton(/^Held/).click();
  await app.takeScreenshot('pos-held-carts');
  await app.pressButton('Close');
  await app.pressButton('Scan with the camera');
  await app.takeScreenshot('pos-no-camera');
  await app.pressButton('Close');
  await app.setOffline(true);
  for (const code of ['2*OIL-1001', '4*DRY-1003', '2*2000000010465', '3*DRK-1010']) {
    await app.scanCode(code);
  }
  await app.takeScreenshot('pos-offline');
  await app.page.keyboard.type('rice');
  await app.takeScreenshot('pos-search');
  await app.page.keyboard.type('zzz');
  await app.takeScreenshot('pos-no-results');
  await app.pressButton('Clear search');
  await expect(app.getField(/^Scan/)).toBeFocused();
  await app.scanCode('rice');
  await expect(app.getText('Choose a product')).toBeVisible();
  await app.takeScreenshot('pos-product-picker');
  await app.pressButton('Close');
  await app.scanCode('4006381333931');
  await app.takeScreenshot('pos-unknown-code');
  await app.pressButton('Dismiss');
  await app.openCart();
  await app.pressButton('Choose customer');
  await app.takeScreenshot('pos-customer-picker');
  await app.getField('Name, phone or email').fill('harb');
  await app.getRow('Harbour Street Café').click();
  await app.getButton(/^Edit Arborio/).click({position: {x: 20, y: 20}});
  await app.getField('Discount').fill('4');
  await app.takeScreenshot('pos-line-editor');
  await app.pressButton('Apply');
  await app.takeScreenshot('pos-cart');
  await app.getButton(/^Charge/).click();
  await app.takeScreenshot('pos-payment-exact');
  await app.pressButton('Card');
  await app.getField('Card amount').fill('100');
  await app.pressButton('Cash');
  await app.getField('Cash received').fill('120');
  await app.takeScreenshot('pos-payment');
  await app.pressButton('Complete sale');
  await expect(app.getText('Pending number')).toBeVisible();
  await app.takeScreenshot('pos-receipt');
  await app.pressButton('New sale');
  await app.chooseMenuItem('Account', 'Sync queue');
  await app.takeScreenshot('sync-queue');
});

test('an override', async ({app}) => {
  await app.signInToSample('cashier');
  await app.scanCode('9000*SPC-1013');
  await expect(app.getText(/Cart \(1\)/i)).toBeVisible();
  await app.scanCode('');
  await app.pressButton('On account');
  await app.takeScreenshot('pos-payment-problem');
  await app.pressButton('Cash');
  await app.pressButton('Complete sale');
  await expect(app.getField('Reason')).toBeVisible();
  await app.takeScreenshot('pos-override');
});

test('a cart held across a price change', async ({app}) => {
  const business = await EmulatorBusiness.create();
  const lines = [buildLine(await addProduct(business), {unitPrice: 900})];
  await business.admin.post('holdSale', {id: 'held', warehouseId: business.warehouseId, lines});
  await app.signIn(await business.addMember('cashier'));
  await app.getButton(/^Held/).click();
  await app.getRow('Walk-in').click();
  await app.openCart();
  await app.takeScreenshot('pos-held-prices');
  await app.getButton(/^Charge/).click();
  await app.takeScreenshot('pos-held-prices-payment');
  await app.pressButton('Complete sale');
  await app.takeScreenshot('pos-held-prices-override');
  await app.pressButton('Use today’s prices');
  await expect(app.getText('$10.00').first()).toBeVisible();
});

test('the counter of an empty business', async ({app}) => {
  await app.signIn(await (await EmulatorBusiness.create()).addMember('cashier'));
  await app.takeScreenshot('pos-no-products');
  await app.pressButton('Held');
  await app.takeScreenshot('pos-no-held-carts');
  await app.pressButton('Close');
  await app.getTab('Sales').click();
  await app.takeScreenshot('sales-empty');
  await app.getTab('Customers').click();
  await app.takeScreenshot('customers-empty');
  await app.openMore('Receivables');
  await app.takeScreenshot('customers-receivables-empty');
  await app.pressButton('Back');
  await app.openMore('Shifts');
  await app.takeScreenshot('shifts-empty');
});
