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

function getStatementName(text: string): string {
  return createHash('sha256').update(text).digest('base64');
}

function isIdFilter(filter: object): filter is { id: string[] } {
  return 'id' in filter && Array.isArray(filter.id) && Object.keys(filter).length === 1;
}

function buildSelect({ table, filter }: RowQuery, values: unknown[]): string {
  const { select, selectFrom, shopColumn } = getTableSql(table);
  if (!isIdFilter(filter)) return select + buildConditions(filter, values);
  // One lookup per id: a generic plan for `id = ANY(…)` may scan all rows of the shop. The ids are
  // JSON because PostgreSQL plans each call anew when it can see the length of an array.
  // The subquery hides the shop's id. For a shop that is newer than the table's statistics, the
  // planner expects one row, and may then scan the shop through another index for each id.
  const placeholder = `$${values.push(JSON.stringify(filter.id))}`;
  return `SELECT match.* FROM json_array_elements_text(${placeholder}) AS input_id,
    LATERAL (${selectFrom}
      WHERE ${shopColumn} = (SELECT $1::uuid) AND id = input_id::uuid LIMIT 1) AS match`;
}

/** Runs all `queries` as one statement: a round trip costs more than an indexed lookup. */
export async function readRows(
  client: pg.ClientBase,
  shopId: string,
  queries: RowQuery[],
): Promise<{ table: PgTable; rows: StoredRow[] }[]> {
  const values: unknown[] = [shopId];
  const subqueries = queries.map(
    (query) => `(SELECT json_agg(result) FROM (${buildSelect(query, values)}) AS result)`,
  );
  const text = `SELECT ${subqueries.join()}`;
  const result = await client.query<(StoredRow[] | null)[]>({
    // The best plan for any other filter depends on the shop, so that one is not prepared.
    name: queries.every(({ filter }) => isIdFilter(filter)) ? getStatementName(text) : undefined,
    text,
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
  await client.query({ name: getStatementName(text), text, values });
}
