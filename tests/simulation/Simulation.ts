import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { Client } from 'pg';

import { SeededRandom } from '../../dev/demo/generator/SeededRandom';
import type { Backup } from './backup';
import { createJournal } from './journal';
import type { SimulatedDevice } from './SimulatedDevice';

const START_TIME_MS = Date.parse('2027-03-20T09:00:00Z');
const HTTP_OPTIONS = { proxy: false, maxRedirects: 0 } as const;
const sendRequest = axios.getAdapter('http');

/** The state of one seed: a shop, its devices, and the virtual time that all clocks follow. */
export class Simulation {
  readonly random: SeededRandom;
  readonly devices: SimulatedDevice[] = [];
  readonly journal = createJournal();
  /** Requests that the network delivers later, perhaps after their retry. */
  readonly delayedRequests: InternalAxiosRequestConfig[] = [];
  shopId = '';
  backup: Backup | undefined;
  areFaultsEnabled = false;
  /** Runs while a request is in flight. */
  runConcurrentStep: (() => Promise<void>) | undefined;
  private timeMs = START_TIME_MS;
  private serverTimeMs: number | undefined;

  constructor(
    seed: number,
    readonly apiUrl: string,
    readonly postgres: Client,
    readonly logEvent: (event: string, deviceName?: string) => void,
  ) {
    this.random = new SeededRandom(seed);
  }

  get now(): Date {
    return new Date(this.timeMs);
  }

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
    for (const device of this.devices) device.updateClock();
  }

  /** Delivers `request` at the virtual time, and resolves to its response whatever the status. */
  async deliverRequest(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (this.serverTimeMs !== this.timeMs) {
      await axios.post(`${this.apiUrl}/dev/clock`, { time: this.now }, HTTP_OPTIONS);
      this.serverTimeMs = this.timeMs;
    }
    request.headers.set('Accept-Encoding', 'identity');
    // Without the device's signal, since a delayed request outlives the process that sent it.
    const options = { ...HTTP_OPTIONS, signal: undefined, validateStatus: null };
    const response = await sendRequest({ ...request, ...options });
    if (response.status >= 500) this.journal.serverErrors.push(`${request.url}: ${response.data}`);
    return response;
  }
}
