import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ConflictNotice } from '@/components/conflicts/ConflictNotice';
import { DayHeading } from '@/components/sales/DayHeading';
import { PeriodChip } from '@/components/sales/PeriodChip';
import { SaleRow } from '@/components/sales/SaleRow';
import {
  Button,
  ChipRow,
  EmptyState,
  FilterChip,
  PagedList,
  Screen,
  SearchField,
  Section,
  TabHeader,
} from '@/components/ui';
import type { Sale } from '@/db/schema';
import type { DateRange } from '@/domain/period';
import { PAYMENT_METHODS } from '@/domain/refund';
import { useLocations } from '@/hooks/useLocations';
import { useSalesHistory } from '@/hooks/useSales';
import { useToday } from '@/hooks/useToday';

const METHODS = [...PAYMENT_METHODS, 'split'] as const;
const periodSchema = z.object({ from: z.iso.date(), to: z.iso.date() });

export default function SalesScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const { data: locations = [] } = useLocations();
  const period = periodSchema.safeParse(useLocalSearchParams()).data ?? null;
  const [searchText, setSearchText] = useState('');
  const [locationId, setLocationId] = useState<string | null>(null);
  const [method, setMethod] = useState<Sale['method'] | null>(null);
  const history = useSalesHistory({ searchText, period, locationId, method });
  const rows = history.data;

  const setPeriod = (range: DateRange | null): void =>
    router.setParams({ from: range?.from, to: range?.to });

  function clearFilters(): void {
    setSearchText('');
    setPeriod(null);
    setLocationId(null);
    setMethod(null);
  }

  const hasSeveralLocations = locations.length > 1;
  const location = hasSeveralLocations
    ? locations.find(({ id }) => id === locationId)
    : locations[0];
  const isFiltered = searchText.trim() !== '' || (period ?? locationId ?? method) !== null;

  const header = (
    <>
      <TabHeader
        overline={location?.name ?? t('sales.history.allLocations')}
        title={t('common.tabs.sales')}
      />
      <Section>
        <SearchField
          label={t('sales.history.searchLabel')}
          placeholder={t('sales.history.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Section>
      <ChipRow>
        <PeriodChip today={today} value={period} onChange={setPeriod} />
        <FilterChip
          label={t('sales.history.method')}
          options={METHODS.map((value) => ({ value, label: t(`checkout.methods.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
        {hasSeveralLocations || locationId ? (
          <FilterChip
            label={t('sales.history.location')}
            options={locations.map(({ id, name }) => ({ value: id, label: name }))}
            value={locationId}
            onChange={setLocationId}
          />
        ) : null}
      </ChipRow>
    </>
  );

  const empty = isFiltered ? (
    <EmptyState
      icon="search"
      title={t('sales.history.noMatchTitle')}
      message={t('sales.history.noMatchMessage')}
      actions={
        <Button
          variant="secondary"
          label={t('sales.history.clearFilters')}
          onPress={clearFilters}
        />
      }
    />
  ) : (
    <EmptyState
      icon="file-text"
      title={t('sales.history.emptyTitle')}
      message={t('sales.history.emptyMessage')}
      actions={
        <Button
          icon="shopping-bag"
          label={t('sales.history.openCheckout')}
          onPress={() => router.push('/checkout')}
        />
      }
    />
  );

  return (
    <Screen isTab layout="fixed" header={header}>
      <PagedList
        criteriaKey={JSON.stringify([searchText, period, locationId, method])}
        query={history}
        rows={rows}
        keyExtractor={(row) => row.id}
        header={rows?.length ? <ConflictNotice /> : undefined}
        empty={empty}
        renderRow={({ dayTotals, ...entry }, index) => (
          <>
            {rows?.[index - 1]?.businessDate === entry.businessDate ? null : (
              <DayHeading date={entry.businessDate} today={today} totals={dayTotals} />
            )}
            <SaleRow entry={entry} partMethod={method === 'split' ? null : method} />
          </>
        )}
      />
    </Screen>
  );
}
