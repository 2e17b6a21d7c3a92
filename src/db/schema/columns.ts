import type { $Type, HasDefault, NotNull } from 'drizzle-orm';
import {
  integer,
  text,
  type SQLiteBooleanBuilderInitial,
  type SQLiteTextJsonBuilderInitial,
} from 'drizzle-orm/sqlite-core';

type JsonColumn<Value> = $Type<SQLiteTextJsonBuilderInitial<''>, Value>;

export function booleanColumn(): HasDefault<NotNull<SQLiteBooleanBuilderInitial<''>>> {
  return integer({ mode: 'boolean' }).notNull().default(false);
}

export function jsonColumn<Value>(): JsonColumn<Value> {
  return text({ mode: 'json' }).$type<Value>();
}

export function idListColumn(): HasDefault<NotNull<JsonColumn<string[]>>> {
  return jsonColumn<string[]>().notNull().default([]);
}
