import {randomUUID} from 'node:crypto';

import {range} from 'es-toolkit';

import {HeadlessDevice} from '../../dev/support/HeadlessDevice';
import {waitUntil} from '../../dev/tooling/processes';
import {ConnectionError, ServerFaultError} from '../../src/api/errors';
import {getStockByProduct} from '../../src/database/catalog';
import {countEntries, listUnsentEntries} from '../../src/database/queue';
import {findRecord} from '../../src/database/records';
import {PosCart} from '../../src/store/PosCart';
import {
  addCustomer,
  addProduct,
  buildLine,
  buildRefusal,
  buildSale,
  EmulatorBusiness,
  getStockLevel,
} from '../support/fixtures';

let business;
let cashier;
let product;
let device;
let devices;

async function startDevice(member = cashier) {
  devices.push(await HeadlessDevice.start(member));
  return devices.at(-1);
}

beforeEach(async () => {
  devices = [];
  business = await EmulatorBusiness.create();
  cashier = await business.addMember('cashier');
  product = await addProduct(business, {onHand: 100});
  device = await startDevice();
});

afterEach(() => Promise.all(devices.map(startedDevice => startedDevice.stop())));

function sellProduct(seller = device, lineFields = {}, saleFields = {}) {
  return seller.session.submitOperation('postSale', buildSale(business, [buildLine(product, lineFields)], saleFields));
}

async function sellOffline(saleCount, seller = device) {
  seller.setNetwork(false);
  for (let index = 0; index < saleCount; index++) {
    await sellProduct(seller);
  }
}

async function getShownStock(shownOn = device) {
  return (await getStockByProduct(shownOn.session.database, [product.id], business.warehouseId)).get(product.id).onHand;
}

async function listInvoiceNumbers() {
  return (await business.listRecords('salesDocs')).map(invoice => invoice.number).sort();
}

function buildNumbers(count) {
  return range(1, count + 1).map(number => `INV-${String(number).padStart(6, '0')}`);
}

/** Applies `intercept` to the next `postOps` call only. */
function interceptNextBatch(intercept) {
  device.interceptRequest = request => {
    if (request.args[0] !== 'postOps') {
      return request.send();
    }
    device.interceptRequest = ({send}) => send();
    return intercept(request);
  };
}

function waitForRefusals(count) {
  return waitUntil(
    async () => (await countEntries(device.session.database)).refusedCount === count,
    `${count} refused entries`,
    40_000,
  );
}

describe('an offline sale', () => {
  test('lowers the shown stock once, before and after it syncs', async () => {
    await sellOffline(1);
    const stockWhileQueued = await getShownStock();
    await device.reconnect();
    expect([stockWhileQueued, await getShownStock()]).toEqual([99, 99]);
  });

  test('gets its number on the device when it posts', async () => {
    device.setNetwork(false);
    const id = randomUUID();
    await sellProduct(device, {}, {id});
    await device.reconnect();
    expect((await findRecord(device.session.database, 'salesDocs', id)).number).toBe('INV-000001');
  });

  test('is checked against the stock that earlier queued sales left', async () => {
    device.setNetwork(false);
    await sellProduct(device, {qty: 100});
    await expect(sellProduct()).rejects.toMatchObject(buildRefusal('insufficientStock'));
  });

  test('is checked against the credit that earlier queued sales left', async () => {
    const customer = await addCustomer(business, {creditLimit: 1500});
    await device.waitForSync();
    device.setNetwork(false);
    await sellProduct(device, {}, {customerId: customer.id, method: 'account'});
    await expect(sellProduct(device, {}, {customerId: customer.id, method: 'account'})).rejects.toMatchObject(
      buildRefusal('creditLimitExceeded', {excessAmount: 500}),
    );
  });

  test('survives a restart without a network', async () => {
    await sellOffline(3);
    await device.restart();
    await device.reconnect();
    expect(await listInvoiceNumbers()).toEqual(buildNumbers(3));
  });

  test("still counts in the next user's stock", async () => {
    const otherCashier = await business.addMember('cashier');
    await sellOffline(2);
    await device.manager.signOut();
    device.setNetwork(true);
    await device.signIn(otherCashier);
    expect(await getShownStock()).toBe(98);
  });
});

describe('a lost response', () => {
  beforeEach(async () => {
    interceptNextBatch(async ({send}) => {
      await send();
      throw new ConnectionError('The response was lost.');
    });
    await sellProduct();
    await device.waitForSync();
  });

  test('posts one invoice', async () => {
    expect(await listInvoiceNumbers()).toEqual(buildNumbers(1));
  });

  test('deducts the shown stock once', async () => {
    expect(await getShownStock()).toBe(99);
  });
});

