import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DrillDownHeader,
  DrillDownScreen,
  NoSalesState,
} from '@/components/statistics/DrillDownScreen';
import { LineEntryList } from '@/components/statistics/LineEntryList';
import { useRouteScope } from '@/components/statistics/scopeParams';
import { RANKING_DIMENSIONS } from '@/domain/statistics';
import { useRankingEntry } from '@/hooks/useStatistics';

function RankingLines(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ dimension?: string; entry?: string }>();
  const { period, locationId } = useRouteScope();
  const dimension = RANKING_DIMENSIONS.find((name) => name === params.dimension) ?? 'category';
  const filter = { ...period, locationId, rankingEntry: { dimension, key: params.entry ?? '' } };
  const entry = useRankingEntry(filter).data;
  if (entry === null) return <NoSalesState />;

  const title = entry ? entry.name || t(`statistics.unnamed.${dimension}`) : t('statistics.sales');
  return (
    <LineEntryList
      filter={filter}
      amountField="revenueCents"
      header={<DrillDownHeader title={title} amountCents={entry?.revenueCents} />}
    />
  );
}

export default function RankingLinesScreen(): ReactElement {
  return (
    <DrillDownScreen>
      <RankingLines />
    </DrillDownScreen>
  );
}
