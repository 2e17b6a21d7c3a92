import { sql, type SQL } from 'drizzle-orm';

import type { RankingDimension } from '@/domain/statistics';

import type { Db } from '../localDatabase';
import {
  lineCostCents,
  lineNetCents,
  lineShareCents,
  matchScope,
  refundedLinesSource,
  reversedCents,
  type ReportScope,
} from '../queries/lineFigures';
import { createPage, PAGE_SIZE, type Page } from '../queries/page';
import { refundLines, refunds, saleLines, sales } from '../schema';
import { matchRankingEntry } from './rankings';

export interface LineFilter extends ReportScope {
  /** Without it, every line matches. */
  rankingEntry?: { dimension: RankingDimension; key: string };
}

export interface LineCursor {
  businessDate: string;
  createdAt: string;
  id: string;
}

/** A sold line, or its refund with negative amounts. */
export interface LineEntry extends LineCursor {
  saleId: string;
  title: string;
  isRefund: boolean;
  revenueCents: number;
  /** After cost and consignor share. */
  keptCents: number;
}

type LineRow = [string, string, string, string, string, number, number, number];

/** Lists the sold and refunded lines behind a figure, newest first. */
export async function listLineEntries(
  db: Db,
  { rankingEntry, ...scope }: LineFilter,
  cursor?: LineCursor,
): Promise<Page<LineEntry, LineCursor>> {
  const condition = rankingEntry
    ? await matchRankingEntry(db, rankingEntry.dimension, rankingEntry.key)
    : sql`true`;
  const remainingScope = { ...scope, to: cursor?.businessDate ?? scope.to };
  const selectPage = (sortKey: SQL, rest: SQL): SQL => sql`select * from (
    select ${sortKey}, ${rest} and ${condition}
      and ${cursor ? sql`(${sortKey}) < (${cursor.businessDate}, ${cursor.createdAt}, ${cursor.id})` : sql`true`}
    order by 1 desc, 2 desc, 3 desc limit ${PAGE_SIZE})`;

  const soldPage = selectPage(
    sql`${saleLines.businessDate}, ${sales.createdAt}, ${saleLines.id}`,
    sql`${sales.id}, ${saleLines.titleSnapshot}, false, ${lineNetCents},
        ${lineNetCents} - ${lineShareCents} - coalesce(${lineCostCents}, 0)
      from ${saleLines} cross join ${sales} on ${sales.id} = ${saleLines.saleId}
      where ${matchScope(saleLines, remainingScope)}`,
  );
  const refundedPage = selectPage(
    sql`${refunds.businessDate}, ${refunds.createdAt}, ${refundLines.id}`,
    sql`${refunds.saleId}, coalesce(${saleLines.titleSnapshot}, ''), true, -${refundLines.amountCents},
        ${reversedCents.share} + ${reversedCents.cost} - ${refundLines.amountCents}
      from ${refundedLinesSource} where ${matchScope(refunds, remainingScope)}`,
  );
  const rows = await db.all<LineRow>(
    sql`${soldPage} union all ${refundedPage} order by 1 desc, 2 desc, 3 desc limit ${PAGE_SIZE}`,
  );
  return createPage(
    rows.map(([businessDate, createdAt, id, saleId, title, isRefund, revenueCents, keptCents]) => ({
      businessDate,
      createdAt,
      id,
      saleId,
      title,
      isRefund: Boolean(isRefund),
      revenueCents,
      keptCents,
    })),
    ({ businessDate, createdAt, id }) => ({ businessDate, createdAt, id }),
  );
}
