import {randomUUID} from 'node:crypto';

import {addDaysToDate, getMonth, getMonthRange} from '@cratewell/domain';

import {addProduct, buildLine, buildRefusal, buildSale, EmulatorBusiness} from '../../../test/support/fixtures';
import {getBusinessReference} from '../../src/firebaseAdmin';
import {buildExpense, getDashboardOfDate, getPastDate, postSaleAt} from './fixtures';

let business;
let product;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  product = await addProduct(business, {salePrice: 1000, avgCost: 600, taxRateBp: 1500, onHand: 1000});
});

test('acceptance check 9: invoices of 100.00 at cost 60.00 and an expense of 15.00 give profits of 40.00 and 25.00', async () => {
  await business.admin.post('postSale', buildSale(business, [buildLine(product, {qty: 7})]));
  await business.admin.post('postSale', buildSale(business, [buildLine(product, {qty: 3})]));
  await business.admin.post('saveExpense', buildExpense({amount: 1500}));
  expect(await business.admin.call('dashboard', {period: 'today'})).toMatchObject({
    revenue: 10_000,
    costOfGoods: 6000,
    grossProfit: 4000,
    expenses: 1500,
    netProfit: 2500,
    invoiceCount: 2,
    averageSale: 5000,
    dailyRevenue: [{date: getPastDate(0), revenue: 10_000}],
    topProducts: [{productId: product.id, name: product.name, qty: 10, revenue: 10_000}],
  });
});

test('a period without data has zeros', async () => {
  expect(await getDashboardOfDate(business, '2020-05-01')).toMatchObject({
    revenue: 0,
    costOfGoods: 0,
    grossProfit: 0,
    expenses: 0,
    netProfit: 0,
    invoiceCount: 0,
    averageSale: 0,
    stockWrittenOff: 0,
    dailyRevenue: [{date: '2020-05-01', revenue: 0}],
    topProducts: [],
  });
});

test('the previous period has its own figures', async () => {
  await postSaleAt(business, `${getPastDate(4)}T12:00:00Z`, [buildLine(product, {qty: 2})]);
  expect(await getDashboardOfDate(business, getPastDate(3))).toMatchObject({
    revenue: 0,
    previous: {revenue: 2000, range: {from: getPastDate(4), to: getPastDate(4)}},
  });
});

test('the top products are the five with the highest revenue', async () => {
  const prices = [300, 600, 100, 500, 200, 400];
  const products = [];
  for (const salePrice of prices) {
    products.push(await addProduct(business, {salePrice}));
  }
  const lines = products.map(item => buildLine(item));
  await postSaleAt(business, `${getPastDate(6)}T12:00:00Z`, lines);
  const {topProducts} = await getDashboardOfDate(business, getPastDate(6));
  expect(topProducts.map(({revenue}) => revenue)).toEqual([600, 500, 400, 300, 200]);
});

test('a credit note lowers the figures of its own day and not the invoice count', async () => {
  const shop = await EmulatorBusiness.create();
  const item = await addProduct(shop, {salePrice: 1000, avgCost: 600});
  const invoice = await postSaleAt(shop, `${getPastDate(1)}T12:00:00Z`, [buildLine(item, {qty: 3})]);
  await shop.admin.post('postReturn', {
    id: randomUUID(),
    invoiceId: invoice.id,
    lines: [{lineIndex: 0, qty: 1, restock: true}],
    refundMethod: 'cash',
  });
  expect(await shop.admin.call('dashboard', {period: {from: getPastDate(1), to: getPastDate(0)}})).toMatchObject({
    revenue: 2000,
    costOfGoods: 1200,
    invoiceCount: 1,
    dailyRevenue: [{revenue: 3000}, {revenue: -1000}],
    topProducts: [{qty: 2, revenue: 2000}],
  });
});

test('the low-stock count includes a product at its reorder level', async () => {
  await addProduct(business, {onHand: 5, reorderLevel: 5});
  expect((await business.admin.call('dashboard', {period: 'today'})).lowStockCount).toBe(1);
});

test('a range above two years is refused', async () => {
  await expect(
    business.admin.call('dashboard', {period: {from: '2020-01-01', to: '2022-02-01'}}),
  ).rejects.toMatchObject(buildRefusal('validation'));
});

test('a cashier is refused', async () => {
  const cashier = await business.addMember('cashier');
  await expect(cashier.call('dashboard', {period: 'today'})).rejects.toMatchObject(buildRefusal('forbidden'));
});

describe('a range with a whole month', () => {
  const month = getMonth(getPastDate(50));
  const monthRange = getMonthRange(month);

  async function getTopQty(period = monthRange) {
    return (await business.admin.call('dashboard', {period})).topProducts[0].qty;
  }

  function sellOn(date, qty) {
    return postSaleAt(business, `${date}T12:00:00Z`, [buildLine(product, {qty})]);
  }

  function updateCache(fields) {
    return getBusinessReference(business.businessId)
      .collection('monthlyBreakdowns')
      .doc(`${month}_product_0`)
      .update(fields);
  }

  // The new posting invalidates whatever an earlier test left in the cache.
  beforeEach(() => sellOn(monthRange.from, 1));

  test('is served from the monthly cache the second time', async () => {
    await getTopQty();
    await updateCache({entriesJson: JSON.stringify([[product.id, [999, 1, 1]]])});
    expect(await getTopQty()).toBe(999);
  });

  test('ignores a cache that lacks a chunk', async () => {
    const expectedQty = await getTopQty();
    await updateCache({chunkCount: 2, entriesJson: '[]'});
    expect(await getTopQty()).toBe(expectedQty);
  });

  test('includes an offline sale that arrives after the month was cached', async () => {
    const cachedQty = await getTopQty();
    await sellOn(monthRange.to, 2);
    expect(await getTopQty()).toBe(cachedQty + 2);
  });

  test('adds only the days in range of a partial month', async () => {
    const monthQty = await getTopQty();
    await sellOn(addDaysToDate(monthRange.to, 1), 3);
    await sellOn(addDaysToDate(monthRange.to, 2), 5);
    expect(await getTopQty({from: monthRange.from, to: addDaysToDate(monthRange.to, 1)})).toBe(monthQty + 3);
  });
});
