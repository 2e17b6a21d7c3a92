import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, MenuRow } from '@/components/ui';
import { useOpenDay } from '@/hooks/useRegister';

export function RegisterMenuRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const day = useOpenDay().data?.day;
  return (
    <MenuRow
      icon="inbox"
      title={t('register.title')}
      badge={day ? <Badge tone="success" label={t('register.menuOpen')} /> : null}
      onPress={() => router.push('/register')}
    />
  );
}
