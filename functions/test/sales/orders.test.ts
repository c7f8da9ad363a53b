import {randomUUID} from 'node:crypto';

import {addDaysToDate, getAvailableQty} from '@cratewell/domain';

import {
  addCustomer,
  addProduct,
  buildLine,
  buildRefusal,
  buildSale,
  EmulatorBusiness,
  getStockLevel,
} from '../../../test/support/fixtures';
import {buildOrder} from './salesFixtures';

let business;
let customer;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  customer = await addCustomer(business);
});

async function postOrderOperation(op, payload, options) {
  await business.admin.post(op, payload, options);
  return business.getRecord('salesDocs', payload.id);
}

function changeOrder(op, {id, version}, fields = {}) {
  return postOrderOperation(op, {id, version, ...fields});
}

function addDraft(lines, fields, options) {
  return postOrderOperation('saveSalesOrder', buildOrder(business, customer, lines, fields), options);
}

async function addConfirmedOrder(lines, fields) {
  return changeOrder('confirmSalesOrder', await addDraft(lines, fields));
}

describe('a draft', () => {
  let lines;

  beforeAll(async () => {
    lines = [buildLine(await addProduct(business), {qty: 2})];
  });

  test('takes the next order number', async () => {
    expect(await addDraft(lines)).toMatchObject({kind: 'order', status: 'draft', number: 'SO-000001', total: 2000});
  });

  test('keeps its number and omitted fields when edited', async () => {
    const {id, number} = await addDraft(lines, {customerReference: 'PO 118', note: 'Side door'});
    expect(await addDraft(lines, {id, version: 1, note: null})).toMatchObject({
      number,
      customerReference: 'PO 118',
      note: null,
    });
  });

  test('can be written offline', async () => {
    expect((await addDraft(lines, {}, {offline: true})).status).toBe('draft');
  });

  test('cannot be invoiced', async () => {
    await expect(changeOrder('invoiceSalesOrder', await addDraft(lines))).rejects.toMatchObject(
      buildRefusal('invalidStatus'),
    );
  });

  test('cannot be confirmed at a stale version', async () => {
    const {id} = await addDraft(lines);
    await expect(changeOrder('confirmSalesOrder', {id, version: 2})).rejects.toMatchObject(
      buildRefusal('versionConflict'),
    );
  });

  test('cannot be edited once confirmed', async () => {
    const {id, version} = await addConfirmedOrder(lines);
    await expect(addDraft(lines, {id, version})).rejects.toMatchObject(buildRefusal('invalidStatus'));
  });

  test('cannot be written by a cashier', async () => {
    const cashier = await business.addMember('cashier');
    await expect(cashier.post('saveSalesOrder', buildOrder(business, customer, lines))).rejects.toMatchObject(
      buildRefusal('forbidden'),
    );
  });
});

describe('reservations', () => {
  test('acceptance check 8: of 5 on hand, 2 are available after confirming 3, and 5 after cancelling', async () => {
    const product = await addProduct(business, {onHand: 5});
    const order = await addConfirmedOrder([buildLine(product, {qty: 3})]);
    expect(getAvailableQty(await getStockLevel(business, product))).toBe(2);
    await changeOrder('cancelSalesOrder', order);
    expect(getAvailableQty(await getStockLevel(business, product))).toBe(5);
  });

  test('a pack reserves its units', async () => {
    const product = await addProduct(business, {packs: [{id: 'case', name: 'Case', unitCount: 12, salePrice: 1000}]});
    await addConfirmedOrder([buildLine(product, {qty: 2, packId: 'case'})]);
    expect((await getStockLevel(business, product)).reserved).toBe(24);
  });

  test('confirming more than is available is refused', async () => {
    const lines = [buildLine(await addProduct(business, {onHand: 5}), {qty: 3})];
    await addConfirmedOrder(lines);
    await expect(addConfirmedOrder(lines)).rejects.toMatchObject(buildRefusal('insufficientStock', {availableQty: 2}));
  });

  test('an override confirms more than is available', async () => {
    const product = await addProduct(business, {onHand: 1});
    await changeOrder('confirmSalesOrder', await addDraft([buildLine(product, {qty: 3})]), {
      override: {reason: 'Due in'},
    });
    expect((await getStockLevel(business, product)).reserved).toBe(3);
  });

  test('invoicing more than is on hand is refused', async () => {
    const lines = [buildLine(await addProduct(business, {onHand: 3}), {qty: 3})];
    const order = await addConfirmedOrder(lines);
    await business.admin.post('postSale', buildSale(business, lines, {override: {reason: 'Urgent'}}));
    await expect(changeOrder('invoiceSalesOrder', order)).rejects.toMatchObject(buildRefusal('insufficientStock'));
  });
});

describe('invoicing a whole order past the credit limit', () => {
  let order;
  let invoice;

  beforeAll(async () => {
    const customerId = (await addCustomer(business, {paymentTermsDays: 14})).id;
    order = await addConfirmedOrder([buildLine(await addProduct(business), {qty: 3})], {customerId});
    invoice = await changeOrder('invoiceSalesOrder', order);
  });

  test('gives the document an invoice number and keeps the order number', () => {
    expect(invoice).toMatchObject({
      kind: 'invoice',
      status: 'invoiced',
      number: expect.stringMatching(/^INV-/),
      orderNumber: order.number,
    });
  });

  test('puts the total on the account, due after the payment terms', async () => {
    expect(await business.getRecord('customers', invoice.customerId)).toMatchObject({
      balance: 3000,
      outstandingByDueDate: {[addDaysToDate(invoice.date, 14)]: 3000},
    });
  });

  test('cannot be cancelled', async () => {
    await expect(changeOrder('cancelSalesOrder', invoice)).rejects.toMatchObject(buildRefusal('invalidStatus'));
  });
});

describe('invoicing part of an order for 10', () => {
  let product;
  let order;

  beforeEach(async () => {
    product = await addProduct(business, {onHand: 10});
    order = await addConfirmedOrder([buildLine(product, {qty: 10, discount: 500})]);
  });

  function invoiceFourUnits(fields) {
    return changeOrder('invoiceSalesOrder', order, {
      lines: [{lineIndex: 0, qty: 4}],
      backorderId: randomUUID(),
      ...fields,
    });
  }

  test('moves the rest to a confirmed backorder', async () => {
    const {backorderId} = await invoiceFourUnits();
    expect(await business.getRecord('salesDocs', backorderId)).toMatchObject({
      status: 'confirmed',
      version: 1,
      parentOrderId: order.id,
      lines: [{qty: 6, discount: 300}],
      total: 5700,
    });
  });

  test('keeps the rest reserved', async () => {
    await invoiceFourUnits();
    expect(await getStockLevel(business, product)).toMatchObject({onHand: 6, reserved: 6});
  });

  test('leaves 6 on hand and none reserved once the backorder is cancelled', async () => {
    const {backorderId} = await invoiceFourUnits();
    await changeOrder('cancelSalesOrder', {id: backorderId, version: 1});
    expect(await getStockLevel(business, product)).toMatchObject({onHand: 6, reserved: 0});
  });

  test.each([
    ['no backorderId', {backorderId: null}],
    ['more than was ordered', {lines: [{lineIndex: 0, qty: 11}]}],
    ['a line that does not exist', {lines: [{lineIndex: 1, qty: 1}]}],
  ])('is refused with %s', async (_, fields) => {
    await expect(invoiceFourUnits(fields)).rejects.toMatchObject(buildRefusal('validation'));
  });
});
