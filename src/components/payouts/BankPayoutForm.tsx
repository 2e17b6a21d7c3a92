import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/components/providers/PlatformProvider';
import {
  Button,
  ConfirmSheet,
  DateField,
  Notice,
  Screen,
  Section,
  StackHeader,
  useDisclosure,
} from '@/components/ui';
import type { BankCandidate } from '@/db/queries/bankPayouts';
import { sumAmounts } from '@/domain/payout';
import { useBankCandidates, useRecordBankPayouts } from '@/hooks/useBankPayouts';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { BankAccountRow } from './BankAccountRow';
import { BankCandidateList } from './BankCandidateList';
import { useBankSelection } from './useBankSelection';
import { usePayoutErrorMessage } from './usePayoutErrorMessage';

export function BankPayoutForm(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { random } = usePlatform();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const [batchId] = useState(() => random.createUuid());
  const [periodTo, setPeriodTo] = useState(today);
  // A copy, so that a sync cannot change what the open sheet asks about.
  const [selections, setSelections] = useState<BankCandidate[]>([]);
  const query = useBankCandidates(periodTo);
  const selection = useBankSelection(query.data ?? []);
  const confirmSheet = useDisclosure();
  const recordPayouts = useRecordBankPayouts();
  const errorMessage = usePayoutErrorMessage(recordPayouts.error);
  const { selected, payable, excluded } = selection;

  function askToConfirm(): void {
    setSelections(selected);
    confirmSheet.open();
  }

  const header = (
    <>
      <BankAccountRow />
      <Section className="pb-1 pt-4">
        <DateField
          label={t('payouts.record.periodTo')}
          value={periodTo}
          maximumDate={today}
          onChange={setPeriodTo}
        />
      </Section>
    </>
  );
  return (
    <Screen
      layout="fixed"
      header={<StackHeader title={t('payouts.bank.title')} backLabel={t('payouts.title')} />}
      error={errorMessage}
      actions={
        payable.length > 0 ? (
          <Button
            label={t('payouts.bank.record', { count: selected.length })}
            amount={formatMoney(sumAmounts(selected))}
            isDisabled={selected.length === 0}
            onPress={askToConfirm}
          />
        ) : null
      }
    >
      <BankCandidateList query={query} selection={selection} header={header} />
      <ConfirmSheet
        {...confirmSheet.sheetProps}
        isOpen={confirmSheet.sheetProps.isOpen || recordPayouts.isPending}
        title={t('payouts.bank.confirmTitle', { count: selections.length })}
        message={t('payouts.bank.confirmMessage', { amount: formatMoney(sumAmounts(selections)) })}
        confirmLabel={t('payouts.bank.confirm')}
        isLoading={recordPayouts.isPending}
        onConfirm={() =>
          recordPayouts.mutate({ batchId, periodTo, selections }, { onSettled: confirmSheet.close })
        }
        onClosed={() => {
          if (recordPayouts.isSuccess) router.replace(`/payouts/batches/${batchId}`);
        }}
      >
        {excluded.length > 0 ? (
          <Notice
            tone="warning"
            title={t('payouts.bank.excludedWarning', { count: excluded.length })}
          />
        ) : null}
      </ConfirmSheet>
    </Screen>
  );
}
