import axios from 'axios';
import type { Client } from 'pg';

import { SeededRandom } from '../../dev/demo/generator/SeededRandom';
import { createJournal } from './journal';
import type { SimulatedDevice } from './SimulatedDevice';

const START_TIME_MS = Date.parse('2027-03-20T09:00:00Z');

/** The state of one seed: a shop, its devices, and the virtual time that all clocks follow. */
export class Simulation {
  readonly random: SeededRandom;
  readonly devices: SimulatedDevice[] = [];
  readonly journal = createJournal();
  /** Requests that the network delivers later, perhaps after their retry. */
  readonly delayedRequests: Request[] = [];
  shopId = '';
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

  /** Delivers `request` at the virtual time, and reads the whole response. */
  async deliverRequest(request: Request): Promise<Response> {
    if (this.serverTimeMs !== this.timeMs) {
      await axios.post(`${this.apiUrl}/dev/clock`, { time: this.now }, { proxy: false });
      this.serverTimeMs = this.timeMs;
    }
    const response = await fetch(request);
    const body = await response.text();
    if (response.status >= 500) this.journal.serverErrors.push(`${request.url}: ${body}`);
    return new Response(body || null, response);
  }
}
