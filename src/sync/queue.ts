import { and, asc, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';

import type { ChangeCode, ChangeResult } from '@/api/types';
import { LIMITS } from '@/constants/limits';
import { inList } from '@/db/bulk';
import { deleteChanges } from '@/db/changeQueue';
import type { Db } from '@/db/localDatabase';
import { pendingChanges, type PendingChange } from '@/db/schema';
import { MILLISECONDS_PER_DAY } from '@/domain/period';

/** Well below the server's limit, so that a batch fits the timeout on a slow connection. */
const BATCH_BYTES = 1024 * 1024;
const ACKNOWLEDGED_RETENTION_MS = 7 * MILLISECONDS_PER_DAY;

/** Rejections that can succeed once another device has sent the referenced row. */
export const REFERENCE_CODES: ChangeCode[] = ['unknown_reference'];

/** Rejections that can succeed after a change of plan or role, with their dependents. */
export const ACCESS_CODES: ChangeCode[] = [
  'plan_expired',
  'plan_limit',
  'role_forbidden',
  ...REFERENCE_CODES,
];

function isPending({ isBulk }: { isBulk: boolean }): SQL | undefined {
  return and(eq(pendingChanges.status, 'pending'), eq(pendingChanges.isBulk, isBulk));
}

function isRejectedWith(codes: ChangeCode[]): SQL | undefined {
  return and(eq(pendingChanges.status, 'rejected'), inArray(pendingChanges.code, codes));
}

async function hasChange(db: Db, condition: SQL | undefined): Promise<boolean> {
  const rows = await db
    .select({ id: pendingChanges.id })
    .from(pendingChanges)
    .where(condition)
    .limit(1);
  return rows.length > 0;
}

export function hasBulkChanges(db: Db): Promise<boolean> {
  return hasChange(db, isPending({ isBulk: true }));
}

export function hasRejectedChanges(db: Db, codes: ChangeCode[]): Promise<boolean> {
  return hasChange(db, isRejectedWith(codes));
}

/** Returns the oldest regular changes within the count and byte limits; at least one, if any. */
export async function readNextBatch(db: Db, filter?: SQL): Promise<PendingChange[]> {
  const changes = await db
    .select()
    .from(pendingChanges)
    .where(and(isPending({ isBulk: false }), filter))
    .orderBy(asc(pendingChanges.sequence))
    .limit(LIMITS.maxPushChangeCount);
  let totalBytes = 0;
  return changes.filter(({ byteCount }, index) => {
    totalBytes += byteCount;
    return index === 0 || totalBytes <= BATCH_BYTES;
  });
}

/** Moves the oldest batch of bulk changes into the regular order. */
export async function promoteBulkBatch(db: Db): Promise<void> {
  const sequences = db
    .select({ sequence: pendingChanges.sequence })
    .from(pendingChanges)
    .where(isPending({ isBulk: true }))
    .orderBy(asc(pendingChanges.sequence))
    .limit(LIMITS.maxPushChangeCount);
  await db
    .update(pendingChanges)
    .set({ isBulk: false })
    .where(inArray(pendingChanges.sequence, sequences));
}

export async function incrementAttempts(db: Db, changeIds: string[]): Promise<void> {
  await db
    .update(pendingChanges)
    .set({ attempts: sql`${pendingChanges.attempts} + 1` })
    .where(inList(pendingChanges.id, changeIds));
}

export async function recordResults(
  db: Db,
  batch: PendingChange[],
  results: ChangeResult[],
  acknowledgedAt: string,
): Promise<void> {
  const refreshIds = batch.filter(({ isRefresh }) => isRefresh).map(({ id }) => id);
  await deleteChanges(db, refreshIds);
  await db.run(sql`update ${pendingChanges}
    set status = result.value ->> 'outcome', code = result.value ->> 'code',
      detail = result.value ->> 'detail', acknowledged_at = ${acknowledgedAt}
    from json_each(${JSON.stringify(results)}) as result
    where ${pendingChanges.id} = result.value ->> 'changeId'`);
}

/** Conflicts stay until they are dismissed, which marks them accepted. */
export async function pruneAcceptedChanges(db: Db, serverTime: string): Promise<void> {
  const cutoff = new Date(Date.parse(serverTime) - ACKNOWLEDGED_RETENTION_MS).toISOString();
  const changes = await db
    .select({ id: pendingChanges.id })
    .from(pendingChanges)
    .where(and(eq(pendingChanges.status, 'accepted'), lt(pendingChanges.acknowledgedAt, cutoff)))
    .limit(LIMITS.maxPushChangeCount);
  await deleteChanges(
    db,
    changes.map(({ id }) => id),
  );
}

/** Requeued changes keep their sequence, so they are sent in their original order. */
async function requeueChanges(db: Db, condition: SQL | undefined): Promise<void> {
  await db
    .update(pendingChanges)
    .set({ status: 'pending', code: null, detail: null, acknowledgedAt: null })
    .where(condition);
}

export function requeueRejectedChanges(db: Db, codes: ChangeCode[]): Promise<void> {
  return requeueChanges(db, isRejectedWith(codes));
}

export function requeueAcknowledgedChanges(db: Db): Promise<void> {
  return requeueChanges(db, inArray(pendingChanges.status, ['accepted', 'conflict']));
}
