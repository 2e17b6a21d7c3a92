import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroFigure, ListRow, Notice, Section, SectionHeader } from '@/components/ui';
import type { BatchPayout } from '@/db/queries/bankPayouts';
import { formatIban } from '@/domain/iban';
import { sumAmounts } from '@/domain/payout';
import { findBatchProblem } from '@/domain/payoutBatch';
import { useFormatters } from '@/hooks/useFormatters';

function BatchNotice({ payouts }: { payouts: BatchPayout[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  switch (findBatchProblem(payouts)) {
    case 'voided': {
      const isFullyVoided = payouts.every((payout) => payout.isVoided);
      return (
        <Notice
          tone={isFullyVoided ? 'neutral' : 'warning'}
          icon="slash"
          title={t('payouts.bank.voidedTitle')}
          message={t(`payouts.bank.${isFullyVoided ? 'allVoidedMessage' : 'voidedMessage'}`)}
        />
      );
    }
    case 'incomplete':
      return (
        <Notice
          tone="warning"
          title={t('payouts.bank.incompleteTitle')}
          message={t('payouts.bank.incompleteMessage')}
        />
      );
    case 'duplicate':
      return (
        <Notice
          tone="danger"
          title={t('payouts.bank.duplicateTitle')}
          message={t('payouts.bank.duplicateMessage')}
          onPress={() => router.push(`/payouts/${payouts.find((row) => row.isOpenDuplicate)?.id}`)}
        />
      );
    case null:
      return (
        <Notice
          icon="upload"
          title={t('payouts.bank.uploadTitle')}
          message={t('payouts.bank.uploadMessage')}
        />
      );
  }
}

/** The total, state and debited account of a transfer file. */
export function BatchSummary({ payouts }: { payouts: BatchPayout[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const [firstPayout] = payouts;
  if (!firstPayout) return null;
  const { businessDate, batch } = firstPayout;
  const problem = findBatchProblem(payouts);
  return (
    <>
      <Section className="pb-2 pt-1">
        <HeroFigure
          label={t('payouts.bank.transferCount', {
            count: payouts.length,
            date: formatDate(businessDate),
          })}
          value={formatMoney(sumAmounts(payouts))}
          tone={problem === 'voided' || problem === 'incomplete' ? 'muted' : undefined}
        />
        <BatchNotice payouts={payouts} />
      </Section>
      {batch ? (
        <ListRow
          icon="credit-card"
          title={t('payouts.bank.accountTitle')}
          caption={formatIban(batch.debtorIban)}
        />
      ) : null}
      <SectionHeader title={t('payouts.title')} />
    </>
  );
}
