import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinFacts } from '@/domain/joinFacts';
import { ListRow } from '@/components/ui';
import type { ClosingSummary } from '@/db/queries/registerClosings';
import { getDifferenceCents } from '@/domain/registerClosing';
import { useFormatters } from '@/hooks/useFormatters';

import { BalanceBadge } from './BalanceBadge';

export function ClosingRow({ closing }: { closing: ClosingSummary }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, formatMoney, formatTime } = useFormatters();
  const { saleCount, lateSaleCount } = closing;
  return (
    <ListRow
      title={formatDate(closing.businessDate)}
      caption={joinFacts(
        formatTime(closing.createdAt),
        closing.memberName,
        t('register.history.caption', { count: saleCount }),
        lateSaleCount > 0 && t('register.history.lateSales', { count: lateSaleCount }),
      )}
      amount={formatMoney(closing.countedCashCents)}
      badge={<BalanceBadge differenceCents={getDifferenceCents(closing)} />}
      onPress={() => router.push(`/register/${closing.id}`)}
    />
  );
}
