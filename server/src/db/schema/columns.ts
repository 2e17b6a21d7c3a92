import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  jsonb,
  numeric,
  primaryKey,
  timestamp,
  uuid,
  type CheckBuilder,
  type ExtraConfigColumn,
  type IndexBuilder,
  type PrimaryKeyBuilder,
} from 'drizzle-orm/pg-core';

/** Epoch milliseconds of the last applied edit of each field that has been edited. */
export type FieldTimes = Partial<Record<string, number>>;

/** Column builders. They are factories because a builder belongs to one column. */
export const column = {
  instant: () => timestamp({ withTimezone: true, precision: 3 }),
  plainDate: () => date({ mode: 'string' }),
  cents: () => bigint({ mode: 'number' }),
  percentage: () => numeric({ precision: 5, scale: 2, mode: 'number' }),
  version: () => bigint({ mode: 'number' }).notNull(),
  idList: () => uuid().array().notNull().default([]),
  fieldTimes: () => jsonb().$type<FieldTimes>().notNull().default({}),
};

/** The primary key of a synced table, and the index that a pull reads. */
export function defineSyncKeys(
  table: Record<'shopId' | 'id' | 'version', ExtraConfigColumn>,
): [PrimaryKeyBuilder, IndexBuilder] {
  return [
    primaryKey({ columns: [table.shopId, table.id] }),
    index().on(table.shopId, table.version),
  ];
}

/** A partial index for finding a shop's rows by a nullable column. */
export function defineLookupIndex(
  shopId: ExtraConfigColumn,
  lookupColumn: ExtraConfigColumn,
): IndexBuilder {
  return index()
    .on(shopId, lookupColumn)
    .where(sql`${lookupColumn} is not null`);
}

/** A CHECK constraint. A change that violates it is rejected with `name` in its detail. */
export function defineCheck(name: string, condition: string): CheckBuilder {
  return check(name, sql.raw(condition));
}
