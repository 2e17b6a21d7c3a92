import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import { useCategories } from '@/hooks/useCategories';

import { CategorySheet, type CategoryDraft } from './CategorySheet';
import { useTargetSheet } from './useTargetSheet';

export interface CatalogFieldProps {
  value: string | null;
  onChange: (id: string | null) => void;
}

/** Picks a category or creates one. It opens sheets, so it belongs on a screen, not in a sheet. */
export function CategoryField({ value, onChange }: CatalogFieldProps): ReactElement {
  const { t } = useTranslation();
  const { data: categories = [] } = useCategories();
  const sheet = useTargetSheet<CategoryDraft>();
  return (
    <>
      <SelectField
        label={t('catalog.categories.field')}
        options={categories.map(({ id, name, path }) => ({
          value: id,
          label: path,
          shortLabel: name,
        }))}
        value={value}
        onChange={onChange}
        onClear={() => onChange(null)}
        createAction={{
          label: t('catalog.categories.new'),
          onPress: (name) => sheet.open({ name, parentId: null }),
        }}
      />
      {sheet.target ? (
        <CategorySheet
          key={sheet.key}
          {...sheet.sheetProps}
          category={sheet.target}
          onCreated={onChange}
        />
      ) : null}
    </>
  );
}
