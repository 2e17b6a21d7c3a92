import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGuard } from '@/components/access/AccessGuard';
import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { BatchSummary } from '@/components/payouts/BatchSummary';
import { PayoutRow } from '@/components/payouts/PayoutRow';
import { VoidBatchSheet } from '@/components/payouts/VoidBatchSheet';
import {
  Button,
  Chip,
  DeletedState,
  PagedList,
  Screen,
  StackHeader,
  useDisclosure,
} from '@/components/ui';
import { findBatchProblem } from '@/domain/payoutBatch';
import { useBatchPayouts, useShareSepaFile } from '@/hooks/useBankPayouts';

function TransferFileScreen(): ReactElement {
  const { t } = useTranslation();
  const { guardAction } = useUpgradePrompt();
  const router = useRouter();
  const { id: batchId } = useLocalSearchParams<{ id: string }>();
  const query = useBatchPayouts(batchId);
  const shareFile = useShareSepaFile();
  const voidSheet = useDisclosure();
  const payouts = query.data ?? [];
  const isFullyVoided = payouts.every((payout) => payout.isVoided);

  const voidChip = (
    <Chip
      icon="slash"
      label={t('payouts.bank.voidAll')}
      onPress={guardAction('recordPayout', voidSheet.open)}
    />
  );
  const mainButton = isFullyVoided ? (
    <Button
      icon="file-text"
      label={t('payouts.bank.newFile')}
      onPress={() => router.replace('/payouts/bank')}
    />
  ) : (
    <Button
      icon="share"
      label={t('payouts.bank.share')}
      isLoading={shareFile.isPending}
      isDisabled={findBatchProblem(payouts) !== null}
      onPress={() => shareFile.mutate(payouts)}
    />
  );
  return (
    <Screen
      layout="fixed"
      header={
        <StackHeader
          title={t('payouts.bank.fileTitle')}
          actions={isFullyVoided ? null : voidChip}
        />
      }
      actions={payouts.length > 0 ? mainButton : null}
      error={shareFile.isError ? t('payouts.bank.shareFailed') : undefined}
    >
      <PagedList
        query={query}
        rows={query.data}
        keyExtractor={(payout) => payout.id}
        renderRow={(payout) => <PayoutRow payout={payout} showsConsignor />}
        header={<BatchSummary payouts={payouts} />}
        empty={<DeletedState />}
      />
      <VoidBatchSheet {...voidSheet.sheetProps} batchId={batchId} />
    </Screen>
  );
}

export default function TransferFileRoute(): ReactElement {
  return (
    <AccessGuard action="viewConsignors">
      <TransferFileScreen />
    </AccessGuard>
  );
}
