import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, MenuRow } from '@/components/ui';
import { useContractAttention } from '@/hooks/useContracts';
import { useRowCountText } from '@/hooks/useRowCountText';

export function ConsignmentMenuRows(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const consignorCountText = useRowCountText('consignors');
  const count = useContractAttention().data?.expiredCount ?? 0;
  return (
    <>
      <MenuRow
        icon="users"
        title={t('consignors.title')}
        detail={consignorCountText}
        onPress={() => router.push('/consignors')}
      />
      <MenuRow
        icon="file-text"
        title={t('contracts.title')}
        badge={
          count > 0 ? (
            <Badge tone="warning" label={t('contracts.attention.badge', { count })} />
          ) : null
        }
        onPress={() => router.push('/contracts')}
      />
    </>
  );
}
