import type { Database, SAHPoolUtil, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import wasmUrl from '@sqlite.org/sqlite-wasm/sqlite3.wasm';

import type { SqlValue } from '@/platform/database';

// The package's ES module entry names its workers by bare URLs, which Metro cannot resolve.
import '../../node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js';
import type { DatabaseCommand, DatabaseReply } from './wasmDatabaseProtocol';

// A database and its journal take one slot each.
const POOL_CAPACITY = 24;

declare function sqlite3InitModule(options: { wasmBinary: ArrayBuffer }): Promise<Sqlite3Static>;

/** Resolves once this worker holds the lock, which it keeps until it terminates. */
function acquirePoolLock(): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request('sqlite-pool', () => new Promise(() => resolve()));
  });
}

async function installPool(): Promise<SAHPoolUtil> {
  const response = await fetch(wasmUrl);
  const sqlite = await sqlite3InitModule({ wasmBinary: await response.arrayBuffer() });
  // Installation fails while another tab, or the page before a reload, holds the pool's files.
  await acquirePoolLock();
  return sqlite.installOpfsSAHPoolVfs({ initialCapacity: POOL_CAPACITY });
}

const poolPromise = installPool();
const connections = new Map<string, Database>();

function getConnection(name: string): Database {
  const connection = connections.get(name);
  if (!connection) throw new Error(`database "${name}" is not open`);
  return connection;
}

async function executeCommand(command: DatabaseCommand): Promise<SqlValue[][]> {
  const pool = await poolPromise;
  const { name } = command;
  switch (command.type) {
    case 'open':
      connections.set(name, new pool.OpfsSAHPoolDb(`/${name}`));
      return [];
    case 'close':
      getConnection(name).close();
      connections.delete(name);
      return [];
    case 'delete':
      pool.unlink(`/${name}`);
      return [];
    case 'script':
      getConnection(name).exec(command.sql);
      return [];
    case 'query': {
      const bind = command.params.length > 0 ? [...command.params] : undefined;
      return getConnection(name).selectArrays(command.sql, bind) as SqlValue[][];
    }
  }
}

addEventListener('message', ({ data, ports }: MessageEvent<DatabaseCommand>) => {
  const sendReply = (reply: DatabaseReply): void => ports[0]?.postMessage(reply);
  executeCommand(data).then(
    (rows) => sendReply({ rows }),
    (error: unknown) => sendReply({ errorMessage: String(error) }),
  );
});
