export type StoredRow = { id: string; version: number } & Record<string, unknown>;

/** The rows of one table that a ShopStore has read or written. */
export class TableCache {
  /** Null records that the table has no row with that id. */
  readonly rowsById = new Map<string, StoredRow | null>();
  readonly loadedFilters = new Set<string>();
  readonly insertedIds = new Set<string>();
  readonly updatedIds = new Set<string>();

  takeBufferedRows(): Record<'insertedRows' | 'updatedRows', StoredRow[]> {
    const takeRows = (ids: Set<string>): StoredRow[] => {
      const rows = [...ids].flatMap((id) => this.rowsById.get(id) ?? []);
      ids.clear();
      return rows;
    };
    return { insertedRows: takeRows(this.insertedIds), updatedRows: takeRows(this.updatedIds) };
  }

  filterRows(filter: object): StoredRow[] {
    const conditions = Object.entries<unknown>({ ...filter }).map(([field, value]) => ({
      field,
      values: [value].flat(),
    }));
    return [...this.rowsById.values()].filter(
      (row): row is StoredRow =>
        row !== null && conditions.every(({ field, values }) => values.includes(row[field])),
    );
  }
}
