import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentButtons } from '@/components/documents/DocumentButtons';
import { BalanceBadge } from '@/components/register/BalanceBadge';
import {
  CashSection,
  MethodSection,
  MovementRow,
  MovementSection,
} from '@/components/register/RegisterSections';
import { joinFacts } from '@/domain/joinFacts';
import { SaleRow } from '@/components/sales/SaleRow';
import {
  HeroFigure,
  KeyValueRow,
  Notice,
  QueryState,
  Screen,
  Section,
  SectionHeader,
  StackHeader,
} from '@/components/ui';
import type { ClosingDetail } from '@/db/queries/registerClosings';
import { describeLateCash, renderClosingReport } from '@/documents/closingReport';
import { getDifferenceCents } from '@/domain/registerClosing';
import { useFormatters } from '@/hooks/useFormatters';
import { useClosingDetail } from '@/hooks/useRegister';
import { useShop } from '@/hooks/useShop';

function ClosingContent(detail: ClosingDetail): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatMoney, formatSignedMoney, formatDateTime } = formatters;
  const { closing, movements, late } = detail;
  const differenceCents = getDifferenceCents(closing);
  const hasLateRecords = late.recordCount > 0;
  return (
    <>
      <Section className="pt-2">
        <HeroFigure
          label={t('register.countedCash')}
          value={formatMoney(closing.countedCashCents)}
          accessory={<BalanceBadge differenceCents={differenceCents} />}
          caption={joinFacts(
            formatDateTime(closing.createdAt),
            closing.locationName,
            closing.memberName,
          )}
        />
        {closing.note ? (
          <Notice icon="edit-3" title={t('register.close.note')} message={closing.note} />
        ) : null}
        {hasLateRecords ? (
          <Notice
            tone="warning"
            icon="clock"
            title={t('register.late.notice', { count: late.recordCount })}
            message={describeLateCash(detail, formatters)}
          />
        ) : null}
      </Section>
      {hasLateRecords ? <SectionHeader title={t('register.late.title')} /> : null}
      {late.entries.map((entry) => (
        <SaleRow key={entry.id} entry={entry} />
      ))}
      {late.movements.map((movement) => (
        <MovementRow key={movement.id} movement={movement} />
      ))}
      <CashSection totals={closing}>
        <KeyValueRow
          label={t('register.expectedCash')}
          value={formatMoney(closing.expectedCashCents)}
        />
        <KeyValueRow
          isTotal
          label={t('register.difference')}
          value={formatSignedMoney(differenceCents)}
        />
      </CashSection>
      <MethodSection totals={closing} />
      <MovementSection movements={movements} />
    </>
  );
}

export default function ClosingScreen(): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const formatters = useFormatters();
  const query = useClosingDetail(useLocalSearchParams<{ id: string }>().id);
  const { data: detail } = query;
  return (
    <Screen
      header={<StackHeader backLabel={t('register.title')} />}
      actions={
        detail && (
          <DocumentButtons
            name={t('register.report.title', { date: detail.closing.businessDate })}
            render={() => renderClosingReport(detail, shop, formatters)}
          />
        )
      }
    >
      <QueryState query={query}>{(data) => <ClosingContent {...data} />}</QueryState>
    </Screen>
  );
}
