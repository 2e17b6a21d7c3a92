import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, Text } from '@/components/ui';
import type { BillingPlan } from '@/platform/billing';

const FEATURES = {
  single: ['oneMember', 'oneLocation', 'support'],
  network: ['unlimitedMembers', 'unlimitedLocations', 'prioritySupport'],
} as const;

interface PlanOptionProps {
  plan: BillingPlan;
  isCurrent: boolean;
  /** The button that buys the plan. */
  children: ReactNode;
}

export function PlanOption({ plan, isCurrent, children }: PlanOptionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={clsx('gap-3 border p-4', isCurrent ? 'border-primary' : 'border-border')}>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" variant="heading">
            {t(`plan.names.${plan}`)}
          </Text>
          {isCurrent ? <Badge tone="success" label={t('plan.current')} /> : null}
        </View>
        <Text variant="caption">{t(`plan.audiences.${plan}`)}</Text>
      </View>
      <View className="gap-1">
        {FEATURES[plan].map((feature) => (
          <View key={feature} className="flex-row items-center gap-2">
            <Icon name="check" size={16} />
            <Text className="flex-1">{t(`plan.features.${feature}`)}</Text>
          </View>
        ))}
      </View>
      {children}
    </View>
  );
}
