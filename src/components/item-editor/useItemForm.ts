import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAddPhotos, type PhotoSource } from '@/components/photos/useAddPhotos';
import { useLeaveGuard } from '@/components/ui';
import { shortenName } from '@/domain/shortenName';
import { useFormatters } from '@/hooks/useFormatters';
import { BarcodeTakenError } from '@/hooks/useItemMutations';

import {
  createItemSchema,
  type ItemFormState,
  type ItemFormValues,
  type ParsedItemForm,
} from './itemForm';
import { useSaveErrorMessage } from './useSaveErrorMessage';

/** The button that submitted the form. Only `draft` accepts an empty price. */
type SaveIntent = 'save' | 'draft' | 'next';

interface Submission extends ParsedItemForm {
  intent: SaveIntent;
  typedValues: ItemFormValues;
  /** Call after the save, before navigating away. */
  allowLeaving: () => void;
}

export interface ItemFormController {
  form: ItemFormState;
  photoSource: PhotoSource;
  submit: (intent: SaveIntent) => void;
  /** The state of the button for `intent`. */
  getButtonProps: (intent: SaveIntent) => {
    onPress: () => void;
    isLoading: boolean;
    isDisabled: boolean;
  };
  saveError: string | undefined;
  discardSheet: ReactElement;
  allowLeaving: () => void;
}

/** Validates and submits the item form, and shows the failure of `onSave` where it belongs. */
export function useItemForm(
  defaultValues: ItemFormValues,
  onSave: (submission: Submission) => Promise<void>,
): ItemFormController {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const getErrorMessage = useSaveErrorMessage();
  const lastIntentRef = useRef<SaveIntent>('save');
  const isSubmittingRef = useRef(false);
  const [activeIntent, setActiveIntent] = useState<SaveIntent | null>(null);
  const form = useForm<ItemFormValues, unknown, ParsedItemForm>({
    defaultValues,
    resolver(values, context, options) {
      const schema = createItemSchema(formatters, {
        needsPrice: lastIntentRef.current !== 'draft',
        hasCommission: values.consignorId !== null,
      });
      return zodResolver(schema)(values, context, options);
    },
  });
  const photoSource = useAddPhotos((photo) =>
    form.setValue('photos', [...form.getValues('photos'), photo], { shouldDirty: true }),
  );
  const { discardSheet, allowLeaving } = useLeaveGuard(
    form.formState.isDirty || photoSource.isBusy,
  );

  function showError(error: unknown): void {
    if (error instanceof BarcodeTakenError) {
      const { title, sku } = error.holder;
      const message = t('itemEditor.barcodeTaken', { title: shortenName(title), sku });
      form.setError('barcode', { message }, { shouldFocus: true });
    } else {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  function submit(intent: SaveIntent): void {
    // A second tap can arrive before the render that disables the buttons.
    if (isSubmittingRef.current || photoSource.isBusy) return;
    isSubmittingRef.current = true;
    lastIntentRef.current = intent;
    setActiveIntent(intent);
    void form
      .handleSubmit((parsed) =>
        onSave({ ...parsed, intent, typedValues: form.getValues(), allowLeaving }).catch(showError),
      )()
      .finally(() => {
        isSubmittingRef.current = false;
        setActiveIntent(null);
      });
  }

  return {
    discardSheet,
    allowLeaving,
    form,
    photoSource,
    submit,
    getButtonProps: (intent) => ({
      onPress: () => submit(intent),
      isLoading: activeIntent === intent,
      isDisabled: photoSource.isBusy,
    }),
    saveError: form.formState.errors.root?.message,
  };
}
