import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '@/components/ui';

export default function InventoryScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen isTab layout="fixed" header={<TabHeader title={t('common.tabs.inventory')} />} />;
}
