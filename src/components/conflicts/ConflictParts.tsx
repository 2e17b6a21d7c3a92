import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Button,
  EmptyState,
  PressableArea,
  Section,
  SectionHeader,
  Text,
} from '@/components/ui';
import type { Sale, SaleLine } from '@/db/schema';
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

interface ConflictSummaryProps {
  line: SaleLine;
  explanation: string;
  /** The `RecordCard`s. */
  children: ReactNode;
}

/** Ends with the heading of the decisions, which the screen lists below it. */
export function ConflictSummary({
  line,
  explanation,
  children,
}: ConflictSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section>
        <View className="gap-1">
          {line.skuSnapshot ? <Text variant="label">{line.skuSnapshot}</Text> : null}
          <Text variant="heading" numberOfLines={3}>
            {line.titleSnapshot}
          </Text>
          <Text tone="muted">{explanation}</Text>
        </View>
        <View className="flex-row gap-2">{children}</View>
      </Section>
      <SectionHeader title={t('sales.conflicts.decision')} />
    </>
  );
}

export function ResolvedState({ saleId }: { saleId: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      icon="check"
      tone="success"
      title={t('sales.conflicts.resolvedTitle')}
      message={t('sales.conflicts.resolvedMessage')}
      actions={
        <Button
          variant="secondary"
          label={t('sales.conflicts.viewSale')}
          onPress={() => router.dismissTo(`/sales/${saleId}`)}
        />
      }
    />
  );
}
