import fc from 'fast-check';
import {sum, sumBy} from 'es-toolkit';

import {sumQty} from '../quantity';
import {splitOrderLines} from './orders';
import {buildCreditNoteLines} from './returns';
import {calculateGrossAmount, calculateLineAmounts} from './totals';

const PROPERTY_OPTIONS = {seed: 4, numRuns: 500};

function buildLine(fields) {
  return {...fields, ...calculateLineAmounts(fields)};
}

/** A line, and quantities that add up to its quantity. */
const partitionedLine = fc
  .record({
    thousandths: fc.array(fc.oneof(fc.integer({min: 1, max: 50_000}), fc.constant(1000)), {minLength: 1, maxLength: 8}),
    unitPrice: fc.oneof(fc.nat(5), fc.nat(1_000_000)),
    discountPercent: fc.nat(100),
    taxRateBp: fc.nat(10_000),
  })
  .map(({thousandths, unitPrice, discountPercent, taxRateBp}) => {
    const qty = sum(thousandths) / 1000;
    const discount = Math.floor((calculateGrossAmount({qty, unitPrice}) * discountPercent) / 100);
    return {line: buildLine({qty, unitPrice, discount, taxRateBp}), quantities: thousandths.map(value => value / 1000)};
  });

function invoiceInParts(line, quantities) {
  let remainingLines = [line];
  return quantities.flatMap(qty => {
    const {invoicedLines, backorderLines} = splitOrderLines(remainingLines, [{lineIndex: 0, qty}]);
    remainingLines = backorderLines;
    return invoicedLines;
  });
}

function returnInParts(line, quantities) {
  const returnedLines = [];
  for (const qty of quantities) {
    returnedLines.push(...buildCreditNoteLines([line], returnedLines, [{lineIndex: 0, qty, restock: true}]));
  }
  return returnedLines;
}

describe.each([
  ['part invoices', invoiceInParts],
  ['returns', returnInParts],
])('any sequence of %s', (_, splitLine) => {
  test('adds up to the original line', () => {
    fc.assert(
      fc.property(partitionedLine, ({line, quantities}) => {
        const parts = splitLine(line, quantities);
        expect(line).toMatchObject({
          qty: sumQty(parts.map(part => part.qty)),
          lineTotal: sumBy(parts, part => part.lineTotal),
          tax: sumBy(parts, part => part.tax),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('has no negative amount', () => {
    fc.assert(
      fc.property(partitionedLine, ({line, quantities}) => {
        const amounts = splitLine(line, quantities).flatMap(part => [part.lineTotal, part.tax, part.discount]);
        expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('part invoices split the discount in proportion', () => {
  const line = buildLine({qty: 3, unitPrice: 350, discount: 50, taxRateBp: 1500});
  expect(invoiceInParts(line, [1, 1, 1]).map(part => part.discount)).toEqual([17, 17, 16]);
});

test('a line that is not selected goes whole to the backorder', () => {
  const lines = [1, 2].map(qty => buildLine({qty, unitPrice: 100, discount: 0, taxRateBp: 0}));
  expect(splitOrderLines(lines, [{lineIndex: 1, qty: 2}])).toEqual({
    invoicedLines: [lines[1]],
    backorderLines: [lines[0]],
  });
});

test('two selections of one line count together against the sold quantity', () => {
  const line = buildLine({qty: 3, unitPrice: 100, discount: 0, taxRateBp: 0});
  const selections = [true, false].map(restock => ({lineIndex: 0, qty: 2, restock}));
  expect(() => buildCreditNoteLines([line], [], selections)).toThrow('exceeds the returnable quantity 1');
});
