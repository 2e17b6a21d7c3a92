import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGuard } from '@/components/access/AccessGuard';
import { AdjustmentSheet } from '@/components/payouts/AdjustmentSheet';
import { usePayoutErrorMessage } from '@/components/payouts/usePayoutErrorMessage';
import { PayoutForm } from '@/components/payouts/PayoutForm';
import { StatementEntryList } from '@/components/payouts/StatementEntryList';
import { usePlatform } from '@/components/providers/PlatformProvider';
import {
  Button,
  Chip,
  QueryState,
  Screen,
  StackHeader,
  useDisclosure,
  useToast,
} from '@/components/ui';
import type { PayoutPreview } from '@/db/queries/ledger';
import type { Payout } from '@/db/schema';
import { createPayoutSelection } from '@/domain/payout';
import { useFormatters } from '@/hooks/useFormatters';
import { usePayoutPreview, useRecordPayout } from '@/hooks/usePayouts';
import { useToday } from '@/hooks/useToday';

function RecordPayoutScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { consignorId = '' } = useLocalSearchParams<{ consignorId?: string }>();
  const { random } = usePlatform();
  const { formatMoney } = useFormatters();
  const showToast = useToast();
  const adjustmentSheet = useDisclosure();
  const [payoutId] = useState(() => random.createUuid());
  const [periodTo, setPeriodTo] = useState(useToday());
  const [chosenMethod, setChosenMethod] = useState<Payout['method']>();
  const query = usePayoutPreview(consignorId, periodTo);
  const recordPayout = useRecordPayout();
  const errorMessage = usePayoutErrorMessage(recordPayout.error);
  // Recording empties the draft, which must not show while the screen is still leaving.
  const [submittedPreview, setSubmittedPreview] = useState<PayoutPreview>();
  const isSubmitted = recordPayout.isPending || recordPayout.isSuccess;
  const preview = isSubmitted ? submittedPreview : query.data;
  const method = chosenMethod ?? (preview?.consignor.iban ? 'transfer' : 'cash');

  function record(draft: PayoutPreview): void {
    setSubmittedPreview(draft);
    const selection = createPayoutSelection(consignorId, draft);
    const onSuccess = (): void => {
      router.replace(`/payouts/${payoutId}`);
      showToast(t('payouts.record.recorded'));
    };
    recordPayout.mutate(
      { ...selection, payoutId, method, periodTo: draft.periodTo },
      { onSuccess },
    );
  }

  return (
    <Screen
      layout="fixed"
      header={
        <StackHeader
          variant="close"
          backLabel={t('payouts.record.title')}
          actions={
            preview ? (
              <Chip
                icon="edit-3"
                label={t('payouts.record.adjust')}
                onPress={adjustmentSheet.open}
              />
            ) : null
          }
        />
      }
      error={errorMessage}
      actions={
        preview && preview.amountCents > 0 ? (
          <Button
            label={t('payouts.record.title')}
            amount={formatMoney(preview.amountCents)}
            isLoading={isSubmitted}
            onPress={() => record(preview)}
          />
        ) : null
      }
    >
      <QueryState query={{ ...query, data: preview }}>
        {(draft) => (
          <StatementEntryList
            query={query}
            entries={draft.entries}
            header={
              <PayoutForm
                preview={draft}
                method={method}
                onChangeMethod={setChosenMethod}
                onChangePeriodTo={setPeriodTo}
              />
            }
          />
        )}
      </QueryState>
      <AdjustmentSheet {...adjustmentSheet.sheetProps} consignorId={consignorId} />
    </Screen>
  );
}

export default function RecordPayoutRoute(): ReactElement {
  return (
    <AccessGuard action="recordPayout">
      <RecordPayoutScreen />
    </AccessGuard>
  );
}
