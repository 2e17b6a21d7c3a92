import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Db } from '@/db/localDatabase';
import { countChanges, type ChangeCounts } from '@/db/queries/changes';
import { getDeviceSettings } from '@/db/queries/device';
import type { DeviceSettings } from '@/db/schema';
import type { SyncActivity } from '@/sync/syncEngine';

type StoredSyncStatus = ChangeCounts &
  Pick<
    DeviceSettings,
    'isFirstSyncComplete' | 'wasDatabaseReset' | 'lastSyncedAt' | 'clockOffsetMs'
  >;

export type SyncStatus = SyncActivity & StoredSyncStatus;

export type SyncStatusStore = StoreApi<SyncStatus>;

export async function readStoredSyncStatus(db: Db): Promise<StoredSyncStatus> {
  const [counts, { isFirstSyncComplete, wasDatabaseReset, lastSyncedAt, clockOffsetMs }] =
    await Promise.all([countChanges(db), getDeviceSettings(db)]);
  return { ...counts, isFirstSyncComplete, wasDatabaseReset, lastSyncedAt, clockOffsetMs };
}

export function createSyncStatusStore(
  initialStatus: StoredSyncStatus & { isOnline: boolean },
): SyncStatusStore {
  return createStore<SyncStatus>(() => ({
    ...initialStatus,
    isSyncing: false,
    hasSyncFailed: false,
    syncError: null,
    firstSyncProgressRatio: 0,
  }));
}
