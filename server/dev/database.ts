import { userInfo } from 'node:os';
import pg from 'pg';

/** DATABASE_URL, or `relot_dev` on localhost. The user defaults to the operating system's. */
export function getDevDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgresql://localhost/relot_dev');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs a statement on the `postgres` maintenance database of the same cluster. */
export async function runMaintenanceQuery(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 15_000,
  });
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rowCount) return;
  await runMaintenanceQuery(databaseUrl, `create database ${pg.escapeIdentifier(databaseName)}`);
}
