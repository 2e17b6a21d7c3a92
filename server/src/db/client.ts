import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export const POOL_SIZE = 10;
/** Bounds the prepared statements that a busy connection accumulates. */
const CONNECTION_LIFETIME_SECONDS = 1800;
export const CONNECTION_TIMEOUT_MS = 15_000;

/** Makes statements that bypass drizzle return the same JavaScript types as its columns do. */
function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  parsers.setTypeParser(pg.types.builtins.NUMERIC, Number);
  parsers.setTypeParser(pg.types.builtins.DATE, String);
  return parsers;
}

export function createDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // An 'error' event without a listener ends the process. The pool discards a broken connection,
  // and the statement that was using it rejects, so the event itself needs no handling.
  const ignoreError = (): void => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Runs a transaction on a bare connection, for prepared statements that drizzle cannot express. */
export async function runClientTransaction<Result>(
  db: Database,
  mode: 'READ WRITE' | 'ISOLATION LEVEL REPEATABLE READ READ ONLY',
  run: (client: pg.ClientBase) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    await client.query(`BEGIN ${mode}`);
    const result = await run(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails only on a broken connection, which has already aborted the transaction.
    await client.query('ROLLBACK').catch(() => undefined);
    throw error;
  } finally {
    client.release();
  }
}
