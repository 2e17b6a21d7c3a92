import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemThumbnail } from '@/components/photos/ItemThumbnail';
import { ListRow, Section, SectionHeader, useIsNarrowWindow } from '@/components/ui';
import type { Item } from '@/db/schema';

import type { ItemSelection } from './useItemSelection';

export interface ItemRowText {
  caption: string;
  amount?: string;
  previousAmount?: string;
}

interface ItemSelectionListProps<Row extends Item> {
  selection: ItemSelection<Row>;
  getRowText: (item: Row, isSelected: boolean) => ItemRowText;
  /** Fields that scroll above the items. */
  children: ReactNode;
}

export function ItemSelectionList<Row extends Item>({
  selection,
  getRowText,
  children,
}: ItemSelectionListProps<Row>): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const { items, selectedItems, selectedIds, toggleItem, setSelectedIds } = selection;
  const areAllSelected = selectedItems.length === items.length;
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <ListRow
          {...getRowText(item, selectedIds.has(item.id))}
          leading={isNarrowWindow ? null : <ItemThumbnail item={item} />}
          title={item.title}
          isSelected={selectedIds.has(item.id)}
          onPress={() => toggleItem(item.id)}
        />
      )}
      ListHeaderComponent={
        <>
          <Section className="gap-y-4 py-1">{children}</Section>
          <SectionHeader
            title={t('contracts.selection.count', {
              selectedCount: selectedItems.length,
              totalCount: items.length,
            })}
            action={{
              label: t(`contracts.selection.${areAllSelected ? 'selectNone' : 'selectAll'}`),
              onPress: () => setSelectedIds(areAllSelected ? [] : items.map(({ id }) => id)),
            }}
          />
        </>
      }
    />
  );
}
