import { sql, type SQL } from 'drizzle-orm';

import type { PlainDate } from '@/domain/period';
import type { PaymentParts } from '@/domain/refund';

import type { Db } from '../localDatabase';
import {
  isFirstRefundLine,
  matchScope,
  refundedLinesSource,
  reversedCents,
  type ReportScope,
} from '../queries/lineFigures';
import { refundLines, refunds, saleLines } from '../schema';

/** One refunded line, with everything by which revenue is broken down. */
export interface RefundedAmounts extends PaymentParts {
  category: string | null;
  consignor: string | null;
  brand: string | null;
  amountCents: number;
  shareCents: number;
  costCents: number;
  vatCents: number;
}

type RefundedRow = [
  string | null,
  string | null,
  string | null,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
];

/** Refunds are few, so every breakdown subtracts them from this one read. */
export async function listRefundedAmounts(db: Db, scope: ReportScope): Promise<RefundedAmounts[]> {
  const rows = await db.all<RefundedRow>(sql`
    select ${saleLines.categoryId}, ${saleLines.consignorId}, ${saleLines.brandSnapshot},
      ${refundLines.cashCents}, ${refundLines.cardCents}, ${refundLines.otherCents},
      ${refundLines.amountCents}, coalesce(${reversedCents.share}, 0),
      ${reversedCents.cost}, coalesce(${reversedCents.vat}, 0)
    from ${refundedLinesSource} where ${matchScope(refunds, scope)}`);
  return rows.map(
    ([
      category,
      consignor,
      brand,
      cashCents,
      cardCents,
      otherCents,
      amountCents,
      shareCents,
      costCents,
      vatCents,
    ]) => ({
      category,
      consignor,
      brand,
      cashCents,
      cardCents,
      otherCents,
      amountCents,
      shareCents,
      costCents,
      vatCents,
    }),
  );
}

/** Selects the rowid of each sale line that was first refunded after `date`. */
export function selectLinesRefundedAfter(date: PlainDate): SQL {
  return sql`select ${saleLines}.rowid from ${refundedLinesSource}
    where ${refunds.businessDate} > ${date} and ${isFirstRefundLine}`;
}
