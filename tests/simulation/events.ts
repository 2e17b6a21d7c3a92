import { hasCode } from '@/api/ApiError';
import { replaceReservations } from '@/api/endpoints/reservations';
import { verifySubscription } from '@/api/endpoints/shops';
import { changeRole } from '@/api/endpoints/team';
import { MILLISECONDS_PER_DAY } from '@/domain/period';
import type { Role } from '@/domain/plan';

import { backUpShop, restoreShop } from './backup';
import { PARTNER_NAME } from './setUpShop';
import type { SimulatedDevice } from './SimulatedDevice';
import type { Simulation } from './Simulation';

const ACCESS_TOKEN_TTL_MS = 15 * 60_000;
const MAX_CALLS_BEFORE_KILL = 60;

type SimulationEvent = (simulation: Simulation, device: SimulatedDevice) => Promise<unknown> | void;

export async function changePlan(
  { devices: [owner] }: Simulation,
  plan: 'single' | 'network' | 'expired',
): Promise<void> {
  const purchase = { receipt: plan, plan: plan === 'expired' ? 'single' : plan } as const;
  await owner!.tolerateFaults(() => verifySubscription(owner!.auth.getState().api, purchase));
}

export async function changePartnerRole({ devices }: Simulation, role: Role): Promise<void> {
  const owner = devices[0]!;
  const id = devices.find(({ name }) => name === PARTNER_NAME)?.auth.getState().member?.id;
  if (id) await owner.tolerateFaults(() => changeRole(owner.auth.getState().api, { id, role }));
}

async function reserveItem({ random }: Simulation, device: SimulatedDevice): Promise<void> {
  await device.tolerateFaults(async () => {
    const { api, deviceId } = device.session;
    const itemIds = [random.pickElement(await device.listRows('items')).id];
    await replaceReservations(api, { deviceId, itemIds }, new AbortController().signal).catch(
      (error: unknown) => {
        if (!hasCode(error, 'plan_limit') && !hasCode(error, 'plan_expired')) throw error;
      },
    );
  });
}

/** What happens to a shop besides its members' actions and the network's faults. */
export const EVENTS: Record<string, SimulationEvent> = {
  'kill scheduled': ({ random }, device) =>
    device.killSwitch.killAfter(random.nextInteger(0, MAX_CALLS_BEFORE_KILL)),
  'connectivity change': async (_simulation, { adapters: { network } }) =>
    network.setOnline(!(await network.isOnline())),
  'clock error'({ random }, device) {
    device.clockErrorMs = random.nextInteger(-1, 1) * MILLISECONDS_PER_DAY;
    device.updateClock();
  },
  'tokens expired': (simulation) => simulation.advanceTime(ACCESS_TOKEN_TTL_MS),
  'days passed'(simulation) {
    const dayCount = simulation.random.pickElement([1, 1, 2, 8, 20]);
    simulation.advanceTime(dayCount * MILLISECONDS_PER_DAY);
  },
  'plan change': (simulation) =>
    changePlan(
      simulation,
      simulation.random.pickElement(['single', 'network', 'expired'] as const),
    ),
  'role change': (simulation) =>
    changePartnerRole(simulation, simulation.random.pickElement(['owner', 'staff'] as const)),
  reservation: reserveItem,
  backup: backUpShop,
  restore: restoreShop,
  async 'late delivery'(simulation) {
    for (const request of simulation.delayedRequests.splice(0)) {
      await simulation.deliverRequest(request);
    }
  },
};
