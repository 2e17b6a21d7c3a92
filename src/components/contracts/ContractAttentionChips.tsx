import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';
import { useContractAttention } from '@/hooks/useContracts';

export function ContractAttentionChips(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { expiredCount = 0, endingSoonCount = 0 } = useContractAttention().data ?? {};
  const openList = (): void => router.push('/contracts?filter=attention');
  return (
    <>
      {expiredCount > 0 ? (
        <Chip
          tone="warning"
          icon="file-text"
          label={t('contracts.attention.expired', { count: expiredCount })}
          onPress={openList}
        />
      ) : null}
      {endingSoonCount > 0 ? (
        <Chip
          icon="clock"
          label={t('contracts.attention.endingSoon', { count: endingSoonCount })}
          onPress={openList}
        />
      ) : null}
    </>
  );
}
