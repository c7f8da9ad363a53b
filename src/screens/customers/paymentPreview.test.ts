import {buildSalesDoc} from '../../../test/support/salesRecords';
import {previewPayment} from './paymentPreview';

const invoices = [buildSalesDoc({id: 'first', total: 5000}), buildSalesDoc({id: 'second', total: 7000})];

function buildPreview(values, balance = 12_000) {
  return previewPayment({method: 'cash', docIds: [], keepAsCredit: false, ...values}, {balance}, invoices);
}

test('the amount follows the chosen invoices until the user types one', () => {
  expect(buildPreview({docIds: ['second']}).amount).toBe(7000);
});

test('the oldest invoice is paid first', () => {
  expect(Object.fromEntries(buildPreview({amount: 6000}).amountsByInvoiceId)).toEqual({first: 5000, second: 1000});
});

test('excess cash is change', () => {
  expect(buildPreview({amount: 13_000})).toMatchObject({change: 1000, netAmount: 12_000});
});

test.each([{keepAsCredit: true}, {method: 'bank'}])('an excess with %j is not change', values => {
  expect(buildPreview({amount: 13_000, ...values})).toMatchObject({change: 0, netAmount: 13_000});
});

test('cash is kept whole when nothing is owed', () => {
  expect(buildPreview({amount: 1000}, 0)).toMatchObject({change: 0, netAmount: 1000});
});
