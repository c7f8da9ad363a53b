import {z} from 'zod';

import {BUSINESS_OPERATIONS} from './business/operations';
import type {OperationDefinition} from './definitions';
import type {Flag, LineError, SerializedError} from './errors';
import {IMPORT_OPERATIONS} from './imports/operations';
import {INVENTORY_OPERATIONS} from './inventory/operations';
import {MAX_BATCH_LINES, MAX_BATCH_OPERATIONS, MAX_RESULT_LOOKUPS} from './limits';
import {POS_OPERATIONS} from './pos/operations';
import {PURCHASING_OPERATIONS} from './purchasing/operations';
import {SALES_OPERATIONS} from './sales/operations';
import {createListSchema, idSchema, timestampSchema, userIdSchema} from './schemas';
import {WHOLESALE_OPERATIONS} from './wholesale/operations';

/** Every write in the product: its schema, permission and offline policy. */
export const OPERATIONS = {
  ...BUSINESS_OPERATIONS,
  ...INVENTORY_OPERATIONS,
  ...POS_OPERATIONS,
  ...SALES_OPERATIONS,
  ...PURCHASING_OPERATIONS,
  ...WHOLESALE_OPERATIONS,
  ...IMPORT_OPERATIONS,
} as const satisfies Record<string, OperationDefinition>;

export type OperationName = keyof typeof OPERATIONS;
/** The operations that a device may queue, always or when they create a record. */
export type QueueableOperationName = {
  [Name in OperationName]: (typeof OPERATIONS)[Name]['offline'] extends 'never' ? never : Name;
}[OperationName];
/** A payload as a client sends it. */
export type PayloadInput<Name extends OperationName> = z.input<(typeof OPERATIONS)[Name]['schema']>;
/** A payload after validation. */
export type Payload<Name extends OperationName> = z.output<(typeof OPERATIONS)[Name]['schema']>;

export const OPERATION_NAMES = Object.keys(OPERATIONS) as OperationName[];

export const operationRequestSchema = z.strictObject({
  op: z.enum(OPERATION_NAMES, 'must be an operation name'),
  payload: z.unknown(),
  clientOpId: idSchema,
  occurredAt: timestampSchema.nullish(),
  offline: z.boolean().nullish(),
  originalUserId: userIdSchema.nullish(),
});
export type OperationRequest = z.input<typeof operationRequestSchema>;

export interface OperationResult {
  id: string;
  number?: string;
  flags: Flag[];
  changeSeq: number;
  /** The lines that a bulk operation skipped. */
  lineErrors?: LineError[];
}
export type OperationOutcome = {result: OperationResult} | {error: SerializedError};

const requestLinesSchema = z.object({payload: z.object({lines: z.custom<unknown[]>(Array.isArray)})});

/** Returns how many lines a request, valid or not, adds to a batch. */
function countRequestLines(request: unknown): number {
  return requestLinesSchema.safeParse(request).data?.payload.lines.length ?? 0;
}

/** Items stay unparsed, so that an invalid operation is refused alone. */
export const operationBatchSchema = z.strictObject({
  ops: createListSchema(z.unknown(), 1, MAX_BATCH_OPERATIONS).refine(
    ops => ops.reduce<number>((lineCount, request) => lineCount + countRequestLines(request), 0) <= MAX_BATCH_LINES,
    `must have at most ${MAX_BATCH_LINES} lines in all`,
  ),
});

export const operationResultsRequestSchema = z.strictObject({
  clientOpIds: createListSchema(idSchema, 1, MAX_RESULT_LOOKUPS),
});

/** An operation that has posted. `id` and `number` are present only for a role that may post that operation. */
export interface PostedOperation extends Pick<OperationResult, 'number' | 'changeSeq'> {
  clientOpId: string;
  id?: string;
}

/** Returns the longest prefix of `requests` that fits in one `postOps` call. */
export function takeBatch<Request extends {payload: unknown}>(requests: readonly Request[]): Request[] {
  const batch: Request[] = [];
  let lineCount = 0;
  for (const request of requests.slice(0, MAX_BATCH_OPERATIONS)) {
    lineCount += countRequestLines(request);
    if (lineCount > MAX_BATCH_LINES && batch.length > 0) {
      break;
    }
    batch.push(request);
  }
  return batch;
}

export function isQueueable(op: OperationName, payload: object): boolean {
  const {offline}: OperationDefinition = OPERATIONS[op];
  return offline === 'always' || (offline === 'createOnly' && 'version' in payload && payload.version === 0);
}
