import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Database, SqlValue } from '@/platform/database';

/** A drizzle instance. Queries and mutations take one, so they also run in a transaction. */
export type Db = SqliteRemoteDatabase;

/** SQL names of the tables that a transaction wrote to. */
export interface Commit {
  changedTableNames: Set<string>;
  insertedTableNames: Set<string>;
}

export interface LocalDatabase {
  /** For reads outside a transaction. Using it inside `runTransaction` deadlocks. */
  db: Db;
  /** Runs `work` exclusively and resolves once its writes are durable. */
  runTransaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Returns the unsubscribe function. */
  onCommit(listener: (commit: Commit) => void): () => void;
  /** Copies the WAL into the database file, between two transactions. */
  checkpoint(): Promise<void>;
  close(): Promise<void>;
}

// Values are always bound, so user text never reaches this pattern.
const WRITE_TARGET_PATTERN = /\b(insert(?: or \w+)? into|update|delete from) "(\w+)"/gi;

function createDb(execute: (sql: string, params: SqlValue[]) => Promise<SqlValue[][]>): Db {
  return drizzle(
    async (sql, params: SqlValue[], method) => {
      const rows = await execute(sql, params);
      // For `get`, drizzle expects the row itself, and undefined when there is none.
      return { rows: method === 'get' ? rows[0]! : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

function recordWrites(commit: Commit, sql: string): void {
  for (const [, verb = '', tableName = ''] of sql.matchAll(WRITE_TARGET_PATTERN)) {
    commit.changedTableNames.add(tableName);
    if (/^insert/i.test(verb)) commit.insertedTableNames.add(tableName);
  }
}

export async function runInTransaction<Result>(
  connection: Database,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('begin immediate');
  try {
    const result = await work();
    await connection.executeScript('commit');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.executeScript('rollback').catch(() => undefined);
    throw error;
  }
}

/** Serializes all access to `connection`, so that no statement joins another's transaction. */
export function createLocalDatabase(connection: Database): LocalDatabase {
  const mutex = new Mutex();
  const listeners = new Set<(commit: Commit) => void>();
  let activeCommit: Commit | null = null;
  let closing: Promise<void> | undefined;

  const transactionDb = createDb((sql, params) => {
    if (!activeCommit) throw new Error(`statement issued after its transaction ended: ${sql}`);
    recordWrites(activeCommit, sql);
    return connection.query(sql, params);
  });

  return {
    db: createDb((sql, params) => mutex.runExclusive(() => connection.query(sql, params))),

    async runTransaction(work) {
      const commit: Commit = { changedTableNames: new Set(), insertedTableNames: new Set() };
      const result = await mutex.runExclusive(() =>
        runInTransaction(connection, async () => {
          activeCommit = commit;
          try {
            return await work(transactionDb);
          } finally {
            activeCommit = null;
          }
        }),
      );
      for (const listener of listeners) listener(commit);
      return result;
    },

    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    checkpoint: () =>
      mutex.runExclusive(() => connection.executeScript('pragma wal_checkpoint(passive)')),

    close() {
      closing ??= mutex.runExclusive(() => connection.close());
      return closing;
    },
  };
}
