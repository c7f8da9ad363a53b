import {scaleCost} from './costing';
import {calculateCountVariances, listCountMovementQueries, splitCountLines} from './counts';

const BEFORE_COUNT = '2026-03-01T09:00:00.000Z';
const COUNTED_AT = '2026-03-01T10:00:00.000Z';
const AFTER_COUNT = '2026-03-01T11:00:00.000Z';

function buildLines(lineCount) {
  return Array.from({length: lineCount}, (_, index) => ({
    productId: `p${index}`,
    countedQty: 98,
    countedAt: COUNTED_AT,
  }));
}

describe('calculateCountVariances for 98 counted at a cost of 6.00', () => {
  function calculateVariance({onHand, lastCountedAt = null, movements = []}) {
    const source = {movements, getLevel: () => ({onHand, lastCountedAt}), getAvgCostScaled: () => scaleCost(600)};
    return calculateCountVariances(buildLines(1), source)[0];
  }

  test('values missing stock as negative', () => {
    expect(calculateVariance({onHand: 100})).toMatchObject({varianceQty: -2, varianceValue: -1200});
  });

  test('takes movements after the count out of the book quantity', () => {
    const movements = [{productId: 'p0', qty: -10, occurredAt: AFTER_COUNT}];
    expect(calculateVariance({onHand: 90, movements})).toMatchObject({bookQty: 100, varianceQty: -2});
  });

  test.each([BEFORE_COUNT, COUNTED_AT])('leaves a movement at %s in the book quantity', occurredAt => {
    const movements = [{productId: 'p0', qty: -10, occurredAt}];
    expect(calculateVariance({onHand: 90, movements})).toMatchObject({bookQty: 90});
  });

  test('ignores the movements of other products', () => {
    const movements = [{productId: 'p1', qty: -10, occurredAt: AFTER_COUNT}];
    expect(calculateVariance({onHand: 90, movements})).toMatchObject({bookQty: 90});
  });

  test('has no variance when a later count is applied', () => {
    expect(calculateVariance({onHand: 50, lastCountedAt: AFTER_COUNT})).toMatchObject({
      isSuperseded: true,
      varianceQty: 0,
    });
  });
});

describe('splitCountLines', () => {
  test('splits 5,000 products into 25 parts of 200', () => {
    expect(splitCountLines(buildLines(5000)).map(part => part.length)).toEqual(Array(25).fill(200));
  });

  test("keeps a product's pack line in the part of its unit line", () => {
    const lines = [...buildLines(200), {productId: 'p199', packId: 'case'}];
    expect(splitCountLines(lines).map(part => part.length)).toEqual([199, 2]);
  });
});

describe('listCountMovementQueries', () => {
  const getMovedLevel = () => ({lastMovedAt: AFTER_COUNT});

  test.each([null, BEFORE_COUNT])('needs no query when lastMovedAt is %s', lastMovedAt => {
    expect(listCountMovementQueries('main', buildLines(1), () => ({lastMovedAt}))).toEqual([]);
  });

  test('filters by at most 30 products a query', () => {
    expect(
      listCountMovementQueries('main', buildLines(61), getMovedLevel).map(query => query.where.productId.length),
    ).toEqual([30, 30, 1]);
  });

  test('starts at the earliest countedAt', () => {
    const lines = [...buildLines(1), {productId: 'early', countedQty: 1, countedAt: BEFORE_COUNT}];
    expect(listCountMovementQueries('main', lines, getMovedLevel)).toMatchObject([{range: {from: BEFORE_COUNT}}]);
  });
});
