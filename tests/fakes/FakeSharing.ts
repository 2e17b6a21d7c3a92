import type { SharedFile, Sharing } from '@/platform/sharing';

import type { FakeFiles } from './FakeFiles';

export class FakeSharing implements Sharing {
  /** `text` is the file's content decoded as UTF-8, including a byte order mark. */
  readonly sharedFiles: (SharedFile & { text: string })[] = [];
  readonly sharedTexts: string[] = [];

  constructor(private readonly files: FakeFiles) {}

  async shareFile(file: SharedFile): Promise<void> {
    const text = Buffer.from(await this.files.readBytes(file.uri)).toString();
    this.sharedFiles.push({ ...file, text });
  }

  shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    return Promise.resolve();
  }
}
