import type { Database } from '../../db/client.js';

/** PostgreSQL notification channels. A notification's payload is the id of the shop. */
export const CHANNELS = {
  rowsChanged: 'shop_rows_changed',
  /** Rows changed in a way that may have ended a member's or a device's access. */
  accessChanged: 'shop_access_changed',
} as const;

interface NotificationBatch {
  shopIds: Set<string>;
  delivery: Promise<void>;
}

/** The shops whose notification is waiting for a connection of the pool. */
const waitingBatches = new WeakMap<Database, NotificationBatch>();

async function sendBatch(db: Database, shopIds: Set<string>): Promise<void> {
  const client = await db.$client.connect().finally(() => waitingBatches.delete(db));
  try {
    await client.query({
      name: 'notify_shops',
      text: 'SELECT pg_notify($1, unnest($2::text[]))',
      values: [CHANNELS.rowsChanged, [...shopIds]],
    });
  } finally {
    client.release();
  }
}

/**
 * Call after the commit: inside a transaction, NOTIFY serializes the commits of all shops.
 * Calls that wait for a connection at the same time share one statement.
 */
export function notifyRowsChanged(db: Database, shopId: string): Promise<void> {
  let batch = waitingBatches.get(db);
  if (!batch) {
    const shopIds = new Set<string>();
    batch = { shopIds, delivery: sendBatch(db, shopIds) };
    waitingBatches.set(db, batch);
  }
  batch.shopIds.add(shopId);
  return batch.delivery;
}
