const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Doubles with `failureCount` (from 1). `jitterRatio` in [0, 1) selects 50% to 100% of that. */
export function calculateRetryDelayMs(failureCount: number, jitterRatio: number): number {
  const maxDelayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round((maxDelayMs * (1 + jitterRatio)) / 2);
}

export interface RetryTimer {
  /** Runs the task after the next delay, unless a run is already scheduled. */
  schedule(): void;
  /** Cancels the scheduled run and returns to the shortest delay. */
  reset(): void;
}

export function createRetryTimer(task: () => void): RetryTimer {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    schedule() {
      timer ??= setTimeout(
        () => {
          timer = undefined;
          task();
        },
        calculateRetryDelayMs(++failureCount, Math.random()),
      );
    },
    reset() {
      clearTimeout(timer);
      timer = undefined;
      failureCount = 0;
    },
  };
}
