export interface PickedDocument {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
}
