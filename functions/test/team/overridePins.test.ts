import {randomUUID} from 'node:crypto';

import {
  addProduct,
  buildLine,
  buildRefusal,
  buildSale,
  createRequest,
  EmulatorBusiness,
} from '../../../test/support/fixtures';
import {getBusinessReference} from '../../src/firebaseAdmin';

const PIN = '482913';
const WRONG_PIN = '000000';

let business;
let cashier;
let manager;
let product;

async function addManagerWithPin() {
  const member = await business.addMember('manager');
  await member.call('setOverridePin', {pin: PIN});
  return member;
}

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  cashier = await business.addMember('cashier');
  manager = await addManagerWithPin();
  product = await addProduct(business);
});

function buildOverrideRequest() {
  const lines = [buildLine(product, {unitPrice: 800})];
  return createRequest('postSale', buildSale(business, lines, {override: {reason: 'Dented tin'}}));
}

/** Returns the approved request. */
async function approveSale(approver = manager, pin = PIN) {
  const request = buildOverrideRequest();
  await cashier.call('approveOverride', {...request, managerId: approver.userId, pin});
  return request;
}

async function enterWrongPin(approver, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await expect(approveSale(approver, WRONG_PIN)).rejects.toMatchObject(buildRefusal('invalidPin'));
  }
}

describe('setOverridePin', () => {
  test('stores a salted hash and never the PIN', async () => {
    const record = await business.getRecord('overridePins', manager.userId);
    const otherRecord = await business.getRecord('overridePins', (await addManagerWithPin()).userId);
    expect(Object.values(record)).not.toContain(PIN);
    expect(record.hash).not.toBe(otherRecord.hash);
  });

  test('shows colleagues that the manager has a PIN', async () => {
    expect((await business.getRecord('memberProfiles', manager.userId)).hasPin).toBe(true);
  });

  test('refuses a PIN of five digits', async () => {
    await expect(manager.call('setOverridePin', {pin: '12345'})).rejects.toMatchObject(buildRefusal('validation'));
  });

  test('is forbidden to a cashier', async () => {
    await expect(cashier.call('setOverridePin', {pin: PIN})).rejects.toMatchObject(buildRefusal('forbidden'));
  });
});

describe('an approval', () => {
  test('lets the cashier post, and the log names both members', async () => {
    const {id} = await cashier.call('postOp', await approveSale());
    expect((await business.listRecords('auditEvents')).filter(event => event.subjectId === id)).toMatchObject([
      {type: 'override', userId: cashier.userId, managerId: manager.userId, reason: 'Dented tin'},
    ]);
  });

  test('is required for an override', async () => {
    await expect(cashier.call('postOp', buildOverrideRequest())).rejects.toMatchObject(buildRefusal('forbidden'));
  });

  test('does not cover a changed payload', async () => {
    const request = await approveSale();
    const payload = {...request.payload, lines: [buildLine(product, {unitPrice: 1})]};
    await expect(cashier.call('postOp', {...request, payload})).rejects.toMatchObject(buildRefusal('forbidden'));
  });

  test('does not cover another clientOpId', async () => {
    const request = {...(await approveSale()), clientOpId: randomUUID()};
    await expect(cashier.call('postOp', request)).rejects.toMatchObject(buildRefusal('forbidden'));
  });

  test('does not cover another cashier', async () => {
    const otherCashier = await business.addMember('cashier');
    await expect(otherCashier.call('postOp', await approveSale())).rejects.toMatchObject(buildRefusal('forbidden'));
  });

  test.each([{role: 'cashier'}, {active: false}])('is refused once the manager has %j', async changes => {
    const formerManager = await addManagerWithPin();
    await business.admin.call('setRole', {userId: formerManager.userId, ...changes});
    await expect(approveSale(formerManager)).rejects.toMatchObject(buildRefusal('invalidPin'));
  });
});

describe('the lock', () => {
  async function addLockedManager() {
    const member = await addManagerWithPin();
    await enterWrongPin(member, 5);
    return member;
  }

  test('refuses the correct PIN after five failures', async () => {
    await expect(approveSale(await addLockedManager())).rejects.toMatchObject(
      buildRefusal('pinLocked', {lockedUntil: expect.any(String)}),
    );
  });

  test('ends at lockedUntil', async () => {
    const member = await addLockedManager();
    const pinReference = getBusinessReference(business.businessId).collection('overridePins').doc(member.userId);
    await pinReference.update({lockedUntil: new Date(Date.now() - 1000).toISOString()});
    await expect(approveSale(member)).resolves.toBeDefined();
  });

  test('counts only consecutive failures', async () => {
    await enterWrongPin(manager, 4);
    await approveSale();
    await enterWrongPin(manager, 1);
    await expect(approveSale()).resolves.toBeDefined();
  });
});
