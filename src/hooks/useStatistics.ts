import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { getRevenueTotals, REVENUE_TABLES, type RevenueTotals } from '@/db/queries/revenue';
import { items, saleLines, type Item } from '@/db/schema';
import {
  findRankingEntry,
  getStatistics,
  STATISTICS_TABLES,
  type Statistics,
} from '@/db/statistics';
import {
  listLineEntries,
  type LineCursor,
  type LineEntry,
  type LineFilter,
} from '@/db/statistics/lineEntries';
import type { RankingEntry } from '@/db/statistics/rankings';
import {
  listBandItems,
  listStockBands,
  type StockBand,
  type StockCursor,
} from '@/db/statistics/stock';
import { getComparisonRange, type ReportPeriod } from '@/domain/reportPeriod';
import type { AgeBand } from '@/domain/statistics';

import { useLocalQuery, usePagedLocalQuery } from './useLocalQuery';
import { useShop } from './useShop';
import { useCurrentTime, useToday } from './useToday';

export interface StatisticsScope {
  period: ReportPeriod;
  locationId: string | null;
}

export function useStatistics(scope: StatisticsScope): UseQueryResult<Statistics> {
  const request = { ...scope, timeZone: useShop().timeZone };
  return useLocalQuery({
    key: ['statistics', request],
    tables: STATISTICS_TABLES,
    keepsPreviousData: true,
    query: (db) => getStatistics(db, request),
  });
}

/** The revenue that the period is compared with. While the period runs, it follows the clock. */
export function useComparedRevenue({
  period,
  locationId,
}: StatisticsScope): UseQueryResult<RevenueTotals> {
  const filter = {
    ...getComparisonRange(period, useCurrentTime(), useShop().timeZone),
    locationId,
  };
  return useLocalQuery({
    key: ['comparedRevenue', filter],
    tables: REVENUE_TABLES,
    keepsPreviousData: true,
    query: (db) => getRevenueTotals(db, filter),
  });
}

export function useRankingEntry(filter: Required<LineFilter>): UseQueryResult<RankingEntry | null> {
  return useLocalQuery({
    key: ['rankingEntry', filter],
    tables: STATISTICS_TABLES,
    query: (db) => findRankingEntry(db, filter, filter.rankingEntry),
  });
}

export function useLineEntries(filter: LineFilter): UseInfiniteQueryResult<LineEntry[]> {
  return usePagedLocalQuery({
    key: ['lineEntries', filter],
    tables: [...REVENUE_TABLES, saleLines],
    query: (db, cursor?: LineCursor) => listLineEntries(db, filter, cursor),
  });
}

export function useStockBands(locationId: string | null): UseQueryResult<StockBand[]> {
  const scope = { locationId, today: useToday() };
  return useLocalQuery({
    key: ['stockBands', scope],
    tables: [items],
    keepsPreviousData: true,
    query: (db) => listStockBands(db, scope),
  });
}

export function useBandItems(
  band: AgeBand,
  locationId: string | null,
): UseInfiniteQueryResult<Item[]> {
  const scope = { band, locationId, today: useToday() };
  return usePagedLocalQuery({
    key: ['bandItems', scope],
    tables: [items],
    query: (db, cursor?: StockCursor) => listBandItems(db, scope, cursor),
  });
}
