import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_OPTIONS } from '@/components/navigation/stackOptions';
import { AccessGuard } from '@/components/access/AccessGuard';

export default function ConflictsLayout(): ReactElement {
  return (
    <AccessGuard action="resolveConflict">
      <Stack screenOptions={STACK_OPTIONS} />
    </AccessGuard>
  );
}
