import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinFacts } from '@/domain/joinFacts';
import { SaleConflictNotices } from '@/components/sales/SaleConflictNotices';
import { SaleLineRow } from '@/components/sales/SaleLineRow';
import { SaleLoader } from '@/components/sales/SaleLoader';
import {
  Badge,
  Button,
  HeroFigure,
  IconButton,
  KeyValueRow,
  ListRow,
  Screen,
  Section,
  SectionHeader,
  StackHeader,
  Text,
} from '@/components/ui';
import type { RefundDetail, SaleDetail } from '@/db/queries/saleDetail';
import { listPaymentRows, listVatRows } from '@/documents/receipt';
import { describeRefundMethod } from '@/documents/refundReceipt';
import { useAccess } from '@/hooks/useAccess';
import { useDocumentActions } from '@/hooks/useDocumentActions';
import { useFormatters } from '@/hooks/useFormatters';
import { useItemEntries } from '@/hooks/useItemSearch';
import { useReceiptDocument } from '@/hooks/useReceipt';

function PaymentSection({ sale, lines }: SaleDetail): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const rows = [
    ...listPaymentRows(sale, formatters),
    !!sale.cardPaymentRef && {
      label: t('checkout.receipt.cardReference'),
      value: sale.cardPaymentRef,
    },
    sale.discountCents > 0 && {
      label: t('sales.detail.discounts'),
      value: formatters.formatMoney(sale.discountCents),
    },
    ...listVatRows(lines, formatters),
  ].filter((row) => row !== false);
  return (
    <>
      {rows.length > 0 ? <SectionHeader title={t('sales.detail.payment')} /> : null}
      <View className="px-gutter">
        {rows.map((row) => (
          <KeyValueRow key={row.label} {...row} />
        ))}
      </View>
    </>
  );
}

function RefundRow({ refund }: { refund: RefundDetail }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const formatters = useFormatters();
  const { formatMoney, formatDateTime } = formatters;
  const isVoided = refund.lines.every((line) => line.conflictStatus === 'voided');
  const params = { id: refund.saleId, refundId: refund.id };
  return (
    <ListRow
      hasChevron={!isVoided}
      title={formatDateTime(refund.createdAt)}
      caption={joinFacts(
        describeRefundMethod(refund, formatters),
        refund.memberName,
        refund.reason,
      )}
      amount={formatMoney(-refund.countedCents)}
      amountTone={isVoided ? 'muted' : 'danger'}
      badge={isVoided ? <Badge label={t('sales.badges.voided')} /> : null}
      onPress={
        isVoided ? undefined : () => router.push({ pathname: '/sales/[id]/refund-receipt', params })
      }
    />
  );
}

function SaleContent(detail: SaleDetail): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney, formatDateTime } = useFormatters();
  const { sale, lines, refunds } = detail;
  const { data: items } = useItemEntries(lines.flatMap((line) => line.itemId ?? []));
  const receipt = useReceiptDocument(detail);
  const { sharePdf, print, isSharing, isPrinting } = useDocumentActions();
  const isRefundable = sale.status !== 'refunded';
  const canRefund = useAccess().isAllowedForRole('refundSale');

  return (
    <Screen
      header={
        <StackHeader
          actions={
            <IconButton
              icon="printer"
              label={t('sales.detail.printReceipt')}
              isDisabled={isPrinting}
              onPress={() => print(receipt)}
            />
          }
        />
      }
      actions={
        <>
          {isRefundable && canRefund ? (
            <Button
              variant="secondary"
              icon="corner-up-left"
              label={t('sales.detail.refund')}
              onPress={() => router.push(`/sales/${sale.id}/refund`)}
            />
          ) : null}
          <Button
            icon="share"
            collapsedIcon={isRefundable && canRefund ? 'share' : undefined}
            label={t('sales.detail.shareReceipt')}
            isLoading={isSharing}
            onPress={() => sharePdf(receipt)}
          />
        </>
      }
    >
      <Section className="pt-2">
        <HeroFigure
          label={t('sales.detail.title', { number: sale.number })}
          value={formatMoney(sale.totalCents)}
          caption={joinFacts(
            formatDateTime(sale.createdAt),
            detail.locationName,
            detail.sellerName,
          )}
          accessory={
            sale.status === 'completed' ? null : <Badge label={t(`sales.badges.${sale.status}`)} />
          }
        />
        <SaleConflictNotices {...detail} />
      </Section>
      <SectionHeader title={t('sales.detail.lines', { count: lines.length })} />
      {lines.map((line) => (
        <SaleLineRow key={line.id} line={line} item={items?.find(({ id }) => id === line.itemId)} />
      ))}
      <PaymentSection {...detail} />
      {refunds.length > 0 ? <SectionHeader title={t('sales.detail.refunds')} /> : null}
      {refunds.map((refund) => (
        <RefundRow key={refund.id} refund={refund} />
      ))}
      {isRefundable && !canRefund ? (
        <Text variant="caption" className="px-gutter pt-4">
          {t('sales.detail.ownerRefunds')}
        </Text>
      ) : null}
    </Screen>
  );
}

export default function SaleScreen(): ReactElement {
  return <SaleLoader>{(detail) => <SaleContent {...detail} />}</SaleLoader>;
}
