import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  MenuRow,
  Section,
  SectionHeader,
  Text,
  useToast,
} from '@/components/ui';
import type { SaleLine } from '@/db/schema';
import { useResolveConflict, type Resolution } from '@/hooks/useConflicts';
import { useSalesErrorMessage } from '@/hooks/useSalesErrorMessage';

function ResolvedState({ saleId }: { saleId: string }): ReactElement {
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

interface ConflictViewProps {
  /** The sale line or refund line that is in conflict. */
  line: { id: string; conflictStatus: string | null };
  /** Names the item. */
  saleLine: SaleLine;
  /** The formatted amount of `line`. */
  amount: string;
  explanation: string;
  /** The `RecordCard`s. */
  cards: ReactNode;
  /** Rows for the decisions that open another screen, listed before `resolutions`. */
  links?: ReactNode;
  resolutions: readonly [Resolution, ...Resolution[]];
}

/** The records of a sale or refund conflict, and the decisions that resolve it. */
export function ConflictView({
  line,
  saleLine,
  amount,
  explanation,
  cards,
  links,
  resolutions,
}: ConflictViewProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const confirmSheet = useTargetSheet<Resolution>();
  const resolveConflict = useResolveConflict(line.id);
  const error = useSalesErrorMessage(resolveConflict.error);
  const resolution = confirmSheet.target ?? resolutions[0];

  function confirmResolution(): void {
    resolveConflict.mutate(resolution, {
      onSuccess() {
        confirmSheet.sheetProps.onClose();
        showToast(t(`sales.conflicts.resolutions.${resolution}.done`));
      },
    });
  }

  const openConflict = (
    <>
      <Section>
        <View className="gap-1">
          {saleLine.skuSnapshot ? <Text variant="label">{saleLine.skuSnapshot}</Text> : null}
          <Text variant="heading" numberOfLines={3}>
            {saleLine.titleSnapshot}
          </Text>
          <Text tone="muted">{explanation}</Text>
        </View>
        <View className="flex-row gap-2">{cards}</View>
      </Section>
      <SectionHeader title={t('sales.conflicts.decision')} />
      {links}
      {resolutions.map((name) => (
        <MenuRow
          key={name}
          icon={name === 'voidRefund' ? 'slash' : 'check'}
          title={t(`sales.conflicts.resolutions.${name}.action`)}
          caption={t(`sales.conflicts.resolutions.${name}.hint`)}
          onPress={() => confirmSheet.open(name)}
        />
      ))}
    </>
  );

  return (
    <>
      {line.conflictStatus === 'open' ? openConflict : <ResolvedState saleId={saleLine.saleId} />}
      <ConfirmSheet
        {...confirmSheet.sheetProps}
        title={t(`sales.conflicts.resolutions.${resolution}.title`)}
        message={t(`sales.conflicts.resolutions.${resolution}.message`, { amount })}
        cancelLabel={t('common.actions.goBack')}
        confirmLabel={t(`sales.conflicts.resolutions.${resolution}.confirm`)}
        isLoading={resolveConflict.isPending}
        error={error}
        onConfirm={confirmResolution}
      />
    </>
  );
}
