import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportLink } from '@/components/import/ImportLink';
import { InventoryList } from '@/components/inventory/InventoryList';
import {
  Button,
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  SkeletonRows,
  TabHeader,
} from '@/components/ui';
import { useStockSummary } from '@/hooks/useItemSearch';

export default function InventoryScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const summary = useStockSummary();
  const openScanner = (): void => router.push('/scan');
  const addItem = (): void => router.push('/items/new');

  const header = (
    <TabHeader
      title={t('common.tabs.inventory')}
      overline={summary.data && t('inventory.inStockCount', { count: summary.data.inStockCount })}
      actions={
        summary.data?.hasItems ? (
          <>
            <IconButton icon="maximize" label={t('common.actions.scan')} onPress={openScanner} />
            <IconButton
              icon="plus"
              variant="primary"
              label={t('inventory.addItem')}
              onPress={addItem}
            />
          </>
        ) : null
      }
    />
  );

  if (summary.data?.hasItems) {
    return (
      <Screen isTab layout="fixed" header={header}>
        <InventoryList />
      </Screen>
    );
  }
  return (
    <Screen isTab header={header}>
      <QueryState query={summary} skeleton={<SkeletonRows hasPhoto />}>
        {() => (
          <EmptyState
            icon="box"
            title={t('inventory.empty.title')}
            message={t('inventory.empty.message')}
            actions={
              <>
                <Button
                  variant="secondary"
                  icon="maximize"
                  label={t('common.actions.scan')}
                  onPress={openScanner}
                />
                <Button icon="plus" label={t('common.actions.add')} onPress={addItem} />
              </>
            }
          >
            <ImportLink />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
