import type { ComponentType } from 'react';

export interface AppleCredential {
  identityToken: string;
  /** The raw nonce. The token's `nonce` claim is its SHA-256 digest in hexadecimal. */
  nonce: string;
  /** Apple sends the name on the first authorization only. */
  fullName: string | null;
}

export interface AppleButtonProps {
  colorScheme: 'light' | 'dark';
  onPress: () => void;
}

export interface AppleSignIn {
  isAvailable(): Promise<boolean>;
  /** Render only where `isAvailable` resolves to true. */
  Button: ComponentType<AppleButtonProps>;
  /** Resolves to null when the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}
