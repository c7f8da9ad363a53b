import {waitUntil} from '../../dev/tooling/processes';
import {findRecord} from '../../src/database/records';
import {buildInvoiceNumbers, PosFixture} from './PosFixture';

let pos;
let business;
let cashier;
let product;
let device;

beforeEach(async () => {
  pos = await PosFixture.create();
  ({business, cashier, product, device} = pos);
});

afterEach(() => pos.stopDevices());

describe('a change of membership', () => {
  test('a promoted cashier posts all 40 queued sales', async () => {
    await pos.sellOffline(40);
    await business.admin.call('setRole', {userId: cashier.userId, role: 'manager'});
    await device.reconnect();
    expect(await pos.listInvoiceNumbers()).toEqual(buildInvoiceNumbers(40));
  });

  test('a role change reaches an open session', async () => {
    await business.admin.call('setRole', {userId: cashier.userId, role: 'manager'});
    await waitUntil(() => device.session.member.role === 'manager', 'the new role', 30_000);
    await device.waitForSync();
    expect(await findRecord(device.session.database, 'productCosts', product.id)).toMatchObject({avgCost: 0});
  });

  describe('deactivation', () => {
    beforeEach(async () => {
      await pos.sellOffline(2);
      await business.admin.call('setRole', {userId: cashier.userId, active: false});
      device.setNetwork(true);
      await waitUntil(() => device.manager.store.getState().signOutCause === 'noAccess', 'the sign-out', 30_000);
    });

    test('keeps the queue for a manager to send', async () => {
      await device.signIn(business.admin);
      await device.session.takeOverEntries(cashier.userId);
      await device.waitForSync();
      expect(await business.listRecords('salesDocs')).toMatchObject([
        {createdBy: cashier.userId},
        {createdBy: cashier.userId},
      ]);
    });
  });
});
