import {randomUUID} from 'node:crypto';

import {listUnsentEntries} from '../../src/database/queue';
import {PosCart} from '../../src/store/PosCart';
import {buildLine, buildRefusal, buildSale} from '../support/fixtures';
import {buildInvoiceNumbers, PosFixture} from './PosFixture';

let pos;
let business;
let cashier;
let product;
let device;
let cart;

beforeEach(async () => {
  pos = await PosFixture.create();
  ({business, cashier, product, device} = pos);
});

afterEach(() => pos.stopDevices());

function chargeCart() {
  return cart.submit('postSale', {
    ...cart.buildPayload(randomUUID(), business.warehouseId),
    tenders: [{method: 'cash', amount: 1000}],
  });
}

describe('the cart of a charged sale', () => {
  async function restoreCart() {
    cart = new PosCart(device.session);
    cart.start();
    await cart.setCustomer(null);
  }

  async function takeAllStock() {
    await business.admin.post('postSale', buildSale(business, [buildLine(product, {qty: 100})]));
  }

  beforeEach(async () => {
    await restoreCart();
    await cart.addProduct({product, packId: null});
  });

  test('is restored when the refusal is prompt', async () => {
    const error = {code: 'failed-precondition', message: 'No stock.', details: {reason: 'insufficientStock'}};
    pos.interceptNextBatch(async () => ({results: [{error}]}));
    await expect(chargeCart()).rejects.toMatchObject(buildRefusal('insufficientStock'));
    await device.restart();
    await restoreCart();
    expect(cart.getDraft().lines).toHaveLength(1);
  });

  test('posts once, flagged, when the refusal comes after the receipt', async () => {
    let charged;
    pos.interceptNextBatch(async ({send}) => {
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
      const isSent = new Promise(resolve => pos.interceptNextBatch(() => new Promise(() => resolve())));
      void chargeCart();
      await isSent;
      await device.restart();
      await device.waitForSync();
    });

    test('posts one invoice', async () => {
      expect(await pos.listInvoiceNumbers()).toEqual(buildInvoiceNumbers(1));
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

describe('a resumed cart whose held sale was discarded at another counter', () => {
  beforeEach(async () => {
    const id = randomUUID();
    await cashier.post('holdSale', {id, warehouseId: business.warehouseId, lines: [buildLine(product)]});
    cart = new PosCart(device.session);
    await cart.loadDocument(await business.getRecord('salesDocs', id), {keepsPrices: true});
    await cashier.post('discardHeldSale', {id});
    await device.waitForSync();
  });

  test('is refused offline', async () => {
    device.setNetwork(false);
    await expect(chargeCart()).rejects.toMatchObject(buildRefusal('invalidStatus'));
  });

  test('posts as a new sale after the refusal', async () => {
    await expect(chargeCart()).rejects.toMatchObject(buildRefusal('invalidStatus'));
    await chargeCart();
    await device.waitForSync();
    expect(await pos.listInvoiceNumbers()).toContain('INV-000001');
  });
});
