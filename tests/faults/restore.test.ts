import { execFile } from 'node:child_process';
import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { Client } from 'pg';

import { createItem } from '@/db/mutations/items';

import { assertEqualsServer } from '../helpers/assertEqualsServer';
import { onTestFinished } from '../helpers/cleanup';
import { startServer, startServerProcess, type TestServer } from '../helpers/startServer';
import { addDevice, createStockedShop, listSaleNumbers, sellItem } from './fixtures';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

async function runOperatorCommand(server: TestServer, args: string[], recipient = '') {
  const env = {
    ...process.env,
    DATABASE_URL: server.databaseUrl,
    PHOTO_DIRECTORY: path.join(server.dataDirectory, 'photos'),
    BACKUP_DIRECTORY: path.join(server.dataDirectory, 'backups'),
    BACKUP_AGE_RECIPIENT: recipient,
  };
  const nodeArgs = ['--import', 'tsx', 'src/cli.ts', ...args];
  const options = { cwd: SERVER_DIRECTORY, env };
  return (await promisify(execFile)(process.execPath, nodeArgs, options)).stdout;
}

/** Resolves to the arguments of the restore command. */
async function createBackup(server: TestServer) {
  const keyPair = await runOperatorCommand(server, ['generate-backup-key']);
  const identityPath = path.join(server.dataDirectory, 'identity.txt');
  await writeFile(identityPath, keyPair);
  await runOperatorCommand(server, ['backup'], /age1\S+/.exec(keyPair)![0]);
  const backupDirectory = path.join(server.dataDirectory, 'backups');
  const [backupName] = await readdir(backupDirectory);
  return [path.join(backupDirectory, backupName!), identityPath];
}

async function destroyServerData(server: TestServer) {
  await server.kill('SIGKILL');
  const postgres = new Client(server.databaseUrl);
  await postgres.connect();
  await postgres.query('drop schema public, drizzle cascade; create schema public');
  await postgres.end();
  await rm(path.join(server.dataDirectory, 'photos'), { recursive: true });
}

it('has every sale of two devices once after a restore from an earlier backup', async () => {
  const server = await startServer();
  onTestFinished(() => server.stop());
  const { device: first, credentials, itemIds } = await createStockedShop(server.apiUrl);
  await sellItem(first, itemIds[0]);
  await first.sync();
  const restoreArgs = await createBackup(server);

  // The backup has neither this device, nor its session, nor the new item that it sells.
  const second = await addDevice(server.apiUrl, credentials);
  const newItem = await first.mutate(createItem, { title: 'Belt', priceCents: 900 });
  await sellItem(first, itemIds[1]);
  await first.sync();
  await second.sync();
  await sellItem(second, newItem.id);
  await second.sync();

  await destroyServerData(server);
  await sellItem(second, itemIds[2]);
  await runOperatorCommand(server, ['restore', ...restoreArgs]);
  const restored = await startServerProcess(server, Number(new URL(server.apiUrl).port));
  onTestFinished(() => restored.kill());

  await second.session.syncNow();
  expect(second.auth.getState().signOutReason).toBe('session_expired');
  await second.logIn(credentials);
  for (const device of [second, first, second]) await device.sync();

  for (const device of [first, second]) {
    expect(await listSaleNumbers(device)).toEqual(['A-000001', 'A-000002', 'B-000001', 'B-000002']);
    expect(await device.listRows('saleLines')).toMatchObject(
      Array(4).fill({ conflictStatus: null }),
    );
    expect(await device.listRows('items')).toMatchObject(Array(4).fill({ status: 'sold' }));
    await assertEqualsServer(device);
  }
});
