import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { useAuth } from '@/hooks/useAuth';
import { openShopSession, type ShopSession } from '@/session/openShopSession';

import { useAuthContext } from './AuthProvider';
import { usePlatform } from './PlatformProvider';

interface SessionProviderProps {
  /** Shown while the database opens. */
  fallback: ReactNode;
  renderError: (retry: () => void) => ReactNode;
  children: ReactNode;
}

const SessionContext = createContext<ShopSession | null>(null);

function MemberSession({
  fallback,
  errorView,
  children,
}: Omit<SessionProviderProps, 'renderError'> & { errorView: ReactNode }): ReactNode {
  const adapters = usePlatform();
  const { authStore, sessionMutex } = useAuthContext();
  const [session, setSession] = useState<ShopSession | 'opening' | 'failed'>('opening');

  useEffect(() => {
    const unmount = new AbortController();
    const unmounted = new Promise((resolve) => unmount.signal.addEventListener('abort', resolve));

    async function holdSession(): Promise<void> {
      const openedSession = await openShopSession(adapters, authStore);
      if (!unmount.signal.aborted) {
        openedSession.start();
        setSession(openedSession);
      }
      await unmounted;
      await openedSession.close();
    }

    sessionMutex.runExclusive(holdSession).catch((error: unknown) => {
      if (unmount.signal.aborted) return;
      console.error('openShopSession failed', error);
      setSession('failed');
    });
    return () => unmount.abort();
  }, [adapters, authStore, sessionMutex]);

  if (session === 'opening') return fallback;
  if (session === 'failed') return errorView;
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

/** Owns the signed-in member's ShopSession, and closes it at sign-out. */
export function SessionProvider({ renderError, ...props }: SessionProviderProps): ReactNode {
  const memberId = useAuth((state) => state.member?.id);
  const [retryCount, setRetryCount] = useState(0);
  if (!memberId) return props.fallback;
  return (
    <MemberSession
      key={`${memberId}:${retryCount}`}
      errorView={renderError(() => setRetryCount(retryCount + 1))}
      {...props}
    />
  );
}

export function useSession(): ShopSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs an enclosing SessionProvider');
  return session;
}
