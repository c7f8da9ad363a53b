import type {OperationName, Payload} from '../operations';
import {settleTenders} from '../pos/tenders';
import type {PostingTime} from '../records';
import {calculateLineAmounts, calculateTotals} from '../sales/totals';
import {
  addCashMovement,
  addShiftPayment,
  addShiftSale,
  buildClosedShift,
  buildOpenShift,
  type ShiftFields,
} from './shifts';

/** An operation of a device's queue that the cached shift does not include yet. */
export type ShiftOperation = {
  [Name in OperationName]: PostingTime & {op: Name; payload: Payload<Name>; userId: string};
}[OperationName];

function getShiftId(operation: ShiftOperation): string | null {
  if (operation.op === 'openShift' || operation.op === 'closeShift') {
    return operation.payload.id;
  }
  return 'shiftId' in operation.payload ? (operation.payload.shiftId ?? null) : null;
}

function applyOperation(shift: ShiftFields, {op, payload, userId, occurredAt}: ShiftOperation): ShiftFields {
  switch (op) {
    case 'postSale': {
      const {total} = calculateTotals(payload.lines.map(calculateLineAmounts));
      return addShiftSale(shift, settleTenders(total, payload.tenders));
    }
    case 'recordCustomerPayment':
      // Offline, the server keeps an excess as credit, so the whole amount stays in the drawer.
      return addShiftPayment(shift, {kind: 'collection', method: payload.method, amount: payload.amount});
    case 'recordCashMovement':
      return addCashMovement(shift, payload, occurredAt);
    case 'closeShift':
      return buildClosedShift(shift, payload, userId, occurredAt);
    default:
      return shift;
  }
}

/**
 * Returns shift `shiftId` as the server will hold it once `operations` have posted in order.
 * `cachedShift` is null when the server has not seen the shift; so is the result if no operation opens it.
 */
export function applyQueuedShiftOperations(
  shiftId: string,
  cachedShift: ShiftFields | null,
  operations: readonly ShiftOperation[],
): ShiftFields | null {
  let shift = cachedShift;
  for (const operation of operations.filter(candidate => getShiftId(candidate) === shiftId)) {
    if (operation.op === 'openShift') {
      const {payload, userId, occurredAt, date} = operation;
      shift ??= buildOpenShift(payload, userId, {occurredAt, date});
    } else if (shift) {
      shift = applyOperation(shift, operation);
    }
  }
  return shift;
}
