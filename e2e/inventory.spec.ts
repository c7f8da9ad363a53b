import {
  addProduct,
  addWarehouse,
  buildLine,
  buildSale,
  EmulatorBusiness,
  getStockLevel,
} from '../test/support/fixtures';
import {AppDriver, expect, test} from './support/app';

const CASE = {id: 'case', name: 'Case', unitCount: 12, salePrice: 10_000, barcode: '5000000000012'};

let business;
let product;

test.beforeEach(async () => {
  business = await EmulatorBusiness.create({warehouseName: 'Main depot'});
  product = await addProduct(business, {sku: 'OIL-1', avgCost: 637, packs: [CASE]});
});

async function openProduct(app, member) {
  await app.signIn(member);
  await app.getTab('Inventory').click();
  await app.getRow('Olive oil').click();
}

async function startStockAction(app, menuItem, fieldName, menuName = 'More actions') {
  await app.chooseMenuItem(menuName, menuItem);
  await expect(app.getField(fieldName)).toBeFocused();
}

async function getOnHand(warehouseId) {
  return (await getStockLevel(business, product, warehouseId)).onHand;
}

test('acceptance check 2: a cashier has no Dashboard tab, and the product detail shows no cost', async ({app}) => {
  await app.signIn(await business.addMember('cashier'));
  await app.getTab('Inventory').click();
  await expect(app.getText('1 product')).toBeVisible();
  await expect(app.getTab('Dashboard')).toHaveCount(0);

  await app.getRow('Olive oil').click();

  await expect(app.getText('Prices')).toBeVisible();
  await expect(app.front).not.toContainText(/cost|margin|stock value|6\.37|637/i);
});

test('acceptance check 10: the second save of a product gets a conflict toast and the fresh values', async ({
  app,
  browser,
}, testInfo) => {
  const otherPage = await browser.newPage();
  const otherApp = new AppDriver(otherPage, testInfo.project.name);
  await Promise.all([openProduct(app, business.admin), openProduct(otherApp, await business.addMember('manager'))]);
  await Promise.all([app.pressButton('Edit'), otherApp.pressButton('Edit')]);
  await app.getField('Reorder level').fill('7');
  await otherApp.getField('Sale price').fill('12.50');
  await otherApp.pressButton('Save');
  await expect(otherApp.getText('Olive oil saved')).toBeVisible();
  await otherPage.close();

  await app.pressButton('Save');

  await expect(app.getText('Someone else changed this. You now see their version.')).toBeVisible();
  await expect(app.getField('Sale price')).toHaveValue('12.50');
  await expect(app.getField('Reorder level')).toHaveValue('0');

  await app.pressButton('Apply my changes');
  await app.pressButton('Save');

  await expect(app.getText('Olive oil saved')).toBeVisible();
  expect(await business.getRecord('products', product.id)).toMatchObject({salePrice: 1250, reorderLevel: 7});
});

test('an unknown code becomes a product with opening stock and a case', async ({app}) => {
  await app.signIn(business.admin);
  await app.getTab('POS').click();
  await app.scanCode('4006381333931');
  await app.pressButton('Add product');
  await app.getField('Name').fill('Chopped tomatoes');
  await app.getField('SKU').fill('oil-1');
  await app.getField('Sale price').fill('0.85');
  await app.getField('Main depot').fill('149');
  await app.pressButton('Add a pack');
  await app.getField('Units in the pack').fill('12');
  await app.getField('Pack price').fill('9');
  await app.pressButton('Save');
  await expect(app.getText('Olive oil already uses this SKU')).toBeVisible();

  await app.getField('SKU').fill('TOM-1');
  await app.pressButton('Save');
  await app.getTab('Inventory').click();
  await expect(app.getField(/^Search or scan/)).toBeFocused();
  await app.scanCode('4006381333931');

  await expect(app.getText(/149 on hand.*12 cases \+ 5.*Reorder at/)).toBeVisible();
  await expect(app.getRow('Opening stock')).toContainText('+149');
});

