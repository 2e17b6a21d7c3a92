import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategorySheet, type CategoryDraft } from '@/components/catalog/CategorySheet';
import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import { MoveSheet } from '@/components/inventory/MoveSheet';
import { RemoveSheet } from '@/components/inventory/RemoveSheet';
import { useOutcomeToasts } from '@/components/inventory/useOutcomeToasts';
import { ActionSheet, OptionSheet, useDisclosure, type SheetControlProps } from '@/components/ui';
import { isActiveStatus } from '@/domain/itemStatus';
import { useAccess } from '@/hooks/useAccess';
import { useCategories } from '@/hooks/useCategories';
import { useUpdateItems } from '@/hooks/useItemMutations';
import { useItemEntries } from '@/hooks/useItemSearch';

import { ReducePricesSheet } from './ReducePricesSheet';

interface BulkActionSheetsProps extends SheetControlProps {
  /** The selection at the moment when the menu was opened. */
  selectedIds: string[];
  onRemoved: () => void;
}

/** The menu of changes and its sheets. They skip items that were sold or deleted meanwhile. */
export function BulkActionSheets({
  selectedIds,
  onRemoved,
  ...menuProps
}: BulkActionSheetsProps): ReactElement {
  const { t } = useTranslation();
  const reportOutcome = useOutcomeToasts();
  const { data: entries = [] } = useItemEntries(selectedIds);
  const { data: categories = [] } = useCategories();
  const { mutate: updateItems } = useUpdateItems();
  const moveSheet = useDisclosure();
  const categorySheet = useDisclosure();
  const newCategorySheet = useTargetSheet<CategoryDraft>();
  const reduceSheet = useDisclosure();
  const removeSheet = useDisclosure();
  const canRemove = useAccess().isAllowedForRole('applyInventoryCount');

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
          canRemove && {
            icon: 'minus-circle',
            label: t('inventory.remove.action'),
            isDestructive: true,
            onPress: removeSheet.open,
          },
        ]}
      />
      <MoveSheet {...moveSheet.sheetProps} itemIds={itemIds} />
      <OptionSheet
        {...categorySheet.sheetProps}
        title={t('inventory.selection.changeCategory')}
        options={categories.map(({ id, path }) => ({ value: id, label: path }))}
        value={null}
        onChange={changeCategory}
        createAction={{
          label: t('catalog.categories.new'),
          onPress: (name) => newCategorySheet.open({ name, parentId: null }),
        }}
      />
      {newCategorySheet.target ? (
        <CategorySheet
          key={newCategorySheet.key}
          {...newCategorySheet.sheetProps}
          category={newCategorySheet.target}
          onCreated={changeCategory}
        />
      ) : null}
      <ReducePricesSheet {...reduceSheet.sheetProps} items={items} />
      <RemoveSheet
        {...removeSheet.sheetProps}
        itemIds={itemIds}
        message={t('inventory.remove.bulkMessage', { count: selectedIds.length })}
        onRemoved={onRemoved}
      />
    </>
  );
}
