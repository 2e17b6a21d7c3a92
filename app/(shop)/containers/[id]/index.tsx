import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '@/components/inventory/ItemRow';
import { usePreviousScreenName } from '@/components/navigation/usePreviousScreenName';
import {
  Button,
  EmptyState,
  PagedList,
  QueryScreen,
  Screen,
  SectionHeader,
  StackHeader,
} from '@/components/ui';
import type { ContainerSummary } from '@/db/queries/containerContents';
import { joinFacts } from '@/domain/joinFacts';
import { shortenName } from '@/domain/shortenName';
import { useContainerItems, useContainerSummary } from '@/hooks/useContainers';
import { useFormatters } from '@/hooks/useFormatters';

function ContainerContents({
  container,
  locationName,
  itemCount,
  valueCents,
}: ContainerSummary): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const query = useContainerItems(container.id);
  const backLabel = usePreviousScreenName();
  const params = { containerId: container.id };
  return (
    <Screen
      layout="fixed"
      header={<StackHeader backLabel={backLabel} title={container.name} />}
      actions={
        <>
          <Button
            variant="secondary"
            icon="printer"
            collapsedIcon="printer"
            label={t('catalog.containers.showLabel')}
            onPress={() => router.push(`/containers/${container.id}/label`)}
          />
          <Button
            icon="plus"
            label={t('catalog.containers.addItem')}
            onPress={() => router.push({ pathname: '/items/new', params })}
          />
        </>
      }
    >
      <PagedList
        query={query}
        rows={query.data}
        keyExtractor={({ id }) => id}
        header={
          <SectionHeader
            title={joinFacts(
              shortenName(locationName),
              t('catalog.itemCount', { count: itemCount }),
            )}
            value={itemCount > 0 ? formatMoney(valueCents) : undefined}
          />
        }
        renderRow={(item) => (
          <ItemRow item={item} onPress={() => router.push(`/items/${item.id}`)} />
        )}
        empty={
          <EmptyState
            icon="archive"
            title={t('catalog.containers.noItemsTitle')}
            message={t('catalog.containers.noItemsMessage')}
          />
        }
      />
    </Screen>
  );
}

export default function ContainerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useContainerSummary(id)}>
      {(summary) => <ContainerContents {...summary} />}
    </QueryScreen>
  );
}
