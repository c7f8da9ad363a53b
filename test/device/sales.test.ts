import {calculateAccountAgeing, getBusinessDate} from '@cratewell/domain';
import {sumBy} from 'es-toolkit';

import {HeadlessDevice} from '../../dev/support/HeadlessDevice';
import {addAccountInvoice, buildOrder, buildPayment, buildReturn} from '../../functions/test/sales/salesFixtures';
import {listOwingAccounts} from '../../src/database/accounts';
import {findRecord} from '../../src/database/records';
import {listQueuedEntries, readOpenInvoices} from '../../src/screens/customers/accountReads';
import {readSalesPage} from '../../src/screens/sales/salesPages';
import {addCustomer, addProduct, buildLine, buildRefusal, buildSale, EmulatorBusiness} from '../support/fixtures';

const today = getBusinessDate(new Date(), 'UTC');

let business;
let product;
let device;
let customer;
let invoices;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  product = await addProduct(business);
  device = await HeadlessDevice.start(business.admin);
});

beforeEach(async () => {
  customer = await addCustomer(business, {name: expect.getState().currentTestName, creditLimit: 100_000});
  invoices = [
    await addAccountInvoice(business, customer, product, 5000),
    await addAccountInvoice(business, customer, product, 7000),
  ];
  await device.reconnect();
});

afterAll(() => device.stop());

function sellOnAccount(fields = {}) {
  const sale = buildSale(business, [buildLine(product)], {customerId: customer.id, method: 'account', ...fields});
  return device.session.submitOperation('postSale', sale);
}

function readPage(filter, after = null, limit = 50) {
  const fullFilter = {view: 'all', text: '', customerId: customer.id, range: null, ...filter};
  return readSalesPage(device.session, fullFilter, today, after, limit);
}

async function listNumbers(filter) {
  return (await readPage(filter)).items.map(record => record.number);
}

describe('offline', () => {
  beforeEach(async () => {
    await readOpenInvoices(device.session, customer.id);
    device.setNetwork(false);
  });

  test('a queued account sale is in the ageing', async () => {
    await sellOnAccount();

    const owingCustomers = await listOwingAccounts(device.session.database, 'customers');
    const account = owingCustomers.find(({id}) => id === customer.id);
    expect(calculateAccountAgeing(account, today).total).toBe(13_000);
  });

  test('queued entries explain the change of the balance', async () => {
    await sellOnAccount({
      tenders: [
        {method: 'account', amount: 600},
        {method: 'cash', amount: 500},
      ],
    });
    await device.session.submitOperation('recordCustomerPayment', buildPayment(customer, 2000));

    const {balance} = await findRecord(device.session.database, 'customers', customer.id);
    expect(12_000 + sumBy(await listQueuedEntries(device.session, customer.id), entry => entry.amount)).toBe(balance);
  });

  test('a queued payment settles the oldest cached invoice', async () => {
    await device.session.submitOperation('recordCustomerPayment', buildPayment(customer, 6000));

    const {items} = await readOpenInvoices(device.session, customer.id);
    expect(items).toMatchObject([{id: invoices[1].id, paid: 1000, status: 'partPaid'}]);
  });

  test('an invoice that a queued payment settled stays paid after the payment syncs', async () => {
    await device.session.submitOperation('recordCustomerPayment', buildPayment(customer, 6000));
    await device.reconnect();
    device.setNetwork(false);

    const {items} = await readOpenInvoices(device.session, customer.id);
    expect(items).toMatchObject([{id: invoices[1].id, paid: 1000, status: 'partPaid'}]);
  });

  test("a queued account sale is settled by the customer's credit", async () => {
    await device.session.submitOperation('recordCustomerPayment', buildPayment(customer, 12_400, {keepAsCredit: true}));
    await sellOnAccount();

    const {items} = await readOpenInvoices(device.session, customer.id);
    expect(items).toMatchObject([{total: 1000, paid: 400, status: 'partPaid'}]);
  });

  test('a payment above the balance is refused', async () => {
    await expect(
      device.session.submitOperation('recordCustomerPayment', buildPayment(customer, 13_000)),
    ).rejects.toMatchObject(buildRefusal('overpayment', {excessAmount: 1000}));
  });

  test('a queued order leads the cached list', async () => {
    await device.session.submitOperation('saveSalesOrder', buildOrder(business, customer, [buildLine(product)]));

    expect(await listNumbers()).toEqual([null, invoices[1].number, invoices[0].number]);
  });
});

test('an invoice that was paid elsewhere leaves the cached open invoices', async () => {
  await readOpenInvoices(device.session, customer.id);
  await business.admin.post('recordCustomerPayment', buildPayment(customer, 5000));

  expect((await readOpenInvoices(device.session, customer.id)).items).toMatchObject([{id: invoices[1].id}]);
});

test('pages merge invoices and credit notes, newest first', async () => {
  const creditNote = await business.admin.post('postReturn', buildReturn(invoices[0]));

  const firstPage = await readPage({}, null, 2);
  const secondPage = await readPage({}, firstPage.nextCursor, 2);

  expect([...firstPage.items, ...secondPage.items].map(({id}) => id)).toEqual([
    creditNote.id,
    invoices[1].id,
    invoices[0].id,
  ]);
});

test('a search finds an offline reference', async () => {
  expect(await listNumbers({text: invoices[0].shortReference, customerId: null})).toEqual([invoices[0].number]);
});

test('a search finds the documents of a named customer', async () => {
  expect(await listNumbers({text: 'named', customerId: null})).toEqual([invoices[1].number, invoices[0].number]);
});

describe('the eighth customer who matches a search', () => {
  let lastCafe;
  let invoice;

  beforeAll(async () => {
    for (const letter of 'ABCDEFGH') {
      lastCafe = await addCustomer(business, {name: `Cafe ${letter}`, creditLimit: 100_000});
    }
    invoice = await addAccountInvoice(business, lastCafe, product, 5000);
  });

  test('has their documents found', async () => {
    expect(await listNumbers({text: 'cafe', customerId: null})).toEqual([invoice.number]);
  });

  test('has them found when chosen in the filter', async () => {
    expect(await listNumbers({text: 'cafe', customerId: lastCafe.id})).toEqual([invoice.number]);
  });
});
