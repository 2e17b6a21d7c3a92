import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '@/components/ui';
import type { PayoutSummary } from '@/db/queries/payouts';
import { joinFacts } from '@/domain/joinFacts';
import { useFormatters } from '@/hooks/useFormatters';

interface PayoutRowProps {
  payout: PayoutSummary;
  /** False in a list of one consignor's payouts, where the date is the title. */
  showsConsignor: boolean;
}

export function PayoutRow({ payout, showsConsignor }: PayoutRowProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, formatMoney } = useFormatters();
  const date = formatDate(payout.businessDate);
  const from = formatDate(payout.periodFrom, 'dayMonth');
  const to = formatDate(payout.periodTo, 'dayMonth');
  const period = payout.periodFrom === payout.periodTo ? to : t('payouts.period', { from, to });
  return (
    <ListRow
      title={showsConsignor ? payout.consignorName : date}
      caption={joinFacts(showsConsignor ? date : period, t(`payouts.methods.${payout.method}`))}
      amount={formatMoney(payout.amountCents)}
      amountTone={payout.isVoided ? 'muted' : undefined}
      badge={
        <>
          {payout.isVoided ? <Badge label={t('payouts.void.badge')} /> : null}
          {payout.isOpenDuplicate ? (
            <Badge tone="danger" label={t('payouts.duplicate.badge')} />
          ) : null}
        </>
      }
      hasChevron
      onPress={() => router.push(`/payouts/${payout.id}`)}
    />
  );
}
