import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

export function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/** Returns a file that does not exist yet, in a new directory that `deleteTemporaryFiles` covers. */
export function prepareTemporaryFile(fileName: string): File {
  const file = new File(getTemporaryDirectory(), randomUUID(), fileName);
  file.parentDirectory.create({ intermediates: true });
  return file;
}
