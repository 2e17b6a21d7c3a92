import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';

import type { SqlValue } from '@/platform/database';

import type { DatabaseCommand, DatabaseReply } from './wasmDatabaseProtocol';

// A database and its journal take one slot each.
const POOL_CAPACITY = 24;

const poolPromise = initializeSqlite({
  locateFile: () => require('@sqlite.org/sqlite-wasm/sqlite3.wasm') as string,
}).then((sqlite) => sqlite.installOpfsSAHPoolVfs({ initialCapacity: POOL_CAPACITY }));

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
    case 'query':
      return command.paramRows.flatMap((params) => {
        const bind = params.length > 0 ? [...params] : undefined;
        return getConnection(name).selectArrays(command.sql, bind) as SqlValue[][];
      });
  }
}

addEventListener('message', ({ data, ports }: MessageEvent<DatabaseCommand>) => {
  const sendReply = (reply: DatabaseReply): void => ports[0]?.postMessage(reply);
  executeCommand(data).then(
    (rows) => sendReply({ rows }),
    (error: unknown) => sendReply({ errorMessage: String(error) }),
  );
});
