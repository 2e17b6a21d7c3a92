import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strToU8, zipSync } from 'fflate';

import { readSheets } from '@/import/readSheets';
import { proposeSettings, type Answers } from '@/import/settings';
import { Table } from '@/import/Table';

const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export function readImportFixture(fileName: string): Buffer {
  return readFileSync(join(__dirname, '../fixtures/import', fileName));
}

/** Reads `content` with the proposed columns. */
export async function readTable(
  content: string | Uint8Array,
  answers: Answers = {},
): Promise<Table> {
  const sheets = await readSheets(typeof content === 'string' ? strToU8(content) : content);
  return new Table(sheets[0]!, { ...proposeSettings(sheets), answers });
}

/** Builds a compressed .xlsx file with one sheet of at most 26 columns. */
export function buildWorkbook(rows: (string | number)[][]): Uint8Array {
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((value, columnIndex) => {
      const reference = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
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
      `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIP_TYPE}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`,
    ),
  });
}
