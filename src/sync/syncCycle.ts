import { getRevocationCode, hasStatus } from '@/api/ApiError';
import { pullPage, registerDevice } from '@/api/endpoints/sync';
import { getDeviceSettings } from '@/db/queries/device';
import { deviceSettings } from '@/db/schema';

import { applyPage } from './applyPage';
import type { SyncContext } from './context';
import { deleteCursor, readCursor, readStoredCursor, writeCursor } from './cursor';
import { beginFullPull } from './fullPull';
import { pushPendingChanges, pushRemainingSales } from './push';
import { hasBulkChanges, promoteBulkBatch, requeueAcknowledgedChanges } from './queue';

interface PullResult {
  rowCount: number;
  hasMoreWork: boolean;
}

/** Pushes and pulls until the device is up to date. Resolves to the number of pulled rows. */
export type SyncCycle = () => Promise<number>;

async function register({ adapters, api, database, signal }: SyncContext): Promise<void> {
  const settings = await getDeviceSettings(database.db);
  const body = {
    id: settings.deviceId,
    name: adapters.device.name,
    // A restored server gives the device the code that it already uses.
    registerCode: settings.registerCode ?? undefined,
  };
  const { registerCode } = await registerDevice(api, body, signal);
  if (registerCode === settings.registerCode) return;
  await database.runTransaction((db) => db.update(deviceSettings).set({ registerCode }));
}

/** A pull from the start would adopt a restore's epoch unnoticed. The earlier cursor gets a 410. */
async function assertNotRestored(
  { adapters, api, signal }: SyncContext,
  deviceId: string,
): Promise<void> {
  const stored = await readStoredCursor(adapters.keyValueStorage, deviceId);
  if (stored) await pullPage(api, stored.cursor, signal);
}

/** Without a cursor, the device could not tell when a restore has undone its push. */
async function isAwaitingCursor({ adapters, database }: SyncContext): Promise<boolean> {
  const settings = await getDeviceSettings(database.db);
  const cursor = await readCursor(adapters.keyValueStorage, settings);
  return settings.isFirstSyncComplete && cursor === undefined;
}

async function pullNextPage(
  context: SyncContext,
  onProgress: (progressRatio: number) => void,
): Promise<PullResult> {
  const { adapters, api, database, signal } = context;
  const settings = await getDeviceSettings(database.db);
  const cursor = await readCursor(adapters.keyValueStorage, settings);
  const page = await pullPage(api, cursor, signal);
  if (cursor === undefined) await assertNotRestored(context, settings.deviceId);
  const receivedAt = adapters.clock.now();
  const { rowCount, isRestarted, hasRequeuedChanges } = await database.runTransaction((db) =>
    applyPage(db, page, receivedAt),
  );
  if (!isRestarted) {
    await writeCursor(adapters.keyValueStorage, settings, page.cursor);
    if (!settings.isFirstSyncComplete) onProgress(page.progressRatio);
  }
  return { rowCount, hasMoreWork: page.hasMore || isRestarted || hasRequeuedChanges };
}

export function createSyncCycle(
  context: SyncContext,
  onFirstSyncProgress: (progressRatio: number) => void,
): SyncCycle {
  const { database } = context;
  let isRegistered = false;

  // A complete push precedes each page that follows a cursor, so a sale never waits for a long pull.
  async function exchangeChanges(): Promise<number> {
    if (!isRegistered) await register(context);
    isRegistered = true;
    let pulledRowCount = 0;
    for (;;) {
      const isPushDeferred = await isAwaitingCursor(context);
      if (!isPushDeferred) await pushPendingChanges(context);
      const { rowCount, hasMoreWork } = await pullNextPage(context, onFirstSyncProgress);
      pulledRowCount += rowCount;
      if (hasMoreWork || isPushDeferred) continue;
      if (!(await hasBulkChanges(database.db))) return pulledRowCount;
      await database.runTransaction(promoteBulkBatch);
    }
  }

  async function recoverFromRestore(): Promise<number> {
    isRegistered = false;
    await database.runTransaction(async (db) => {
      await requeueAcknowledgedChanges(db);
      await beginFullPull(db);
    });
    const { deviceId } = await getDeviceSettings(database.db);
    await deleteCursor(context.adapters.keyValueStorage, deviceId);
    return exchangeChanges();
  }

  return async () => {
    try {
      return await exchangeChanges().catch((error: unknown) => {
        if (hasStatus(error, 410)) return recoverFromRestore();
        throw error;
      });
    } catch (error) {
      // A network failure here replaces the error, so the shop is not erased before the push.
      if (getRevocationCode(error) === 'member_removed') await pushRemainingSales(context);
      throw error;
    }
  };
}
