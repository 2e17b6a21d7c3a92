import type { SharedFile, Sharing } from '@/platform/sharing';

/** Shares by downloading. The output of BrowserPrinter gets the additional extension `.html`. */
export class BrowserSharing implements Sharing {
  shareFile({ uri, fileName, mimeType }: SharedFile): Promise<void> {
    const link = document.createElement('a');
    link.href = uri;
    link.download = mimeType === 'application/pdf' ? `${fileName}.html` : fileName;
    link.click();
    return Promise.resolve();
  }

  shareText(text: string): Promise<void> {
    const uri = URL.createObjectURL(new Blob([text]));
    return this.shareFile({ uri, fileName: 'shared.txt', mimeType: 'text/plain' });
  }
}
