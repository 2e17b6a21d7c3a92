import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components/ui';
import { useAuth } from '@/hooks/useAuth';

const START_PATHS = {
  loading: '/',
  inShop: '/',
  signedOut: '/sign-in',
  noShop: '/create-shop',
} as const;

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const status = useAuth((state) => state.status);
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        actions={
          <Button
            label={t('common.notFound.action')}
            onPress={() => router.dismissTo(START_PATHS[status])}
          />
        }
      />
    </Screen>
  );
}
