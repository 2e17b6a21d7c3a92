import type { PlainDate } from './period';

/** Why an entry corrects an earlier statement. */
type CorrectionReason = 'refunded' | 'conflict' | 'duplicate' | 'restored';

/** One row of a statement. A `reversal` takes back an entry of an earlier payout. */
export interface LedgerEntry {
  kind: 'sale' | 'reversal' | 'adjustment';
  /** The id of the sale line or the adjustment. */
  sourceId: string;
  /** The business date of the source, also for a correction. */
  date: PlainDate;
  title: string;
  sku?: string | null;
  /** The price after discounts. Only the entries of a sale line have one. */
  netCents?: number | null;
  commissionPct?: number | null;
  amountCents: number;
  reason?: CorrectionReason;
}

export interface LedgerLine {
  id: string;
  businessDate: PlainDate;
  titleSnapshot: string;
  skuSnapshot: string | null;
  priceCents: number;
  discountCents: number;
  commissionPct: number | null;
  consignorShareCents: number;
  refunded: boolean;
  conflictStatus: string | null;
}

interface LedgerAdjustment {
  id: string;
  businessDate: PlainDate;
  reason: string;
  amountCents: number;
  /** The payout that this adjustment voids. */
  payoutId: string | null;
}

interface LedgerPayout {
  id: string;
  amountCents: number;
  periodTo: PlainDate;
  lineIds: string[];
  entries: LedgerEntry[];
}

/** The records of one consignor, without deleted adjustments. */
export interface Ledger {
  lines: LedgerLine[];
  adjustments: LedgerAdjustment[];
  payouts: LedgerPayout[];
}

/** How often an entry has been settled, against how often it should be (0 or 1). */
interface Settlement {
  entry: LedgerEntry;
  settledCount: number;
  expectedCount: number;
}

function buildSaleEntry(line: LedgerLine): LedgerEntry {
  return {
    kind: 'sale',
    sourceId: line.id,
    date: line.businessDate,
    title: line.titleSnapshot,
    sku: line.skuSnapshot,
    netCents: line.priceCents - line.discountCents,
    commissionPct: line.commissionPct,
    amountCents: line.consignorShareCents,
  };
}

function buildAdjustmentEntry(adjustment: Omit<LedgerAdjustment, 'payoutId'>): LedgerEntry {
  return {
    kind: 'adjustment',
    sourceId: adjustment.id,
    date: adjustment.businessDate,
    title: adjustment.reason,
    sku: null,
    netCents: null,
    commissionPct: null,
    amountCents: adjustment.amountCents,
  };
}

/** Returns the sale or adjustment entry that `entry` is, reverses or restores. */
function getOriginalEntry({ reason: _reason, ...entry }: LedgerEntry): LedgerEntry {
  if (entry.kind !== 'reversal') return entry;
  const kind = typeof entry.netCents === 'number' ? 'sale' : 'adjustment';
  return { ...entry, kind, amountCents: 0 - entry.amountCents };
}

/**
 * Returns entries that sum to the payout's amount. The API also accepts a payout with `lineIds`
 * alone: it gets the entries of those lines, and an untitled one for any remainder.
 */
export function listPayoutEntries(payout: LedgerPayout, lines: LedgerLine[]): LedgerEntry[] {
  if (payout.entries.length > 0) return payout.entries;
  const lineIds = new Set(payout.lineIds);
  const entries = lines.filter(({ id }) => lineIds.has(id)).map(buildSaleEntry);
  const amountCents = entries.reduce((rest, entry) => rest - entry.amountCents, payout.amountCents);
  const remainder = { id: payout.id, businessDate: payout.periodTo, reason: '', amountCents };
  return amountCents === 0 ? entries : [...entries, buildAdjustmentEntry(remainder)];
}

/** A voided payout and the adjustment that voids it cancel out, so it settles nothing. */
export function listEffectivePayouts({ payouts, adjustments }: Ledger): LedgerPayout[] {
  const voidedIds = new Set(adjustments.map(({ payoutId }) => payoutId));
  return payouts.filter(({ id }) => !voidedIds.has(id));
}

function listSettlements(ledger: Ledger): Settlement[] {
  const settlementsByKey = new Map<string, Settlement>();
  const getSettlement = (entry: LedgerEntry): Settlement => {
    // Reassigning a line changes its item and share, which makes it another entry.
    const key = `${entry.sourceId} ${entry.amountCents} ${entry.sku ?? ''}`;
    const settlement = settlementsByKey.get(key) ?? { entry, settledCount: 0, expectedCount: 0 };
    settlementsByKey.set(key, settlement);
    return settlement;
  };

  for (const payout of listEffectivePayouts(ledger)) {
    for (const entry of listPayoutEntries(payout, ledger.lines)) {
      getSettlement(getOriginalEntry(entry)).settledCount += entry.kind === 'reversal' ? -1 : 1;
    }
  }
  const earnedEntries = [
    ...ledger.lines
      .filter((line) => !line.refunded && line.conflictStatus !== 'open')
      .map(buildSaleEntry),
    ...ledger.adjustments.filter(({ payoutId }) => payoutId === null).map(buildAdjustmentEntry),
  ];
  for (const entry of earnedEntries) getSettlement(entry).expectedCount = 1;
  return [...settlementsByKey.values()];
}

/** Returns the entries that bring `settledCount` to `expectedCount`. */
function listMissingEntries(
  { entry, settledCount, expectedCount }: Settlement,
  isRefunded: boolean,
): LedgerEntry[] {
  const entries: LedgerEntry[] = [];
  for (let count = settledCount; count < expectedCount; count += 1) {
    entries.push(count < 0 ? { ...entry, reason: 'restored' } : entry);
  }
  const lossReason = isRefunded ? 'refunded' : 'conflict';
  for (let count = settledCount; count > expectedCount; count -= 1) {
    const reason = count > 1 ? 'duplicate' : lossReason;
    entries.push({ ...entry, kind: 'reversal', amountCents: 0 - entry.amountCents, reason });
  }
  return entries;
}

/** Returns what no payout has settled, oldest first. The amounts sum to the balance. */
export function listOpenEntries(ledger: Ledger): LedgerEntry[] {
  const refundedIds = new Set(ledger.lines.filter((line) => line.refunded).map(({ id }) => id));
  return listSettlements(ledger)
    .flatMap((settlement) =>
      listMissingEntries(settlement, refundedIds.has(settlement.entry.sourceId)),
    )
    .sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date));
}
