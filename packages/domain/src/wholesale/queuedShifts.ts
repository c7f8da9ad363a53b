import type {OperationName, Payload} from '../operations';
import {settleTenders} from '../pos/tenders';
import {calculateLineAmounts, calculateTotals} from '../sales/totals';
import type {Shift} from './records';
import {addCashMovement, addShiftPayment, addShiftSale, buildClosedShift, type ShiftFields} from './shifts';

/** An operation of a device's queue that belongs to a shift. */
export type ShiftOperation = {
  [Name in OperationName]: {op: Name; payload: Payload<Name>; userId: string; occurredAt: string};
}[OperationName];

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
      // The server keeps the first count of a shift that two devices closed.
      return shift.closing ? shift : buildClosedShift(shift, payload, userId, occurredAt);
    default:
      return shift;
  }
}

/** Returns `shift` as the server will hold it once `operations`, which it does not include yet, have posted in order. */
export function applyQueuedShiftOperations(shift: Shift, operations: readonly ShiftOperation[]): Shift {
  return {...shift, ...operations.reduce<ShiftFields>(applyOperation, shift)};
}
