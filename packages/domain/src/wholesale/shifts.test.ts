import {applyQueuedShiftOperations} from './queuedShifts';
import {
  addCashMovement,
  addShiftPayment,
  buildClosedShift,
  buildOpenShift,
  getCashVariance,
  getExpectedCash,
  validateCashMovement,
} from './shifts';

const TIME = {occurredAt: '2030-01-01T09:00:00.000Z', date: '2030-01-01'};
const SHIFT = buildOpenShift({id: 'shift', warehouseId: 'main', openingFloat: 5000}, 'cashier', TIME);
const CASH_MOVEMENT = {id: 'movement', shiftId: 'shift', direction: 'in', amount: 700, reason: 'Change'};

test.each([
  ['collection', 'cash', 1000, 6000],
  ['collection', 'card', 1000, 5000],
  ['reversal', 'cash', -1000, 4000],
  ['refund', 'cash', -1000, 4000],
  ['credit', 'account', 1000, 5000],
])('a %s by %s of %i leaves %i expected', (kind, method, amount, expectedCash) => {
  expect(getExpectedCash(addShiftPayment(SHIFT, {kind, method, amount}))).toBe(expectedCash);
});

test.each([
  ['in', 5700],
  ['out', 4300],
])('cash %s leaves %i expected', (direction, expectedCash) => {
  expect(getExpectedCash(addCashMovement(SHIFT, {...CASH_MOVEMENT, direction}, TIME.occurredAt))).toBe(expectedCash);
});

test('a cash movement id is used once', () => {
  const shift = addCashMovement(SHIFT, CASH_MOVEMENT, TIME.occurredAt);
  expect(() => validateCashMovement(shift, CASH_MOVEMENT.id)).toThrow('already exists');
});

test('an open shift has no variance', () => {
  expect(getCashVariance(SHIFT)).toBeNull();
});

test('a short drawer has a negative variance', () => {
  expect(getCashVariance(buildClosedShift(SHIFT, {id: 'shift', countedCash: 4950}, 'cashier', TIME.occurredAt))).toBe(
    -50,
  );
});

test('a queued closing does not replace the count of a closed shift', () => {
  const shift = buildClosedShift(SHIFT, {id: 'shift', countedCash: 4950}, 'manager', TIME.occurredAt);
  const operation = {...TIME, op: 'closeShift', payload: {id: 'shift', countedCash: 5000}, userId: 'cashier'};
  expect(applyQueuedShiftOperations(shift, [operation])).toEqual(shift);
});
