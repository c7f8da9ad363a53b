import {randomUUID} from 'node:crypto';

import {getCashVariance, MAX_DOCUMENT_LINES} from '@cratewell/domain';
import {pick, range} from 'es-toolkit';

import {HeadlessDevice} from '../../dev/support/HeadlessDevice';
import {ConnectionError} from '../../src/api/errors';
import {listRecords} from '../../src/database/records';
import {findCurrentShift, findOpenShiftId} from '../../src/database/shifts';
import {findUnfinishedRepricing, runRepricing} from '../../src/sync/repricing';
import {
  addCustomer,
  addProduct,
  buildLine,
  buildProductPayload,
  buildSale,
  createRequest,
  EmulatorBusiness,
} from '../support/fixtures';

let business;
let device;

afterEach(() => device.stop());

describe('shifts', () => {
  let cashier;
  let product;
  let shiftId;

  beforeAll(async () => {
    business = await EmulatorBusiness.create();
    product = await addProduct(business, {salePrice: 7500});
  });

  beforeEach(async () => {
    cashier = await business.addMember('cashier');
    device = await HeadlessDevice.start(cashier);
    shiftId = randomUUID();
  });

  const submitOperation = (op, payload) => device.session.submitOperation(op, payload);
  const openShift = () =>
    submitOperation('openShift', {id: shiftId, warehouseId: business.warehouseId, openingFloat: 5000});
  const sellProduct = fields =>
    submitOperation('postSale', buildSale(business, [buildLine(product)], {shiftId, ...fields}));
  const getDeviceShift = () => device.session.database.transact(transaction => findCurrentShift(transaction, shiftId));
  const getOpenShiftId = () => findOpenShiftId(device.session.database, cashier.userId, business.warehouseId);
  const getFigures = shift => pick(shift, ['status', 'totals', 'cashMovements', 'closing']);

  test('the server reaches the figures that the device showed offline', async () => {
    const {id: customerId} = await addCustomer(business, {creditLimit: 100_000});
    await device.waitForSync();
    device.setNetwork(false);
    await openShift();
    const tenders = [
      {method: 'cash', amount: 2000},
      {method: 'card', amount: 2500},
      {method: 'account', amount: 4000},
    ];
    await sellProduct({customerId, tenders});
    await sellProduct({customerId, method: 'account'});
    await submitOperation('recordCustomerPayment', {
      id: randomUUID(),
      customerId,
      method: 'cash',
      amount: 6000,
      shiftId,
    });
    await submitOperation('recordCashMovement', {
      id: randomUUID(),
      shiftId,
      direction: 'out',
      amount: 1200,
      reason: 'Milk',
    });
    await submitOperation('closeShift', {id: shiftId, countedCash: 10_700});
    const offlineShift = await getDeviceShift();

    await device.reconnect();

    expect(getCashVariance(offlineShift)).toBe(-100);
    expect(getFigures(await business.getRecord('shifts', shiftId))).toEqual(getFigures(offlineShift));
    expect(getFigures(await getDeviceShift())).toEqual(getFigures(offlineShift));
  });

  test('a sale counts once at every step of a sync whose first response is lost', async () => {
    await openShift();
    await device.waitForSync();
    device.setNetwork(false);
    await sellProduct();
    const saleCounts = new Set();
    let isResponseLost = false;
    device.interceptRequest = async ({name, send}) => {
      saleCounts.add((await getDeviceShift()).totals.saleCount);
      const response = await send();
      if (name === 'call' && !isResponseLost) {
        isResponseLost = true;
        throw new ConnectionError('The response was lost.');
      }
      return response;
    };

    await device.reconnect();

    saleCounts.add((await getDeviceShift()).totals.saleCount);
    expect([...saleCounts]).toEqual([1]);
  });

  test('a shift opened offline is still open after a restart', async () => {
    device.setNetwork(false);
    await openShift();
    await device.restart();
    expect(await getOpenShiftId()).toBe(shiftId);
  });

  test('a shift closed offline is no longer the open one', async () => {
    await openShift();
    await device.waitForSync();
    device.setNetwork(false);
    await submitOperation('closeShift', {id: shiftId, countedCash: 5000});
    expect(await getOpenShiftId()).toBeNull();
  });

  test('a shift that a manager closed elsewhere is no longer the open one', async () => {
    await openShift();
    await device.waitForSync();
    await business.admin.post('closeShift', {id: shiftId, countedCash: 5000});
    await device.waitForSync();
    expect(await getOpenShiftId()).toBeNull();
  });

  test('after a manager used the device, a cashier has their open shift and no other', async () => {
    await openShift();
    await device.waitForSync();
    await business.admin.post('openShift', {id: randomUUID(), warehouseId: business.warehouseId, openingFloat: 0});
    for (const member of [business.admin, cashier]) {
      await device.switchMember(member);
    }
    expect(await listRecords(device.session.database, 'shifts')).toMatchObject([{id: shiftId, status: 'open'}]);
  });
});

test('a repricing that lost a response finishes after a restart and changes each price once', async () => {
  business = await EmulatorBusiness.create();
  const payloads = range(MAX_DOCUMENT_LINES + 1).map(() => buildProductPayload({salePrice: 1000}));
  await business.admin.postAll(payloads.map(payload => createRequest('saveProduct', payload)));
  device = await HeadlessDevice.start(business.admin);
  const lines = payloads.map(({id}) => ({productId: id, version: 1}));
  device.interceptRequest = async ({name, send}) => {
    const response = await send();
    if (name === 'call') {
      throw new ConnectionError('The response was lost.');
    }
    return response;
  };
  const repricing = {id: randomUUID(), category: 'Oils', changeBp: 1000, lines};
  await expect(runRepricing(device.session, repricing, () => undefined)).rejects.toThrow(ConnectionError);
  device.interceptRequest = ({send}) => send();
  await device.restart();

  const unfinished = await findUnfinishedRepricing(device.session.database);
  const skippedNames = await runRepricing(device.session, unfinished, () => undefined);

  expect(skippedNames).toEqual([]);
  expect(new Set((await business.listRecords('products')).map(({salePrice}) => salePrice))).toEqual(new Set([1100]));
});
