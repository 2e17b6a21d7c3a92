import type { LocalDatabase } from './localDatabase';

// A checkpoint copies the WAL into the database file. A commit is durable without it.

/**
 * SQLite runs a checkpoint inside the commit that brings the WAL to this size, 16 MB. Its default
 * of 1,000 pages is reached every dozen sales; this is reached only by writes without a pause.
 */
export const AUTO_CHECKPOINT_PAGE_COUNT = 4_000;
export const CHECKPOINT_IDLE_DELAY_MS = 500;
/** The commit after a checkpoint also syncs a new WAL header, so not every pause gets one. */
export const MIN_CHECKPOINT_COMMIT_COUNT = 20;

/** Runs checkpoints in the pauses between commits, until `signal` is aborted. */
export function startIdleCheckpoints(
  database: Pick<LocalDatabase, 'checkpoint' | 'onCommit'>,
  signal: AbortSignal,
): void {
  let commitCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runCheckpoint(): void {
    commitCount = 0;
    // After a failure, such as a full disk, the pages stay in the WAL until the next checkpoint.
    database.checkpoint().catch(() => undefined);
  }

  const unsubscribe = database.onCommit(() => {
    commitCount += 1;
    if (commitCount < MIN_CHECKPOINT_COMMIT_COUNT) return;
    clearTimeout(timer);
    timer = setTimeout(runCheckpoint, CHECKPOINT_IDLE_DELAY_MS);
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(timer);
  });
}
