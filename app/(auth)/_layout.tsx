import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ShopIntentContext, type ShopIntent } from '@/components/auth/ShopIntentContext';
import { STACK_OPTIONS } from '@/components/navigation/stackOptions';
import { useAuth } from '@/hooks/useAuth';
import { createQueryClient } from '@/session/queryClient';

export default function AuthLayout(): ReactElement {
  const needsShop = useAuth((state) => state.status === 'noShop');
  const [intent, setIntent] = useState<ShopIntent>('create');
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <ShopIntentContext value={{ intent, setIntent }}>
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Protected guard={!needsShop}>
            <Stack.Screen name="sign-in" />
            <Stack.Screen name="sign-up" />
            <Stack.Screen name="forgot-password" />
            <Stack.Screen name="reset-password" />
          </Stack.Protected>
          <Stack.Protected guard={needsShop && intent === 'create'}>
            <Stack.Screen name="create-shop" />
          </Stack.Protected>
          <Stack.Protected guard={needsShop && intent === 'join'}>
            <Stack.Screen name="join-shop" />
          </Stack.Protected>
        </Stack>
      </ShopIntentContext>
    </QueryClientProvider>
  );
}
