import { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';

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
  throw new AxiosError('the simulated network failed', AxiosError.ERR_NETWORK);
}

function assertSuccess(response: AxiosResponse): AxiosResponse {
  if (response.status < 300) return response;
  throw new AxiosError(`status ${response.status}`, undefined, response.config, null, response);
}

/** Loses, repeats and delays requests while the simulation's faults are enabled. */
export function createFaultyAdapter(
  simulation: Simulation,
  deviceName: string,
  killSwitch: KillSwitch,
): AxiosAdapter {
  const { random, delayedRequests } = simulation;

  return async (request) => {
    if (killSwitch.isKilled) failRequest();
    if (!simulation.areFaultsEnabled)
      return assertSuccess(await simulation.deliverRequest(request));

    const fault = random.nextBoolean(FAULT_PROBABILITY) && random.pickElement(NETWORK_FAULTS);
    if (fault) simulation.logEvent(fault, deviceName);
    if (fault === 'delayed duplicate' || fault === 'delayed request') delayedRequests.push(request);
    if (fault === 'lost request' || fault === 'delayed request') failRequest();
    if (fault === 'duplicate request') await simulation.deliverRequest(request);
    const response = await simulation.deliverRequest(request);
    // A step that needs the tokens would wait for the refresh that is waiting for the step.
    if (request.url !== '/auth/refresh' && random.nextBoolean(CONCURRENT_STEP_PROBABILITY)) {
      await simulation.runConcurrentStep?.();
    }
    if (fault === 'lost response' || killSwitch.isKilled) failRequest();
    return assertSuccess(response);
  };
}
