import {
  createValidationError,
  isQueueable,
  OPERATIONS,
  operationRequestSchema,
  parseInput,
  RefusalError,
  type Business,
  type Member,
  type OperationDefinition,
  type OperationName,
  type OperationResult,
  type Payload,
  type RecordKey,
  type StoredOperationResult,
} from '@cratewell/domain';

import {HANDLERS} from '../operations';
import {requirePermission, requireWarehouseAccess, type Caller} from './authorization';
import {runBusinessTransaction} from './businessTransaction';
import {catchRefusal} from './guards';
import type {HandlerResult, OperationHandler} from './handler';
import {getPostingTime, OperationContext, type ValidatedRequest} from './OperationContext';
import {authorizeOverride} from './overrides';
import type {UnitOfWork} from './UnitOfWork';
import {fitsInTransaction} from './writeSize';

type Outcome = OperationResult | RefusalError;

class TransactionFullError extends Error {}

/**
 * Which records a batch reads depends on the business's warehouses and time zone. With this copy, they are read in
 * the same request as the business. A stale copy costs only a second request.
 */
const lastReadBusinessesById = new Map<string, Business>();

function validateRequest(input: unknown): ValidatedRequest {
  const {op, clientOpId, offline, occurredAt, originalUserId, ...request} = parseInput(operationRequestSchema, input);
  const payload = parseInput(OPERATIONS[op].schema, request.payload);
  if (offline && !isQueueable(op, payload)) {
    throw createValidationError('offline', `operation ${op} cannot be queued`);
  }
  return {
    op,
    payload,
    clientOpId,
    offline: offline ?? false,
    deviceTime: (offline && occurredAt) || null,
    originalUserId: originalUserId ?? null,
  };
}

/** `validateRequest` has parsed the payload with the schema of `op`, which the types cannot express. */
function getHandler({op, payload}: ValidatedRequest): [OperationHandler<OperationName>, Payload<OperationName>] {
  return [HANDLERS[op] as OperationHandler<OperationName>, payload as Payload<OperationName>];
}

/** Returns the keys of each request's stored result and, if `business` is known, of what its handler will read. */
function listReads(requests: readonly ValidatedRequest[], business: Business | undefined): RecordKey[] {
  const now = new Date().toISOString();
  return requests.flatMap((request): RecordKey[] => {
    const [handler, payload] = getHandler(request);
    const handlerReads =
      business && handler.listReads?.(payload, {business, date: getPostingTime({business, now}, request).date});
    return [{collection: 'operationResults', id: request.clientOpId}, ...(handlerReads ?? [])];
  });
}

function toResult({documentId, number, flags, changeSeq, lineErrors}: StoredOperationResult): OperationResult {
  return {id: documentId, ...(number !== null && {number}), flags, changeSeq, ...(lineErrors && {lineErrors})};
}

async function getActingMember(
  unit: UnitOfWork,
  caller: Member,
  {originalUserId, op, payload}: ValidatedRequest,
): Promise<Member> {
  if (originalUserId === null || originalUserId === caller.userId) {
    return caller;
  }
  requirePermission(caller, 'review');
  // Only queued operations can remain on a shared device. Any other would let a manager act as an admin.
  if (!isQueueable(op, payload)) {
    throw new RefusalError('forbidden', `originalUserId is not allowed for operation ${op}, which is never queued.`);
  }
  return unit.get('members', originalUserId);
}

function recordOutcome(
  context: OperationContext,
  caller: Member,
  {id, number = null, amount = 0, lineErrors}: HandlerResult,
): StoredOperationResult {
  const {unit, member, request, flags, override, violations} = context;
  const subject = {subjectId: id, subjectName: number ?? id};
  if (override) {
    context.addAuditEvent({type: 'override', ...subject, ...override});
  }
  if (caller.userId !== member.userId) {
    context.addAuditEvent({type: 'submittedForMember', ...subject, managerId: caller.userId});
  }
  const outcome = {op: request.op, userId: member.userId, documentId: id, number, flags};
  if (flags.length > 0) {
    unit.create('reviewItems', request.clientOpId, {
      ...outcome,
      violations,
      amount,
      occurredAt: request.deviceTime ?? unit.now,
      status: 'open',
    });
  }
  return unit.create('operationResults', request.clientOpId, {...outcome, ...(lineErrors && {lineErrors})});
}

