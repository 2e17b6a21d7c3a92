import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { Card, Notice, OptionField, Text, useToast } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocations } from '@/hooks/useLocations';
import { useShop } from '@/hooks/useShop';
import { useUpdateShop } from '@/hooks/useShopSettings';

import { TrialProgress } from './TrialProgress';

function PrimaryLocationField(): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  const { promptForError } = useUpgradePrompt();
  const shop = useShop();
  const updateShop = useUpdateShop();
  const { data: locations = [] } = useLocations();
  if (locations.length < 2) return null;

  const onError = (error: Error): void => {
    if (!promptForError(error)) showToast(t('common.saveFailed'), { isError: true });
  };
  return (
    <OptionField
      label={t('plan.primaryLocation.label')}
      hint={t('plan.primaryLocation.hint')}
      options={locations.map(({ id, name }) => ({ value: id, label: name }))}
      value={shop.primaryLocationId}
      onChange={(primaryLocationId) => updateShop.mutate({ primaryLocationId }, { onError })}
    />
  );
}

/** What the current plan means today, above the comparison. */
export function PlanStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { trialEndsAt } = useShop();
  const { plan, trialDaysLeft } = useAccess();
  switch (plan) {
    case 'trial':
      return (
        <Card>
          <TrialProgress daysLeft={trialDaysLeft} />
          <Text variant="caption" className="mt-2">
            {t('plan.trial.endsOn', { date: formatDate(trialEndsAt, 'long') })}
          </Text>
        </Card>
      );
    case 'expired':
      return (
        <Notice
          tone="warning"
          icon="lock"
          title={t('plan.denied.expired.title')}
          message={t('plan.denied.expired.message')}
        />
      );
    case 'single':
      return <PrimaryLocationField />;
    case 'network':
      return null;
  }
}
