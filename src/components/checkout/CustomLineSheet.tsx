import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import {
  Button,
  Chip,
  ChipRow,
  FormMoneyField,
  FormTextField,
  Notice,
  Sheet,
  Text,
  type SheetControlProps,
} from '@/components/ui';
import { createMoneySchema, createTextSchema } from '@/components/ui/fieldSchemas';
import { useAddCustomSaleLine, useCartErrorMessage } from '@/hooks/useCart';
import { useCategories } from '@/hooks/useCategories';
import { useFormatters } from '@/hooks/useFormatters';

export function CustomLineSheet({
  onAdded,
  ...sheetProps
}: SheetControlProps & { onAdded: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const getErrorMessage = useCartErrorMessage();
  const categories = useCategories().data ?? [];
  const { mutate, isPending, isSuccess, error } = useAddCustomSaleLine();
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const schema = z.object({
    priceCents: createMoneySchema(formatters, t('checkout.customLine.priceRequired')),
    title: createTextSchema(),
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { priceCents: '', title: '' },
  });
  const defaultTitle =
    categories.find(({ id }) => id === categoryId)?.name ?? t('checkout.customLine.defaultTitle');
  const handleAdded = (): void => {
    sheetProps.onClose();
    onAdded();
  };
  const addLine = handleSubmit(({ priceCents, title }) =>
    mutate({ priceCents, title: title || defaultTitle, categoryId }, { onSuccess: handleAdded }),
  );
  // The return key stays active while the sheet closes, and must not add the line again.
  const isSaving = formState.isSubmitting || isPending || isSuccess;
  const submit = (): void => {
    if (!isSaving) void addLine();
  };

  return (
    <Sheet
      {...sheetProps}
      title={t('checkout.customLine.title')}
      actions={
        <Button label={t('checkout.customLine.add')} isLoading={isSaving} onPress={submit} />
      }
    >
      <FormMoneyField
        autoFocus
        control={control}
        name="priceCents"
        label={t('checkout.customLine.price')}
        onSubmit={submit}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('checkout.customLine.name')}
        placeholder={t('common.fields.optional')}
        onSubmit={submit}
      />
      {categories.length > 0 ? (
        <View className="-mx-gutter -mb-3">
          <Text variant="label" className="px-gutter">
            {t('checkout.customLine.category')}
          </Text>
          <ChipRow>
            {categories.map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                isSelected={id === categoryId}
                onPress={() => setCategoryId(id === categoryId ? null : id)}
              />
            ))}
          </ChipRow>
        </View>
      ) : null}
      {error ? <Notice tone="danger" title={getErrorMessage(error)} /> : null}
    </Sheet>
  );
}
