import { unescapeFormula } from '@/documents/csv';

import type { ImportField } from './fields';
import { getHeaderRank, isBlankRow } from './matchColumns';
import type { Sheet } from './readSheets';
import { getHeaders, type ImportSettings } from './settings';

export interface TableRow {
  /** As a spreadsheet shows it, from 1. */
  rowNumber: number;
  cells: readonly string[];
}

const EXAMPLE_COUNT = 2;
const EXAMPLE_ROW_COUNT = 20;

/** Control characters, zero-width spaces and byte order marks. */
const INVISIBLE_PATTERN = /[^\t\n\r -~\u00a0-\uffff]|[\u200b\ufeff]/g;

export function cleanCell(cell = ''): string {
  return unescapeFormula(cell.replace(INVISIBLE_PATTERN, '').trim()).normalize('NFC');
}

/** A sheet's data rows, read by field. */
export class Table {
  readonly headers: string[];
  /** The other system's locations that have a price or quantity column. */
  readonly stores: string[];
  /** Relot's export is exact: contact details identify a consignor, and only `›` nests categories. */
  readonly isRelotExport: boolean;
  private readonly indexesByField = new Map<ImportField, number[]>();

  constructor(
    private readonly sheet: Sheet,
    readonly settings: ImportSettings,
  ) {
    const { kind, columns, answers } = settings;
    this.headers = getHeaders(sheet);
    this.isRelotExport = this.headers.includes('container_code');
    this.stores = [...new Set(columns.flatMap(({ store }) => store ?? []))];
    const selectedStore = answers.store ?? this.stores[0];
    columns.forEach(({ field, store }, index) => {
      if (field === null || (store !== undefined && store !== selectedStore)) return;
      const indexes = this.indexesByField.get(field) ?? [];
      // A store's own price takes precedence over the general one.
      this.indexesByField.set(field, store ? [index, ...indexes] : [...indexes, index]);
    });
    const getRank = (index: number): number => getHeaderRank(this.headers[index] ?? '', kind);
    this.indexesByField.get('address')?.sort((first, second) => getRank(first) - getRank(second));
  }

  /** Skips blank rows and repetitions of the header. */
  *iterateRows(): Generator<TableRow> {
    const { rows, headerIndex } = this.sheet;
    const { hasHeaderRow } = this.settings;
    for (let index = headerIndex + Number(hasHeaderRow); index < rows.length; index++) {
      const cells = rows[index]!;
      const isHeader =
        hasHeaderRow && this.headers.every((header, column) => header === cells[column]?.trim());
      if (!isHeader && !isBlankRow(cells)) yield { rowNumber: index + 1, cells };
    }
  }

  /** The non-empty values of `fields` in all rows. */
  *iterateValues(...fields: ImportField[]): Generator<string> {
    const mappedFields = fields.filter((field) => this.indexesByField.has(field));
    if (mappedFields.length === 0) return;
    for (const row of this.iterateRows()) {
      for (const field of mappedFields) {
        const text = this.getText(row, field);
        if (text !== '') yield text;
      }
    }
  }

  /** One value for each column of `field`. */
  listTexts({ cells }: TableRow, field: ImportField): string[] {
    const texts = this.indexesByField.get(field)?.map((index) => cleanCell(cells[index])) ?? [];
    const keepsWhitespace = this.isRelotExport || field === 'notes' || field === 'address';
    return keepsWhitespace ? texts : texts.map((text) => text.replace(/\s+/g, ' '));
  }

  getText(row: TableRow, field: ImportField): string {
    return this.listTexts(row, field).find((text) => text !== '') ?? '';
  }

  /** The first distinct values of a column, each on one line. */
  listExamples(columnIndex: number): string[] {
    const { rows, headerIndex } = this.sheet;
    const firstIndex = headerIndex + Number(this.settings.hasHeaderRow);
    const values = rows
      .slice(firstIndex, firstIndex + EXAMPLE_ROW_COUNT)
      .map((cells) => cleanCell(cells[columnIndex]).replace(/\s+/g, ' '));
    return [...new Set(values.filter(Boolean))].slice(0, EXAMPLE_COUNT);
  }

  getHeader(field: ImportField): string {
    return this.headers[this.indexesByField.get(field)?.[0] ?? -1] ?? '';
  }
}
