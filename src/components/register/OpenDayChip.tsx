import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenDay } from '@/hooks/useRegister';
import { useToday } from '@/hooks/useToday';

export function OpenDayChip(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, formatMoney } = useFormatters();
  const today = useToday();
  const day = useOpenDay().data?.day;
  if (!day) return null;

  const { businessDate } = day.opening;
  const isOverdue = businessDate < today;
  return (
    <Chip
      icon="inbox"
      tone={isOverdue ? 'warning' : 'neutral'}
      label={
        isOverdue
          ? t('register.overdueChip', { date: formatDate(businessDate, 'dayMonth') })
          : t('register.chip', { amount: formatMoney(day.totals.expectedCashCents) })
      }
      onPress={() => router.push('/register')}
    />
  );
}
