import {RefusalError, type RefusalDetails} from '@cratewell/domain';
import {TimeoutError} from 'es-toolkit';
import {FirebaseError} from 'firebase/app';

/** No usable response arrived. The request may or may not have been applied, and is safe to repeat. */
export class ConnectionError extends Error {}

/** A function ran and failed unexpectedly. */
export class ServerFaultError extends Error {}

export type AccessErrorReason = 'invalidCredentials' | 'tooManyAttempts' | 'noAccess' | 'sessionExpired';

/** The user is not, or is no longer, signed in as an active member. */
export class AccessError extends Error {
  constructor(readonly reason: AccessErrorReason) {
    super(`Access failed: ${reason}.`);
  }
}

const ACCESS_ERROR_REASONS: Record<string, AccessErrorReason> = {
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'noAccess',
  'auth/user-token-expired': 'sessionExpired',
  'auth/invalid-user-token': 'sessionExpired',
  'auth/invalid-refresh-token': 'sessionExpired',
};

/** Converts a timeout or a Firebase SDK error to a class above or a `RefusalError`. Other errors pass through. */
export function translateError(error: unknown): unknown {
  if (error instanceof TimeoutError) {
    return new ConnectionError(error.message);
  }
  if (!(error instanceof FirebaseError)) {
    return error;
  }
  const reason = ACCESS_ERROR_REASONS[error.code];
  if (reason) {
    return new AccessError(reason);
  }
  const {details} = error as {details?: RefusalDetails};
  if (details?.reason) {
    return new RefusalError(details.reason, error.message, details);
  }
  if (/(^|\/)(permission-denied|unauthenticated)$/.test(error.code)) {
    return new RefusalError('forbidden', error.message);
  }
  // The SDK also reports a network failure as `functions/internal`; only a function's own response has the message "INTERNAL".
  return error.code === 'functions/internal' && error.message.startsWith('INTERNAL')
    ? new ServerFaultError(error.message)
    : new ConnectionError(`${error.code}: ${error.message}`);
}

export function isForbidden(error: unknown): boolean {
  return error instanceof RefusalError && error.details.reason === 'forbidden';
}
