import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';

export function ImportLink(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  if (!useAccess().isAllowedForRole('importItems')) return null;
  return <TextLink isUnderlined label={t('import.entry')} onPress={() => router.push('/import')} />;
}
