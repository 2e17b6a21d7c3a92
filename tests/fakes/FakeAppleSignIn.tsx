import type { ReactElement } from 'react';
import { Button } from 'react-native';

import type { AppleButtonProps, AppleCredential, AppleSignIn } from '@/platform/appleSignIn';

function FakeAppleButton({ onPress }: AppleButtonProps): ReactElement {
  return <Button title="Sign in with Apple" onPress={onPress} />;
}

export class FakeAppleSignIn implements AppleSignIn {
  isSupported = false;
  /** The result of the authorization; null cancels. */
  credential: AppleCredential | null = null;

  readonly Button = FakeAppleButton;

  isAvailable(): Promise<boolean> {
    return Promise.resolve(this.isSupported);
  }

  requestCredential(): Promise<AppleCredential | null> {
    return Promise.resolve(this.credential);
  }
}
