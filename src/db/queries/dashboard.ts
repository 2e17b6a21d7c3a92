import { addPlainDays, getBusinessDate, getSameTimeOnDate, type DateRange } from '@/domain/period';

import type { Db } from '../localDatabase';
import { getStockSummary, type StockSummary } from './itemEntries';
import { getRevenueTotals, listDailyRevenue, sumRevenue } from './revenue';
import type { DailyRevenue, RevenueTotals } from './revenue';
import { listSaleEntries, type SaleEntry } from './saleHistory';

const DAYS_PER_WEEK = 7;
const LATEST_SALE_COUNT = 5;

export interface Dashboard extends StockSummary {
  today: RevenueTotals;
  /** Revenue on the same weekday last week, up to the same time of day. */
  lastWeekRevenueCents: number;
  /** The seven days that end today. */
  days: DailyRevenue[];
  latestSales: SaleEntry[];
}

export async function getDashboard(db: Db, now: Date, timeZone: string): Promise<Dashboard> {
  const today = getBusinessDate(now, timeZone);
  const week: DateRange = { from: addPlainDays(today, 1 - DAYS_PER_WEEK), to: today };
  const lastWeekDate = addPlainDays(today, -DAYS_PER_WEEK);
  const [days, lastWeek, latestSales, stock] = await Promise.all([
    listDailyRevenue(db, week),
    getRevenueTotals(db, {
      from: lastWeekDate,
      to: lastWeekDate,
      createdUntil: getSameTimeOnDate(now, lastWeekDate, timeZone).toISOString(),
    }),
    listSaleEntries(db, undefined, LATEST_SALE_COUNT),
    getStockSummary(db),
  ]);
  return {
    today: sumRevenue(days.slice(-1)),
    lastWeekRevenueCents: lastWeek.revenueCents,
    days,
    latestSales,
    ...stock,
  };
}
