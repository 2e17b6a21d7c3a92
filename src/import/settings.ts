import type { ImportField, ImportKind } from './fields';
import { countKnownHeaders, detectKind, matchColumns, type Column } from './matchColumns';
import type { Sheet } from './readSheets';

export type QuestionId =
  | 'store'
  | 'decimalSeparator'
  | 'currencySign'
  | 'dateOrder'
  | 'percentScale'
  | 'split'
  | 'vendor'
  | 'unknownLocations'
  | 'location';

export type Answers = Partial<Record<QuestionId, string>>;

/** With the file, this determines the whole import, so an interrupted one can be repeated. */
export interface ImportSettings {
  sheetIndex: number;
  kind: ImportKind;
  hasHeaderRow: boolean;
  columns: Column[];
  answers: Answers;
}

const NAME_FIELDS: Record<ImportKind, ImportField[]> = {
  items: ['title'],
  consignors: ['name', 'firstName', 'lastName'],
};

export function getHeaders({ rows, headerIndex }: Sheet): string[] {
  return (rows[headerIndex] ?? []).map((header) => header.trim());
}

export function hasKnownHeaders(sheet: Sheet, kind: ImportKind): boolean {
  return countKnownHeaders(getHeaders(sheet), kind) > 0;
}

/** Skips a leading sheet of instructions or totals. */
function findDefaultSheetIndex(sheets: readonly Sheet[]): number {
  const index = sheets.findIndex((sheet) => {
    const headers = getHeaders(sheet);
    return countKnownHeaders(headers, detectKind(headers)) > 1;
  });
  return Math.max(index, 0);
}

export function proposeSettings(
  sheets: readonly Sheet[],
  {
    sheetIndex = findDefaultSheetIndex(sheets),
    kind,
  }: { sheetIndex?: number; kind?: ImportKind } = {},
): ImportSettings {
  const headers = getHeaders(sheets[sheetIndex]!);
  const proposedKind = kind ?? detectKind(headers);
  const columns = matchColumns(headers, proposedKind);
  return { sheetIndex, kind: proposedKind, hasHeaderRow: true, columns, answers: {} };
}

export function hasNameColumn({ kind, columns }: ImportSettings): boolean {
  return columns.some(({ field }) => field !== null && NAME_FIELDS[kind].includes(field));
}
