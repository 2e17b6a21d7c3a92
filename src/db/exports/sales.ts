import { sql } from 'drizzle-orm';

import type { DateRange } from '@/domain/period';

import {
  lineCostCents,
  lineNetCents,
  lineRefundDate,
  lineShareCents,
  matchScope,
  refundedLinesSource,
  reversedCents,
} from '../queries/lineFigures';
import { isMarginCostMissing } from '../queries/vatSummary';
import { consignors, locations, refundLines, refunds, saleLines, sales } from '../schema';
import {
  createQueryDataSet,
  CURRENCY_COLUMN,
  lookUp,
  lookUpCategoryPath,
  lookUpMemberName,
  type DataSet,
} from './dataSet';

export function createSaleLineDataSet(range: DateRange): DataSet {
  const dataSet = createQueryDataSet({
    tables: [sales, saleLines],
    source: sql`${sales} cross join ${saleLines} on ${saleLines.saleId} = ${sales.id}`,
    sortKey: [sales.businessDate, sales.createdAt, sales.id, saleLines.lineIndex, saleLines.id],
    range,
    columns: {
      date: ['text', sales.businessDate],
      time: ['time', sales.createdAt],
      number: ['text', sales.number],
      sku: ['text', saleLines.skuSnapshot],
      title: ['text', saleLines.titleSnapshot],
      price: ['money', saleLines.priceCents],
      discount: ['money', saleLines.discountCents],
      net: ['money', lineNetCents],
      method: ['text', sales.method],
      seller: lookUpMemberName(sales.memberId),
      location: ['text', lookUp(locations.name, sales.locationId)],
      consignor: ['text', lookUp(consignors.name, saleLines.consignorId)],
      commission_pct: ['number', saleLines.commissionPct],
      consignor_share: ['money', lineShareCents],
      refund_date: ['text', lineRefundDate],
      category: lookUpCategoryPath(saleLines.categoryId),
      brand: ['text', saleLines.brandSnapshot],
      cost: ['money', lineCostCents],
      vat_scheme: ['text', saleLines.vatScheme],
      vat_rate_pct: ['number', saleLines.vatRatePct],
      vat: ['money', saleLines.vatCents],
      cost_missing: ['boolean', isMarginCostMissing],
      conflict: ['text', saleLines.conflictStatus],
      currency: CURRENCY_COLUMN,
    },
  });
  // A line has its sale's date, so counting needs no join.
  return {
    ...dataSet,
    countRows: async (db) => db.$count(saleLines, matchScope(saleLines, range)),
  };
}

export function createSaleDataSet(range: DateRange): DataSet {
  const ownLines = sql`from ${saleLines} where ${saleLines.saleId} = ${sales.id}`;
  return createQueryDataSet({
    tables: [sales],
    source: sales,
    sortKey: [sales.businessDate, sales.createdAt, sales.id],
    range,
    columns: {
      date: ['text', sales.businessDate],
      time: ['time', sales.createdAt],
      number: ['text', sales.number],
      line_count: ['number', sql`(select count(*) ${ownLines})`],
      discount: ['money', sales.discountCents],
      total: ['money', sales.totalCents],
      vat: ['money', sql`(select sum(${saleLines.vatCents}) ${ownLines})`],
      method: ['text', sales.method],
      cash: ['money', sales.cashCents],
      card: ['money', sales.cardCents],
      other: ['money', sales.otherCents],
      card_reference: ['text', sales.cardPaymentRef],
      seller: lookUpMemberName(sales.memberId),
      location: ['text', lookUp(locations.name, sales.locationId)],
      status: ['text', sales.status],
      currency: CURRENCY_COLUMN,
    },
  });
}

export function createRefundDataSet(range: DateRange): DataSet {
  return createQueryDataSet({
    tables: [refunds, refundLines],
    source: refundedLinesSource,
    sortKey: [refunds.businessDate, refunds.createdAt, refundLines.id],
    range,
    columns: {
      date: ['text', refunds.businessDate],
      time: ['time', refunds.createdAt],
      sale_number: ['text', lookUp(sales.number, refunds.saleId)],
      sale_date: ['text', saleLines.businessDate],
      sku: ['text', saleLines.skuSnapshot],
      title: ['text', saleLines.titleSnapshot],
      amount: ['money', sql`-${refundLines.amountCents}`],
      method: ['text', refunds.method],
      reason: ['text', refunds.reason],
      refunded_by: lookUpMemberName(refunds.memberId),
      location: ['text', lookUp(locations.name, refunds.locationId)],
      cash: ['money', sql`-${refundLines.cashCents}`],
      card: ['money', sql`-${refundLines.cardCents}`],
      other: ['money', sql`-${refundLines.otherCents}`],
      consignor: ['text', lookUp(consignors.name, saleLines.consignorId)],
      consignor_share: ['money', sql`-${reversedCents.share}`],
      vat_scheme: ['text', saleLines.vatScheme],
      vat_rate_pct: ['number', saleLines.vatRatePct],
      vat: ['money', sql`-${reversedCents.vat}`],
      conflict: ['text', refundLines.conflictStatus],
      currency: CURRENCY_COLUMN,
    },
  });
}
