import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGuard } from '@/components/access/AccessGuard';
import { PlanOption } from '@/components/plan/PlanOption';
import { PlanStatus } from '@/components/plan/PlanStatus';
import { SinglePlanButton } from '@/components/plan/SinglePlanButton';
import { Button, Notice, Screen, StackHeader, Text, useToast } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';
import { useIsStoreAvailable, useSubscribe } from '@/hooks/useSubscription';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { BillingPlan } from '@/platform/billing';

const PLANS = ['network', 'single'] as const;
const PLAN_BUTTONS = { network: Button, single: SinglePlanButton };

function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const { plan: currentPlan } = useAccess();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const isStoreAvailable = useIsStoreAvailable();
  const subscribe = useSubscribe();
  const outcome = subscribe.isError ? 'failed' : subscribe.data;
  const hasFailed =
    outcome && outcome !== 'cancelled' && outcome !== 'single' && outcome !== 'network';

  const getButtonProps = (
    request: BillingPlan | 'restore',
  ): { isLoading: boolean; isDisabled: boolean; onPress: () => void } => ({
    isLoading: subscribe.isPending && subscribe.variables === request,
    isDisabled: !isOnline || (subscribe.isPending && subscribe.variables !== request),
    onPress: () =>
      subscribe.mutate(request, {
        onSuccess: (result) => {
          if (result !== 'single' && result !== 'network') return;
          showToast(t('plan.subscribed', { plan: t(`plan.names.${result}`) }));
        },
      }),
  });

  const renderPlan = (plan: BillingPlan): ReactElement => {
    const PlanButton = PLAN_BUTTONS[plan];
    const isCurrent = plan === currentPlan;
    return (
      <PlanOption key={plan} plan={plan} isCurrent={isCurrent}>
        {isStoreAvailable && !isCurrent ? (
          <PlanButton
            label={t('plan.choose', { plan: t(`plan.names.${plan}`) })}
            {...getButtonProps(plan)}
          />
        ) : null}
      </PlanOption>
    );
  };

  return (
    <Screen
      layout="form"
      header={<StackHeader title={t('plan.title')} />}
      error={hasFailed ? t(`plan.failures.${outcome}`) : undefined}
      actions={
        isStoreAvailable ? (
          <Button
            isCompact
            variant="secondary"
            label={t('plan.restore')}
            {...getButtonProps('restore')}
          />
        ) : (
          <Button
            label={t('settings.support.title')}
            onPress={() => router.push('/settings/support')}
          />
        )
      }
    >
      <PlanStatus />
      {isStoreAvailable === false ? (
        <Notice
          title={t('plan.storeUnavailable.title')}
          message={t('plan.storeUnavailable.message')}
        />
      ) : null}
      {isStoreAvailable && !isOnline ? (
        <Notice tone="warning" icon="wifi-off" title={t('plan.offline')} />
      ) : null}
      {PLANS.map(renderPlan)}
      <Text variant="caption">{t('plan.sharedFeatures')}</Text>
      {isStoreAvailable ? <Text variant="caption">{t('plan.priceHint')}</Text> : null}
    </Screen>
  );
}

export default function PlanRoute(): ReactElement {
  return (
    <AccessGuard action="managePlan">
      <PlanScreen />
    </AccessGuard>
  );
}
