import {Transaction} from 'firebase-admin/firestore';

import {addWarehouse, ApiClient, buildRefusal, EmulatorBusiness} from '../../../test/support/fixtures';
import {setRole as setRoleCallable} from '../../src/team/setRole';
import {buildExpense} from '../business/fixtures';
import {callAccountsApi, getClaims, getReadStatus} from './fixtures';

let business;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
});

async function setRole({userId}, changes) {
  await business.admin.call('setRole', {userId, ...changes});
  return business.getRecord('members', userId);
}

describe.each([
  ['demoted', {role: 'cashier'}],
  ['deactivated', {active: false}],
])('the old token of a %s manager', (_description, changes) => {
  let manager;

  beforeAll(async () => {
    manager = await business.addMember('manager');
    await setRole(manager, changes);
  });

  test('cannot post', async () => {
    await expect(manager.post('saveExpense', buildExpense())).rejects.toMatchObject(buildRefusal('forbidden'));
  });

  test('cannot read the dashboard', async () => {
    await expect(manager.call('dashboard', {period: 'today'})).rejects.toMatchObject(buildRefusal('forbidden'));
  });

  test('cannot read Firestore', async () => {
    expect(await getReadStatus(manager, business)).toBe(403);
  });
});

describe('a change of role', () => {
  let member;

  beforeAll(async () => {
    member = await business.addMember('cashier');
    await setRole(member, {role: 'manager'});
  });

  test('is in the next token', async () => {
    expect(getClaims(await ApiClient.signIn(member.email)).role).toBe('manager');
  });

  test('is in the profile that colleagues read', async () => {
    expect((await business.getRecord('memberProfiles', member.userId)).role).toBe('manager');
  });

  test('is logged with the admin and both roles', async () => {
    expect(await business.listRecords('auditEvents')).toContainEqual(
      expect.objectContaining({
        type: 'role',
        userId: business.admin.userId,
        subjectId: member.userId,
        changes: [{field: 'role', before: 'cashier', after: 'manager'}],
      }),
    );
  });
});

test('a deactivated member cannot sign in', async () => {
  const member = await business.addMember('clerk');
  await setRole(member, {active: false});
  await expect(ApiClient.signIn(member.email)).rejects.toThrow('USER_DISABLED');
});

test('a reactivated member has access again with the same password', async () => {
  const member = await business.addMember('clerk');
  await setRole(member, {active: false});
  await setRole(member, {active: true});
  expect(await getReadStatus(await ApiClient.signIn(member.email), business)).toBe(200);
});

test('a member who deleted their account can still be deactivated', async () => {
  const member = await business.addMember('clerk');
  await callAccountsApi('delete', {idToken: member.idToken});
  expect((await setRole(member, {active: false})).active).toBe(false);
});

test('a change of warehouses keeps the role', async () => {
  const {id} = await addWarehouse(business);
  const member = await business.addMember('clerk');
  expect(await setRole(member, {warehouseIds: [id]})).toMatchObject({role: 'clerk', warehouseIds: [id]});
});

test('a manager cannot promote themselves', async () => {
  const manager = await business.addMember('manager');
  await expect(manager.call('setRole', {userId: manager.userId, role: 'admin'})).rejects.toMatchObject(
    buildRefusal('forbidden'),
  );
});

test("another business's member is not found", async () => {
  const {admin} = await EmulatorBusiness.create();
  await expect(setRole(admin, {active: false})).rejects.toMatchObject(buildRefusal('notFound'));
});

test.each([{role: 'manager'}, {active: false}])('the last active admin is refused %j', async changes => {
  await expect(setRole(business.admin, changes)).rejects.toMatchObject(buildRefusal('lastAdmin'));
});

test('two admins who demote each other at once leave one admin, in the documents and the tokens', async () => {
  const sharedBusiness = await EmulatorBusiness.create();
  const [first, second] = [sharedBusiness.admin, await sharedBusiness.addMember('admin')];
  await Promise.allSettled([
    first.call('setRole', {userId: second.userId, role: 'clerk'}),
    second.call('setRole', {userId: first.userId, role: 'clerk'}),
  ]);
  const members = await sharedBusiness.listRecords('members');
  const clients = await Promise.all(members.map(({email}) => ApiClient.signIn(email)));
  expect(members.map(({role}) => role).sort()).toEqual(['admin', 'clerk']);
  expect(clients.map(client => getClaims(client).role)).toEqual(members.map(({role}) => role));
});

test('a change of role that fails to commit leaves the old role in the next token', async () => {
  const member = await business.addMember('clerk');
  const auth = {uid: business.admin.userId, token: getClaims(business.admin)};
  jest.spyOn(Transaction.prototype, 'set').mockImplementationOnce(() => {
    throw new Error('Injected write failure.');
  });
  await expect(setRoleCallable.run({auth, data: {userId: member.userId, role: 'manager'}})).rejects.toThrow('Injected');
  expect(getClaims(await ApiClient.signIn(member.email)).role).toBe('clerk');
});
