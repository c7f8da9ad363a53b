import {addProduct, buildLine, buildSale, createRequest, EmulatorBusiness} from '../../../test/support/fixtures';
import {runOperations} from '../../src/runner/runOperations';
import {getDashboardOfDate} from './fixtures';

// Only `Date` is faked: the Firestore client needs its timers.
const REAL_TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

let business;
let product;

beforeAll(async () => {
  business = await EmulatorBusiness.create({timeZone: 'America/Chicago'});
  product = await addProduct(business);
});

/** Runs the operation runner in this process, where the server's clock can be set. */
async function postSaleAtServerTime(serverTime, options = {}) {
  const caller = {businessId: business.businessId, userId: business.admin.userId, role: 'admin'};
  const request = createRequest('postSale', buildSale(business, [buildLine(product)]), options);
  jest.useFakeTimers({now: new Date(serverTime), doNotFake: REAL_TIMER_APIS});
  try {
    const [result] = await runOperations(caller, [request]);
    return result;
  } finally {
    jest.useRealTimers();
  }
}

async function listRevenue(from, to) {
  const {dailyRevenue} = await business.admin.call('dashboard', {period: {from, to}});
  return dailyRevenue.map(({revenue}) => revenue);
}

test('a sale at 2026-02-01T01:00Z counts on 31 January in America/Chicago', async () => {
  await postSaleAtServerTime('2026-02-01T01:00:00Z');
  expect(await listRevenue('2026-01-31', '2026-02-01')).toEqual([1000, 0]);
});

test('the day on which daylight saving starts has 23 hours', async () => {
  for (const time of ['2026-03-08T05:59:59Z', '2026-03-08T06:00:00Z', '2026-03-09T04:59:59Z', '2026-03-09T05:00:00Z']) {
    await postSaleAtServerTime(time);
  }
  expect(await listRevenue('2026-03-07', '2026-03-09')).toEqual([1000, 2000, 1000]);
});

test('the day on which daylight saving ends has 25 hours', async () => {
  for (const time of ['2026-11-01T04:59:59Z', '2026-11-01T05:00:00Z', '2026-11-02T05:59:59Z', '2026-11-02T06:00:00Z']) {
    await postSaleAtServerTime(time);
  }
  expect(await listRevenue('2026-10-31', '2026-11-02')).toEqual([1000, 2000, 1000]);
});

test('an offline sale counts on the day when it occurred', async () => {
  await postSaleAtServerTime('2026-05-12T18:00:00Z', {offline: true, occurredAt: '2026-05-10T18:00:00Z'});
  expect(await listRevenue('2026-05-10', '2026-05-12')).toEqual([1000, 0, 0]);
});

test('an online sale ignores occurredAt', async () => {
  await postSaleAtServerTime('2026-05-22T18:00:00Z', {occurredAt: '2026-05-20T18:00:00Z'});
  expect(await listRevenue('2026-05-20', '2026-05-22')).toEqual([0, 0, 1000]);
});

describe.each([
  ['more than 5 minutes ahead', '2026-06-01', '2026-06-05T18:00:00Z'],
  ['more than 90 days behind', '2026-06-02', '2026-01-05T18:00:00Z'],
])('an offline sale from a clock %s', (_description, serverDate, occurredAt) => {
  let result;

  beforeAll(async () => {
    result = await postSaleAtServerTime(`${serverDate}T18:00:00Z`, {offline: true, occurredAt});
  });

  test('is flagged clockSkew', () => {
    expect(result.flags).toEqual(['clockSkew']);
  });

  test("counts on the server's date", async () => {
    expect((await getDashboardOfDate(business, serverDate)).revenue).toBe(1000);
  });
});
