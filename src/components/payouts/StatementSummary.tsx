import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, HeroFigure, KeyValueRow, Notice, Section, SectionHeader } from '@/components/ui';
import type { Statement } from '@/db/queries/statement';
import { formatStatementPeriod } from '@/documents/statement';
import { formatIban } from '@/domain/iban';
import { joinFacts } from '@/domain/joinFacts';
import { formatPayoutReference } from '@/domain/payout';
import { useDocumentFormatter } from '@/hooks/useLocalization';

import { DuplicateNotice } from './DuplicateNotice';
import { TransferNotice } from './TransferNotice';

interface StatementSummaryProps {
  statement: Statement;
  onVoid: () => void;
}

export function StatementSummary({ statement, onVoid }: StatementSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useDocumentFormatter();
  const { formatDate, formatMoney } = formatter;
  const { payout, voidAdjustment, memberName } = statement;
  const name = payout.parties.consignorName;
  const method = t(`payouts.methods.${payout.method}`);

  return (
    <>
      <Section className="pt-1">
        <HeroFigure
          label={voidAdjustment ? name : t('payouts.statement.paidTo', { name })}
          value={formatMoney(payout.amountCents)}
          tone={voidAdjustment ? 'muted' : undefined}
          accessory={voidAdjustment ? <Badge label={t('payouts.void.badge')} /> : null}
          caption={joinFacts(formatDate(payout.businessDate), method, memberName)}
        />
        {voidAdjustment ? (
          <Notice
            icon="slash"
            title={t('payouts.void.notice', { date: formatDate(voidAdjustment.businessDate) })}
            message={`${t('payouts.void.explanation')}\n${voidAdjustment.reason}`.trim()}
          />
        ) : null}
        {statement.isOpenDuplicate ? <DuplicateNotice payout={payout} onVoid={onVoid} /> : null}
        {voidAdjustment || statement.isOpenDuplicate ? null : <TransferNotice payout={payout} />}
        <View>
          <KeyValueRow
            label={t('payouts.statement.period')}
            value={formatStatementPeriod(payout, formatter)}
          />
          <KeyValueRow
            label={t('payouts.statement.reference')}
            value={formatPayoutReference(payout.id)}
          />
          {payout.iban ? (
            <KeyValueRow label={t('payouts.statement.iban')} value={formatIban(payout.iban)} />
          ) : null}
        </View>
      </Section>
      <SectionHeader title={t('payouts.record.entries')} />
    </>
  );
}
