import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGuard } from '@/components/access/AccessGuard';
import { PaidShareNotices } from '@/components/sales/PaidShareNotices';
import { RefundLinePicker } from '@/components/sales/RefundLinePicker';
import { RefundMethodField } from '@/components/sales/RefundMethodField';
import { SaleLoader } from '@/components/sales/SaleLoader';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  Screen,
  Section,
  StackHeader,
  Text,
  TextField,
  useDisclosure,
  useLeaveGuard,
} from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import type { SaleDetail } from '@/db/queries/saleDetail';
import { describeRefundMethod } from '@/documents/refundReceipt';
import { sumCents } from '@/domain/money';
import {
  allocateRefund,
  calculateUnrefundedParts,
  canSplitRefund,
  getNetCents,
  proposeRefundMethod,
  type RefundMethod,
} from '@/domain/refund';
import { useFormatters } from '@/hooks/useFormatters';
import { useCreateRefund } from '@/hooks/useSales';
import { useSalesErrorMessage } from '@/hooks/useSalesErrorMessage';

function RefundForm(detail: SaleDetail): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const formatters = useFormatters();
  const { lineId } = useLocalSearchParams<{ lineId?: string }>();
  const confirmSheet = useDisclosure();
  const createRefund = useCreateRefund();
  const saveError = useSalesErrorMessage(createRefund.error);

  // The saved refund must not empty the form while the screen is leaving.
  const [submittedDetail, setSubmittedDetail] = useState<SaleDetail | null>(null);
  const { sale, lines, refunds } = submittedDetail ?? detail;
  const openLines = lines.filter((line) => !line.refunded);
  const [selection, setSelection] = useState(() =>
    openLines
      .filter((line) => line.id === lineId || openLines.length === 1)
      .map((line) => ({ saleLineId: line.id, removeItem: false })),
  );
  const [chosenMethod, setChosenMethod] = useState<RefundMethod | null>(null);
  const [reason, setReason] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { discardSheet, allowLeaving } = useLeaveGuard(reason.trim() !== '');

  // Another device may have refunded a selected line meanwhile.
  const entries = selection.filter((entry) => openLines.some(({ id }) => id === entry.saleLineId));
  const selectedLines = openLines.filter(({ id }) =>
    entries.some((entry) => entry.saleLineId === id),
  );
  const amountCents = sumCents(selectedLines.map(getNetCents));
  const amount = formatters.formatMoney(amountCents);
  const unrefundedParts = calculateUnrefundedParts(sale, refunds);
  const isChoiceStale = chosenMethod === 'split' && !canSplitRefund(amountCents, unrefundedParts);
  const proposedMethod = proposeRefundMethod(sale.method, amountCents, unrefundedParts);
  const method = chosenMethod === null || isChoiceStale ? proposedMethod : chosenMethod;
  const parts = allocateRefund(amountCents, method, unrefundedParts);
  const isReasonTooLong = reason.trim().length > LIMITS.maxNameLength;

  function reviewRefund(): void {
    setWasSubmitted(true);
    if (entries.length > 0 && !isReasonTooLong) confirmSheet.open();
  }

  function confirmRefund(): void {
    setSubmittedDetail(detail);
    createRefund.mutate(
      { saleId: sale.id, lines: entries, method, reason: reason.trim() },
      { onSuccess: confirmSheet.close, onError: () => setSubmittedDetail(null) },
    );
  }

  function showReceipt(): void {
    if (!createRefund.data) return;
    allowLeaving();
    const params = { id: sale.id, refundId: createRefund.data };
    router.replace({ pathname: '/sales/[id]/refund-receipt', params });
  }

  const header = (
    <StackHeader
      variant="close"
      title={t('sales.refund.title')}
      actions={<Text variant="label">{sale.number}</Text>}
    />
  );
  if (openLines.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="check"
          title={t('sales.refund.alreadyRefundedTitle')}
          message={t('sales.refund.alreadyRefundedMessage')}
        />
        {discardSheet}
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      error={wasSubmitted && entries.length === 0 ? t('sales.refund.noLines') : undefined}
      actions={<Button label={t('sales.refund.submit')} amount={amount} onPress={reviewRefund} />}
    >
      <RefundLinePicker lines={openLines} value={entries} onChange={setSelection} />
      <Section className="pt-5">
        <PaidShareNotices lineIds={selectedLines.map(({ id }) => id)} />
        <RefundMethodField
          paidParts={sale}
          unrefundedParts={unrefundedParts}
          amountCents={amountCents}
          value={method}
          onChange={setChosenMethod}
        />
        <TextField
          label={t('sales.refund.reason')}
          placeholder={t('common.fields.optional')}
          error={
            isReasonTooLong
              ? t('common.validation.tooLong', { limit: LIMITS.maxNameLength })
              : undefined
          }
          value={reason}
          onChangeText={setReason}
          onSubmit={reviewRefund}
        />
      </Section>
      <ConfirmSheet
        {...confirmSheet.sheetProps}
        title={t('sales.refund.confirmTitle', { amount })}
        message={t('sales.refund.confirmMessage', {
          count: entries.length,
          method: describeRefundMethod({ ...parts, method }, formatters),
        })}
        confirmLabel={t('sales.refund.confirm')}
        isLoading={createRefund.isPending || createRefund.isSuccess}
        error={saveError}
        onConfirm={confirmRefund}
        onClosed={showReceipt}
      />
      {discardSheet}
    </Screen>
  );
}

export default function RefundScreen(): ReactElement {
  return (
    <AccessGuard action="refundSale">
      <SaleLoader>{(detail) => <RefundForm {...detail} />}</SaleLoader>
    </AccessGuard>
  );
}
