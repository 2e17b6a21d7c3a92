import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  formatFullName,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import type { AppleButtonProps, AppleSignIn } from '../appleSignIn';
import { hasErrorCode } from './hasErrorCode';

function AppleButton({ colorScheme, onPress }: AppleButtonProps): ReactElement {
  const { WHITE, WHITE_OUTLINE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={colorScheme === 'dark' ? WHITE : WHITE_OUTLINE}
      cornerRadius={8}
      style={{ width: '100%', height: 52 }}
      onPress={onPress}
    />
  );
}

export const appleSignIn: AppleSignIn = {
  isAvailable: isAvailableAsync,
  Button: AppleButton,

  async requestCredential() {
    const nonce = randomUUID();
    try {
      const { identityToken, fullName } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      if (!identityToken) throw new Error('Apple credential has no identityToken');
      return { identityToken, nonce, fullName: (fullName && formatFullName(fullName)) || null };
    } catch (error) {
      if (hasErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
      throw error;
    }
  },
};
