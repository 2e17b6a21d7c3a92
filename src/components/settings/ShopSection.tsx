import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContractTermsMenuRow } from '@/components/contracts/ContractTermsMenuRow';
import { BankAccountRow } from '@/components/payouts/BankAccountRow';
import { MenuRow, SectionHeader } from '@/components/ui';
import { VatMenuRow } from '@/components/vat/VatMenuRow';
import { useAccess } from '@/hooks/useAccess';

/** The owner's rows of the Settings menu. */
export function ShopSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { plan } = useAccess();
  return (
    <>
      <SectionHeader title={t('settings.sections.shop')} />
      <MenuRow
        icon="home"
        title={t('settings.shop.title')}
        onPress={() => router.push('/settings/shop')}
      />
      <MenuRow icon="users" title={t('team.title')} onPress={() => router.push('/team')} />
      <MenuRow
        icon="award"
        title={t('plan.title')}
        detail={t(`plan.names.${plan}`)}
        onPress={() => router.push('/plan')}
      />
      <VatMenuRow />
      <BankAccountRow />
      <ContractTermsMenuRow />
    </>
  );
}
