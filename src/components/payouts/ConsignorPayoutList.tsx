import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList } from '@/components/ui';
import { usePayouts } from '@/hooks/usePayouts';

import { PayoutRow } from './PayoutRow';

interface ConsignorPayoutListProps {
  /** Lists the payouts of all consignors when omitted. */
  consignorId?: string;
  header?: ReactElement;
}

export function ConsignorPayoutList({
  consignorId,
  header,
}: ConsignorPayoutListProps): ReactElement {
  const { t } = useTranslation();
  const query = usePayouts(consignorId);
  return (
    <PagedList
      query={query}
      rows={query.data}
      keyExtractor={(payout) => payout.id}
      renderRow={(payout) => <PayoutRow payout={payout} showsConsignor={!consignorId} />}
      header={header}
      empty={
        <EmptyState
          isCompact={consignorId !== undefined}
          icon="send"
          title={t('payouts.list.nonePaidTitle')}
          message={t('payouts.list.nonePaidMessage')}
        />
      }
    />
  );
}
