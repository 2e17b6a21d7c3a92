import { randomBytes } from 'node:crypto';
import {
  getDatabaseName,
  getDevDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceQuery,
} from '../../dev/database.js';
import type { Database } from '../../src/db/client.js';

/** Creates a database with a unique name, empty or as a copy of `templateUrl`. */
export async function createTestDatabase(templateUrl?: string) {
  const databaseName = `relot_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await runMaintenanceQuery(
    databaseUrl,
    `create database ${databaseName} template ${templateName}`,
  );
  return databaseUrl;
}

export async function dropTestDatabase(databaseUrl: string) {
  const databaseName = getDatabaseName(databaseUrl);
  await runMaintenanceQuery(databaseUrl, `drop database ${databaseName} with (force)`);
}

/** Returns every row of every table as text, by table name. */
export async function readAllTables(db: Database) {
  const { rows: tables } = await db.$client.query<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const rowsByTable: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await db.$client.query<{ text: string }>(
      `select to_jsonb(t)::text as text from ${name} t order by 1`,
    );
    rowsByTable[name] = rows.map(({ text }) => text);
  }
  return rowsByTable;
}
