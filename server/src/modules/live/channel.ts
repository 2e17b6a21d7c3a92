import type { Database } from '../../db/client.js';

/** PostgreSQL notification channels. A notification's payload is the id of the shop. */
export const CHANNELS = {
  rowsChanged: 'shop_rows_changed',
  /** Rows changed in a way that may have ended a member's or a device's access. */
  accessChanged: 'shop_access_changed',
} as const;

/** Call after the commit: inside a transaction, NOTIFY serializes the commits of all shops. */
export async function notifyRowsChanged(db: Database, shopId: string): Promise<void> {
  await db.$client.query('SELECT pg_notify($1, $2)', [CHANNELS.rowsChanged, shopId]);
}
