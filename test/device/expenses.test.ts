import {QUERIES} from '@cratewell/domain';

import {HeadlessDevice} from '../../dev/support/HeadlessDevice';
import {buildExpense, getDashboardOfDate} from '../../functions/test/business/fixtures';
import {readPage} from '../../src/sync/remoteReads';
import {EmulatorBusiness} from '../support/fixtures';

const DATE = '2026-03-02';

let business;
let device;

beforeEach(async () => {
  business = await EmulatorBusiness.create();
  device = await HeadlessDevice.start(business.admin);
  device.setNetwork(false);
  await device.session.submitOperation('saveExpense', buildExpense({date: DATE}));
});

afterEach(() => device.stop());

test('an expense added offline is listed before it is sent', async () => {
  const {items} = await readPage(device.session, QUERIES.expenses(), {limit: 50});
  expect(items).toMatchObject([{category: 'Rent', amount: 1500, changeSeq: 0}]);
});

test('an expense added offline counts once on its own date after a restart', async () => {
  await device.restart();
  await device.reconnect();
  expect(await getDashboardOfDate(business, DATE)).toMatchObject({expenses: 1500});
});
