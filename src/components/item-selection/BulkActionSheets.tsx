import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MoveSheet } from '@/components/inventory/MoveSheet';
import { useOutcomeToasts } from '@/components/inventory/useOutcomeToasts';
import { ActionSheet, OptionSheet, useDisclosure, type SheetControlProps } from '@/components/ui';
import { isActiveStatus } from '@/domain/itemStatus';
import { useCategories } from '@/hooks/useCategories';
import { useUpdateItems } from '@/hooks/useItemMutations';
import { useItemEntries } from '@/hooks/useItemSearch';

import { ReducePricesSheet } from './ReducePricesSheet';

interface BulkActionSheetsProps extends SheetControlProps {
  /** The selection at the moment when the menu was opened. */
  selectedIds: string[];
}

/** The menu of changes and its sheets. They skip items that were sold or deleted meanwhile. */
export function BulkActionSheets({
  selectedIds,
  ...menuProps
}: BulkActionSheetsProps): ReactElement {
  const { t } = useTranslation();
  const reportOutcome = useOutcomeToasts();
  const { data: entries = [] } = useItemEntries(selectedIds);
  const { data: categories = [] } = useCategories();
  const { mutate: updateItems } = useUpdateItems();
  const moveSheet = useDisclosure();
  const categorySheet = useDisclosure();
  const reduceSheet = useDisclosure();

  const items = entries.filter(({ status }) => isActiveStatus(status));
  const itemIds = items.map(({ id }) => id);

  function changeCategory(categoryId: string): void {
    const updates = itemIds.map((id) => ({ id, fields: { categoryId } }));
    updateItems(
      { updates },
      reportOutcome(t('inventory.selection.categoryChanged', { count: updates.length })),
    );
  }

  return (
    <>
      <ActionSheet
        {...menuProps}
        title={t('catalog.itemCount', { count: selectedIds.length })}
        actions={[
          { icon: 'map-pin', label: t('inventory.move.action'), onPress: moveSheet.open },
          {
            icon: 'folder',
            label: t('inventory.selection.changeCategory'),
            onPress: categorySheet.open,
          },
          { icon: 'percent', label: t('inventory.reduce.action'), onPress: reduceSheet.open },
        ]}
      />
      <MoveSheet {...moveSheet.sheetProps} itemIds={itemIds} />
      <OptionSheet
        {...categorySheet.sheetProps}
        title={t('inventory.selection.changeCategory')}
        options={categories.map(({ id, path }) => ({ value: id, label: path }))}
        value={null}
        onChange={changeCategory}
      />
      <ReducePricesSheet {...reduceSheet.sheetProps} items={items} />
    </>
  );
}
