import { randomUUID } from 'node:crypto';

import type { RequestBody, TableKey } from '@/api/types';
import type { Db } from '@/db/localDatabase';
import type { Mutation } from '@/db/mutations/context';
import { SYNCED_TABLES, type SyncedRow, type SyncedTable } from '@/db/syncedTables';
import { openShopSession, type ShopSession } from '@/session/openShopSession';
import { createAuthStore, type AuthStore } from '@/stores/authStore';
import type { SyncStatus } from '@/stores/syncStatusStore';

import { createFakeCoreAdapters, type FakeCoreAdapters } from '../fakes/createFakeCoreAdapters';

export type Credentials = RequestBody<'/auth/login'>;

export const TEST_SHOP: RequestBody<'/shops'> = {
  name: 'Vintage Corner',
  currency: 'EUR',
  fractionDigits: 2,
  timeZone: 'Europe/Paris',
  defaultCommissionPct: 40,
  location: { name: 'Main store', address: '12 Rue des Lilas, Lyon' },
};

/**
 * The app's real data layer without React, usable from plain Node. It syncs only on `sync()`,
 * unless the test calls `session.start()`.
 */
export class TestDevice {
  auth: AuthStore;
  private openSession: ShopSession | undefined;

  constructor(
    apiUrl: string,
    readonly adapters: FakeCoreAdapters = createFakeCoreAdapters({ apiUrl }),
  ) {
    this.auth = createAuthStore(this.adapters, () => 'en');
  }

  get session(): ShopSession {
    if (!this.openSession) throw new Error('TestDevice is not signed in');
    return this.openSession;
  }

  get db(): Db {
    return this.session.database.db;
  }

  get status(): SyncStatus {
    return this.session.syncStatus.getState();
  }

  /** Signs up a new owner, creates a shop and syncs. Resolves to the owner's credentials. */
  async createShop(): Promise<Credentials> {
    const credentials = { email: `${randomUUID()}@example.com`, password: 'correct horse battery' };
    await this.auth.getState().signUp({ ...credentials, displayName: 'Olivia' });
    await this.auth.getState().createShop(TEST_SHOP);
    await this.restart();
    await this.sync();
    return credentials;
  }

  /** Opens the session without syncing. */
  async logIn(credentials: Credentials): Promise<void> {
    await this.auth.getState().logIn(credentials);
    await this.restart();
  }

  /** Simulates process termination, then a start from what was stored. */
  async restart(): Promise<void> {
    this.adapters.databases.closeConnections();
    await this.openSession?.close();
    this.auth = createAuthStore(this.adapters, () => 'en');
    await this.auth.getState().restoreSession();
    this.openSession = await openShopSession(this.adapters, this.auth);
  }

  /** Rejects when the sync fails. Does nothing while offline. */
  async sync(): Promise<void> {
    await this.session.syncNow();
    if (this.status.isOnline && this.status.hasSyncFailed) throw this.status.syncError;
  }

  mutate<Result, Input = void>(mutation: Mutation<Input, Result>, input: Input): Promise<Result> {
    return this.session.mutate((context) => mutation(context, input));
  }

  /** All rows of a synced table, by id. */
  async listRows<Key extends TableKey>(tableKey: Key): Promise<SyncedRow<Key>[]> {
    const table: SyncedTable = SYNCED_TABLES[tableKey];
    return this.db.select().from(table).orderBy(table.id);
  }

  async dispose(): Promise<void> {
    await this.openSession?.close();
    this.adapters.dispose();
  }
}
