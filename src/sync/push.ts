import { eq, type SQL } from 'drizzle-orm';

import { pushChanges } from '@/api/endpoints/sync';
import type { ChangeResult, StoredChange } from '@/api/types';
import { getDeviceSettings } from '@/db/queries/device';
import { pendingChanges, type PendingChange } from '@/db/schema';

import type { SyncContext } from './context';
import { readCursor } from './cursor';
import {
  ACCESS_CODES,
  incrementAttempts,
  readNextBatch,
  recordResults,
  requeueRejectedChanges,
} from './queue';

function toWireChange(change: PendingChange): StoredChange {
  const { id, entity, entityId, op, payload, relatedRows, createdAt } = change;
  return { id, entity, entityId, op, payload, relatedRows, createdAt };
}

function matchResults(batch: PendingChange[], results: ChangeResult[]): ChangeResult[] {
  const resultsById = new Map(results.map((result) => [result.changeId, result]));
  return batch.map(({ id }) => {
    const result = resultsById.get(id);
    if (!result) throw new Error(`push response has no result for changeId ${id}`);
    return result;
  });
}

async function pushBatch(
  { adapters, api, database, signal }: SyncContext,
  batch: PendingChange[],
  { withCursor }: { withCursor: boolean },
): Promise<void> {
  const settings = await getDeviceSettings(database.db);
  const cursor = withCursor ? await readCursor(adapters.keyValueStorage, settings) : undefined;
  const body = { deviceId: settings.deviceId, cursor, changes: batch.map(toWireChange) };
  try {
    const results = matchResults(batch, (await pushChanges(api, body, signal)).results);
    const now = new Date(adapters.clock.now().getTime() + settings.clockOffsetMs).toISOString();
    await database.runTransaction((db) => recordResults(db, batch, results, now));
  } catch (error) {
    const changeIds = batch.map(({ id }) => id);
    await database.runTransaction((db) => incrementAttempts(db, changeIds));
    throw error;
  }
}

async function drainQueue(
  context: SyncContext,
  options: { withCursor: boolean; filter?: SQL },
): Promise<void> {
  for (;;) {
    const batch = await readNextBatch(context.database.db, options.filter);
    if (batch.length === 0) return;
    await pushBatch(context, batch, options);
  }
}

/** Pushes until no regular change is pending, including changes written meanwhile. */
export function pushPendingChanges(context: SyncContext): Promise<void> {
  return drainQueue(context, { withCursor: true });
}

/** The server takes nothing else from a removed member. No pull follows, so no cursor is sent. */
export async function pushRemainingSales(context: SyncContext): Promise<void> {
  await context.database.runTransaction((db) => requeueRejectedChanges(db, ACCESS_CODES));
  await drainQueue(context, { withCursor: false, filter: eq(pendingChanges.entity, 'sale') });
}
