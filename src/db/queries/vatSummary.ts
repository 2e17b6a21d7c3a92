import { sql } from 'drizzle-orm';

import type { DateRange } from '@/domain/period';
import type { VatSettings } from '@/domain/vat';

import type { Db } from '../localDatabase';
import { refundLines, refunds, saleLines } from '../schema';
import {
  isCostMissing,
  lineNetCents,
  matchScope,
  refundedLinesSource,
  reversedCents,
} from './lineFigures';
import { sumColumn } from './revenue';

export interface VatGroup extends VatSettings {
  salesCents: number;
  refundsCents: number;
  salesVatCents: number;
  refundedVatCents: number;
  vatCents: number;
  /** Margin-scheme lines that were taxed on their whole price. */
  missingCostCount: number;
}

export const VAT_TABLES = [saleLines, refunds, refundLines];

export const isMarginCostMissing = sql`(${saleLines.vatScheme} = 'margin' and ${isCostMissing})`;

/** Sums the sales and the refunds made in `range`, for each scheme and rate that occurs. */
export async function listVatGroups(db: Db, range: DateRange): Promise<VatGroup[]> {
  const settings = sql`${saleLines.vatScheme} as scheme, ${saleLines.vatRatePct} as rate`;
  const rows = await db.all<
    [VatSettings['vatScheme'], number, number, number, number, number, number]
  >(sql`
    select scheme, rate, sum(sold), sum(returned), sum(sold_vat), sum(returned_vat), sum(missing)
    from (
      select ${settings}, ${sumColumn(lineNetCents)} as sold, 0 as returned,
        ${sumColumn(saleLines.vatCents)} as sold_vat, 0 as returned_vat,
        ${sumColumn(isMarginCostMissing)} as missing
      from ${saleLines} where ${matchScope(saleLines, range)} group by scheme, rate
      union all
      select ${settings}, 0, ${refundLines.amountCents}, 0, ${reversedCents.vat}, 0
      from ${refundedLinesSource} where ${matchScope(refunds, range)}
    )
    where scheme is not null group by scheme, rate`);
  return rows.map(
    ([
      vatScheme,
      vatRatePct,
      salesCents,
      refundsCents,
      salesVatCents,
      refundedVatCents,
      missingCostCount,
    ]) => ({
      vatScheme,
      vatRatePct,
      salesCents,
      refundsCents,
      salesVatCents,
      refundedVatCents,
      vatCents: salesVatCents - refundedVatCents,
      missingCostCount,
    }),
  );
}
