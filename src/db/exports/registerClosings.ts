import type { DateRange } from '@/domain/period';
import { getDifferenceCents } from '@/domain/registerClosing';

import { listClosingsInPeriod } from '../queries/registerClosings';
import { registerClosings } from '../schema';
import { createListDataSet, type DataSet } from './dataSet';

export function createRegisterClosingDataSet(range: DateRange): DataSet {
  return createListDataSet({
    tables: [registerClosings],
    listRows: (db) => listClosingsInPeriod(db, range),
    columns: {
      date: ['text', (closing) => closing.businessDate],
      time: ['time', (closing) => closing.createdAt],
      location: ['text', (closing) => closing.locationName],
      closed_by: ['text', (closing) => closing.memberName],
      sale_count: ['number', (closing) => closing.saleCount],
      late_sale_count: ['number', (closing) => closing.lateSaleCount],
      opening_cash: ['money', (closing) => closing.openingCashCents],
      cash_sales: ['money', (closing) => closing.cashSalesCents],
      card_sales: ['money', (closing) => closing.cardSalesCents],
      other_sales: ['money', (closing) => closing.otherSalesCents],
      cash_refunds: ['money', (closing) => closing.cashRefundsCents],
      card_refunds: ['money', (closing) => closing.cardRefundsCents],
      other_refunds: ['money', (closing) => closing.otherRefundsCents],
      cash_payouts: ['money', (closing) => closing.cashPayoutsCents],
      cash_in: ['money', (closing) => closing.cashInCents],
      cash_out: ['money', (closing) => closing.cashOutCents],
      expected_cash: ['money', (closing) => closing.expectedCashCents],
      counted_cash: ['money', (closing) => closing.countedCashCents],
      difference: ['money', getDifferenceCents],
      note: ['text', (closing) => closing.note],
    },
  });
}
