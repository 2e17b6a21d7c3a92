export interface SharedFile {
  uri: string;
  /** The name that the recipient sees, with its extension. */
  fileName: string;
  mimeType: string;
}

export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
