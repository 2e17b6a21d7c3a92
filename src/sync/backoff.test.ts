import { calculateRetryDelayMs } from './backoff';

it.each([
  [1, 0, 500],
  [1, 0.5, 750],
  [4, 0, 4000],
  [2000, 0, 30_000],
])('waits after %i failures with jitter %f for %i ms', (failureCount, jitterRatio, expectedMs) => {
  expect(calculateRetryDelayMs(failureCount, jitterRatio)).toBe(expectedMs);
});
