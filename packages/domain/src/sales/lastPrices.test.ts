import {findLastPaidPrice} from './lastPrices';

const invoices = [
  {id: 'c', number: 'INV-000003', date: '2026-03-01', lines: [{productId: 'oil', packId: 'case', unitPrice: 9000}]},
  {id: 'b', number: 'INV-000002', date: '2026-02-01', lines: [{productId: 'oil', packId: null, unitPrice: 850}]},
  {id: 'a', number: 'INV-000001', date: '2026-01-01', lines: [{productId: 'oil', packId: null, unitPrice: 800}]},
];

test('returns the newest price of the same product and pack', () => {
  expect(findLastPaidPrice(invoices, 'oil')).toMatchObject({unitPrice: 850, date: '2026-02-01'});
});

test('returns null for a product that is on no invoice', () => {
  expect(findLastPaidPrice(invoices, 'rice')).toBeNull();
});
