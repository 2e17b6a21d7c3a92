import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui';

export function ContractTermsMenuRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <MenuRow
      icon="file-text"
      title={t('contracts.terms.title')}
      onPress={() => router.push('/settings/contract-terms')}
    />
  );
}
