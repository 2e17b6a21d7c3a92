import { randomUUID } from 'node:crypto';

import { hasCode } from '@/api/ApiError';

import { createFakeCoreAdapters, type FakeCoreAdapters } from '../fakes/createFakeCoreAdapters';
import { TestDevice, type Credentials } from '../helpers/TestDevice';
import { KillSwitch } from './KillSwitch';
import { createFaultyAdapter } from './network';
import type { Simulation } from './Simulation';

/** A sync recovers from one restore. When a second one interrupts that, the next sync recovers. */
const TRANSIENT_CODES = ['network_error', 'cursor_expired'];

function createAdapters(
  simulation: Simulation,
  name: string,
  killSwitch: KillSwitch,
): FakeCoreAdapters {
  const adapters = createFakeCoreAdapters({ apiUrl: simulation.apiUrl });
  const openDatabase = adapters.databases.open.bind(adapters.databases);
  adapters.databases.open = async (...args) =>
    killSwitch.guardMethods(await openDatabase(...args), ['executeScript', 'query']);
  killSwitch.guardMethods(adapters.keyValueStorage, ['setItem', 'removeItem']);
  killSwitch.guardMethods(adapters.secureStorage, ['setItem', 'removeItem']);
  adapters.transport.axiosDefaults = { adapter: createFaultyAdapter(simulation, name, killSwitch) };
  adapters.random.createUuid = () => simulation.random.nextUuid();
  adapters.random.getBytes = (byteCount) =>
    Uint8Array.from({ length: byteCount }, () => simulation.random.nextInteger(0, 255));
  return adapters;
}

export function createCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: 'correct horse battery' };
}

export class SimulatedDevice extends TestDevice {
  clockErrorMs = 0;
  isSyncing = false;

  constructor(
    private readonly simulation: Simulation,
    readonly name: string,
    readonly credentials: Credentials,
    readonly killSwitch = new KillSwitch(),
  ) {
    super(simulation.apiUrl, createAdapters(simulation, name, killSwitch));
    this.updateClock();
  }

  get isRunning(): boolean {
    return !this.killSwitch.isKilled && this.auth.getState().status === 'inShop';
  }

  updateClock(): void {
    this.adapters.clock.setTime(new Date(this.simulation.now.getTime() + this.clockErrorMs));
  }

  /** Runs `work`, and throws only a failure that no injected fault explains. */
  async tolerateFaults(work: () => Promise<unknown>): Promise<void> {
    try {
      await work();
    } catch (error) {
      if (this.isRunning && !TRANSIENT_CODES.some((code) => hasCode(error, code))) throw error;
    }
  }

  async attemptSync(): Promise<void> {
    if (this.isSyncing) return;
    this.isSyncing = true;
    await this.tolerateFaults(() => this.sync());
    this.isSyncing = false;
  }

  /** Starts a killed app again, and signs in again when the server has ended the session. */
  async recover(): Promise<void> {
    if (this.isRunning) return;
    const isSignedIn = this.auth.getState().status === 'inShop';
    this.simulation.logEvent(isSignedIn ? 'killed' : 'signed out', this.name);
    this.adapters.databases.closeConnections();
    this.killSwitch.reset();
    await (isSignedIn ? this.restart() : this.logIn(this.credentials));
  }
}
