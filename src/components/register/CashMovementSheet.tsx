import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  FormMoneyField,
  FormTextField,
  Notice,
  Sheet,
  useToast,
  type SheetControlProps,
} from '@/components/ui';
import { createMoneySchema, createNameSchema } from '@/components/ui/fieldSchemas';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecordCashMovement, useRegisterErrorMessage } from '@/hooks/useRegister';

export function CashMovementSheet({
  kind,
  ...sheetProps
}: SheetControlProps & { kind: 'in' | 'out' }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const amountRequired = t('register.movement.amountRequired');
  const schema = z.object({
    amountCents: createMoneySchema(useFormatters(), amountRequired).refine(
      (amountCents) => amountCents > 0,
      amountRequired,
    ),
    reason: createNameSchema(t('register.movement.reasonRequired')),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amountCents: '', reason: '' },
  });
  const recordMovement = useRecordCashMovement();
  const error = useRegisterErrorMessage(recordMovement.error);
  // Validation is asynchronous, so a second tap could otherwise record the movement again.
  const isSaving =
    form.formState.isSubmitting || recordMovement.isPending || recordMovement.isSuccess;

  function submit(): void {
    if (isSaving) return;
    void form.handleSubmit((values) =>
      recordMovement.mutate(
        { ...values, kind },
        {
          onSuccess() {
            sheetProps.onClose();
            showToast(t(`register.movement.done.${kind}`));
          },
        },
      ),
    )();
  }

  function resetIfSaved(): void {
    if (recordMovement.isSuccess) form.reset();
    recordMovement.reset();
  }

  return (
    <Sheet
      {...sheetProps}
      title={t(`register.kinds.${kind}`)}
      onClosed={resetIfSaved}
      actions={<Button label={t('common.actions.save')} isLoading={isSaving} onPress={submit} />}
    >
      <FormMoneyField
        autoFocus
        control={form.control}
        name="amountCents"
        label={t('register.movement.amount')}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('register.movement.reason')}
        placeholder={t(`register.movement.placeholders.${kind}`)}
        onSubmit={submit}
      />
      {error ? <Notice tone="danger" title={error} /> : null}
    </Sheet>
  );
}
