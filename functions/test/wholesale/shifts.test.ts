import {randomUUID} from 'node:crypto';

import {getCashVariance, getExpectedCash} from '@cratewell/domain';

import {
  addCustomer,
  addProduct,
  buildLine,
  buildRefusal,
  buildSale,
  EmulatorBusiness,
} from '../../../test/support/fixtures';
import {buildPayment} from '../sales/salesFixtures';

const OFFLINE = {offline: true};

let business;
let cashier;
let product;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  cashier = await business.addMember('cashier');
  product = await addProduct(business, {salePrice: 7500});
});

const buildOpening = () => ({id: randomUUID(), warehouseId: business.warehouseId, openingFloat: 5000});
const buildShiftSale = (shiftId, fields) => buildSale(business, [buildLine(product)], {shiftId, ...fields});
const buildCashMovement = (shiftId, fields) => ({
  id: randomUUID(),
  shiftId,
  direction: 'out',
  amount: 1200,
  reason: 'Window cleaner',
  ...fields,
});
const getShift = id => business.getRecord('shifts', id);

/** Opens offline, which earlier tests' open shifts do not prevent. */
async function openShift(client = cashier) {
  return (await client.post('openShift', buildOpening(), OFFLINE)).id;
}

test('a float of 50 and a sale of 75 paid with 100 in cash leave 125 expected', async () => {
  const shiftId = await openShift();
  await cashier.post('postSale', buildShiftSale(shiftId, {tenders: [{method: 'cash', amount: 10_000}]}));
  expect(getExpectedCash(await getShift(shiftId))).toBe(12_500);
});

test('a second shift cannot be opened online', async () => {
  await openShift();
  await expect(cashier.post('openShift', buildOpening())).rejects.toMatchObject(buildRefusal('invalidStatus'));
});

test('a cash refund leaves the drawer', async () => {
  const shiftId = await openShift(business.admin);
  const {id: invoiceId} = await cashier.post('postSale', buildShiftSale(null));
  const lines = [{lineIndex: 0, qty: 1, restock: true}];
  await business.admin.post('postReturn', {id: randomUUID(), invoiceId, lines, refundMethod: 'cash', shiftId});
  expect((await getShift(shiftId)).totals.refunds.cash).toBe(7500);
});

describe("an admin's reversal of a cashier's cash payment of 500", () => {
  let cashierShiftId;
  let adminShiftId;
  let payment;

  const reversePayment = () => business.admin.post('reverseCustomerPayment', {id: payment.id, shiftId: adminShiftId});
  const listCashCollections = () =>
    Promise.all([cashierShiftId, adminShiftId].map(async id => (await getShift(id)).totals.collections.cash));

  beforeEach(async () => {
    cashierShiftId = await openShift();
    adminShiftId = await openShift(business.admin);
    const fields = {method: 'cash', keepAsCredit: true, shiftId: cashierShiftId};
    payment = await cashier.post('recordCustomerPayment', buildPayment(await addCustomer(business), 50_000, fields));
  });

  test("is deducted from the cashier's shift while that is open", async () => {
    await reversePayment();
    expect(await listCashCollections()).toEqual([0, 0]);
  });

  test("is deducted from the admin's shift once the cashier's is closed", async () => {
    await cashier.post('closeShift', {id: cashierShiftId, countedCash: 55_000});
    await reversePayment();
    expect(await listCashCollections()).toEqual([50_000, -50_000]);
  });
});

describe('a closed shift', () => {
  let shiftId;

  beforeEach(async () => {
    shiftId = await openShift();
    await cashier.post('closeShift', {id: shiftId, countedCash: 12_500});
  });

  test('takes an offline sale that arrives late, and keeps the figure that it closed with', async () => {
    await cashier.post('postSale', buildShiftSale(shiftId), OFFLINE);
    const shift = await getShift(shiftId);
    expect(getCashVariance(shift)).toBe(0);
    expect(shift.closing.expectedCash).toBe(5000);
  });

  test('refuses an online sale', async () => {
    await expect(cashier.post('postSale', buildShiftSale(shiftId))).rejects.toMatchObject(
      buildRefusal('invalidStatus'),
    );
  });

  test('cannot be counted again', async () => {
    await expect(cashier.post('closeShift', {id: shiftId, countedCash: 5000}, OFFLINE)).rejects.toMatchObject(
      buildRefusal('invalidStatus'),
    );
  });
});

describe("another member's shift", () => {
  let shiftId;
  let customerId;

  beforeAll(async () => {
    shiftId = await openShift(business.admin);
    customerId = (await addCustomer(business, {creditLimit: 100_000})).id;
  });

  test.each([
    ['postSale', () => buildShiftSale(shiftId, {customerId, method: 'account'})],
    ['recordCustomerPayment', () => ({id: randomUUID(), customerId, method: 'cash', amount: 100, shiftId})],
    ['recordCashMovement', () => buildCashMovement(shiftId)],
    ['closeShift', () => ({id: shiftId, countedCash: 0})],
  ])("refuses a cashier's %s", async (op, buildPayload) => {
    await expect(cashier.post(op, buildPayload(), OFFLINE)).rejects.toMatchObject(buildRefusal('forbidden'));
  });

  test('can be closed by an admin', async () => {
    const id = await openShift();
    await business.admin.post('closeShift', {id, countedCash: 5000});
    expect((await getShift(id)).closing.userId).toBe(business.admin.userId);
  });
});

test('a sale in an unknown shift is refused', async () => {
  await expect(cashier.post('postSale', buildShiftSale(randomUUID()), OFFLINE)).rejects.toMatchObject(
    buildRefusal('notFound'),
  );
});
