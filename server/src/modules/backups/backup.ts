import { mkdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { desc, eq } from 'drizzle-orm';
import { create as createTar } from 'tar';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { backupRuns } from '../../db/schema/index.js';
import { serializeError } from '../../logger.js';
import {
  DATABASE_FILE_NAME,
  deleteExpiredBackups,
  formatBackupName,
  PARTIAL_SUFFIX,
  PHOTOS_FILE_NAME,
} from './backupDirectory.js';
import { writeEncryptedFile } from './encryptedFiles.js';
import { runPostgresTool } from './postgresTools.js';

export interface BackupSettings {
  backupDirectory: string;
  photoDirectory: string;
  /** The operator's age public key. */
  recipient: string;
}

type BackupContext = Pick<AppContext, 'db' | 'databaseUrl' | 'clock'>;
type BackupRun = typeof backupRuns.$inferSelect;

// The job queue is left out: restoring it would bring back the backup's own job as running.
const PG_DUMP_ARGS = ['--format=custom', '--exclude-schema=pgboss'];

/** Returns the size in bytes. The database goes first, so that no row names a missing photo. */
async function writeBackupFiles(
  databaseUrl: string,
  { photoDirectory, recipient }: BackupSettings,
  outputDirectory: string,
): Promise<number> {
  const databasePath = join(outputDirectory, DATABASE_FILE_NAME);
  await runPostgresTool('pg_dump', { databaseUrl, args: PG_DUMP_ARGS }, ({ stdout }) =>
    writeEncryptedFile(databasePath, stdout, recipient),
  );

  const photosPath = join(outputDirectory, PHOTOS_FILE_NAME);
  const isComplete = (path: string): boolean => !path.endsWith('.tmp');
  const archive = createTar({ cwd: photoDirectory, portable: true, filter: isComplete }, ['.']);
  await writeEncryptedFile(photosPath, archive, recipient);

  return (await stat(databasePath)).size + (await stat(photosPath)).size;
}

/** Writes a backup, records the result, and returns the backup's path. */
export async function runBackup(
  { db, databaseUrl, clock }: BackupContext,
  settings: BackupSettings,
): Promise<string> {
  const startedAt = clock.now();
  const backupPath = join(settings.backupDirectory, formatBackupName(startedAt));
  const partialPath = backupPath + PARTIAL_SUFFIX;
  const recordRun = (result: Pick<BackupRun, 'status'> & Partial<BackupRun>): Promise<unknown> =>
    db.insert(backupRuns).values({ ...result, startedAt, finishedAt: clock.now() });

  try {
    await mkdir(partialPath, { recursive: true, mode: 0o700 });
    const sizeBytes = await writeBackupFiles(databaseUrl, settings, partialPath);
    await rename(partialPath, backupPath);
    await recordRun({ status: 'succeeded', sizeBytes });
  } catch (error) {
    await recordRun({ status: 'failed', errorMessage: serializeError(error).message });
    await rm(partialPath, { recursive: true, force: true });
    throw error;
  }
  // Only after a success, so that a run of failures never ends with no backup at all.
  await deleteExpiredBackups(settings.backupDirectory, startedAt);
  return backupPath;
}

export async function findLatestRun(
  db: Database,
  status?: BackupRun['status'],
): Promise<BackupRun | undefined> {
  const [run] = await db
    .select()
    .from(backupRuns)
    .where(status && eq(backupRuns.status, status))
    .orderBy(desc(backupRuns.id))
    .limit(1);
  return run;
}

/** Runs a backup unless one has succeeded on this UTC day. */
export async function runDailyBackup(
  context: BackupContext,
  settings: BackupSettings,
): Promise<void> {
  const getUtcDate = (instant?: Date): string | undefined => instant?.toISOString().slice(0, 10);
  const lastSuccess = await findLatestRun(context.db, 'succeeded');
  if (getUtcDate(lastSuccess?.startedAt) !== getUtcDate(context.clock.now())) {
    await runBackup(context, settings);
  }
}
