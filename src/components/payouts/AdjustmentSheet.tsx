import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { usePlatform } from '@/components/providers/PlatformProvider';
import {
  Button,
  FormMoneyField,
  FormTextField,
  Notice,
  SegmentedControl,
  Sheet,
  Text,
  useToast,
  type SheetControlProps,
} from '@/components/ui';
import { createMoneySchema, createNameSchema } from '@/components/ui/fieldSchemas';
import { attachSign } from '@/domain/attachSign';
import { useConsignor } from '@/hooks/useConsignors';
import { useFormatters } from '@/hooks/useFormatters';
import { useMutationErrorMessage } from '@/hooks/useMutationErrorMessage';
import { useAddAdjustment } from '@/hooks/usePayouts';

const DIRECTIONS = ['add', 'deduct'] as const;

interface AdjustmentSheetProps extends SheetControlProps {
  consignorId: string;
  itemId?: string;
  defaultAmountCents?: number;
  defaultReason?: string;
}

/** Keeps what was typed when it is closed, and starts afresh after a save. */
export function AdjustmentSheet({
  consignorId,
  itemId,
  defaultAmountCents,
  defaultReason = '',
  ...sheetProps
}: AdjustmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { random } = usePlatform();
  const formatters = useFormatters();
  const showToast = useToast();
  const { data: consignor } = useConsignor(consignorId);
  const addAdjustment = useAddAdjustment();
  const [adjustmentId, setAdjustmentId] = useState(() => random.createUuid());

  const amountRequired = t('payouts.adjustment.amountRequired');
  const schema = z.object({
    direction: z.enum(DIRECTIONS),
    amount: createMoneySchema(formatters, amountRequired).pipe(z.number().positive(amountRequired)),
    reason: createNameSchema(t('payouts.adjustment.reasonRequired')),
  });
  const initialValues: z.input<typeof schema> = {
    direction: 'add',
    amount: defaultAmountCents ? formatters.formatMoneyInput(defaultAmountCents) : '',
    reason: defaultReason,
  };
  const form = useForm({ resolver: zodResolver(schema), values: initialValues });

  const save = form.handleSubmit(({ direction, amount, reason }) => {
    const amountCents = direction === 'add' ? amount : -amount;
    const onSuccess = (): void => {
      sheetProps.onClose();
      const signedAmount = attachSign(formatters.formatSignedMoney(amountCents));
      showToast(t('payouts.adjustment.saved', { amount: signedAmount }));
    };
    addAdjustment.mutate({ adjustmentId, consignorId, itemId, amountCents, reason }, { onSuccess });
  });

  function resetAfterSave(): void {
    if (addAdjustment.isSuccess) {
      setAdjustmentId(random.createUuid());
      form.reset(initialValues);
    }
    addAdjustment.reset();
  }

  const errorMessage = useMutationErrorMessage(addAdjustment.error);
  return (
    <Sheet
      {...sheetProps}
      title={t('payouts.adjustment.title')}
      onClosed={resetAfterSave}
      actions={
        <Button
          label={t('payouts.adjustment.save')}
          isLoading={addAdjustment.isPending}
          onPress={() => void save()}
        />
      }
    >
      <Text tone="muted" numberOfLines={1}>
        {consignor?.name}
      </Text>
      <Controller
        control={form.control}
        name="direction"
        render={({ field }) => (
          <SegmentedControl
            label={t('payouts.adjustment.direction')}
            options={DIRECTIONS.map((value) => ({
              value,
              label: t(`payouts.adjustment.${value}`),
              icon: value === 'add' ? 'plus' : 'minus',
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormMoneyField control={form.control} name="amount" label={t('payouts.adjustment.amount')} />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('payouts.adjustment.reason')}
        hint={t('payouts.adjustment.reasonHint')}
        onSubmit={() => void save()}
      />
      {errorMessage ? <Notice tone="danger" title={errorMessage} /> : null}
    </Sheet>
  );
}
