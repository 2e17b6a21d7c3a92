import { and, eq, sql, type SQL } from 'drizzle-orm';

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
import { isCountedRefundLine } from '../queries/revenue';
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

/** Refunds are few, so every breakdown subtracts them from this one read. */
export function listRefundedAmounts(db: Db, scope: ReportScope): Promise<RefundedAmounts[]> {
  const { cashCents, cardCents, otherCents, amountCents } = refundLines;
  // CROSS JOIN fixes the join order, so that the refunds of the period are read first.
  return db
    .select({
      category: saleLines.categoryId,
      consignor: saleLines.consignorId,
      brand: saleLines.brandSnapshot,
      cashCents,
      cardCents,
      otherCents,
      amountCents,
      shareCents: sql<number>`coalesce(${reversedCents.share}, 0)`,
      costCents: reversedCents.cost,
      vatCents: sql<number>`coalesce(${reversedCents.vat}, 0)`,
    })
    .from(refunds)
    .crossJoin(refundLines)
    .leftJoin(saleLines, eq(saleLines.id, refundLines.saleLineId))
    .where(
      and(eq(refundLines.refundId, refunds.id), isCountedRefundLine, matchScope(refunds, scope)),
    );
}

/** Selects the rowid of each sale line that was first refunded after `date`. */
export function selectLinesRefundedAfter(date: PlainDate): SQL {
  return sql`select ${saleLines}.rowid from ${refundedLinesSource}
    where ${refunds.businessDate} > ${date} and ${isFirstRefundLine}`;
}
