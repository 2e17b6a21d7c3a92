import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictView } from '@/components/conflicts/ConflictView';
import { RecordCard } from '@/components/conflicts/RecordCard';
import { QueryState, Screen, StackHeader } from '@/components/ui';
import type { RefundConflict } from '@/db/queries/conflicts';
import { useRefundConflict } from '@/hooks/useConflicts';
import { useFormatters } from '@/hooks/useFormatters';

function ConflictContent({ sale, line, original, duplicate }: RefundConflict): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const cardProps = { saleId: sale.id, amountCents: line.amountCents };
  return (
    <ConflictView
      line={line}
      saleLine={line.saleLine}
      amount={formatMoney(line.amountCents)}
      explanation={t('sales.conflicts.refundExplanation')}
      cards={
        <>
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
        </>
      }
      resolutions={['voidRefund', 'keepRefund']}
    />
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
