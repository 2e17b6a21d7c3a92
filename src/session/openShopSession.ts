import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { startIdleCheckpoints } from '@/db/checkpoints';
import type { LocalDatabase } from '@/db/localDatabase';
import { runMutation, type MutationContext } from '@/db/mutations/context';
import { getDeviceSettings } from '@/db/queries/device';
import type { CoreAdapters } from '@/platform/adapters';
import type { AuthStore, SignOutReason } from '@/stores/authStore';
import {
  createSyncStatusStore,
  readStoredSyncStatus,
  type SyncStatusStore,
} from '@/stores/syncStatusStore';
import { deleteCursor } from '@/sync/cursor';
import { createPhotoStore, type PhotoStore } from '@/sync/photoStore';
import { startReservationUpdates } from '@/sync/reservations';
import { createSyncEngine } from '@/sync/syncEngine';

import { deleteMemberDatabase, openMemberDatabase } from './memberDatabase';
import { savePaymentList } from './paymentLists';
import { createQueryClient, invalidateTables } from './queryClient';

/** Everything that belongs to one signed-in member on this device. */
export interface ShopSession {
  deviceId: string;
  /** Relative path for the member's files, which are erased with the shop. */
  fileDirectory: string;
  api: ApiClient;
  database: LocalDatabase;
  queryClient: QueryClient;
  syncStatus: SyncStatusStore;
  photoStore: PhotoStore;
  /** Runs `mutation` in one durable transaction. */
  mutate: <Result>(mutation: (context: MutationContext) => Promise<Result>) => Promise<Result>;
  /** Never rejects; the outcome is in `syncStatus`. */
  syncNow: () => Promise<void>;
  /** Starts the background services. Until then only `syncNow` uses the network. */
  start: () => void;
  /** Stops the services and deletes temporary files. The database and the photos stay. */
  close: () => Promise<void>;
  /** Stops the services, deletes the member's data from the device and signs out. */
  eraseShop: (reason: SignOutReason) => Promise<void>;
}

export async function openShopSession(
  adapters: CoreAdapters,
  auth: AuthStore,
): Promise<ShopSession> {
  const { api, member, signOut } = auth.getState();
  if (!member) throw new Error('openShopSession needs a signed-in member');
  const memberId = member.id;

  const database = await openMemberDatabase(adapters, member);
  const { deviceId } = await getDeviceSettings(database.db);
  const fileDirectory = `members/${memberId}`;
  const queryClient = createQueryClient();
  const syncStatus = createSyncStatusStore({
    ...(await readStoredSyncStatus(database.db)),
    isOnline: await adapters.network.isOnline(),
  });

  // Background services take this context and stop when its signal is aborted.
  const abortController = new AbortController();
  const syncContext = { adapters, api, database, signal: abortController.signal };
  const syncEngine = createSyncEngine(syncContext, {
    onActivity: (activity) => syncStatus.setState(activity),
    onRevoked: eraseShop,
  });
  const photoStore = createPhotoStore(syncContext, fileDirectory);

  let statusUpdate = Promise.resolve();
  const unsubscribeFromCommits = database.onCommit(({ changedTableNames }) => {
    void invalidateTables(queryClient, changedTableNames);
    // A failed read keeps the previous status until the next commit.
    statusUpdate = readStoredSyncStatus(database.db).then(syncStatus.setState, () => undefined);
  });

  async function stopServices(): Promise<void> {
    abortController.abort();
    unsubscribeFromCommits();
    await database.close();
    // Exports and documents are not encrypted, and can hold consignors' IBANs.
    await adapters.files.deleteTemporaryFiles();
  }

  function close(): Promise<void> {
    queryClient.clear();
    return stopServices();
  }

  /** Opens the closed database again, so that no sale can commit after the list was read. */
  const keepUnsyncedPayments = async (): Promise<void> => {
    const reopenedDatabase = await openMemberDatabase(adapters, member);
    try {
      await savePaymentList(adapters.keyValueStorage, reopenedDatabase.db);
    } finally {
      await reopenedDatabase.close();
    }
  };

  /** Signs out last, so that an interrupted erase is repeated at the next start. */
  async function eraseShop(reason: SignOutReason): Promise<void> {
    // The query cache stays until the screens unmount: they would refetch from a closed database.
    await stopServices();
    if (reason !== 'shop_deleted') await keepUnsyncedPayments();
    await adapters.files.deleteDirectory(fileDirectory);
    await deleteMemberDatabase(adapters, memberId);
    await deleteCursor(adapters.keyValueStorage, deviceId);
    await signOut(reason);
  }

  return {
    deviceId,
    fileDirectory,
    api,
    database,
    queryClient,
    syncStatus,
    photoStore,
    mutate: (mutation) => runMutation(database, adapters, mutation),
    async syncNow() {
      await syncEngine.syncNow();
      await statusUpdate;
    },
    start() {
      syncEngine.start();
      photoStore.start();
      startReservationUpdates(syncContext, deviceId);
      startIdleCheckpoints(database, syncContext.signal);
    },
    close,
    eraseShop,
  };
}
