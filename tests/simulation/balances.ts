import type { SaleLine } from '@/db/schema';

import type { Journal } from './journal';

// Shares no code with the app or the server, and reads no stored share or balance.

function calculateShareCents({ priceCents, discountCents, commissionPct }: SaleLine): number {
  const shareBasisPoints = 10_000n - BigInt(Math.round((commissionPct ?? 0) * 100));
  return Number((BigInt(priceCents - discountCents) * shareBasisPoints + 5_000n) / 10_000n);
}

/** `finalLines` tells only which lines are in conflict, and how a resolved one was booked. */
export function calculateExpectedBalances(
  journal: Journal,
  finalLines: SaleLine[],
): Map<string, number> {
  const balances = new Map<string, number>();
  const addAmount = (consignorId: string, amountCents: number): void =>
    void balances.set(consignorId, (balances.get(consignorId) ?? 0) + amountCents);

  const refundedLineIds = new Set(journal.refunds.flatMap(({ saleLineIds }) => saleLineIds));
  for (const soldLine of journal.sales.flatMap(({ lines }) => lines)) {
    const finalLine = finalLines.find(({ id }) => id === soldLine.id)!;
    if (refundedLineIds.has(soldLine.id) || finalLine.conflictStatus === 'open') continue;
    const { consignorId, commissionPct } = journal.resolvedLineIds.has(soldLine.id)
      ? finalLine
      : soldLine;
    if (consignorId) addAmount(consignorId, calculateShareCents({ ...soldLine, commissionPct }));
  }
  const isKept = ({ id }: { id: string }): boolean => !journal.discardedIds.has(id);
  for (const { consignorId, amountCents } of journal.adjustments.filter(isKept)) {
    addAmount(consignorId, amountCents);
  }
  const voidedPayoutIds = new Set(journal.voids.filter(isKept).map(({ payoutId }) => payoutId));
  for (const { id, consignorId, amountCents } of journal.payouts) {
    if (!voidedPayoutIds.has(id)) addAmount(consignorId, -amountCents);
  }
  return balances;
}
