import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { UpgradePromptProvider } from '@/components/access/UpgradePromptProvider';
import { DeviceLocationScreen } from '@/components/auth/DeviceLocationScreen';
import { FirstSyncScreen } from '@/components/auth/FirstSyncScreen';
import { SessionErrorScreen } from '@/components/auth/SessionErrorScreen';
import { STACK_OPTIONS } from '@/components/navigation/stackOptions';
import { SessionProvider } from '@/components/providers/SessionProvider';
import { ShopProvider } from '@/components/providers/ShopProvider';
import { LoadingState, Screen } from '@/components/ui';
import { useSearchIndexUpdates } from '@/hooks/useItemSearch';
import { useLeaseExpiryUpdates } from '@/hooks/useLeaseExpiry';
import { useDeviceLocationId } from '@/hooks/useLocations';
import { useSubscriptionUpdates } from '@/hooks/useSubscription';
import { useSyncStatus } from '@/hooks/useSyncStatus';

// A deep link opens above the tabs, so that going back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };

const loadingScreen = (
  <Screen>
    <LoadingState />
  </Screen>
);

function ShopStack(): ReactElement {
  const deviceLocationId = useDeviceLocationId();
  useSearchIndexUpdates();
  useLeaseExpiryUpdates();
  useSubscriptionUpdates();
  if (deviceLocationId === null) return <DeviceLocationScreen />;
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="(tabs)" />
      {/* Not a native modal, which would cover toasts on iOS. */}
      <Stack.Screen name="checkout/index" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}

function SyncedShop(): ReactElement {
  const isFirstSyncComplete = useSyncStatus((status) => status.isFirstSyncComplete);
  if (!isFirstSyncComplete) return <FirstSyncScreen />;
  return (
    <ShopProvider fallback={loadingScreen}>
      <UpgradePromptProvider>
        <ShopStack />
      </UpgradePromptProvider>
    </ShopProvider>
  );
}

export default function ShopLayout(): ReactElement {
  return (
    <SessionProvider
      fallback={loadingScreen}
      renderError={(retry) => <SessionErrorScreen onRetry={retry} />}
    >
      <SyncedShop />
    </SessionProvider>
  );
}
