import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGuard } from '@/components/access/AccessGuard';
import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { CatalogRow } from '@/components/catalog/CatalogRow';
import { DeleteSheet } from '@/components/catalog/DeleteSheet';
import { LocationSheet, type LocationDraft } from '@/components/catalog/LocationSheet';
import { useShowItems } from '@/components/catalog/useShowItems';
import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import {
  ActionSheet,
  Badge,
  Button,
  PagedList,
  Screen,
  Section,
  StackHeader,
  Text,
  useDisclosure,
} from '@/components/ui';
import type { Location } from '@/db/schema';
import { useActiveItemCounts } from '@/hooks/useCatalog';
import { useDeleteLocation, useDeviceLocationId, useLocations } from '@/hooks/useLocations';

const NEW_LOCATION: LocationDraft = { name: '', address: '', latitude: null, longitude: null };

function Locations(): ReactElement {
  const { t } = useTranslation();
  const { guardAction } = useUpgradePrompt();
  const query = useLocations();
  const deviceLocationId = useDeviceLocationId();
  const itemCounts = useActiveItemCounts('locationId').data;
  const deleteLocation = useDeleteLocation();
  const showItems = useShowItems('locationId');
  const menu = useTargetSheet<Location>();
  const editSheet = useTargetSheet<LocationDraft>();
  const deleteSheet = useDisclosure();
  const isOnlyLocation = query.data?.length === 1;
  const location = menu.target;

  return (
    <Screen
      layout="fixed"
      header={
        <StackHeader backLabel={t('common.tabs.more')} title={t('catalog.locations.title')} />
      }
      actions={
        <Button
          icon="plus"
          label={t('catalog.locations.new')}
          onPress={guardAction('addLocation', () => editSheet.open(NEW_LOCATION))}
        />
      }
    >
      <PagedList
        query={query}
        rows={query.data}
        keyExtractor={({ id }) => id}
        renderRow={(row) => (
          <CatalogRow
            icon="map-pin"
            title={row.name}
            caption={row.address}
            badge={
              row.id === deviceLocationId && !isOnlyLocation ? (
                <Badge label={t('catalog.locations.thisDevice')} />
              ) : null
            }
            itemCount={itemCounts && (itemCounts[row.id] ?? 0)}
            onPress={guardAction('manageLocations', () => editSheet.open(row))}
            onOpenMenu={() => menu.open(row)}
          />
        )}
        ListFooterComponent={
          isOnlyLocation ? (
            <Section className="pt-3">
              <Text variant="caption">{t('catalog.locations.lastMessage')}</Text>
            </Section>
          ) : null
        }
        empty={null}
      />
      {editSheet.target ? (
        <LocationSheet key={editSheet.key} {...editSheet.sheetProps} location={editSheet.target} />
      ) : null}
      {location ? (
        <>
          <ActionSheet
            {...menu.sheetProps}
            title={location.name}
            actions={[
              {
                icon: 'list',
                label: t('catalog.showItems'),
                onPress: () => showItems(location.id),
              },
              {
                icon: 'edit-2',
                label: t('catalog.locations.rename'),
                onPress: guardAction('manageLocations', () => editSheet.open(location)),
              },
              !isOnlyLocation && {
                icon: 'trash-2',
                label: t('common.actions.delete'),
                isDestructive: true,
                onPress: guardAction('manageLocations', deleteSheet.open),
              },
            ]}
          />
          <DeleteSheet
            {...deleteSheet.sheetProps}
            row={location}
            itemCount={itemCounts?.[location.id] ?? 0}
            message={t('catalog.locations.deleteMessage')}
            mutation={deleteLocation}
            onShowItems={() => showItems(location.id)}
          />
        </>
      ) : null}
    </Screen>
  );
}

export default function LocationsScreen(): ReactElement {
  return (
    <AccessGuard action="manageLocations">
      <Locations />
    </AccessGuard>
  );
}
