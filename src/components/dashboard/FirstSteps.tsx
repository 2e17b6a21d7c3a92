import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, SectionHeader } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';

/** Takes the place of the latest sales until the shop has one. */
export function FirstSteps({ hasItems }: { hasItems: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { getDenialReason, isAllowedForRole } = useAccess();
  const isBlockedByPlan = getDenialReason('createSale') !== null;
  if (isBlockedByPlan) return null;

  return (
    <>
      <SectionHeader title={t('dashboard.firstSteps.title')} />
      <MenuRow
        icon="plus"
        title={t(`dashboard.firstSteps.${hasItems ? 'addAnotherItem' : 'addItem'}`)}
        caption={t('dashboard.firstSteps.addItemHint')}
        onPress={() => router.push('/items/new')}
      />
      <MenuRow
        icon="maximize"
        title={t('dashboard.firstSteps.scan')}
        caption={t('dashboard.firstSteps.scanHint')}
        onPress={() => router.push('/scan')}
      />
      {isAllowedForRole('importItems') && !hasItems ? (
        <MenuRow
          icon="upload"
          title={t('import.entry')}
          caption={t('dashboard.firstSteps.importHint')}
          onPress={() => router.push('/import')}
        />
      ) : null}
      {isAllowedForRole('manageConsignors') ? (
        <MenuRow
          icon="user-plus"
          title={t('dashboard.firstSteps.addConsignor')}
          caption={t('dashboard.firstSteps.addConsignorHint')}
          onPress={() => router.push('/consignors/new')}
        />
      ) : null}
      <MenuRow
        icon="shopping-bag"
        title={t('dashboard.firstSteps.sell')}
        caption={t('dashboard.firstSteps.sellHint')}
        onPress={() => router.push('/checkout')}
      />
    </>
  );
}
