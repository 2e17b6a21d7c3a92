import { eq, getTableName } from 'drizzle-orm';

import { hasStatus } from '@/api/ApiError';
import { uploadPhoto } from '@/api/endpoints/photos';
import { listPendingUploads, type PendingUpload } from '@/db/queries/photoFiles';
import { items, photoFiles } from '@/db/schema';

import { createRetryTimer } from './backoff';
import type { SyncContext } from './context';

export interface PhotoUploader {
  /** Uploads now and on every trigger, until the context's signal is aborted. */
  start(): void;
  /** Tries each pending photo once. Never rejects; a failure raises the photo's `attempts`. */
  uploadNow(): Promise<void>;
}

/** Runs beside the sync engine, so a slow upload delays no other change. */
export function createPhotoUploader(
  { adapters, api, database, signal }: SyncContext,
  getFilePath: (photoId: string) => string,
): PhotoUploader {
  const retryTimer = createRetryTimer(() => void uploadNow());
  let isStarted = false;
  let isRequested = false;
  let activeRun: Promise<void> | undefined;

  async function updateFile(
    id: string,
    fields: Partial<typeof photoFiles.$inferInsert>,
  ): Promise<void> {
    await database.runTransaction((db) =>
      db.update(photoFiles).set(fields).where(eq(photoFiles.id, id)),
    );
  }

  /** Resolves to false after a failure of this photo; rejects when the server is unreachable. */
  async function upload({ id, itemId, attempts }: PendingUpload): Promise<boolean> {
    try {
      const file = await adapters.files.createUploadPart(getFilePath(id), 'image/jpeg');
      await uploadPhoto(api, { id, itemId, file }, signal);
    } catch (error) {
      await updateFile(id, { attempts: attempts + 1 });
      if (hasStatus(error, 0)) throw error;
      return false;
    }
    await updateFile(id, { uploaded: true });
    return true;
  }

  /** Resolves to whether a retry is needed. Offline it is not, since reconnecting triggers one. */
  async function uploadPending(): Promise<boolean> {
    if (!(await adapters.network.isOnline())) return false;
    let hasFailure = false;
    for (const pendingUpload of await listPendingUploads(database.db)) {
      if (!(await upload(pendingUpload))) hasFailure = true;
    }
    return hasFailure;
  }

  async function runWhileRequested(): Promise<void> {
    do {
      isRequested = false;
      const needsRetry = await uploadPending().catch(() => true);
      if (needsRetry && isStarted) retryTimer.schedule();
      else retryTimer.reset();
    } while (isRequested && !signal.aborted);
    activeRun = undefined;
  }

  function uploadNow(): Promise<void> {
    if (signal.aborted) return Promise.resolve();
    isRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  }

  function start(): void {
    const requestUpload = (): void => void uploadNow();
    const unsubscribeFunctions = [
      // Saving an item links its new photos in the same transaction.
      database.onCommit(({ changedTableNames }) => {
        const tableNames = [getTableName(items), getTableName(photoFiles)];
        if (tableNames.every((name) => changedTableNames.has(name))) requestUpload();
      }),
      adapters.lifecycle.onForeground(requestUpload),
      adapters.network.onChange(requestUpload),
    ];
    signal.addEventListener('abort', () => {
      isStarted = false;
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      retryTimer.reset();
    });
    isStarted = true;
    requestUpload();
  }

  return { start, uploadNow };
}
