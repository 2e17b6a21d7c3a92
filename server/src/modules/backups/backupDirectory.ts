import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { addMilliseconds, DAY_MS } from '../../time.js';

export const BACKUP_RETENTION_DAYS = 30;
export const DATABASE_FILE_NAME = 'database.dump.age';
export const PHOTOS_FILE_NAME = 'photos.tar.age';
export const PARTIAL_SUFFIX = '.partial';

const BACKUP_NAME_PATTERN = /^relot-(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d)Z(?:\.partial)?$/;

/** `relot-2027-01-10T000500Z` */
export function formatBackupName(startedAt: Date): string {
  return `relot-${startedAt.toISOString().slice(0, 19).replaceAll(':', '')}Z`;
}

export function parseBackupTime(backupName: string): Date | undefined {
  if (!BACKUP_NAME_PATTERN.test(backupName)) return undefined;
  return new Date(backupName.replace(BACKUP_NAME_PATTERN, '$1T$2:$3:$4Z'));
}

/** Leaves alone every entry whose name is not a backup's. */
export async function deleteExpiredBackups(backupDirectory: string, now: Date): Promise<void> {
  const oldestKeptTime = addMilliseconds(now, -BACKUP_RETENTION_DAYS * DAY_MS);
  for (const name of await readdir(backupDirectory)) {
    const backupTime = parseBackupTime(name);
    if (backupTime && backupTime < oldestKeptTime) {
      await rm(join(backupDirectory, name), { recursive: true });
    }
  }
}
