import {randomUUID} from 'node:crypto';

import {ImportRun} from '@cratewell/domain';

import {loadImportTarget} from '../../../scripts/importTarget';
import {
  addCustomer,
  addProduct,
  buildProductPayload,
  buildRefusal,
  EmulatorBusiness,
} from '../../../test/support/fixtures';
import {listStatuses, planFile} from '../../../test/support/importFixtures';

let business;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
});

const postOperation = request => business.admin.call('postOp', request);
const postPlan = plan => new ImportRun(plan, randomUUID).post(postOperation);

async function planText(type, text, options = {}) {
  const {existing} = await loadImportTarget(business.businessId, type);
  return planFile(type, text, {existing, ...options});
}

async function importText(type, text, options) {
  return postPlan(await planText(type, text, options));
}

async function listWhere(collection, field, value) {
  return (await business.listRecords(collection)).filter(record => record[field] === value);
}

async function listMovedQuantities(sku) {
  const [product] = await listWhere('products', 'sku', sku);
  return (await listWhere('stockMovements', 'productId', product.id)).map(({qty}) => qty);
}

describe('products', () => {
  test('are created with their cost', async () => {
    const {rows} = await importText('products', 'SKU,Name,Price,Cost\nA,Rice,3,1.50');
    expect(await business.getRecord('productCosts', rows[0].line.payload.id)).toMatchObject({avgCost: 150});
  });

  test('get their stock once when imported twice', async () => {
    await importText('products', 'SKU,Name,Price,Qty\nB,Tea,3,10');
    await importText('products', 'SKU,Name,Price,Qty\nB,Tea,4,10');
    expect(await listMovedQuantities('B')).toEqual([10]);
  });

  test('keep the value of a blank cell', async () => {
    const {id} = await addProduct(business, {sku: 'C', category: 'Oils'});
    await importText('products', 'SKU,Category,Price\nC,,4');
    expect(await business.getRecord('products', id)).toMatchObject({category: 'Oils', salePrice: 400});
  });

  test('post although another row is refused', async () => {
    const plan = await planText('products', 'SKU,Name,Price\nD,Salt,1\nE,Pepper,1');
    await addProduct(business, {sku: 'D'});
    expect(listStatuses(await postPlan(plan))).toEqual(['error', 'create']);
    expect(await listWhere('products', 'name', 'Salt')).toEqual([]);
  });

  test('resume after a lost response with the first result', async () => {
    const plan = await planText('products', 'SKU,Name,Price,Qty\nF,Flour,1,7\nG,Sugar,1,2');
    await addProduct(business, {sku: 'G'});
    const run = new ImportRun(plan, randomUUID);
    const loseResponse = request => postOperation(request).then(() => Promise.reject(new Error('connection lost')));
    await expect(run.post(loseResponse)).rejects.toThrow('connection lost');
    expect(listStatuses(await run.post(postOperation))).toEqual(['create', 'error']);
    expect(await listMovedQuantities('F')).toEqual([7]);
  });
});

describe('an opening balance', () => {
  async function importCustomer(name, balance) {
    const {rows} = await importText('customers', `Name,Opening balance,Due date\n${name},${balance},2020-01-15`);
    return business.getRecord('customers', rows[0].line.payload.id);
  }

  test('ages from its due date', async () => {
    expect(await importCustomer('Ann', 25)).toMatchObject({balance: 2500, outstandingByDueDate: {'2020-01-15': 2500}});
  });

  test('is not revenue', async () => {
    await importCustomer('Bob', 25);
    expect(await business.admin.call('dashboard', {period: 'today'})).toMatchObject({revenue: 0, invoiceCount: 0});
  });

  test('is paid like an invoice', async () => {
    const {id: customerId} = await importCustomer('Cy', 25);
    await business.admin.post('recordCustomerPayment', {id: randomUUID(), customerId, method: 'bank', amount: 2500});
    expect(await listWhere('salesDocs', 'customerId', customerId)).toMatchObject([
      {kind: 'openingBalance', status: 'paid'},
    ]);
  });

  test('is credit when negative', async () => {
    const {balance, outstandingByDueDate} = await importCustomer('Di', -10);
    expect([balance, outstandingByDueDate]).toEqual([-1000, {}]);
  });

  test('posts once when two devices import the same file', async () => {
    const plans = await Promise.all([1, 2].map(() => planText('customers', 'Name,Balance\nEd,5')));
    await postPlan(plans[0]);
    await postPlan(plans[1]);
    expect(await listWhere('customers', 'name', 'Ed')).toMatchObject([{balance: 500}]);
  });

  test('is refused for an existing customer', async () => {
    const {id, version, name} = await addCustomer(business);
    const lines = [{op: 'saveCustomer', payload: {id, version, name}, openingBalance: {id: randomUUID(), amount: 100}}];
    const {lineErrors} = await business.admin.post('importRecords', {id: randomUUID(), lines});
    expect(lineErrors).toMatchObject([{lineIndex: 0, reason: 'validation'}]);
  });
});

test('a supplier imported twice exists once', async () => {
  await importText('suppliers', 'Name,Phone\nAcme,0101');
  await importText('suppliers', 'Name,Phone\nAcme,0202');
  expect(await listWhere('suppliers', 'name', 'Acme')).toMatchObject([{phone: '0202'}]);
});

test('price rows fill a price list', async () => {
  const {id: productId} = await addProduct(business, {sku: 'P'});
  const priceList = {id: randomUUID(), version: 0, name: 'Trade', discountBp: 0};
  await business.admin.post('savePriceList', priceList);
  await importText('prices', 'SKU,Min qty,Price\nP,1,9\nP,10,8', {priceListId: priceList.id});
  expect(await listWhere('prices', 'productId', productId)).toMatchObject([
    {priceBreaks: [{unitPrice: 900}, {unitPrice: 800}]},
  ]);
});

test('a cashier may not import', async () => {
  const cashier = await business.addMember('cashier');
  const payload = {id: randomUUID(), lines: [{op: 'saveProduct', payload: buildProductPayload()}]};
  await expect(cashier.post('importRecords', payload)).rejects.toMatchObject(buildRefusal('forbidden'));
});
