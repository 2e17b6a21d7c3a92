import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { PrintJob } from '@/platform/printer';

import { findChromium } from './findChromium';

const executeFile = promisify(execFile);

/** Prints `job` with headless Chromium and resolves to the PDF's bytes. */
export async function renderPdf({ html, page }: PrintJob): Promise<Buffer> {
  const directory = await mkdtemp(join(tmpdir(), 'relot-pdf-'));
  const inputPath = join(directory, 'document.html');
  const outputPath = join(directory, 'document.pdf');
  const pageRule = `@page { size: ${page.widthPt}pt ${page.heightPt}pt; margin: ${page.marginPt}pt; }`;
  try {
    await writeFile(inputPath, `${html}<style>${pageRule}</style>`);
    await executeFile(findChromium(), [
      '--headless',
      // The sandbox does not start as root, which is how containers run the tests.
      '--no-sandbox',
      '--disable-gpu',
      '--disable-background-networking',
      '--no-pdf-header-footer',
      `--user-data-dir=${join(directory, 'profile')}`,
      `--print-to-pdf=${outputPath}`,
      inputPath,
    ]);
    return await readFile(outputPath);
  } finally {
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Resolves to the text of each page of `pdf`, with its columns kept side by side. */
export async function readPdfPages(pdf: Buffer): Promise<string[]> {
  const execution = executeFile('pdftotext', ['-layout', '-', '-']);
  execution.child.stdin?.end(pdf);
  const { stdout } = await execution;
  // A form feed ends each page.
  return stdout.split('\f').slice(0, -1);
}
