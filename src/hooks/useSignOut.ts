import { useSession } from '@/components/providers/SessionProvider';
import { countChanges } from '@/db/queries/changes';

import { useAuth } from './useAuth';

const PUSH_TIMEOUT_MS = 8_000;

interface SignOutActions {
  /** Tries a sync and resolves to the number of changes that the server does not have. */
  pushAndCountUnsynced: () => Promise<number>;
  signOut: () => Promise<void>;
}

export function useSignOut(): SignOutActions {
  const { database, syncNow } = useSession();
  const signOut = useAuth((state) => state.signOut);

  async function pushAndCountUnsynced(): Promise<number> {
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, PUSH_TIMEOUT_MS);
      void syncNow().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
    const { pendingChangeCount, rejectedChangeCount } = await countChanges(database.db);
    return pendingChangeCount + rejectedChangeCount;
  }

  return { pushAndCountUnsynced, signOut: () => signOut() };
}
