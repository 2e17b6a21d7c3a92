import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroFigure, Section, StatTile, StatTileRow } from '@/components/ui';
import type { Statistics } from '@/db/statistics';
import { calculateChangePct } from '@/domain/statistics';
import { useFormatters } from '@/hooks/useFormatters';
import { useComparedRevenue } from '@/hooks/useStatistics';
import { useToday } from '@/hooks/useToday';

import { RevenueChart } from './RevenueChart';
import { RevenueComparison } from './RevenueComparison';
import { buildScopeParams } from './scopeParams';

const NO_VALUE = '–';

function RevenueHero({ statistics }: { statistics: Statistics }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { period, totals } = statistics;
  const isRunning = period.to >= useToday();
  const previousCents = useComparedRevenue(statistics).data?.revenueCents;
  const changePct = calculateChangePct(totals.revenueCents, previousCents ?? 0);
  const comparison = t(`statistics.comparison.${isRunning ? 'running' : 'ended'}.${period.kind}`, {
    amount: previousCents === undefined ? NO_VALUE : formatMoney(previousCents),
  });
  return (
    <View className="gap-1">
      <HeroFigure label={t('statistics.revenue')} value={formatMoney(totals.revenueCents)} />
      <RevenueComparison changePct={changePct} caption={comparison} />
    </View>
  );
}

export function RevenueOverview({ statistics }: { statistics: Statistics }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney, formatCount, formatPercentage } = useFormatters();
  const { period, totals, averageBasketCents, sellThroughPct } = statistics;
  const params = buildScopeParams(statistics);
  return (
    <Section>
      <RevenueHero statistics={statistics} />
      <RevenueChart key={period.from + period.to} statistics={statistics} />
      <StatTileRow>
        <StatTile
          label={t('statistics.sales')}
          value={formatCount(totals.saleCount)}
          onPress={() => router.push({ pathname: '/statistics/sales', params })}
        />
        <StatTile
          label={t('statistics.basket')}
          value={averageBasketCents === null ? NO_VALUE : formatMoney(averageBasketCents)}
        />
        <StatTile
          label={t('statistics.sellThrough')}
          value={
            sellThroughPct === null
              ? NO_VALUE
              : formatPercentage(sellThroughPct, sellThroughPct < 10 ? 1 : 0)
          }
        />
      </StatTileRow>
    </Section>
  );
}
