/** A value for `FormData.append`. React Native streams the first form from disk. */
export type UploadPart = { uri: string; name: string; type: string } | Blob;

/**
 * A `path` is relative to the document directory and may be stored. A `uri` is absolute and must
 * not be stored, because iOS moves the app's container on every update.
 */
export interface Files {
  /** Resolves to a URI that an image can display, or null when the file does not exist. */
  getUri(path: string): Promise<string | null>;
  /** Copies `sourceUri` to `path`, creating directories and replacing an existing file. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Rejects on a status other than 2xx, and then leaves nothing at `path`. */
  downloadFile(url: string, path: string, headers: Record<string, string>): Promise<void>;
  createUploadPart(path: string, mimeType: string): Promise<UploadPart>;
  /** Writes the chunks as UTF-8, one at a time, to a temporary file. Resolves to its URI. */
  writeTemporaryText(chunks: Iterable<string> | AsyncIterable<string>): Promise<string>;
  /** Deletes the temporary files, which include documents and unsaved photos. */
  deleteTemporaryFiles(): Promise<void>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** A missing file is not an error. */
  deleteFile(path: string): Promise<void>;
  /** Recursive. A missing directory is not an error. */
  deleteDirectory(path: string): Promise<void>;
}
