import { AUTO_CHECKPOINT_PAGE_COUNT } from '@/db/checkpoints';
import { createLocalDatabase, type LocalDatabase } from '@/db/localDatabase';
import { migrateDatabase } from '@/db/migrate';
import { deviceSettings, type Member } from '@/db/schema';
import type { CoreAdapters } from '@/platform/adapters';
import { DatabaseKeyError, type Database } from '@/platform/database';

const KEY_BYTE_COUNT = 32;

export function getDatabaseName(memberId: string): string {
  return `relot-${memberId}.db`;
}

export function getDatabaseKeyName(memberId: string): string {
  return `databaseKey.${memberId}`;
}

async function loadOrCreateKey(
  { secureStorage, random }: CoreAdapters,
  memberId: string,
): Promise<string> {
  const storedKey = await secureStorage.getItem(getDatabaseKeyName(memberId));
  if (storedKey !== null) return storedKey;
  const bytes = random.getBytes(KEY_BYTE_COUNT);
  const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secureStorage.setItem(getDatabaseKeyName(memberId), key);
  return key;
}

async function openConnection(
  adapters: CoreAdapters,
  memberId: string,
): Promise<{ connection: Database; wasDatabaseReset: boolean }> {
  const { databases } = adapters;
  const name = getDatabaseName(memberId);
  const key = await loadOrCreateKey(adapters, memberId);
  try {
    return { connection: await databases.open(name, key), wasDatabaseReset: false };
  } catch (error) {
    if (!(error instanceof DatabaseKeyError)) throw error;
    await databases.delete(name);
    return { connection: await databases.open(name, key), wasDatabaseReset: true };
  }
}

/** Opens or creates the member's database. One whose key is lost is replaced by an empty one. */
export async function openMemberDatabase(
  adapters: CoreAdapters,
  member: Pick<Member, 'id' | 'role'>,
): Promise<LocalDatabase> {
  const { connection, wasDatabaseReset } = await openConnection(adapters, member.id);
  const database = createLocalDatabase(connection);
  try {
    await connection.executeScript(`pragma wal_autocheckpoint = ${AUTO_CHECKPOINT_PAGE_COUNT}`);
    await migrateDatabase(connection);
    await database.runTransaction(async (db) => {
      if (await db.select().from(deviceSettings).get()) return;
      await db.insert(deviceSettings).values({
        deviceId: adapters.random.createUuid(),
        memberId: member.id,
        syncedRole: member.role,
        wasDatabaseReset,
      });
    });
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** The database must be closed. */
export async function deleteMemberDatabase(
  adapters: CoreAdapters,
  memberId: string,
): Promise<void> {
  await adapters.databases.delete(getDatabaseName(memberId));
  await adapters.secureStorage.removeItem(getDatabaseKeyName(memberId));
}
