import fc from 'fast-check';

import {planFile} from '../../../../test/support/importFixtures';
import {MAX_TOTAL} from '../limits';
import {OPERATIONS} from '../operations';
import {CellError} from './errors';
import {parseMoneyCell, parsePercentCell, parseQtyCell} from './numbers';
import {parseBooleanCell, parseCodeCell, parseDateCell, parseDayCountCell} from './values';

const SEEDED = {seed: 7, numRuns: 500};
const UNSETTLED_FORMAT = {currency: 'USD', decimalSeparator: null};
const cellArbitrary = fc.oneof(
  fc.string({unit: 'binary', maxLength: 12}),
  fc.string({unit: fc.constantFrom(...'0011259.,-()$ %E+'), maxLength: 12}),
  fc.constantFrom('', 'A', '1', '2.50', 'Yes'),
);

function parseMoney(text, format = {}) {
  return parseMoneyCell(text, {...UNSETTLED_FORMAT, ...format}, {min: -MAX_TOTAL, max: MAX_TOTAL});
}

function getErrorCode(parse) {
  try {
    parse();
    return null;
  } catch (error) {
    expect(error).toBeInstanceOf(CellError);
    return error.code;
  }
}

test.each([
  ['1 234,50 €', 123450],
  ["1'234.50", 123450],
  ['₹1,23,456.00', 12345600],
  ['USD 5', 500],
  ['($20.25)', -2025],
  ['20.25-', -2025],
  ['−3', -300],
  ['.5', 50],
  ['12.5000', 1250],
  ['١٢٫٥', 1250],
])('the amount %s is %d minor units', (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});

test.each([
  ['1.234', 'ambiguousNumber'],
  ['1,234', 'ambiguousNumber'],
  ['0.125', 'tooManyDecimals'],
  ['1.375E+01', 'scientificNotation'],
  ['EUR 5', 'otherCurrency'],
  ['1,2,3', 'invalidValue'],
  ['12 34', 'invalidValue'],
  ['--5', 'invalidValue'],
  ['5k', 'invalidValue'],
  ['99999999999999', 'invalidValue'],
])('the amount %s is refused as %s', (text, code) => {
  expect(getErrorCode(() => parseMoney(text))).toBe(code);
});

test.each([
  ['JPY', '1,200', 1200],
  ['KWD', '1.250', 1250],
])('the decimals of %s settle %s', (currency, text, expected) => {
  expect(parseMoney(text, {currency})).toBe(expected);
});

test('the other numbers of a file settle an ambiguous one', async () => {
  const plan = await planFile('products', 'SKU;Name;Price;Stock\nA;Oil;13,75;1.500');
  expect(plan.totals.openingQty).toBe(1500);
});

test('a tax rate below 1 needs a percent sign', () => {
  expect(getErrorCode(() => parsePercentCell('0.2', UNSETTLED_FORMAT))).toBe('ambiguousNumber');
});

test.each(['2026-11-23', '23/11/2026', '11/23/2026', '23.11.2026', '23 Nov 2026', 'November 23, 2026'])(
  '%s is 23 November',
  text => {
    expect(parseDateCell(text, null)).toBe('2026-11-23');
  },
);

test('a date with two readings is refused', () => {
  expect(getErrorCode(() => parseDateCell('01/02/2026', null))).toBe('ambiguousDate');
});

test('the other dates of a file settle an ambiguous one', async () => {
  const {rows} = await planFile('customers', 'Name,Balance,Due date\nAnn,1,01/02/2026\nBob,1,11/23/2026');
  expect(rows[0].line.openingBalance.dueDate).toBe('2026-01-02');
});

test('any amount that a locale formats is read back', () => {
  const localeArbitrary = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'nl-NL', 'pt-BR');
  fc.assert(
    fc.property(fc.integer({min: -2e9, max: 2e9}), localeArbitrary, (amount, locale) => {
      const text = (amount / 100).toLocaleString(locale, {style: 'currency', currency: 'EUR'});
      expect(parseMoney(text, {currency: 'EUR'})).toBe(amount);
    }),
    SEEDED,
  );
});

test('the value parsers throw nothing but CellError', () => {
  const parsers = [
    parseMoney,
    parseQtyCell,
    parsePercentCell,
    parseCodeCell,
    parseBooleanCell,
    text => parseDateCell(text, null),
    parseDayCountCell,
  ];
  fc.assert(
    fc.property(cellArbitrary, text => parsers.forEach(parse => getErrorCode(() => parse(text, UNSETTLED_FORMAT)))),
    SEEDED,
  );
});

test.each([
  ['products', 'SKU,Name,Price,Stock,Barcode'],
  ['customers', 'Name,Phone,Credit limit,Balance,Terms'],
])('each random row of %s gives a valid payload or a reason', async (type, header) => {
  const rowsArbitrary = fc.array(fc.array(cellArbitrary, {minLength: 4, maxLength: 4}), {minLength: 1});
  await fc.assert(
    fc.asyncProperty(rowsArbitrary, async rows => {
      const lines = rows.map(cells => ['A', ...cells].map(cell => `"${cell.replace(/"/g, '""')}"`).join(','));
      const plan = await planFile(type, [header, ...lines].join('\n'));
      const accountedRows = plan.rows.filter(({line, issues}) =>
        line ? OPERATIONS[line.op].schema.safeParse(line.payload).success : issues.length > 0,
      );
      expect(accountedRows).toHaveLength(rows.length);
    }),
    {...SEEDED, numRuns: 200},
  );
});
