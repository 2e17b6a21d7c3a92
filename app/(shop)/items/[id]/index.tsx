import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConsignorCard } from '@/components/item-detail/ConsignorCard';
import { HistoryList } from '@/components/item-detail/HistoryList';
import { ItemActions } from '@/components/item-detail/ItemActions';
import { ItemDetailSkeleton } from '@/components/item-detail/ItemDetailSkeleton';
import { MainFacts, RecordFacts } from '@/components/item-detail/ItemFacts';
import { ItemMenu } from '@/components/item-detail/ItemMenu';
import { ItemSummary } from '@/components/item-detail/ItemSummary';
import { usePreviousScreenName } from '@/components/navigation/usePreviousScreenName';
import { PhotoCarousel } from '@/components/photos/PhotoCarousel';
import {
  DeletedState,
  QueryState,
  Screen,
  Section,
  SectionHeader,
  StackHeader,
  Text,
} from '@/components/ui';
import { useItemDetail } from '@/hooks/useItemDetail';

export default function ItemDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useItemDetail(id);
  const backLabel = usePreviousScreenName();
  return (
    <Screen
      header={
        <StackHeader
          backLabel={backLabel}
          actions={query.data ? <ItemMenu detail={query.data} /> : null}
        />
      }
      actions={query.data ? <ItemActions item={query.data.item} /> : null}
    >
      <QueryState
        query={query}
        skeleton={<ItemDetailSkeleton />}
        deleted={
          <DeletedState
            title={t('inventory.detail.deletedTitle')}
            message={t('inventory.detail.deletedMessage')}
          />
        }
      >
        {(detail) => (
          <>
            <PhotoCarousel item={detail.item} />
            <Section className="pt-4">
              <View className="gap-1">
                <ItemSummary detail={detail} />
                <MainFacts detail={detail} />
              </View>
              <ConsignorCard detail={detail} />
            </Section>
            <View className="px-gutter">
              <RecordFacts detail={detail} />
              {detail.item.notes ? (
                <>
                  <SectionHeader isFlush title={t('inventory.detail.notes')} />
                  <Text selectable>{detail.item.notes}</Text>
                </>
              ) : null}
              <HistoryList history={detail.history} />
            </View>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
