import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui';

export function SyncMenuRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return <MenuRow icon="refresh-cw" title={t('sync.title')} onPress={() => router.push('/sync')} />;
}
