import { cleanupAsync, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';

import { PlatformProvider } from '@/components/providers/PlatformProvider';
import type { SyncedRows } from '@/db/syncedTables';
import { createAuthStore } from '@/stores/authStore';

import { MemoryServer } from '../../dev/memory-server/MemoryServer';
import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';
import { buildShopRows, TEST_INSTANT } from './builders';
import { onTestFinished } from './cleanup';
import type { Login } from './createShopAccount';
import { mergeRows } from './saleRows';
import { createScreenActions, type ScreenActions } from './screenActions';
import { seedSignedInDevice } from './seedDevice';

interface StartOptions {
  /** The route to open. */
  url?: string;
  /** Runs before the first render, for example to deny a permission or to go offline. */
  prepare?: (adapters: FakeAdapters) => unknown;
}

export interface RenderedApp extends ScreenActions {
  adapters: FakeAdapters;
  user: ReturnType<typeof userEvent.setup>;
  getPathname: () => string;
}

function createDevice(apiUrl: string): FakeAdapters {
  const adapters = createFakeAdapters({ apiUrl });
  onTestFinished(async () => {
    await cleanupAsync();
    adapters.dispose();
  });
  return adapters;
}

async function renderRoutes(
  adapters: FakeAdapters,
  { url = '/', prepare }: StartOptions,
): Promise<RenderedApp> {
  await prepare?.(adapters);
  const rendered = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }: { children: ReactNode }): ReactElement => (
      <PlatformProvider adapters={adapters}>{children}</PlatformProvider>
    ),
  });
  // renderRouter installs fake timers, under which sockets never make progress.
  jest.useRealTimers();
  // SQLite and the server answer at any time, which `act` cannot enclose; tests wait with `findBy`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const user = userEvent.setup();
  return {
    ...createScreenActions(user, adapters),
    adapters,
    user,
    getPathname: () => rendered.getPathname(),
  };
}

/**
 * Renders the app at TEST_INSTANT against a MemoryServer. The device and the server both hold
 * `buildShopRows(rows)`, and the member MEMBER_ID is signed in unless `isSignedIn` is false.
 */
export async function renderApp({
  rows = {},
  isSignedIn = true,
  ...options
}: StartOptions & { rows?: SyncedRows; isSignedIn?: boolean } = {}): Promise<
  RenderedApp & { server: MemoryServer }
> {
  const server = await MemoryServer.start(buildShopRows(rows));
  onTestFinished(() => server.stop());
  const adapters = createDevice(server.apiUrl);
  adapters.clock.setTime(TEST_INSTANT);
  server.getServerTime = () => adapters.clock.now();
  if (isSignedIn) await seedSignedInDevice(adapters, rows);
  return { ...(await renderRoutes(adapters, options)), server };
}

/** Like `renderApp`, on a device that is offline and holds the rows of all `rowGroups`. */
export function renderOffline(
  url: string,
  ...rowGroups: SyncedRows[]
): ReturnType<typeof renderApp> {
  return renderApp({
    url,
    rows: mergeRows(...rowGroups),
    prepare: ({ network }) => network.setOnline(false),
  });
}

/** Renders the app on a new device of the real server, signed in when `login` is given. */
export async function renderAppWithServer(
  apiUrl: string,
  { login, ...options }: StartOptions & { login?: Login } = {},
): Promise<RenderedApp> {
  const adapters = createDevice(apiUrl);
  if (login)
    await createAuthStore(adapters, () => 'en')
      .getState()
      .logIn(login);
  return renderRoutes(adapters, options);
}
