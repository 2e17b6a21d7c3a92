import { asc, eq } from 'drizzle-orm';

import { sumCents } from '@/domain/money';

import type { Db } from '../localDatabase';
import { locations, members, refundLines, refunds, saleLines, sales } from '../schema';
import type { Location, Refund, RefundLine, Sale, SaleLine } from '../schema';

export interface RefundDetail extends Refund {
  memberName: string;
  lines: (RefundLine & { saleLine: SaleLine })[];
  /** The sum of the lines that are not voided. */
  countedCents: number;
}

export interface SaleDetail {
  sale: Sale;
  /** In the order of the cart. */
  lines: SaleLine[];
  /** Null while the location has not been pulled. */
  location: Location | null;
  sellerName: string;
  /** Oldest first. */
  refunds: RefundDetail[];
}

export const SALE_DETAIL_TABLES = [sales, saleLines, refunds, refundLines, locations, members];

async function listRefunds(db: Db, saleId: string): Promise<RefundDetail[]> {
  const [refundRows, lineRows] = await Promise.all([
    db
      .select({ refund: refunds, memberName: members.displayName })
      .from(refunds)
      .leftJoin(members, eq(members.id, refunds.memberId))
      .where(eq(refunds.saleId, saleId))
      .orderBy(asc(refunds.createdAt)),
    db
      .select({ refundLine: refundLines, saleLine: saleLines })
      .from(saleLines)
      .innerJoin(refundLines, eq(refundLines.saleLineId, saleLines.id))
      .where(eq(saleLines.saleId, saleId))
      .orderBy(asc(saleLines.lineIndex)),
  ]);
  return refundRows.map(({ refund, memberName }) => {
    const lines = lineRows
      .filter(({ refundLine }) => refundLine.refundId === refund.id)
      .map(({ refundLine, saleLine }) => ({ ...refundLine, saleLine }));
    const countedLines = lines.filter((line) => line.conflictStatus !== 'voided');
    const countedCents = sumCents(countedLines.map((line) => line.amountCents));
    return { ...refund, memberName: memberName ?? '', lines, countedCents };
  });
}

export async function getSaleDetail(db: Db, saleId: string): Promise<SaleDetail | null> {
  const [row, lines, saleRefunds] = await Promise.all([
    db
      .select({ sale: sales, location: locations, sellerName: members.displayName })
      .from(sales)
      .leftJoin(locations, eq(locations.id, sales.locationId))
      .leftJoin(members, eq(members.id, sales.memberId))
      .where(eq(sales.id, saleId))
      .get(),
    db.select().from(saleLines).where(eq(saleLines.saleId, saleId)).orderBy(saleLines.lineIndex),
    listRefunds(db, saleId),
  ]);
  if (!row) return null;
  return { ...row, sellerName: row.sellerName ?? '', lines, refunds: saleRefunds };
}
