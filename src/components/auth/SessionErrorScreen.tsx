import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, Screen } from '@/components/ui';

import { SignOutLink } from './SignOutLink';

export function SessionErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t('auth.sessionFailed.title')}
        message={t('auth.sessionFailed.message')}
        onRetry={onRetry}
      >
        <SignOutLink />
      </ErrorState>
    </Screen>
  );
}
