import { useCallback } from 'react';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { useSession } from '@/components/providers/SessionProvider';

/** Returns a function that reads the device's clock, corrected by its offset from the server. */
export function useGetNow(): () => Date {
  const { clock } = usePlatform();
  const { syncStatus } = useSession();
  return useCallback(
    () => new Date(clock.now().getTime() + syncStatus.getState().clockOffsetMs),
    [clock, syncStatus],
  );
}
