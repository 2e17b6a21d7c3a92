import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccessGuard } from '@/components/access/AccessGuard';
import { EarningsSection } from '@/components/statistics/EarningsSection';
import { MethodSection } from '@/components/statistics/MethodSection';
import { PeriodPicker } from '@/components/statistics/PeriodPicker';
import { RankingSection } from '@/components/statistics/RankingSection';
import { RevenueOverview } from '@/components/statistics/RevenueOverview';
import { StatisticsSkeleton } from '@/components/statistics/StatisticsSkeleton';
import { StockAgeSection } from '@/components/statistics/StockAgeSection';
import { useRoutePeriod } from '@/components/statistics/useRoutePeriod';
import {
  FilterChip,
  IconButton,
  Notice,
  QueryState,
  Screen,
  Section,
  StackHeader,
} from '@/components/ui';
import type { Statistics } from '@/db/statistics';
import { useLocations } from '@/hooks/useLocations';
import { useStatistics } from '@/hooks/useStatistics';
import { useToday } from '@/hooks/useToday';

function NoSalesNotice({ statistics }: { statistics: Statistics }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isRunning = statistics.period.to >= useToday();
  const action = { label: t('statistics.empty.action'), onPress: () => router.push('/checkout') };
  return (
    <Section className="pb-4">
      <Notice
        title={t('statistics.empty.title')}
        message={t(isRunning ? 'statistics.empty.message' : 'statistics.empty.pastMessage')}
        action={isRunning ? action : undefined}
      />
    </Section>
  );
}

function PeriodFigures({ statistics }: { statistics: Statistics }): ReactElement {
  const { saleCount, refundsCents } = statistics.totals;
  if (saleCount === 0 && refundsCents === 0) {
    return (
      <>
        <NoSalesNotice statistics={statistics} />
        <RevenueOverview statistics={statistics} />
      </>
    );
  }
  return (
    <>
      <RevenueOverview statistics={statistics} />
      <RankingSection statistics={statistics} names={['category', 'item']} />
      <EarningsSection statistics={statistics} />
      <MethodSection statistics={statistics} />
      <RankingSection statistics={statistics} names={['consignor', 'brand']} />
    </>
  );
}

function StatisticsReport(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const locations = useLocations().data ?? [];
  const [period, setPeriod] = useState(useRoutePeriod());
  const [chosenLocationId, setChosenLocationId] = useState<string | null>(null);
  // The chosen location may have been deleted on another device.
  const locationId = locations.find(({ id }) => id === chosenLocationId)?.id ?? null;
  const query = useStatistics({ period, locationId });

  const actions = (
    <>
      {locations.length > 1 ? (
        <View className="max-w-[55%]">
          <FilterChip
            label={t('statistics.location')}
            clearLabel={t('statistics.allLocations')}
            options={locations.map(({ id, name }) => ({ value: id, label: name }))}
            value={locationId}
            onChange={setChosenLocationId}
          />
        </View>
      ) : null}
      <IconButton
        icon="share"
        label={t('export.title')}
        onPress={() => router.push({ pathname: '/export', params: { ...period } })}
      />
    </>
  );
  return (
    <Screen
      header={
        <StackHeader
          backLabel={t('common.tabs.more')}
          title={t('statistics.title')}
          actions={actions}
        />
      }
    >
      <Section>
        <PeriodPicker value={period} onChange={setPeriod} />
      </Section>
      <QueryState query={query} skeleton={<StatisticsSkeleton />}>
        {(statistics) => (
          <>
            <PeriodFigures statistics={statistics} />
            <StockAgeSection locationId={locationId} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export default function StatisticsScreen(): ReactElement {
  return (
    <AccessGuard action="viewStatistics">
      <StatisticsReport />
    </AccessGuard>
  );
}
