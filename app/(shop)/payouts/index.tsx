import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGuard } from '@/components/access/AccessGuard';
import { usePreviousScreenName } from '@/components/navigation/usePreviousScreenName';
import { ConsignorPayoutList } from '@/components/payouts/ConsignorPayoutList';
import { DueList } from '@/components/payouts/DueList';
import {
  Button,
  HeroCard,
  Notice,
  QueryScreen,
  Screen,
  Section,
  SegmentedControl,
  StackHeader,
} from '@/components/ui';
import type { PayoutsDue } from '@/db/queries/balances';
import { joinFacts } from '@/domain/joinFacts';
import { SEPA_CURRENCY } from '@/domain/sepa';
import { usePayoutsDue } from '@/hooks/usePayoutsDue';
import { useFormatters } from '@/hooks/useFormatters';
import { useDuplicatePayouts } from '@/hooks/usePayouts';
import { useShop } from '@/hooks/useShop';

const TABS = ['due', 'paid'] as const;

function PayoutsScreen({ due }: { due: PayoutsDue }): ReactElement {
  const { t } = useTranslation();
  const backLabel = usePreviousScreenName();
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const { currency } = useShop();
  const duplicate = useDuplicatePayouts().data?.[0];
  const [tab, setTab] = useState<(typeof TABS)[number]>('due');

  const dueCaption = due.consignorCount
    ? t('payouts.list.consignorCount', { count: due.consignorCount })
    : t('payouts.list.nobodyWaiting');
  const header = (
    <Section className="pb-1">
      {duplicate ? (
        <Notice
          tone="danger"
          title={t('payouts.duplicate.title')}
          message={joinFacts(duplicate.consignorName, formatMoney(duplicate.amountCents))}
          onPress={() => router.push(`/payouts/${duplicate.id}`)}
        />
      ) : null}
      <HeroCard
        label={t('payouts.list.totalDue')}
        value={formatMoney(due.dueCents)}
        caption={dueCaption}
      />
      <SegmentedControl
        label={t('payouts.list.tabs.label')}
        options={TABS.map((value) => ({ value, label: t(`payouts.list.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </Section>
  );

  return (
    <Screen
      layout="fixed"
      header={<StackHeader backLabel={backLabel} title={t('payouts.title')} />}
      actions={
        currency === SEPA_CURRENCY && due.consignorCount ? (
          <Button
            icon="file-text"
            label={t('payouts.bank.open')}
            onPress={() => router.push('/payouts/bank')}
          />
        ) : null
      }
    >
      {tab === 'due' ? <DueList header={header} /> : <ConsignorPayoutList header={header} />}
    </Screen>
  );
}

export default function PayoutsRoute(): ReactElement {
  const { t } = useTranslation();
  const backLabel = usePreviousScreenName();
  const query = usePayoutsDue();
  return (
    <AccessGuard action="viewConsignors">
      <QueryScreen
        query={query}
        header={<StackHeader backLabel={backLabel} title={t('payouts.title')} />}
      >
        {(due) => <PayoutsScreen due={due} />}
      </QueryScreen>
    </AccessGuard>
  );
}
