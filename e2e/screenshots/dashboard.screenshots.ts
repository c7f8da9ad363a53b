import {randomUUID} from 'node:crypto';

import {format, subDays} from 'date-fns';

import {addProduct, buildLine, buildSale, EmulatorBusiness} from '../../test/support/fixtures';
import {expect, test} from '../support/app';

const REPORT_TITLES = [
  'Sales by product',
  'Sales by customer',
  'Tax by rate',
  'Payments by method',
  'Expenses by category',
  'Stock valuation',
  'Stock written off',
];

test('the dashboard', async ({app}) => {
  await app.signInToSample('manager');
  await app.takeScreenshot('dashboard');
  await app.tapChart(0.58);
  await app.takeScreenshot('dashboard-chart');
  await app.pressButton('Today');
  await app.takeScreenshot('dashboard-today');
  await app.pressButton('Custom');
  await app.takeScreenshot('dashboard-custom-range');
  await app.getButton(/^From:/).click();
  await app.page.locator('input[type=date]').fill(format(subDays(new Date(), 59), 'yyyy-MM-dd'));
  await app.pressButton('OK');
  await app.pressButton('Done');
  await expect(app.getText('Weekly revenue')).toBeVisible();
  await app.takeScreenshot('dashboard-weeks');
  await app.page.route('**/dashboard', () => undefined, {times: 1});
  await app.pressButton('This month');
  await app.takeScreenshot('dashboard-loading', {isLoading: true});
  await app.pressButton('30 days');
  await app.setOffline(true);
  await expect(app.getText(/^Figures as of/)).toBeVisible();
  await app.takeScreenshot('dashboard-offline');
  await app.pressButton('7 days');
  await app.takeScreenshot('dashboard-offline-empty');
});

test('a new business', async ({app}) => {
  const business = await EmulatorBusiness.create();
  await app.signIn(business.admin);
  await expect(app.getText('Get ready to trade')).toBeVisible();
  await app.takeScreenshot('dashboard-new-business');
  await app.getButton(/^Expenses, /).click();
  await app.takeScreenshot('expenses-empty');
  await app.pressButton('Back');
  await app.openMore('Activity');
  await app.takeScreenshot('activity-empty');
  await app.pressButton('Back');
  await app.openMore('Reports');
  await app.getRow('Sales by product').click();
  await app.takeScreenshot('report-empty');
  await app.page.route('**/getReport', route =>
    route.fulfill({status: 500, json: {error: {status: 'INTERNAL', message: 'INTERNAL'}}}),
  );
  await app.pressButton('Today');
  await app.takeScreenshot('report-error');
});

test('a day with more returns than sales', async ({app}) => {
  const business = await EmulatorBusiness.create();
  const product = await addProduct(business);
  const occurredAt = new Date(Date.now() - 3 * 24 * 60 * 60 * 1000).toISOString();
  const sale = buildSale(business, [buildLine(product, {qty: 9})]);
  await business.admin.post('postSale', sale, {offline: true, occurredAt});
  await business.admin.post('postReturn', {
    id: randomUUID(),
    invoiceId: sale.id,
    lines: [{lineIndex: 0, qty: 3, restock: true}],
    refundMethod: 'cash',
  });
  await app.signIn(business.admin);
  await app.pressButton('Hide the checklist');
  await app.pressButton('7 days');
  await expect(app.getButton(/^Revenue, .* previous 7 days/)).toBeVisible();
  await app.tapChart(0.95);
  await app.takeScreenshot('dashboard-negative-day');
});

test('reports', async ({app}) => {
  await app.signInToSample('manager');
  await app.openMore('Reports');
  await app.takeScreenshot('reports');
  for (const title of REPORT_TITLES) {
    await app.getRow(title).click();
    await app.takeScreenshot(`report-${title.toLowerCase().replaceAll(' ', '-')}`);
    await app.pressButton('Back');
  }
  await app.getRow('Sales by product').click();
  await app.pressButton('Export');
  await app.takeScreenshot('report-export-menu');
});

test('expenses and activity', async ({app}) => {
  await app.signInToSample('manager');
  await app.openMore('Activity');
  await app.takeScreenshot('activity');
  await app.getRow('Changed prices').click();
  await app.takeScreenshot('activity-event');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.openMore('Expenses');
  await app.takeScreenshot('expenses');
  if (!app.isWide) {
    await app.pressButton('30 days');
    await app.takeScreenshot('expenses-periods');
    await app.pressButton('Close');
  }
  await app.getRow('Repairs').click();
  await app.takeScreenshot('expense-voided');
  await app.pressButton('Back');
  await app.getRow('Packaging').click();
  await app.takeScreenshot('expense-editor');
  await app.pressButton('Void expense');
  await app.takeScreenshot('expense-void');
  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await app.setOffline(true);
  await app.pressButton('Add expense');
  await app.pressButton('Save');
  await app.takeScreenshot('expense-errors');
  await app.getField('Amount').fill('42.50');
  await app.getButton(/^Category/).click();
  await app.takeScreenshot('expense-categories');
  await app.getRow('Bank fees').click();
  await app.pressButton('Save');
  await expect(app.getText('Waiting to sync')).toBeVisible();
  await app.takeScreenshot('expenses-offline');
});
