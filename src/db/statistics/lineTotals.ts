import { sql, type SQL } from 'drizzle-orm';

import { splitByMonth } from '@/domain/reportPeriod';
import type { RankingDimension } from '@/domain/statistics';

import type { Db } from '../localDatabase';
import {
  isCostMissing,
  isUncontestedLine,
  lineCostCents,
  lineNetCents,
  lineShareCents,
  matchScope,
  type ReportScope,
} from '../queries/lineFigures';
import { saleLines } from '../schema';
import { sumColumn } from '../sumColumn';
import { selectLinesRefundedAfter } from './refundedLines';

export const DIMENSION_COLUMNS = {
  category: saleLines.categoryId,
  consignor: saleLines.consignorId,
  brand: saleLines.brandSnapshot,
};

const isItemLine = sql`(${isUncontestedLine} and ${saleLines.itemId} is not null)`;

/** One line's part of each column of `monthly_line_totals`, whose triggers compute the same. */
const LINE_FIGURES = {
  net_cents: lineNetCents,
  share_cents: lineShareCents,
  cost_cents: lineCostCents,
  vat_cents: saleLines.vatCents,
  sold_item_count: sql`(${isItemLine} and not ${saleLines.refunded})`,
  missing_cost_count: isCostMissing,
};

type FigureName = keyof typeof LINE_FIGURES;

export interface SoldLineTotals {
  shareCents: number;
  costCents: number;
  vatCents: number;
  /** Without the items that were refunded within the period. */
  soldItemCount: number;
  missingCostCount: number;
}

/** Selects `value` and the figures: monthly totals for whole months, and lines for other days. */
function selectFigures(scope: ReportScope, dimension: RankingDimension, names: FigureName[]): SQL {
  const { months, rest } = splitByMonth(scope);
  const { locationId } = scope;
  const lineFigures = names.map((name) => sql`${LINE_FIGURES[name]} as ${sql.raw(name)}`);
  const selects = rest.map(
    (range) => sql`select coalesce(${DIMENSION_COLUMNS[dimension]}, '') as value,
      ${sql.join(lineFigures, sql`, `)}
      from ${saleLines} where ${matchScope(saleLines, { ...range, locationId })}`,
  );
  if (months) {
    selects.push(sql`select value, ${sql.raw(names.join(', '))} from monthly_line_totals
      where dimension = ${dimension} and line_count > 0
        and month between ${months.from.slice(0, 7)} and ${months.to.slice(0, 7)}
        and ${locationId ? sql`location_id = ${locationId}` : sql`true`}`);
  }
  return sql.join(selects, sql` union all `);
}

/** Sums the lines sold in `scope`, before refunds. The key is '' for lines without a value. */
export async function sumNetByValue(
  db: Db,
  scope: ReportScope,
  dimension: RankingDimension,
): Promise<Map<string, number>> {
  const figures = selectFigures(scope, dimension, ['net_cents']);
  return new Map(
    await db.all<[string, number]>(
      sql`select value, sum(net_cents) from (${figures}) group by value`,
    ),
  );
}

/** Sums the lines sold in `scope`; the amounts are before refunds. */
export async function sumSoldLines(db: Db, scope: ReportScope): Promise<SoldLineTotals> {
  const names: FigureName[] = [
    'share_cents',
    'cost_cents',
    'vat_cents',
    'sold_item_count',
    'missing_cost_count',
  ];
  const sums = names.map((name) => sumColumn(sql.raw(name)));
  const [shareCents, costCents, vatCents, unrefundedCount, missingCostCount] = await db.get<
    [number, number, number, number, number]
  >(sql`select ${sql.join(sums, sql`, `)} from (${selectFigures(scope, 'category', names)})`);
  const [laterRefundedCount] = await db.get<
    [number]
  >(sql`select count(*) from ${saleLines} not indexed
    where rowid in (${selectLinesRefundedAfter(scope.to)})
      and ${matchScope(saleLines, scope)} and ${isItemLine}`);
  const soldItemCount = unrefundedCount + laterRefundedCount;
  return { shareCents, costCents, vatCents, soldItemCount, missingCostCount };
}

/** Lists every value of `dimension` that a sale line has ever had. */
export async function listValues(db: Db, dimension: RankingDimension): Promise<string[]> {
  const rows = await db.all<[string]>(
    sql`select distinct value from monthly_line_totals where dimension = ${dimension}`,
  );
  return rows.map(([value]) => value);
}
