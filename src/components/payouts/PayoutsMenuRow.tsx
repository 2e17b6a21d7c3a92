import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui';
import { usePayoutsDue } from '@/hooks/usePayoutsDue';
import { useFormatters } from '@/hooks/useFormatters';

export function PayoutsMenuRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const dueCents = usePayoutsDue().data?.dueCents;
  return (
    <MenuRow
      icon="send"
      title={t('payouts.title')}
      detail={dueCents ? t('payouts.dueAmount', { amount: formatMoney(dueCents) }) : undefined}
      onPress={() => router.push('/payouts')}
    />
  );
}
