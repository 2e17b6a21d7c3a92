import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { PlatformProvider } from '@/components/providers/PlatformProvider';
import type { PlatformAdapters } from '@/platform/adapters';
import { RouterRoot } from '@/RouterRoot';

/** Starts the app on the given adapters. The root layout hides the splash screen. */
export function registerApp(adapters: PlatformAdapters): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <PlatformProvider adapters={adapters}>
      <RouterRoot />
    </PlatformProvider>
  ));
}
