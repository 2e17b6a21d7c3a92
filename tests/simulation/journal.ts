import type { SaleLine } from '@/db/schema';

interface Amount {
  id: string;
  amountCents: number;
}

/** What the devices confirmed to their users. It is kept outside every database under test. */
export interface Journal {
  sales: (Amount & { number: string; lines: SaleLine[] })[];
  refunds: (Amount & { saleLineIds: string[] })[];
  payouts: (Amount & { consignorId: string })[];
  adjustments: (Amount & { consignorId: string })[];
  /** Each void is an adjustment of its own; `id` is the adjustment's. */
  voids: { id: string; payoutId: string }[];
  /** Rows whose rejected creation a member discarded. */
  discardedIds: Set<string>;
  /** Lines that an owner kept or reassigned. The server decides between competing resolutions. */
  resolvedLineIds: Set<string>;
  serverErrors: string[];
}

export function createJournal(): Journal {
  return {
    sales: [],
    refunds: [],
    payouts: [],
    adjustments: [],
    voids: [],
    discardedIds: new Set(),
    resolvedLineIds: new Set(),
    serverErrors: [],
  };
}
