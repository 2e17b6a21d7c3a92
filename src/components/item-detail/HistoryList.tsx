import { clsx } from 'clsx';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, PressableArea, SectionHeader, Text } from '@/components/ui';
import type { ItemHistory } from '@/db/queries/itemHistory';
import { useFormatters } from '@/hooks/useFormatters';

import { describeHistoryEvent } from './describeHistoryEvent';

export function HistoryList({ history }: { history: ItemHistory }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const formatters = useFormatters();
  const { events, namesById } = history;
  return (
    <View>
      <SectionHeader isFlush title={t('inventory.history.title')} />
      {events.map((event, index) => {
        const date = formatters.formatDateTime(event.createdAt);
        const member = namesById[event.memberId];
        const openSale =
          'saleId' in event ? (): void => router.push(`/sales/${event.saleId}`) : undefined;
        return (
          <PressableArea
            key={event.id}
            onPress={openSale}
            className="flex-row items-center gap-3 py-1.5"
          >
            <View
              className={clsx(
                'mt-[7px] h-2 w-2 self-start',
                index === 0 ? 'bg-accent' : 'bg-border',
              )}
            />
            <View className="flex-1">
              <Text variant="strong">{describeHistoryEvent(event, namesById, formatters)}</Text>
              <Text variant="caption">
                {member ? t('inventory.history.dateAndMember', { date, member }) : date}
              </Text>
            </View>
            {openSale ? <Icon name="chevron-right" size={18} tone="muted" /> : null}
          </PressableArea>
        );
      })}
    </View>
  );
}
