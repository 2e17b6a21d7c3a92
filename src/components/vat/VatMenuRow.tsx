import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui';
import { useShop } from '@/hooks/useShop';

export function VatMenuRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { vatScheme } = useShop();
  return (
    <MenuRow
      icon="percent"
      title={t('vat.title')}
      detail={t(`vat.schemes.${vatScheme}.title`)}
      onPress={() => router.push('/settings/vat')}
    />
  );
}
