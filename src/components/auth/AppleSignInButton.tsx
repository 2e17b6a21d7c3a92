import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { Notice, useTheme } from '@/components/ui';
import { useAppleSignIn, useIsAppleSignInAvailable } from '@/hooks/useAccount';
import { useAuthErrorMessage } from '@/hooks/useAuthErrorMessage';

/** Renders nothing where Apple sign-in is unavailable, as on Android. */
export function AppleSignInButton(): ReactElement | null {
  const { appleSignIn } = usePlatform();
  const { colorScheme } = useTheme();
  const isAvailable = useIsAppleSignInAvailable();
  const signIn = useAppleSignIn();
  const getErrorMessage = useAuthErrorMessage();
  if (!isAvailable) return null;

  const startSignIn = (): void => {
    if (!signIn.isPending) signIn.mutate();
  };
  return (
    <View className="gap-2">
      <View aria-busy={signIn.isPending} style={{ opacity: signIn.isPending ? 0.4 : 1 }}>
        <appleSignIn.Button colorScheme={colorScheme} onPress={startSignIn} />
      </View>
      {signIn.isError ? <Notice tone="danger" title={getErrorMessage(signIn.error)} /> : null}
    </View>
  );
}
