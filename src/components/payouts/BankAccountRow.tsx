import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { MenuRow, useDisclosure } from '@/components/ui';
import { formatIban } from '@/domain/iban';
import { SEPA_CURRENCY } from '@/domain/sepa';
import { useShop } from '@/hooks/useShop';

import { BankAccountSheet } from './BankAccountSheet';

/** Shows and edits the shop's own IBAN. Renders nothing for a shop that is not in euros. */
export function BankAccountRow(): ReactElement | null {
  const { t } = useTranslation();
  const { guardAction } = useUpgradePrompt();
  const { currency, iban } = useShop();
  const accountSheet = useDisclosure();
  if (currency !== SEPA_CURRENCY) return null;
  return (
    <>
      <MenuRow
        icon="credit-card"
        title={t('payouts.bank.accountTitle')}
        caption={iban ? formatIban(iban) : t('payouts.bank.addAccount')}
        onPress={guardAction('editShop', accountSheet.open)}
      />
      <BankAccountSheet {...accountSheet.sheetProps} />
    </>
  );
}
