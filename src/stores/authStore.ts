import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, type RevocationCode } from '@/api/ApiError';
import { createApiClient, type ApiClient } from '@/api/client';
import { logIn, logOut, resetPassword, signInWithApple, signUp } from '@/api/endpoints/auth';
import { createShop } from '@/api/endpoints/shops';
import { acceptInvite } from '@/api/endpoints/team';
import type { AuthSession, RequestBody } from '@/api/types';
import type { CoreAdapters } from '@/platform/adapters';

export const AUTH_SESSION_KEY = 'authSession';

export type SignOutReason = 'session_expired' | 'account_deleted' | RevocationCode;

export interface AuthState {
  status: 'loading' | 'signedOut' | 'noShop' | 'inShop';
  user: AuthSession['user'] | null;
  /** As of the last token response. Inside a shop, `useMember` has the current row. */
  member: AuthSession['member'];
  /** Why the app returned to sign-in; null after an ordinary sign-out. */
  signOutReason: SignOutReason | null;
  api: ApiClient;
  /** Reads the cached session; needs no connection. */
  restoreSession: () => Promise<void>;
  /** Adopts any token response. */
  saveSession: (session: AuthSession) => Promise<void>;
  /** Adopts the token response of a request that makes the user a member. */
  enterShop: (response: Promise<AuthSession>) => Promise<void>;
  signUp: (input: RequestBody<'/auth/signup'>) => Promise<void>;
  logIn: (input: RequestBody<'/auth/login'>) => Promise<void>;
  signInWithApple: (input: RequestBody<'/auth/apple'>) => Promise<void>;
  resetPassword: (input: RequestBody<'/auth/password/reset'>) => Promise<void>;
  createShop: (input: RequestBody<'/shops'>) => Promise<void>;
  joinShop: (input: RequestBody<'/invites/accept'>) => Promise<void>;
  /** Keeps the member's database and its queue. */
  signOut: (reason?: SignOutReason) => Promise<void>;
}

export type AuthStore = StoreApi<AuthState>;

export function createAuthStore(
  { transport, secureStorage }: Pick<CoreAdapters, 'transport' | 'secureStorage'>,
  getLanguage: () => string,
): AuthStore {
  return createStore<AuthState>((set, get) => {
    let currentSession: AuthSession | null = null;

    const api = createApiClient({
      transport,
      getLanguage,
      getSession: () => currentSession,
      saveSession: (session) => get().saveSession(session),
      onSessionExpired: () => get().signOut('session_expired'),
    });

    function setSession(session: AuthSession | null, reason?: SignOutReason): void {
      currentSession = session;
      const signedInStatus = session?.member ? 'inShop' : 'noShop';
      set({
        status: session ? signedInStatus : 'signedOut',
        user: session?.user ?? null,
        member: session?.member ?? null,
        signOutReason: reason ?? null,
      });
    }

    return {
      status: 'loading',
      user: null,
      member: null,
      signOutReason: null,
      api,

      async restoreSession() {
        // An unreadable entry, as after a keystore reset, is replaced by the next sign-in.
        const json = await secureStorage.getItem(AUTH_SESSION_KEY).catch(() => null);
        setSession(json === null ? null : (JSON.parse(json) as AuthSession));
      },

      async saveSession({ accessToken, refreshToken, user, member }) {
        const session = { accessToken, refreshToken, user, member };
        // Stored first: using a refresh token invalidates its stored predecessor.
        await secureStorage.setItem(AUTH_SESSION_KEY, JSON.stringify(session));
        setSession(session);
      },

      async enterShop(response) {
        try {
          await get().saveSession(await response);
        } catch (error) {
          if (!(error instanceof ApiError && error.code === 'already_member')) throw error;
          // An earlier attempt succeeded and its response was lost.
          await api.refreshSession();
        }
      },

      signUp: async (input) => get().saveSession(await signUp(api, input)),
      logIn: async (input) => get().saveSession(await logIn(api, input)),
      signInWithApple: async (input) => get().saveSession(await signInWithApple(api, input)),
      resetPassword: async (input) => get().saveSession(await resetPassword(api, input)),
      createShop: (input) => get().enterShop(createShop(api, input)),
      joinShop: (input) => get().enterShop(acceptInvite(api, input)),

      async signOut(reason) {
        const refreshToken = currentSession?.refreshToken;
        setSession(null, reason);
        await secureStorage.removeItem(AUTH_SESSION_KEY);
        // Signing out works offline; the server's session then ends by expiry.
        if (refreshToken && !reason) logOut(api, { refreshToken }).catch(() => undefined);
      },
    };
  });
}
