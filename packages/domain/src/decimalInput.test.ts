import fc from 'fast-check';

import {parseAmount, parsePercent, parseQty} from './decimalInput';

test.each([
  ['34.50', 'USD', '.', 3450],
  ['13,75', 'EUR', ',', 1375],
  ['13.75', 'EUR', ',', 1375],
  ['.5', 'USD', '.', 50],
  ['5.', 'USD', '.', 500],
  ['5.634', 'KWD', '.', 5634],
  ['٥٫٦٣٤', 'KWD', '.', 5634],
  ['105', 'JPY', '.', 105],
])('the amount %j in %s with the separator %j', (text, currency, separator, expectedAmount) => {
  expect(parseAmount(text, currency, separator)).toBe(expectedAmount);
});

test.each(['', '.', '-1', '1e3', '1,000', '13,75', '1.005', '1.2.3', 'ten', '4006381333931'])(
  '%j is not an amount in dollars',
  text => {
    expect(parseAmount(text, 'USD', '.')).toBeNull();
  },
);

test('a point before three digits is refused where it could group thousands', () => {
  expect(parseQty('1.250', ',')).toBeNull();
});

test('a percentage is read as basis points', () => {
  expect(parsePercent('17.5', '.')).toBe(1750);
});

test('every amount up to the limit is read back exactly', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: 1e12}), fc.constantFrom('.', ','), (amount, separator) => {
      const digits = String(amount).padStart(3, '0');
      expect(parseAmount(digits.slice(0, -2) + separator + digits.slice(-2), 'USD', separator)).toBe(amount);
    }),
    {seed: 1, numRuns: 2000},
  );
});

test('any text gives a safe non-negative integer, or null', () => {
  const textArbitrary = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string({unit: fc.constantFrom(...'0123456789.,-e '), maxLength: 20}),
  );
  fc.assert(
    fc.property(
      textArbitrary,
      fc.constantFrom('USD', 'JPY', 'KWD'),
      fc.constantFrom('.', ','),
      (text, currency, separator) => {
        const amount = parseAmount(text, currency, separator) ?? 0;
        expect(Number.isSafeInteger(amount) && amount >= 0).toBe(true);
      },
    ),
    {seed: 1, numRuns: 5000},
  );
});
