import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MoreMenu } from '@/components/more/MoreMenu';
import { TrialCard } from '@/components/plan/TrialCard';
import { ShopNotices } from '@/components/settings/ShopNotices';
import { Screen, TabHeader } from '@/components/ui';
import { useMember } from '@/hooks/useShop';

export default function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const overline = `${member.displayName} · ${t(`common.roles.${member.role}`)}`;
  return (
    <Screen isTab header={<TabHeader overline={overline} title={t('common.tabs.more')} />}>
      <ShopNotices />
      <TrialCard />
      <MoreMenu />
    </Screen>
  );
}
