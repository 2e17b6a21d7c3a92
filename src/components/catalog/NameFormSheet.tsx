import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSaveErrorMessage } from '@/components/item-editor/useSaveErrorMessage';
import { Button, FormTextField, Notice, Sheet, type SheetControlProps } from '@/components/ui';
import { createNameSchema } from '@/components/ui/fieldSchemas';
import { DuplicateNameError } from '@/hooks/useCatalog';

interface NameFormSheetProps extends SheetControlProps {
  title: string;
  initialName: string;
  placeholder: string;
  onSave: (name: string) => Promise<void>;
  /** Further fields, whose state the caller holds. */
  children?: ReactNode;
}

/** The form of a category, container or location. Closes once `onSave` has resolved. */
export function NameFormSheet({
  initialName,
  placeholder,
  onSave,
  children,
  ...sheetProps
}: NameFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useSaveErrorMessage();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ name: createNameSchema(t('catalog.nameRequired')) })),
    defaultValues: { name: initialName },
  });
  const save = handleSubmit(async ({ name }) => {
    try {
      await onSave(name);
      sheetProps.onClose();
    } catch (error) {
      if (error instanceof DuplicateNameError)
        setError('name', { message: t('catalog.nameTaken') });
      else setError('root', { message: getErrorMessage(error) });
    }
  });
  const saveError = formState.errors.root?.message;
  return (
    <Sheet
      {...sheetProps}
      actions={
        <Button
          label={t('common.actions.save')}
          isLoading={formState.isSubmitting}
          onPress={() => void save()}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('catalog.name')}
        placeholder={placeholder}
        autoFocus={initialName === ''}
        onSubmit={() => void save()}
      />
      {children}
      {saveError ? <Notice tone="danger" title={saveError} /> : null}
    </Sheet>
  );
}
