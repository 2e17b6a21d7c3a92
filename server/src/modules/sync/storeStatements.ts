import { createHash } from 'node:crypto';
import type { PgTable } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { shops } from '../../db/schema/index.js';
import type { StoredRow } from './tableCache.js';
import { buildConditions, getTableSql } from './tableSql.js';

export interface RowQuery {
  table: PgTable;
  filter: object;
}

export interface RowWrite {
  table: PgTable;
  isNew: boolean;
  rows: StoredRow[];
}

/** Runs all `queries` as one statement: a round trip costs more than an indexed lookup. */
export async function readRows(
  client: pg.ClientBase,
  shopId: string,
  queries: RowQuery[],
): Promise<{ table: PgTable; rows: StoredRow[] }[]> {
  const values: unknown[] = [shopId];
  const subqueries = queries.map(({ table, filter }) => {
    const select = getTableSql(table).select + buildConditions(filter, values);
    return `(SELECT json_agg(result) FROM (${select}) AS result)`;
  });
  const result = await client.query<(StoredRow[] | null)[]>({
    text: `SELECT ${subqueries.join()}`,
    values,
    rowMode: 'array',
  });

  return queries.map(({ table }, queryIndex) => {
    const rows = result.rows[0]?.[queryIndex] ?? [];
    for (const field of getTableSql(table).instantFields) {
      for (const row of rows) if (typeof row[field] === 'string') row[field] = new Date(row[field]);
    }
    return { table, rows };
  });
}

/** Runs all `writes` as one prepared statement, which also sets the shop's `lastVersion`. */
export async function writeRows(
  client: pg.ClientBase,
  shopId: string,
  lastVersion: number,
  writes: RowWrite[],
): Promise<void> {
  const values: unknown[] = [];
  const addParameter = (value: unknown): string => `$${values.push(value)}`;

  const statements = writes.map(({ table, isNew, rows }) => {
    const { buildInsert, buildUpsert } = getTableSql(table);
    const finalRows = table === shops ? rows.map((row) => ({ ...row, lastVersion })) : rows;
    return (isNew ? buildInsert : buildUpsert)(addParameter(JSON.stringify(finalRows)));
  });
  // One statement cannot update a row twice, so an edited shop row carries the counter itself.
  if (!writes.some(({ table }) => table === shops)) {
    statements.push(
      `UPDATE shops SET last_version = ${addParameter(lastVersion)} WHERE id = ${addParameter(shopId)}`,
    );
  }

  const text = `WITH ${statements.map((sql, index) => `write_${index} AS (${sql})`).join()} SELECT`;
  await client.query({ name: createHash('sha256').update(text).digest('base64'), text, values });
}
