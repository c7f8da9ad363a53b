import {addWarehouse, ApiClient, buildRefusal, EmulatorBusiness} from '../../../test/support/fixtures';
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

test('two simultaneous invitations create one member', async () => {
  const email = createEmail();
  await Promise.all([inviteMember(email), inviteMember(email)]);
  expect((await business.listRecords('members')).filter(member => member.email === email)).toHaveLength(1);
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

describe('an invitation that failed after the account was created', () => {
  test('can be repeated', async () => {
    const email = createEmail();
    await issueAccount(email, business.businessId, 'clerk');
    await inviteMember(email);
    expect(await getReadStatus(await acceptInvitation(email), business)).toBe(200);
  });

  test('does not reserve the address against another business', async () => {
    const email = createEmail();
    await issueAccount(email, otherBusiness.businessId, 'clerk');
    expect(await inviteMember(email)).toMatchObject({email, active: true});
  });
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
