import {randomUUID} from 'node:crypto';

import {waitUntil} from '../../dev/tooling/processes';
import {ServerFaultError} from '../../src/api/errors';
import {countEntries, listUnsentEntries} from '../../src/database/queue';
import {buildRefusal} from '../support/fixtures';
import {buildInvoiceNumbers, PosFixture} from './PosFixture';

let pos;
let business;
let cashier;
let device;

beforeEach(async () => {
  pos = await PosFixture.create();
  ({business, cashier, device} = pos);
});

afterEach(() => pos.stopDevices());

function waitForRefusals(count) {
  return waitUntil(
    async () => (await countEntries(device.session.database)).refusedCount === count,
    `${count} refused entries`,
    40_000,
  );
}

describe('an entry that cannot post', () => {
  async function queueRefusedCustomerWithSales() {
    device.setNetwork(false);
    const customerId = randomUUID();
    await device.session.submitOperation('saveCustomer', {
      id: customerId,
      version: 0,
      name: 'Corner Deli',
      creditLimit: 5000,
    });
    await pos.sellProduct({}, {customerId});
    await pos.sellProduct();
    device.setNetwork(true);
    await waitForRefusals(1);
  }

  test('blocks only the entries that depend on it', async () => {
    await queueRefusedCustomerWithSales();
    expect(await listUnsentEntries(device.session.database)).toMatchObject([
      {op: 'saveCustomer', status: 'refused', lastError: buildRefusal('forbidden')},
      {op: 'postSale', status: 'pending'},
    ]);
  });

  test('posts with its dependants when it is retried after the cause is removed', async () => {
    await queueRefusedCustomerWithSales();
    await business.admin.call('setRole', {userId: cashier.userId, role: 'manager'});
    await waitUntil(() => device.session.member.role === 'manager', 'the new role', 30_000);
    const [refusedEntry] = await listUnsentEntries(device.session.database);
    await device.session.retryEntry(refusedEntry.clientOpId);
    await device.waitForSync();
    expect(await pos.listInvoiceNumbers()).toEqual(buildInvoiceNumbers(2));
  });

  test('is isolated and marked as refused when it makes its batch fail', async () => {
    await pos.sellOffline(3);
    const [, faultyEntry] = await listUnsentEntries(device.session.database);
    device.interceptRequest = async ({args, send}) => {
      if (args[1]?.ops?.some(request => request.clientOpId === faultyEntry.clientOpId)) {
        device.session.retrySync();
        throw new ServerFaultError('INTERNAL');
      }
      return send();
    };
    await device.reconnect();
    expect(await listUnsentEntries(device.session.database)).toMatchObject([
      {clientOpId: faultyEntry.clientOpId, status: 'refused'},
    ]);
  });
});
