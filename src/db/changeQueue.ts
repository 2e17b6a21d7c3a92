import { and, eq, sql } from 'drizzle-orm';

import type { StoredChange } from '@/api/types';
import { LIMITS } from '@/constants/limits';

import { inJsonList, inList, insertRows } from './bulk';
import { LimitExceededError } from './errors';
import type { Db } from './localDatabase';
import { cachePreparedQuery } from './prepared';
import { changeRows, pendingChanges } from './schema';
import { TABLE_KEY_BY_ENTITY, TABLE_KEYS } from './syncedTables';

export interface QueuedChange extends StoredChange {
  isBulk?: boolean;
  isRefresh?: boolean;
}

/** Upper bound for the part of a push body that surrounds its changes. */
const PUSH_ENVELOPE_BYTES = 1024;

function measureChange(change: QueuedChange): number {
  const byteCount = new TextEncoder().encode(JSON.stringify(change)).length;
  if (byteCount + PUSH_ENVELOPE_BYTES > LIMITS.maxPushBytes) {
    throw new LimitExceededError('maxPushBytes', LIMITS.maxPushBytes, byteCount);
  }
  return byteCount;
}

function listNamedRows(change: QueuedChange): (typeof changeRows.$inferInsert)[] {
  const changeId = change.id;
  return [
    { changeId, tableKey: TABLE_KEY_BY_ENTITY[change.entity], rowId: change.entityId },
    ...TABLE_KEYS.flatMap((tableKey) =>
      (change.relatedRows[tableKey] ?? []).map((rowId) => ({ changeId, tableKey, rowId })),
    ),
  ];
}

/** Moves the bulk changes that share a row with one of `changeIds` into the regular order. */
const getPromoteDependenciesQuery = cachePreparedQuery((db) => {
  const dependencyIds = sql`select other.change_id from ${changeRows}
    cross join ${changeRows} as other
    where ${inJsonList(changeRows.changeId, sql.placeholder('changeIds'))}
      and other.table_key = ${changeRows.tableKey} and other.row_id = ${changeRows.rowId}`;
  return db
    .update(pendingChanges)
    .set({ isBulk: false })
    .where(and(sql`${pendingChanges.id} in (${dependencyIds})`, eq(pendingChanges.isBulk, true)))
    .prepare();
});

/** Appends `changes` in order, with a fixed number of statements. */
export async function appendChanges(db: Db, changes: QueuedChange[]): Promise<void> {
  const rows = changes.map((change) => ({ ...change, byteCount: measureChange(change) }));
  await insertRows(db, pendingChanges, rows);
  await insertRows(db, changeRows, changes.flatMap(listNamedRows));

  const regularChangeIds = changes.filter(({ isBulk }) => !isBulk).map(({ id }) => id);
  if (regularChangeIds.length === 0) return;
  await getPromoteDependenciesQuery(db).run({ changeIds: JSON.stringify(regularChangeIds) });
}

export async function deleteChanges(db: Db, changeIds: string[]): Promise<void> {
  if (changeIds.length === 0) return;
  await db.delete(changeRows).where(inList(changeRows.changeId, changeIds));
  await db.delete(pendingChanges).where(inList(pendingChanges.id, changeIds));
}
