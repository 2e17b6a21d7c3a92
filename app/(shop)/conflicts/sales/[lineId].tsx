import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictView } from '@/components/conflicts/ConflictView';
import { RecordCard } from '@/components/conflicts/RecordCard';
import { MenuRow, QueryState, Screen, StackHeader } from '@/components/ui';
import type { SaleConflict, SaleLineDetail } from '@/db/queries/conflicts';
import { getNetCents } from '@/domain/refund';
import { useSaleConflict } from '@/hooks/useConflicts';
import { useFormatters } from '@/hooks/useFormatters';

interface SaleCardProps {
  detail: SaleLineDetail;
  label: string;
  standingLabel?: string;
}

function SaleCard({ detail, ...labels }: SaleCardProps): ReactElement {
  const { sale, line, sellerName, locationName } = detail;
  return (
    <RecordCard
      {...labels}
      saleId={sale.id}
      amountCents={getNetCents(line)}
      record={sale}
      facts={[sellerName, locationName, sale.number]}
    />
  );
}

function ConflictContent({ conflicting, original }: SaleConflict): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { sale, line } = conflicting;
  const amount = useFormatters().formatMoney(getNetCents(line));
  const params = { id: sale.id, lineId: line.id };
  return (
    <ConflictView
      line={line}
      saleLine={line}
      amount={amount}
      explanation={t(`sales.conflicts.${original ? 'saleExplanation' : 'unmatchedExplanation'}`)}
      cards={
        <>
          {original ? (
            <SaleCard
              detail={original}
              label={t('sales.conflicts.firstSale')}
              standingLabel={t('sales.conflicts.hasItem')}
            />
          ) : null}
          <SaleCard
            detail={conflicting}
            label={t(`sales.conflicts.${original ? 'secondSale' : 'thisSale'}`)}
          />
        </>
      }
      links={
        <>
          <MenuRow
            icon="corner-up-left"
            title={t('sales.conflicts.refundAction')}
            caption={t('sales.conflicts.refundHint', { amount })}
            onPress={() => router.push({ pathname: '/sales/[id]/refund', params })}
          />
          <MenuRow
            icon="shuffle"
            title={t('sales.conflicts.reassignAction')}
            caption={t('sales.conflicts.reassignHint')}
            onPress={() => router.push({ pathname: '/sales/[id]/link-item', params })}
          />
        </>
      }
      resolutions={['keepSale']}
    />
  );
}

export default function SaleConflictScreen(): ReactElement {
  const { t } = useTranslation();
  const { lineId } = useLocalSearchParams<{ lineId: string }>();
  const query = useSaleConflict(lineId);
  return (
    <Screen header={<StackHeader title={t('sales.conflicts.saleTitle')} />}>
      <QueryState query={query}>{(conflict) => <ConflictContent {...conflict} />}</QueryState>
    </Screen>
  );
}
