import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';
import { useDuplicatePayouts } from '@/hooks/usePayouts';

export function DuplicatePayoutChip(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const duplicates = useDuplicatePayouts().data ?? [];
  const [firstDuplicate] = duplicates;
  if (!firstDuplicate) return null;
  return (
    <Chip
      tone="danger"
      icon="copy"
      label={t('payouts.duplicate.chip', { count: duplicates.length })}
      onPress={() => router.push(`/payouts/${firstDuplicate.id}`)}
    />
  );
}
