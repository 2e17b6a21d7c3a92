import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '@/components/ui';
import type { Statistics } from '@/db/statistics';
import { useFormatters } from '@/hooks/useFormatters';

import { BarList } from './BarList';
import { buildScopeParams } from './scopeParams';

export function MethodSection({ statistics }: { statistics: Statistics }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const params = buildScopeParams(statistics);
  return (
    <View className="pt-2">
      <SectionHeader title={t('statistics.methods')} />
      <BarList
        bars={statistics.methods.map(({ method, revenueCents }) => ({
          key: method,
          name: t(`checkout.methods.${method}`),
          amount: formatMoney(revenueCents),
          value: revenueCents,
          onPress: () =>
            router.push({ pathname: '/statistics/sales', params: { ...params, method } }),
        }))}
      />
    </View>
  );
}
