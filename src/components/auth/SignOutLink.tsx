import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@/components/ui';
import { useAuth } from '@/hooks/useAuth';

/** The way out of a screen that comes before the shop is open. Unsynced changes stay queued. */
export function SignOutLink(): ReactElement {
  const { t } = useTranslation();
  const signOut = useAuth((state) => state.signOut);
  return <TextLink isUnderlined label={t('auth.signOut.action')} onPress={() => void signOut()} />;
}
