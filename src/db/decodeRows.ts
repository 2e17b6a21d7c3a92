import type { Column, InferColumnsDataTypes } from 'drizzle-orm';

/**
 * Turns the result of `db.select(columns).values()` into objects. Drizzle's own mapping inspects
 * each column again for every row, which takes longer than SQLite does for a wide or long result.
 */
export function decodeRows<Columns extends Record<string, Column>>(
  columns: Columns,
  valueRows: unknown[][],
): InferColumnsDataTypes<Columns>[] {
  const entries = Object.entries(columns);
  return valueRows.map((values) => {
    const row: Record<string, unknown> = {};
    entries.forEach(([key, column], index) => {
      row[key] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row as InferColumnsDataTypes<Columns>;
  });
}
