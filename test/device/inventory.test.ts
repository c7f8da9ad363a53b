import {randomUUID} from 'node:crypto';

import {COST_SCALE, getDocumentCostId} from '@cratewell/domain';
import {range} from 'es-toolkit';

import {HeadlessDevice} from '../../dev/support/HeadlessDevice';
import {buildAdjustment} from '../../functions/test/inventory/fixtures';
import {ConnectionError} from '../../src/api/errors';
import {getStockByProduct} from '../../src/database/catalog';
import {getCountDraft, putCountDraft, putCountLines} from '../../src/database/countDraft';
import {getProductTotals} from '../../src/database/productStock';
import {listRecords} from '../../src/database/records';
import {readRecord} from '../../src/sync/remoteReads';
import {readCountReport, submitCountDraft} from '../../src/sync/stockCounts';
import {
  addProduct,
  addWarehouse,
  buildLine,
  buildProductPayload,
  buildRefusal,
  buildSale,
  createRequest,
  EmulatorBusiness,
} from '../support/fixtures';

/** Digits that no id, time or price contains by chance. */
const AVG_COST = 731_942_857;
/** Set `COUNT_PRODUCT_COUNT=5000` for a count of 25 parts. */
const COUNT_PRODUCT_COUNT = Number(process.env.COUNT_PRODUCT_COUNT ?? 201);

let business;
let northStore;
let clerk;
let product;
let device;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  northStore = await addWarehouse(business);
  clerk = await business.addMember('clerk');
});

beforeEach(async () => {
  product = await addProduct(business, {onHand: 100, avgCost: AVG_COST});
  device = await HeadlessDevice.start();
});

afterEach(() => device.stop());

function adjustStock(qty) {
  return device.session.submitOperation('adjustStock', buildAdjustment(business, product, qty));
}

function transferStock(qty) {
  const route = {fromWarehouseId: business.warehouseId, toWarehouseId: northStore.id};
  return device.session.submitOperation('transferStock', {
    ...route,
    id: randomUUID(),
    lines: [{productId: product.id, qty}],
  });
}

async function getShownStock(warehouseId = business.warehouseId) {
  return (await getStockByProduct(device.session.database, [product.id], warehouseId)).get(product.id).onHand;
}

async function saveCount(productIds, countedQty) {
  const {database, member} = device.session;
  const countedAt = new Date().toISOString();
  await database.transact(async transaction => {
    await putCountDraft(transaction, member.userId, {warehouseId: business.warehouseId, category: null});
    await putCountLines(
      transaction,
      member.userId,
      productIds.map(productId => ({productId, countedQty, countedAt})),
    );
  });
}

async function submitCount() {
  const {session} = device;
  await submitCountDraft(session, await getCountDraft(session.database, session.member.userId));
}

async function listPendingParts() {
  const adjustments = await listRecords(device.session.database, 'stockAdjustments');
  return adjustments.filter(({status, countId}) => status === 'pending' && countId !== null);
}

describe('offline', () => {
  beforeEach(async () => {
    await device.signIn(business.admin);
    device.setNetwork(false);
  });

  test('an adjustment and a transfer show at once', async () => {
    await adjustStock(-3);
    await transferStock(10);
    expect([await getShownStock(), await getShownStock(northStore.id)]).toEqual([87, 10]);
  });

  test('a transfer of more than the cache has on hand is refused', async () => {
    await expect(transferStock(101)).rejects.toMatchObject(buildRefusal('insufficientStock', {availableQty: 100}));
  });

  test('an adjustment and a transfer post exactly once after a restart and a lost response', async () => {
    await adjustStock(-3);
    await transferStock(10);
    await device.restart();
    const lostResponse = new Promise(resolve => {
      device.interceptRequest = async ({args, send}) => {
        const response = await send();
        if (args[0] !== 'postOps') {
          return response;
        }
        device.setNetwork(false);
        resolve();
        throw new ConnectionError('The response was lost.');
      };
    });
    device.setNetwork(true);
    await lostResponse;
    device.interceptRequest = ({send}) => send();
    await device.restart();
    await device.reconnect();

    const movements = (await business.listRecords('stockMovements')).filter(({productId}) => productId === product.id);
    expect(movements.map(({qty}) => qty).sort((a, b) => a - b)).toEqual([-10, -3, 10, 100]);
    expect(await getShownStock()).toBe(87);
  });

  test('a manager’s count allows for a sale that the device made after it', async () => {
    await saveCount([product.id], 98);
    await device.session.submitOperation('postSale', buildSale(business, [buildLine(product, {qty: 10})]));
    await submitCount();
    expect(await getShownStock()).toBe(88);
  });
});

