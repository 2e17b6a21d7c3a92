import type { ReactElement } from 'react';

import type { AppleButtonProps, AppleSignIn } from '@/platform/appleSignIn';

/** Has the size and colours that `src/platform/phone/appleSignIn.tsx` gives Apple's button. */
function BrowserAppleButton({ onPress }: AppleButtonProps): ReactElement {
  return (
    <button
      type="button"
      style={{
        height: 52,
        border: '1px solid black',
        borderRadius: 8,
        background: 'white',
        color: 'black',
        font: '500 19px system-ui',
      }}
      onClick={onPress}
    >
      Sign in with Apple
    </button>
  );
}

/** Shows the iOS layout of the sign-in screens when the preview is opened with `?apple`. */
export function createBrowserAppleSignIn(): AppleSignIn {
  const isAvailable = new URLSearchParams(window.location.search).has('apple');
  return {
    isAvailable: () => Promise.resolve(isAvailable),
    Button: BrowserAppleButton,
    requestCredential: () =>
      Promise.reject(new Error('The browser cannot request an Apple credential')),
  };
}
