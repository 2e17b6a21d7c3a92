import { Mutex } from 'async-mutex';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { createAuthStore, type AuthStore } from '@/stores/authStore';

import { usePlatform } from './PlatformProvider';

interface AuthContextValue {
  authStore: AuthStore;
  /** Held while a shop session is open, so that the next one waits until it has closed. */
  sessionMutex: Mutex;
}

interface AuthProviderProps {
  /** Returns the value of the Accept-Language header. */
  getLanguage: () => string;
  children: ReactNode;
}

const AuthContext = createContext<AuthContextValue | null>(null);

export function AuthProvider({ getLanguage, children }: AuthProviderProps): ReactNode {
  const adapters = usePlatform();
  const [value] = useState(() => ({
    authStore: createAuthStore(adapters, getLanguage),
    sessionMutex: new Mutex(),
  }));

  useEffect(() => {
    void value.authStore.getState().restoreSession();
  }, [value]);

  return <AuthContext value={value}>{children}</AuthContext>;
}

export function useAuthContext(): AuthContextValue {
  const value = use(AuthContext);
  if (!value) throw new Error('useAuthContext needs an enclosing AuthProvider');
  return value;
}
