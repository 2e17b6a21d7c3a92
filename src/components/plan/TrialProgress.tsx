import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';
import { TRIAL_DAY_COUNT } from '@/domain/plan';

export function TrialProgress({ daysLeft }: { daysLeft: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Text variant="strong">{t('plan.trial.daysLeft', { count: daysLeft })}</Text>
      <ProgressBar label={t('plan.trial.progress')} ratio={1 - daysLeft / TRIAL_DAY_COUNT} />
    </View>
  );
}
