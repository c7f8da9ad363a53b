import {acceptInvitation, createEmail} from '../functions/test/team/fixtures';
import {addCustomer, addProduct, EmulatorBusiness} from '../test/support/fixtures';
import {expect, test} from './support/app';

test('acceptance check 11: an invited clerk sees only Inventory and Purchases receiving', async ({app, page}) => {
  const business = await EmulatorBusiness.create();
  const email = createEmail();
  await app.signIn(business.admin);
  await app.openMore('Team');

  await app.pressButton('Invite');
  await app.getField('Name').fill('Priya Nair');
  await app.getField('Email').fill(email);
  await app.pressButton('Role: Cashier');
  await app.getRow('Warehouse clerk').click();
  await app.pressButton('Send invitation');
  await expect(app.getRow('Priya Nair')).toBeVisible();
  await app.pressButton('Back');
  await app.signOut();
  await acceptInvitation(email);
  await app.signIn({email});

  await expect(page.getByRole('tab')).toHaveText([/Inventory/, /Purchases/]);
  await app.getTab('Purchases').click();
  await expect(app.getText('No deliveries expected')).toBeVisible();
  await expect(app.getText('Suppliers')).toHaveCount(0);
});

test('an admin deactivates and reactivates a member', async ({app}) => {
  const business = await EmulatorBusiness.create();
  await business.addMember('cashier', {name: 'Luis Ortega'});
  await app.signIn(business.admin);
  await app.openMore('Team');
  await app.getRow('Luis Ortega').click();

  await app.pressButton('Deactivate');
  await expect(app.getText('Deactivate Luis Ortega?')).toBeVisible();
  await app.pressButton('Deactivate');
  await expect(app.getText('Deactivated. They can’t sign in.')).toBeVisible();
  await app.pressButton('Reactivate');

  await expect(app.getButton('Resend invitation')).toBeVisible();
});

test('an admin changes a member’s role', async ({app}) => {
  const business = await EmulatorBusiness.create();
  await business.addMember('cashier', {name: 'Luis Ortega'});
  await app.signIn(business.admin);
  await app.openMore('Team');

  await app.getRow('Luis Ortega').click();
  await app.pressButton('Role: Cashier');
  await app.getRow('Purchaser').click();
  await app.pressButton('Save');

  await expect(app.getRow('Luis Ortega')).toContainText('Purchaser');
});

test('renaming a member keeps the role that another admin has given them since', async ({app}) => {
  const business = await EmulatorBusiness.create();
  const {userId} = await business.addMember('manager', {name: 'Luis Ortega'});
  await app.signIn(business.admin);
  await app.openMore('Team');
  await app.getRow('Luis Ortega').click();
  await app.getField('Name').fill('Luis Ortega Díaz');

  await business.admin.call('setRole', {userId, role: 'cashier'});
  await app.pressButton('Save');

  await expect(app.getRow('Luis Ortega Díaz')).toContainText('Cashier');
});

test('a changed tax rate updates the products that used it', async ({app}) => {
  const business = await EmulatorBusiness.create();
  const taxRates = [{name: 'Standard', rateBp: 1500}];
  await business.admin.post('saveBusiness', {version: 1, taxRates, defaultTaxRateBp: 1500});
  const taxedProduct = await addProduct(business, {taxRateBp: 1500});
  const otherProduct = await addProduct(business, {taxRateBp: 500});
  await app.signIn(business.admin);
  await app.openMore('Settings');

  await app.getRow('Standard').click();
  await app.getField('Rate').fill('17.5');
  await expect(app.getText('Also update the 1 product at 15%')).toBeVisible();
  await app.pressButton('Save');

  await expect(app.getRow('Standard')).toContainText('17.5%');
  expect(await business.getBusiness()).toMatchObject({taxRates: [{rateBp: 1750}], defaultTaxRateBp: 1750});
  expect(await business.getRecord('products', taxedProduct.id)).toMatchObject({taxRateBp: 1750});
  expect(await business.getRecord('products', otherProduct.id)).toMatchObject({taxRateBp: 500});
});

test('a new business changes its currency and invoice prefix', async ({app}) => {
  const business = await EmulatorBusiness.create();
  await app.signIn(business.admin);
  await app.openMore('Settings');

  await app.pressButton('Edit details');
  await app.getField('Invoice prefix').fill('QF-');
  await app.getButton(/^Currency:/).click();
  await app.getRow('Euro').click();
  await app.pressButton('Save');

  await expect(app.getText('QF-000001')).toBeVisible();
  await expect(app.getText('EUR')).toBeVisible();
});

test('the form explains why a business with a credit limit cannot change to yen', async ({app}) => {
  const business = await EmulatorBusiness.create();
  await addCustomer(business, {creditLimit: 1000});
  await app.signIn(business.admin);
  await app.openMore('Settings');

  await app.pressButton('Edit details');
  await app.getButton(/^Currency:/).click();
  await app.getRow('Japanese yen').click();

  await expect(app.getText(/would be misread in JPY/)).toBeVisible();
});
