import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_OPTIONS } from '@/components/navigation/stackOptions';
import { useAuth } from '@/hooks/useAuth';

export default function AuthLayout(): ReactElement {
  const needsShop = useAuth((state) => state.status === 'noShop');
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={!needsShop}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
      </Stack.Protected>
      <Stack.Protected guard={needsShop}>
        <Stack.Screen name="create-shop" />
      </Stack.Protected>
    </Stack>
  );
}
