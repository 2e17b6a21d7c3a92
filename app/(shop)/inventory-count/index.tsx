import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountScopeSheet } from '@/components/inventory-count/CountScopeSheet';
import {
  Badge,
  Button,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  StackHeader,
  useDisclosure,
  useIsNarrowWindow,
} from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useInventoryCounts } from '@/hooks/useInventoryCounts';

export default function InventoryCountsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormatters();
  const query = useInventoryCounts();
  const scopeSheet = useDisclosure();
  const isNarrow = useIsNarrowWindow();
  return (
    <Screen
      layout="fixed"
      header={<StackHeader backLabel={t('common.tabs.more')} title={t('inventoryCount.title')} />}
      actions={<Button icon="plus" label={t('inventoryCount.new')} onPress={scopeSheet.open} />}
    >
      <PagedList
        query={query}
        rows={query.data}
        keyExtractor={({ id }) => id}
        renderRow={({ id, containerId, scopeName, createdAt, completedAt, scanCount }) => (
          <ListRow
            hasChevron={!isNarrow}
            icon={containerId ? 'archive' : 'map-pin'}
            title={scopeName}
            caption={t('inventoryCount.listCaption', { date: formatDate(createdAt), scanCount })}
            badge={
              <Badge
                tone={completedAt ? 'neutral' : 'warning'}
                label={t(completedAt ? 'inventoryCount.finished' : 'inventoryCount.paused')}
              />
            }
            onPress={() =>
              router.push(completedAt ? `/inventory-count/${id}` : `/inventory-count/${id}/scan`)
            }
          />
        )}
        empty={
          <EmptyState
            icon="clipboard"
            title={t('inventoryCount.emptyTitle')}
            message={t('inventoryCount.emptyMessage')}
          />
        }
      />
      <CountScopeSheet {...scopeSheet.sheetProps} />
    </Screen>
  );
}
