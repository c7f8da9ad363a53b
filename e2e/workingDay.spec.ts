import {EmulatorBusiness} from '../test/support/fixtures';
import {expect, test} from './support/app';

async function addFirstProduct(app) {
  await app.getTab('Inventory').click();
  await app.getButton('Add product').first().click();
  await app.getField('Name').fill('Olive oil');
  await app.getField('SKU').fill('OIL-1');
  await app.getField('Sale price').fill('10');
  await app.pressButton('Save');
  await expect(app.getText('Olive oil saved')).toBeVisible();
}

async function orderFromNewSupplier(app) {
  await app.getTab('Purchases').click();
  await app.getTab('Suppliers').click();
  await app.getButton('Add supplier').first().click();
  await app.getField('Name').fill('Casa Verde');
  await app.pressButton('Save');
  await app.getRow('Casa Verde').click();
  await app.pressButton('New order');
  await app.scanCode('12*OIL-1');
  await app.getField('Cost each').fill('6');
  await app.pressButton('Save draft');
  await app.pressButton('Send order');
  await app.pressButton('Send');
  await expect(app.getText('Sent')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Back');
}

async function receiveOrder(app) {
  await app.getTab('Purchases').click();
  await app.getRow('PO-000001').click();
  await app.pressButton('Receive all');
  await app.pressButton('Add to stock');
  await expect(app.getText('No deliveries expected')).toBeVisible();
}

async function sellForCash(app) {
  await expect(app.getRow('Olive oil')).toContainText('12');
  await app.scanCode('5*OIL-1');
  await app.openCart();
  await app.pressButton('Charge $50.00');
  await app.pressButton('Complete sale');
  await expect(app.getText('INV-000001')).toBeVisible();
  await app.pressButton('New sale');
}

/** Signing out asks for a confirmation while anything is queued. */
async function waitForSync(app) {
  await app.chooseMenuItem('Account', 'Sync queue');
  await expect(app.getText('Everything is synced')).toBeVisible();
  await app.pressButton('Back');
}

test('five roles take an empty business from its first product to its first profit', async ({app}) => {
  const business = await EmulatorBusiness.create();
  const tasks = [
    [business.admin, addFirstProduct],
    [await business.addMember('purchaser'), orderFromNewSupplier],
    [await business.addMember('clerk'), receiveOrder],
    [await business.addMember('cashier'), sellForCash],
  ];

  for (const [member, performTask] of tasks) {
    await app.signIn(member);
    await performTask(app);
    await waitForSync(app);
    await app.signOut();
  }
  await app.signIn(await business.addMember('manager'));

  await expect(app.getButton(/^Revenue, /)).toContainText('$50.00');
  await expect(app.getButton(/^Gross profit, /)).toContainText('$20.00');
});
