import '../global.css';

import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { STACK_OPTIONS } from '@/components/navigation/stackOptions';
import { AuthProvider } from '@/components/providers/AuthProvider';
import { LanguageProvider } from '@/components/providers/LanguageProvider';
import { SettingsProvider } from '@/components/providers/SettingsProvider';
import { ThemeProvider } from '@/components/providers/ThemeProvider';
import { ToastProvider } from '@/components/providers/ToastProvider';
import { useAuth } from '@/hooks/useAuth';
import { getLanguage } from '@/i18n';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

const FONTS = { PlusJakartaSans_500Medium, PlusJakartaSans_700Bold, SpaceGrotesk_700Bold };

function RootStack(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const status = useAuth((state) => state.status);
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'loading';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Stack screenOptions={{ ...STACK_OPTIONS, animation: 'fade' }}>
      <Stack.Protected guard={status === 'inShop'}>
        <Stack.Screen name="(shop)" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'inShop'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <SettingsProvider>
          <LanguageProvider>
            <ThemeProvider>
              <ToastProvider>
                <AuthProvider getLanguage={getLanguage}>
                  <RootStack />
                </AuthProvider>
              </ToastProvider>
            </ThemeProvider>
          </LanguageProvider>
        </SettingsProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
