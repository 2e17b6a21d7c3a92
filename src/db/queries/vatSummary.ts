import { sql } from 'drizzle-orm';

import type { DateRange } from '@/domain/period';
import type { VatSettings } from '@/domain/vat';

import type { Db } from '../localDatabase';
import { refundLines, refunds, saleLines } from '../schema';
import {
  isCostMissing,
  isFirstRefundLine,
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

type VatRow = [VatSettings['vatScheme'], number, number, number, number, number, number, number];

function buildVatGroup(row: VatRow): VatGroup {
  const [
    vatScheme,
    vatRatePct,
    salesCents,
    refundsCents,
    salesVatCents,
    refundedVatCents,
    taxBaseCents,
    missingCostCount,
  ] = row;
  const vatCents = salesVatCents - refundedVatCents;
  return {
    vatScheme,
    vatRatePct,
    salesCents,
    refundsCents,
    salesVatCents,
    refundedVatCents,
    vatCents,
    taxBaseCents,
    missingCostCount,
  };
}

/** Sums the sales and the refunds made in `range`, for each scheme and rate that occurs. */
export async function listVatGroups(db: Db, range: DateRange): Promise<VatGroup[]> {
  const settings = sql`${saleLines.vatScheme} as scheme, ${saleLines.vatRatePct} as rate`;
  const rows = await db.all<VatRow>(sql`
    select scheme, rate, sum(sold), sum(refunded), sum(sold_vat), sum(refunded_vat),
      sum(tax_base), sum(missing)
    from (
      select ${settings}, ${sumColumn(lineNetCents)} as sold, 0 as refunded,
        ${sumColumn(saleLines.vatCents)} as sold_vat, 0 as refunded_vat,
        ${sumColumn(lineTaxBaseCents)} as tax_base, ${sumColumn(isMarginCostMissing)} as missing
      from ${saleLines} where ${matchScope(saleLines, range)} group by scheme, rate
      union all
      select ${settings}, 0, ${refundLines.amountCents}, 0, ${reversedCents.vat},
        iif(${isFirstRefundLine}, -${lineTaxBaseCents}, 0), 0
      from ${refundedLinesSource} where ${matchScope(refunds, range)}
    )
    where scheme is not null group by scheme, rate`);
  return rows.map(buildVatGroup);
}
