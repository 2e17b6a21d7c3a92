import { and, desc, eq, isNull, not } from 'drizzle-orm';

import { listOpenEntries, type Ledger, type LedgerEntry } from '@/domain/ledger';
import { draftPayout, sumAmounts, type PayoutDraft } from '@/domain/payout';
import type { PlainDate } from '@/domain/period';

import { inList } from '../bulk';
import { decodeRows } from '../decodeRows';
import type { Db } from '../localDatabase';
import {
  consignorAdjustments,
  consignors,
  items,
  payouts,
  saleLines,
  type Consignor,
} from '../schema';
import { isVoided } from './payouts';

/** An entry with the sale and the photos of its line, where it has one. */
export interface LinkedEntry extends LedgerEntry {
  saleId: string | null;
  photoIds: string[];
}

export interface OpenBalance {
  balanceCents: number;
  /** Newest first. */
  entries: LinkedEntry[];
  lastPayoutDate: PlainDate | null;
}

export interface PayoutPreview extends PayoutDraft {
  consignor: Consignor;
  entries: LinkedEntry[];
  balanceCents: number;
}

const LINE_COLUMNS = {
  id: saleLines.id,
  consignorId: saleLines.consignorId,
  businessDate: saleLines.businessDate,
  titleSnapshot: saleLines.titleSnapshot,
  skuSnapshot: saleLines.skuSnapshot,
  priceCents: saleLines.priceCents,
  discountCents: saleLines.discountCents,
  commissionPct: saleLines.commissionPct,
  consignorShareCents: saleLines.consignorShareCents,
  refunded: saleLines.refunded,
  conflictStatus: saleLines.conflictStatus,
};

/** Reads the ledgers of all `consignorIds` with three statements. */
export async function getLedgers(db: Db, consignorIds: string[]): Promise<Map<string, Ledger>> {
  const lineValues = await db
    .select(LINE_COLUMNS)
    .from(saleLines)
    .where(inList(saleLines.consignorId, consignorIds))
    .values();
  const lineRows = decodeRows(LINE_COLUMNS, lineValues);
  const adjustmentRows = await db
    .select()
    .from(consignorAdjustments)
    .where(
      and(
        inList(consignorAdjustments.consignorId, consignorIds),
        isNull(consignorAdjustments.deletedAt),
      ),
    );
  const payoutRows = await db
    .select({
      id: payouts.id,
      consignorId: payouts.consignorId,
      amountCents: payouts.amountCents,
      periodTo: payouts.periodTo,
      lineIds: payouts.lineIds,
      entries: payouts.entries,
    })
    .from(payouts)
    .where(inList(payouts.consignorId, consignorIds));

  const ledgers = new Map(consignorIds.map((id) => [id, createEmptyLedger()]));
  for (const row of lineRows) ledgers.get(row.consignorId ?? '')?.lines.push(row);
  for (const row of adjustmentRows) ledgers.get(row.consignorId)?.adjustments.push(row);
  for (const row of payoutRows) ledgers.get(row.consignorId)?.payouts.push(row);
  return ledgers;
}

function createEmptyLedger(): Ledger {
  return { lines: [], adjustments: [], payouts: [] };
}

export async function getLedger(db: Db, consignorId: string): Promise<Ledger> {
  return (await getLedgers(db, [consignorId])).get(consignorId) ?? createEmptyLedger();
}

export async function linkEntries(db: Db, entries: LedgerEntry[]): Promise<LinkedEntry[]> {
  const sourceIds = entries.map((entry) => entry.sourceId);
  const links = await db
    .select({
      id: saleLines.id,
      saleId: saleLines.saleId,
      sku: saleLines.skuSnapshot,
      photoIds: items.photoIds,
    })
    .from(saleLines)
    .leftJoin(items, eq(items.id, saleLines.itemId))
    .where(inList(saleLines.id, sourceIds));
  const linksById = new Map(links.map((link) => [link.id, link]));
  return entries.map((entry) => {
    const link = linksById.get(entry.sourceId);
    // A line that was reassigned since points to another item.
    const photoIds = link?.sku === entry.sku ? link?.photoIds : null;
    return { ...entry, saleId: link?.saleId ?? null, photoIds: photoIds ?? [] };
  });
}

export async function getOpenBalance(db: Db, consignorId: string): Promise<OpenBalance> {
  const entries = listOpenEntries(await getLedger(db, consignorId)).reverse();
  const [lastPayout] = await db
    .select({ businessDate: payouts.businessDate })
    .from(payouts)
    .where(and(eq(payouts.consignorId, consignorId), not(isVoided)))
    .orderBy(desc(payouts.createdAt))
    .limit(1);
  return {
    balanceCents: sumAmounts(entries),
    entries: await linkEntries(db, entries),
    lastPayoutDate: lastPayout?.businessDate ?? null,
  };
}

/** Resolves to null for an unknown consignor, and for a deleted one without a balance. */
export async function getPayoutPreview(
  db: Db,
  consignorId: string,
  periodTo: PlainDate,
): Promise<PayoutPreview | null> {
  const consignor = await db.select().from(consignors).where(eq(consignors.id, consignorId)).get();
  const ledger = await getLedger(db, consignorId);
  const balanceCents = sumAmounts(listOpenEntries(ledger));
  if (!consignor || (consignor.deletedAt && balanceCents === 0)) return null;
  const draft = draftPayout(ledger, periodTo);
  return { ...draft, entries: await linkEntries(db, draft.entries), consignor, balanceCents };
}
