import { and, eq } from 'drizzle-orm';

import { TRACKED_FIELDS, type HistoryEvent } from '@/domain/itemHistory';

import { inList } from '../bulk';
import type { Db } from '../localDatabase';
import {
  changeRows,
  consignors,
  itemEvents,
  members,
  pendingChanges,
  refundLines,
  refunds,
  saleLines,
  sales,
  type Item,
  type PendingChange,
} from '../schema';
import { getDeviceSettings } from './device';
import { lineNetCents } from './lineFigures';
import { isCountedRefundLine } from './revenue';

export interface ItemHistory {
  /** Newest first. */
  events: HistoryEvent[];
  /** The names of the members and consignors that the events refer to. */
  namesById: Record<string, string>;
}

export const ITEM_HISTORY_TABLES = [
  itemEvents,
  pendingChanges,
  sales,
  refundLines,
  members,
  consignors,
];

function listUnsyncedChanges(db: Db, itemId: string): Promise<{ change: PendingChange }[]> {
  // The cross join reads the item's changes first, and not the whole queue.
  return db
    .select({ change: pendingChanges })
    .from(changeRows)
    .crossJoin(pendingChanges)
    .where(
      and(
        eq(changeRows.tableKey, 'items'),
        eq(changeRows.rowId, itemId),
        eq(pendingChanges.id, changeRows.changeId),
        eq(pendingChanges.entityId, itemId),
        eq(pendingChanges.status, 'pending'),
      ),
    );
}

function convertToEdits(
  { id, createdAt, payload }: PendingChange,
  memberId: string,
): HistoryEvent[] {
  return TRACKED_FIELDS.filter((field) => payload[field] !== undefined).map((field) => {
    const value = payload[field];
    const newValue = typeof value === 'string' || typeof value === 'number' ? String(value) : null;
    return {
      id: `${id}:${field}`,
      kind: 'edit',
      createdAt,
      memberId,
      field,
      oldValue: null,
      newValue,
    };
  });
}

async function listEdits(db: Db, item: Item): Promise<HistoryEvent[]> {
  const syncedEdits = await db
    .select()
    .from(itemEvents)
    .where(eq(itemEvents.itemId, item.id))
    .orderBy(itemEvents.createdAt);
  const changes = (await listUnsyncedChanges(db, item.id)).map(({ change }) => change);
  const { memberId } = await getDeviceSettings(db);
  const initialStatus =
    changes.find(({ op }) => op === 'create')?.payload.status ??
    syncedEdits.find(({ field }) => field === 'status')?.oldValue ??
    item.status;
  const { id, createdAt, createdBy } = item;
  return [
    { id, kind: 'creation', createdAt, memberId: createdBy, isDraft: initialStatus === 'draft' },
    ...syncedEdits.map((edit) => ({ ...edit, kind: 'edit' as const })),
    ...changes
      .filter(({ op }) => op === 'update')
      .flatMap((change) => convertToEdits(change, memberId)),
  ];
}

async function listSales(db: Db, itemId: string): Promise<HistoryEvent[]> {
  const rows = await db
    .select({
      id: saleLines.id,
      createdAt: sales.createdAt,
      memberId: sales.memberId,
      saleId: saleLines.saleId,
      saleNumber: sales.number,
      amountCents: lineNetCents,
    })
    .from(saleLines)
    .innerJoin(sales, eq(sales.id, saleLines.saleId))
    .where(eq(saleLines.itemId, itemId));
  return rows.map((row) => ({ ...row, kind: 'sale' }));
}

async function listRefunds(db: Db, itemId: string): Promise<HistoryEvent[]> {
  const rows = await db
    .select({
      id: refundLines.id,
      createdAt: refunds.createdAt,
      memberId: refunds.memberId,
      saleId: refunds.saleId,
      isItemRemoved: refundLines.removeItem,
    })
    .from(saleLines)
    .innerJoin(refundLines, eq(refundLines.saleLineId, saleLines.id))
    .innerJoin(refunds, eq(refunds.id, refundLines.refundId))
    .where(and(eq(saleLines.itemId, itemId), isCountedRefundLine));
  return rows.map((row) => ({ ...row, kind: 'refund' }));
}

async function findNames(db: Db, events: HistoryEvent[]): Promise<Record<string, string>> {
  const consignorIds = events.flatMap((event) =>
    event.kind === 'edit' && event.field === 'consignorId' ? (event.newValue ?? []) : [],
  );
  const rows = await db
    .select({ id: members.id, name: members.displayName })
    .from(members)
    .unionAll(
      db
        .select({ id: consignors.id, name: consignors.name })
        .from(consignors)
        .where(inList(consignors.id, consignorIds)),
    );
  return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
}

/** Merges the server's record of edits with the item's sales, refunds and unsynced edits. */
export async function getItemHistory(db: Db, item: Item): Promise<ItemHistory> {
  const events = [
    ...(await listEdits(db, item)),
    ...(await listSales(db, item.id)),
    ...(await listRefunds(db, item.id)),
  ]
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .reverse();
  return { events, namesById: await findNames(db, events) };
}
