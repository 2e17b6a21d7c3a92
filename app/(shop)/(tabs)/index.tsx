import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttentionChips } from '@/components/dashboard/AttentionChips';
import { DashboardSkeleton } from '@/components/dashboard/DashboardSkeleton';
import { FirstSteps } from '@/components/dashboard/FirstSteps';
import { RevenueFigure } from '@/components/dashboard/RevenueFigure';
import { WeekBars } from '@/components/dashboard/WeekBars';
import { SaleRow } from '@/components/sales/SaleRow';
import { ShopNotices } from '@/components/settings/ShopNotices';
import {
  IconButton,
  QueryState,
  Screen,
  Section,
  SectionHeader,
  StatTile,
  StatTileRow,
  TabHeader,
} from '@/components/ui';
import type { Dashboard } from '@/db/queries/dashboard';
import { getBusinessDate, type PlainDate } from '@/domain/period';
import { useAccess } from '@/hooks/useAccess';
import { usePayoutsDue } from '@/hooks/usePayoutsDue';
import { useDashboard } from '@/hooks/useDashboard';
import { useFormatters } from '@/hooks/useFormatters';
import { useShop } from '@/hooks/useShop';
import { useCurrentTime } from '@/hooks/useToday';

function PayoutsDueTile(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const { data } = usePayoutsDue();
  if (!data) return null;
  return (
    <StatTile
      label={t('dashboard.tiles.payoutsDue')}
      value={formatMoney(data.dueCents)}
      onPress={() => router.push('/payouts')}
    />
  );
}

function DashboardContent({ date, ...dashboard }: Dashboard & { date: PlainDate }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatCount, formatDate } = useFormatters();
  const canViewPayouts = useAccess().isAllowedForRole('viewConsignors');
  const { today, days, latestSales, inStockCount } = dashboard;
  const hasSales = latestSales.length > 0;

  return (
    <>
      <Section>
        <RevenueFigure
          {...dashboard}
          isCompared={dashboard.lastWeekRevenueCents !== 0}
          weekday={formatDate(date, 'weekdayLong')}
        />
        {hasSales ? <WeekBars days={days} /> : null}
        <StatTileRow>
          <StatTile
            label={t('dashboard.tiles.sales')}
            value={formatCount(today.saleCount)}
            onPress={() =>
              router.navigate({ pathname: '/sales', params: { from: date, to: date } })
            }
          />
          <StatTile
            label={t('dashboard.tiles.inStock')}
            value={formatCount(inStockCount)}
            onPress={() =>
              router.navigate({ pathname: '/inventory', params: { status: 'in_stock' } })
            }
          />
          {canViewPayouts ? <PayoutsDueTile /> : null}
        </StatTileRow>
      </Section>
      <Section className="pt-2">
        <AttentionChips />
      </Section>
      {hasSales ? (
        <SectionHeader
          title={t('dashboard.latestSales')}
          action={{
            label: t('common.actions.seeAll'),
            onPress: () => router.navigate({ pathname: '/sales', params: { from: '', to: '' } }),
          }}
        />
      ) : (
        <FirstSteps hasItems={dashboard.hasItems} />
      )}
      {latestSales.map((entry) => (
        <SaleRow key={entry.id} entry={entry} isDateShown={entry.businessDate !== date} />
      ))}
    </>
  );
}

export default function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const shop = useShop();
  const { formatDate } = useFormatters();
  const now = useCurrentTime();
  const date = getBusinessDate(now, shop.timeZone);
  const query = useDashboard(now);
  return (
    <Screen
      isTab
      header={
        <TabHeader
          overline={formatDate(date, 'weekdayDayMonthLong')}
          title={shop.name}
          actions={
            <IconButton
              icon="maximize"
              label={t('common.actions.scan')}
              onPress={() => router.push('/scan')}
            />
          }
        />
      }
    >
      <ShopNotices />
      <QueryState query={query} skeleton={<DashboardSkeleton />}>
        {(dashboard) => <DashboardContent {...dashboard} date={date} />}
      </QueryState>
    </Screen>
  );
}
