import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_OPTIONS } from '@/components/navigation/stackOptions';
import { OwnerOnly } from '@/components/sales/OwnerOnly';

export default function ConflictsLayout(): ReactElement {
  return (
    <OwnerOnly action="resolveConflict">
      <Stack screenOptions={STACK_OPTIONS} />
    </OwnerOnly>
  );
}
