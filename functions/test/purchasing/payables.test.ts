import {randomUUID} from 'node:crypto';

import {addDaysToDate} from '@cratewell/domain';

import {addProduct, buildRefusal, EmulatorBusiness} from '../../../test/support/fixtures';
import {addSentOrder, addSupplier, buildPurchaseLine, buildReceipt} from './fixtures';

let business;
let product;
let supplier;
let order;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  product = await addProduct(business);
});

beforeEach(async () => {
  supplier = await addSupplier(business, {paymentTermsDays: 14});
  order = await addSentOrder(business, supplier, [buildPurchaseLine(product)]);
});

function recordBill(amount, fields) {
  return business.admin.post('recordSupplierBill', {
    id: randomUUID(),
    purchaseOrderId: order.id,
    reference: randomUUID(),
    amount,
    ...fields,
  });
}

function recordPayment(amount) {
  return business.admin.post('recordSupplierPayment', {
    id: randomUUID(),
    purchaseOrderId: order.id,
    method: 'bank',
    amount,
  });
}

test('a bill is due after the payment terms of its supplier', async () => {
  const bill = await business.getRecord('supplierBills', (await recordBill(7000)).id);
  expect(bill.dueDate).toBe(addDaysToDate(bill.date, 14));
});

test('a supplier cannot use a reference twice, whatever its case', async () => {
  await recordBill(3000, {reference: 'VF-100'});
  await expect(recordBill(4000, {reference: 'vf-100'})).rejects.toMatchObject(buildRefusal('duplicateReference'));
});

test('two suppliers can use the same reference', async () => {
  const otherOrder = await addSentOrder(business, await addSupplier(business), [buildPurchaseLine(product)]);
  await recordBill(3000, {reference: '1'});
  await expect(recordBill(3000, {reference: '1', purchaseOrderId: otherOrder.id})).resolves.toMatchObject({flags: []});
});

test('a payment settles the bill that is due first', async () => {
  await recordBill(4000, {dueDate: '2030-02-01'});
  await recordBill(3000, {dueDate: '2030-01-01'});
  await recordPayment(3500);
  const {balance, outstandingByDueDate} = await business.getRecord('suppliers', supplier.id);
  expect({balance, outstandingByDueDate}).toEqual({balance: 3500, outstandingByDueDate: {'2030-02-01': 3500}});
});

test('a payment above what is billed and unpaid is refused', async () => {
  await recordBill(3000);
  await expect(recordPayment(3001)).rejects.toMatchObject(buildRefusal('overpayment', {excessAmount: 1}));
});

test('an order that was paid in advance becomes paid when it is received', async () => {
  await recordBill(7000);
  await recordPayment(7000);
  await business.admin.post('receivePurchaseOrder', buildReceipt(order, 10));
  expect((await business.getRecord('purchaseOrders', order.id)).status).toBe('paid');
});

test('the account history lists bills and payments', async () => {
  await recordBill(7000);
  await recordPayment(2000);
  const entries = (await business.listRecords('supplierEntries')).filter(entry => entry.supplierId === supplier.id);
  expect(Object.fromEntries(entries.map(entry => [entry.type, entry.amount]))).toEqual({bill: 7000, payment: -2000});
});

test('editing a supplier keeps their balance', async () => {
  await recordBill(7000);
  await business.admin.post('saveSupplier', {id: supplier.id, version: 1, name: 'Valley Farms Ltd'});
  expect((await business.getRecord('suppliers', supplier.id)).balance).toBe(7000);
});
