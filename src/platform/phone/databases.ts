import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { DatabaseKeyError, type Database, type DatabaseDriver, type SqlValue } from '../database';
import { runAsync } from './runAsync';
import { StatementCache } from './StatementCache';

const KEY_PATTERN = /^[0-9a-f]{64}$/i;

// One directory per database, because deleteDatabaseAsync leaves the WAL file behind.
function getDatabaseDirectory(name: string): Directory {
  return new Directory(Paths.document, 'databases', name);
}

async function unlockDatabase(
  connection: SQLiteDatabase,
  name: string,
  key: string,
): Promise<void> {
  // The key must precede every other statement. The x'…' form skips key derivation.
  await connection.execAsync(`PRAGMA key = "x'${key}'"`);
  // Plain SQLite ignores PRAGMA key and would store the data unencrypted.
  if (!(await connection.getFirstAsync('PRAGMA cipher_version'))) {
    throw new Error('expo-sqlite was built without SQLCipher; use a development or release build');
  }
  try {
    await connection.execAsync('SELECT count(*) FROM sqlite_master');
  } catch (error) {
    const isKeyMismatch = String(error).includes('file is not a database');
    throw isKeyMismatch ? new DatabaseKeyError(name, { cause: error }) : error;
  }
}

function wrapConnection(connection: SQLiteDatabase): Database {
  const statements = new StatementCache(connection);

  const query: Database['query'] = (sql, params = []) =>
    statements.runStatement(sql, async (statement) => {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
        ...params,
      ]);
      return result.getAllAsync();
    });

  return {
    executeScript: (sql) => connection.execAsync(sql),
    query,
    async close() {
      await statements.finalizeAll();
      await connection.closeAsync();
    },
  };
}

export const databases: DatabaseDriver = {
  async open(name, key) {
    if (!KEY_PATTERN.test(key)) throw new Error('key must consist of 64 hexadecimal digits');
    const directory = getDatabaseDirectory(name);
    directory.create({ intermediates: true, idempotent: true });
    const connection = await openDatabaseAsync(
      'database.sqlite',
      // Automatic finalization includes FTS5's internal statements, which FTS5 then frees again.
      { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
      directory.uri,
    );
    try {
      await unlockDatabase(connection, name, key);
      // FULL makes a committed sale survive a power loss, which NORMAL does not in WAL mode.
      await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
      // Up to 16 MB, not 2 MB: SQLCipher decrypts a page again each time the cache has dropped it.
      await connection.execAsync('PRAGMA cache_size = -16000');
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
    return wrapConnection(connection);
  },

  delete: (name) =>
    runAsync(() => {
      const directory = getDatabaseDirectory(name);
      if (directory.exists) directory.delete();
    }),
};