async function runOperation(unit: UnitOfWork, caller: Member, request: ValidatedRequest): Promise<OperationResult> {
  const member = await getActingMember(unit, caller, request);
  const definition: OperationDefinition = OPERATIONS[request.op];
  const storedResult = unit.peek('operationResults', request.clientOpId);
  // A member whose role changed after a lost response still learns that their operation posted.
  if (storedResult?.userId !== member.userId) {
    requirePermission(member, definition.permission);
  }
  if (storedResult) {
    return toResult(storedResult);
  }
  if (definition.warehouseField) {
    requireWarehouseAccess(member, String(request.payload[definition.warehouseField]));
  }

  unit.userId = member.userId;
  const context = new OperationContext(unit, member, request);
  context.override = await authorizeOverride(context);
  const [handler, payload] = getHandler(request);
  return toResult(recordOutcome(context, caller, await handler.run(context, payload)));
}

async function finishOperation(
  caller: Caller,
  request: ValidatedRequest | RefusalError | undefined,
  outcome: Outcome,
): Promise<Outcome> {
  if (!request || request instanceof RefusalError || outcome instanceof RefusalError) {
    return outcome;
  }
  const [handler] = getHandler(request);
  return catchRefusal(async () => {
    await handler.runAfterCommit?.(caller, request, outcome.id);
    return outcome;
  });
}

/** Leaves nothing behind when the operation is refused, or when it overfills a transaction that it does not start. */
function tryOperation(unit: UnitOfWork, caller: Member, request: ValidatedRequest, isFirst: boolean): Promise<Outcome> {
  return catchRefusal(() =>
    unit.runWithSavepoint(async () => {
      const result = await runOperation(unit, caller, request);
      if (!isFirst && !fitsInTransaction(unit.iterateWrites())) {
        throw new TransactionFullError();
      }
      return result;
    }),
  );
}

/** Applies as many of `requests` as fit in one transaction, and at least the first. */
function runInTransaction(caller: Caller, requests: readonly (ValidatedRequest | RefusalError)[]): Promise<Outcome[]> {
  const validRequests = requests.filter((request): request is ValidatedRequest => !(request instanceof RefusalError));
  const predictedReads = listReads(validRequests, lastReadBusinessesById.get(caller.businessId));

  return runBusinessTransaction(caller, predictedReads, async (unit, member) => {
    lastReadBusinessesById.set(caller.businessId, unit.business);
    await unit.load(listReads(validRequests, unit.business));
    const outcomes: Outcome[] = [];
    for (const request of requests) {
      try {
        const isFirst = outcomes.length === 0;
        outcomes.push(request instanceof RefusalError ? request : await tryOperation(unit, member, request, isFirst));
      } catch (error) {
        if (error instanceof TransactionFullError) {
          break;
        }
        throw error;
      }
    }
    return outcomes;
  });
}

/**
 * Applies `inputs` in order, in one transaction unless their writes would exceed its size limit. A
 * refused operation leaves nothing behind and does not stop the rest.
 */
export async function runOperations(caller: Caller, inputs: readonly unknown[]): Promise<Outcome[]> {
  const requests = await Promise.all(inputs.map(input => catchRefusal(() => validateRequest(input))));
  const outcomes: Outcome[] = [];
  while (outcomes.length < requests.length) {
    outcomes.push(...(await runInTransaction(caller, requests.slice(outcomes.length))));
  }
  return Promise.all(outcomes.map((outcome, index) => finishOperation(caller, requests[index], outcome)));
}
