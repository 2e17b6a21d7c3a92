import { waitFor } from '@testing-library/react-native';

import type { MemoryServer } from '../../dev/memory-server/MemoryServer';

/** Waits until the app has pushed exactly `changeCount` changes, and returns their payloads. */
export function waitForPayloads(
  { server }: { server: MemoryServer },
  changeCount = 1,
): Promise<unknown[]> {
  return waitFor(() => {
    const changes = server.requests.flatMap(({ body }) => body.changes ?? []);
    expect(changes).toHaveLength(changeCount);
    return changes.map(({ payload }) => payload);
  });
}