test('a clerk’s adjustment changes no stock before it is approved', async () => {
  await device.signIn(clerk);
  device.setNetwork(false);
  await adjustStock(-3);
  expect(await getShownStock()).toBe(100);
});

test('a manager previews the variance of a count, without the sales made since', async () => {
  await device.signIn(clerk);
  await saveCount([product.id], 98);
  await submitCount();
  await device.waitForSync();
  await business.admin.post('postSale', buildSale(business, [buildLine(product, {qty: 10})]));
  await device.switchMember(business.admin);
  await device.waitForSync();

  const {lines} = await readCountReport(device.session, await listPendingParts());

  expect(lines).toMatchObject([{bookQty: 100, varianceQty: -2, varianceValue: -2 * AVG_COST}]);
});

test('the low-stock list has as many products as the dashboard counts', async () => {
  await addProduct(business, {onHand: 5, reorderLevel: 5});
  await addProduct(business, {onHand: 0, active: false});
  await addProduct(business, {tracksStock: false});
  await device.signIn(clerk);

  const {productCount} = await getProductTotals(device.session.database, {isLowStockOnly: true});

  expect([productCount, (await business.getBusiness()).lowStockCount]).toEqual([1, 1]);
});

describe('a cashier’s device', () => {
  let cashier;

  beforeAll(async () => {
    cashier = await business.addMember('cashier');
  });

  function getStoredText() {
    return Buffer.concat([...device.files.values()]).toString('latin1');
  }

  test('receives no cost in any response', async () => {
    const responses = [];
    device.interceptRequest = async ({send}) => {
      const response = await send();
      responses.push(response);
      return response;
    };
    await device.signIn(cashier);
    const sale = buildSale(business, [buildLine(product)]);
    await device.session.submitOperation('postSale', sale);
    await device.waitForSync();
    await readRecord(device.session, 'salesDocs', sale.id);

    expect(JSON.stringify(responses)).toContain(product.sku);
    expect(JSON.stringify(responses)).not.toMatch(new RegExp(`${AVG_COST}|(avg|unit|total)Cost`));
  });

  test('keeps no cost in SQLite after a manager used it', async () => {
    const scaledCostBytes = Buffer.alloc(6);
    scaledCostBytes.writeUIntBE(AVG_COST * COST_SCALE, 0, 6);
    const costEncodings = [String(AVG_COST), scaledCostBytes.toString('latin1')];
    await device.signIn(business.admin);
    const {id} = await business.admin.post('postSale', buildSale(business, [buildLine(product)]));
    await readRecord(device.session, 'documentCosts', getDocumentCostId('salesDocs', id));
    await device.restart();
    expect(costEncodings.map(encoding => getStoredText().includes(encoding))).toEqual([true, true]);

    await device.switchMember(cashier);
    await device.restart();

    expect(costEncodings.map(encoding => getStoredText().includes(encoding))).toEqual([false, false]);
  });
});

test('a count of more than 200 products survives a restart and is approved as one', async () => {
  const payloads = range(COUNT_PRODUCT_COUNT).map(() => buildProductPayload({sku: randomUUID()}));
  await business.admin.postAll(payloads.map(payload => createRequest('saveProduct', payload)));
  await device.signIn(clerk);
  await saveCount(
    payloads.map(({id}) => id),
    7,
  );
  await device.restart();
  await submitCount();
  await device.waitForSync();
  const part = (await listPendingParts()).find(({partCount}) => partCount > 1);

  await business.admin.post('reviewAdjustment', {id: part.id, approved: true});

  const levels = await business.listRecords('stockLevels');
  expect(levels.filter(({onHand}) => onHand === 7)).toHaveLength(COUNT_PRODUCT_COUNT);
}, 600_000);
