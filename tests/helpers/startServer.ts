import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import { Client } from 'pg';

import { spawnServer } from '../../dev/scripts/spawnServer';

export interface ServerProcess {
  apiUrl: string;
  processId: number;
  /** Resolves once the process has exited. */
  kill: (signal?: NodeJS.Signals) => Promise<void>;
}

export interface ServerStorage {
  databaseUrl: string;
  dataDirectory: string;
}

export interface TestServer extends ServerProcess, ServerStorage {
  /** Holds one text file for each sent message. */
  mailDirectory: string;
  /** Ends the process and deletes its database and files. */
  stop: () => Promise<void>;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost`);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(buildDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  await client.end();
}

/** Starts a server process on existing storage, by default on a free port. */
export async function startServerProcess(
  { databaseUrl, dataDirectory }: ServerStorage,
  port?: number,
): Promise<ServerProcess> {
  const { apiUrl, childProcess } = await spawnServer(port ?? (await getPort()), {
    DATABASE_URL: databaseUrl,
    DATA_DIRECTORY: dataDirectory,
  });
  const exit = once(childProcess, 'exit');
  return {
    apiUrl,
    processId: childProcess.pid!,
    async kill(signal) {
      childProcess.kill(signal);
      await exit;
    },
  };
}

/** Starts the real server as a process, on a free port and with a database of its own. */
export async function startServer(): Promise<TestServer> {
  const databaseName = `relot_test_${randomUUID().replaceAll('-', '')}`;
  const storage = {
    databaseUrl: buildDatabaseUrl(databaseName),
    dataDirectory: await mkdtemp(path.join(tmpdir(), 'relot-test-')),
  };
  const serverProcess = await startServerProcess(storage);
  return {
    ...serverProcess,
    ...storage,
    mailDirectory: path.join(storage.dataDirectory, 'mail'),
    async stop() {
      await serverProcess.kill();
      await dropDatabase(databaseName);
      await rm(storage.dataDirectory, { recursive: true });
    },
  };
}
