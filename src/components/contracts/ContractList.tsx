import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, PagedList } from '@/components/ui';
import type { ContractEntry, ContractFilter } from '@/db/queries/contracts';
import { joinFacts } from '@/domain/joinFacts';
import { useContracts } from '@/hooks/useContracts';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { ContractStatusBadge } from './ContractStatusBadge';

interface ContractListProps {
  filter?: ContractFilter;
  /** Lists only this consignor's contracts, and leaves the name out of the rows. */
  consignorId?: string;
  header?: ReactElement;
}

export function ContractList({
  filter = 'all',
  consignorId,
  header,
}: ContractListProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const { formatDate } = useFormatters();
  const query = useContracts({ filter, consignorId });

  const formatPeriod = ({ endDate, createdAt }: ContractEntry): string => {
    if (endDate === null) return t('contracts.list.created', { date: formatDate(createdAt) });
    const date = formatDate(endDate);
    return t(today < endDate ? 'contracts.list.ends' : 'contracts.list.ended', { date });
  };
  const renderRow = (entry: ContractEntry): ReactElement => (
    <ListRow
      title={consignorId ? entry.number : entry.consignorName}
      caption={joinFacts(!consignorId && entry.number, formatPeriod(entry))}
      detail={t('catalog.itemCount', { count: entry.itemCount })}
      badge={<ContractStatusBadge state={entry} today={today} />}
      onPress={() => router.push(`/contracts/${entry.id}`)}
    />
  );

  return (
    <PagedList
      query={query}
      rows={query.data}
      keyExtractor={({ id }) => id}
      renderRow={renderRow}
      header={header}
      empty={
        <EmptyState
          isCompact={consignorId !== undefined}
          icon={filter === 'attention' ? 'check' : 'file-text'}
          title={t(`contracts.list.empty.${filter}.title`)}
          message={t(`contracts.list.empty.${filter}.message`)}
        />
      }
    />
  );
}
