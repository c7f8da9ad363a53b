import {matchesQuery} from '../query';
import {buildSalesSearchQueries} from './documentSearch';

const invoice = {
  number: 'INV-000042',
  orderNumber: 'SO-000007',
  shortReference: '7F3A-91C2',
  customerReference: 'po 118',
};

function matchesInvoice(text) {
  return buildSalesSearchQueries(text, 'INV-').salesDocs.some(query => matchesQuery(query, invoice));
}

test.each(['42', '#42', 'inv-000042', 'inv 42', 'so-7', '7f3a91c2', ' 7F3A-91C2 ', 'po 118'])(
  '%j finds the invoice',
  text => {
    expect(matchesInvoice(text)).toBe(true);
  },
);

test.each(['4', 'so-42', 'cn-42'])('%j does not find the invoice', text => {
  expect(matchesInvoice(text)).toBe(false);
});

test('a bare number finds a credit note', () => {
  expect(matchesQuery(buildSalesSearchQueries('3', 'INV-').creditNotes, {number: 'CN-000003'})).toBe(true);
});
