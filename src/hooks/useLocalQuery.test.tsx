import { act, renderHook, waitFor } from '@testing-library/react-native';
import { StrictMode, type ReactNode } from 'react';

import { AuthProvider } from '@/components/providers/AuthProvider';
import { PlatformProvider } from '@/components/providers/PlatformProvider';
import { SessionProvider } from '@/components/providers/SessionProvider';
import { ShopProvider } from '@/components/providers/ShopProvider';
import type { MutationContext } from '@/db/mutations/context';
import type { SyncedRows } from '@/db/syncedTables';

import { createFakeAdapters } from '../../tests/fakes/createFakeAdapters';
import { buildLocation, buildMember, buildShop } from '../../tests/helpers/builders';
import { onTestFinished } from '../../tests/helpers/cleanup';
import { seedSignedInDevice } from '../../tests/helpers/seedDevice';
import { useAccess } from './useAccess';
import { useLocalMutation } from './useLocalMutation';
import { useLocations } from './useLocations';
import { useChanges } from './useSyncChanges';
import { useSyncStatus } from './useSyncStatus';

async function addLocations(context: MutationContext, locationCount: number) {
  for (let index = 0; index < locationCount; index++) {
    await context.createRow('location', buildLocation());
  }
}

async function renderOfflineShop(rows?: SyncedRows) {
  const adapters = createFakeAdapters();
  onTestFinished(adapters.dispose);
  await seedSignedInDevice(adapters, rows);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <StrictMode>
      <PlatformProvider adapters={adapters}>
        <AuthProvider getLanguage={() => 'en'}>
          <SessionProvider fallback={null} renderError={() => null}>
            <ShopProvider fallback={null}>{children}</ShopProvider>
          </SessionProvider>
        </AuthProvider>
      </PlatformProvider>
    </StrictMode>
  );
  const { result } = renderHook(
    () => ({
      locations: useLocations().data,
      changes: { ...useChanges('pending') },
      pendingChangeCount: useSyncStatus((status) => status.pendingChangeCount),
      addLocations: useLocalMutation(addLocations).mutateAsync,
      access: useAccess(),
    }),
    { wrapper },
  );
  await waitFor(() => expect(result.current.locations).toHaveLength(1));
  return result;
}

it('refetches a query after a commit to its table', async () => {
  const result = await renderOfflineShop();
  await act(() => result.current.addLocations(1));
  await waitFor(() => expect(result.current.locations).toHaveLength(2));
});

it('counts the unsynced changes', async () => {
  const result = await renderOfflineShop();
  await act(() => result.current.addLocations(2));
  await waitFor(() => expect(result.current.pendingChangeCount).toBe(2));
});

it('loads a long list page by page', async () => {
  const result = await renderOfflineShop();
  await act(() => result.current.addLocations(60));
  await waitFor(() => expect(result.current.changes.data).toHaveLength(50));
  await act(() => result.current.changes.fetchNextPage());
  await waitFor(() => expect(result.current.changes.data).toHaveLength(60));
  expect(result.current.changes.hasNextPage).toBe(false);
});

it('hides owner actions from staff', async () => {
  const result = await renderOfflineShop({ members: [buildMember({ role: 'staff' })] });
  expect(result.current.access.isAllowedForRole('refundSale')).toBe(false);
});

it('treats an ended trial as expired while offline', async () => {
  const shop = buildShop({ plan: 'trial', trialEndsAt: '2020-01-01T00:00:00.000Z' });
  const result = await renderOfflineShop({ shops: [shop] });
  expect(result.current.access.getDenialReason('createItem')).toBe('plan_expired');
});
