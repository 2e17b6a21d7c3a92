import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, HeroFigure, Text } from '@/components/ui';
import type { Dashboard } from '@/db/queries/dashboard';
import { useFormatters } from '@/hooks/useFormatters';

interface RevenueFigureProps extends Pick<Dashboard, 'today' | 'lastWeekRevenueCents'> {
  weekday: string;
}

function Comparison({ today, lastWeekRevenueCents, weekday }: RevenueFigureProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercentage } = useFormatters();
  // A percentage says nothing unless both days have revenue.
  if (lastWeekRevenueCents <= 0 || today.revenueCents <= 0) {
    const amount = formatMoney(lastWeekRevenueCents);
    return <Text variant="caption">{t('dashboard.lastWeekAmount', { amount, weekday })}</Text>;
  }
  const changePct = Math.round((today.revenueCents / lastWeekRevenueCents - 1) * 100);
  return (
    <View accessible className="flex-row items-center gap-2">
      <Badge
        tone={changePct > 0 ? 'success' : 'neutral'}
        label={(changePct > 0 ? '+' : '') + formatPercentage(changePct, 0)}
      />
      <Text variant="caption" className="shrink">
        {t('dashboard.comparison', { weekday })}
      </Text>
    </View>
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
