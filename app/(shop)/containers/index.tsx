import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { CatalogRow } from '@/components/catalog/CatalogRow';
import { ContainerMenu } from '@/components/catalog/ContainerMenu';
import { ContainerSheet, type ContainerDraft } from '@/components/catalog/ContainerSheet';
import { useDefaultLocationId } from '@/components/catalog/useDefaultLocationId';
import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import { Button, EmptyState, PagedList, Screen, SectionHeader, StackHeader } from '@/components/ui';
import type { Container } from '@/db/schema';
import { shortenName } from '@/domain/shortenName';
import { useActiveItemCounts } from '@/hooks/useCatalog';
import { useContainers } from '@/hooks/useContainers';
import { useLocations } from '@/hooks/useLocations';

export default function ContainersScreen(): ReactElement {
  const { t } = useTranslation();
  const { guardAction } = useUpgradePrompt();
  const router = useRouter();
  const containers = useContainers();
  const locations = useLocations();
  const query = {
    data: locations.data && containers.data,
    isError: locations.isError || containers.isError,
    refetch: () => Promise.all([locations.refetch(), containers.refetch()]),
  };
  const itemCounts = useActiveItemCounts('containerId').data;
  const locationId = useDefaultLocationId();
  const menu = useTargetSheet<Container>();
  const newSheet = useTargetSheet<ContainerDraft>();
  const openContainer = (id: string): void => router.push(`/containers/${id}`);
  const menuContainer = menu.target;
  const rows = locations.data?.flatMap((location) =>
    (containers.data ?? [])
      .filter((container) => container.locationId === location.id)
      .map((container, index) => ({ container, heading: index === 0 ? location.name : null })),
  );

  return (
    <Screen
      layout="fixed"
      header={
        <StackHeader backLabel={t('common.tabs.more')} title={t('catalog.containers.title')} />
      }
      actions={
        <Button
          icon="plus"
          label={t('catalog.containers.new')}
          onPress={guardAction('manageContainers', () => newSheet.open({ name: '', locationId }))}
        />
      }
    >
      <PagedList
        query={query}
        rows={rows}
        keyExtractor={({ container }) => container.id}
        renderRow={({ container, heading }) => (
          <>
            {heading ? <SectionHeader title={shortenName(heading)} /> : null}
            <CatalogRow
              icon="archive"
              title={container.name}
              caption={container.code}
              itemCount={itemCounts && (itemCounts[container.id] ?? 0)}
              onPress={() => openContainer(container.id)}
              onOpenMenu={() => menu.open(container)}
            />
          </>
        )}
        empty={
          <EmptyState
            icon="archive"
            title={t('catalog.containers.emptyTitle')}
            message={t('catalog.containers.emptyMessage')}
          />
        }
      />
      {newSheet.target ? (
        <ContainerSheet key={newSheet.key} {...newSheet.sheetProps} container={newSheet.target} />
      ) : null}
      {menuContainer ? (
        <ContainerMenu
          {...menu.sheetProps}
          container={menuContainer}
          itemCount={itemCounts?.[menuContainer.id] ?? 0}
          onShowItems={() => openContainer(menuContainer.id)}
        />
      ) : null}
    </Screen>
  );
}
