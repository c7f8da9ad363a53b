import {range} from 'es-toolkit';

import {
  addCustomer,
  addProduct,
  buildLine,
  buildProductPayload,
  buildSale,
  createRequest,
  EmulatorBusiness,
  getStockLevel,
} from '../test/support/fixtures';
import {expect, test} from './support/app';

const BARCODE = '4006381333931';

let business;
let cashier;
let product;

test.beforeEach(async () => {
  business = await EmulatorBusiness.create();
  cashier = await business.addMember('cashier');
  product = await addProduct(business, {barcode: BARCODE, taxRateBp: 1500, onHand: 10});
});

async function scanIntoCart(app, text = BARCODE) {
  await app.scanCode(text);
  await expect(app.getText(/cart \(1\)/i)).toBeVisible();
}

async function openPayment(app) {
  await app.scanCode('');
  await expect(app.getField('Cash received')).toBeFocused();
}

test('acceptance check 3: a code scanned twice makes one line of 2', async ({app}) => {
  await app.signIn(cashier);
  await app.scanCode(BARCODE);
  await app.page.keyboard.type(`${BARCODE}\n`);
  await expect(app.getField(/^Scan/)).toHaveValue('');
  await app.openCart();
  await expect(app.getField(/^Quantity of/)).toHaveValue('2');
});

test('a line scanned into the open cart is scrolled wholly into view', async ({app}) => {
  const name = 'Extra virgin olive oil, cold pressed, first harvest, in a tin';
  const products = range(7).map(index => buildProductPayload({name: `${index} ${name}`}));
  await business.admin.postAll(products.map(payload => createRequest('saveProduct', payload)));
  await app.signIn(cashier);
  await app.openCart();

  for (const {sku} of products) {
    await app.scanCode(sku);
  }

  await expect(app.getButton(`Edit 6 ${name}`)).toBeInViewport({ratio: 0.99});
});

test('acceptance check 4: 40.00 in cash for 34.50 posts the invoice and gives 5.50 change', async ({app}) => {
  await app.signIn(cashier);
  await scanIntoCart(app, `3*${BARCODE}`);
  await app.openCart();
  await app.pressButton('Charge $34.50');
  await app.pressButton('$40.00');
  await app.pressButton('Complete sale');
  await expect(app.getText('$5.50 change')).toBeVisible();
  await expect(app.getText('INV-000001')).toBeVisible();
  expect((await getStockLevel(business, product)).onHand).toBe(7);
});

test('acceptance check 5: a sale on account past the credit limit is refused', async ({app}) => {
  const customer = await addCustomer(business, {creditLimit: 10_000});
  const untaxedProduct = await addProduct(business);
  await cashier.post(
    'postSale',
    buildSale(business, [buildLine(untaxedProduct, {qty: 9})], {customerId: customer.id, method: 'account'}),
  );
  await app.signIn(cashier);
  await scanIntoCart(app, `2*${untaxedProduct.sku}`);
  await app.openCart();
  await app.chooseCustomer(customer.name);
  await app.pressButton('Charge $20.00');
  await app.pressButton('On account');
  await app.pressButton('Complete sale');
  await expect(app.getText('Credit limit exceeded by 10.00')).toBeVisible();
  expect(await business.listRecords('salesDocs')).toHaveLength(1);
});

test('acceptance check 6: an offline sale gets its number after reconnecting', async ({app}) => {
  await app.signIn(cashier);
  await app.setOffline(true);
  await scanIntoCart(app);
  await openPayment(app);
  await app.pressButton('Complete sale');
  await expect(app.getText('Pending number')).toBeVisible();
  await app.setOffline(false);
  await expect(app.getText('INV-000001')).toBeVisible();
  await app.pressButton('New sale');
  await app.chooseMenuItem('Account', 'Sync queue');
  await expect(app.getText('Everything is synced')).toBeVisible();
  expect(await business.listRecords('salesDocs')).toHaveLength(1);
});

test('a keyboard sale, its queue entry and the next cart survive an offline restart', async ({app}) => {
  await app.signIn(cashier);
  await app.setOffline(true);
  await scanIntoCart(app, `2*${BARCODE}`);
  await openPayment(app);
  await app.scanCode('');
  await expect(app.page.getByTestId('next-sale-input')).toBeFocused();
  await app.scanCode('');
  await expect(app.getField(/^Scan (a|or) /)).toBeFocused();
  await scanIntoCart(app);
  await app.restart({isOffline: true});
  await expect(app.getText('Offline. 1 change waiting.')).toBeVisible();
  await expect(app.getText(/cart \(1\)/i)).toBeVisible();
  await app.reconnect();
  await expect.poll(() => business.listRecords('salesDocs')).toMatchObject([{number: 'INV-000001', total: 2300}]);
});

test("a cashier sells below zero with a manager's PIN", async ({app}) => {
  await business.admin.call('setOverridePin', {pin: '135790'});
  await app.signIn(cashier);
  await scanIntoCart(app, `11*${BARCODE}`);
  await openPayment(app);
  await app.pressButton('Complete sale');
  await app.getField('Reason').fill('Found on the shelf');
  await app.getField('Manager’s PIN').fill('135790');
  await app.pressButton('Approve');
  await expect(app.getText('INV-000001')).toBeVisible();
  expect((await getStockLevel(business, product)).onHand).toBe(-1);
});

test('a cart for a new customer is held, resumed and sold offline', async ({app}) => {
  await app.signIn(cashier);
  await app.setOffline(true);
  await scanIntoCart(app);
  await app.openCart();
  await app.pressButton('Choose customer');
  await app.pressButton('New customer');
  await app.getField('Name').fill('Corner Deli');
  await app.pressButton('Add customer');
  await app.pressButton('Hold');
  await app.pressButton('Held (1)');
  await app.getRow('Corner Deli').click();
  await expect(app.getButton('Held')).toBeVisible();
  await openPayment(app);
  await app.pressButton('Complete sale');
  await app.setOffline(false);
  await expect(app.getText('INV-000001')).toBeVisible();
  const salesDocs = await business.listRecords('salesDocs');
  expect(salesDocs.map(({status, customerName}) => `${status} ${customerName}`).sort()).toEqual([
    'cancelled Corner Deli',
    'paid Corner Deli',
  ]);
});
