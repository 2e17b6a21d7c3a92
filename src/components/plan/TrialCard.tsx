import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Section } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';

import { TrialProgress } from './TrialProgress';

/** The owner's trial countdown. Renders nothing when no trial is running. */
export function TrialCard(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const access = useAccess();
  if (access.plan !== 'trial' || !access.isAllowedForRole('managePlan')) return null;
  return (
    <Section>
      <View className="flex-row items-center gap-3 bg-surface px-4 py-3">
        <View className="flex-1">
          <TrialProgress daysLeft={access.trialDaysLeft} />
        </View>
        <Button isCompact label={t('plan.seePlans')} onPress={() => router.push('/plan')} />
      </View>
    </Section>
  );
}
