import { acceptInvite, changeRole, createInvite } from '@/api/endpoints/team';
import { setBankAccount } from '@/db/mutations/bankPayouts';
import { createConsignor } from '@/db/mutations/consignors';
import { createItems } from '@/db/mutations/items';

import { TEST_SHOP } from '../helpers/TestDevice';
import { createCredentials, SimulatedDevice } from './SimulatedDevice';
import type { Simulation } from './Simulation';

const INITIAL_ITEM_COUNT = 12;

/** The member whose role the simulation changes. */
export const PARTNER_NAME = 'partner';

async function signUp(simulation: Simulation, name: string): Promise<SimulatedDevice> {
  const device = new SimulatedDevice(simulation, name, createCredentials());
  simulation.devices.push(device);
  await device.auth.getState().signUp({ ...device.credentials, displayName: name });
  return device;
}

async function addMember(
  simulation: Simulation,
  owner: SimulatedDevice,
  name: string,
): Promise<void> {
  const device = await signUp(simulation, name);
  const { api, enterShop } = device.auth.getState();
  await enterShop(acceptInvite(api, { code: (await createInvite(owner.session.api)).code }));
  if (name === PARTNER_NAME) {
    await changeRole(owner.session.api, { id: device.auth.getState().member!.id, role: 'owner' });
  }
  await device.restart();
}

/** Creates 3 to 5 synced devices: two of the owner, then staff, a second owner and more staff. */
export async function setUpShop(simulation: Simulation): Promise<void> {
  const owner = await signUp(simulation, 'owner');
  await owner.auth.getState().createShop(TEST_SHOP);
  simulation.shopId = owner.auth.getState().member!.shopId;
  await owner.restart();
  await owner.sync();
  await owner.session.mutate(async (context) => {
    await setBankAccount(context, { iban: 'FR1420041010050500013M02606', bic: null });
    const consignorIds = [
      await createConsignor(context, { name: 'Greta', iban: 'DE89370400440532013000' }),
      await createConsignor(context, { name: 'Ida', iban: 'DE02120300000000202051' }),
    ];
    const items = Array.from({ length: INITIAL_ITEM_COUNT }, (_value, index) => ({
      title: `Item ${index}`,
      priceCents: simulation.random.nextInteger(1, 20_000),
      consignorId: consignorIds[index % 3] ?? null,
    }));
    await createItems(context, { items });
  });

  const tablet = new SimulatedDevice(simulation, 'tablet', owner.credentials);
  simulation.devices.push(tablet);
  await tablet.logIn(owner.credentials);
  const memberCount = simulation.random.nextInteger(1, 3);
  for (const name of ['staff', PARTNER_NAME, 'trainee'].slice(0, memberCount)) {
    await addMember(simulation, owner, name);
  }
  for (const device of simulation.devices) await device.sync();
}
