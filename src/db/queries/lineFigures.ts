import { and, between, eq, sql, type SQL } from 'drizzle-orm';

import type { DateRange } from '@/domain/period';

import { refundLines, refunds, saleLines, type sales } from '../schema';
import { isCountedRefundLine } from './revenue';

export interface ReportScope extends DateRange {
  locationId?: string | null;
}

export function matchScope(
  table: typeof sales | typeof saleLines | typeof refunds,
  { from, to, locationId }: ReportScope,
): SQL {
  const conditions = [
    between(table.businessDate, from, to),
    locationId ? eq(table.locationId, locationId) : undefined,
  ];
  return sql`${and(...conditions)}`;
}

export const lineNetCents = sql<number>`(${saleLines.priceCents} - ${saleLines.discountCents})`;

/** False for a second sale of one item: it is revenue, but has no share or cost and moves no stock. */
export const isUncontestedLine = sql`(${saleLines.conflictStatus} is null
  or ${saleLines.conflictStatus} in ('reassigned', 'kept'))`;

export const lineShareCents = sql<number>`iif(${isUncontestedLine}, ${saleLines.consignorShareCents}, 0)`;

/** Null when the cost is unknown. */
export const lineCostCents = sql<
  number | null
>`iif(${isUncontestedLine}, ${saleLines.costCents}, 0)`;

/** An item of the shop's own whose cost was not recorded. */
export const isCostMissing = sql`(${saleLines.costCents} is null and ${saleLines.consignorId} is null)`;

/** Only a line's first refund reverses its share, cost and VAT. A duplicate returns only money. */
export const isFirstRefundLine = sql`${refundLines.conflictStatus} is null`;

/** The date of the line's first refund; null when it is not refunded. */
export const lineRefundDate = sql<string | null>`iif(${saleLines.refunded}, coalesce((
  select min(r.business_date) from refund_lines l join refunds r on r.id = l.refund_id
  where l.sale_line_id = ${saleLines}.id and l.conflict_status is null
), ${saleLines}.business_date), null)`;

/** A FROM clause of the refund lines that count, each with its refund and its sale line. */
export const refundedLinesSource = sql`${refunds}
  cross join ${refundLines} on ${refundLines.refundId} = ${refunds.id} and ${isCountedRefundLine}
  left join ${saleLines} on ${saleLines.id} = ${refundLines.saleLineId}`;

/** What a row of `refundedLinesSource` takes back. A damaged item's cost stays spent. */
export const reversedCents = {
  share: sql<number>`iif(${isFirstRefundLine}, ${lineShareCents}, 0)`,
  cost: sql<number>`iif(${isFirstRefundLine} and not ${refundLines.removeItem}, coalesce(${lineCostCents}, 0), 0)`,
  vat: sql<number>`iif(${isFirstRefundLine}, ${saleLines.vatCents}, 0)`,
};
