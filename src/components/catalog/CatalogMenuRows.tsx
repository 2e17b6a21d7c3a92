import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';
import { useRowCountText } from '@/hooks/useRowCountText';

export function CatalogMenuRows(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const access = useAccess();
  const categoryCountText = useRowCountText('categories');
  const locationCountText = useRowCountText('locations');
  const containerCountText = useRowCountText('containers');
  return (
    <>
      <MenuRow
        icon="folder"
        title={t('catalog.categories.title')}
        detail={categoryCountText}
        onPress={() => router.push('/categories')}
      />
      {access.isAllowedForRole('manageLocations') ? (
        <MenuRow
          icon="map-pin"
          title={t('catalog.locations.title')}
          detail={locationCountText}
          onPress={() => router.push('/locations')}
        />
      ) : null}
      <MenuRow
        icon="archive"
        title={t('catalog.containers.title')}
        detail={containerCountText}
        onPress={() => router.push('/containers')}
      />
    </>
  );
}
