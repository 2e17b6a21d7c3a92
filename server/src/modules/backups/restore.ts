import { mkdir, readdir } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sql } from 'drizzle-orm';
import { extract as extractTar } from 'tar';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { migrateDatabase } from '../../db/migrate.js';
import { shops } from '../../db/schema/index.js';
import { MINUTE_MS } from '../../time.js';
import { DATABASE_FILE_NAME, parseBackupTime, PHOTOS_FILE_NAME } from './backupDirectory.js';
import { openEncryptedFile, verifyEncryptedFile } from './encryptedFiles.js';
import { runPostgresTool } from './postgresTools.js';

const MIN_REGISTER_CODE_SKIP = 100;
const PG_RESTORE_ARGS = ['--single-transaction', '--no-owner', '--no-privileges'];

interface RestoreOptions {
  backupPath: string;
  photoDirectory: string;
  /** The operator's age private key. */
  identity: string;
}

async function assertTargetsAreEmpty(db: Database, photoDirectory: string): Promise<void> {
  const { rowCount } = await db.execute(
    sql`select from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  if (rowCount) throw new Error(`The target database is not empty: it has ${rowCount} tables`);
  await mkdir(photoDirectory, { recursive: true });
  if ((await readdir(photoDirectory)).length > 0) {
    throw new Error(`The target photo directory ${photoDirectory} is not empty`);
  }
}

/**
 * Expires every cursor, and skips the register codes that may have been issued since the backup.
 * The skip grows with the backup's age, so that a second restore of it also passes the codes that
 * were issued after the first.
 */
async function startNewEpoch(db: Database, backupAgeMs: number): Promise<void> {
  const skipCount = MIN_REGISTER_CODE_SKIP + Math.max(0, Math.floor(backupAgeMs / MINUTE_MS));
  await db.update(shops).set({
    syncEpoch: sql`gen_random_uuid()`,
    registerCount: sql`${shops.registerCount} + ${skipCount}`,
  });
}

export async function restoreBackup(
  { db, databaseUrl, clock }: Pick<AppContext, 'db' | 'databaseUrl' | 'clock'>,
  { backupPath, photoDirectory, identity }: RestoreOptions,
): Promise<void> {
  const backupTime = parseBackupTime(basename(resolve(backupPath)));
  if (!backupTime) throw new Error(`${backupPath} is not named like relot-2027-01-10T000500Z`);
  await assertTargetsAreEmpty(db, photoDirectory);

  // An incorrect key or a damaged file must fail before anything is written.
  const databasePath = join(backupPath, DATABASE_FILE_NAME);
  const photosPath = join(backupPath, PHOTOS_FILE_NAME);
  await verifyEncryptedFile(databasePath, identity);
  await verifyEncryptedFile(photosPath, identity);

  const extractor = extractTar({ cwd: photoDirectory, strict: true, preserveOwner: false });
  await pipeline(await openEncryptedFile(photosPath, identity), extractor);
  const dump = await openEncryptedFile(databasePath, identity);
  await runPostgresTool('pg_restore', { databaseUrl, args: PG_RESTORE_ARGS }, ({ stdin }) =>
    pipeline(dump, stdin),
  );
  await migrateDatabase(db);
  await startNewEpoch(db, clock.now().getTime() - backupTime.getTime());
}
