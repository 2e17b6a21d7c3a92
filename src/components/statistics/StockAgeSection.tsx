import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryState, SectionHeader, SkeletonRows } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useStockBands } from '@/hooks/useStatistics';

import { BarList } from './BarList';
import { formatAgeBand } from './formatAgeBand';

export function StockAgeSection({
  locationId,
}: {
  locationId: string | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatWholeMoney } = useFormatters();
  const query = useStockBands(locationId);
  if (query.data?.every((band) => band.itemCount === 0)) return null;
  return (
    <View className="pt-2">
      <SectionHeader title={t('statistics.stock.title')} />
      <QueryState query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {(bands) => (
          <BarList
            bars={bands.map((band) => ({
              key: String(band.minDays),
              name: formatAgeBand(band),
              detail: t('catalog.itemCount', { count: band.itemCount }),
              amount: formatWholeMoney(band.valueCents),
              value: band.valueCents,
              onPress: () =>
                router.push({
                  pathname: '/statistics/stock',
                  params: { minDays: band.minDays, ...(locationId && { locationId }) },
                }),
            }))}
          />
        )}
      </QueryState>
    </View>
  );
}
