import fc from 'fast-check';

import {calculateAverageCost, calculateCost, scaleCost} from './costing';

function calculateAverageAfterReceipt([onHand, avgCost], [units, unitCost]) {
  const current = {onHand, avgCostScaled: scaleCost(avgCost)};
  return calculateCost(1, calculateAverageCost(current, {units, unitCostScaled: scaleCost(unitCost)}));
}

test.each([
  {current: [10, 500], received: [10, 700], expected: 600},
  {current: [0.5, 100], received: [1.5, 200], expected: 175},
  {current: [0, 500], received: [3, 700], expected: 700},
  {current: [-2, 0], received: [20, 330], expected: 330},
  {current: [-9, 1000], received: [10, 100], expected: 100},
])('receiving $received onto $current gives an average of $expected', ({current, received, expected}) => {
  expect(calculateAverageAfterReceipt(current, received)).toBe(expected);
});

test('100 cases of 24 at 10.00 a case are worth 1,000.00', () => {
  expect(calculateCost(2400, scaleCost(1000, 24))).toBe(100_000);
});

test('a cost of half a minor unit rounds up', () => {
  expect(calculateCost(1.005, scaleCost(100))).toBe(101);
});

test('found stock reverses the cost of the same lost stock exactly', () => {
  expect(calculateCost(-1.005, scaleCost(100))).toBe(-101);
});

test('the new average lies between the old average and the received cost', () => {
  const qty = fc.integer({min: 1, max: 1e9}).map(thousandths => thousandths / 1000);
  const cost = fc.integer({min: 0, max: 1e15});
  fc.assert(
    fc.property(qty, cost, qty, cost, (onHand, avgCostScaled, units, unitCostScaled) => {
      const average = calculateAverageCost({onHand, avgCostScaled}, {units, unitCostScaled});
      expect(average).toBeGreaterThanOrEqual(Math.min(avgCostScaled, unitCostScaled));
      expect(average).toBeLessThanOrEqual(Math.max(avgCostScaled, unitCostScaled));
    }),
    {seed: 1},
  );
});
