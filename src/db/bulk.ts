import { getTableColumns, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { memoize } from '@/domain/memoize';

import type { Db } from './localDatabase';

// Each statement is a native call, so a list is bound as one JSON parameter whatever its length.

/** Like drizzle's `inArray`, without SQLite's limit on the number of parameters. */
export function inList(column: Column, values: readonly string[]): SQL {
  return inJsonList(column, JSON.stringify(values));
}

/** `inList` for a JSON array, or for a prepared query's placeholder of one. */
export function inJsonList(column: Column, json: string | Placeholder): SQL {
  return sql`${column} in (select value from json_each(${json}))`;
}

const quoteColumnName = memoize((key: string) => `"${toSnakeCase(key)}"`);

function listColumnNames(table: SQLiteTable): string[] {
  return Object.keys(getTableColumns(table)).map((key) => quoteColumnName(key));
}

function buildInsert(table: SQLiteTable, rows: readonly Record<string, unknown>[]): SQL {
  const columns = Object.entries(getTableColumns(table));
  const valueRows = rows.map((row) =>
    columns.map(([key, column]) => {
      const value: unknown = row[key] === undefined ? column.default : row[key];
      return value === undefined || value === null ? null : column.mapToDriverValue(value);
    }),
  );
  const names = sql.raw(listColumnNames(table).join(', '));
  const values = sql.raw(columns.map((_column, index) => `fields ->> ${index}`).join(', '));
  // JSONB is parsed once per row. OFFSET stops SQLite from inlining `jsonb` into every column.
  const source = sql`select jsonb(value) as fields
    from json_each(${JSON.stringify(valueRows)}) limit -1 offset 0`;
  // Without WHERE, SQLite parses a following ON CONFLICT as a join constraint.
  return sql`insert into ${table} (${names}) select ${values} from (${source}) where true`;
}

/** Inserts `rows` in order, with one statement. */
export async function insertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  if (rows.length > 0) await db.run(buildInsert(table, rows));
}

/** Inserts or overwrites `rows` by `id`, with one statement. Existing rows keep their rowid. */
export async function upsertRows<Table extends SQLiteTable & { id: Column }>(
  db: Db,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  const assignments = listColumnNames(table)
    .filter((name) => name !== '"id"')
    .map((name) => `${name} = excluded.${name}`);
  await db.run(
    sql`${buildInsert(table, rows)} on conflict (id) do update set ${sql.raw(assignments.join(', '))}`,
  );
}
