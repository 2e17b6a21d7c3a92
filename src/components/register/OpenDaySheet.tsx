import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  FormMoneyField,
  Notice,
  Sheet,
  useToast,
  type SheetControlProps,
} from '@/components/ui';
import { createMoneySchema } from '@/components/ui/fieldSchemas';
import { useFormatters } from '@/hooks/useFormatters';
import { useRegisterErrorMessage, useOpenRegister } from '@/hooks/useRegister';

export function OpenDaySheet(sheetProps: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const schema = z.object({
    amount: createMoneySchema(useFormatters(), t('register.open.required')),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { amount: '' } });
  const startDay = useOpenRegister();
  const error = useRegisterErrorMessage(startDay.error);

  const submit = (): void =>
    void form.handleSubmit(({ amount }) =>
      startDay.mutate(amount, {
        onSuccess() {
          sheetProps.onClose();
          showToast(t('register.open.done'));
        },
      }),
    )();

  function resetIfSaved(): void {
    if (startDay.isSuccess) form.reset();
    startDay.reset();
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('register.open.action')}
      onClosed={resetIfSaved}
      actions={
        <Button label={t('register.open.submit')} isLoading={startDay.isPending} onPress={submit} />
      }
    >
      <FormMoneyField
        autoFocus
        control={form.control}
        name="amount"
        label={t('register.open.amount')}
        hint={t('register.open.hint')}
        onSubmit={submit}
      />
      {error ? <Notice tone="danger" title={error} /> : null}
    </Sheet>
  );
}
