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

function getSupplier() {
  return business.getRecord('suppliers', supplier.id);
}

function getOrder() {
  return business.getRecord('purchaseOrders', order.id);
}

async function listAuditEvents() {
  return (await business.listRecords('auditEvents')).filter(event => event.subjectId === supplier.id);
}

describe('voidSupplierBill', () => {
  function voidBill({id}) {
    return business.admin.post('voidSupplierBill', {id, reason: 'Mistyped'});
  }

  test('takes the bill off the supplier’s account', async () => {
    await voidBill(await recordBill(7000));
    const {balance, outstandingByDueDate} = await getSupplier();
    expect({balance, outstandingByDueDate}).toEqual({balance: 0, outstandingByDueDate: {}});
  });

  test('returns a billed order to received', async () => {
    await business.admin.post('receivePurchaseOrder', buildReceipt(order, 10));
    await voidBill(await recordBill(7700, {taxAmount: 700}));
    expect(await getOrder()).toMatchObject({status: 'received', billed: 0, billedTax: 0});
  });

  test('releases the reference', async () => {
    await voidBill(await recordBill(70_000, {reference: 'VF-100'}));
    await expect(recordBill(7000, {reference: 'VF-100'})).resolves.toMatchObject({flags: []});
  });

  test('moves what was paid on the bill to the order’s other bills', async () => {
    const wrongBill = await recordBill(3000, {dueDate: '2030-01-01'});
    await recordBill(4000, {dueDate: '2030-02-01'});
    await recordPayment(2500);
    await voidBill(wrongBill);
    expect((await getSupplier()).outstandingByDueDate).toEqual({'2030-02-01': 1500});
  });

  test('is refused while the payments would exceed the remaining bills', async () => {
    await recordBill(1000);
    const bill = await recordBill(6000);
    await recordPayment(1001);
    await expect(voidBill(bill)).rejects.toMatchObject(buildRefusal('paymentsExceedBills', {excessAmount: 1}));
  });

  test('is refused the second time', async () => {
    const bill = await recordBill(7000);
    await voidBill(bill);
    await expect(voidBill(bill)).rejects.toMatchObject(buildRefusal('invalidStatus'));
  });

  test('is logged with its reason', async () => {
    await voidBill(await recordBill(7000));
    expect(await listAuditEvents()).toMatchObject([
      {type: 'billVoid', reason: 'Mistyped', changes: [{field: 'balance', before: 7000, after: 0}]},
    ]);
  });
});

describe('reverseSupplierPayment', () => {
  function reversePayment({id}) {
    return business.admin.post('reverseSupplierPayment', {id, reason: 'Bounced'});
  }

  test('restores the balance and the amounts by due date', async () => {
    await recordBill(3000, {dueDate: '2030-01-01'});
    await recordBill(4000, {dueDate: '2030-02-01'});
    await recordPayment(1000);
    await reversePayment(await recordPayment(5000));
    expect(await getSupplier()).toMatchObject({
      balance: 6000,
      outstandingByDueDate: {'2030-01-01': 2000, '2030-02-01': 4000},
    });
  });

  test('leaves paid a bill that an earlier payment settled, although it is due later', async () => {
    await recordBill(4000, {dueDate: '2030-02-01'});
    await recordPayment(4000);
    await recordBill(3000, {dueDate: '2030-01-01'});
    await reversePayment(await recordPayment(3000));
    expect((await getSupplier()).outstandingByDueDate).toEqual({'2030-01-01': 3000});
  });

  test('returns a paid order to billed', async () => {
    await business.admin.post('receivePurchaseOrder', buildReceipt(order, 10));
    await recordBill(7000);
    await reversePayment(await recordPayment(7000));
    expect(await getOrder()).toMatchObject({status: 'billed', paid: 0});
  });

  test('reopens a paid bill', async () => {
    const {id} = await recordBill(7000);
    await reversePayment(await recordPayment(7000));
    expect(await business.getRecord('supplierBills', id)).toMatchObject({status: 'open', paid: 0});
  });

  test('is refused the second time', async () => {
    await recordBill(7000);
    const payment = await recordPayment(100);
    await reversePayment(payment);
    await expect(reversePayment(payment)).rejects.toMatchObject(buildRefusal('invalidStatus'));
  });

  test('is logged with its reason', async () => {
    await recordBill(7000);
    await reversePayment(await recordPayment(100));
    expect(await listAuditEvents()).toMatchObject([{type: 'paymentReversal', reason: 'Bounced'}]);
  });
});
