import {addShiftSale, buildClosedShift, buildOpenShift} from '@cratewell/domain';

import {Formatter} from './Formatter';
import {describeLateChanges, describeShiftStatus, getShiftSections} from './shifts';

const FORMAT = new Formatter('USD', 'UTC', 'en-US');
const TIME = {occurredAt: '2030-01-01T09:00:00.000Z', date: '2030-01-01'};
const CASH_SALE = {cash: 7500, card: 0, account: 0};
const OPEN_SHIFT = addShiftSale(buildOpenShift({warehouseId: 'main', openingFloat: 5000}, 'cashier', TIME), CASH_SALE);

const closeShift = countedCash => buildClosedShift(OPEN_SHIFT, {countedCash}, 'cashier', TIME.occurredAt);

test('an open shift shows neither its cash sales nor the expected cash', () => {
  expect(JSON.stringify(getShiftSections(OPEN_SHIFT, FORMAT))).not.toMatch(/75\.00|125\.00/);
});

test.each([
  [12_500, 'Balanced'],
  [12_050, '$4.50 short'],
  [12_700, '$2.00 over'],
])('a count of %i against 12500 is "%s"', (countedCash, label) => {
  expect(describeShiftStatus(closeShift(countedCash), FORMAT).label).toBe(label);
});

test('a sale that arrives after the count is noted with the earlier expected cash', () => {
  expect(describeLateChanges(addShiftSale(closeShift(12_500), CASH_SALE), FORMAT)).toContain('$125.00');
});