test('an offline adjustment and transfer post once after a restart', async ({app}) => {
  const northStore = await addWarehouse(business);
  await app.signIn(business.admin, 'Main depot');
  await app.getTab('Inventory').click();
  await app.setOffline(true);
  await startStockAction(app, 'Adjust stock', 'Scan a product');
  await app.scanCode('3*OIL-1');
  await app.pressButton('Damage');
  await expect(app.getField('Quantity')).toHaveValue('3');
  await app.pressButton('Adjust stock');
  await startStockAction(app, 'Transfer stock', 'Scan or search');
  await app.scanCode(CASE.barcode);
  await app.scanCode(CASE.barcode);
  await expect(app.getField('Quantity of Olive oil')).toHaveValue('2');
  await app.pressButton('Transfer 1 line');
  await expect(app.getRow('Olive oil')).toContainText('6 cases + 1');

  await app.restart();

  await expect.poll(() => getOnHand()).toBe(73);
  expect(await getOnHand(northStore.id)).toBe(24);
  expect(await business.listRecords('stockMovements')).toHaveLength(4);
});

test('an adjustment keeps a quantity that was typed before its product was picked', async ({app}) => {
  await app.signIn(business.admin);
  await app.getTab('Inventory').click();
  await startStockAction(app, 'Adjust stock', 'Scan a product');
  await app.getField('Quantity').fill('5');

  await app.getButton(/^Product/).click();
  await app.getRow('Olive oil').click();

  await expect(app.getButton('Product: Olive oil')).toBeVisible();
  await expect(app.getField('Quantity')).toHaveValue('5');
});

test('an unsent transfer survives a restart until it is discarded', async ({app}) => {
  await addWarehouse(business);
  await app.signIn(await business.addMember('clerk', {warehouseIds: [business.warehouseId]}));
  await startStockAction(app, 'Transfer stock', 'Scan or search', 'Stock actions');
  await app.scanCode(`3*${CASE.barcode}`);
  await expect(app.getButton('Transfer 1 line')).toBeVisible();

  await app.restart();
  await startStockAction(app, 'Transfer stock', 'Scan or search', 'Stock actions');

  await expect(app.getField('Quantity of Olive oil')).toHaveValue('3');
  await app.pressButton('Back');
  await app.pressButton('Discard');
  await startStockAction(app, 'Transfer stock', 'Scan or search', 'Stock actions');
  await expect(app.getText('Nothing to move yet')).toBeVisible();
});

test('a clerk’s blind count survives a restart and applies when a manager approves it', async ({app}) => {
  await app.signIn(await business.addMember('clerk'));
  await app.chooseMenuItem('Stock actions', 'Count stock');
  await app.pressButton('Start counting');
  await expect(app.getRow('Olive oil')).not.toContainText('100');
  await app.scanCode(`8*${CASE.barcode}`);
  await app.scanCode('2*OIL-1');
  await expect(app.getRow('Olive oil')).toContainText('8 cases + 2');
  await app.restart();
  await app.pressButton('Continue');
  await app.pressButton('Send for approval');
  await expect(app.getText('Send this count?')).toBeVisible();
  await app.pressButton('Send for approval');
  await expect(app.getText('Sent to a manager for approval')).toBeVisible();
  await expect.poll(() => business.listRecords('stockAdjustments')).toMatchObject([{status: 'pending'}]);
  await expect(app.getText(/change waiting/)).toBeHidden();
  await app.signOut();

  await app.signIn(business.admin);
  await app.openMore('Reviews');
  await app.getRow('Stock count').click();
  await expect(app.getText('−$12.74')).toBeVisible();
  await app.pressButton('Approve');
  await expect(app.getText('Approve this?')).toBeVisible();
  await app.pressButton('Approve');

  await expect(app.getText('Nothing to review')).toBeVisible();
  expect(await getOnHand()).toBe(98);
});

test('a flagged sale is opened, and marked reviewed on the way back', async ({app}) => {
  const sale = buildSale(business, [buildLine(product, {qty: 101})]);
  await business.admin.post('postSale', sale, {offline: true, occurredAt: new Date().toISOString()});
  await app.signIn(business.admin);
  await app.openMore('Reviews');
  await app.getRow('Stock went below zero').click();

  await app.pressButton('Open');
  await expect(app.getText('Invoice INV-000001')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Mark reviewed');

  await expect(app.getText('Nothing to review')).toBeVisible();
});
