import {randomUUID} from 'node:crypto';

import {getBusinessReference} from '../../src/firebaseAdmin';
import {
  addProduct,
  addWarehouse,
  buildLine,
  buildRefusal,
  buildSale,
  EmulatorBusiness,
} from '../../../test/support/fixtures';
import {
  buildCount,
  buildCountLine,
  buildOfflineOptions,
  CASE_OF_12,
  getOnHand,
  getTimeMinutesAgo,
  listMovements,
} from './fixtures';

let business;
let manager;
let clerk;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  manager = business.admin;
  clerk = await business.addMember('clerk');
});

async function postCount(member, lines, fields) {
  return (await member.post('postStockCount', buildCount(business, lines, fields))).id;
}

function postSale(product, qty, options) {
  return manager.post('postSale', buildSale(business, [buildLine(product, {qty})]), options);
}

function reviewCount(id, approved, options) {
  return manager.post('reviewAdjustment', {id, approved}, options);
}

describe('book 100 at a cost of 6.00, counted 98, then 10 sold, then approved', () => {
  let product;
  let line;
  let id;

  beforeAll(async () => {
    product = await addProduct(business, {onHand: 100, avgCost: 600});
    line = buildCountLine(product, 98);
    id = await postCount(clerk, [line]);
    await postSale(product, 10);
    await reviewCount(id, true);
  });

  test('leaves 88', async () => {
    expect(await getOnHand(business, product)).toBe(88);
  });

  test('dates the movement at countedAt', async () => {
    expect(await listMovements(business, id)).toMatchObject([{qty: -2, reason: 'count', occurredAt: line.countedAt}]);
  });

  test('stores the variance on the line', async () => {
    expect((await business.getRecord('stockCountParts', id)).lines).toMatchObject([{countedQty: 98, varianceQty: -2}]);
  });

  test('writes off 12.00', async () => {
    expect(await business.getRecord('documentCosts', `stockAdjustments_${id}`)).toMatchObject({
      isWriteOff: true,
      totalCost: 1200,
    });
  });

  test('keeps cost out of the lines that clerks read', async () => {
    expect(JSON.stringify(await business.getRecord('stockCountParts', id))).not.toMatch(/cost|value/i);
  });
});

describe('book 100, 10 sold offline, counted 90 and approved, then the sale syncs', () => {
  let product;

  beforeAll(async () => {
    product = await addProduct(business, {onHand: 100, avgCost: 600});
    const saleOptions = buildOfflineOptions(1);
    await reviewCount(await postCount(clerk, [buildCountLine(product, 90)]), true);
    await postSale(product, 10, saleOptions);
  });

  test('leaves 90', async () => {
    expect(await getOnHand(business, product)).toBe(90);
  });

  test('reverses the write-off', async () => {
    const writeOffs = (await business.listRecords('documentCosts')).filter(
      cost => cost.isWriteOff && cost.lines[0].productId === product.id,
    );
    expect(writeOffs.map(cost => cost.totalCost).sort((a, b) => a - b)).toEqual([-6000, 6000]);
  });
});

