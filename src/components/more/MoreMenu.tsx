import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogMenuRows } from '@/components/catalog/CatalogMenuRows';
import { ImportMenuRow } from '@/components/import/ImportMenuRow';
import { InventoryCountMenuRow } from '@/components/inventory-count/InventoryCountMenuRow';
import { ConsignmentMenuRows } from '@/components/consignors/ConsignmentMenuRows';
import { PayoutsMenuRow } from '@/components/payouts/PayoutsMenuRow';
import { RegisterMenuRow } from '@/components/register/RegisterMenuRow';
import { ReportMenuRows } from '@/components/statistics/ReportMenuRows';
import { MenuRow, SectionHeader } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';

function ConsignmentSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('common.moreSections.consignment')} />
      <ConsignmentMenuRows />
      <PayoutsMenuRow />
    </>
  );
}

function StockSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('common.moreSections.stock')} />
      <CatalogMenuRows />
      <InventoryCountMenuRow />
      <ImportMenuRow />
    </>
  );
}

function BusinessSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <SectionHeader title={t('common.moreSections.business')} />
      <ReportMenuRows />
      <RegisterMenuRow />
      <MenuRow
        icon="settings"
        title={t('settings.title')}
        onPress={() => router.push('/settings')}
      />
    </>
  );
}

export function MoreMenu(): ReactElement {
  const access = useAccess();
  return (
    <>
      {access.isAllowedForRole('viewConsignors') ? <ConsignmentSection /> : null}
      <StockSection />
      <BusinessSection />
    </>
  );
}
