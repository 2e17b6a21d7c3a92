import { randomBytes, randomUUID } from 'node:crypto';
import { readdir, readFile, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateX25519Identity } from 'age-encryption';
import { expect, it, onTestFinished } from 'vitest';
import { sendLogin, signUpOwner, type TestMember } from '../../../tests/helpers/accounts.js';
import { createBackupSettings } from '../../../tests/helpers/backups.js';
import {
  createTestDatabase,
  dropTestDatabase,
  readAllTables,
} from '../../../tests/helpers/databases.js';
import { getOutcome } from '../../../tests/helpers/problems.js';
import { buildSoldItemChanges, seedShop } from '../../../tests/helpers/shopData.js';
import { setUpTestServer, TestServer } from '../../../tests/helpers/testServer.js';
import { DAY_MS } from '../../time.js';
import { runBackup } from './backup.js';
import { restoreBackup } from './restore.js';

const server = setUpTestServer();

async function createBackup() {
  const settings = await createBackupSettings(server);
  return { identity: settings.identity, backupPath: await runBackup(server.context, settings) };
}

/** A server with the same secret, on an empty database and photo directory. */
async function startEmptyServer() {
  const target = new TestServer();
  const databaseUrl = await createTestDatabase();
  await target.start(databaseUrl, { tokenSecret: server.context.tokenSecret });
  onTestFinished(async () => {
    await target.stop();
    await dropTestDatabase(databaseUrl);
  });
  return target;
}

function restoreInto(target: TestServer, backup: { identity: string; backupPath: string }) {
  return restoreBackup(target.context, { ...backup, photoDirectory: target.photoDirectory });
}

async function startRestoredServer(backup: { identity: string; backupPath: string }) {
  const target = await startEmptyServer();
  await restoreInto(target, backup);
  return target;
}

async function registerNewDevice(target: TestServer, { email }: TestMember, claim: object = {}) {
  const { accessToken } = (await sendLogin(target, email)).body;
  const device = { id: randomUUID(), ...claim };
  return (await target.createClient(accessToken).post('/devices').send(device)).body.registerCode;
}

/** Every row, less what a backup or a restore changes by design. */
async function readComparableRows({ db }: TestServer) {
  const { backup_runs, rate_limits, shops, ...tables } = await readAllTables(db);
  const removeEpochFields = (row: string) => ({
    ...JSON.parse(row),
    sync_epoch: null,
    register_count: null,
  });
  return { ...tables, shops: shops!.map(removeEpochFields) };
}

async function readFiles(directory: string) {
  const contentByName: Record<string, string> = {};
  for (const name of await readdir(directory)) {
    contentByName[name] = await readFile(join(directory, name), 'base64');
  }
  return contentByName;
}

it('brings back every row and photo', async () => {
  const owner = await signUpOwner(server);
  await seedShop(owner);
  // Spans many of the 64 KiB chunks in which age encrypts.
  await writeFile(join(server.photoDirectory, owner.shopId, 'large.jpg'), randomBytes(1_000_000));

  const restored = await startRestoredServer(await createBackup());

  expect(await readComparableRows(restored)).toEqual(await readComparableRows(server));
  expect(await readFiles(join(restored.photoDirectory, owner.shopId))).toEqual(
    await readFiles(join(server.photoDirectory, owner.shopId)),
  );
});

it('expires the cursors', async () => {
  const owner = await signUpOwner(server);
  const { cursor } = (await owner.client.get('/sync/pull')).body;
  const restored = await startRestoredServer(await createBackup());
  const request = restored.createClient(owner.accessToken).get(`/sync/pull?since=${cursor}`);
  expect(await getOutcome(request)).toBe('410 cursor_expired');
});

it('takes a sale made after the backup, from a session refreshed since', async () => {
  const owner = await signUpOwner(server);
  const backup = await createBackup();
  const push = { deviceId: owner.deviceId, changes: buildSoldItemChanges(owner) };
  await owner.client.post('/sync/push').send(push).expect(200);
  await owner.refreshTokens();
  await owner.refreshTokens();

  const restored = await startRestoredServer(backup);
  const { refreshToken } = owner;
  const { body } = await restored.createClient().post('/auth/refresh').send({ refreshToken });
  const client = restored.createClient(body.accessToken);
  await client.post('/sync/push').send(push).expect(200);

  expect((await client.get('/sync/pull')).body.rows.sales).toMatchObject([{ totalCents: 4250 }]);
});

it('keeps the register codes issued after the backup for their devices', async () => {
  const owner = await signUpOwner(server);
  const restored = await startRestoredServer(await createBackup());
  expect(await registerNewDevice(restored, owner)).toMatch(/^C[X-Z]$/);
  expect(await registerNewDevice(restored, owner, { registerCode: 'B' })).toBe('B');
});

it('skips further when the same backup is restored a day later', async () => {
  const owner = await signUpOwner(server);
  const target = await startEmptyServer();
  target.clock.advance(DAY_MS);
  await restoreInto(target, await createBackup());
  expect(await registerNewDevice(target, owner)).toMatch(/^BG[H-J]$/);
});

it('refuses a database that has tables', async () => {
  await expect(restoreInto(server, await createBackup())).rejects.toThrow('database is not empty');
});

it('refuses a photo directory that has files', async () => {
  const target = await startEmptyServer();
  await writeFile(join(target.photoDirectory, 'photo.jpg'), '');
  await expect(restoreInto(target, await createBackup())).rejects.toThrow(/directory .* not empty/);
});

it('refuses another key', async () => {
  const backup = { ...(await createBackup()), identity: await generateX25519Identity() };
  await expect(startRestoredServer(backup)).rejects.toThrow('no identity matched');
});

it('writes nothing from a truncated backup', async () => {
  await seedShop(await signUpOwner(server));
  const backup = await createBackup();
  const dumpPath = join(backup.backupPath, 'database.dump.age');
  await truncate(dumpPath, (await stat(dumpPath)).size - 100);
  const target = await startEmptyServer();

  await expect(restoreInto(target, backup)).rejects.toThrow(
    'database.dump.age cannot be decrypted',
  );

  expect(await readAllTables(target.db)).toEqual({});
  expect(await readdir(target.photoDirectory)).toEqual([]);
});
