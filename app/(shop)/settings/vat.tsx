import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AccessGuard } from '@/components/access/AccessGuard';
import {
  Button,
  FormPercentageField,
  ListRow,
  Screen,
  Section,
  StackHeader,
  Text,
  useGoBack,
  useLeaveGuard,
  useToast,
} from '@/components/ui';
import { createPercentageSchema } from '@/components/ui/fieldSchemas';
import { VatExample } from '@/components/vat/VatExample';
import { parsePercentage } from '@/domain/money';
import { useFormatters } from '@/hooks/useFormatters';
import { useShop } from '@/hooks/useShop';
import { useUpdateVatSettings } from '@/hooks/useVatSettings';

const VAT_SCHEMES = ['none', 'standard', 'margin'] as const;

function VatForm(): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const goBack = useGoBack();
  const showToast = useToast();
  const { formatPercentageInput } = useFormatters();
  const { mutate, isPending, isError } = useUpdateVatSettings();
  const schema = z.discriminatedUnion('vatScheme', [
    z.object({ vatScheme: z.literal('none'), vatRatePct: z.string().transform(() => 0) }),
    z.object({
      vatScheme: z.enum(['standard', 'margin']),
      vatRatePct: createPercentageSchema().refine((ratePct) => ratePct > 0, t('vat.rateRequired')),
    }),
  ]);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      vatScheme: shop.vatScheme,
      vatRatePct: shop.vatRatePct > 0 ? formatPercentageInput(shop.vatRatePct) : '',
    },
  });
  const [vatScheme, rateText] = useWatch({ control, name: ['vatScheme', 'vatRatePct'] });
  const ratePct = parsePercentage(rateText);
  const { discardSheet, allowLeaving } = useLeaveGuard(formState.isDirty);

  const handleSaved = (): void => {
    allowLeaving();
    showToast(t('vat.saved'));
    goBack();
  };
  const save = (): void =>
    void handleSubmit((settings) => mutate(settings, { onSuccess: handleSaved }))();

  return (
    <Screen
      header={<StackHeader title={t('vat.title')} backLabel={t('settings.title')} />}
      error={isError ? t('common.saveFailed') : undefined}
      actions={<Button label={t('common.actions.save')} isLoading={isPending} onPress={save} />}
    >
      <Text tone="muted" className="px-gutter pb-2">
        {t('vat.intro')}
      </Text>
      {VAT_SCHEMES.map((scheme) => (
        <ListRow
          key={scheme}
          title={t(`vat.schemes.${scheme}.title`)}
          caption={t(`vat.schemes.${scheme}.caption`)}
          selectionRole="radio"
          isSelected={scheme === vatScheme}
          onPress={() => setValue('vatScheme', scheme, { shouldDirty: true })}
        />
      ))}
      {vatScheme === 'none' ? null : (
        <Section className="pt-5">
          <FormPercentageField
            control={control}
            name="vatRatePct"
            label={t('vat.rate')}
            onSubmit={save}
          />
          {ratePct ? <VatExample vatScheme={vatScheme} vatRatePct={ratePct} /> : null}
        </Section>
      )}
      {discardSheet}
    </Screen>
  );
}

export default function VatScreen(): ReactElement {
  return (
    <AccessGuard action="editShop">
      <VatForm />
    </AccessGuard>
  );
}
