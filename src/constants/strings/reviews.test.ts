import {Formatter} from '../../format/Formatter';
import {explainFlags} from './reviews';

const format = new Formatter('USD', 'UTC', 'en-US');

test.each([
  ['negativeStock', {reason: 'insufficientStock', name: 'Oil', requestedQty: 5, availableQty: 3}, /5 of Oil .* had 3/],
  ['creditLimitExceeded', {reason: 'creditLimitExceeded', name: 'Deli', excessAmount: 1000}, /Deli \$10\.00 over/],
  ['duplicateHeldSale', {reason: 'invalidStatus'}, /charged twice/],
  ['overReceipt', {reason: 'versionConflict', name: 'Oil'}, /entered twice/],
  ['clockSkew', {reason: 'validation'}, /clock/],
])('explains %s once', (flag, violation, expected) => {
  expect(explainFlags({flags: [flag], violations: [violation]}, format)).toEqual([expect.stringMatching(expected)]);
});
