import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictSummary, RecordCard, ResolvedState } from '@/components/conflicts/ConflictParts';
import {
  ConfirmSheet,
  MenuRow,
  QueryState,
  Screen,
  StackHeader,
  useDisclosure,
  useToast,
} from '@/components/ui';
import type { RefundConflict } from '@/db/queries/conflicts';
import { useRefundConflict, useResolveDuplicateRefund } from '@/hooks/useConflicts';
import { useFormatters } from '@/hooks/useFormatters';
import { useSalesErrorMessage } from '@/hooks/useSalesErrorMessage';

const DECISIONS = [
  { name: 'void', icon: 'slash' },
  { name: 'keep', icon: 'check' },
] as const;

function ConflictContent({ sale, line, original, duplicate }: RefundConflict): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const sheet = useDisclosure();
  const [resolution, setResolution] = useState<'void' | 'keep'>('void');
  const resolveRefund = useResolveDuplicateRefund();
  const error = useSalesErrorMessage(resolveRefund.error);
  const amount = useFormatters().formatMoney(line.amountCents);
  const cardProps = { saleId: sale.id, amountCents: line.amountCents };

  const decisions = (
    <>
      <ConflictSummary line={line.saleLine} explanation={t('sales.conflicts.refundExplanation')}>
        {original ? (
          <RecordCard
            {...cardProps}
            label={t('sales.conflicts.firstRefund')}
            standingLabel={t('sales.conflicts.stands')}
            record={original}
            facts={[original.memberName, sale.number]}
          />
        ) : null}
        <RecordCard
          {...cardProps}
          label={t('sales.conflicts.secondRefund')}
          record={duplicate}
          facts={[duplicate.memberName, sale.number]}
        />
      </ConflictSummary>
      {DECISIONS.map(({ name, icon }) => (
        <MenuRow
          key={name}
          icon={icon}
          title={t(`sales.conflicts.duplicate.${name}.action`)}
          caption={t(`sales.conflicts.duplicate.${name}.hint`)}
          onPress={() => {
            setResolution(name);
            sheet.open();
          }}
        />
      ))}
    </>
  );

  function confirmResolution(): void {
    resolveRefund.mutate(
      { lineId: line.id, resolution },
      {
        onSuccess() {
          sheet.close();
          showToast(t(`sales.conflicts.duplicate.${resolution}.done`));
        },
      },
    );
  }

  return (
    <>
      {line.conflictStatus === 'open' ? decisions : <ResolvedState saleId={sale.id} />}
      <ConfirmSheet
        {...sheet.sheetProps}
        title={t(`sales.conflicts.duplicate.${resolution}.title`)}
        message={t(`sales.conflicts.duplicate.${resolution}.message`, { amount })}
        confirmLabel={t(`sales.conflicts.duplicate.${resolution}.confirm`)}
        isLoading={resolveRefund.isPending}
        error={error}
        onConfirm={confirmResolution}
      />
    </>
  );
}

export default function RefundConflictScreen(): ReactElement {
  const { t } = useTranslation();
  const { lineId } = useLocalSearchParams<{ lineId: string }>();
  const query = useRefundConflict(lineId);
  return (
    <Screen header={<StackHeader title={t('sales.conflicts.kinds.refund')} />}>
      <QueryState query={query}>{(conflict) => <ConflictContent {...conflict} />}</QueryState>
    </Screen>
  );
}
