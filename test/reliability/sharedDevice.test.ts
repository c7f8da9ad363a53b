import {TEST_PASSWORD} from '../../dev/support/ApiClient';
import {HeadlessDevice} from '../../dev/support/HeadlessDevice';
import {waitUntil} from '../../dev/tooling/processes';
import {AccessError, ConnectionError, ServerFaultError} from '../../src/api/errors';
import {countEntries} from '../../src/database/queue';
import {listRecords} from '../../src/database/records';
import {addCustomer, addProduct, buildLine, buildSale, EmulatorBusiness} from '../support/fixtures';

let business;
let cashier;
let product;
let device;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  cashier = await business.addMember('cashier');
  product = await addProduct(business);
});

beforeEach(async () => {
  device = await HeadlessDevice.start(cashier);
});

afterEach(() => device.stop());

async function sellProduct() {
  const sale = buildSale(business, [buildLine(product)]);
  await device.session.submitOperation('postSale', sale);
  return sale.id;
}

function interceptCalls(intercept) {
  device.interceptRequest = request => (request.name === 'call' ? intercept(request) : request.send());
}

test("a late access error of one member does not end the next member's session", async () => {
  let rejectCall;
  interceptCalls(() => new Promise((_, reject) => (rejectCall = reject)));
  await sellProduct();
  await device.switchMember(business.admin);
  rejectCall(new AccessError('noAccess'));
  await device.session.takeOverEntries(cashier.userId);
  await device.waitForSync();
  expect(device.manager.store.getState().session?.member.userId).toBe(business.admin.userId);
});

test('signing out on a full disk leaves nobody signed in', async () => {
  device.interceptStatement = () => {
    throw new Error('database or disk is full');
  };
  await device.manager.signOut().catch(() => undefined);
  await expect(device.manager.backend.fetchMembership()).rejects.toMatchObject({reason: 'sessionExpired'});
});

test('entries that a manager took over but did not send return to their member', async () => {
  device.setNetwork(false);
  const saleId = await sellProduct();
  await device.switchMember(business.admin);
  interceptCalls(() => Promise.reject(new ConnectionError('The request was dropped.')));
  await device.session.takeOverEntries(cashier.userId);
  await device.switchMember(cashier);
  await device.waitForSync();
  expect((await business.getRecord('salesDocs', saleId)).createdBy).toBe(cashier.userId);
});

test('an entry that failed during a server outage is sent again at the next start', async () => {
  interceptCalls(async () => {
    device.session.retrySync();
    throw new ServerFaultError('INTERNAL');
  });
  const saleId = await sellProduct();
  await waitUntil(async () => (await countEntries(device.session.database)).refusedCount === 1, 'the refusal', 30_000);
  interceptCalls(({send}) => send());
  await device.restart();
  await device.waitForSync();
  expect((await business.getRecord('salesDocs', saleId)).status).toBe('paid');
});

test('a member who becomes a clerk keeps no copy of a sale whose response was lost', async () => {
  const member = await business.addMember('cashier');
  await device.switchMember(member);
  await device.waitForSync();
  interceptCalls(async ({send}) => {
    await send();
    device.setNetwork(false);
    throw new ConnectionError('The response was lost.');
  });
  await sellProduct();
  await waitUntil(() => device.session.store.getState().isOffline, 'the lost response', 30_000);
  await business.admin.call('setRole', {userId: member.userId, role: 'clerk'});
  await device.switchMember(member);
  await device.waitForSync();
  expect(await listRecords(device.session.database, 'salesDocs')).toEqual([]);
});

test('after a clerk used the device, the screens stay closed to a cashier until the customers are cached', async () => {
  await addCustomer(business);
  await device.switchMember(await business.addMember('clerk'));
  await device.manager.signOut();
  device.interceptRequest = ({name, send}) =>
    name === 'fetchPage' ? Promise.reject(new ConnectionError('The request was dropped.')) : send();
  await device.manager.signIn(cashier.email, TEST_PASSWORD);
  expect(device.session.store.getState().hasSyncedOnce).toBe(false);
});
