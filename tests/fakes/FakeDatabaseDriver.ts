import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import BetterSqlite3 from 'better-sqlite3';

import {
  DatabaseKeyError,
  type Database,
  type DatabaseDriver,
  type SqlValue,
} from '@/platform/database';

type Statement = BetterSqlite3.Statement<[readonly SqlValue[]], SqlValue[]>;

const WRITE_PATTERN = /^\s*(insert|update|delete|replace)\b/i;

/** Real SQLite files without encryption. The key is stored beside the file and compared. */
export class FakeDatabaseDriver implements DatabaseDriver {
  private readonly connections: BetterSqlite3.Database[] = [];
  private failurePattern: RegExp | null = null;

  constructor(private readonly directory: string) {}

  open(name: string, key: string): Promise<Database> {
    return runAsync(() => {
      const databaseDirectory = join(this.directory, name);
      const keyPath = join(databaseDirectory, 'key');
      if (existsSync(keyPath) && readFileSync(keyPath, 'utf8') !== key) {
        throw new DatabaseKeyError(name);
      }
      mkdirSync(databaseDirectory, { recursive: true });
      writeFileSync(keyPath, key);

      const connection = new BetterSqlite3(join(databaseDirectory, 'database.sqlite'));
      // better-sqlite3 enables foreign keys by default; SQLite on a phone does not.
      connection.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = OFF');
      this.connections.push(connection);
      return this.wrapConnection(connection);
    });
  }

  delete(name: string): Promise<void> {
    return runAsync(() => rmSync(join(this.directory, name), { recursive: true, force: true }));
  }

  hasDatabase(name: string): boolean {
    return existsSync(join(this.directory, name));
  }

  /** Makes the next INSERT, UPDATE or DELETE that matches `sqlPattern` fail as on a full disk. */
  failNextWrite(sqlPattern: RegExp = WRITE_PATTERN): void {
    this.failurePattern = sqlPattern;
  }

  /** Simulates process termination: open transactions roll back and later calls reject. */
  closeConnections(): void {
    for (const connection of this.connections.splice(0)) connection.close();
  }

  private wrapConnection(connection: BetterSqlite3.Database): Database {
    const statements = new Map<string, Statement>();

    const execute = (sql: string, params: readonly SqlValue[]): SqlValue[][] => {
      if (this.failurePattern?.test(sql) && WRITE_PATTERN.test(sql)) {
        this.failurePattern = null;
        throw new Error('database or disk is full');
      }
      const statement: Statement = statements.get(sql) ?? connection.prepare(sql);
      statements.set(sql, statement);
      if (statement.reader) return statement.raw().all(params);
      statement.run(params);
      return [];
    };

    return {
      executeScript: (sql) => runAsync(() => void connection.exec(sql)),
      query: (sql, params = []) => runAsync(() => execute(sql, params)),
      close: () => runAsync(() => void connection.close()),
    };
  }
}

function runAsync<Result>(operation: () => Result): Promise<Result> {
  try {
    return Promise.resolve(operation());
  } catch (error) {
    // The native addon creates errors in the realm of the first test file that loaded it.
    return Promise.reject(error instanceof Error ? error : new Error(String(error)));
  }
}
