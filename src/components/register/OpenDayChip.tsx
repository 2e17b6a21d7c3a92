import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { Chip, useDisclosure } from '@/components/ui';
import type { OpenDay } from '@/db/queries/registerDay';
import { countDaysBetween } from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';
import { useLastClosingDate, useOpenDay } from '@/hooks/useRegister';
import { useToday } from '@/hooks/useToday';

import { OpenDaySheet } from './OpenDaySheet';

/** A shop that has closed no day for longer than this is no longer reminded to open one. */
const REMINDER_DAY_COUNT = 7;

function ReminderChip({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { data: lastClosingDate } = useLastClosingDate();
  const dayCount = lastClosingDate ? countDaysBetween(lastClosingDate, today) : 0;
  if (dayCount < 1 || dayCount > REMINDER_DAY_COUNT) return null;
  return <Chip icon="inbox" label={t('register.open.action')} onPress={onPress} />;
}

function StatusChip({ day }: { day: OpenDay }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, formatMoney } = useFormatters();
  const { businessDate } = day.opening;
  const isOverdue = businessDate < useToday();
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

export function OpenDayChip(): ReactElement {
  const { guardAction } = useUpgradePrompt();
  const openSheet = useDisclosure();
  const day = useOpenDay().data?.day;
  return (
    <>
      {day ? <StatusChip day={day} /> : null}
      {day === null ? <ReminderChip onPress={guardAction('manageCash', openSheet.open)} /> : null}
      <OpenDaySheet {...openSheet.sheetProps} />
    </>
  );
}
