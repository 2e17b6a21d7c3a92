import type { AuthSession } from '@/api/types';
import { upsertRows } from '@/db/bulk';
import type { LocalDatabase } from '@/db/localDatabase';
import { deviceSettings, type Member } from '@/db/schema';
import { SYNCED_TABLES, TABLE_KEYS, type SyncedRows } from '@/db/syncedTables';
import type { CoreAdapters } from '@/platform/adapters';
import { openMemberDatabase } from '@/session/memberDatabase';
import { AUTH_SESSION_KEY } from '@/stores/authStore';

import { buildMember, buildShopRows, DEVICE_ID, LOCATION_ID, MEMBER_ID, SHOP_ID } from './builders';

/** Writes rows as a pull would, without queueing changes. */
export function putRows(database: LocalDatabase, rows: SyncedRows): Promise<void> {
  return database.runTransaction(async (db) => {
    for (const key of TABLE_KEYS) await upsertRows(db, SYNCED_TABLES[key], rows[key] ?? []);
  });
}

function getOwnMember(rows: SyncedRows): Member {
  return rows.members?.find(({ id }) => id === MEMBER_ID) ?? buildMember();
}

/** Opens the database of register A after a first sync that delivered `buildShopRows(rows)`. */
export async function openSeededDatabase(
  adapters: CoreAdapters,
  rows: SyncedRows,
): Promise<LocalDatabase> {
  const database = await openMemberDatabase(adapters, getOwnMember(rows));
  await putRows(database, buildShopRows(rows));
  await database.runTransaction((db) =>
    db.update(deviceSettings).set({
      deviceId: DEVICE_ID,
      registerCode: 'A',
      locationId: LOCATION_ID,
      isFirstSyncComplete: true,
    }),
  );
  return database;
}

/** Makes the app start signed in, with `rows` in its database. MemoryServer accepts the tokens. */
export async function seedSignedInDevice(
  adapters: CoreAdapters,
  rows: SyncedRows = {},
): Promise<void> {
  await (await openSeededDatabase(adapters, rows)).close();
  const member = getOwnMember(rows);
  const session: AuthSession = {
    accessToken: `${member.id}:0`,
    refreshToken: member.id,
    user: {
      id: member.userId,
      email: 'olivia@example.com',
      displayName: member.displayName,
      hasPassword: true,
    },
    member: { ...member, shopId: SHOP_ID },
  };
  await adapters.secureStorage.setItem(AUTH_SESSION_KEY, JSON.stringify(session));
}
