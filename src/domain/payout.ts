import { listEffectivePayouts, listOpenEntries, type Ledger, type LedgerEntry } from './ledger';
import { sumCents } from './money';
import { addPlainDays, type PlainDate } from './period';

export interface PayoutDraft {
  entries: LedgerEntry[];
  /** The sum of `entries`. Only a positive amount can be recorded. */
  amountCents: number;
  lineIds: string[];
  periodFrom: PlainDate;
  periodTo: PlainDate;
}

/** What the owner saw and confirmed for one consignor. */
export interface PayoutSelection {
  consignorId: string;
  /** The entries that were on screen; without it, all that are open. */
  sourceIds?: string[];
  amountCents: number;
}

/** The sections of a statement, in order. Each entry is in exactly one. */
const ENTRY_GROUPS = ['sales', 'adjustments', 'corrections'] as const;

export type EntryGroup = (typeof ENTRY_GROUPS)[number];

export function sumAmounts(rows: readonly { amountCents: number }[]): number {
  return sumCents(rows.map((row) => row.amountCents));
}

function isCorrection(entry: LedgerEntry): boolean {
  return entry.kind === 'reversal' || entry.reason !== undefined;
}

export function groupEntries(entries: readonly LedgerEntry[]): Record<EntryGroup, LedgerEntry[]> {
  return {
    sales: entries.filter((entry) => entry.kind === 'sale' && !isCorrection(entry)),
    adjustments: entries.filter((entry) => entry.kind === 'adjustment' && !isCorrection(entry)),
    corrections: entries.filter(isCorrection),
  };
}

/** Sums each group that has entries. */
export function listGroupTotals(
  entries: readonly LedgerEntry[],
): { group: EntryGroup; amountCents: number }[] {
  const groups = groupEntries(entries);
  return ENTRY_GROUPS.filter((group) => groups[group].length > 0).map((group) => ({
    group,
    amountCents: sumAmounts(groups[group]),
  }));
}

/** The period continues the previous one, and starts earlier when a sale synced late. */
function getPeriodFrom(ledger: Ledger, entries: LedgerEntry[], periodTo: PlainDate): PlainDate {
  const previousPeriodTo = listEffectivePayouts(ledger)
    .map((payout) => payout.periodTo)
    .sort()
    .at(-1);
  return [
    previousPeriodTo ? addPlainDays(previousPeriodTo, 1) : periodTo,
    entries.find((entry) => !isCorrection(entry))?.date ?? periodTo,
  ].reduce((earliest, date) => (date < earliest ? date : earliest), periodTo);
}

/**
 * Collects the open entries up to `periodTo`, and every correction whatever its date. `sourceIds`
 * restricts them to those of an earlier draft, which leaves later arrivals to the next payout.
 */
export function draftPayout(
  ledger: Ledger,
  periodTo: PlainDate,
  sourceIds?: readonly string[],
): PayoutDraft {
  const chosenIds = sourceIds && new Set(sourceIds);
  const entries = listOpenEntries(ledger).filter(
    (entry) =>
      isCorrection(entry) || (entry.date <= periodTo && (chosenIds?.has(entry.sourceId) ?? true)),
  );
  return {
    entries,
    amountCents: sumAmounts(entries),
    lineIds: groupEntries(entries).sales.map((entry) => entry.sourceId),
    periodFrom: getPeriodFrom(ledger, entries, periodTo),
    periodTo,
  };
}

export function createPayoutSelection(consignorId: string, draft: PayoutDraft): PayoutSelection {
  const sourceIds = draft.entries.map((entry) => entry.sourceId);
  return { consignorId, sourceIds, amountCents: draft.amountCents };
}

/** A short reference for the statement and the bank transfer, the same on every device. */
export function formatPayoutReference(payoutId: string): string {
  return `P-${payoutId.slice(-8).toUpperCase()}`;
}
