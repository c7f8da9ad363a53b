import {parseInput, RefusalError} from '@cratewell/domain';
import {GrpcStatus} from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type {z} from 'zod';

import type {Caller} from './authorization';

/** Approving a 5,000-product stock count runs 25 transactions in one call. */
const TIMEOUT_SECONDS = 300;

const RETRYABLE_CODES = new Map<unknown, FunctionsErrorCode>([
  [GrpcStatus.ABORTED, 'aborted'],
  [GrpcStatus.UNAVAILABLE, 'unavailable'],
  [GrpcStatus.DEADLINE_EXCEEDED, 'deadline-exceeded'],
  [GrpcStatus.RESOURCE_EXHAUSTED, 'resource-exhausted'],
]);

function getCaller({auth}: CallableRequest): Caller {
  if (!auth) {
    throw new HttpsError('unauthenticated', 'The request has no valid ID token.', {reason: 'forbidden'});
  }
  const {businessId, role} = auth.token;
  if (typeof businessId !== 'string' || typeof role !== 'string') {
    throw new RefusalError('forbidden', `The token of user ${auth.uid} has no businessId and role claims.`);
  }
  return {userId: auth.uid, businessId, role};
}

/** The SDK logs any other error and reports it as `internal`. */
function toCallableError(error: unknown): unknown {
  if (error instanceof RefusalError) {
    return new HttpsError(error.code, error.message, error.details);
  }
  const code = error instanceof Error && 'code' in error && RETRYABLE_CODES.get(error.code);
  return code ? new HttpsError(code, `Firestore failed with code ${code}; send the same request again.`) : error;
}

/** Defines a callable that needs a member's token and validates its request with `schema`. */
export function defineCallable<Schema extends z.ZodType, Response>(
  schema: Schema,
  handle: (caller: Caller, request: z.output<Schema>) => Promise<Response>,
): CallableFunction<unknown, Promise<Response>> {
  return onCall({memory: '512MiB', timeoutSeconds: TIMEOUT_SECONDS}, async (request: CallableRequest<unknown>) => {
    try {
      return await handle(getCaller(request), parseInput(schema, request.data));
    } catch (error) {
      throw toCallableError(error);
    }
  });
}
