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
  voidedPayoutIds: Set<string>;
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
    voidedPayoutIds: new Set(),
    resolvedLineIds: new Set(),
    serverErrors: [],
  };
}
