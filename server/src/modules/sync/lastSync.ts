import type pg from 'pg';
import type { Caller } from '../../middleware/authenticate.js';

/** Sets the session's `lastSyncedAt`. Writes at most once a minute, since a device syncs often. */
export async function recordSyncTime(
  pool: pg.Pool,
  { sessionId }: Caller,
  serverTime: Date,
): Promise<void> {
  await pool.query({
    name: 'record_sync_time',
    text: `UPDATE sessions SET last_synced_at = $2 WHERE id = $1
      AND (last_synced_at IS NULL OR last_synced_at < $2::timestamptz - interval '1 minute')`,
    values: [sessionId, serverTime],
  });
}
