import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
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
import type { SaleConflict, SaleLineDetail } from '@/db/queries/conflicts';
import { getNetCents } from '@/domain/refund';
import { useKeepSaleLine, useSaleConflict } from '@/hooks/useConflicts';
import { useFormatters } from '@/hooks/useFormatters';
import { useSalesErrorMessage } from '@/hooks/useSalesErrorMessage';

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
  const showToast = useToast();
  const keepSheet = useDisclosure();
  const keepLine = useKeepSaleLine();
  const keepError = useSalesErrorMessage(keepLine.error);
  const { sale, line } = conflicting;
  const amount = useFormatters().formatMoney(getNetCents(line));
  const params = { id: sale.id, lineId: line.id };

  const decisions = (
    <>
      <ConflictSummary
        line={line}
        explanation={t(`sales.conflicts.${original ? 'saleExplanation' : 'unmatchedExplanation'}`)}
      >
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
      </ConflictSummary>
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
      <MenuRow
        icon="check"
        title={t('sales.conflicts.keepAction')}
        caption={t('sales.conflicts.keepHint')}
        onPress={keepSheet.open}
      />
    </>
  );

  return (
    <>
      {line.conflictStatus === 'open' ? decisions : <ResolvedState saleId={sale.id} />}
      <ConfirmSheet
        {...keepSheet.sheetProps}
        title={t('sales.conflicts.keepTitle')}
        message={t('sales.conflicts.keepMessage', { amount })}
        confirmLabel={t('sales.conflicts.keepConfirm')}
        isLoading={keepLine.isPending}
        error={keepError}
        onConfirm={() =>
          keepLine.mutate(line.id, {
            onSuccess() {
              keepSheet.close();
              showToast(t('sales.conflicts.kept'));
            },
          })
        }
      />
    </>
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
