import type { PgTable } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { shops } from '../../db/schema/index.js';
import { ApiError } from '../../errors.js';
import { rejectInvalid, rejectUnknownReference } from './outcomes.js';
import { getColumnName, getTableSql } from './tableSql.js';

export type SyncedTable = PgTable & { $inferSelect: { id: string; version: number } };
export type Row<Table extends SyncedTable> = Table['$inferSelect'];
type NewRow<Table extends SyncedTable> = Omit<Table['$inferInsert'], 'shopId' | 'version'>;

/** Each field equals a value, or one of a list of values. */
export type Filter<Table extends SyncedTable> = {
  [Field in keyof Row<Table>]?: Row<Table>[Field] | readonly Row<Table>[Field][];
};

type StoredRow = { id: string; version: number } & Record<string, unknown>;

class TableCache {
  /** Null records that the table has no row with that id. */
  readonly rowsById = new Map<string, StoredRow | null>();
  readonly loadedFilters = new Set<string>();
  readonly insertedIds = new Set<string>();
  readonly updatedIds = new Set<string>();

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

/** Appends the filter's values to `parameters`, and returns the SQL that refers to them. */
function buildConditions(filter: object, parameters: unknown[]): string {
  return Object.entries<unknown>({ ...filter })
    .map(([field, value]) => {
      if (value === null) return ` AND ${getColumnName(field)} IS NULL`;
      const placeholder = `$${parameters.push(value)}`;
      const operand = Array.isArray(value) ? `ANY(${placeholder})` : placeholder;
      return ` AND ${getColumnName(field)} = ${operand}`;
    })
    .join('');
}

/**
 * A unit of work over the rows of one shop. It reads each row at most once and buffers writes
 * until `flush`, so that a push of many changes takes a few statements per table. Reads see the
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

  /** Returns the rows that exist, tombstones included. */
  async findMany<Table extends SyncedTable>(table: Table, ids: string[]): Promise<Row<Table>[]> {
    const { rowsById } = this.getCache(table);
    const missingIds = ids.filter((id) => !rowsById.has(id));
    if (missingIds.length > 0) {
      await this.loadRows(table, { id: missingIds });
      for (const id of missingIds) rowsById.set(id, rowsById.get(id) ?? null);
    }
    return ids.flatMap((id) => rowsById.get(id) ?? []);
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
      await this.loadRows(table, filter);
      cache.loadedFilters.add(filterKey);
    }
    return cache.filterRows(filter);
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

  async flush(): Promise<void> {
    for (const table of this.caches.keys()) {
      const { insertedIds, updatedIds } = this.getCache(table);
      await this.writeRows(table, 'insert', insertedIds);
      await this.writeRows(table, 'upsert', updatedIds);
    }
  }

  /** Advances the shop's counter, unless nothing was written. */
  async saveLastVersion(lastVersion: number): Promise<void> {
    if (this.writeCount === 0) return;
    await this.client.query({
      name: 'save_last_version',
      text: 'UPDATE shops SET last_version = $2 WHERE id = $1',
      values: [this.shopId, lastVersion],
    });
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

  private async loadRows(table: PgTable, filter: object): Promise<void> {
    const parameters: unknown[] = [this.shopId];
    const text = getTableSql(table).select + buildConditions(filter, parameters);
    const { rows } = await this.client.query<StoredRow>(text, parameters);
    const { rowsById } = this.getCache(table);
    for (const row of rows) if (!rowsById.has(row.id)) rowsById.set(row.id, row);
  }

  private async writeRows(
    table: PgTable,
    statement: 'insert' | 'upsert',
    ids: Set<string>,
  ): Promise<void> {
    if (ids.size === 0) return;
    const tableSql = getTableSql(table);
    const { rowsById } = this.getCache(table);
    await this.client.query({
      name: `${statement}_${tableSql.name}`,
      text: tableSql[statement],
      values: [JSON.stringify([...ids].map((id) => rowsById.get(id)))],
    });
    ids.clear();
  }
}
