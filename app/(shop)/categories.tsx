import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { CatalogRow } from '@/components/catalog/CatalogRow';
import { CategorySheet, type CategoryDraft } from '@/components/catalog/CategorySheet';
import { DeleteSheet } from '@/components/catalog/DeleteSheet';
import { useShowItems } from '@/components/catalog/useShowItems';
import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import {
  ActionSheet,
  Button,
  EmptyState,
  Icon,
  PagedList,
  Screen,
  StackHeader,
  useDisclosure,
} from '@/components/ui';
import { sumSubtreeCounts, type CategoryNode } from '@/domain/categoryTree';
import { useActiveItemCounts } from '@/hooks/useCatalog';
import { useCategories, useDeleteCategory } from '@/hooks/useCategories';

const INDENT_WIDTH = 20;
const MAX_INDENTED_DEPTH = 4;

function Indentation({ depth }: { depth: number }): ReactElement {
  return (
    <View style={{ paddingLeft: (Math.min(depth, MAX_INDENTED_DEPTH) - 1) * INDENT_WIDTH }}>
      <Icon name="corner-down-right" size={16} tone="muted" />
    </View>
  );
}

export default function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const { guardAction } = useUpgradePrompt();
  const query = useCategories();
  const itemCounts = useActiveItemCounts('categoryId').data;
  const deleteCategory = useDeleteCategory();
  const showItems = useShowItems('categoryId');
  const menu = useTargetSheet<CategoryNode>();
  const editSheet = useTargetSheet<CategoryDraft>();
  const deleteSheet = useDisclosure();
  const totalCounts = itemCounts && sumSubtreeCounts(query.data ?? [], itemCounts);
  const category = menu.target;

  return (
    <Screen
      layout="fixed"
      header={
        <StackHeader backLabel={t('common.tabs.more')} title={t('catalog.categories.title')} />
      }
      actions={
        <Button
          icon="plus"
          label={t('catalog.categories.new')}
          onPress={guardAction('manageCategories', () =>
            editSheet.open({ name: '', parentId: null }),
          )}
        />
      }
    >
      <PagedList
        query={query}
        rows={query.data}
        keyExtractor={({ id }) => id}
        renderRow={(row) => (
          <CatalogRow
            title={row.name}
            leading={row.depth > 0 ? <Indentation depth={row.depth} /> : null}
            itemCount={totalCounts && (totalCounts[row.id] ?? 0)}
            onPress={guardAction('manageCategories', () => editSheet.open(row))}
            onOpenMenu={() => menu.open(row)}
          />
        )}
        empty={
          <EmptyState
            icon="folder"
            title={t('catalog.categories.emptyTitle')}
            message={t('catalog.categories.emptyMessage')}
          />
        }
      />
      {editSheet.target ? (
        <CategorySheet key={editSheet.key} {...editSheet.sheetProps} category={editSheet.target} />
      ) : null}
      {category ? (
        <>
          <ActionSheet
            {...menu.sheetProps}
            title={category.name}
            actions={[
              {
                icon: 'list',
                label: t('catalog.showItems'),
                onPress: () => showItems(category.id),
              },
              {
                icon: 'edit-2',
                label: t('catalog.renameOrMove'),
                onPress: guardAction('manageCategories', () => editSheet.open(category)),
              },
              {
                icon: 'folder-plus',
                label: t('catalog.categories.addSubcategory'),
                onPress: guardAction('manageCategories', () =>
                  editSheet.open({ name: '', parentId: category.id }),
                ),
              },
              {
                icon: 'trash-2',
                label: t('common.actions.delete'),
                isDestructive: true,
                onPress: guardAction('manageCategories', deleteSheet.open),
              },
            ]}
          />
          <DeleteSheet
            {...deleteSheet.sheetProps}
            row={category}
            itemCount={totalCounts?.[category.id] ?? 0}
            message={t('catalog.categories.deleteMessage')}
            mutation={deleteCategory}
            onShowItems={() => showItems(category.id)}
          />
        </>
      ) : null}
    </Screen>
  );
}
