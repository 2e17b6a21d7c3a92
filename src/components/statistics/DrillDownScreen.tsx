import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccessGuard } from '@/components/access/AccessGuard';
import { EmptyState, HeroFigure, Screen, StackHeader, Text } from '@/components/ui';
import { joinFacts } from '@/domain/joinFacts';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocations } from '@/hooks/useLocations';

import { useRouteScope } from './scopeParams';
import { usePeriodLabel } from './usePeriodLabel';

/** The frame of a list of the rows behind one figure. */
export function DrillDownScreen({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <AccessGuard action="viewStatistics">
      <Screen layout="fixed" header={<StackHeader backLabel={t('statistics.title')} />}>
        {children}
      </Screen>
    </AccessGuard>
  );
}

interface DrillDownHeaderProps {
  title: string;
  /** Undefined while loading. */
  amountCents: number | undefined;
  /** Replaces the route's period. */
  caption?: string;
}

export function DrillDownHeader({
  title,
  amountCents,
  caption,
}: DrillDownHeaderProps): ReactElement {
  const { formatMoney } = useFormatters();
  const { period, locationId } = useRouteScope();
  const periodLabel = usePeriodLabel(period);
  const location = useLocations().data?.find(({ id }) => id === locationId);
  return (
    <View className="gap-3 border-b border-border px-gutter pb-4">
      <Text role="heading" variant="title" numberOfLines={3}>
        {title}
      </Text>
      <HeroFigure
        label={joinFacts(caption ?? periodLabel, location?.name)}
        value={amountCents === undefined ? '–' : formatMoney(amountCents)}
      />
    </View>
  );
}

export function NoSalesState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="bar-chart-2"
      title={t('statistics.empty.title')}
      message={t('statistics.empty.drillDown')}
    />
  );
}
