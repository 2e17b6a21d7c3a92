import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ChangeCode, Entity, Operation, RelatedRows, TableKey } from '@/api/types';

import { booleanColumn, jsonColumn } from './columns';

/** The outgoing queue. Acknowledged changes stay for a week, to be resent after a restore. */
export const pendingChanges = sqliteTable(
  'pending_changes',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    entity: text().$type<Entity>().notNull(),
    entityId: text().notNull(),
    op: text().$type<Operation>().notNull(),
    createdAt: text().notNull(),
    status: text({ enum: ['pending', 'accepted', 'conflict', 'rejected'] })
      .notNull()
      .default('pending'),
    attempts: integer().notNull().default(0),
    /** Deferred behind all other changes. Cleared before the change is first sent. */
    isBulk: booleanColumn(),
    /** An empty update that only makes the server resend the rows. Any outcome completes it. */
    isRefresh: booleanColumn(),
    code: text().$type<ChangeCode>(),
    detail: text(),
    acknowledgedAt: text(),
    byteCount: integer().notNull(),
    relatedRows: jsonColumn<RelatedRows>().notNull(),
    payload: jsonColumn<Record<string, unknown>>().notNull(),
  },
  (table) => [
    index('pending_changes_queue').on(table.status, table.isBulk),
    index('pending_changes_acknowledged').on(table.status, table.acknowledgedAt),
  ],
);

/** Maintained by triggers, so that reading a count does not scan a long queue. */
export const changeCounts = sqliteTable('change_counts', {
  status: text().primaryKey(),
  changeCount: integer().notNull(),
});

/** The rows that each change names: its own and its `relatedRows`. */
export const changeRows = sqliteTable(
  'change_rows',
  {
    tableKey: text().$type<TableKey>().notNull(),
    rowId: text().notNull(),
    changeId: text().notNull(),
  },
  (table) => [
    index('change_rows_row').on(table.tableKey, table.rowId),
    index('change_rows_change').on(table.changeId),
  ],
);

/** The local rows that the server has not sent since the last repeated full pull began. */
export const staleRows = sqliteTable(
  'stale_rows',
  { tableKey: text().$type<TableKey>().notNull(), rowId: text().notNull() },
  (table) => [primaryKey({ columns: [table.tableKey, table.rowId] })],
);

export type PendingChange = typeof pendingChanges.$inferSelect;
