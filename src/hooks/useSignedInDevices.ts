import type { UseQueryResult } from '@tanstack/react-query';

import { listSignedInDevices } from '@/api/endpoints/devices';
import type { Schemas } from '@/api/types';
import { devices, members } from '@/db/schema';

import { useServerQuery } from './useServerQuery';

/** Asks the server, so it has no data offline. For owners. */
export function useSignedInDevices(): UseQueryResult<Schemas['SignedInDevice'][]> {
  return useServerQuery({
    key: 'signedInDevices',
    tables: [members, devices],
    query: async (api) => (await listSignedInDevices(api)).devices,
  });
}