describe('the cart of a sale that the server refuses', () => {
  let cart;

  async function restoreCart() {
    cart = new PosCart(device.session);
    cart.start();
    await cart.setCustomer(null);
  }

  async function takeAllStock() {
    await business.admin.post('postSale', buildSale(business, [buildLine(product, {qty: 100})]));
  }

  function chargeCart() {
    return cart.submit('postSale', {
      ...cart.buildPayload(randomUUID(), business.warehouseId),
      tenders: [{method: 'cash', amount: 1000}],
    });
  }

  beforeEach(async () => {
    await restoreCart();
    await cart.addProduct({product, packId: null});
  });

  test('is restored when the refusal is prompt', async () => {
    const error = {code: 'failed-precondition', message: 'No stock.', details: {reason: 'insufficientStock'}};
    interceptNextBatch(async () => ({results: [{error}]}));
    await expect(chargeCart()).rejects.toMatchObject(buildRefusal('insufficientStock'));
    await device.restart();
    await restoreCart();
    expect(cart.getDraft().lines).toHaveLength(1);
  });

  test('posts once, flagged, when the refusal comes after the receipt', async () => {
    let charged;
    interceptNextBatch(async ({send}) => {
      await Promise.all([takeAllStock(), charged]);
      return send();
    });
    await (charged = chargeCart());
    await device.waitForSync();
    expect(
      (await business.listRecords('salesDocs')).filter(invoice => invoice.createdBy === cashier.userId),
    ).toMatchObject([{flags: ['negativeStock']}]);
  });

  describe('when the app is killed while it waits', () => {
    beforeEach(async () => {
      const isSent = new Promise(resolve => interceptNextBatch(() => new Promise(() => resolve())));
      void chargeCart();
      await isSent;
      await device.restart();
      await device.waitForSync();
    });

    test('posts one invoice', async () => {
      expect(await listInvoiceNumbers()).toEqual(buildNumbers(1));
    });

    test('is not left to charge again', async () => {
      await restoreCart();
      expect(cart.getDraft().lines).toEqual([]);
    });
  });

  test('stays, with nothing queued, when SQLite cannot commit', async () => {
    device.interceptStatement = sql => {
      if (sql === 'COMMIT') {
        throw new Error('database or disk is full');
      }
    };
    await expect(chargeCart()).rejects.toThrow('disk is full');
    device.interceptStatement = () => undefined;
    expect([cart.getDraft().lines.length, await listUnsentEntries(device.session.database)]).toEqual([1, []]);
  });
});

describe('several devices', () => {
  test('two that each sell the last unit offline both post, flagged', async () => {
    await sellProduct(device, {qty: 99});
    const secondDevice = await startDevice();
    await sellOffline(1);
    await sellOffline(1, secondDevice);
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
    await Promise.all(range(3).map(() => startDevice()));
    await Promise.all(devices.map(seller => sellOffline(5, seller)));
    await Promise.all(devices.map(seller => seller.reconnect()));
    expect(await listInvoiceNumbers()).toEqual(buildNumbers(20));
  });
});

describe('a change of membership', () => {
  test('a promoted cashier posts all 40 queued sales', async () => {
    await sellOffline(40);
    await business.admin.call('setRole', {userId: cashier.userId, role: 'manager'});
    await device.reconnect();
    expect(await listInvoiceNumbers()).toEqual(buildNumbers(40));
  });

  test('a role change reaches an open session', async () => {
    await business.admin.call('setRole', {userId: cashier.userId, role: 'manager'});
    await waitUntil(() => device.session.member.role === 'manager', 'the new role', 30_000);
    await device.waitForSync();
    expect(await findRecord(device.session.database, 'productCosts', product.id)).toMatchObject({avgCost: 0});
  });

  describe('deactivation', () => {
    beforeEach(async () => {
      await sellOffline(2);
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
    await sellProduct(device, {}, {customerId});
    await sellProduct();
    device.setNetwork(true);
    await waitForRefusals(1);
  }

  test('holds back only the entries that depend on it', async () => {
    await queueRefusedCustomerWithSales();
    expect(await listUnsentEntries(device.session.database)).toMatchObject([
      {op: 'saveCustomer', status: 'refused', lastError: buildRefusal('forbidden')},
      {op: 'postSale', status: 'pending'},
    ]);
  });

  test('posts with its dependants when it is retried after the cause is gone', async () => {
    await queueRefusedCustomerWithSales();
    await business.admin.call('setRole', {userId: cashier.userId, role: 'manager'});
    await waitUntil(() => device.session.member.role === 'manager', 'the new role', 30_000);
    const [refusedEntry] = await listUnsentEntries(device.session.database);
    await device.session.retryEntry(refusedEntry.clientOpId);
    await device.waitForSync();
    expect(await listInvoiceNumbers()).toEqual(buildNumbers(2));
  });

  test('is found and set aside when it makes its batch fail', async () => {
    await sellOffline(3);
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

describe('the cache', () => {
  test('follows a change that another client makes', async () => {
    await business.admin.post('adjustStock', {
      id: randomUUID(),
      warehouseId: business.warehouseId,
      productId: product.id,
      qty: -4,
      reason: 'damage',
    });
    await device.waitForSync();
    expect(await getShownStock()).toBe(96);
  });

  test('is rebuilt without touching the queue', async () => {
    await sellOffline(2);
    await device.session.rebuildCache();
    await device.reconnect();
    expect([await getShownStock(), await listInvoiceNumbers()]).toEqual([98, buildNumbers(2)]);
  });
});
