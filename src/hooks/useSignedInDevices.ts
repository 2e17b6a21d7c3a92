import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listSignedInDevices } from '@/api/endpoints/devices';
import type { Schemas } from '@/api/types';
import { useSession } from '@/components/providers/SessionProvider';

/** Asks the server, so it fails offline. For owners. */
export function useSignedInDevices(): UseQueryResult<Schemas['SignedInDevice'][]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['signedInDevices'],
    queryFn: async () => (await listSignedInDevices(api)).devices,
  });
}
