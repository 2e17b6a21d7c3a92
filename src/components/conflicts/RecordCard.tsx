import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, PressableArea, Text } from '@/components/ui';
import type { Sale } from '@/db/schema';
import { useFormatters } from '@/hooks/useFormatters';

interface RecordCardProps {
  label: string;
  saleId: string;
  amountCents: number;
  record: Pick<Sale, 'createdAt' | 'method'>;
  /** Further lines, such as the seller and the location. */
  facts: (string | null)[];
  /** The badge of the record that stands. Without it, the card is marked as the conflict. */
  standingLabel?: string;
}

/** One of the two sales or refunds that are shown side by side. */
export function RecordCard({
  label,
  saleId,
  amountCents,
  record,
  facts,
  standingLabel,
}: RecordCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney, formatDate, formatTime } = useFormatters();
  const lines = [
    `${formatDate(record.createdAt, 'dayMonth')}, ${formatTime(record.createdAt)}`,
    t(`checkout.methods.${record.method}`),
    ...facts,
  ];
  return (
    <PressableArea
      onPress={() => router.push(`/sales/${saleId}`)}
      className="flex-1 gap-1 bg-surface p-3.5"
    >
      <Text variant="label">{label}</Text>
      <Text variant="amount">{formatMoney(amountCents)}</Text>
      <Text variant="caption" className="grow">
        {lines.filter(Boolean).join('\n')}
      </Text>
      <Badge
        className="mt-1 self-start"
        tone={standingLabel ? 'success' : 'danger'}
        label={standingLabel ?? t('sales.badges.conflict')}
      />
    </PressableArea>
  );
}
