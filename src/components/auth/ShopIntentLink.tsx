import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@/components/ui';

import { useShopIntent } from './ShopIntentContext';

/** Switches between creating a shop and joining one. */
export function ShopIntentLink(): ReactElement {
  const { t } = useTranslation();
  const { intent, setIntent } = useShopIntent();
  const isJoining = intent === 'join';
  return (
    <TextLink
      isUnderlined
      className="self-center"
      label={t(isJoining ? 'auth.shopSetup.switchToCreate' : 'auth.shopSetup.switchToJoin')}
      onPress={() => setIntent(isJoining ? 'create' : 'join')}
    />
  );
}
