import type { Printer, PrintJob } from '@/platform/printer';

function renderPage({ html, page }: PrintJob): string {
  const rule = `@page { size: ${page.widthPt}pt ${page.heightPt}pt; margin: ${page.marginPt}pt; }`;
  return `${html}<style>${rule}</style>`;
}

/** A page cannot write a PDF, so a "PDF" here is HTML that Chromium prints at the same size. */
export class BrowserPrinter implements Printer {
  /** The HTML of each job that reached the print dialog. */
  readonly printedPages: string[] = [];

  createPdf(job: PrintJob): Promise<string> {
    return Promise.resolve(URL.createObjectURL(new Blob([renderPage(job)], { type: 'text/html' })));
  }

  async openPrintDialog(job: PrintJob): Promise<void> {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.srcdoc = renderPage(job);
    document.body.append(frame);
    await new Promise((resolve) => frame.addEventListener('load', resolve));
    this.printedPages.push(frame.srcdoc);
    frame.contentWindow?.print();
    frame.remove();
  }
}
