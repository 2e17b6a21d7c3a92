import { asc, eq } from 'drizzle-orm';

import { sumCents } from '@/domain/money';
import { sumParts, type PaymentParts } from '@/domain/refund';

import type { Db } from '../localDatabase';
import { locations, members, refundLines, refunds, saleLines, sales } from '../schema';
import type { Refund, RefundLine, SaleLine } from '../schema';
import { getReceipt, type Receipt } from './receipt';

/** The payment parts leave out voided lines. */
export interface RefundDetail extends Refund, PaymentParts {
  memberName: string;
  lines: (RefundLine & { saleLine: SaleLine })[];
  /** The sum of the lines that are not voided. */
  countedCents: number;
}

export interface SaleDetail extends Receipt {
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
    return {
      ...refund,
      ...sumParts(countedLines),
      memberName: memberName ?? '',
      lines,
      countedCents,
    };
  });
}

export async function getSaleDetail(db: Db, saleId: string): Promise<SaleDetail | null> {
  const receipt = await getReceipt(db, saleId);
  return receipt && { ...receipt, refunds: await listRefunds(db, saleId) };
}
