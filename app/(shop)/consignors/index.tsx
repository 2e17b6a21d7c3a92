import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsignorRow } from '@/components/consignors/ConsignorRow';
import { AccessGuard } from '@/components/access/AccessGuard';
import { usePreviousScreenName } from '@/components/navigation/usePreviousScreenName';
import {
  Button,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  Section,
  SectionHeader,
  StackHeader,
} from '@/components/ui';
import { useConsignorSearch, useConsignorTotals } from '@/hooks/useConsignors';
import { useFormatters } from '@/hooks/useFormatters';

function ConsignorsScreen(): ReactElement {
  const { t } = useTranslation();
  const backLabel = usePreviousScreenName();
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const hasConsignors = Boolean(useConsignorTotals('').data?.consignorCount);
  const totals = useConsignorTotals(searchText).data;
  const query = useConsignorSearch(searchText);
  const openEditor = (): void => router.push('/consignors/new');

  return (
    <Screen
      layout="fixed"
      header={
        <StackHeader
          backLabel={backLabel}
          title={t('consignors.title')}
          actions={
            <IconButton
              variant="primary"
              icon="plus"
              label={t('consignors.new')}
              onPress={openEditor}
            />
          }
        />
      }
    >
      {hasConsignors ? (
        <Section>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('consignors.list.searchPlaceholder')}
          />
        </Section>
      ) : null}
      <PagedList
        query={query}
        criteriaKey={searchText}
        rows={query.data}
        keyExtractor={({ id }) => id}
        renderRow={(entry) => <ConsignorRow entry={entry} />}
        header={
          totals?.consignorCount ? (
            <SectionHeader
              title={t('consignors.list.count', { count: totals.consignorCount })}
              value={t('consignors.list.totalDue', { amount: formatMoney(totals.dueCents) })}
            />
          ) : undefined
        }
        empty={
          <EmptyState
            icon={hasConsignors ? 'search' : 'users'}
            title={t(`consignors.list.${hasConsignors ? 'noResultsTitle' : 'emptyTitle'}`)}
            message={
              hasConsignors
                ? t('common.fields.noMatches', { query: searchText.trim() })
                : t('consignors.list.emptyMessage')
            }
            actions={<Button icon="plus" label={t('consignors.list.add')} onPress={openEditor} />}
          />
        }
      />
    </Screen>
  );
}

export default function ConsignorsRoute(): ReactElement {
  return (
    <AccessGuard action="viewConsignors">
      <ConsignorsScreen />
    </AccessGuard>
  );
}
