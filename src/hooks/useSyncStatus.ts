import { useStore } from 'zustand';

import { useSession } from '@/components/providers/SessionProvider';
import type { SyncStatus } from '@/stores/syncStatusStore';

export function useSyncStatus<Value>(selector: (status: SyncStatus) => Value): Value {
  return useStore(useSession().syncStatus, selector);
}

/** The function also retries rejected changes. It never rejects; see `hasSyncFailed`. */
export function useSyncNow(): () => Promise<void> {
  return useSession().syncNow;
}
