import { useStore } from 'zustand';

import { ApiError } from '@/api/ApiError';
import { useSession } from '@/components/providers/SessionProvider';
import type { SyncStatus } from '@/stores/syncStatusStore';

export function useSyncStatus<Value>(selector: (status: SyncStatus) => Value): Value {
  return useStore(useSession().syncStatus, selector);
}

/** The function also retries rejected changes. It never rejects; see `hasSyncFailed`. */
export function useSyncNow(): () => Promise<void> {
  return useSession().syncNow;
}

/** True when the last sync failed on the device, as with a full disk, and not in a request. */
export function useHasSyncFailedLocally(): boolean {
  return useSyncStatus((status) => status.hasSyncFailed && !(status.syncError instanceof ApiError));
}
