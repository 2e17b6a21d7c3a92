import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  CheckboxRow,
  FormMoneyField,
  Notice,
  Sheet,
  useToast,
  type SheetControlProps,
} from '@/components/ui';
import { createMoneySchema } from '@/components/ui/fieldSchemas';
import { useFormatters } from '@/hooks/useFormatters';
import {
  useOpenRegister,
  useRegisterErrorMessage,
  useUncountedSaleCount,
} from '@/hooks/useRegister';

export function OpenDaySheet(sheetProps: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const schema = z.object({
    amount: createMoneySchema(useFormatters(), t('register.open.required')),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { amount: '' } });
  const saleCount = useUncountedSaleCount().data ?? 0;
  const [includesSales, setIncludesSales] = useState(true);
  const isRetroactive = saleCount > 0 && includesSales;
  const startDay = useOpenRegister(isRetroactive);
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
      {saleCount > 0 ? (
        <CheckboxRow
          label={t('register.open.includeSales', { count: saleCount })}
          value={includesSales}
          onChange={setIncludesSales}
        />
      ) : null}
      <FormMoneyField
        autoFocus
        control={form.control}
        name="amount"
        label={t('register.open.amount')}
        hint={t(isRetroactive ? 'register.open.retroactiveHint' : 'register.open.hint')}
        onSubmit={submit}
      />
      {error ? <Notice tone="danger" title={error} /> : null}
    </Sheet>
  );
}
