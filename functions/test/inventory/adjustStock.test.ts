import {randomUUID} from 'node:crypto';

import {
  addProduct,
  addWarehouse,
  buildLine,
  buildRefusal,
  buildSale,
  EmulatorBusiness,
} from '../../../test/support/fixtures';
import {buildAdjustment, buildCount, buildCountLine, buildOfflineOptions, getOnHand, listMovements} from './fixtures';

let business;
let manager;
let clerk;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  manager = await business.addMember('manager');
  clerk = await business.addMember('clerk');
});

function adjustStock(member, product, qty, options) {
  return member.post('adjustStock', buildAdjustment(business, product, qty), options);
}

describe("a manager's adjustment of -2.5 from 10 at a cost of 6.00", () => {
  let product;
  let adjustment;

  beforeAll(async () => {
    product = await addProduct(business, {onHand: 10, avgCost: 600});
    const {id} = await adjustStock(manager, product, -2.5);
    adjustment = await business.getRecord('stockAdjustments', id);
  });

  test('changes stock at once', async () => {
    expect(await getOnHand(business, product)).toBe(7.5);
  });

  test('records a movement with the member, the reason and the document', async () => {
    expect(await listMovements(business, adjustment.id)).toMatchObject([
      {qty: -2.5, type: 'adjust', reason: 'damage', refCollection: 'stockAdjustments', updatedBy: manager.userId},
    ]);
  });

  test("adds its value to the day's write-offs", async () => {
    expect(await business.getRecord('dailyTotals', adjustment.date)).toMatchObject({stockWrittenOff: 1500});
  });

  test('keeps the average cost', async () => {
    expect(await business.getRecord('productCosts', product.id)).toMatchObject({avgCost: 600});
  });

  test('keeps cost out of the record that clerks read', () => {
    expect(JSON.stringify(adjustment)).not.toMatch(/cost/i);
  });
});

describe('adjustStock', () => {
  test('refuses to take stock below zero', async () => {
    const product = await addProduct(business, {onHand: 1});
    await expect(adjustStock(manager, product, -2)).rejects.toMatchObject(
      buildRefusal('insufficientStock', {availableQty: 1, requestedQty: 2}),
    );
  });

  test('posts and flags an offline adjustment below zero', async () => {
    const product = await addProduct(business, {onHand: 1});
    const {flags} = await adjustStock(manager, product, -2, buildOfflineOptions());
    expect({flags, onHand: await getOnHand(business, product)}).toEqual({flags: ['negativeStock'], onHand: -1});
  });

  test('accepts an increase that leaves stock negative', async () => {
    const product = await addProduct(business, {onHand: 0});
    await adjustStock(manager, product, -5, buildOfflineOptions());
    await adjustStock(manager, product, 2);
    expect(await getOnHand(business, product)).toBe(-3);
  });

  test('posts a repeated clientOpId once', async () => {
    const product = await addProduct(business, {onHand: 10});
    const payload = buildAdjustment(business, product, -1);
    const options = {...buildOfflineOptions(), clientOpId: randomUUID()};
    await manager.post('adjustStock', payload, options);
    await manager.post('adjustStock', payload, options);
    expect(await getOnHand(business, product)).toBe(9);
  });

  test('writes off an inactive product', async () => {
    const product = await addProduct(business, {onHand: 3, active: false});
    await adjustStock(manager, product, -3);
    expect(await getOnHand(business, product)).toBe(0);
  });

  test('refuses a quantity of 0', async () => {
    await expect(adjustStock(manager, await addProduct(business), 0)).rejects.toMatchObject(buildRefusal('validation'));
  });

  test('refuses a product that does not track stock', async () => {
    const product = await addProduct(business, {tracksStock: false});
    await expect(adjustStock(manager, product, 1)).rejects.toMatchObject(buildRefusal('validation'));
  });

  test('refuses a cashier', async () => {
    const cashier = await business.addMember('cashier');
    await expect(adjustStock(cashier, await addProduct(business), 1)).rejects.toMatchObject(buildRefusal('forbidden'));
  });

  test('refuses a clerk in an unassigned warehouse', async () => {
    const {id: warehouseId} = await addWarehouse(business);
    const payload = buildAdjustment(business, await addProduct(business), 1, {warehouseId});
    await expect(clerk.post('adjustStock', payload)).rejects.toMatchObject(buildRefusal('forbidden'));
  });
});

