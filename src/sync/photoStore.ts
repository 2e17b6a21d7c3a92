import { Semaphore } from 'async-mutex';
import { and, eq, getTableName, notInArray } from 'drizzle-orm';

import { checkPhoto, getPhotoUrlPath, type PhotoVariant } from '@/api/endpoints/photos';
import { inList } from '@/db/bulk';
import { listUnusedPhotoIds } from '@/db/queries/photoFiles';
import { photoFiles, photos, staleRows } from '@/db/schema';

import type { SyncContext } from './context';
import { hasStaleRows } from './fullPull';
import { createPhotoUploader, type PhotoUploader } from './photoUploader';

type PhotoFileRow = typeof photoFiles.$inferInsert;

const MAX_CONCURRENT_DOWNLOADS = 6;

/** The member's photo files: originals that wait for upload, and every photo seen so far. */
export interface PhotoStore extends PhotoUploader {
  /** Copies a temporary file into the document directory. Saving its item queues the upload. */
  importPhoto(photoId: string, sourceUri: string): Promise<void>;
  /** Downloads the file once. Resolves to null while it is unavailable, as when offline. */
  getUri(photoId: string, variant: PhotoVariant): Promise<string | null>;
  /** Deletes the files that no item lists. Never rejects; the next start tries again. */
  deleteUnusedFiles(): Promise<void>;
}

export function createPhotoStore(context: SyncContext, fileDirectory: string): PhotoStore {
  const { adapters, api, database, signal } = context;
  const { files } = adapters;
  const getFilePath = (photoId: string, variant: PhotoVariant): string =>
    `${fileDirectory}/photos/${photoId}.${variant}.jpg`;
  const uploader = createPhotoUploader(context, (photoId) => getFilePath(photoId, 'full'));
  const downloadSlots = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  const activeDownloads = new Map<string, Promise<void>>();
  let downloadCount = 0;
  let openBatch: { rows: PhotoFileRow[]; commit: Promise<void> } | undefined;

  /** Rows join a transaction that has yet to start, so a list of thumbnails costs one disk flush. */
  function recordFile(row: PhotoFileRow): Promise<void> {
    if (!openBatch) {
      const rows: PhotoFileRow[] = [];
      const closeBatch = (): void => {
        if (openBatch?.rows === rows) openBatch = undefined;
      };
      const commit = database.runTransaction(async (db) => {
        closeBatch();
        await db.insert(photoFiles).values(rows).onConflictDoNothing();
      });
      openBatch = { rows, commit: commit.finally(closeBatch) };
    }
    openBatch.rows.push(row);
    return openBatch.commit;
  }

  async function transferFile(photoId: string, variant: PhotoVariant): Promise<void> {
    const url = adapters.transport.apiUrl + getPhotoUrlPath(photoId, variant);
    const downloadFile = (): Promise<void> =>
      files.downloadFile(url, getFilePath(photoId, variant), {
        Authorization: `Bearer ${api.getAccessToken()}`,
      });
    try {
      await downloadFile();
    } catch {
      // A file download does not report its status, so an expired token needs a regular request.
      await checkPhoto(api, photoId, signal);
      await downloadFile();
    }
  }

  async function download(photoId: string, variant: PhotoVariant): Promise<void> {
    if (!(await adapters.network.isOnline())) return;
    const photo = await database.db.select().from(photos).where(eq(photos.id, photoId)).get();
    if (!photo) return;
    await recordFile({ id: photoId, itemId: photo.itemId, uploaded: true });
    // The latest request has priority, since earlier rows may have been scrolled out of view.
    downloadCount += 1;
    await downloadSlots.runExclusive(() => transferFile(photoId, variant), 1, downloadCount);
  }

  async function getUri(photoId: string, variant: PhotoVariant): Promise<string | null> {
    const path = getFilePath(photoId, variant);
    const uri = (await files.getUri(path)) ?? (await files.getUri(getFilePath(photoId, 'full')));
    if (uri !== null) return uri;
    const activeDownload =
      activeDownloads.get(path) ??
      download(photoId, variant)
        .catch(() => undefined)
        .finally(() => activeDownloads.delete(path));
    activeDownloads.set(path, activeDownload);
    await activeDownload;
    return files.getUri(path);
  }

  async function deleteFiles(includesUnsaved: boolean): Promise<void> {
    const photoIds = await listUnusedPhotoIds(database.db, includesUnsaved);
    if (photoIds.length === 0) return;
    for (const photoId of photoIds) {
      await files.deleteFile(getFilePath(photoId, 'full'));
      await files.deleteFile(getFilePath(photoId, 'thumbnail'));
    }
    await database.runTransaction((db) =>
      db.delete(photoFiles).where(inList(photoFiles.id, photoIds)),
    );
  }

  /** A restored server lacks the photos uploaded since its backup; the full pull shows which. */
  async function requeueLostUploads(): Promise<void> {
    const { db } = database;
    if (await hasStaleRows(db, 'photos')) return;
    const isLost = and(
      eq(photoFiles.isOriginal, true),
      eq(photoFiles.uploaded, true),
      notInArray(photoFiles.id, db.select({ id: photos.id }).from(photos)),
    );
    if ((await db.$count(photoFiles, isLost)) === 0) return;
    await database.runTransaction((transaction) =>
      transaction.update(photoFiles).set({ uploaded: false }).where(isLost),
    );
    await uploader.uploadNow();
  }

  return {
    ...uploader,
    getUri,
    async importPhoto(photoId, sourceUri) {
      await recordFile({ id: photoId, isOriginal: true });
      await files.importFile(sourceUri, getFilePath(photoId, 'full'));
    },
    deleteUnusedFiles: () => deleteFiles(false).catch(() => undefined),
    start() {
      uploader.start();
      const unsubscribe = database.onCommit(({ changedTableNames }) => {
        // After a failure, the next start tries again.
        if (changedTableNames.has(getTableName(staleRows)))
          requeueLostUploads().catch(() => undefined);
      });
      signal.addEventListener('abort', unsubscribe);
      // No editor is open yet, so a file without an item remains from an interrupted save.
      deleteFiles(true)
        .then(requeueLostUploads)
        .catch(() => undefined);
    },
  };
}
