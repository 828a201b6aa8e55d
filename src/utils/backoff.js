const MIN_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns the milliseconds to wait after `failureCount` consecutive failures: 1 s, 2 s, 4 s, up to 30 s. */
export function getBackoffDelay(failureCount) {
  return Math.min(MIN_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
