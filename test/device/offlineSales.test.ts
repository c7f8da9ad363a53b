import {randomUUID} from 'node:crypto';

import {range} from 'es-toolkit';

import {buildAdjustment} from '../../functions/test/inventory/fixtures';
import {findRecord} from '../../src/database/records';
import {PosCart} from '../../src/store/PosCart';
import {
  addCustomer,
  addProduct,
  buildLine,
  buildProductPayload,
  buildRefusal,
  buildSale,
  getStockLevel,
} from '../support/fixtures';
import {buildInvoiceNumbers, PosFixture} from './PosFixture';

let pos;
let business;
let product;
let device;

beforeEach(async () => {
  pos = await PosFixture.create();
  ({business, product, device} = pos);
});

afterEach(() => pos.stopDevices());

describe('an offline sale', () => {
  test('lowers the shown stock once, before and after it syncs', async () => {
    await pos.sellOffline(1);
    const stockWhileQueued = await pos.getShownStock();
    await device.reconnect();
    expect([stockWhileQueued, await pos.getShownStock()]).toEqual([99, 99]);
  });

  test('gets its number on the device when it posts', async () => {
    device.setNetwork(false);
    const id = randomUUID();
    await pos.sellProduct({}, {id});
    await device.reconnect();
    expect((await findRecord(device.session.database, 'salesDocs', id)).number).toBe('INV-000001');
  });

  test('is checked against the stock that earlier queued sales left', async () => {
    device.setNetwork(false);
    await pos.sellProduct({qty: 100});
    await expect(pos.sellProduct()).rejects.toMatchObject(buildRefusal('insufficientStock'));
  });

  test('is checked against the credit that earlier queued sales left', async () => {
    const customer = await addCustomer(business, {creditLimit: 1500});
    await device.waitForSync();
    device.setNetwork(false);
    await pos.sellProduct({}, {customerId: customer.id, method: 'account'});
    await expect(pos.sellProduct({}, {customerId: customer.id, method: 'account'})).rejects.toMatchObject(
      buildRefusal('creditLimitExceeded', {excessAmount: 500}),
    );
  });

  test('survives a restart without a network', async () => {
    await pos.sellOffline(3);
    await device.restart();
    await device.reconnect();
    expect(await pos.listInvoiceNumbers()).toEqual(buildInvoiceNumbers(3));
  });

  test("still counts in the next user's stock", async () => {
    const otherCashier = await business.addMember('cashier');
    await pos.sellOffline(2);
    await device.switchMember(otherCashier);
    expect(await pos.getShownStock()).toBe(98);
  });
});

describe('several devices', () => {
  test('two that each sell the last unit offline both post, flagged', async () => {
    await pos.sellProduct({qty: 99});
    const secondDevice = await pos.startDevice();
    await pos.sellOffline(1);
    await pos.sellOffline(1, secondDevice);
    await business.admin.post('postSale', buildSale(business, [buildLine(product)]));
    await device.reconnect();
    await secondDevice.reconnect();
    expect(await business.listRecords('reviewItems')).toMatchObject([
      {flags: ['negativeStock']},
      {flags: ['negativeStock']},
    ]);
    expect((await getStockLevel(business, product)).onHand).toBe(-2);
  });

  test('four that post at once get gapless numbers', async () => {
    await Promise.all(range(3).map(() => pos.startDevice()));
    await Promise.all(pos.devices.map(seller => pos.sellOffline(5, seller)));
    await Promise.all(pos.devices.map(seller => seller.reconnect()));
    expect(await pos.listInvoiceNumbers()).toEqual(buildInvoiceNumbers(20));
  });
});

describe('the cache', () => {
  test('follows a change that another client makes', async () => {
    await business.admin.post('adjustStock', buildAdjustment(business, product, -4));
    await device.waitForSync();
    expect(await pos.getShownStock()).toBe(96);
  });

  test('is rebuilt without touching the queue', async () => {
    await pos.sellOffline(2);
    await device.session.rebuildCache();
    await device.reconnect();
    expect([await pos.getShownStock(), await pos.listInvoiceNumbers()]).toEqual([98, buildInvoiceNumbers(2)]);
  });
});

test('an offline sale of a pack that is resized before it syncs deducts the size that was sold', async () => {
  const pack = {id: 'case', name: 'Case', unitCount: 12, salePrice: 1000};
  const packedProduct = await addProduct(business, {onHand: 100, packs: [pack]});
  await device.waitForSync();
  device.setNetwork(false);
  const cart = new PosCart(device.session);
  cart.start();
  await cart.addProduct({product: packedProduct, packId: 'case'});
  await cart.submit('postSale', {
    ...cart.buildPayload(randomUUID(), business.warehouseId),
    tenders: [{method: 'cash', amount: 1000}],
  });
  const {id, version} = packedProduct;
  await business.admin.post('saveProduct', buildProductPayload({id, version, packs: [{...pack, unitCount: 6}]}));
  await device.reconnect();
  expect((await getStockLevel(business, packedProduct)).onHand).toBe(88);
});
