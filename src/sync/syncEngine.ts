import { getTableName } from 'drizzle-orm';

import { getRevocationCode, type RevocationCode } from '@/api/ApiError';
import type { ChangeCode } from '@/api/types';
import { pendingChanges } from '@/db/schema';

import { createRetryTimer } from './backoff';
import type { SyncContext } from './context';
import { createLiveConnection } from './liveConnection';
import { ACCESS_CODES, hasRejectedChanges, REFERENCE_CODES, requeueRejectedChanges } from './queue';
import { createSyncCycle } from './syncCycle';

export interface SyncActivity {
  isOnline: boolean;
  isSyncing: boolean;
  /** The last attempt failed, with `syncError`. */
  hasSyncFailed: boolean;
  syncError: unknown;
  firstSyncProgressRatio: number;
}

export interface SyncEngine {
  /** Syncs now and on every trigger, until the context's signal is aborted. */
  start(): void;
  /** Syncs and retries rejected changes that could succeed. Failures go to the activity. */
  syncNow(): Promise<void>;
}

export interface SyncListeners {
  onActivity(activity: Partial<SyncActivity>): void;
  /** The member was removed and the remaining sales are pushed, or the shop was deleted. */
  onRevoked(code: RevocationCode): Promise<void>;
}

export function createSyncEngine(context: SyncContext, listeners: SyncListeners): SyncEngine {
  const { adapters, database, signal } = context;
  const runCycle = createSyncCycle(context, (firstSyncProgressRatio) =>
    listeners.onActivity({ firstSyncProgressRatio }),
  );
  const failureTimer = createRetryTimer(() => void requestSync());
  // A rejection makes the server resend the named rows, so a retry after every pull would loop.
  const referenceTimer = createRetryTimer(() => void requestSync(REFERENCE_CODES));
  const retryCodes = new Set<ChangeCode>();
  let isStarted = false;
  let isRequested = false;
  let activeRun: Promise<void> | undefined;

  async function requeueRequestedRetries(): Promise<void> {
    const codes = [...retryCodes];
    retryCodes.clear();
    if (codes.length === 0 || !(await hasRejectedChanges(database.db, codes))) return;
    await database.runTransaction((db) => requeueRejectedChanges(db, codes));
  }

  async function attemptSync(): Promise<void> {
    const isOnline = await adapters.network.isOnline();
    listeners.onActivity({ isOnline, isSyncing: isOnline });
    if (!isOnline) return;

    await requeueRequestedRetries();
    const pulledRowCount = await runCycle();
    failureTimer.reset();
    if (!(await hasRejectedChanges(database.db, REFERENCE_CODES))) referenceTimer.reset();
    else if (pulledRowCount > 0 && isStarted) referenceTimer.schedule();
    listeners.onActivity({ hasSyncFailed: false, syncError: null });
  }

  function reportFailure(syncError: unknown): void {
    listeners.onActivity({ hasSyncFailed: true, syncError });
    if (isStarted) failureTimer.schedule();
  }

  async function handleFailure(error: unknown): Promise<void> {
    if (signal.aborted) return;
    const revocationCode = getRevocationCode(error);
    if (revocationCode) await listeners.onRevoked(revocationCode).catch(reportFailure);
    else reportFailure(error);
  }

  async function runWhileRequested(): Promise<void> {
    do {
      isRequested = false;
      await attemptSync().catch(handleFailure);
    } while (isRequested && !signal.aborted);
    activeRun = undefined;
    listeners.onActivity({ isSyncing: false });
  }

  /** Requests that arrive during a run are merged into one more run. */
  function requestSync(codesToRetry: ChangeCode[] = []): Promise<void> {
    if (signal.aborted) return Promise.resolve();
    for (const code of codesToRetry) retryCodes.add(code);
    isRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  }

  function start(): void {
    const live = createLiveConnection(context, () => void requestSync());
    const reconnect = (): void => {
      live.connect();
      void requestSync(REFERENCE_CODES);
    };
    const unsubscribeFunctions = [
      database.onCommit(({ insertedTableNames }) => {
        if (insertedTableNames.has(getTableName(pendingChanges))) void requestSync();
      }),
      adapters.lifecycle.onForeground(reconnect),
      adapters.network.onChange((isOnline) => {
        listeners.onActivity({ isOnline });
        if (isOnline) reconnect();
        else live.disconnect();
      }),
    ];
    signal.addEventListener('abort', () => {
      isStarted = false;
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      live.disconnect();
      failureTimer.reset();
      referenceTimer.reset();
    });
    isStarted = true;
    reconnect();
  }

  return { start, syncNow: () => requestSync(ACCESS_CODES) };
}
