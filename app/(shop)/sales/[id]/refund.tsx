import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGuard } from '@/components/access/AccessGuard';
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
import { sumCents } from '@/domain/money';
import { getNetCents, proposeRefundMethod } from '@/domain/refund';
import { useFormatters } from '@/hooks/useFormatters';
import { useCreateRefund } from '@/hooks/useSales';
import { useSalesErrorMessage } from '@/hooks/useSalesErrorMessage';

function RefundForm({ sale, lines, refunds }: SaleDetail): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const { lineId } = useLocalSearchParams<{ lineId?: string }>();
  const confirmSheet = useDisclosure();
  const createRefund = useCreateRefund();
  const saveError = useSalesErrorMessage(createRefund.error);

  // The saved refund must not empty the form while the screen is leaving.
  const [submittedLines, setSubmittedLines] = useState<typeof lines | null>(null);
  const openLines = submittedLines ?? lines.filter((line) => !line.refunded);
  const [selection, setSelection] = useState(() =>
    openLines
      .filter((line) => line.id === lineId || openLines.length === 1)
      .map((line) => ({ saleLineId: line.id, removeItem: false })),
  );
  const [method, setMethod] = useState(() => proposeRefundMethod(sale, refunds));
  const [reason, setReason] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { discardSheet, allowLeaving } = useLeaveGuard(reason.trim() !== '');

  // Another device may have refunded a selected line meanwhile.
  const entries = selection.filter((entry) => openLines.some(({ id }) => id === entry.saleLineId));
  const selectedLines = openLines.filter(({ id }) =>
    entries.some((entry) => entry.saleLineId === id),
  );
  const amountCents = sumCents(selectedLines.map(getNetCents));
  const amount = formatMoney(amountCents);
  const isReasonTooLong = reason.trim().length > LIMITS.maxNameLength;

  function reviewRefund(): void {
    setWasSubmitted(true);
    if (entries.length > 0 && !isReasonTooLong) confirmSheet.open();
  }

  function confirmRefund(): void {
    setSubmittedLines(openLines);
    createRefund.mutate(
      { saleId: sale.id, lines: entries, method, reason: reason.trim() },
      { onSuccess: confirmSheet.close, onError: () => setSubmittedLines(null) },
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
        <RefundMethodField
          sale={sale}
          refunds={refunds.filter(({ id }) => id !== createRefund.data)}
          amountCents={amountCents}
          value={method}
          onChange={setMethod}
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
          method: t(`checkout.methods.${method}`),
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
