import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { createFakeAdapters } from '../../../tests/fakes/createFakeAdapters';
import { onTestFinished } from '../../../tests/helpers/cleanup';
import { seedSignedInDevice } from '../../../tests/helpers/seedDevice';
import { AuthProvider } from './AuthProvider';
import { PlatformProvider } from './PlatformProvider';
import { SessionProvider, useSession } from './SessionProvider';
import { ShopProvider } from './ShopProvider';

it('keeps rendering its children between the start of an erase and the sign-out', async () => {
  const adapters = createFakeAdapters();
  onTestFinished(adapters.dispose);
  await seedSignedInDevice(adapters);
  // Holds the erase after it has closed the database.
  const deleteDirectory = jest.spyOn(adapters.files, 'deleteDirectory');
  deleteDirectory.mockReturnValue(new Promise(() => undefined));
  const Fallback = jest.fn(() => null);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <PlatformProvider adapters={adapters}>
      <AuthProvider getLanguage={() => 'en'}>
        <SessionProvider fallback={null} renderError={() => null}>
          <ShopProvider fallback={<Fallback />}>{children}</ShopProvider>
        </SessionProvider>
      </AuthProvider>
    </PlatformProvider>
  );
  const { result, rerender } = renderHook(useSession, { wrapper });
  await waitFor(() => expect(result.current.deviceId).toBeDefined());
  Fallback.mockClear();

  act(() => void result.current.eraseShop('shop_deleted'));
  await waitFor(() => expect(deleteDirectory).toHaveBeenCalled());
  rerender(undefined);

  expect(Fallback).not.toHaveBeenCalled();
});
