import { getTableName } from 'drizzle-orm';
import { useEffect, useEffectEvent } from 'react';

import { useSession } from '@/components/providers/SessionProvider';
import { findNextLeaseEnd } from '@/db/queries/leases';
import { items } from '@/db/schema';
import { invalidateTables } from '@/session/queryClient';

import { useGetNow } from './useGetNow';
import { useLocalQuery } from './useLocalQuery';

/** Calls `onEnd` once the corrected clock has passed `leaseEnd`. */
export function useLeaseTimer(leaseEnd: string | null, onEnd: () => void): void {
  const getNow = useGetNow();
  const notifyEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (leaseEnd === null) return;
    let timer: ReturnType<typeof setTimeout>;
    const getRemainingMs = (): number => Date.parse(leaseEnd) - getNow().getTime();
    // The clock can be corrected while the timer runs, so it is read again afterwards.
    const startTimer = (): void => {
      timer = setTimeout(
        () => (getRemainingMs() > 0 ? startTimer() : notifyEnd()),
        getRemainingMs(),
      );
    };
    startTimer();
    return () => clearTimeout(timer);
  }, [leaseEnd, getNow]);
}

/** Refetches the queries over items when a lease ends, which changes their result without a commit. */
export function useLeaseExpiryUpdates(): void {
  const { queryClient } = useSession();
  const getNow = useGetNow();
  const { data: leaseEnd = null } = useLocalQuery({
    key: ['nextLeaseEnd'],
    tables: [items],
    query: (db) => findNextLeaseEnd(db, getNow()),
  });
  useLeaseTimer(leaseEnd, () => void invalidateTables(queryClient, new Set([getTableName(items)])));
}
