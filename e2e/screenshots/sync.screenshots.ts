import {EmulatorBusiness} from '../../test/support/fixtures';
import {expect, test} from '../support/app';

test('a change that the server refuses', async ({app}) => {
  const business = await EmulatorBusiness.create();
  const manager = await business.addMember('manager', {name: 'Dana Mercer'});
  await app.signIn(manager);
  await app.openMore('Sync queue');
  await app.takeScreenshot('sync-queue-empty');
  await app.pressButton('Back');
  await app.openMore('Expenses');
  await app.setOffline(true);
  await app.getButton('Add expense').first().click();
  await app.getField('Amount').fill('42.50');
  await app.getButton(/^Category/).click();
  await app.getRow('Bank fees').click();
  await app.pressButton('Save');
  await expect(app.getText('Waiting to sync')).toBeVisible();
  await business.admin.call('setRole', {userId: manager.userId, role: 'cashier'});
  await app.setOffline(false);
  await expect(app.getText(/needs attention/)).toBeVisible();
  await app.takeScreenshot('sync-refused-banner');
  await app.pressButton('View');
  await app.takeScreenshot('sync-queue-refused');
  await app.getRow('Needs attention').click();
  await app.takeScreenshot('sync-queue-entry');
});
