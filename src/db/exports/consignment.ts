import { sql, type SQL } from 'drizzle-orm';

import { formatPayoutReference } from '@/domain/payout';
import { addPlainDays, LATEST_DATE, type DateRange } from '@/domain/period';

import { BALANCE_TABLES, consignorBalanceCents } from '../queries/balances';
import { lineRefundDate, lineShareCents } from '../queries/lineFigures';
import { isVoided } from '../queries/payouts';
import { consignorAdjustments, consignors, locations, payouts, saleLines } from '../schema';
import { sumColumn } from '../sumColumn';
import {
  createQueryDataSet,
  CURRENCY_COLUMN,
  lookUp,
  lookUpMemberName,
  type DataSet,
} from './dataSet';

export function createPayoutDataSet(range: DateRange): DataSet {
  return createQueryDataSet({
    tables: [payouts],
    source: payouts,
    sortKey: [payouts.businessDate, payouts.createdAt, payouts.id],
    range,
    columns: {
      date: ['text', payouts.businessDate],
      reference: ['text', payouts.id, () => Promise.resolve(formatPayoutReference)],
      consignor: ['text', lookUp(consignors.name, payouts.consignorId)],
      amount: ['money', payouts.amountCents],
      method: ['text', payouts.method],
      iban: ['text', payouts.iban],
      period_from: ['text', payouts.periodFrom],
      period_to: ['text', payouts.periodTo],
      line_count: ['number', sql`json_array_length(${payouts.lineIds})`],
      voided: ['boolean', isVoided],
      recorded_by: lookUpMemberName(payouts.memberId),
      location: ['text', lookUp(locations.name, payouts.locationId)],
      currency: CURRENCY_COLUMN,
    },
  });
}

/** What moved the balance of the enclosing query's consignor within the range. */
function sumMovements({ from, to }: DateRange): Record<'shares' | 'adjustments' | 'paid', SQL> {
  const inRange = sql`between ${from} and ${to}`;
  const sumShares = sql`select ${sumColumn(lineShareCents)} from ${saleLines}
    where ${saleLines.consignorId} = ${consignors.id}`;
  return {
    shares: sql`((${sumShares} and ${saleLines.businessDate} ${inRange})
      - (${sumShares} and ${saleLines.refunded} and ${lineRefundDate} ${inRange}))`,
    adjustments: sql`(select ${sumColumn(consignorAdjustments.amountCents)}
      from ${consignorAdjustments} where ${consignorAdjustments.consignorId} = ${consignors.id}
        and ${consignorAdjustments.deletedAt} is null
        and ${consignorAdjustments.businessDate} ${inRange})`,
    paid: sql`(select ${sumColumn(payouts.amountCents)} from ${payouts}
      where ${payouts.consignorId} = ${consignors.id} and ${payouts.businessDate} ${inRange})`,
  };
}

/** The current balance without the movements from `date` on. */
function selectBalanceBefore(date: string): SQL {
  const { shares, adjustments, paid } = sumMovements({ from: date, to: LATEST_DATE });
  return sql`(${consignorBalanceCents} - ${shares} - ${adjustments} + ${paid})`;
}

/** Every consignor. A deleted one is listed only with a balance or a movement. */
export function createBalanceDataSet(range: DateRange): DataSet {
  const opening = selectBalanceBefore(range.from);
  const { shares, adjustments, paid } = sumMovements(range);
  return createQueryDataSet({
    tables: [consignors, ...BALANCE_TABLES],
    source: consignors,
    sortKey: [consignors.name, consignors.id],
    condition: sql`${consignors.deletedAt} is null
      or ${opening} != 0 or ${shares} != 0 or ${adjustments} != 0 or ${paid} != 0`,
    columns: {
      consignor: ['text', consignors.name],
      opening: ['money', opening],
      shares: ['money', shares],
      adjustments: ['money', adjustments],
      payouts: ['money', paid],
      closing: ['money', selectBalanceBefore(addPlainDays(range.to, 1))],
      currency: CURRENCY_COLUMN,
    },
  });
}
