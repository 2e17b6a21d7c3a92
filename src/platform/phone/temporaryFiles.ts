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

/** Takes over a file that a library wrote to its own cache directory. Resolves to the new URI. */
export async function moveToTemporaryDirectory(uri: string, fileName: string): Promise<string> {
  const destination = prepareTemporaryFile(fileName);
  await new File(uri).move(destination);
  return destination.uri;
}
