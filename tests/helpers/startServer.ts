import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import { Client } from 'pg';

import { spawnServer } from '../../dev/scripts/spawnServer';

export interface TestServer {
  apiUrl: string;
  databaseUrl: string;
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

/** Starts the real server as a process, on a free port and with a database of its own. */
export async function startServer(): Promise<TestServer> {
  const databaseName = `relot_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = buildDatabaseUrl(databaseName);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'relot-test-'));
  const { apiUrl, childProcess } = await spawnServer(await getPort(), {
    DATABASE_URL: databaseUrl,
    DATA_DIRECTORY: dataDirectory,
  });
  const exit = once(childProcess, 'exit');
  return {
    apiUrl,
    databaseUrl,
    mailDirectory: path.join(dataDirectory, 'mail'),
    async stop() {
      childProcess.kill();
      await exit;
      await dropDatabase(databaseName);
      await rm(dataDirectory, { recursive: true });
    },
  };
}
