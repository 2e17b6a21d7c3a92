import type { Db, LocalDatabase } from '@/db/localDatabase';
import { runMutation, type Mutation } from '@/db/mutations/context';
import { pendingChanges, type PendingChange } from '@/db/schema';
import type { SyncedRows } from '@/db/syncedTables';

import { createFakeCoreAdapters, type FakeCoreAdapters } from '../fakes/createFakeCoreAdapters';
import { TEST_INSTANT } from './builders';
import { onTestFinished } from './cleanup';
import { openSeededDatabase, putRows } from './seedDevice';

export interface TestDatabase {
  db: Db;
  database: LocalDatabase;
  adapters: FakeCoreAdapters;
  mutate: <Result, Input = void>(
    mutation: Mutation<Input, Result>,
    input: Input,
  ) => Promise<Result>;
  putRows: (rows: SyncedRows) => Promise<void>;
  listQueuedChanges: () => Promise<PendingChange[]>;
}

/** Real SQLite with `buildShopRows(rows)` and a clock frozen at TEST_INSTANT, for one test. */
export async function createTestDatabase(rows: SyncedRows = {}): Promise<TestDatabase> {
  const adapters = createFakeCoreAdapters();
  onTestFinished(adapters.dispose);
  adapters.clock.setTime(TEST_INSTANT);
  const database = await openSeededDatabase(adapters, rows);
  return {
    db: database.db,
    database,
    adapters,
    mutate: (mutation, input) =>
      runMutation(database, adapters, (context) => mutation(context, input)),
    putRows: (newRows) => putRows(database, newRows),
    listQueuedChanges: () =>
      database.db.select().from(pendingChanges).orderBy(pendingChanges.sequence),
  };
}
