/** The callable error code of each refusal reason. */
const ERROR_CODES = {
  validation: 'invalid-argument',
  forbidden: 'permission-denied',
  invalidPin: 'permission-denied',
  pinLocked: 'permission-denied',
  notFound: 'not-found',
  versionConflict: 'failed-precondition',
  insufficientStock: 'failed-precondition',
  creditLimitExceeded: 'failed-precondition',
  priceChanged: 'failed-precondition',
  discountLimitExceeded: 'failed-precondition',
  inactiveRecord: 'failed-precondition',
  duplicateSku: 'failed-precondition',
  duplicateBarcode: 'failed-precondition',
  duplicateReference: 'failed-precondition',
  duplicateId: 'failed-precondition',
  invalidStatus: 'failed-precondition',
  overpayment: 'failed-precondition',
  paymentsExceedBills: 'failed-precondition',
  overReturn: 'failed-precondition',
  overReceipt: 'failed-precondition',
  lastAdmin: 'failed-precondition',
  warehouseInUse: 'failed-precondition',
  emailInUse: 'failed-precondition',
} as const;

export type RefusalReason = keyof typeof ERROR_CODES;
export type RefusalCode = (typeof ERROR_CODES)[RefusalReason];

export type Flag =
  | 'negativeStock'
  | 'creditLimitExceeded'
  | 'priceChanged'
  | 'discountLimitExceeded'
  | 'inactiveRecord'
  | 'duplicateHeldSale'
  | 'overpayment'
  | 'overReceipt'
  | 'clockSkew';

/** Values from which a client words its own message. */
export interface RefusalValues {
  /** Technical messages by dotted payload path, such as `lines.0.qty`. */
  fieldErrors?: Record<string, string[]>;
  currentRecord?: object;
  /** Id and display name of the record that caused the refusal. */
  recordId?: string;
  name?: string;
  lineIndex?: number;
  /** The pack that was removed or resized. */
  packId?: string;
  availableQty?: number;
  requestedQty?: number;
  excessAmount?: number;
  currentPrice?: number;
  maxDiscountBp?: number;
  barcode?: string;
  lockedUntil?: string;
}

export interface RefusalDetails extends RefusalValues {
  reason: RefusalReason;
}

/** A refused line of an operation whose other lines still post. */
export interface LineError extends RefusalDetails {
  lineIndex: number;
}

export interface SerializedError {
  code: string;
  message: string;
  details?: RefusalDetails;
}

/** A final refusal: sending the same request again gives the same refusal. */
export class RefusalError extends Error {
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(reason: RefusalReason, message: string, values: RefusalValues = {}) {
    super(message);
    this.name = 'RefusalError';
    this.code = ERROR_CODES[reason];
    this.details = {...values, reason};
  }

  toJSON(): SerializedError {
    return {code: this.code, message: this.message, details: this.details};
  }
}

/** A broken rule that refuses an online operation and flags an offline one. */
export interface Violation {
  flag: Flag;
  error: RefusalError;
}

export function createValidationError(path: string, message: string): RefusalError {
  return new RefusalError('validation', `${path}: ${message}`, {fieldErrors: {[path]: [message]}});
}

export function createViolation(reason: Flag & RefusalReason, message: string, values?: RefusalValues): Violation {
  return {flag: reason, error: new RefusalError(reason, message, values)};
}

/** Returns an `inactiveRecord` violation for each inactive record. */
export function checkActive(records: Iterable<{id: string; name: string; active: boolean}>): Violation[] {
  return [...records]
    .filter(record => !record.active)
    .map(({id, name}) => createViolation('inactiveRecord', `Record ${id} is inactive.`, {recordId: id, name}));
}
