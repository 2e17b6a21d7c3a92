import { and, count, desc, eq, isNull } from 'drizzle-orm';

import type { Db } from '../localDatabase';
import { items, refundLines, refunds, saleLines, sales } from '../schema';
import type { Sale, SaleLine } from '../schema';
import { PAGE_SIZE } from './page';
import { getSaleDetail, SALE_DETAIL_TABLES } from './saleDetail';
import type { RefundDetail, SaleDetail } from './saleDetail';

export interface OpenConflict {
  /** `sale`: an item was sold twice. `refund`: a sale line was refunded twice. */
  kind: 'sale' | 'refund';
  /** The id of the sale line or refund line. */
  lineId: string;
  line: SaleLine;
  saleNumber: string;
  createdAt: string;
}

export interface OpenConflicts {
  saleConflictCount: number;
  refundConflictCount: number;
  /** Newest first, at most PAGE_SIZE of each kind; older ones follow as these are resolved. */
  conflicts: OpenConflict[];
}

export interface SaleLineDetail extends SaleDetail {
  line: SaleLine;
}

export interface SaleConflict {
  conflicting: SaleLineDetail;
  /** The sale that has the item. Null when the item is unknown or no longer sold. */
  original: SaleLineDetail | null;
}

export interface RefundConflict {
  sale: Sale;
  line: RefundDetail['lines'][number];
  duplicate: RefundDetail;
  original: RefundDetail | null;
}

export const CONFLICT_TABLES = [...SALE_DETAIL_TABLES, items];

export async function listOpenConflicts(db: Db): Promise<OpenConflicts> {
  const isOpenSaleLine = eq(saleLines.conflictStatus, 'open');
  const isOpenRefundLine = eq(refundLines.conflictStatus, 'open');
  const fields = { line: saleLines, saleNumber: sales.number };
  const [saleRows, refundRows, [saleTotal], [refundTotal]] = await Promise.all([
    db
      .select({ ...fields, lineId: saleLines.id, createdAt: sales.createdAt })
      .from(saleLines)
      .innerJoin(sales, eq(sales.id, saleLines.saleId))
      .where(isOpenSaleLine)
      .orderBy(desc(sales.createdAt))
      .limit(PAGE_SIZE),
    db
      .select({ ...fields, lineId: refundLines.id, createdAt: refunds.createdAt })
      .from(refundLines)
      .innerJoin(refunds, eq(refunds.id, refundLines.refundId))
      .innerJoin(saleLines, eq(saleLines.id, refundLines.saleLineId))
      .innerJoin(sales, eq(sales.id, saleLines.saleId))
      .where(isOpenRefundLine)
      .orderBy(desc(refunds.createdAt))
      .limit(PAGE_SIZE),
    db.select({ lineCount: count() }).from(saleLines).where(isOpenSaleLine),
    db.select({ lineCount: count() }).from(refundLines).where(isOpenRefundLine),
  ]);
  return {
    saleConflictCount: saleTotal?.lineCount ?? 0,
    refundConflictCount: refundTotal?.lineCount ?? 0,
    conflicts: [
      ...saleRows.map((row) => ({ ...row, kind: 'sale' as const })),
      ...refundRows.map((row) => ({ ...row, kind: 'refund' as const })),
    ],
  };
}

export function findSaleLine(db: Db, lineId: string): Promise<SaleLine | undefined> {
  return db.select().from(saleLines).where(eq(saleLines.id, lineId)).get();
}

async function findSaleLineDetail(db: Db, lineId: string): Promise<SaleLineDetail | null> {
  const line = await findSaleLine(db, lineId);
  const detail = line && (await getSaleDetail(db, line.saleId));
  return line && detail ? { ...detail, line } : null;
}

export async function getSaleConflict(db: Db, lineId: string): Promise<SaleConflict | null> {
  const conflicting = await findSaleLineDetail(db, lineId);
  if (!conflicting) return null;
  const { itemId } = conflicting.line;
  const item = itemId ? await db.select().from(items).where(eq(items.id, itemId)).get() : undefined;
  const soldByLineId = item?.soldByLineId;
  const original =
    soldByLineId && soldByLineId !== lineId ? await findSaleLineDetail(db, soldByLineId) : null;
  return { conflicting, original };
}

export async function getRefundConflict(db: Db, lineId: string): Promise<RefundConflict | null> {
  const refundLine = await db.select().from(refundLines).where(eq(refundLines.id, lineId)).get();
  const detail = refundLine && (await findSaleLineDetail(db, refundLine.saleLineId));
  if (!refundLine || !detail) return null;

  const originalLine = await db
    .select()
    .from(refundLines)
    .where(and(eq(refundLines.saleLineId, detail.line.id), isNull(refundLines.conflictStatus)))
    .get();
  const duplicate = detail.refunds.find(({ id }) => id === refundLine.refundId);
  if (!duplicate) return null;
  return {
    sale: detail.sale,
    line: { ...refundLine, saleLine: detail.line },
    duplicate,
    original: detail.refunds.find(({ id }) => id === originalLine?.refundId) ?? null,
  };
}
