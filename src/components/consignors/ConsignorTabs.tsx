import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { ContractList } from '@/components/contracts/ContractList';
import { ItemRow } from '@/components/inventory/ItemRow';
import { AdjustmentSheet } from '@/components/payouts/AdjustmentSheet';
import { BalanceEntryList } from '@/components/payouts/BalanceEntryList';
import { ConsignorPayoutList } from '@/components/payouts/ConsignorPayoutList';
import {
  EmptyState,
  PagedList,
  Section,
  SectionHeader,
  SegmentedControl,
  useDisclosure,
  useIsShortWindow,
} from '@/components/ui';
import type { ConsignorDetail } from '@/hooks/useConsignors';
import { useItemSearch } from '@/hooks/useItemSearch';

import { ConsignorOverview } from './ConsignorOverview';

interface TabProps {
  consignorId: string;
  header: ReactElement;
}

function ConsignorItemList({ consignorId, header }: TabProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useItemSearch({ consignorId });
  return (
    <PagedList
      query={query}
      rows={query.data}
      keyExtractor={({ id }) => id}
      renderRow={(item) => <ItemRow item={item} onPress={() => router.push(`/items/${item.id}`)} />}
      header={header}
      empty={
        <EmptyState
          isCompact
          icon="package"
          title={t('consignors.detail.noItemsTitle')}
          message={t('consignors.detail.noItemsMessage')}
        />
      }
    />
  );
}

const TABS = ['balance', 'items', 'contracts', 'payouts'] as const;

const TAB_LISTS = {
  balance: BalanceEntryList,
  items: ConsignorItemList,
  contracts: ContractList,
  payouts: ConsignorPayoutList,
};

export function ConsignorTabs({ detail }: { detail: ConsignorDetail }): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('balance');
  const adjustmentSheet = useDisclosure();
  const { guardAction } = useUpgradePrompt();
  const consignorId = detail.consignor.id;
  const TabList = TAB_LISTS[tab];
  // A tab's list opens at its top, where the overview would push the tabs out of a short window.
  const areTabsPinned = useIsShortWindow();
  const tabs = (
    <Section className="pb-1">
      <SegmentedControl
        label={t('consignors.detail.tabsLabel')}
        options={TABS.map((value) => ({ value, label: t(`consignors.detail.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </Section>
  );
  const header = (
    <>
      {tab === 'balance' || !areTabsPinned ? (
        <Section className={areTabsPinned ? 'pt-2' : 'pb-3'}>
          <ConsignorOverview detail={detail} />
        </Section>
      ) : null}
      {areTabsPinned ? null : tabs}
      {tab === 'balance' ? (
        <SectionHeader
          title={t('consignors.detail.openEntries')}
          action={{
            label: t('consignors.detail.adjust'),
            onPress: guardAction('recordPayout', adjustmentSheet.open),
          }}
        />
      ) : null}
    </>
  );
  return (
    <>
      {areTabsPinned ? tabs : null}
      <TabList consignorId={consignorId} header={header} />
      <AdjustmentSheet {...adjustmentSheet.sheetProps} consignorId={consignorId} />
    </>
  );
}
