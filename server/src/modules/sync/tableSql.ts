import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** SQL for one table of a shop, built once from its drizzle definition. */
export interface TableSql {
  name: string;
  columns: Record<string, PgColumn>;
  /** `shop_id`, or `id` in the shops table. */
  shopColumn: string;
  /** Selects the rows of shop $1, with the field names of the table's TypeScript type. */
  select: string;
  /** Inserts the JSON array of complete rows in $1. */
  insert: string;
  /** Overwrites rows with the JSON array of complete rows in $1. */
  upsert: string;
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
  const recordType = Object.entries(columns).map(
    ([field, column]) => `"${field}" ${column.getSQLType()}`,
  );
  const assignments = fields
    .filter((field) => !keyFields.includes(field))
    .map((field) => `${getColumnName(field)} = excluded.${getColumnName(field)}`);
  const insert = `INSERT INTO ${name} (${fields.map(getColumnName).join()})
    SELECT * FROM jsonb_to_recordset($1) AS input (${recordType.join()})`;

  return {
    name,
    columns,
    shopColumn,
    select: `SELECT ${selectList.join()} FROM ${name} WHERE ${shopColumn} = $1`,
    insert,
    // Unlike UPDATE … FROM, this uses the primary key whatever the table's statistics say.
    upsert: `${insert} ON CONFLICT (${keyFields.map(getColumnName).join()})
      DO UPDATE SET ${assignments.join()}`,
  };
}

export function getTableSql(table: PgTable): TableSql {
  const tableSql = sqlByTable.get(table) ?? buildTableSql(table);
  sqlByTable.set(table, tableSql);
  return tableSql;
}
