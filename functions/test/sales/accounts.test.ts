import {randomUUID} from 'node:crypto';

import {getOutstandingAmount} from '@cratewell/domain';
import {groupBy, mapValues, sum, sumBy} from 'es-toolkit';
import fc from 'fast-check';

import {
  addCustomer,
  addProduct,
  buildLine,
  buildSale,
  createRequest,
  EmulatorBusiness,
} from '../../../test/support/fixtures';
import {buildPayment, buildReturn} from './salesFixtures';

const stepArbitrary = fc.record({
  action: fc.constantFrom('sale', 'payment', 'chosenPayment', 'return', 'reversal'),
  amount: fc.integer({min: 1, max: 30}).map(value => value * 137),
  targetIndex: fc.nat(30),
  method: fc.constantFrom('cash', 'account', 'account'),
});

let business;
let accounts;

/** Turns random steps into requests. Some are refused, which must leave the account consistent too. */
function buildRequests(customer, product, steps) {
  const sales = [];
  const payments = [];
  return steps.map(({action, amount, targetIndex, method}) => {
    const sale = sales[targetIndex % sales.length] ?? {id: randomUUID()};
    switch (action) {
      case 'sale':
        sales.push(
          buildSale(business, [buildLine(product, {qty: 3, unitPrice: amount})], {customerId: customer.id, method}),
        );
        return createRequest('postSale', sales.at(-1));
      case 'return':
        return createRequest('postReturn', buildReturn(sale, {refundMethod: method}));
      case 'reversal':
        return createRequest('reverseCustomerPayment', {
          id: payments[targetIndex % payments.length]?.id ?? randomUUID(),
        });
      default:
        payments.push(
          buildPayment(customer, amount, {keepAsCredit: true, docIds: action === 'payment' ? null : [sale.id]}),
        );
        return createRequest('recordCustomerPayment', payments.at(-1));
    }
  });
}

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  const product = await addProduct(business, {tracksStock: false, taxRateBp: 1500});
  for (const steps of fc.sample(fc.array(stepArbitrary, {minLength: 10, maxLength: 25, size: 'max'}), {
    seed: 4,
    numRuns: 20,
  })) {
    const customer = await addCustomer(business, {creditLimit: 1_000_000});
    await business.admin.call('postOps', {ops: buildRequests(customer, product, steps)});
  }
  const [customers, entries, invoices, payments] = await Promise.all(
    ['customers', 'accountEntries', 'salesDocs', 'payments'].map(collection => business.listRecords(collection)),
  );
  accounts = customers.map(customer => {
    const isOwn = record => record.customerId === customer.id;
    return {
      customer,
      entries: entries.filter(isOwn),
      invoices: invoices.filter(isOwn),
      payments: payments.filter(isOwn),
    };
  });
}, 180_000);

describe('after any sequence of sales, payments, returns and reversals', () => {
  test('the sample includes a reversal of credit that was already applied', () => {
    const payments = accounts.flatMap(account => account.payments);
    expect(payments.some(({kind, amount}) => kind === 'credit' && amount < 0)).toBe(true);
  });

  test('a balance equals its history', () => {
    for (const {customer, entries} of accounts) {
      expect(customer.balance).toBe(sumBy(entries, entry => entry.amount));
    }
  });

  test('outstandingByDueDate equals the open invoices', () => {
    for (const {customer, invoices} of accounts) {
      const openInvoicesByDueDate = groupBy(
        invoices.filter(invoice => invoice.status !== 'paid'),
        invoice => invoice.dueDate,
      );
      expect(customer.outstandingByDueDate).toEqual(
        mapValues(openInvoicesByDueDate, group => sumBy(group, getOutstandingAmount)),
      );
    }
  });

  test('a customer never holds credit beside an open invoice', () => {
    for (const {customer} of accounts) {
      expect(sum(Object.values(customer.outstandingByDueDate))).toBe(Math.max(customer.balance, 0));
    }
  });

  test('paid equals the payments of the invoice', () => {
    for (const {invoices, payments} of accounts) {
      for (const {id, paid} of invoices) {
        expect(paid).toBe(sumBy(payments, payment => (payment.docId === id ? payment.amount : 0)));
      }
    }
  });
});
