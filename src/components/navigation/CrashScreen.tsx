import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme, View } from 'react-native';

import { ErrorState, ThemeScope } from '@/components/ui';

/** Replaces the root layout after a render error, so it cannot rely on that layout's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeScope colorScheme={colorScheme} className="flex-1">
      <View className="flex-1 bg-background">
        <ErrorState
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          onRetry={() => void retry()}
        />
      </View>
    </ThemeScope>
  );
}
