import { sumCents } from '@/domain/money';
import { getPartCents, PAYMENT_METHODS, sumParts, type PaymentMethod } from '@/domain/refund';
import type { ReportPeriod } from '@/domain/reportPeriod';
import {
  calculateAverageBasket,
  calculateSellThroughPct,
  type RankingDimension,
} from '@/domain/statistics';

import type { Db } from '../localDatabase';
import { matchScope, type ReportScope } from '../queries/lineFigures';
import { REVENUE_TABLES, sumRevenue, type RevenueTotals } from '../queries/revenue';
import { categories, consignors, items, saleLines, sales } from '../schema';
import { sumColumn } from '../sumColumn';
import { sumSoldLines } from './lineTotals';
import { listRanking, listTopLines, type RankingEntry, type TopLine } from './rankings';
import { listRefundedAmounts, type RefundedAmounts } from './refundedLines';
import { getRevenueSeries, type RevenueSeries } from './series';
import { countEndStock } from './stock';

export const STATISTICS_TABLES = [...REVENUE_TABLES, saleLines, items, categories, consignors];

export interface StatisticsRequest {
  period: ReportPeriod;
  locationId: string | null;
  timeZone: string;
}

/** Each amount is net of the period's refunds. */
export interface Earnings {
  shareCents: number;
  costCents: number;
  /** Revenue less consignor shares and cost; it still includes VAT. */
  keptCents: number;
  vatCents: number;
  /** Lines of the shop's own without a recorded cost. */
  missingCostCount: number;
}

export interface Statistics {
  period: ReportPeriod;
  locationId: string | null;
  totals: RevenueTotals;
  series: RevenueSeries;
  averageBasketCents: number | null;
  sellThroughPct: number | null;
  earnings: Earnings;
  /** Split payments count by their parts. */
  methods: { method: PaymentMethod; revenueCents: number }[];
  rankings: Record<RankingDimension, RankingEntry[]>;
  topLines: TopLine[];
}

async function listMethodRevenue(
  db: Db,
  scope: ReportScope,
  refundedAmounts: RefundedAmounts[],
): Promise<Statistics['methods']> {
  const paidCents = await db
    .select({
      cash: sumColumn(sales.cashCents),
      card: sumColumn(sales.cardCents),
      other: sumColumn(sales.otherCents),
    })
    .from(sales)
    .where(matchScope(sales, scope))
    .get();
  const refundedParts = sumParts(refundedAmounts);
  return PAYMENT_METHODS.map((method) => ({
    method,
    revenueCents: (paidCents?.[method] ?? 0) - getPartCents(refundedParts, method),
  }));
}

export async function getStatistics(db: Db, request: StatisticsRequest): Promise<Statistics> {
  const { period, locationId } = request;
  const scope = { ...period, locationId };
  const refundedAmounts = await listRefundedAmounts(db, scope);
  const listRankingBy = (dimension: RankingDimension): Promise<RankingEntry[]> =>
    listRanking(db, scope, { dimension, refundedAmounts });
  const [series, sold, endStockCount, methods, topLines, category, consignor, brand] =
    await Promise.all([
      getRevenueSeries(db, period, request),
      sumSoldLines(db, scope),
      countEndStock(db, scope),
      listMethodRevenue(db, scope, refundedAmounts),
      listTopLines(db, scope),
      listRankingBy('category'),
      listRankingBy('consignor'),
      listRankingBy('brand'),
    ]);

  const totals = sumRevenue(series.points.map((point) => point.totals));
  const subtractRefunds = (field: 'shareCents' | 'costCents' | 'vatCents'): number =>
    sold[field] - sumCents(refundedAmounts.map((refund) => refund[field]));
  const shareCents = subtractRefunds('shareCents');
  const costCents = subtractRefunds('costCents');
  return {
    period,
    locationId,
    totals,
    series,
    averageBasketCents: calculateAverageBasket(totals),
    sellThroughPct: calculateSellThroughPct(sold.soldItemCount, endStockCount),
    earnings: {
      shareCents,
      costCents,
      keptCents: totals.revenueCents - shareCents - costCents,
      vatCents: subtractRefunds('vatCents'),
      missingCostCount: sold.missingCostCount,
    },
    methods,
    rankings: { category, consignor, brand },
    topLines,
  };
}

/** Resolves to null when no line of the period has `key`. */
export async function findRankingEntry(
  db: Db,
  scope: ReportScope,
  { dimension, key }: { dimension: RankingDimension; key: string },
): Promise<RankingEntry | null> {
  const refundedAmounts = await listRefundedAmounts(db, scope);
  const [entry] = await listRanking(db, scope, { dimension, refundedAmounts, onlyKey: key });
  return entry ?? null;
}
