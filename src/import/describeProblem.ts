import { LIMITS } from '@/constants/limits';
import { generateCsv, type CsvOptions } from '@/documents/csv';
import { t } from '@/i18n';

import { ImportFileError } from './readSheets';
import type { Problem } from './RowReader';
import { cleanCell, type Table } from './Table';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const FILE_LIMITS = {
  megabytes: LIMITS.maxImportBytes / BYTES_PER_MEGABYTE,
  rows: LIMITS.maxImportRowCount,
};

export function describeProblem({ cause, value, detail }: Problem): string {
  return t(`import.problems.${cause}`, { value, detail: detail ?? '', limit: Number(detail) });
}

export function describeFileError(error: unknown): string {
  const { code, rowNumber } =
    error instanceof ImportFileError ? error : new ImportFileError('unreadable');
  return t(`import.fileErrors.${code}`, { ...FILE_LIMITS, rowNumber: rowNumber ?? 0 });
}

/** Yields a CSV file of the rows left out, with their own columns, so that it can be imported. */
export function generateLeftOutCsv(
  table: Table,
  problems: readonly Problem[],
  options: CsvOptions,
): AsyncGenerator<string> {
  const descriptionsByRow = new Map<number, string[]>();
  for (const problem of problems.filter(({ isLeftOut }) => isLeftOut)) {
    const description = [problem.column, describeProblem(problem)].filter(Boolean).join(': ');
    const descriptions = descriptionsByRow.get(problem.rowNumber) ?? [];
    descriptionsByRow.set(problem.rowNumber, [...descriptions, description]);
  }

  const rows = [...table.iterateRows()].flatMap(({ rowNumber, cells }) => {
    const descriptions = descriptionsByRow.get(rowNumber);
    return descriptions
      ? [[String(rowNumber), descriptions.join(' '), ...cells.map((cell) => cleanCell(cell))]]
      : [];
  });
  const headers = [t('import.leftOutFile.row'), t('import.leftOutFile.problem'), ...table.headers];
  const columnCount = rows.reduce((count, row) => Math.max(count, row.length), headers.length);
  const columns = Array.from({ length: columnCount }, (_value, index) => ({
    header: headers[index] ?? '',
    type: 'text' as const,
  }));
  return generateCsv(columns, [rows], options);
}
