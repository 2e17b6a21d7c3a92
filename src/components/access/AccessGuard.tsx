import { useRouter } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, NotAllowedState, Screen, StackHeader } from '@/components/ui';
import type { Action } from '@/domain/plan';
import { useAccess } from '@/hooks/useAccess';
import { useMember } from '@/hooks/useShop';

import { getDenialText, type Denial } from './denial';

function PlanBlockedState({ denial }: { denial: Denial }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const member = useMember();
  const plansButton = <Button label={t('plan.seePlans')} onPress={() => router.push('/plan')} />;
  return (
    <EmptyState
      icon="lock"
      {...getDenialText(denial, member)}
      actions={member.role === 'owner' ? plansButton : undefined}
    />
  );
}

interface AccessGuardProps {
  action: Action;
  /** The whole screen. It is not mounted while `action` is denied. */
  children: ReactNode;
}

/**
 * Replaces a route's screen when role or plan deny `action`. A plan that ends while the screen is
 * open does not unmount it, so that no input is lost; the mutation refuses instead.
 */
export function AccessGuard({ action, children }: AccessGuardProps): ReactElement {
  const reason = useAccess().getDenialReason(action);
  const [wasAllowed, setWasAllowed] = useState(reason === null);
  if (reason === null && !wasAllowed) setWasAllowed(true);

  if (reason === null || (wasAllowed && reason !== 'role_forbidden')) return <>{children}</>;
  return (
    <Screen header={<StackHeader />}>
      {reason === 'role_forbidden' ? (
        <NotAllowedState />
      ) : (
        <PlanBlockedState denial={{ action, reason }} />
      )}
    </Screen>
  );
}
