import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDenialText } from '@/components/access/denial';
import { Notice, Section } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';
import { useMember, useShop } from '@/hooks/useShop';

import { DeletionNotice } from './DeletionNotice';

/** Tells of a scheduled deletion, an expired plan and read-only access. */
export function ShopNotices(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const access = useAccess();
  const member = useMember();
  const { deletionScheduledAt } = useShop();
  const reason = access.getDenialReason('createSale');
  if (!deletionScheduledAt && !reason) return null;

  const plansLink = { label: t('plan.seePlans'), onPress: () => router.push('/plan') };
  return (
    <Section className="pb-3">
      {deletionScheduledAt ? <DeletionNotice scheduledAt={deletionScheduledAt} /> : null}
      {reason ? (
        <Notice
          tone="warning"
          icon="lock"
          {...getDenialText({ action: 'createSale', reason }, member)}
          action={access.isAllowedForRole('managePlan') ? plansLink : undefined}
        />
      ) : null}
    </Section>
  );
}
