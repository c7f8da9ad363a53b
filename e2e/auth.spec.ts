import {randomUUID} from 'node:crypto';

import {getAccounts} from '../functions/src/firebaseAdmin';
import {addProduct, addWarehouse, EmulatorBusiness, TEST_PASSWORD} from '../test/support/fixtures';
import {expect, test} from './support/app';

const NO_ACCESS_MESSAGE = 'Your account has no access; contact your administrator';

test('acceptance check 1: an account without a membership is refused', async ({app}) => {
  const {email} = await getAccounts().createUser({email: `${randomUUID()}@test.example`, password: TEST_PASSWORD});
  await app.submitSignIn(email);
  await expect(app.getText(NO_ACCESS_MESSAGE)).toBeVisible();
  await expect(app.getButton('Sign in')).toBeVisible();
});

test('a member with two warehouses sells from the one that they pick', async ({app}) => {
  const business = await EmulatorBusiness.create();
  const warehouse = await addWarehouse(business);
  await addProduct(business, {openingStock: [{warehouseId: warehouse.id, qty: 42}]});
  await app.signIn(await business.addMember('cashier'), warehouse.name);
  await expect(app.getText('42 in stock')).toBeVisible();
});

test('a member who is deactivated is signed out', async ({app}) => {
  const business = await EmulatorBusiness.create();
  const cashier = await business.addMember('cashier');
  await app.signIn(cashier);
  await business.admin.call('setRole', {userId: cashier.userId, active: false});
  await expect(app.getText(NO_ACCESS_MESSAGE)).toBeVisible();
});
