import {createValidationError, RefusalError} from '../errors';
import type {Payload} from '../operations';
import type {PostingTime, RecordFields} from '../records';
import type {Payment} from '../sales/records';
import type {Shift, ShiftTotals} from './records';

// The server applies these to the stored shift, and the device applies them to its queued operations.

/** Bounds the size of a shift's document. */
export const MAX_CASH_MOVEMENTS = 200;

export type ShiftFields = RecordFields<Shift>;

export function buildOpenShift(
  {warehouseId, openingFloat}: Payload<'openShift'>,
  userId: string,
  time: PostingTime,
): ShiftFields {
  return {
    ...time,
    userId,
    warehouseId,
    status: 'open',
    openingFloat,
    totals: {
      saleCount: 0,
      sales: {cash: 0, card: 0, account: 0},
      collections: {cash: 0, card: 0, bank: 0},
      refunds: {cash: 0, card: 0, bank: 0},
      cashIn: 0,
      cashOut: 0,
    },
    cashMovements: [],
    closing: null,
  };
}

function changeTotals(shift: ShiftFields, changes: Partial<ShiftTotals>): ShiftFields {
  return {...shift, totals: {...shift.totals, ...changes}};
}

export function addShiftSale(shift: ShiftFields, {cash, card, account}: ShiftTotals['sales']): ShiftFields {
  const {saleCount, sales} = shift.totals;
  return changeTotals(shift, {
    saleCount: saleCount + 1,
    sales: {cash: sales.cash + cash, card: sales.card + card, account: sales.account + account},
  });
}

/** Adds a collection, a reversal or a refund. `addShiftSale` counts a sale's payments, and applied credit moves no money. */
export function addShiftPayment(
  shift: ShiftFields,
  {kind, method, amount}: Pick<Payment, 'kind' | 'method' | 'amount'>,
): ShiftFields {
  if (kind === 'sale' || method === 'account') {
    return shift;
  }
  const {collections, refunds} = shift.totals;
  return kind === 'refund'
    ? changeTotals(shift, {refunds: {...refunds, [method]: refunds[method] - amount}})
    : changeTotals(shift, {collections: {...collections, [method]: collections[method] + amount}});
}

/** Refuses a cash movement whose `id` the shift already holds, or for which it has no room. */
export function validateCashMovement(shift: ShiftFields, id: string): void {
  if (shift.cashMovements.some(movement => movement.id === id)) {
    throw new RefusalError('duplicateId', `Cash movement ${id} already exists.`, {recordId: id});
  }
  if (shift.cashMovements.length >= MAX_CASH_MOVEMENTS) {
    throw createValidationError('shiftId', `the shift already has ${MAX_CASH_MOVEMENTS} cash movements`);
  }
}

export function addCashMovement(
  shift: ShiftFields,
  {id, direction, amount, reason}: Payload<'recordCashMovement'>,
  occurredAt: string,
): ShiftFields {
  const field = direction === 'in' ? 'cashIn' : 'cashOut';
  return {
    ...changeTotals(shift, {[field]: shift.totals[field] + amount}),
    cashMovements: [...shift.cashMovements, {id, direction, amount, reason, occurredAt}],
  };
}

export function getExpectedCash({openingFloat, totals}: ShiftFields): number {
  const {sales, collections, refunds, cashIn, cashOut} = totals;
  return openingFloat + sales.cash + collections.cash - refunds.cash + cashIn - cashOut;
}

export function buildClosedShift(
  shift: ShiftFields,
  {countedCash, note}: Payload<'closeShift'>,
  userId: string,
  occurredAt: string,
): ShiftFields {
  const closing = {occurredAt, userId, countedCash, expectedCash: getExpectedCash(shift), note: note ?? null};
  return {...shift, status: 'closed', closing};
}

/** Returns counted less expected cash, which is negative when the drawer is short; null while the shift is open. */
export function getCashVariance(shift: ShiftFields): number | null {
  return shift.closing ? shift.closing.countedCash - getExpectedCash(shift) : null;
}
