import type { PgTable } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { shops } from '../../db/schema/index.js';
import { ApiError } from '../../errors.js';
import { rejectInvalid, rejectUnknownReference } from './outcomes.js';
import { readRows, writeRows, type RowQuery, type RowWrite } from './storeStatements.js';
import { TableCache, type StoredRow } from './tableCache.js';
import { buildConditions, getTableSql } from './tableSql.js';

export type SyncedTable = PgTable & { $inferSelect: { id: string; version: number } };
export type Row<Table extends SyncedTable> = Table['$inferSelect'];
type NewRow<Table extends SyncedTable> = Omit<Table['$inferInsert'], 'shopId' | 'version'>;

/** Each field equals a value, or one of a list of values. */
export type Filter<Table extends SyncedTable> = {
  [Field in keyof Row<Table>]?: Row<Table>[Field] | readonly Row<Table>[Field][];
};

/**
 * A unit of work over the rows of one shop. It reads each row at most once and buffers writes
 * until `flush`, so that a push of many changes takes a few statements in all. Reads see the
 * buffered writes. The cache is valid because the transaction holds the lock on the shop row.
 */
export class ShopStore {
  /** The version that written rows get. */
  version = 0;
  writeCount = 0;
  private readonly caches = new Map<PgTable, TableCache>();

  constructor(
    private readonly client: pg.ClientBase,
    readonly shopId: string,
  ) {}

  /** Locks the shop row, so that the shop's versions commit in ascending order. */
  async lockShop(): Promise<Row<typeof shops>> {
    const { rows } = await this.client.query<Row<typeof shops>>({
      name: 'lock_shop',
      text: `${getTableSql(shops).select} FOR NO KEY UPDATE`,
      values: [this.shopId],
    });
    const [shop] = rows;
    if (!shop) throw new ApiError('unauthorized', `shopId ${this.shopId} does not exist`);
    this.getCache(shops).rowsById.set(shop.id, shop);
    this.version = shop.lastVersion + 1;
    return shop;
  }

  /** Reads rows of several tables in one statement, for later calls to find. */
  async preloadIds(idsByTable: Iterable<[SyncedTable, string[]]>): Promise<void> {
    const queries = [...idsByTable].flatMap(([table, ids]) => {
      const missingIds = ids.filter((id) => !this.getCache(table).rowsById.has(id));
      return missingIds.length > 0 ? { table, filter: { id: missingIds } } : [];
    });
    await this.loadRows(queries);
    for (const { table, filter } of queries) {
      const { rowsById } = this.getCache(table);
      for (const id of filter.id) rowsById.set(id, rowsById.get(id) ?? null);
    }
  }

  /** Returns the rows that exist, tombstones included. */
  async findMany<Table extends SyncedTable>(table: Table, ids: string[]): Promise<Row<Table>[]> {
    await this.preloadIds([[table, ids]]);
    return ids.flatMap((id) => this.getCache(table).rowsById.get(id) ?? []);
  }

  async find<Table extends SyncedTable>(
    table: Table,
    id: string | null | undefined,
  ): Promise<Row<Table> | undefined> {
    return id ? (await this.findMany(table, [id]))[0] : undefined;
  }

  /** Rejects the change with `unknown_reference` when the shop has no such row. */
  async get<Table extends SyncedTable>(table: Table, id: string): Promise<Row<Table>> {
    return (await this.find(table, id)) ?? rejectUnknownReference(getTableSql(table).name, id);
  }

  async findWhere<Table extends SyncedTable>(
    table: Table,
    filter: Filter<Table>,
  ): Promise<Row<Table>[]> {
    const cache = this.getCache(table);
    const filterKey = JSON.stringify(filter);
    if (!cache.loadedFilters.has(filterKey)) {
      await this.loadRows([{ table, filter }]);
      cache.loadedFilters.add(filterKey);
    }
    return cache.filterRows(filter);
  }

  /** Reads in one statement what `findWhere` would read for each of `values` by itself. */
  async preloadWhere<Table extends SyncedTable>(
    table: Table,
    field: keyof Row<Table>,
    values: string[],
  ): Promise<void> {
    if (values.length === 0) return;
    await this.loadRows([{ table, filter: { [field]: values } }]);
    const { loadedFilters } = this.getCache(table);
    for (const value of values) loadedFilters.add(JSON.stringify({ [field]: value }));
  }

  async hasRow<Table extends SyncedTable>(table: Table, filter: Filter<Table>): Promise<boolean> {
    const cache = this.getCache(table);
    if (cache.filterRows(filter).length > 0) return true;
    // The database's copy of a row with a buffered update is stale.
    const parameters: unknown[] = [this.shopId, [...cache.updatedIds]];
    const conditions = buildConditions(filter, parameters);
    const text = `${getTableSql(table).select} AND id <> ALL($2)${conditions} LIMIT 1`;
    return (await this.client.query(text, parameters)).rows.length > 0;
  }

  /** Fields that `values` leaves out get the column's default. */
  insert<Table extends SyncedTable>(table: Table, values: NewRow<Table>): Row<Table> {
    const { name, columns } = getTableSql(table);
    const cache = this.getCache(table);
    const input: Record<string, unknown> = values;
    const row: StoredRow = { id: String(input.id), version: this.version, shopId: this.shopId };
    for (const field in columns) row[field] ??= input[field] ?? columns[field]?.default ?? null;
    if (cache.rowsById.get(row.id)) rejectInvalid(`id ${row.id} already exists in ${name}`);

    cache.rowsById.set(row.id, row);
    cache.insertedIds.add(row.id);
    this.writeCount += 1;
    return row;
  }

  /** Updates a row that this store has read. Fields whose value is undefined stay as they are. */
  update<Table extends SyncedTable>(
    table: Table,
    id: string,
    values: Partial<Row<Table>>,
  ): Row<Table> {
    const cache = this.getCache(table);
    const previousRow = cache.rowsById.get(id);
    if (!previousRow) throw new Error(`id ${id} of ${getTableSql(table).name} has not been read`);
    const row: StoredRow = { ...previousRow, version: this.version };
    for (const [field, value] of Object.entries(values)) {
      if (value !== undefined) row[field] = value;
    }

    cache.rowsById.set(id, row);
    if (!cache.insertedIds.has(id)) cache.updatedIds.add(id);
    this.writeCount += 1;
    return row;
  }

  /** Sends the buffered writes, and advances the shop's counter to `version`. */
  async flush(): Promise<void> {
    const writes: RowWrite[] = [];
    for (const [table, cache] of this.caches) {
      const { insertedRows, updatedRows } = cache.takeBufferedRows();
      if (insertedRows.length > 0) writes.push({ table, isNew: true, rows: insertedRows });
      if (updatedRows.length > 0) writes.push({ table, isNew: false, rows: updatedRows });
    }
    if (writes.length > 0) await writeRows(this.client, this.shopId, this.version, writes);
  }

  /** Drops the cache and the buffered writes, to match a rollback. */
  discard(): void {
    this.caches.clear();
  }

  private getCache(table: PgTable): TableCache {
    const cache = this.caches.get(table) ?? new TableCache();
    this.caches.set(table, cache);
    return cache;
  }

  private async loadRows(queries: RowQuery[]): Promise<void> {
    if (queries.length === 0) return;
    for (const { table, rows } of await readRows(this.client, this.shopId, queries)) {
      const { rowsById } = this.getCache(table);
      for (const row of rows) if (!rowsById.has(row.id)) rowsById.set(row.id, row);
    }
  }
}
