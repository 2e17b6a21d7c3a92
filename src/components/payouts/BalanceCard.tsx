import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/ui';
import type { OpenBalance } from '@/db/queries/ledger';
import { groupEntries } from '@/domain/payout';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenBalance } from '@/hooks/usePayouts';

export function BalanceCard({ consignorId }: { consignorId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { data: balance, isError } = useOpenBalance(consignorId);

  function getCaption({ balanceCents, entries, lastPayoutDate }: OpenBalance): string {
    if (balanceCents < 0) {
      return t('payouts.balance.negativeExplanation', { amount: formatMoney(-balanceCents) });
    }
    const count = groupEntries(entries).sales.length;
    if (!lastPayoutDate) {
      return count > 0 ? t('payouts.balance.sold', { count }) : t('payouts.balance.noSales');
    }
    const date = formatDate(lastPayoutDate);
    return count > 0
      ? t('payouts.balance.soldSince', { count, date })
      : t('payouts.balance.noSalesSince', { date });
  }

  if (!balance) {
    const caption = t(isError ? 'common.loadFailed.title' : 'common.loading');
    return <HeroCard label={t('payouts.balance.due')} value="–" caption={caption} />;
  }
  return (
    <HeroCard
      label={t(balance.balanceCents < 0 ? 'payouts.balance.negative' : 'payouts.balance.due')}
      value={formatMoney(balance.balanceCents)}
      caption={getCaption(balance)}
    />
  );
}
