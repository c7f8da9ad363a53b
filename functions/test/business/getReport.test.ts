import {randomUUID} from 'node:crypto';

import {REPORT_TYPES} from '@cratewell/domain';

import {
  addCustomer,
  addProduct,
  buildLine,
  buildRefusal,
  buildSale,
  EmulatorBusiness,
} from '../../../test/support/fixtures';
import {buildExpense} from './fixtures';

let business;
let oil;
let rice;
let customer;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  const {admin} = business;
  oil = await addProduct(business, {name: 'Oil', salePrice: 1000, avgCost: 600, taxRateBp: 1500});
  rice = await addProduct(business, {name: 'Rice', salePrice: 400, avgCost: 300, taxRateBp: 0});
  customer = await addCustomer(business, {creditLimit: 10_000});
  const tenders = [
    {method: 'card', amount: 3000},
    {method: 'account', amount: 850},
  ];
  await admin.post(
    'postSale',
    buildSale(business, [buildLine(oil, {qty: 3}), buildLine(rice)], {customerId: customer.id, tenders}),
  );
  await admin.post('postSale', buildSale(business, [buildLine(rice, {qty: 1.5})]));
});

async function listRows(type, period = 'last7Days') {
  return (await business.admin.call('getReport', {type, period})).rows;
}

test('sales by product have quantity and margin, highest revenue first', async () => {
  expect(await listRows('salesByProduct')).toMatchObject([
    {
      productId: oil.id,
      sku: oil.sku,
      name: 'Oil',
      qty: 3,
      revenue: 3000,
      cost: 1800,
      grossProfit: 1200,
      marginBp: 4000,
    },
    {productId: rice.id, qty: 2.5, revenue: 1000, cost: 750, grossProfit: 250, marginBp: 2500},
  ]);
});

test('sales by customer have a row for walk-in sales', async () => {
  expect(await listRows('salesByCustomer')).toMatchObject([
    {customerId: customer.id, name: customer.name, invoiceCount: 1, revenue: 3400, cost: 2100},
    {customerId: null, name: null, invoiceCount: 1, revenue: 600, cost: 450},
  ]);
});

test('tax by rate has net and tax, lowest rate first', async () => {
  expect(await listRows('taxByRate')).toEqual([
    {taxRateBp: 0, net: 1000, tax: 0},
    {taxRateBp: 1500, net: 3000, tax: 450},
  ]);
});

test('payments by method exclude the account tender', async () => {
  expect(await listRows('paymentsByMethod')).toEqual([
    {method: 'card', amount: 3000},
    {method: 'cash', amount: 600},
  ]);
});

test('stock written off sums adjustments by product, without the cost of sales', async () => {
  for (const qty of [-2, -1]) {
    const adjustment = {id: randomUUID(), warehouseId: business.warehouseId, productId: oil.id, qty, reason: 'damage'};
    await business.admin.post('adjustStock', adjustment);
  }
  expect(await listRows('stockWrittenOff')).toMatchObject([{productId: oil.id, qty: 3, cost: 1800}]);
});

test('expenses by category exclude a voided expense', async () => {
  const expenses = [100, 200, 400].map(amount => buildExpense({category: 'Fuel', amount}));
  for (const expense of expenses) {
    await business.admin.post('saveExpense', expense);
  }
  await business.admin.post('voidExpense', {id: expenses[2].id, version: 1});
  expect(await listRows('expensesByCategory')).toEqual([{category: 'Fuel', expenseCount: 2, amount: 300}]);
});

test.each(REPORT_TYPES)('%s has no rows for a period without data', async type => {
  expect(await listRows(type, {from: '2020-01-01', to: '2020-12-31'})).toEqual([]);
});

test('a purchaser is refused', async () => {
  const purchaser = await business.addMember('purchaser');
  await expect(purchaser.call('getReport', {type: 'taxByRate', period: 'today'})).rejects.toMatchObject(
    buildRefusal('forbidden'),
  );
});
