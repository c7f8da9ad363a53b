import {SAMPLE_LOGINS} from '../../dev/sample/logins';
import {expect, test} from '../support/app';

test('the team', async ({app}) => {
  await app.signInToSample('admin');
  await app.openMore('Team');
  await app.takeScreenshot('team');
  await app.getRow(SAMPLE_LOGINS.clerk.name).click();
  await app.takeScreenshot('team-member');
  await app.pressButton('Resend invitation');
  await expect(app.getText(/^Invitation sent/)).toBeVisible();
  await app.takeScreenshot('team-invitation-sent');
  await app.pressButton('Dismiss');
  await app.pressButton('Deactivate');
  await app.takeScreenshot('team-deactivate');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton('Invite');
  await app.pressButton('Send invitation');
  await app.takeScreenshot('team-invite');
  await app.pressButton('Role: Cashier');
  await app.takeScreenshot('team-roles');
});

test('the settings', async ({app}) => {
  await app.signInToSample('admin');
  await app.openMore('My approval PIN');
  await app.takeScreenshot('approval-pin');
  await app.pressButton('Back');
  await app.openMore('Settings');
  await app.takeScreenshot('settings');
  await app.pressButton('Edit details');
  await app.takeScreenshot('settings-details');
  await app.pressButton('Back');
  await app.getRow('Standard').click();
  await app.getField('Rate').fill('17.5');
  await app.takeScreenshot('settings-tax-rate');
});
