export type SqlValue = string | number | null;

/** One SQLite connection. The caller serializes statements and issues BEGIN and COMMIT. */
export interface Database {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, if any, as arrays in column order. */
  query(sql: string, params?: readonly SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  /**
   * Opens or creates the database. `key` is 32 random bytes as 64 hexadecimal digits.
   * Rejects with DatabaseKeyError when the file exists and `key` does not decrypt it.
   */
  open(name: string, key: string): Promise<Database>;
  /** Deletes a closed database. A missing one is not an error. */
  delete(name: string): Promise<void>;
}

export class DatabaseKeyError extends Error {
  constructor(databaseName: string, options?: ErrorOptions) {
    super(`key does not decrypt database "${databaseName}"`, options);
    this.name = 'DatabaseKeyError';
  }
}
