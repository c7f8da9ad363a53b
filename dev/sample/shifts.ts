import {randomUUID} from 'node:crypto';

import type {Role} from '@cratewell/domain';

import {createRequest} from '../support/ApiClient';
import {CLOSING_TIME, OPENING_TIME} from './History';
import type {Sample} from './sample';

const OPENING_FLOAT = 15_000;

export interface SampleShift {
  role: Role;
  daysAgo: number;
  cashOut?: {amount: number; reason: string};
  /** Absent while the shift is open. */
  closing?: {variance: number; note?: string};
}

export const SAMPLE_SHIFTS: SampleShift[] = [
  {role: 'cashier', daysAgo: 4, closing: {variance: 0}},
  {role: 'manager', daysAgo: 3, closing: {variance: 200}},
  {role: 'cashier', daysAgo: 2, cashOut: {amount: 480, reason: 'Milk for the staff room'}, closing: {variance: 0}},
  {
    role: 'cashier',
    daysAgo: 1,
    cashOut: {amount: 1200, reason: 'Window cleaner'},
    closing: {variance: -450, note: 'Counted twice. Probably wrong change.'},
  },
  {role: 'cashier', daysAgo: 0, cashOut: {amount: 650, reason: 'Postage'}},
];

/** Opens the shift before its day's sales, which took `cashSalesTotal`, and closes it after them. */
export function addShift(
  {history, mainWarehouseId: warehouseId}: Sample,
  {role, daysAgo, cashOut, closing}: SampleShift,
  shiftId: string,
  cashSalesTotal: number,
): void {
  history.add(role, daysAgo, OPENING_TIME, [
    createRequest('openShift', {id: shiftId, warehouseId, openingFloat: OPENING_FLOAT}),
  ]);
  if (cashOut) {
    history.add(role, daysAgo, '14:40', [
      createRequest('recordCashMovement', {...cashOut, id: randomUUID(), shiftId, direction: 'out'}),
    ]);
  }
  if (closing) {
    const countedCash = OPENING_FLOAT + cashSalesTotal - (cashOut?.amount ?? 0) + closing.variance;
    history.add(role, daysAgo, CLOSING_TIME, [
      createRequest('closeShift', {id: shiftId, countedCash, note: closing.note}),
    ]);
  }
}
