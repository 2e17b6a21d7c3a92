import type { ReactElement } from 'react';

import { NotAllowedState, Screen, StackHeader } from '@/components/ui';
import type { Action } from '@/domain/plan';
import { useAccess } from '@/hooks/useAccess';

export function OwnerOnly({ action, children }: { action: Action; children: ReactElement }): ReactElement {
  if (useAccess().isAllowedForRole(action)) return children;
  return (
    <Screen header={<StackHeader />}>
      <NotAllowedState />
    </Screen>
  );
}
