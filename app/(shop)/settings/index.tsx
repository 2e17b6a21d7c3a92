import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/settings/AccountSection';
import { DeviceSection } from '@/components/settings/DeviceSection';
import { HelpSection } from '@/components/settings/HelpSection';
import { ShopSection } from '@/components/settings/ShopSection';
import { Screen, StackHeader } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const access = useAccess();
  return (
    <Screen header={<StackHeader title={t('settings.title')} backLabel={t('common.tabs.more')} />}>
      {access.isAllowedForRole('editShop') ? <ShopSection /> : null}
      <DeviceSection />
      <HelpSection />
      <AccountSection />
    </Screen>
  );
}
