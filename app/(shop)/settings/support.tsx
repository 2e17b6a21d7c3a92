import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { ServerQueryState } from '@/components/settings/ServerQueryState';
import { useCopyText } from '@/components/settings/useCopyText';
import { Button, EmptyState, Screen, StackHeader, TextLink } from '@/components/ui';
import { buildEmailDraftUrl } from '@/domain/contactLinks';
import { hasPrioritySupport } from '@/domain/plan';
import { useAccess } from '@/hooks/useAccess';
import { useShop } from '@/hooks/useShop';
import { useSupportEmail } from '@/hooks/useShopSettings';

function SupportOptions({ supportEmail }: { supportEmail: string }): ReactElement {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const copyText = useCopyText();
  const shop = useShop();
  const { plan } = useAccess();
  const level = hasPrioritySupport(plan) ? 'priority' : 'standard';
  const [isMailAppMissing, setIsMailAppMissing] = useState(false);

  const writeMail = (): void => {
    const url = buildEmailDraftUrl({
      to: supportEmail,
      subject: t(`settings.support.${level}.subject`, { shopName: shop.name }),
      body: t('settings.support.body', { shopId: shop.id, plan: t(`plan.names.${plan}`) }),
    });
    links.openUrl(url).catch(() => {
      setIsMailAppMissing(true);
      AccessibilityInfo.announceForAccessibility(t('settings.support.noMailApp.title'));
    });
  };

  const addressLink = (
    <TextLink icon="copy" label={supportEmail} onPress={() => copyText(supportEmail)} />
  );

  if (isMailAppMissing) {
    return (
      <EmptyState
        icon="mail"
        tone="warning"
        title={t('settings.support.noMailApp.title')}
        message={t('settings.support.noMailApp.message')}
      >
        {addressLink}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="life-buoy"
      title={t(`settings.support.${level}.title`)}
      message={t(`settings.support.${level}.message`)}
      actions={<Button icon="mail" label={t('settings.support.write')} onPress={writeMail} />}
    >
      {addressLink}
    </EmptyState>
  );
}

export default function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const emailQuery = useSupportEmail();
  return (
    <Screen header={<StackHeader title={t('settings.support.title')} />}>
      <ServerQueryState query={emailQuery} offlineMessage={t('settings.support.offline')}>
        {(supportEmail) => <SupportOptions supportEmail={supportEmail} />}
      </ServerQueryState>
    </Screen>
  );
}
