import { getImportShop, previewImport } from '@/db/imports/previewImport';
import type { SyncedRows } from '@/db/syncedTables';
import { interpretTable } from '@/import/questions';
import type { Answers } from '@/import/settings';
import type { Table } from '@/import/Table';

import { readTable } from './importFiles';
import { createTestDatabase } from './testDatabase';

type Preview = Awaited<ReturnType<typeof previewImport>>;

interface FilePreview extends Omit<Preview, 'items'> {
  table: Table;
  items: Record<string, unknown>[];
  /** The row number, column and cause of each problem. */
  causes: unknown[][];
  questionIds: string[];
}

/** Previews the import of `content` into a shop that holds `rows`. */
export async function previewFile(
  content: string | Uint8Array,
  answers?: Answers,
  rows?: SyncedRows,
): Promise<FilePreview> {
  const { db } = await createTestDatabase(rows);
  const table = await readTable(content, answers);
  const result = await previewImport(db, table);
  return {
    ...result,
    table,
    items: result.items.map(({ item, categoryPath, consignorName }) => ({
      ...item,
      sku: item.sku ?? null,
      barcode: item.barcode ?? null,
      categoryPath,
      consignorName,
    })),
    causes: result.problems.map(({ rowNumber, column, cause }) => [rowNumber, column, cause]),
    questionIds: interpretTable(table, await getImportShop(db)).questions.map(({ id }) => id),
  };
}
