import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { millisecondsInDay } from 'date-fns/constants';
import { strToU8, zipSync } from 'fflate';

import { readSheets } from '@/import/readSheets';
import { proposeSettings, type Answers } from '@/import/settings';
import { Table } from '@/import/Table';

const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

export function readImportFixture(fileName: string): Buffer {
  return readFileSync(join(__dirname, '../fixtures/import', fileName));
}

/** Reads `content` with the proposed columns. */
export async function readTable(
  content: string | Uint8Array,
  answers: Answers = {},
): Promise<Table> {
  const sheets = await readSheets(typeof content === 'string' ? strToU8(content) : content);
  const settings = { ...proposeSettings(sheets), answers };
  return new Table(sheets[settings.sheetIndex]!, settings);
}

/** Builds a compressed .xlsx file with one sheet of at most 26 columns. */
export function buildWorkbook(rows: (string | number | Date)[][]): Uint8Array {
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((value, columnIndex) => {
      const reference = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
      if (value instanceof Date) {
        const dayCount = (value.getTime() - SERIAL_EPOCH_MS) / millisecondsInDay;
        return `<c r="${reference}" s="1"><v>${dayCount}</v></c>`;
      }
      return typeof value === 'number'
        ? `<c r="${reference}"><v>${value}</v></c>`
        : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
    });
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${RELATIONSHIP_TYPE}"><sheets><sheet name="Stock" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIP_TYPE}/worksheet" Target="worksheets/sheet1.xml"/><Relationship Id="rId2" Type="${RELATIONSHIP_TYPE}/styles" Target="styles.xml"/></Relationships>`,
    ),
    'xl/styles.xml': strToU8(
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`,
    ),
  });
}
