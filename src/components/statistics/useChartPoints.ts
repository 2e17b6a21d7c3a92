import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Statistics } from '@/db/statistics';
import type { SeriesPoint } from '@/db/statistics/series';
import { formatHour } from '@/domain/format';
import { getBusinessDate, getBusinessHour } from '@/domain/period';
import { useDateLocale, useFormatters } from '@/hooks/useFormatters';
import { useShop } from '@/hooks/useShop';
import { useCurrentTime } from '@/hooks/useToday';

export interface ChartPoint {
  axisLabel: string;
  /** Null for a point that lies in the future. */
  revenueCents: number | null;
  previousRevenueCents: number | null;
  /** The point's figures as text, for the tooltip and for a screen reader. */
  amount: string;
  facts: string[];
}

export function useChartPoints({ period, series }: Statistics): ChartPoint[] {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatCount } = useFormatters();
  const locale = useDateLocale();
  const { timeZone } = useShop();
  const now = useCurrentTime();
  const today = getBusinessDate(now, timeZone);
  const currentHour = getBusinessHour(now, timeZone);

  return useMemo(() => {
    function getLabels({ from, hour }: SeriesPoint): [axisLabel: string, name: string] {
      if (hour !== undefined) return [formatHour(hour, locale), formatHour(hour, locale)];
      if (series.unit === 'month') {
        const name = formatDate(from, 'monthYear');
        return [series.points.length > 24 ? name : formatDate(from, 'month'), name];
      }
      const name = formatDate(from, 'weekdayDayMonth');
      if (period.kind === 'month') return [formatCount(Number(from.slice(8))), name];
      return [formatDate(from, period.kind === 'week' ? 'weekday' : 'dayMonth'), name];
    }

    // A device whose clock is ahead can date a sale in the future; it is drawn nevertheless.
    const lastElapsedIndex = Math.max(
      0,
      ...series.points.map(({ from, hour = 0, totals }, index) => {
        const hasBegun = from < today || (from === today && hour <= currentHour);
        return hasBegun || totals.saleCount > 0 || totals.refundsCents > 0 ? index : 0;
      }),
    );

    return series.points.map((point, index) => {
      const { totals, previousRevenueCents } = point;
      const [axisLabel, name] = getLabels(point);
      const facts: string[] = [t('statistics.chart.point', { name, count: totals.saleCount })];
      if (totals.refundsCents > 0) {
        facts.push(t('statistics.chart.refunds', { amount: formatMoney(totals.refundsCents) }));
      }
      if (previousRevenueCents !== null) {
        facts.push(t('statistics.chart.previous', { amount: formatMoney(previousRevenueCents) }));
      }
      const revenueCents = index <= lastElapsedIndex ? totals.revenueCents : null;
      return {
        axisLabel,
        revenueCents,
        previousRevenueCents,
        amount: formatMoney(totals.revenueCents),
        facts,
      };
    });
  }, [period.kind, series, today, currentHour, locale, t, formatDate, formatMoney, formatCount]);
}
