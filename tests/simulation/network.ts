import type { KillSwitch } from './KillSwitch';
import type { Simulation } from './Simulation';

const FAULT_PROBABILITY = 0.2;
const CONCURRENT_STEP_PROBABILITY = 0.15;
const NETWORK_FAULTS = [
  'lost request',
  'lost response',
  'duplicate request',
  'delayed duplicate',
  'delayed request',
] as const;

function failRequest(): never {
  throw new TypeError('Failed to fetch');
}

/** A `fetch` that loses, repeats and delays requests while the simulation's faults are enabled. */
export function createFaultyFetch(
  simulation: Simulation,
  deviceName: string,
  killSwitch: KillSwitch,
): typeof fetch {
  const { random, delayedRequests } = simulation;

  async function interleaveStep(): Promise<void> {
    if (random.nextBoolean(CONCURRENT_STEP_PROBABILITY)) await simulation.runConcurrentStep?.();
  }

  return async (input, init) => {
    if (killSwitch.isKilled) failRequest();
    // Without the device's signal, since a delayed request outlives the process that sent it.
    const request = new Request(input, { ...init, signal: null });
    if (!simulation.areFaultsEnabled) return simulation.deliverRequest(request);

    const fault = random.nextBoolean(FAULT_PROBABILITY) && random.pickElement(NETWORK_FAULTS);
    if (fault) simulation.logEvent(fault, deviceName);
    if (fault === 'delayed duplicate' || fault === 'delayed request') {
      delayedRequests.push(request.clone());
    }
    if (fault === 'lost request' || fault === 'delayed request') failRequest();
    if (fault === 'duplicate request') await simulation.deliverRequest(request.clone());
    const response = await simulation.deliverRequest(request);
    await interleaveStep();
    return fault === 'lost response' || killSwitch.isKilled ? failRequest() : response;
  };
}
