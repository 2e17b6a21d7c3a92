import type { DocumentPicker, PickedDocument } from '@/platform/documentPicker';

import type { FakeFiles } from './FakeFiles';

export class FakeDocumentPicker implements DocumentPicker {
  /** The file that the user selects; null cancels. */
  selection: { name: string; content: string | Uint8Array } | null = null;

  constructor(private readonly files: FakeFiles) {}

  async pickDocument(): Promise<PickedDocument | null> {
    if (!this.selection) return null;
    const { name, content } = this.selection;
    const uri = await this.files.writeTemporaryFile(content);
    return { uri, name, sizeBytes: Buffer.byteLength(content) };
  }
}
