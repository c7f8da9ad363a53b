import {invoicePrefixSchema, taxRatesSchema} from './settings';

test.each(['SO-', 'cn-', ' PO- ', 'SO-1', ''])('invoice prefix "%s" is invalid', prefix => {
  expect(invoicePrefixSchema.safeParse(prefix).success).toBe(false);
});

test.each(['INV-', 'POS-', 'SO-A-', '2026/'])('invoice prefix "%s" is valid', prefix => {
  expect(invoicePrefixSchema.parse(prefix)).toBe(prefix);
});

test('tax rate names are unique ignoring case', () => {
  const taxRates = [
    {name: 'Standard', rateBp: 2000},
    {name: 'standard', rateBp: 500},
  ];
  expect(taxRatesSchema.safeParse(taxRates).success).toBe(false);
});
