import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListRow, PagedList, useIsShortWindow } from '@/components/ui';
import type { ConsignorBalance } from '@/db/queries/payouts';
import { useFormatters } from '@/hooks/useFormatters';
import { useBalances } from '@/hooks/usePayouts';

function BalanceRow({ consignorId, name, iban, balanceCents }: ConsignorBalance): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const isNegative = balanceCents < 0;
  const account = iban
    ? t('payouts.list.ibanEnding', { digits: iban.slice(-4) })
    : t('payouts.list.noIban');
  return (
    <ListRow
      title={name}
      caption={isNegative ? t('payouts.list.owesShop') : account}
      maxCaptionLineCount={4}
      amount={formatMoney(balanceCents)}
      amountTone={isNegative ? 'danger' : undefined}
      hasChevron
      onPress={() => router.push({ pathname: '/payouts/new', params: { consignorId } })}
    />
  );
}

/** Every consignor whose balance is not zero. */
export function DueList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isShortWindow = useIsShortWindow();
  const query = useBalances();
  return (
    <PagedList
      query={query}
      rows={query.data}
      keyExtractor={(balance) => balance.consignorId}
      renderRow={(balance) => <BalanceRow {...balance} />}
      header={header}
      empty={
        <EmptyState
          isCompact={isShortWindow}
          icon="check"
          title={t('payouts.list.noneDueTitle')}
          message={t('payouts.list.noneDueMessage')}
          actions={
            <Button
              variant="secondary"
              icon="users"
              label={t('payouts.list.openConsignors')}
              onPress={() => router.push('/consignors')}
            />
          }
        />
      }
    />
  );
}
