import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoEditor } from '@/components/photos/PhotoEditor';
import { Field, FieldRow, FormMoneyField, FormTextField, SegmentedControl } from '@/components/ui';

import { BarcodeField } from './BarcodeField';
import { ConsignmentFields } from './ConsignmentFields';
import { CONDITIONS } from './itemForm';
import { PlacementFields } from './PlacementFields';
import type { ItemFormController } from './useItemForm';

interface ItemFormFieldsProps {
  controller: ItemFormController;
  focusesTitle?: boolean;
  isConsignorFixed?: boolean;
  /** Shows a barcode that was just scanned without scrolling. */
  isBarcodeFirst?: boolean;
  barcodeHint?: string;
}

/** The fields of a new or existing item, as children of a `form` screen. */
export function ItemFormFields({
  controller: { form, photoSource, discardSheet },
  focusesTitle,
  isConsignorFixed,
  isBarcodeFirst,
  barcodeHint,
}: ItemFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const optionalFieldProps = { control, placeholder: t('common.fields.optional') };
  const conditionOptions = CONDITIONS.map((value) => ({
    value,
    label: t(`itemEditor.conditions.${value}`),
  }));
  const barcodeField = <BarcodeField form={form} hint={barcodeHint} />;
  return (
    <>
      <Controller
        control={control}
        name="photos"
        render={({ field }) => (
          <PhotoEditor photos={field.value} source={photoSource} onChange={field.onChange} />
        )}
      />
      {isBarcodeFirst ? barcodeField : null}
      <FormTextField
        control={control}
        name="title"
        label={t('itemEditor.title')}
        placeholder={t('itemEditor.titlePlaceholder')}
        autoFocus={focusesTitle}
      />
      <FieldRow>
        <FormMoneyField control={control} name="price" label={t('itemEditor.price')} />
        <FormMoneyField {...optionalFieldProps} name="cost" label={t('itemEditor.cost')} />
      </FieldRow>
      <Field label={t('itemEditor.condition')}>
        <Controller
          control={control}
          name="condition"
          render={({ field }) => (
            <SegmentedControl
              label={t('itemEditor.condition')}
              options={conditionOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <ConsignmentFields form={form} isConsignorFixed={isConsignorFixed} />
      <PlacementFields form={form} />
      {isBarcodeFirst ? null : barcodeField}
      <FieldRow>
        <FormTextField
          {...optionalFieldProps}
          name="brand"
          label={t('itemEditor.brand')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          {...optionalFieldProps}
          name="size"
          label={t('itemEditor.size')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('itemEditor.notes')}
        placeholder={t('itemEditor.notesPlaceholder')}
      />
      {discardSheet}
    </>
  );
}
