import { getBackoffDelay } from './backoff';

test.each([
  [1, 1000],
  [2, 2000],
  [5, 16_000],
  [2000, 30_000],
])('after %d failures the delay is %d ms', (failureCount, expectedDelayMs) => {
  expect(getBackoffDelay(failureCount)).toBe(expectedDelayMs);
});
