import {countAllRemaining, listStaleLineIndexes, matchScan, setCountedQty} from './receiptCount';

const UNIT_LINE = {productId: 'oil', packId: null, unitCount: 1, qtyOrdered: 30, qtyReceived: 0};
const CASE_LINE = {...UNIT_LINE, packId: 'case', unitCount: 24, qtyOrdered: 2};
const UNIT_SCAN = {productId: 'oil', packId: null, unitCount: 1, qty: 1};
const CASE_SCAN = {...UNIT_SCAN, packId: 'case', unitCount: 24};
const EMPTY_COUNT = new Map();

describe('matchScan', () => {
  test('prefers the line of the scanned pack', () => {
    expect(matchScan(EMPTY_COUNT, [UNIT_LINE, CASE_LINE], CASE_SCAN)).toMatchObject({lineIndex: 1, qty: 1});
  });

  test('counts a case as its units on a line of single units', () => {
    expect(matchScan(EMPTY_COUNT, [UNIT_LINE], CASE_SCAN)).toMatchObject({lineIndex: 0, qty: 24});
  });

  test('counts the units of a whole case on a line of cases', () => {
    expect(matchScan(EMPTY_COUNT, [CASE_LINE], {...UNIT_SCAN, qty: 24})).toMatchObject({lineIndex: 0, qty: 1});
  });

  test('does not count a single unit as a case', () => {
    expect(matchScan(EMPTY_COUNT, [CASE_LINE], UNIT_SCAN).outcome).toBe('partOfPack');
  });

  test('moves to the next line of the product when the first is complete', () => {
    const count = setCountedQty(EMPTY_COUNT, UNIT_LINE, 0, 30);
    expect(matchScan(count, [UNIT_LINE, UNIT_LINE], UNIT_SCAN)).toMatchObject({lineIndex: 1, qty: 1});
  });

  test('refuses more than remains', () => {
    expect(matchScan(EMPTY_COUNT, [{...UNIT_LINE, qtyReceived: 30}], UNIT_SCAN).outcome).toBe('exceedsOrder');
  });

  test('refuses another product', () => {
    expect(matchScan(EMPTY_COUNT, [UNIT_LINE], {...UNIT_SCAN, productId: 'rice'}).outcome).toBe('notOnOrder');
  });
});

test('counting everything leaves out complete lines', () => {
  const lines = [
    {...UNIT_LINE, qtyReceived: 30},
    {...UNIT_LINE, qtyReceived: 12},
  ];
  expect([...countAllRemaining(EMPTY_COUNT, lines).values()]).toEqual([
    {lineIndex: 1, qty: 18, previousQtyReceived: 12},
  ]);
});

test('a line stays stale when it is counted further after a colleague’s receipt', () => {
  const receivedLine = {...UNIT_LINE, qtyReceived: 4};
  const count = setCountedQty(setCountedQty(EMPTY_COUNT, UNIT_LINE, 0, 3), receivedLine, 0, 4);
  expect(listStaleLineIndexes(count, [receivedLine])).toEqual([0]);
});
