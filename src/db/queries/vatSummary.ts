import { sql } from 'drizzle-orm';

import type { DateRange } from '@/domain/period';
import type { VatSettings } from '@/domain/vat';

import type { Db } from '../localDatabase';
import { refundLines, refunds, saleLines } from '../schema';
import { sumColumn } from '../sumColumn';
import {
  isCostMissing,
  isFirstRefundLine,
  lineNetCents,
  matchScope,
  refundedLinesSource,
  reversedCents,
} from './lineFigures';

export interface VatGroup extends VatSettings {
  salesCents: number;
  refundsCents: number;
  salesVatCents: number;
  refundedVatCents: number;
  vatCents: number;
  /** The taxed prices or margins without VAT, less refunds: the base of a VAT return. */
  taxBaseCents: number;
  /** Margin-scheme lines that were taxed on their whole price. */
  missingCostCount: number;
}

export const VAT_TABLES = [saleLines, refunds, refundLines];

export const isMarginCostMissing = sql`(${saleLines.vatScheme} = 'margin' and ${isCostMissing})`;

/** The part of a line that `calculateVat` taxed, without the VAT itself. */
const lineTaxBaseCents = sql`(case ${saleLines.vatScheme}
  when 'standard' then ${lineNetCents}
  when 'margin' then max(0, ${lineNetCents} - iif(${saleLines.consignorId} is null,
    coalesce(${saleLines.costCents}, 0), ${saleLines.consignorShareCents}))
  else 0 end - ${saleLines.vatCents})`;

/** Sums the sales and the refunds made in `range`, for each scheme and rate that occurs. */
export function listVatGroups(db: Db, range: DateRange): Promise<VatGroup[]> {
  const settings = sql`${saleLines.vatScheme} as scheme, ${saleLines.vatRatePct} as rate`;
  const figures = sql`
    select ${settings}, ${sumColumn(lineNetCents)} as sold, 0 as refunded,
      ${sumColumn(saleLines.vatCents)} as sold_vat, 0 as refunded_vat,
      ${sumColumn(lineTaxBaseCents)} as tax_base, ${sumColumn(isMarginCostMissing)} as missing
    from ${saleLines} where ${matchScope(saleLines, range)} group by scheme, rate
    union all
    select ${settings}, 0, ${refundLines.amountCents}, 0, ${reversedCents.vat},
      iif(${isFirstRefundLine}, -${lineTaxBaseCents}, 0), 0
    from ${refundedLinesSource} where ${matchScope(refunds, range)}`;
  return db
    .select({
      vatScheme: sql<VatSettings['vatScheme']>`scheme`,
      vatRatePct: sql<number>`rate`,
      salesCents: sql<number>`sum(sold)`,
      refundsCents: sql<number>`sum(refunded)`,
      salesVatCents: sql<number>`sum(sold_vat)`,
      refundedVatCents: sql<number>`sum(refunded_vat)`,
      vatCents: sql<number>`sum(sold_vat - refunded_vat)`,
      taxBaseCents: sql<number>`sum(tax_base)`,
      missingCostCount: sql<number>`sum(missing)`,
    })
    .from(sql`(${figures})`)
    .where(sql`scheme is not null`)
    .groupBy(sql`scheme`, sql`rate`);
}
