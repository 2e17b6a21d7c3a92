/** Lengths are in points (1/72 inch). */
export interface PageLayout {
  widthPt: number;
  heightPt: number;
  /** Applied to all four sides of every page. */
  marginPt: number;
}

export interface PrintJob {
  html: string;
  page: PageLayout;
}

export interface Printer {
  /** Resolves to the URI of a temporary PDF file. */
  createPdf(job: PrintJob): Promise<string>;
  /** Opens the system's print dialog, which also previews. Resolves when it is dismissed too. */
  openPrintDialog(job: PrintJob): Promise<void>;
}
