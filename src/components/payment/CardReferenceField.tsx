import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { TextField } from '@/components/ui';
import { LIMITS } from '@/constants/limits';

import type { PaymentForm } from './usePaymentDraft';

export function CardReferenceField({ form }: { form: PaymentForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('checkout.payment.cardReference')}
      placeholder={t('common.fields.optional')}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={LIMITS.maxNameLength}
      value={form.draft.cardPaymentRef}
      onChangeText={(cardPaymentRef) => form.updateDraft({ cardPaymentRef })}
      onSubmit={() => Keyboard.dismiss()}
    />
  );
}
