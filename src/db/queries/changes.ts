import { and, desc, eq, inArray, lt, type SQL, sql } from 'drizzle-orm';

import type { TableKey } from '@/api/types';

import { inList } from '../bulk';
import type { Db } from '../localDatabase';
import { changeCounts, changeRows, pendingChanges, type PendingChange } from '../schema';
import { createPage, PAGE_SIZE, type Page } from './page';

export interface ChangeCounts {
  pendingChangeCount: number;
  rejectedChangeCount: number;
  /** Conflicts that the member has not dismissed. */
  conflictCount: number;
}

export async function countChanges(db: Db): Promise<ChangeCounts> {
  const rows = await db.select().from(changeCounts);
  const getCount = (status: PendingChange['status']): number =>
    rows.find((row) => row.status === status)?.changeCount ?? 0;
  return {
    pendingChangeCount: getCount('pending'),
    rejectedChangeCount: getCount('rejected'),
    conflictCount: getCount('conflict'),
  };
}

/** Lists the changes with `status`, newest first. */
export async function listChanges(
  db: Db,
  status: PendingChange['status'],
  beforeSequence?: number,
): Promise<Page<PendingChange, number>> {
  const rows = await db
    .select()
    .from(pendingChanges)
    .where(
      and(
        eq(pendingChanges.status, status),
        beforeSequence === undefined ? undefined : lt(pendingChanges.sequence, beforeSequence),
      ),
    )
    .orderBy(desc(pendingChanges.sequence))
    .limit(PAGE_SIZE);
  return createPage(rows, (row) => row.sequence);
}

/** Matches the changes that name one of the rows. */
export function namesRows(tableKey: TableKey, rowIds: readonly string[]): SQL {
  return sql`${pendingChanges.id} in (select ${changeRows.changeId} from ${changeRows}
    where ${changeRows.tableKey} = ${tableKey} and ${inList(changeRows.rowId, rowIds)})`;
}

/** Returns those of `rowIds` that a pending or rejected change names. */
export async function findUnsyncedRowIds(
  db: Db,
  tableKey: TableKey,
  rowIds: readonly string[],
): Promise<Set<string>> {
  // CROSS JOIN fixes the join order, so the cost follows rowIds and not the queue's length.
  const rows = await db
    .select({ rowId: changeRows.rowId })
    .from(changeRows)
    .crossJoin(pendingChanges)
    .where(
      and(
        eq(changeRows.tableKey, tableKey),
        inList(changeRows.rowId, rowIds),
        eq(pendingChanges.id, changeRows.changeId),
        inArray(pendingChanges.status, ['pending', 'rejected']),
      ),
    );
  return new Set(rows.map(({ rowId }) => rowId));
}
