import {randomUUID} from 'node:crypto';

import {addWarehouse, ApiClient, buildRefusal, EmulatorBusiness} from '../../../test/support/fixtures';
import {getAccounts} from '../../src/firebaseAdmin';
import {issueAccount} from '../../src/team/accounts';
import {acceptInvitation, callAccountsApi, createEmail, getClaims, getReadStatus, listMails} from './fixtures';

let business;
let otherBusiness;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  otherBusiness = await EmulatorBusiness.create();
});

async function inviteMember(email, fields = {}) {
  const {userId} = await business.admin.call('inviteMember', {email, role: 'clerk', ...fields});
  return business.getRecord('members', userId);
}

test('acceptance check 11: an invited clerk sets a password from the mail and signs in as a clerk', async () => {
  const email = createEmail();
  await inviteMember(email);
  expect(getClaims(await acceptInvitation(email))).toMatchObject({businessId: business.businessId, role: 'clerk'});
});

test('the default warehouses are the active ones', async () => {
  const {id, name} = await addWarehouse(business);
  await business.admin.post('saveWarehouse', {id, name, version: 1, active: false});
  expect((await inviteMember(createEmail())).warehouseIds).toEqual([business.warehouseId]);
});

test("another business's warehouse is not found", async () => {
  await expect(inviteMember(createEmail(), {warehouseIds: [otherBusiness.warehouseId]})).rejects.toMatchObject(
    buildRefusal('notFound'),
  );
});

test("another business's member is refused with emailInUse", async () => {
  await expect(inviteMember(otherBusiness.admin.email)).rejects.toMatchObject(buildRefusal('emailInUse'));
});

test('a manager cannot invite', async () => {
  const manager = await business.addMember('manager');
  await expect(manager.call('inviteMember', {email: createEmail(), role: 'clerk'})).rejects.toMatchObject(
    buildRefusal('forbidden'),
  );
});

test('two simultaneous invitations create one member, who has the account', async () => {
  const email = createEmail();
  await Promise.all([inviteMember(email), inviteMember(email)]);
  const members = (await business.listRecords('members')).filter(member => member.email === email);
  expect(members).toMatchObject([{userId: (await acceptInvitation(email)).userId}]);
});

describe('inviting an existing member, in upper case and with another role', () => {
  const email = createEmail();
  let memberBefore;
  let memberAfter;

  beforeAll(async () => {
    memberBefore = await inviteMember(email);
    memberAfter = await inviteMember(email.toUpperCase(), {role: 'admin'});
  });

  test('sends the mail again', async () => {
    expect(await listMails(email)).toHaveLength(2);
  });

  test('leaves the member unchanged', () => {
    expect(memberAfter).toEqual(memberBefore);
  });
});

test('repeating an invitation that failed before the account was created gives the same member an account', async () => {
  const email = createEmail();
  const {userId} = await inviteMember(email);
  await getAccounts().deleteUser(userId);
  await inviteMember(email);
  const client = await acceptInvitation(email);
  expect([client.userId, await getReadStatus(client, business)]).toEqual([userId, 200]);
});

test("an account with another business's claims and no member document does not reserve the address", async () => {
  const email = createEmail();
  await issueAccount({userId: randomUUID(), email, businessId: otherBusiness.businessId, role: 'admin', active: true});
  await inviteMember(email);
  expect(await getReadStatus(await acceptInvitation(email), business)).toBe(200);
});

describe('an account that was self-registered before the invitation', () => {
  const email = createEmail();
  const password = 'self-registered';
  let registrant;

  beforeAll(async () => {
    await callAccountsApi('signUp', {email, password});
    registrant = await ApiClient.signIn(email, password);
    await inviteMember(email, {role: 'manager'});
  });

  test('loses its password', async () => {
    await expect(ApiClient.signIn(email, password)).rejects.toThrow(/INVALID_/);
  });

  test('cannot read with its token', async () => {
    expect(await getReadStatus(registrant, business)).toBe(403);
  });

  test('cannot call with its token', async () => {
    await expect(registrant.call('dashboard', {period: 'today'})).rejects.toMatchObject(buildRefusal('forbidden'));
  });
});
