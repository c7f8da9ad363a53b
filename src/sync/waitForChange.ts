/** How long an online-only operation waits for the queue before it, and for the cache after it. */
const SYNC_WAIT_TIMEOUT_MS = 4000;

/** Resolves when `isSatisfied` holds, now or after a change of `source`, or after `SYNC_WAIT_TIMEOUT_MS`. */
export function waitForChange(
  source: {subscribe(listener: () => void): () => void},
  isSatisfied: () => boolean | Promise<boolean>,
): Promise<void> {
  return new Promise(resolve => {
    const finishWaiting = (): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    };
    const checkCondition = (): void =>
      void Promise.resolve(isSatisfied()).then(result => result && finishWaiting(), finishWaiting);
    const timer = setTimeout(finishWaiting, SYNC_WAIT_TIMEOUT_MS);
    const unsubscribe = source.subscribe(checkCondition);
    checkCondition();
  });
}
