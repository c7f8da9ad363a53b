import {Formatter} from '../../format/Formatter';
import {calculateScale, formatAxisValue} from './chartScale';

test('the scale covers the highest value with round steps', () => {
  expect(calculateScale([120, 7284.1])).toEqual({step: 2000, sectionsAboveZero: 4, sectionsBelowZero: 0});
});

test('the scale extends below zero for negative revenue', () => {
  expect(calculateScale([90, -30])).toEqual({step: 50, sectionsAboveZero: 2, sectionsBelowZero: 1});
});

test('a period without sales still has an axis', () => {
  expect(calculateScale([0, 0])).toEqual({step: 25, sectionsAboveZero: 4, sectionsBelowZero: 0});
});

test.each([
  [0, '0'],
  [750, '$750'],
  [2500, '$2.5k'],
  [-4_000_000, '−$4M'],
])('the axis shows %d as %s', (value, expectedLabel) => {
  expect(formatAxisValue(value, new Formatter('USD', 'UTC', 'en-US'))).toBe(expectedLabel);
});
