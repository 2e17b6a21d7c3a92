import type { Printer, PrintJob } from '@/platform/printer';

import type { FakeFiles } from './FakeFiles';

export class FakePrinter implements Printer {
  readonly pdfJobs: PrintJob[] = [];
  readonly dialogJobs: PrintJob[] = [];

  constructor(private readonly files: FakeFiles) {}

  /** The file contains the job's HTML in place of a rendered PDF. */
  createPdf(job: PrintJob): Promise<string> {
    this.pdfJobs.push(job);
    return this.files.writeTemporaryFile(job.html);
  }

  openPrintDialog(job: PrintJob): Promise<void> {
    this.dialogJobs.push(job);
    return Promise.resolve();
  }
}
