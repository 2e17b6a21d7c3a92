import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { stopProcess, waitForOutput } from '../tests/helpers/childProcess.js';
import { createTestDatabase, dropTestDatabase } from '../tests/helpers/databases.js';
import { createTemporaryDirectory } from '../tests/helpers/temporaryDirectory.js';

async function spawnDevServer(databaseUrl: string) {
  const variables = { DATABASE_URL: databaseUrl, DATA_DIRECTORY: await createTemporaryDirectory() };
  const env = { ...process.env, ...variables, PORT: '0' };
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], { env });
  onTestFinished(async () => void (await stopProcess(child)));
  return child;
}

it('creates a missing database and serves the browser preview', async () => {
  const databaseUrl = await createTestDatabase();
  await dropTestDatabase(databaseUrl);
  onTestFinished(() => dropTestDatabase(databaseUrl));

  const url = await waitForOutput(await spawnDevServer(databaseUrl), /listening on (\S+)\n/);

  const { status, headers } = await supertest(url).get('/health');
  expect([status, headers['access-control-allow-origin']]).toEqual([200, '*']);
});

it('names DATABASE_URL in one sentence when PostgreSQL does not answer', async () => {
  const closingServer = createServer((socket) => socket.destroy());
  await once(closingServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void closingServer.close());
  const { port } = closingServer.address() as AddressInfo;

  const child = await spawnDevServer(`postgresql://127.0.0.1:${port}/relot_dev`);

  expect(await waitForOutput(child, /^(.+)\n/)).toMatch(
    /^Cannot reach PostgreSQL \(.+\): start it, or set DATABASE_URL to its address\.$/,
  );
});