describe('postStockCount', () => {
  let product;

  beforeEach(async () => {
    product = await addProduct(business, {onHand: 100, packs: [CASE_OF_12]});
  });

  test("leaves stock alone while a clerk's count is pending", async () => {
    await postCount(clerk, [buildCountLine(product, 5)]);
    expect(await getOnHand(business, product)).toBe(100);
  });

  test('adds packs to loose units', async () => {
    await postCount(manager, [buildCountLine(product, 3, {packId: 'case'}), buildCountLine(product, 5)]);
    expect(await getOnHand(business, product)).toBe(41);
  });

  test('offsets an earlier offline sale although the count found no variance', async () => {
    await postCount(manager, [buildCountLine(product, 100)]);
    await postSale(product, 10, buildOfflineOptions(1));
    expect(await getOnHand(business, product)).toBe(100);
  });

  test('allows for a sale after the count when an older offline sale arrives last', async () => {
    const id = await postCount(clerk, [buildCountLine(product, 95)]);
    await postSale(product, 10);
    await postSale(product, 5, buildOfflineOptions(1));
    await reviewCount(id, true);
    expect(await getOnHand(business, product)).toBe(85);
  });

  test('keeps the later count when an earlier one is approved after it', async () => {
    const earlierId = await postCount(clerk, [buildCountLine(product, 70)]);
    await postCount(manager, [buildCountLine(product, 95)]);
    await reviewCount(earlierId, true);
    expect(await getOnHand(business, product)).toBe(95);
  });

  test('does not offset later sales when the device clock is slightly ahead', async () => {
    await postCount(manager, [buildCountLine(product, 90, {countedAt: getTimeMinutesAgo(-3)})]);
    await postSale(product, 10);
    expect(await getOnHand(business, product)).toBe(80);
  });

  test('refuses a countedAt that is an hour ahead', async () => {
    const line = buildCountLine(product, 90, {countedAt: getTimeMinutesAgo(-60)});
    await expect(postCount(clerk, [line])).rejects.toMatchObject(buildRefusal('validation'));
  });

  test('flags an offline countedAt that is an hour ahead', async () => {
    const payload = buildCount(business, [buildCountLine(product, 90, {countedAt: getTimeMinutesAgo(-60)})]);
    expect(await clerk.post('postStockCount', payload, buildOfflineOptions())).toMatchObject({flags: ['clockSkew']});
  });

  test('skips a product that does not track stock', async () => {
    const service = await addProduct(business, {tracksStock: false});
    const id = await postCount(manager, [buildCountLine(service, 5), buildCountLine(product, 99)]);
    expect(await listMovements(business, id)).toMatchObject([{productId: product.id}]);
  });

  test('refuses two lines of the same product and pack', async () => {
    const lines = [buildCountLine(product, 1), buildCountLine(product, 2)];
    await expect(postCount(clerk, lines)).rejects.toMatchObject(buildRefusal('validation'));
  });

  test('refuses a part in another warehouse than the rest of its count', async () => {
    const {id: warehouseId} = await addWarehouse(business);
    const countId = await postCount(clerk, [buildCountLine(product, 1)]);
    await expect(postCount(manager, [buildCountLine(product, 1)], {countId, warehouseId})).rejects.toMatchObject(
      buildRefusal('validation'),
    );
  });
});

describe('a count of two parts', () => {
  let products;
  let countId;
  let partIds;

  beforeEach(async () => {
    products = [await addProduct(business), await addProduct(business)];
    countId = randomUUID();
    partIds = [
      await postCount(clerk, [buildCountLine(products[0], 1)], {countId}),
      await postCount(clerk, [buildCountLine(products[1], 2)], {countId}),
    ];
  });

  function listOnHand() {
    return Promise.all(products.map(product => getOnHand(business, product)));
  }

  test('is approved whole through the id of one part', async () => {
    await reviewCount(partIds[0], true);
    expect(await listOnHand()).toEqual([1, 2]);
  });

  test('is approved whole through its countId', async () => {
    await reviewCount(countId, true);
    expect(await listOnHand()).toEqual([1, 2]);
  });

  test('is rejected whole', async () => {
    await reviewCount(partIds[0], false);
    expect(await business.getRecord('stockAdjustments', partIds[1])).toMatchObject({status: 'rejected'});
  });

  test('is applied once when each part is approved in turn', async () => {
    await reviewCount(partIds[0], true);
    await reviewCount(partIds[1], true);
    expect(await listMovements(business, partIds[1])).toHaveLength(1);
  });

  test('cannot be rejected after its approval', async () => {
    await reviewCount(countId, true);
    await expect(reviewCount(countId, false)).rejects.toMatchObject(buildRefusal('invalidStatus'));
  });

  test('leaves a part that arrives after the approval pending, also when the approval is sent again', async () => {
    const options = {clientOpId: randomUUID()};
    await reviewCount(countId, true, options);
    const lateId = await postCount(clerk, [buildCountLine(await addProduct(business), 3)], {countId});
    await reviewCount(countId, true, options);
    expect(await business.getRecord('stockAdjustments', lateId)).toMatchObject({status: 'pending'});
  });

  test('resumes an approval that was interrupted after the decision', async () => {
    const adjustments = getBusinessReference(business.businessId).collection('stockAdjustments');
    await Promise.all(partIds.map(id => adjustments.doc(id).update({status: 'applying'})));
    await reviewCount(countId, true);
    expect(await listOnHand()).toEqual([1, 2]);
  });
});
