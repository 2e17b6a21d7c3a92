import type { PullPage } from '@/api/types';
import { upsertRows } from '@/db/bulk';
import type { Db } from '@/db/localDatabase';
import { findUnsyncedRowIds } from '@/db/queries/changes';
import {
  findDeviceContext,
  getDeviceSettings,
  listLocations,
  resolveLocationId,
  type DeviceContext,
} from '@/db/queries/device';
import { deviceSettings, shops, type DeviceSettings } from '@/db/schema';
import { SYNCED_TABLES, TABLE_KEYS } from '@/db/syncedTables';
import { MILLISECONDS_PER_DAY } from '@/domain/period';

import { beginFullPull, hasStaleRows, sweepStaleRows, unmarkStaleRows } from './fullPull';
import {
  ACCESS_CODES,
  hasRejectedChanges,
  pruneAcceptedChanges,
  requeueRejectedChanges,
} from './queue';

/** Timestamps that a wrong clock put further ahead than this stop being a lower bound. */
const MAX_TIMESTAMP_LEAD_MS = 7 * MILLISECONDS_PER_DAY;

export interface AppliedPage {
  rowCount: number;
  /** The role changed: the page was discarded and the pull starts again. */
  isRestarted: boolean;
  /** The plan or role changed, and the changes that they had refused are pending again. */
  hasRequeuedChanges: boolean;
}

function describeAccess(context: DeviceContext | undefined): string | undefined {
  if (!context) return undefined;
  const { shop, member } = context;
  const { plan, planChangedAt, primaryLocationId } = shop;
  return JSON.stringify([plan, planChangedAt, primaryLocationId, member.role, member.isReadOnly]);
}

async function writeRows(db: Db, page: PullPage): Promise<number> {
  const isSweepDue = await hasStaleRows(db);
  let rowCount = 0;
  for (const tableKey of TABLE_KEYS) {
    const rows = page.rows[tableKey] ?? [];
    if (rows.length === 0) continue;
    const rowIds = rows.map(({ id }) => id);
    // The server resends a skipped row when the change that names it is pushed.
    const unsyncedIds = await findUnsyncedRowIds(db, tableKey, rowIds);
    const writableRows = rows.filter(({ id }) => !unsyncedIds.has(id));
    await upsertRows(db, SYNCED_TABLES[tableKey], writableRows);
    if (isSweepDue) await unmarkStaleRows(db, tableKey, rowIds);
    rowCount += rows.length;
  }
  // An edit of the shop that was rejected for the plan must not hide the upgrade.
  for (const { plan, planChangedAt, trialEndsAt, deletionScheduledAt } of page.rows.shops ?? []) {
    await db.update(shops).set({ plan, planChangedAt, trialEndsAt, deletionScheduledAt });
  }
  if (isSweepDue && !page.hasMore) await sweepStaleRows(db);
  return rowCount;
}

async function recordServerTime(
  db: Db,
  { lastMutationAt }: DeviceSettings,
  { serverTime, hasMore }: PullPage,
  receivedAt: Date,
): Promise<void> {
  const serverTimeMs = Date.parse(serverTime);
  const leadMs = lastMutationAt === null ? 0 : Date.parse(lastMutationAt) - serverTimeMs;
  await db.update(deviceSettings).set({
    clockOffsetMs: serverTimeMs - receivedAt.getTime(),
    ...(leadMs > MAX_TIMESTAMP_LEAD_MS && { lastMutationAt: serverTime }),
    ...(!hasMore && { lastSyncedAt: serverTime, isFirstSyncComplete: true }),
  });
}

/** Stores the only location as this device's, so that adding a second one asks nothing. */
async function storeLocation(db: Db, settings: DeviceSettings): Promise<void> {
  const locationId = resolveLocationId(settings.locationId, await listLocations(db));
  if (locationId !== settings.locationId) await db.update(deviceSettings).set({ locationId });
}

/** Must run in one transaction. `receivedAt` is the device's uncorrected time. */
export async function applyPage(db: Db, page: PullPage, receivedAt: Date): Promise<AppliedPage> {
  const settings = await getDeviceSettings(db);
  if (page.role !== settings.syncedRole) {
    await db.update(deviceSettings).set({ syncedRole: page.role });
    await beginFullPull(db);
    return { rowCount: 0, isRestarted: true, hasRequeuedChanges: false };
  }

  const previousAccess = describeAccess(await findDeviceContext(db));
  const rowCount = await writeRows(db, page);
  // A role that changed and changed back between two pulls shows only as a resent member row.
  const hasOwnMemberRow = !!page.rows.members?.some(({ id }) => id === settings.memberId);
  const mayHaveGainedAccess =
    hasOwnMemberRow || previousAccess !== describeAccess(await findDeviceContext(db));
  const hasRequeuedChanges = mayHaveGainedAccess && (await hasRejectedChanges(db, ACCESS_CODES));
  if (hasRequeuedChanges) await requeueRejectedChanges(db, ACCESS_CODES);

  if (!page.hasMore) await storeLocation(db, settings);
  await recordServerTime(db, settings, page, receivedAt);
  await pruneAcceptedChanges(db, page.serverTime);
  return { rowCount, isRestarted: false, hasRequeuedChanges };
}
