import { mkdir, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, expect, it } from 'vitest';
import { replaceDatabaseName } from '../../../dev/database.js';
import { signUpOwner } from '../../../tests/helpers/accounts.js';
import { createBackupSettings } from '../../../tests/helpers/backups.js';
import { setUpTestServer } from '../../../tests/helpers/testServer.js';
import { backupRuns } from '../../db/schema/index.js';
import { runBackup, runDailyBackup, type BackupSettings } from './backup.js';

const server = setUpTestServer();
afterEach(() => server.db.delete(backupRuns));

const createContextAt = (instant: string) => ({
  ...server.context,
  clock: { now: () => new Date(instant) },
});

async function getStatus() {
  const owner = await signUpOwner(server);
  return (await owner.client.get('/backups/status').expect(200)).body;
}

async function runFailingBackup(instant: string, settings: BackupSettings) {
  const databaseUrl = replaceDatabaseName(server.context.databaseUrl, 'relot_test_missing');
  await expect(runBackup({ ...createContextAt(instant), databaseUrl }, settings)).rejects.toThrow(
    /^pg_dump failed with 1: .*relot_test_missing/s,
  );
}

it('writes the database and the photos as age files', async () => {
  const backupPath = await runBackup(server.context, await createBackupSettings(server));
  expect(await readdir(backupPath)).toEqual(['database.dump.age', 'photos.tar.age']);
  for (const fileName of await readdir(backupPath)) {
    expect(await readFile(join(backupPath, fileName), 'latin1')).toMatch(/^age-encryption.org\/v1/);
  }
});

it('reports no success before the first backup', async () => {
  expect(await getStatus()).toEqual({
    lastSucceededAt: null,
    lastFailedAt: null,
    retentionDays: 30,
  });
});

it('reports a failure beside the last success', async () => {
  const settings = await createBackupSettings(server);
  await runBackup(createContextAt('2027-03-01T00:05:00Z'), settings);
  await runFailingBackup('2027-03-02T00:05:00Z', settings);
  expect(await getStatus()).toMatchObject({
    lastSucceededAt: '2027-03-01T00:05:00.000Z',
    lastFailedAt: '2027-03-02T00:05:00.000Z',
  });
});

it('retries on the day of a failure, and then reports none', async () => {
  const settings = await createBackupSettings(server);
  await runFailingBackup('2027-03-02T00:05:00Z', settings);
  await runDailyBackup(createContextAt('2027-03-02T01:05:00Z'), settings);
  expect(await getStatus()).toMatchObject({
    lastSucceededAt: '2027-03-02T01:05:00.000Z',
    lastFailedAt: null,
  });
});

it('fails when the photo directory is missing', async () => {
  const settings = await createBackupSettings(server);
  const photoDirectory = join(server.photoDirectory, 'missing');
  await expect(runBackup(server.context, { ...settings, photoDirectory })).rejects.toThrow(
    'ENOENT',
  );
});

it('writes one backup per UTC day', async () => {
  const settings = await createBackupSettings(server);
  await runDailyBackup(createContextAt('2027-03-01T00:05:00Z'), settings);
  await runDailyBackup(createContextAt('2027-03-01T23:05:00Z'), settings);
  await runDailyBackup(createContextAt('2027-03-02T00:05:00Z'), settings);
  expect(await readdir(settings.backupDirectory)).toEqual([
    'relot-2027-03-01T000500Z',
    'relot-2027-03-02T000500Z',
  ]);
});

it('deletes backups older than 30 days, and nothing else', async () => {
  const settings = await createBackupSettings(server);
  for (const name of ['notes', 'relot-2027-02-28T000500Z', 'relot-2027-03-02T000500Z']) {
    await mkdir(join(settings.backupDirectory, name));
  }
  await runBackup(createContextAt('2027-03-31T00:05:00Z'), settings);
  expect(await readdir(settings.backupDirectory)).toEqual([
    'notes',
    'relot-2027-03-02T000500Z',
    'relot-2027-03-31T000500Z',
  ]);
});

it('neither adds nor deletes a file when it fails', async () => {
  const settings = await createBackupSettings(server);
  await mkdir(join(settings.backupDirectory, 'relot-2027-01-01T000500Z'));
  await runFailingBackup('2027-03-31T00:05:00Z', settings);
  expect(await readdir(settings.backupDirectory)).toEqual(['relot-2027-01-01T000500Z']);
});
