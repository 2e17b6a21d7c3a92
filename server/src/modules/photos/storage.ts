import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Stores files by `storagePath`, which is `<shopId>/<file name>` and is built by the server. */
export interface PhotoStorage {
  writeFile(storagePath: string, content: Buffer): Promise<void>;
  /** Returns null when there is no such file. */
  readFile(storagePath: string): Promise<Buffer | null>;
  /** A missing file is not an error. */
  deleteFile(storagePath: string): Promise<void>;
  deleteShop(shopId: string): Promise<void>;
}

export function createFilePhotoStorage(rootDirectory: string): PhotoStorage {
  return {
    async writeFile(storagePath, content) {
      const filePath = path.join(rootDirectory, storagePath);
      // The rename is atomic, so that neither a reader nor a backup sees half a photo.
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, filePath);
    },
    async readFile(storagePath) {
      try {
        return await readFile(path.join(rootDirectory, storagePath));
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
        throw error;
      }
    },
    deleteFile: (storagePath) => rm(path.join(rootDirectory, storagePath), { force: true }),
    deleteShop: (shopId) => rm(path.join(rootDirectory, shopId), { recursive: true, force: true }),
  };
}
