import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';

export function CatalogMenuRows(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const access = useAccess();
  return (
    <>
      <MenuRow
        icon="folder"
        title={t('catalog.categories.title')}
        onPress={() => router.push('/categories')}
      />
      {access.isAllowedForRole('manageLocations') ? (
        <MenuRow
          icon="map-pin"
          title={t('catalog.locations.title')}
          onPress={() => router.push('/locations')}
        />
      ) : null}
      <MenuRow
        icon="box"
        title={t('catalog.containers.title')}
        onPress={() => router.push('/containers')}
      />
    </>
  );
}