describe("a clerk's adjustment of -4 from 10", () => {
  let product;
  let id;

  beforeEach(async () => {
    product = await addProduct(business, {onHand: 10});
    ({id} = await adjustStock(clerk, product, -4));
  });

  test('changes nothing while it is pending', async () => {
    expect(await getOnHand(business, product)).toBe(10);
  });

  test('changes stock when it is approved', async () => {
    await manager.post('reviewAdjustment', {id, approved: true});
    expect(await getOnHand(business, product)).toBe(6);
  });

  test('names the clerk and the reviewer', async () => {
    await manager.post('reviewAdjustment', {id, approved: true});
    expect(await business.getRecord('stockAdjustments', id)).toMatchObject({
      status: 'applied',
      userId: clerk.userId,
      reviewedBy: manager.userId,
    });
  });

  test('changes nothing when it is rejected', async () => {
    await manager.post('reviewAdjustment', {id, approved: false});
    expect(await getOnHand(business, product)).toBe(10);
  });

  test('cannot be approved twice', async () => {
    await manager.post('reviewAdjustment', {id, approved: true});
    await expect(manager.post('reviewAdjustment', {id, approved: true})).rejects.toMatchObject(
      buildRefusal('invalidStatus'),
    );
  });

  test('cannot be approved by the clerk', async () => {
    await expect(clerk.post('reviewAdjustment', {id, approved: true})).rejects.toMatchObject(buildRefusal('forbidden'));
  });

  test('cannot be approved after the stock was sold', async () => {
    await manager.post('postSale', buildSale(business, [buildLine(product, {qty: 8})]));
    await expect(manager.post('reviewAdjustment', {id, approved: true})).rejects.toMatchObject(
      buildRefusal('insufficientStock'),
    );
  });

  test('is offset by a count that was applied before the approval', async () => {
    await manager.post('postStockCount', buildCount(business, [buildCountLine(product, 1)]));
    await manager.post('reviewAdjustment', {id, approved: true});
    expect(await getOnHand(business, product)).toBe(1);
  });
});

describe('reviewAdjustment', () => {
  test('posts an adjustment below zero that was made offline', async () => {
    const product = await addProduct(business, {onHand: 1});
    const {id} = await adjustStock(clerk, product, -2, buildOfflineOptions());
    await manager.post('reviewAdjustment', {id, approved: true});
    expect(await getOnHand(business, product)).toBe(-1);
  });

  test('refuses an unknown id', async () => {
    await expect(manager.post('reviewAdjustment', {id: randomUUID(), approved: true})).rejects.toMatchObject(
      buildRefusal('notFound'),
    );
  });
});

describe('resolveReviewItem', () => {
  let id;

  beforeEach(async () => {
    id = randomUUID();
    await adjustStock(clerk, await addProduct(business, {onHand: 0}), -1, {...buildOfflineOptions(), clientOpId: id});
  });

  test('marks the item reviewed by the manager', async () => {
    await manager.post('resolveReviewItem', {id});
    expect(await business.getRecord('reviewItems', id)).toMatchObject({status: 'reviewed', updatedBy: manager.userId});
  });

  test('refuses an item that is already reviewed', async () => {
    await manager.post('resolveReviewItem', {id});
    await expect(manager.post('resolveReviewItem', {id})).rejects.toMatchObject(buildRefusal('invalidStatus'));
  });

  test('refuses a clerk', async () => {
    await expect(clerk.post('resolveReviewItem', {id})).rejects.toMatchObject(buildRefusal('forbidden'));
  });
});
