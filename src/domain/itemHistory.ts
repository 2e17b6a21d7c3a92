export const TRACKED_FIELDS = ['status', 'priceCents', 'consignorId', 'commissionPct'] as const;

export type TrackedField = (typeof TRACKED_FIELDS)[number];

export type HistoryEvent = { id: string; createdAt: string; memberId: string } & (
  | { kind: 'creation'; isDraft: boolean }
  | { kind: 'sale'; saleId: string; saleNumber: string; amountCents: number }
  | { kind: 'refund'; saleId: string; isItemRemoved: boolean }
  /** Values are text. `oldValue` is null when it was empty or, for an unsynced edit, is unknown. */
  | { kind: 'edit'; field: TrackedField; oldValue: string | null; newValue: string | null }
);
