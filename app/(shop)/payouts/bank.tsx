import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGuard } from '@/components/access/AccessGuard';
import { BankAccountSheet } from '@/components/payouts/BankAccountSheet';
import { BankPayoutForm } from '@/components/payouts/BankPayoutForm';
import { Button, EmptyState, Screen, StackHeader, useDisclosure } from '@/components/ui';
import { findIbanProblem, SEPA_CURRENCY } from '@/domain/sepa';
import { useShop } from '@/hooks/useShop';

function BankSetup({ onAddAccount }: { onAddAccount: () => void }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useShop();
  return (
    <Screen header={<StackHeader title={t('payouts.bank.title')} backLabel={t('payouts.title')} />}>
      {currency === SEPA_CURRENCY ? (
        <EmptyState
          icon="file-text"
          title={t('payouts.bank.setUpTitle')}
          message={t('payouts.bank.setUpMessage')}
          actions={<Button label={t('payouts.bank.addAccount')} onPress={onAddAccount} />}
        />
      ) : (
        <EmptyState
          icon="globe"
          title={t('payouts.bank.euroOnlyTitle')}
          message={t('payouts.bank.euroOnlyMessage')}
        />
      )}
    </Screen>
  );
}

export default function BankPayoutsRoute(): ReactElement {
  const { currency, iban } = useShop();
  const accountSheet = useDisclosure();
  const isReady = currency === SEPA_CURRENCY && !findIbanProblem(iban);
  return (
    <AccessGuard action="recordPayout">
      {isReady ? <BankPayoutForm /> : <BankSetup onAddAccount={accountSheet.open} />}
      <BankAccountSheet {...accountSheet.sheetProps} />
    </AccessGuard>
  );
}
