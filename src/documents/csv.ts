import { unparse } from 'papaparse';

import { formatScaledDecimal } from '@/domain/decimal';
import { createWallTimeFormatter } from '@/domain/period';

/** `comma` goes with a decimal point, and `semicolon` with a decimal comma. */
export type CsvDialect = 'comma' | 'semicolon';

/** `money` takes minor units, `time` an ISO instant, and `boolean` SQLite's 0 or 1. */
export type CsvType = 'text' | 'money' | 'number' | 'time' | 'boolean';

export interface CsvColumn {
  header: string;
  type: CsvType;
}

export type CsvRow = (string | number | null)[];

export interface CsvOptions {
  dialect: CsvDialect;
  fractionDigits: number;
  timeZone: string;
}

const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
const SEPARATORS = {
  comma: { delimiter: ',', decimalSeparator: '.' },
  semicolon: { delimiter: ';', decimalSeparator: ',' },
};

/** Also matches after apostrophes, so that removing one apostrophe always restores the text. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r\n]/;

/** Papa Parse's `escapeFormulae` would also turn negative amounts into text. */
function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

function createCellFormatters({
  dialect,
  fractionDigits,
  timeZone,
}: CsvOptions): Record<CsvType, (value: string | number) => string> {
  const { decimalSeparator } = SEPARATORS[dialect];
  const formatWallTime = createWallTimeFormatter(timeZone);
  return {
    text: (value) => escapeFormula(String(value)),
    money: (value) => formatScaledDecimal(Number(value), fractionDigits, decimalSeparator),
    number: (value) => String(value).replace('.', decimalSeparator),
    time: (value) => formatWallTime(String(value)),
    boolean: (value) => (value ? 'yes' : 'no'),
  };
}

/** Yields a CSV file as Excel reads it: the header, then one string for each chunk of rows. */
export async function* generateCsv(
  columns: readonly CsvColumn[],
  rowChunks: Iterable<CsvRow[]> | AsyncIterable<CsvRow[]>,
  options: CsvOptions,
): AsyncGenerator<string> {
  const { delimiter } = SEPARATORS[options.dialect];
  const formatters = createCellFormatters(options);
  const joinLines = (lines: string[][]): string =>
    unparse(lines, { delimiter, newline: NEWLINE }) + NEWLINE;
  const formatRow = (row: CsvRow): string[] =>
    columns.map(({ type }, index) => {
      const value = row[index] ?? null;
      return value === null ? '' : formatters[type](value);
    });

  yield BYTE_ORDER_MARK + joinLines([columns.map(({ header }) => header)]);
  for await (const rows of rowChunks) {
    if (rows.length > 0) yield joinLines(rows.map(formatRow));
  }
}
