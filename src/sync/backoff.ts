const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/** Returns the wait after `failureCount` consecutive failures: 2 s, 4 s, and so on up to 60 s. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
