import { randomBytes, randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { CoreAdapters } from '@/platform/adapters';
import type { DeviceInfo } from '@/platform/device';
import type { Lifecycle } from '@/platform/lifecycle';

import { Emitter } from '../../dev/platform/Emitter';
import { FakeClock } from './FakeClock';
import { FakeDatabaseDriver } from './FakeDatabaseDriver';
import { FakeFiles } from './FakeFiles';
import { FakeNetwork } from './FakeNetwork';
import { FakeStorage } from './FakeStorage';

export interface FakeAdapterOptions {
  /** Without it the device starts offline. */
  apiUrl?: string;
  directory?: string;
  device?: Partial<DeviceInfo>;
}

export interface FakeCoreAdapters extends CoreAdapters {
  databases: FakeDatabaseDriver;
  secureStorage: FakeStorage;
  keyValueStorage: FakeStorage;
  files: FakeFiles;
  network: FakeNetwork;
  lifecycle: Lifecycle & { enterForeground: () => void };
  clock: FakeClock;
  /** Closes the device's sockets and databases and deletes its directory. */
  dispose: () => void;
}

const SECURE_STORE_KEY_PATTERN = /^[\w.-]+$/;

/** One device, usable from plain Node. To restart it, start the app again on the same object. */
export function createFakeCoreAdapters({
  apiUrl,
  directory = join(tmpdir(), `relot-device-${randomUUID()}`),
  device,
}: FakeAdapterOptions = {}): FakeCoreAdapters {
  const databases = new FakeDatabaseDriver(join(directory, 'databases'));
  const foregroundEvents = new Emitter();
  const network = new FakeNetwork();
  network.setOnline(apiUrl !== undefined);

  return {
    transport: {
      apiUrl: apiUrl ?? 'http://relot.invalid',
      axiosDefaults: { adapter: 'fetch', env: { fetch: network.fetch } },
      openSocket: network.openSocket,
    },
    databases,
    secureStorage: new FakeStorage(SECURE_STORE_KEY_PATTERN),
    keyValueStorage: new FakeStorage(),
    files: new FakeFiles(directory, network),
    network,
    lifecycle: { onForeground: foregroundEvents.subscribe, enterForeground: foregroundEvents.emit },
    clock: new FakeClock(),
    random: {
      createUuid: () => randomUUID(),
      getBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    },
    device: {
      name: 'Test phone',
      locale: 'en-IE',
      timeZone: 'Europe/Paris',
      decimalSeparator: '.',
      firstWeekday: 1,
      ...device,
    },
    dispose: () => {
      network.terminateSockets();
      databases.closeConnections();
      rmSync(directory, { recursive: true, force: true });
    },
  };
}
