import {expect, test} from '../support/app';

test('a cashier’s shift', async ({app}) => {
  await app.signInToSample('cashier');
  await expect(app.getButton('Shift')).toBeVisible();
  // Offline, the closing stays on this device and the sample is unchanged.
  await app.setOffline(true);
  await app.takeScreenshot('shifts-pos');
  await app.pressButton('Shift');
  await app.takeScreenshot('shifts-open');
  await app.pressButton('Cash in or out');
  await app.getField('Amount').fill('40');
  await app.pressButton('Record cash out');
  await app.takeScreenshot('shifts-cash-out-error');
  await app.getField('Reason').fill('Bank drop');
  await app.pressButton('Record cash out');
  await app.pressButton('Close shift');
  await app.getField('Counted cash').fill('180');
  await app.takeScreenshot('shifts-count');
  await app.pressButton('Close shift');
  await app.takeScreenshot('shifts-count-confirmation');
  await app.pressButton('Confirm count');
  await expect(app.getButton('Share PDF')).toBeVisible();
  await app.takeScreenshot('shifts-report-offline');
  await app.pressButton('Back');
  await app.pressButton('Open shift');
  await app.takeScreenshot('shifts-float');
});

test('all shifts', async ({app}) => {
  await app.signInToSample('manager');
  await app.openMore('Shifts');
  await app.takeScreenshot('shifts-all');
  await app.getRow('$4.50 short').click();
  await app.takeScreenshot('shifts-report');
  await app.pressButton('Back');
  await app.getRow('Luis Ortega').click();
  await app.takeScreenshot('shifts-report-open');
});

test('price lists', async ({app}) => {
  await app.signInToSample('manager');
  await app.openMore('Price lists');
  await app.takeScreenshot('price-lists');
  await app.getRow('Schools and charities').click();
  await app.takeScreenshot('price-list-empty');
  await app.pressButton('Back');
  await app.getRow('Trade').click();
  await app.takeScreenshot('price-list');
  await app.getRow('Bread flour').click();
  await app.takeScreenshot('price-editor-below-cost');
  await app.pressButton('Back');
  await app.getRow('Extra virgin olive oil').click();
  await app.takeScreenshot('price-editor-packs');
  await app.pressButton('Back');
  await app.pressButton('Edit');
  await app.getField('Off standard prices').fill('25');
  await app.takeScreenshot('price-list-editor');
});

test('repricing', async ({app}) => {
  await app.signInToSample('manager');
  await app.openMore('Price lists');
  await app.pressButton('Reprice');
  await app.takeScreenshot('reprice-empty');
  await app.getButton(/^Category/).click();
  await app.getRow('Oils and sauces').click();
  await app.pressButton('Lower');
  await app.getField('Percentage').fill('25');
  await app.takeScreenshot('reprice-preview');
  // The request never reaches the server, so the sample is unchanged.
  await app.page.route('**/postOp', route => route.abort());
  await app.getButton(/^Reprice \d+ products/).click();
  await app.pressButton('Change prices');
  await expect(app.getText('Repricing didn’t finish')).toBeVisible();
  await app.takeScreenshot('reprice-interrupted');
});
