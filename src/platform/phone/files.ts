import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '../files';
import { runAsync } from './runAsync';
import { getTemporaryDirectory, prepareTemporaryFile } from './temporaryFiles';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: Files = {
  getUri: (path) =>
    runAsync(() => {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    }),

  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
  },

  async downloadFile(url, path, headers) {
    // Android leaves a partial file after an interrupted download, so download to the cache first.
    const download = new File(Paths.cache, randomUUID());
    await File.downloadFileAsync(url, download, { headers });
    await download.move(prepareDestination(path), { overwrite: true });
  },

  createUploadPart: (path, mimeType) =>
    runAsync(() => {
      const file = getFile(path);
      if (!file.exists) throw new Error(`file at path "${path}" does not exist`);
      return { uri: file.uri, name: file.name, type: mimeType };
    }),

  async writeTemporaryText(chunks) {
    const file = prepareTemporaryFile('document.txt');
    file.create();
    for await (const chunk of chunks) file.write(chunk, { append: true });
    return file.uri;
  },

  deleteTemporaryFiles: () => runAsync(() => deleteIfPresent(getTemporaryDirectory())),
  readBytes: (uri) => new File(uri).bytes(),
  deleteFile: (path) => runAsync(() => deleteIfPresent(getFile(path))),
  deleteDirectory: (path) => runAsync(() => deleteIfPresent(new Directory(Paths.document, path))),
};
