import { sql } from 'drizzle-orm';

import type { DateRange } from '@/domain/period';

import { locations, registerClosings as closings } from '../schema';
import {
  createQueryDataSet,
  CURRENCY_COLUMN,
  lookUp,
  lookUpMemberName,
  type DataSet,
} from './dataSet';

export function createRegisterClosingDataSet(range: DateRange): DataSet {
  return createQueryDataSet({
    tables: [closings],
    source: closings,
    sortKey: [closings.businessDate, closings.createdAt, closings.id],
    range,
    columns: {
      date: ['text', closings.businessDate],
      time: ['time', closings.createdAt],
      location: ['text', lookUp(locations.name, closings.locationId)],
      closed_by: lookUpMemberName(closings.memberId),
      sale_count: ['number', sql`json_array_length(${closings.saleIds})`],
      opening_cash: ['money', closings.openingCashCents],
      cash_sales: ['money', closings.cashSalesCents],
      card_sales: ['money', closings.cardSalesCents],
      other_sales: ['money', closings.otherSalesCents],
      cash_refunds: ['money', closings.cashRefundsCents],
      card_refunds: ['money', closings.cardRefundsCents],
      other_refunds: ['money', closings.otherRefundsCents],
      cash_payouts: ['money', closings.cashPayoutsCents],
      cash_in: ['money', closings.cashInCents],
      cash_out: ['money', closings.cashOutCents],
      expected_cash: ['money', closings.expectedCashCents],
      counted_cash: ['money', closings.countedCashCents],
      difference: ['money', sql`${closings.countedCashCents} - ${closings.expectedCashCents}`],
      note: ['text', closings.note],
      currency: CURRENCY_COLUMN,
    },
  });
}
