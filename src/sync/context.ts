import type { ApiClient } from '@/api/client';
import type { LocalDatabase } from '@/db/localDatabase';
import type { CoreAdapters } from '@/platform/adapters';

export interface SyncContext {
  adapters: CoreAdapters;
  api: ApiClient;
  database: LocalDatabase;
  /** Aborted when the session closes. */
  signal: AbortSignal;
}
