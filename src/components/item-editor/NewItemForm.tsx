import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Screen, StackHeader, TextLink, useGoBack, useToast } from '@/components/ui';
import { useAddItemToCart, useShowCartError } from '@/hooks/useCart';
import { useFormatters } from '@/hooks/useFormatters';
import { useSaveItem } from '@/hooks/useSaveItem';

import { createNextFormValues, type ItemFormValues } from './itemForm';
import { ItemFormFields } from './ItemFormFields';
import { useItemForm } from './useItemForm';

interface NewItemFormProps {
  initialValues: ItemFormValues;
  title: string;
  /** One consignor's items are added in a row, and finishing opens the intake's list. */
  isIntake: boolean;
  /** The item is about to be sold: saving adds it to the cart and returns there. */
  isForCart: boolean;
  barcodeHint?: string;
}

interface SingleItemFormProps extends NewItemFormProps {
  addedCount: number;
  onNext: (nextValues: ItemFormValues) => void;
}

function SingleItemForm({
  initialValues,
  title,
  isIntake,
  isForCart,
  barcodeHint,
  addedCount,
  onNext,
}: SingleItemFormProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useToast();
  const formatters = useFormatters();
  const { saveNewItem } = useSaveItem();
  const { mutateAsync: addItemToCart } = useAddItemToCart();
  const showCartError = useShowCartError();

  function finishIntake(): void {
    const { consignorId } = initialValues;
    if (consignorId) router.dismissTo(`/consignors/${consignorId}/intake`);
    else goBack();
  }

  const controller = useItemForm(initialValues, async (submission) => {
    const { fields, photos, intent, typedValues, allowLeaving } = submission;
    const isDraft = intent === 'draft';
    const item = await saveNewItem({ ...fields, status: isDraft ? 'draft' : 'in_stock' }, photos);
    showToast(t(isDraft ? 'itemEditor.draftSaved' : 'itemEditor.saved', { sku: item.sku }));
    if (intent === 'next' || (isDraft && isIntake)) {
      onNext(createNextFormValues(typedValues, formatters));
      return;
    }
    if (isForCart && !isDraft) await addItemToCart({ itemId: item.id }).catch(showCartError);
    allowLeaving();
    if (isIntake) finishIntake();
    else if (isForCart) goBack();
    else router.replace(`/items/${item.id}`);
  });
  const { form, getButtonProps } = controller;
  const nextButtonProps = { ...getButtonProps('next'), label: t('itemEditor.saveAndAddNext') };
  const finishButtonProps = form.formState.isDirty
    ? { ...getButtonProps('save'), label: t('itemEditor.saveAndFinish') }
    : { onPress: finishIntake, label: t('common.actions.done') };

  function renderActions(): ReactElement {
    if (isForCart) {
      return <Button {...getButtonProps('save')} label={t('itemEditor.saveAndAddToCart')} />;
    }
    return isIntake ? (
      <>
        <Button variant="secondary" collapsedIcon="check" {...finishButtonProps} />
        <Button {...nextButtonProps} />
      </>
    ) : (
      <>
        <Button variant="secondary" {...nextButtonProps} />
        <Button {...getButtonProps('save')} label={t('common.actions.save')} />
      </>
    );
  }

  return (
    <Screen
      layout="form"
      header={
        <StackHeader
          variant="close"
          title={title}

          actions={
            <TextLink
              variant="label"
              label={t('itemEditor.saveDraft')}
              onPress={() => controller.submit('draft')}
            />
          }
        />
      }
      error={controller.saveError}
      actions={renderActions()}
    >
      {addedCount > 0 ? (
        <Badge
          tone="success"
          label={t('itemEditor.addedCount', { count: addedCount })}
          className="self-start"
        />
      ) : null}
      <ItemFormFields
        controller={controller}
        focusesTitle={addedCount > 0}
        isConsignorFixed={isIntake}
        isBarcodeFirst={initialValues.barcode !== ''}
        barcodeHint={addedCount === 0 ? barcodeHint : undefined}
      />
    </Screen>
  );
}

/** Adds one item, or several in a row: each gets a new form, scrolled to the top. */
export function NewItemForm(props: NewItemFormProps): ReactElement {
  const [series, setSeries] = useState({ initialValues: props.initialValues, addedCount: 0 });
  return (
    <SingleItemForm
      key={series.addedCount}
      {...props}
      {...series}
      onNext={(initialValues) => setSeries({ initialValues, addedCount: series.addedCount + 1 })}
    />
  );
}
