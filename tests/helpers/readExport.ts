import { parse } from 'papaparse';

import { createDataSet, generateExport } from '@/db/exports';
import type { Db } from '@/db/localDatabase';
import type { DataSetName } from '@/domain/exportRequest';
import type { DateRange } from '@/domain/period';

export type CsvRecord = Record<string, string>;

export function parseCsv(text: string): CsvRecord[] {
  return parse<CsvRecord>(text, { header: true, skipEmptyLines: true }).data;
}

/** Exports with commas, in euros and in the test shop's zone, and parses the file again. */
export async function readExport(
  db: Db,
  name: DataSetName,
  range: DateRange,
): Promise<CsvRecord[]> {
  const options = { dialect: 'comma', fractionDigits: 2, timeZone: 'Europe/Paris' } as const;
  let text = '';
  for await (const chunk of generateExport(db, createDataSet(name, range), options)) text += chunk;
  return parseCsv(text);
}
