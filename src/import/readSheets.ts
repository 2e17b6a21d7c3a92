import './installTextDecoder';

import { ensureString } from 'ensure-string';
import { unzipSync, zipSync } from 'fflate';
import { parse } from 'papaparse';
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';

import { LIMITS } from '@/constants/limits';

import { findHeaderIndex, HEADER_SEARCH_ROW_COUNT, isBlankRow } from './matchColumns';
import { formatNumberCell } from './numberCells';

export interface Sheet {
  name: string;
  /** Includes blank rows, so that an index is the spreadsheet's row number minus one. */
  rows: string[][];
  headerIndex: number;
}

export type FileErrorCode = 'tooLarge' | 'tooManyRows' | 'empty' | 'unreadable' | 'brokenQuote';

export class ImportFileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    readonly rowNumber?: number,
  ) {
    super(`import file rejected with code ${code}${rowNumber ? ` at row ${rowNumber}` : ''}`);
    this.name = 'ImportFileError';
  }
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const MAX_UNZIPPED_BYTES = 10 * LIMITS.maxImportBytes;

export function assertFileSize(byteCount: number): void {
  if (byteCount > LIMITS.maxImportBytes) throw new ImportFileError('tooLarge');
}

function readDelimitedText(bytes: Uint8Array): Sheet {
  const text = ensureString(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new ImportFileError('unreadable');

  // Papa Parse detects the delimiter from the header alone: a title or decimal commas mislead it.
  const lines = text.split('\n', HEADER_SEARCH_ROW_COUNT);
  const headerLine = lines[findHeaderIndex(lines.map((line) => line.split(/[,;\t|]/)))] ?? '';
  const { delimiter } = parse(headerLine).meta;

  const { data: rows, errors } = parse<string[]>(text, { delimiter, newline: '\n' });
  if (errors[0]) throw new ImportFileError('brokenQuote', (errors[0].row ?? 0) + 1);
  return { name: '', rows, headerIndex: findHeaderIndex(rows) };
}

function formatCell(value: CellValue | null): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'number' ? formatNumberCell(value) : String(value ?? '');
}

/** read-excel-file inflates large entries in a `Worker`, which Hermes lacks; stored ones it copies. */
function storeUncompressed(bytes: Uint8Array): Uint8Array {
  let unzippedByteCount = 0;
  const entries = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.xml(\.rels)?$/.test(name)) return false;
      unzippedByteCount += originalSize;
      if (unzippedByteCount > MAX_UNZIPPED_BYTES) throw new ImportFileError('tooLarge');
      return true;
    },
  });
  return zipSync(entries, { level: 0 });
}

async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return (await readXlsxFile(storeUncompressed(bytes))).map(({ sheet, data }) => {
      const rows = data.map((row) => row.map(formatCell));
      return { name: sheet, rows, headerIndex: findHeaderIndex(rows) };
    });
  } catch (error) {
    throw error instanceof ImportFileError ? error : new ImportFileError('unreadable');
  }
}

function countDataRows({ rows, headerIndex }: Sheet): number {
  return rows.filter((row, index) => index > headerIndex && !isBlankRow(row)).length;
}

/** Resolves to the sheets that have data; at least one. Rejects with ImportFileError. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  assertFileSize(bytes.length);
  const isWorkbook = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  const allSheets = isWorkbook ? await readWorkbook(bytes) : [readDelimitedText(bytes)];
  const sheets = allSheets.filter((sheet) => countDataRows(sheet) > 0);
  if (sheets.length === 0) throw new ImportFileError('empty');
  if (sheets.some((sheet) => countDataRows(sheet) > LIMITS.maxImportRowCount)) {
    throw new ImportFileError('tooManyRows');
  }
  return sheets;
}
