import {HeadlessDevice} from '../../dev/support/HeadlessDevice';
import {addSentOrder, addSupplier, buildPurchaseLine, buildReceipt} from '../../functions/test/purchasing/fixtures';
import {ConnectionError} from '../../src/api/errors';
import {getStockByProduct} from '../../src/database/catalog';
import {findDelivery, listOpenDeliveries} from '../../src/database/deliveries';
import {listReorderCandidateIds} from '../../src/database/reorderCandidates';
import {addProduct, buildRefusal, EmulatorBusiness, getStockLevel} from '../support/fixtures';

const UNIT_COST = 73_519;

let business;
let clerk;
let product;
let order;
let device;

beforeEach(async () => {
  business = await EmulatorBusiness.create();
  clerk = await business.addMember('clerk');
  product = await addProduct(business, {onHand: 10, reorderLevel: 15, avgCost: UNIT_COST});
  const line = buildPurchaseLine(product, {qtyOrdered: 10, unitCost: UNIT_COST});
  order = await addSentOrder(business, await addSupplier(business), [line]);
  device = await HeadlessDevice.start(clerk);
});

afterEach(() => device.stop());

function receiveOffline(qty, previousQtyReceived = 0) {
  device.setNetwork(false);
  return device.session.submitOperation('receivePurchaseOrder', buildReceipt(order, qty, {previousQtyReceived}));
}

async function getShownFigures() {
  const {database} = device.session;
  const {onHand, onOrder} = (await getStockByProduct(database, [product.id], business.warehouseId)).get(product.id);
  return {onHand, onOrder, qtyReceived: (await findDelivery(database, order.id)).lines[0].qtyReceived};
}

test('an offline receipt posts exactly once, across a restart and a lost response', async () => {
  await receiveOffline(10);
  await device.restart();
  let lostResponseCount = 0;
  device.interceptRequest = async ({args, send}) => {
    const response = await send();
    if (String(args[0]).startsWith('postOp') && lostResponseCount++ === 0) {
      throw new ConnectionError('The response was lost.');
    }
    return response;
  };

  await device.reconnect();

  expect(lostResponseCount).toBe(2);
  expect(await business.listRecords('goodsReceipts')).toMatchObject([{flags: []}]);
  expect(await getStockLevel(business, product)).toMatchObject({onHand: 20, onOrder: 0});
});

test('queued receipts show the same figures before and after they sync', async () => {
  await receiveOffline(4);
  await receiveOffline(3, 4);
  const expectedFigures = {onHand: 17, onOrder: 3, qtyReceived: 7};
  expect(await getShownFigures()).toEqual(expectedFigures);

  await device.reconnect();

  expect(await getShownFigures()).toEqual(expectedFigures);
});

test('a delivery that was received offline is no longer expected and cannot be received again', async () => {
  await receiveOffline(10);

  expect(await listOpenDeliveries(device.session.database, business.warehouseId)).toEqual([]);
  await expect(receiveOffline(10)).rejects.toMatchObject(buildRefusal('overReceipt'));
});

test('an offline receipt of a part that a colleague also entered goes to review', async () => {
  await receiveOffline(4);
  await business.admin.post('receivePurchaseOrder', buildReceipt(order, 4));

  await device.reconnect();

  expect(await business.listRecords('reviewItems')).toMatchObject([{flags: ['overReceipt']}]);
});

test('a clerk’s device holds no cost, even after a manager used it', async () => {
  await device.switchMember(business.admin);
  await device.switchMember(clerk);
  await receiveOffline(10);
  await device.reconnect();

  const {database} = device.session;
  const tables = await database.query(`SELECT name FROM sqlite_master WHERE type = 'table'`);
  const content = JSON.stringify(await Promise.all(tables.map(({name}) => database.query(`SELECT * FROM ${name}`))));
  expect(content).toContain(order.number);
  expect(content).not.toMatch(new RegExp(`(?<![\\w-])${UNIT_COST}|unitCost|avgCost|totalCost`));
});

test('the cache finds the same reorder candidates as the server', async () => {
  const {warehouseId} = business;
  const lowProduct = await addProduct(business, {onHand: 5, reorderLevel: 5});
  await addProduct(business, {onHand: 6, reorderLevel: 5});
  await addProduct(business, {onHand: 0, active: false});
  await device.waitForSync();

  const {suggestions} = await business.admin.call('getReorderSuggestions', {warehouseId});

  expect(suggestions).toMatchObject([{productId: lowProduct.id}]);
  expect(await listReorderCandidateIds(device.session.database, warehouseId, order.date)).toEqual([lowProduct.id]);
});
