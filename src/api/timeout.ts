import {ConnectionError} from './errors';

/** Rejects with a `ConnectionError` when `promise` has not settled after `timeoutMs`. */
export function rejectAfterTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ConnectionError(`No response within timeoutMs ${timeoutMs}.`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
