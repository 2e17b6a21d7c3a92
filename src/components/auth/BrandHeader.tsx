import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, useIsShortWindow } from '@/components/ui';

import { BrandMark } from './BrandMark';

/** Takes one row on a short phone, so that the sign-in button stays in view. */
export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <View
      className={isShortWindow ? 'flex-row items-center gap-4 py-2' : 'gap-5 pb-4 pt-11 md:pt-40'}
    >
      <BrandMark />
      <View className="gap-2">
        <Text role="heading" variant="hero" className="uppercase">
          {t('common.appName')}
        </Text>
        {isShortWindow ? null : (
          <Text tone="muted" className="max-w-80">
            {t('auth.tagline')}
          </Text>
        )}
      </View>
    </View>
  );
}
