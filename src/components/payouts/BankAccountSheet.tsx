import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  FormTextField,
  Notice,
  Sheet,
  useToast,
  type SheetControlProps,
} from '@/components/ui';
import type { BankAccount } from '@/db/mutations/bankPayouts';
import { formatIban, parseIban } from '@/domain/iban';
import { findIbanProblem, isBicOfIban } from '@/domain/sepa';
import { useSetBankAccount } from '@/hooks/useBankPayouts';
import { useMutationErrorMessage } from '@/hooks/useMutationErrorMessage';
import { useShop } from '@/hooks/useShop';
import { t as translate } from '@/i18n';

const CODE_FIELD_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

function createAccountSchema(): z.ZodType<BankAccount, { iban: string; bic: string }> {
  const iban = z
    .string()
    .transform(parseIban)
    .pipe(
      z
        .string(translate('payouts.bank.ibanInvalid'))
        .refine((value) => !findIbanProblem(value), translate('payouts.bank.problems.outsideSepa')),
    );
  const bic = z.string().transform((text) => text.replace(/\s/g, '').toUpperCase() || null);
  return z
    .object({ iban, bic })
    .refine((account) => !account.bic || isBicOfIban(account.bic, account.iban), {
      path: ['bic'],
      error: translate('payouts.bank.bicInvalid'),
    });
}

/** Edits the account that the shop pays from. */
export function BankAccountSheet(sheetProps: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const showToast = useToast();
  const setBankAccount = useSetBankAccount();
  const errorMessage = useMutationErrorMessage(setBankAccount.error);
  const form = useForm({
    resolver: zodResolver(createAccountSchema()),
    values: { iban: formatIban(shop.iban ?? ''), bic: shop.bic ?? '' },
  });

  const save = form.handleSubmit((account) => {
    const onSuccess = (): void => {
      sheetProps.onClose();
      showToast(t('payouts.bank.accountSaved'));
    };
    setBankAccount.mutate(account, { onSuccess });
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('payouts.bank.accountTitle')}
      actions={
        <Button
          label={t('common.actions.save')}
          isLoading={setBankAccount.isPending}
          onPress={() => void save()}
        />
      }
    >
      <FormTextField
        {...CODE_FIELD_PROPS}
        control={form.control}
        name="iban"
        label={t('payouts.bank.iban')}
      />
      <FormTextField
        {...CODE_FIELD_PROPS}
        control={form.control}
        name="bic"
        label={t('payouts.bank.bic')}
        hint={t('payouts.bank.bicHint')}
        onSubmit={() => void save()}
      />
      {errorMessage ? <Notice tone="danger" title={errorMessage} /> : null}
    </Sheet>
  );
}
