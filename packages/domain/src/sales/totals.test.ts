import fc from 'fast-check';

import {calculateLineAmounts, calculateTotals, summarizeTax} from './totals';

function calculateTotal(line) {
  return calculateTotals([calculateLineAmounts({discount: 0, taxRateBp: 0, ...line})]).total;
}

test.each([
  ['3 at 10.00 with 15% tax', {qty: 3, unitPrice: 1000, taxRateBp: 1500}, 3450],
  ['1.005 at 1.00, where the half rounds up', {qty: 1.005, unitPrice: 100}, 101],
  ['KWD 5.634 with 5% tax', {qty: 1, unitPrice: 5634, taxRateBp: 500}, 5916],
  ['JPY 3 at 105 with 10% tax', {qty: 3, unitPrice: 105, taxRateBp: 1000}, 347],
  ['a discount, which comes off before tax', {qty: 3, unitPrice: 350, discount: 50, taxRateBp: 1500}, 1150],
])('the total of %s', (_, line, expectedTotal) => {
  expect(calculateTotal(line)).toBe(expectedTotal);
});

test('tax is rounded on each line, not on the sum', () => {
  const line = calculateLineAmounts({qty: 1, unitPrice: 10, discount: 0, taxRateBp: 1500});
  expect(calculateTotals([line, line]).taxTotal).toBe(4);
});

test('a discount above the line value is refused', () => {
  expect(() => calculateTotal({qty: 1, unitPrice: 100, discount: 101})).toThrow('lines.0.discount');
});

test.each([
  ['above the limit', {qty: 11, unitPrice: 1e11}],
  ['beyond exact integers', {qty: 9_999_999.999, unitPrice: 1e11}],
])('a total %s is refused', (_, line) => {
  expect(() => calculateTotal(line)).toThrow(expect.objectContaining({code: 'invalid-argument'}));
});

test('line amounts equal those of integer arithmetic', () => {
  const divideHalfUp = (dividend, divisor) => (2n * dividend + divisor) / (2n * divisor);
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 1e8}),
      fc.integer({min: 0, max: 1e7}),
      fc.integer({min: 0, max: 10_000}),
      (thousandths, unitPrice, taxRateBp) => {
        const lineTotal = divideHalfUp(BigInt(thousandths) * BigInt(unitPrice), 1000n);
        expect(calculateLineAmounts({qty: thousandths / 1000, unitPrice, discount: 0, taxRateBp})).toEqual({
          lineTotal: Number(lineTotal),
          tax: Number(divideHalfUp(lineTotal * BigInt(taxRateBp), 10_000n)),
        });
      },
    ),
    {seed: 1, numRuns: 2000},
  );
});

test('tax is summarized by rate, lowest first', () => {
  const lines = [
    {taxRateBp: 1500, lineTotal: 100, tax: 15},
    {taxRateBp: 500, lineTotal: 200, tax: 10},
    {taxRateBp: 1500, lineTotal: 300, tax: 45},
  ];
  expect(summarizeTax(lines)).toEqual([
    {taxRateBp: 500, net: 200, tax: 10},
    {taxRateBp: 1500, net: 400, tax: 60},
  ]);
});
