import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGuard } from '@/components/access/AccessGuard';
import { BankAccountRow } from '@/components/payouts/BankAccountRow';
import { PayoutRow } from '@/components/payouts/PayoutRow';
import {
  Button,
  DeletedState,
  HeroFigure,
  Notice,
  PagedList,
  Screen,
  Section,
  SectionHeader,
  StackHeader,
} from '@/components/ui';
import type { BatchPayout } from '@/db/queries/bankPayouts';
import { sumAmounts } from '@/domain/payout';
import { useBatchPayouts, useShareSepaFile } from '@/hooks/useBankPayouts';
import { useFormatters } from '@/hooks/useFormatters';
import { useShop } from '@/hooks/useShop';

interface BatchSummaryProps {
  businessDate: string;
  /** The payouts in the file. */
  payouts: BatchPayout[];
  hasVoidedPayouts: boolean;
}

function BatchSummary({
  businessDate,
  payouts,
  hasVoidedPayouts,
}: BatchSummaryProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, formatMoney } = useFormatters();
  const duplicate = payouts.find((payout) => payout.isOpenDuplicate);
  return (
    <>
      <Section className="pb-2 pt-1">
        <HeroFigure
          label={t('payouts.bank.transferCount', {
            count: payouts.length,
            date: formatDate(businessDate),
          })}
          value={formatMoney(sumAmounts(payouts))}
          caption={hasVoidedPayouts ? t('payouts.bank.voidedNote') : undefined}
        />
        {duplicate ? (
          <Notice
            tone="danger"
            title={t('payouts.bank.duplicateTitle')}
            message={t('payouts.bank.duplicateMessage')}
            onPress={() => router.push(`/payouts/${duplicate.id}`)}
          />
        ) : null}
        {!duplicate && payouts.length > 0 ? (
          <Notice
            icon="upload"
            title={t('payouts.bank.uploadTitle')}
            message={t('payouts.bank.uploadMessage')}
          />
        ) : null}
      </Section>
      <BankAccountRow />
      <SectionHeader title={t('payouts.title')} />
    </>
  );
}

function TransferFileScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: batchId } = useLocalSearchParams<{ id: string }>();
  const { name, iban, bic } = useShop();
  const query = useBatchPayouts(batchId);
  const shareFile = useShareSepaFile();
  const allPayouts = query.data ?? [];
  const [firstPayout] = allPayouts;
  const payouts = allPayouts.filter((payout) => !payout.isVoided);

  const shareButton = firstPayout && iban && payouts.length > 0 && (
    <Button
      icon="share"
      label={t('payouts.bank.share')}
      isLoading={shareFile.isPending}
      isDisabled={payouts.some((payout) => payout.isOpenDuplicate)}
      onPress={() => {
        const { createdAt, businessDate } = firstPayout;
        shareFile.mutate({
          batchId,
          createdAt,
          businessDate,
          debtor: { name, iban, bic },
          payouts,
        });
      }}
    />
  );
  return (
    <Screen
      layout="fixed"
      header={<StackHeader title={t('payouts.bank.fileTitle')} />}
      actions={shareButton}
      error={shareFile.isError ? t('payouts.bank.shareFailed') : undefined}
    >
      <PagedList
        query={query}
        rows={query.data}
        keyExtractor={(payout) => payout.id}
        renderRow={(payout) => <PayoutRow payout={payout} showsConsignor />}
        header={
          firstPayout && (
            <BatchSummary
              businessDate={firstPayout.businessDate}
              payouts={payouts}
              hasVoidedPayouts={payouts.length < allPayouts.length}
            />
          )
        }
        empty={<DeletedState />}
      />
    </Screen>
  );
}

export default function TransferFileRoute(): ReactElement {
  return (
    <AccessGuard action="viewConsignors">
      <TransferFileScreen />
    </AccessGuard>
  );
}
