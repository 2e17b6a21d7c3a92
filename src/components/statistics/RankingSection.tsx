import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '@/components/ui';
import type { Statistics } from '@/db/statistics';
import type { RankingDimension } from '@/domain/statistics';
import { useFormatters } from '@/hooks/useFormatters';

import { BarList, type Bar } from './BarList';
import { buildScopeParams } from './scopeParams';

type RankingName = RankingDimension | 'item';

interface RankingSectionProps {
  statistics: Statistics;
  /** One is shown, and the header links to the other. An empty ranking is left out. */
  names: [RankingName, RankingName];
}

export function RankingSection({ statistics, names }: RankingSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const [preferredName, setPreferredName] = useState(names[0]);

  function listBars(name: RankingName): Bar[] {
    if (name === 'item') {
      return statistics.topLines.map(({ id, saleId, title, revenueCents }) => ({
        key: id,
        name: title,
        amount: formatMoney(revenueCents),
        value: revenueCents,
        onPress: () => router.push(`/sales/${saleId}`),
      }));
    }
    return statistics.rankings[name].map((entry) => {
      const params = { ...buildScopeParams(statistics), dimension: name, entry: entry.key };
      return {
        key: entry.key,
        name: entry.name || t(`statistics.unnamed.${name}`),
        amount: formatMoney(entry.revenueCents),
        value: entry.revenueCents,
        onPress: () => router.push({ pathname: '/statistics/lines', params }),
      };
    });
  }

  const availableNames = names.filter((name) => listBars(name).length > 0);
  const shownName = availableNames.includes(preferredName) ? preferredName : availableNames[0];
  if (!shownName) return null;
  const otherName = availableNames.find((name) => name !== shownName);
  return (
    <View className="pt-2">
      <SectionHeader
        title={t(`statistics.rankings.${shownName}`)}
        action={
          otherName && {
            label: t(`statistics.rankings.${otherName}`),
            onPress: () => setPreferredName(otherName),
          }
        }
      />
      <BarList bars={listBars(shownName)} />
    </View>
  );
}
