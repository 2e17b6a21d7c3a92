import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui';

export function InventoryCountMenuRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <MenuRow
      icon="clipboard"
      title={t('inventoryCount.title')}
      onPress={() => router.push('/inventory-count')}
    />
  );
}
