import {addProduct, addWarehouse, buildRefusal, EmulatorBusiness, getStockLevel} from '../../../test/support/fixtures';
import {
  addSentOrder,
  addSupplier,
  buildPurchaseLine,
  buildPurchaseOrder,
  buildReceipt,
  cancelOrder,
  CASE_OF_24,
} from './fixtures';

let business;
let purchaser;
let supplier;
let product;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  purchaser = await business.addMember('purchaser');
  supplier = await addSupplier(business);
});

beforeEach(async () => {
  product = await addProduct(business, {onHand: 0, packs: [CASE_OF_24]});
});

async function saveDraft(fields) {
  const payload = buildPurchaseOrder(business, supplier, [buildPurchaseLine(product)], fields);
  await purchaser.post('savePurchaseOrder', payload);
  return payload;
}

describe('a draft', () => {
  test('gets a number and a total', async () => {
    const {id} = await saveDraft();
    expect(await business.getRecord('purchaseOrders', id)).toMatchObject({
      number: expect.stringMatching(/^PO-\d{6}$/),
      status: 'draft',
      total: 7000,
    });
  });

  test('keeps the optional fields that an edit omits', async () => {
    const {id} = await saveDraft({expectedDate: '2030-03-01', note: 'Back door'});
    await saveDraft({id, version: 1, note: null});
    expect(await business.getRecord('purchaseOrders', id)).toMatchObject({expectedDate: '2030-03-01', note: null});
  });

  test('cannot be received, even offline', async () => {
    const receipt = buildReceipt(await saveDraft(), 1);
    await expect(business.admin.post('receivePurchaseOrder', receipt, {offline: true})).rejects.toMatchObject(
      buildRefusal('invalidStatus'),
    );
  });

  test('cannot be sent at a version that the user did not see', async () => {
    const {id} = await saveDraft();
    await saveDraft({id, version: 1});
    await expect(purchaser.post('sendPurchaseOrder', {id, version: 1})).rejects.toMatchObject(
      buildRefusal('versionConflict'),
    );
  });
});

describe('sending', () => {
  test('puts the units of each pack on order', async () => {
    await addSentOrder(business, supplier, [
      buildPurchaseLine(product, {packId: 'case', qtyOrdered: 2}),
      buildPurchaseLine(product),
    ]);
    expect((await getStockLevel(business, product)).onOrder).toBe(58);
  });

  test('records the cost for the next order', async () => {
    await addSentOrder(business, supplier, [buildPurchaseLine(product)]);
    expect((await business.getRecord('purchaseCosts', product.id)).supplierCosts).toEqual([
      {supplierId: supplier.id, packId: null, unitCount: 1, unitCost: 700},
    ]);
  });

  test('ends editing', async () => {
    const {id, version} = await addSentOrder(business, supplier, [buildPurchaseLine(product)]);
    await expect(saveDraft({id, version})).rejects.toMatchObject(buildRefusal('invalidStatus'));
  });
});

describe('cancelling', () => {
  test('cancels an order of which nothing arrived', async () => {
    const order = await addSentOrder(business, supplier, [buildPurchaseLine(product)]);
    await cancelOrder(business, order);
    expect((await business.getRecord('purchaseOrders', order.id)).status).toBe('cancelled');
  });

  test('closes a part-received order short', async () => {
    const order = await addSentOrder(business, supplier, [buildPurchaseLine(product)]);
    await business.admin.post('receivePurchaseOrder', buildReceipt(order, 4));
    await cancelOrder(business, order);
    expect(await business.getRecord('purchaseOrders', order.id)).toMatchObject({
      status: 'received',
      receivedTotal: 2800,
    });
    expect(await getStockLevel(business, product)).toMatchObject({onHand: 4, onOrder: 0});
  });
});

describe('an order for another warehouse', () => {
  let warehouse;
  let order;

  beforeEach(async () => {
    warehouse = await addWarehouse(business);
    order = await addSentOrder(business, supplier, [buildPurchaseLine(product)], {warehouseId: warehouse.id});
  });

  const deactivateWarehouse = () =>
    business.admin.post('saveWarehouse', {id: warehouse.id, version: 1, name: warehouse.name, active: false});

  test('cannot be cancelled by a purchaser who is not assigned there', async () => {
    await expect(purchaser.post('cancelPurchaseOrder', {id: order.id, version: order.version})).rejects.toMatchObject(
      buildRefusal('forbidden'),
    );
  });

  test('keeps that warehouse from being deactivated', async () => {
    await expect(deactivateWarehouse()).rejects.toMatchObject(buildRefusal('warehouseInUse'));
  });

  test('releases that warehouse when it is cancelled', async () => {
    await cancelOrder(business, order);
    await expect(deactivateWarehouse()).resolves.toMatchObject({id: warehouse.id});
  });
});
