import { useRouter } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, PagedList, SectionHeader } from '@/components/ui';
import type { BankCandidate } from '@/db/queries/bankPayouts';
import { useFormatters } from '@/hooks/useFormatters';

import type { BankSelection } from './useBankSelection';

type Row = BankCandidate | 'payable' | 'excluded';

interface BankCandidateListProps {
  query: ComponentProps<typeof PagedList>['query'];
  selection: BankSelection;
  header: ReactElement;
}

/** Those who can be paid by file, and then those who cannot, each with the reason. */
export function BankCandidateList({
  query,
  selection,
  header,
}: BankCandidateListProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const { payable, excluded, selected } = selection;
  const rows: Row[] = [
    ...(payable.length > 0 ? (['payable', ...payable] as const) : []),
    ...(excluded.length > 0 ? (['excluded', ...excluded] as const) : []),
  ];

  function renderRow(row: Row): ReactElement {
    if (row === 'excluded') {
      return <SectionHeader title={t('payouts.bank.excluded', { count: excluded.length })} />;
    }
    if (row === 'payable') {
      const isAllSelected = selected.length === payable.length;
      const counts = { selectedCount: selected.length, totalCount: payable.length };
      return (
        <SectionHeader
          title={t('payouts.bank.selected', counts)}
          action={{
            label: t(isAllSelected ? 'payouts.bank.selectNone' : 'payouts.bank.selectAll'),
            onPress: () => selection.setAll(!isAllSelected),
          }}
        />
      );
    }
    const { consignorId, name, iban, ibanProblem } = row;
    const amount = formatMoney(row.amountCents);
    return ibanProblem ? (
      <ListRow
        title={name}
        caption={t(`payouts.bank.problems.${ibanProblem}`)}
        amount={amount}
        amountTone="muted"
        hasChevron
        onPress={() => router.push(`/consignors/${consignorId}/edit`)}
      />
    ) : (
      <ListRow
        title={name}
        caption={t('payouts.list.ibanEnding', { digits: iban?.slice(-4) ?? '' })}
        amount={amount}
        isSelected={selection.isSelected(consignorId)}
        onPress={() => selection.toggle(consignorId)}
      />
    );
  }

  return (
    <PagedList
      query={query}
      rows={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.consignorId)}
      getItemType={(row) => typeof row}
      renderRow={renderRow}
      header={header}
      empty={
        <EmptyState
          icon="check"
          title={t('payouts.list.noneDueTitle')}
          message={t('payouts.bank.noneDueMessage')}
        />
      }
    />
  );
}
