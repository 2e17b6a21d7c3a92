import { integer, text } from 'drizzle-orm/sqlite-core';

export const booleanColumn = () => integer({ mode: 'boolean' }).notNull().default(false);

export const jsonColumn = <Value>() => text({ mode: 'json' }).$type<Value>();

export const idListColumn = () => jsonColumn<string[]>().notNull().default([]);
