import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '@/components/inventory/ItemRow';
import { DrillDownHeader, DrillDownScreen } from '@/components/statistics/DrillDownScreen';
import { formatAgeBand } from '@/components/statistics/formatAgeBand';
import { useRouteScope } from '@/components/statistics/scopeParams';
import { EmptyState, PagedList } from '@/components/ui';
import { countDaysBetween } from '@/domain/period';
import { AGE_BANDS } from '@/domain/statistics';
import { useBandItems, useStockBands } from '@/hooks/useStatistics';
import { useToday } from '@/hooks/useToday';

function BandItems(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const { locationId } = useRouteScope();
  const params = useLocalSearchParams<{ minDays?: string }>();
  const band = AGE_BANDS.find(({ minDays }) => String(minDays) === params.minDays) ?? AGE_BANDS[0];
  const totals = useStockBands(locationId).data?.find(({ minDays }) => minDays === band.minDays);
  const query = useBandItems(band, locationId);
  return (
    <PagedList
      query={query}
      rows={query.data}
      keyExtractor={(item) => item.id}
      header={
        <DrillDownHeader
          title={formatAgeBand(band)}
          amountCents={totals?.valueCents}
          caption={
            totals
              ? t('statistics.stock.caption', { count: totals.itemCount })
              : t('common.loading')
          }
        />
      }
      empty={
        <EmptyState
          icon="box"
          title={t('statistics.stock.emptyTitle')}
          message={t('statistics.stock.emptyMessage')}
        />
      }
      renderRow={(item) => (
        <ItemRow
          item={item}
          caption={t('statistics.stock.age', {
            count: Math.max(0, countDaysBetween(item.intakeDate, today)),
          })}
          onPress={({ id }) => router.push(`/items/${id}`)}
        />
      )}
    />
  );
}

export default function StockAgeScreen(): ReactElement {
  return (
    <DrillDownScreen>
      <BandItems />
    </DrillDownScreen>
  );
}
