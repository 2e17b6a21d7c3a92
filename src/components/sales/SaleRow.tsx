import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, memoByValue } from '@/components/ui';
import type { HistoryEntry } from '@/db/queries/saleHistory';
import { getPartCents, type PaymentMethod } from '@/domain/refund';
import { useFormatters } from '@/hooks/useFormatters';

import { joinFacts } from '@/domain/joinFacts';

interface SaleRowProps {
  entry: HistoryEntry;
  /** Adds the date, for a row that is not listed under its day. */
  isDateShown?: boolean;
  /** Shows only the part of a split sale or refund that was paid with this method. */
  partMethod?: PaymentMethod | null;
}

function EntryBadge({ entry }: { entry: HistoryEntry }): ReactElement | null {
  const { t } = useTranslation();
  if (entry.hasConflict) return <Badge tone="danger" label={t('sales.badges.conflict')} />;
  if (entry.kind === 'refund') {
    return entry.isVoided ? <Badge label={t('sales.badges.voided')} /> : null;
  }
  const { status } = entry.sale;
  return status === 'completed' ? null : <Badge label={t(`sales.badges.${status}`)} />;
}

/** A sale or a refund in a list. It opens the sale. */
export const SaleRow = memoByValue(function SaleRow({
  entry,
  isDateShown,
  partMethod,
}: SaleRowProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney, formatDate, formatTime } = useFormatters();
  const { sale, lineCount } = entry;
  const isRefund = entry.kind === 'refund';
  const payment = isRefund ? entry : sale;
  const totalCents = isRefund ? entry.amountCents : sale.totalCents;
  const isPart = partMethod && payment.method === 'split';
  const amountCents = isPart ? getPartCents(payment, partMethod) : totalCents;
  const title =
    lineCount > 1
      ? t('sales.titleWithMore', { title: entry.title, count: lineCount - 1 })
      : entry.title;

  return (
    <ListRow
      title={isRefund ? t('sales.refundOf', { title }) : title}
      caption={joinFacts(
        isDateShown && formatDate(entry.businessDate, 'dayMonth'),
        formatTime(entry.createdAt),
        t(`checkout.methods.${payment.method}`),
        entry.memberName,
      )}
      amount={formatMoney(isRefund ? -amountCents : amountCents)}
      amountTone={isRefund ? (entry.isVoided ? 'muted' : 'danger') : undefined}
      detail={isPart ? t('sales.partOf', { amount: formatMoney(totalCents) }) : undefined}
      isBadgeInline={!isPart}
      badge={<EntryBadge entry={entry} />}
      onPress={() => router.push(`/sales/${sale.id}`)}
    />
  );
});
