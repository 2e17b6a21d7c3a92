import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RevenueComparison } from '@/components/statistics/RevenueComparison';
import { HeroFigure } from '@/components/ui';
import type { Dashboard } from '@/db/queries/dashboard';
import { useFormatters } from '@/hooks/useFormatters';

interface RevenueFigureProps extends Pick<Dashboard, 'today' | 'lastWeekRevenueCents'> {
  weekday: string;
}

function Comparison({ today, lastWeekRevenueCents, weekday }: RevenueFigureProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  // A percentage says nothing unless both days have revenue.
  if (lastWeekRevenueCents <= 0 || today.revenueCents <= 0) {
    const amount = formatMoney(lastWeekRevenueCents);
    const caption = t('dashboard.lastWeekAmount', { amount, weekday });
    return <RevenueComparison changePct={null} caption={caption} />;
  }
  const changePct = Math.round((today.revenueCents / lastWeekRevenueCents - 1) * 100);
  return (
    <RevenueComparison changePct={changePct} caption={t('dashboard.comparison', { weekday })} />
  );
}

export function RevenueFigure({
  isCompared,
  ...props
}: RevenueFigureProps & { isCompared: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <View className="gap-1">
      <HeroFigure label={t('dashboard.revenue')} value={formatMoney(props.today.revenueCents)} />
      {isCompared ? <Comparison {...props} /> : null}
    </View>
  );
}
