import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import { ItemRow } from '@/components/inventory/ItemRow';
import { AccessGuard } from '@/components/access/AccessGuard';
import { SaleLoader } from '@/components/sales/SaleLoader';
import {
  ConfirmSheet,
  EmptyState,
  PagedList,
  Screen,
  SearchField,
  Section,
  StackHeader,
  Text,
  useGoBack,
  useToast,
} from '@/components/ui';
import type { Item, Sale, SaleLine } from '@/db/schema';
import { getNetCents } from '@/domain/refund';
import { shortenName } from '@/domain/shortenName';
import { useAssignSaleLineItem } from '@/hooks/useConflicts';
import { useFormatters } from '@/hooks/useFormatters';
import { useItemSearch } from '@/hooks/useItemSearch';
import { useSalesErrorMessage } from '@/hooks/useSalesErrorMessage';

function ItemPicker({ sale, line }: { sale: Sale; line: SaleLine }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useToast();
  const [text, setText] = useState('');
  const search = useItemSearch({ text, status: 'in_stock' });
  const confirmSheet = useTargetSheet<Item>();
  const item = confirmSheet.target;
  const assignItem = useAssignSaleLineItem();
  const error = useSalesErrorMessage(assignItem.error);
  const amount = useFormatters().formatMoney(getNetCents(line));

  function chooseItem(chosenItem: Item): void {
    assignItem.reset();
    confirmSheet.open(chosenItem);
  }

  function confirmItem(): void {
    if (!item) return;
    assignItem.mutate(
      { lineId: line.id, itemId: item.id },
      { onSuccess: confirmSheet.sheetProps.onClose },
    );
  }

  function leaveIfLinked(): void {
    if (!assignItem.isSuccess) return;
    showToast(t('sales.link.done'));
    goBack();
  }

  const header = (
    <>
      <StackHeader variant="close" title={t('sales.link.title')} />
      <Section className="pb-2">
        <Text tone="muted" numberOfLines={2}>
          {t('sales.link.line', { title: shortenName(line.titleSnapshot), amount })}
        </Text>
        <SearchField
          placeholder={t('sales.link.searchPlaceholder')}
          value={text}
          onChangeText={setText}
        />
      </Section>
    </>
  );
  return (
    <Screen layout="fixed" header={header}>
      <PagedList
        query={search}
        rows={search.data}
        keyExtractor={({ id }) => id}
        renderRow={(row) => <ItemRow item={row} onPress={chooseItem} />}
        empty={
          <EmptyState
            icon="search"
            title={t('sales.link.noMatchTitle')}
            message={t('sales.link.noMatchMessage')}
          />
        }
      />
      <ConfirmSheet
        {...confirmSheet.sheetProps}
        title={t('sales.link.confirmTitle')}
        message={t('sales.link.confirmMessage', {
          title: shortenName(item?.title ?? ''),
          amount,
          number: sale.number,
        })}
        confirmLabel={t('sales.link.confirm')}
        isLoading={assignItem.isPending || assignItem.isSuccess}
        error={error}
        onConfirm={confirmItem}
        onClosed={leaveIfLinked}
      />
    </Screen>
  );
}

export default function LinkItemScreen(): ReactElement {
  const { lineId } = useLocalSearchParams<{ lineId: string }>();
  return (
    <AccessGuard action="resolveConflict">
      <SaleLoader>
        {({ sale, lines }) => {
          const line = lines.find(({ id }) => id === lineId);
          return line ? <ItemPicker sale={sale} line={line} /> : null;
        }}
      </SaleLoader>
    </AccessGuard>
  );
}
