import {range} from 'es-toolkit';

import {HeadlessDevice} from '../../dev/support/HeadlessDevice';
import {reconcileBusiness} from '../../scripts/reconcile/index';
import {addProduct, buildLine, buildSale, EmulatorBusiness} from '../support/fixtures';

const DAY_COUNT = 7;
const DAY_MS = 24 * 60 * 60 * 1000;
const SALE_COUNT = Number(process.env.QUEUED_SALE_COUNT ?? 70);
const TIMEOUT_MS = 120_000 + SALE_COUNT * 500;

let business;
let device;
let invoices;

function getSaleId(index) {
  return `sale-${String(index).padStart(6, '0')}`;
}

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  const product = await addProduct(business, {onHand: SALE_COUNT});
  device = await HeadlessDevice.start(await business.addMember('cashier'));
  device.setNetwork(false);
  const startTime = Date.now() - DAY_COUNT * DAY_MS;
  for (const index of range(SALE_COUNT)) {
    const id = getSaleId(index);
    await device.session.submitOperation('postSale', buildSale(business, [buildLine(product)], {id}), {clientOpId: id});
    const occurredAt = new Date(startTime + (index % DAY_COUNT) * DAY_MS).toISOString();
    await device.session.database.query('UPDATE queue SET occurred_at = ? WHERE client_op_id = ?', [occurredAt, id]);
  }
  await device.restart();
  device.setNetwork(true);
  await device.waitForSync(TIMEOUT_MS);
  invoices = await business.listRecords('salesDocs');
}, TIMEOUT_MS);

afterAll(() => device.stop());

describe(`${SALE_COUNT} sales from a week offline`, () => {
  test('post once each, in order and without flags', () => {
    expect(invoices.map(({id, number, flags}) => [id, Number(number.slice(-6)), flags])).toEqual(
      range(SALE_COUNT).map(index => [getSaleId(index), index + 1, []]),
    );
  });

  test('count on the days when they were made', async () => {
    expect(await business.listRecords('dailyTotals')).toHaveLength(DAY_COUNT);
  });

  test('leave the queue empty', async () => {
    const statement = 'SELECT client_op_id FROM queue UNION SELECT client_op_id FROM pending_effects';
    expect(await device.session.database.query(statement)).toEqual([]);
  });

  test(
    'reconcile without a discrepancy',
    async () => {
      expect(await reconcileBusiness(business.businessId)).toEqual([]);
    },
    TIMEOUT_MS,
  );
});
