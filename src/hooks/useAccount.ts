import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { changePassword, deleteAccount, sendResetCode } from '@/api/endpoints/auth';
import type { RequestBody } from '@/api/types';
import { usePlatform } from '@/components/providers/PlatformProvider';
import { useSession } from '@/components/providers/SessionProvider';

import { useAuth } from './useAuth';

export function useIsAppleSignInAvailable(): boolean {
  const { appleSignIn } = usePlatform();
  const { data } = useQuery({
    queryKey: ['appleSignInAvailability'],
    queryFn: () => appleSignIn.isAvailable(),
    gcTime: Infinity,
  });
  return data ?? false;
}

/** A cancelled authorization succeeds without signing in. */
export function useAppleSignIn(): UseMutationResult<void, Error, void> {
  const { appleSignIn } = usePlatform();
  const signInWithApple = useAuth((state) => state.signInWithApple);
  return useMutation({
    mutationFn: async () => {
      const credential = await appleSignIn.requestCredential();
      if (!credential) return;
      const { identityToken, nonce, fullName } = credential;
      await signInWithApple({ identityToken, nonce, displayName: fullName });
    },
  });
}

export function useSendResetCode(): UseMutationResult<void, Error, string> {
  const api = useAuth((state) => state.api);
  return useMutation({ mutationFn: (email) => sendResetCode(api, { email }) });
}

export function useChangePassword(): (
  input: RequestBody<'/auth/password/change'>,
) => Promise<void> {
  const api = useAuth((state) => state.api);
  return (input) => changePassword(api, input);
}

export function useDeleteAccountWithoutShop(): UseMutationResult<void, Error, void> {
  const api = useAuth((state) => state.api);
  const signOut = useAuth((state) => state.signOut);
  return useMutation({
    mutationFn: async () => {
      await deleteAccount(api);
      await signOut('account_deleted');
    },
  });
}

/** Pushes what it can, deletes the account, and erases the shop from this device. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api, syncNow, eraseShop } = useSession();
  return useMutation({
    mutationFn: async () => {
      await syncNow();
      await deleteAccount(api);
      await eraseShop('account_deleted');
    },
  });
}
