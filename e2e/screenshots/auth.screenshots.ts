import {SAMPLE_LOGINS} from '../../dev/sample/logins';
import {EmulatorBusiness} from '../../test/support/fixtures';
import {expect, test} from '../support/app';

test('sign-in', async ({app}) => {
  await app.submitSignIn(SAMPLE_LOGINS.manager.email, 'wrong-password');
  await expect(app.getText('Email or password incorrect')).toBeVisible();
  await app.takeScreenshot('auth-sign-in-error');
  await app.pressButton('Forgot password?');
  await app.takeScreenshot('auth-reset-password');
  await app.pressButton('Close');
  await app.page.route('**/*:runQuery*', route => setTimeout(() => route.continue().catch(() => undefined), 400));
  await app.submitSignIn(SAMPLE_LOGINS.manager.email);
  await expect(app.getText(/ of .* records/)).toBeVisible();
  await app.takeScreenshot('auth-first-sync');
  await expect(app.getText('Where are you working?')).toBeVisible();
  await app.takeScreenshot('auth-warehouse-picker');
  await app.getRow('Main depot').click();
  await app.getTab('More').click();
  await app.takeScreenshot('more');
  await app.pressButton('Account');
  await app.takeScreenshot('account-menu');
});

test('an account without access', async ({app}) => {
  const business = await EmulatorBusiness.create();
  const cashier = await business.addMember('cashier');
  await business.admin.call('setRole', {userId: cashier.userId, active: false});
  await app.submitSignIn(cashier.email);
  await expect(app.getText(/^Your account has no access/)).toBeVisible();
  await app.takeScreenshot('auth-no-access');
  await app.setOffline(true);
  await app.submitSignIn(business.admin.email);
  await expect(app.getButton('Retry')).toBeVisible();
  await app.takeScreenshot('auth-offline');
});
