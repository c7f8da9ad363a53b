import {randomUUID} from 'node:crypto';

import {
  takeBatch,
  type CallableName,
  type Callables,
  type OperationName,
  type OperationRequest,
  type OperationResult,
  type PayloadInput,
  type RefusalDetails,
} from '@cratewell/domain';

import {AUTH_ORIGIN, FUNCTIONS_ORIGIN, FUNCTIONS_REGION, PROJECT_ID} from './emulatorSettings';

export const TEST_PASSWORD = 'cratewell-dev';

type RequestOptions = Partial<Omit<OperationRequest, 'op' | 'payload'>>;

/** An error response of a callable. `code` is in the form of the API reference, such as `failed-precondition`. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly details?: RefusalDetails,
  ) {
    super(message);
  }
}

export function createRequest<Name extends OperationName>(
  op: Name,
  payload: PayloadInput<Name>,
  options: RequestOptions = {},
): OperationRequest {
  return {op, payload, clientOpId: randomUUID(), ...options};
}

function postJson(url: string, body: unknown, headers: Record<string, string> = {}): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', ...headers},
    body: JSON.stringify(body),
  });
}

/** One member's client of the emulated callables. It uses only the documented HTTP protocol, and never refreshes its token. */
export class ApiClient {
  private constructor(
    readonly email: string,
    readonly userId: string,
    readonly idToken: string,
  ) {}

  static async signIn(email: string, password = TEST_PASSWORD): Promise<ApiClient> {
    const url = `${AUTH_ORIGIN}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`;
    const response = await postJson(url, {email, password, returnSecureToken: true});
    if (!response.ok) {
      throw new Error(`Sign-in as ${email} failed: ${await response.text()}`);
    }
    const {localId, idToken} = (await response.json()) as {localId: string; idToken: string};
    return new ApiClient(email, localId, idToken);
  }

  /** Repeats a request that contention aborted, as the API requires. */
  async call<Name extends CallableName>(
    name: Name,
    data: Callables[Name]['request'],
  ): Promise<Callables[Name]['response']> {
    const response = await postJson(
      `${FUNCTIONS_ORIGIN}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`,
      {data},
      {Authorization: `Bearer ${this.idToken}`},
    );
    const body = (await response.json()) as
      {result: Callables[Name]['response']} | {error: {status: string; message: string; details?: RefusalDetails}};
    if ('error' in body) {
      if (body.error.status === 'ABORTED') {
        return this.call(name, data);
      }
      throw new ApiError(body.error.status.toLowerCase().replaceAll('_', '-'), body.error.message, body.error.details);
    }
    if (!response.ok) {
      throw new ApiError('internal', `${name} responded with HTTP ${response.status}: ${JSON.stringify(body)}`);
    }
    return body.result;
  }

  post<Name extends OperationName>(
    op: Name,
    payload: PayloadInput<Name>,
    options?: RequestOptions,
  ): Promise<OperationResult> {
    return this.call('postOp', createRequest(op, payload, options));
  }

  /** Posts `requests` in order and in batches, and throws the first refusal. */
  async postAll(requests: readonly OperationRequest[]): Promise<OperationResult[]> {
    const results: OperationResult[] = [];
    while (results.length < requests.length) {
      const response = await this.call('postOps', {ops: takeBatch(requests.slice(results.length))});
      for (const outcome of response.results) {
        if ('error' in outcome) {
          const {code, message, details} = outcome.error;
          throw new ApiError(code, `${requests[results.length]?.op}: ${message}`, details);
        }
        results.push(outcome.result);
      }
    }
    return results;
  }
}
