import { getTableColumns, getTableName, is } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { PgTimestamp, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';

/** SQL for one table of a shop, built once from its drizzle definition. */
export interface TableSql {
  name: string;
  columns: Record<string, PgColumn>;
  instantFields: string[];
  /** `shop_id`, or `id` in the shops table. */
  shopColumn: string;
  /** A SELECT without conditions, with the field names of the table's TypeScript type. */
  selectFrom: string;
  /** `selectFrom` for the rows of shop $1. */
  select: string;
  /** Inserts the complete rows of a JSON array, which `placeholder` stands for. */
  buildInsert: (placeholder: string) => string;
  /** Like `buildInsert`, for rows that exist. */
  buildUpsert: (placeholder: string) => string;
}

const sqlByTable = new Map<PgTable, TableSql>();

export function getColumnName(fieldName: string): string {
  return `"${toSnakeCase(fieldName)}"`;
}

function buildTableSql(table: PgTable): TableSql {
  const name = getTableName(table);
  const columns = getTableColumns(table);
  const keyFields = 'shopId' in columns ? ['shopId', 'id'] : ['id'];
  const shopColumn = 'shopId' in columns ? 'shop_id' : 'id';
  const fields = Object.keys(columns);

  const selectList = fields.map((field) => `${getColumnName(field)} AS "${field}"`);
  const selectFrom = `SELECT ${selectList.join()} FROM ${name}`;
  const recordType = Object.entries(columns).map(
    ([field, column]) => `"${field}" ${column.getSQLType()}`,
  );
  const assignments = fields
    .filter((field) => !keyFields.includes(field))
    .map((field) => `${getColumnName(field)} = excluded.${getColumnName(field)}`);
  const insertClause = `INSERT INTO ${name} (${fields.map(getColumnName).join()})`;
  const aliasClause = `AS input (${recordType.join()})`;
  // Unlike UPDATE … FROM, an upsert uses the primary key whatever the table's statistics say.
  const conflictClause = `ON CONFLICT (${keyFields.map(getColumnName).join()})
    DO UPDATE SET ${assignments.join()}`;
  const buildInsert = (placeholder: string): string =>
    `${insertClause} SELECT * FROM jsonb_to_recordset(${placeholder}) ${aliasClause}`;

  return {
    name,
    columns,
    instantFields: fields.filter((field) => is(columns[field], PgTimestamp)),
    shopColumn,
    selectFrom,
    select: `${selectFrom} WHERE ${shopColumn} = $1`,
    buildInsert,
    buildUpsert: (placeholder) => `${buildInsert(placeholder)} ${conflictClause}`,
  };
}

export function getTableSql(table: PgTable): TableSql {
  const tableSql = sqlByTable.get(table) ?? buildTableSql(table);
  sqlByTable.set(table, tableSql);
  return tableSql;
}

/** Appends the filter's values to `parameters`, and returns the SQL that refers to them. */
export function buildConditions(filter: object, parameters: unknown[]): string {
  return Object.entries<unknown>({ ...filter })
    .map(([field, value]) => {
      if (value === null) return ` AND ${getColumnName(field)} IS NULL`;
      const placeholder = `$${parameters.push(value)}`;
      const operand = Array.isArray(value) ? `ANY(${placeholder})` : placeholder;
      return ` AND ${getColumnName(field)} = ${operand}`;
    })
    .join('');
}
