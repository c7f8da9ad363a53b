import {expect, test} from '../support/app';

test('customers', async ({app}) => {
  await app.signInToSample('manager');
  await app.getTab('Customers').click();
  await expect(app.getRow('Corner Deli')).toBeVisible();
  await app.takeScreenshot('customers-list');
  await app.getField('Name, phone or email').fill('nobody');
  await app.takeScreenshot('customers-no-results');
  await app.getField('Name, phone or email').fill('lake');
  await app.getRow('Lakeside Hotel').click();
  await expect(app.getRow('Bank transfer')).toBeVisible();
  await app.takeScreenshot('customers-detail');
  await app.getRow('Bank transfer').click();
  await app.takeScreenshot('customers-payment-detail');
  await app.pressButton('Close');
  await app.pressButton('Unpaid');
  await app.takeScreenshot('customers-unpaid');
  await app.pressButton('Statement');
  await app.takeScreenshot('customers-statement');
  await app.pressButton('Close');
  await app.pressButton('Record payment');
  await app.getField('Amount').fill('500');
  await app.takeScreenshot('customers-payment');
  await app.pressButton('Bank');
  await app.getField('Amount').fill('50000');
  await app.getButton(/^Record \$/).click();
  await expect(app.getText(/more than is owed/)).toBeVisible();
  await app.takeScreenshot('customers-payment-excess');
  await app.pressButton('Back');
  await app.pressButton('Discard');
  await app.pressButton('Edit');
  await app.getField('Email').fill('kitchen at lakeside');
  await app.pressButton('Save');
  await app.takeScreenshot('customers-editor');
});

test('receivables', async ({app}) => {
  await app.signInToSample('cashier');
  await app.openMore('Receivables');
  await expect(app.getText('Total owed')).toBeVisible();
  await app.takeScreenshot('customers-receivables');
});
