import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeyValueRow, SectionHeader, Text } from '@/components/ui';
import type { Statistics } from '@/db/statistics';
import { useFormatters } from '@/hooks/useFormatters';

import { buildScopeParams } from './scopeParams';

export function EarningsSection({ statistics }: { statistics: Statistics }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const { totals, earnings } = statistics;
  const { vatCents, missingCostCount } = earnings;
  const notes = [
    vatCents !== 0 && t('statistics.earnings.vat', { amount: formatMoney(vatCents) }),
    missingCostCount > 0 && t('statistics.earnings.missingCost', { count: missingCostCount }),
  ].filter(Boolean);
  const params = buildScopeParams(statistics);
  return (
    <View className="px-gutter pt-2">
      <SectionHeader isFlush title={t('statistics.earnings.title')} />
      <KeyValueRow label={t('statistics.sales')} value={formatMoney(totals.salesCents)} />
      <KeyValueRow
        label={t('statistics.earnings.refunds')}
        value={formatMoney(-totals.refundsCents)}
      />
      <KeyValueRow
        label={t('statistics.earnings.shares')}
        value={formatMoney(-earnings.shareCents)}
      />
      <KeyValueRow label={t('statistics.earnings.cost')} value={formatMoney(-earnings.costCents)} />
      <KeyValueRow
        isTotal
        label={t('statistics.earnings.kept')}
        value={formatMoney(earnings.keptCents)}
        onPress={() => router.push({ pathname: '/statistics/earnings', params })}
      />
      {notes.length > 0 ? <Text variant="caption">{notes.join(' ')}</Text> : null}
    </View>
  );
}
