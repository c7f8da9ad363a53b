import {randomUUID} from 'node:crypto';

import {addCustomer, addProduct, buildRefusal, EmulatorBusiness} from '../../../test/support/fixtures';
import {addAccountInvoice, buildPayment, listPayments} from './salesFixtures';

let business;
let cashier;
let product;
let customer;
let invoices;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  cashier = await business.addMember('cashier');
  product = await addProduct(business, {tracksStock: false});
});

beforeEach(async () => {
  customer = await addCustomer(business, {creditLimit: 100_000});
  invoices = [
    await addAccountInvoice(business, customer, product, 5000),
    await addAccountInvoice(business, customer, product, 7000),
  ];
});

function recordPayment(amount, fields, options) {
  return cashier.post('recordCustomerPayment', buildPayment(customer, amount, fields), options);
}

function reloadInvoices() {
  return Promise.all(invoices.map(({id}) => business.getRecord('salesDocs', id)));
}

async function getBalance() {
  return (await business.getRecord('customers', customer.id)).balance;
}

describe('a payment against invoices of 50 and 70', () => {
  test('settles the oldest first', async () => {
    await recordPayment(6000);
    expect(await reloadInvoices()).toMatchObject([{status: 'paid'}, {status: 'partPaid', paid: 1000}]);
  });

  test('settles the chosen invoice', async () => {
    await recordPayment(7000, {docIds: [invoices[1].id]});
    expect(await reloadInvoices()).toMatchObject([{status: 'invoiced'}, {status: 'paid'}]);
  });

  test('of 130 kept as credit pays both and leaves a balance of -10', async () => {
    await recordPayment(13_000, {keepAsCredit: true});
    expect(await reloadInvoices()).toMatchObject([{status: 'paid'}, {status: 'paid'}]);
    expect(await getBalance()).toBe(-1000);
  });

  test('kept as credit settles the next invoice', async () => {
    await recordPayment(13_000, {keepAsCredit: true});
    expect(await addAccountInvoice(business, customer, product, 2500)).toMatchObject({status: 'partPaid', paid: 1000});
  });

  test('of 130 by bank is refused', async () => {
    await expect(recordPayment(13_000)).rejects.toMatchObject(buildRefusal('overpayment', {excessAmount: 1000}));
  });

  test('of 130 in cash writes one Payment for each invoice, net of change', async () => {
    const {id} = await recordPayment(13_000, {method: 'cash'});
    expect(await listPayments(business, id)).toMatchObject([{amount: 5000}, {amount: 7000}]);
  });

  test('of 130 in cash that is already net of change is refused', async () => {
    await expect(recordPayment(13_000, {method: 'cash', netOfChange: true})).rejects.toMatchObject(
      buildRefusal('overpayment', {excessAmount: 1000}),
    );
  });

  test('of 130 taken offline keeps the excess as credit and is flagged', async () => {
    const {flags} = await recordPayment(13_000, {method: 'cash'}, {offline: true});
    expect({flags, balance: await getBalance()}).toEqual({flags: ['overpayment'], balance: -1000});
  });

  test('cannot reuse an id', async () => {
    const {id} = await recordPayment(100);
    await expect(recordPayment(100, {id})).rejects.toMatchObject(buildRefusal('duplicateId'));
  });

  test("cannot settle another customer's invoice", async () => {
    const fields = {customerId: (await addCustomer(business)).id, docIds: [invoices[0].id]};
    await expect(recordPayment(100, fields)).rejects.toMatchObject(buildRefusal('notFound'));
  });
});

describe('a reversal', () => {
  function reversePayment({id}, member = business.admin) {
    return member.post('reverseCustomerPayment', {id, reason: 'Bounced'});
  }

  test('reopens the invoices', async () => {
    await reversePayment(await recordPayment(6000));
    expect(await reloadInvoices()).toMatchObject([
      {status: 'invoiced', paid: 0},
      {status: 'invoiced', paid: 0},
    ]);
  });

  test('reopens a later invoice that the excess settled', async () => {
    const payment = await recordPayment(13_000, {keepAsCredit: true});
    const {id} = await addAccountInvoice(business, customer, product, 800);
    await reversePayment(payment);
    expect(await business.getRecord('salesDocs', id)).toMatchObject({status: 'invoiced', paid: 0});
  });

  test('is written to the activity log', async () => {
    await reversePayment(await recordPayment(100));
    expect(await business.listRecords('auditEvents')).toContainEqual(
      expect.objectContaining({type: 'paymentReversal', subjectId: customer.id, reason: 'Bounced'}),
    );
  });

  test('is refused the second time', async () => {
    const payment = await recordPayment(100);
    await reversePayment(payment);
    await expect(reversePayment(payment)).rejects.toMatchObject(buildRefusal('invalidStatus'));
  });

  test('is refused for an unknown payment', async () => {
    await expect(reversePayment({id: randomUUID()})).rejects.toMatchObject(buildRefusal('notFound'));
  });

  test('is refused to a cashier', async () => {
    await expect(reversePayment(await recordPayment(100), cashier)).rejects.toMatchObject(buildRefusal('forbidden'));
  });
});
