export const PAGE_SIZE = 50;

export interface Page<Row, Cursor> {
  rows: Row[];
  /** Undefined on the last page. */
  nextCursor: Cursor | undefined;
}

/** Wraps the result of a keyset query that was limited to PAGE_SIZE rows. */
export function createPage<Row, Cursor>(
  rows: Row[],
  getCursor: (lastRow: Row) => Cursor,
): Page<Row, Cursor> {
  const lastRow = rows[PAGE_SIZE - 1];
  return { rows, nextCursor: lastRow === undefined ? undefined : getCursor(lastRow) };
}
