import { and, eq, sql } from 'drizzle-orm';

import type { TableKey } from '@/api/types';
import { inList } from '@/db/bulk';
import type { Db } from '@/db/localDatabase';
import { findUnsyncedRowIds } from '@/db/queries/changes';
import { deviceSettings, staleRows } from '@/db/schema';
import { SYNCED_TABLES, TABLE_KEYS } from '@/db/syncedTables';

// A repeated full pull is a mark and sweep, so the shop stays usable while it runs.

/** Invalidates the cursor and marks every synced row as stale. */
export async function beginFullPull(db: Db): Promise<void> {
  await db
    .update(deviceSettings)
    .set({ cursorGeneration: sql`${deviceSettings.cursorGeneration} + 1` });
  for (const tableKey of TABLE_KEYS) {
    await db.run(
      sql`insert or ignore into ${staleRows} select ${tableKey}, id from ${SYNCED_TABLES[tableKey]}`,
    );
  }
}

export async function hasStaleRows(db: Db, tableKey?: TableKey): Promise<boolean> {
  const condition = tableKey && eq(staleRows.tableKey, tableKey);
  return (await db.select().from(staleRows).where(condition).limit(1)).length > 0;
}

export async function unmarkStaleRows(db: Db, tableKey: TableKey, rowIds: string[]): Promise<void> {
  await db
    .delete(staleRows)
    .where(and(eq(staleRows.tableKey, tableKey), inList(staleRows.rowId, rowIds)));
}

/**
 * Deletes the rows that the server did not send. A row of an unsynced change stays marked, so that
 * a later sweep deletes it if the server still lacks it after that change.
 */
export async function sweepStaleRows(db: Db): Promise<void> {
  for (const tableKey of TABLE_KEYS) {
    const rows = await db.select().from(staleRows).where(eq(staleRows.tableKey, tableKey));
    if (rows.length === 0) continue;
    const rowIds = rows.map(({ rowId }) => rowId);
    const unsyncedIds = await findUnsyncedRowIds(db, tableKey, rowIds);
    const deletedIds = rowIds.filter((id) => !unsyncedIds.has(id));
    if (deletedIds.length === 0) continue;
    const table = SYNCED_TABLES[tableKey];
    await db.delete(table).where(inList(table.id, deletedIds));
    await unmarkStaleRows(db, tableKey, deletedIds);
  }
}
