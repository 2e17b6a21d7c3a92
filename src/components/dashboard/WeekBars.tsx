import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableArea, Text } from '@/components/ui';
import type { DailyRevenue } from '@/db/queries/revenue';
import { useFormatters } from '@/hooks/useFormatters';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 2;

/** The last day is highlighted. A bar opens its day in the sales history. */
export function WeekBars({ days }: { days: DailyRevenue[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, formatMoney } = useFormatters();
  const maxCents = Math.max(1, ...days.map((day) => day.revenueCents));

  return (
    <View className="-mx-1 flex-row">
      {days.map(({ businessDate: date, revenueCents, saleCount }, index) => {
        const isToday = index === days.length - 1;
        const height = Math.max(MIN_BAR_HEIGHT, (revenueCents / maxCents) * MAX_BAR_HEIGHT);
        return (
          <PressableArea
            key={date}
            aria-label={t('dashboard.dayBar', {
              date: formatDate(date, 'weekdayDayMonthLong'),
              amount: formatMoney(revenueCents),
              count: saleCount,
            })}
            onPress={() =>
              router.navigate({ pathname: '/sales', params: { from: date, to: date } })
            }
            className="min-h-11 flex-1 justify-end gap-1 px-1"
          >
            <View className={isToday ? 'bg-accent' : 'bg-border'} style={{ height }} />
            <Text variant={isToday ? 'captionStrong' : 'caption'} className="text-center">
              {formatDate(date, 'weekdayNarrow')}
            </Text>
          </PressableArea>
        );
      })}
    </View>
  );
}
