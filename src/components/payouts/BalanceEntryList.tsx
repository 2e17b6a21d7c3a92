import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList } from '@/components/ui';
import { useOpenBalance } from '@/hooks/usePayouts';

import { EntryRow, getEntryKey } from './EntryRow';

interface BalanceEntryListProps {
  consignorId: string;
  header?: ReactElement;
}

/** The entries that make up a consignor's balance. */
export function BalanceEntryList({ consignorId, header }: BalanceEntryListProps): ReactElement {
  const { t } = useTranslation();
  const query = useOpenBalance(consignorId);
  return (
    <PagedList
      query={query}
      rows={query.data?.entries}
      keyExtractor={getEntryKey}
      renderRow={(entry) => <EntryRow entry={entry} />}
      header={header}
      empty={
        <EmptyState
          isCompact
          icon="check"
          title={t('payouts.balance.emptyTitle')}
          message={t('payouts.balance.emptyMessage')}
        />
      }
    />
  );
}
