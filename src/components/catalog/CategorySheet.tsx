import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetControlProps } from '@/components/ui';
import type { CategoryFields } from '@/db/mutations/categories';
import { listSubtreeIds } from '@/domain/categoryTree';
import { pickChangedFields } from '@/domain/changedFields';
import { useCategories, useCreateCategory, useUpdateCategory } from '@/hooks/useCategories';

import { ChoiceChips } from './ChoiceChips';
import { NameFormSheet } from './NameFormSheet';

/** Without an id, the initial values of a new category. */
export type CategoryDraft = CategoryFields & { id?: string };

interface CategorySheetProps extends SheetControlProps {
  category: CategoryDraft;
  onCreated?: (id: string) => void;
}

export function CategorySheet({
  category,
  onCreated,
  ...sheetProps
}: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const { data: categories = [] } = useCategories();
  const createCategory = useCreateCategory().mutateAsync;
  const updateCategory = useUpdateCategory().mutateAsync;
  const [parentId, setParentId] = useState(category.parentId);
  const { id } = category;
  const subtreeIds = id === undefined ? [] : listSubtreeIds(categories, id);
  // One level is revealed at a time: the top level, the selection's ancestors and their children.
  const parentOptions = categories
    .filter((node) => !subtreeIds.includes(node.id))
    .filter(
      (node) =>
        node.parentId === null ||
        (parentId !== null && listSubtreeIds(categories, node.parentId).includes(parentId)),
    )
    .map((node) => ({ value: node.id, label: node.path }));

  async function save(name: string): Promise<void> {
    if (id !== undefined) {
      return updateCategory({ id, fields: pickChangedFields(category, { name, parentId }) });
    }
    const createdId = await createCategory({ name, parentId });
    onCreated?.(createdId);
  }

  return (
    <NameFormSheet
      {...sheetProps}
      title={t(id === undefined ? 'catalog.categories.new' : 'catalog.categories.edit')}
      initialName={category.name}
      placeholder={t('catalog.categories.namePlaceholder')}
      onSave={save}
    >
      {parentOptions.length > 0 ? (
        <ChoiceChips
          label={t('catalog.categories.parent')}
          options={[{ value: null, label: t('catalog.categories.topLevel') }, ...parentOptions]}
          value={parentId}
          onChange={setParentId}
        />
      ) : null}
    </NameFormSheet>
  );
}
