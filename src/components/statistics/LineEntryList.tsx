import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, PagedList } from '@/components/ui';
import type { LineFilter } from '@/db/statistics/lineEntries';
import { joinFacts } from '@/domain/joinFacts';
import { useFormatters } from '@/hooks/useFormatters';
import { useLineEntries } from '@/hooks/useStatistics';

import { NoSalesState } from './DrillDownScreen';

interface LineEntryListProps {
  filter: LineFilter;
  /** The amount that the rows show, and that they add up to in `header`. */
  amountField: 'revenueCents' | 'keptCents';
  header: ReactElement;
}

export function LineEntryList({ filter, amountField, header }: LineEntryListProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney, formatDate, formatTime } = useFormatters();
  const query = useLineEntries(filter);
  return (
    <PagedList
      query={query}
      rows={query.data}
      keyExtractor={(entry) => entry.id}
      header={header}
      empty={<NoSalesState />}
      renderRow={(entry) => (
        <ListRow
          title={entry.isRefund ? t('sales.refundOf', { title: entry.title }) : entry.title}
          caption={joinFacts(
            formatDate(entry.businessDate, 'weekdayDayMonth'),
            formatTime(entry.createdAt),
          )}
          amount={formatMoney(entry[amountField])}
          amountTone={entry[amountField] < 0 ? 'danger' : undefined}
          detail={
            amountField === 'keptCents'
              ? t('statistics.earnings.outOf', { amount: formatMoney(entry.revenueCents) })
              : undefined
          }
          onPress={() => router.push(`/sales/${entry.saleId}`)}
        />
      )}
    />
  );
}
