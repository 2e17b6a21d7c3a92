import type { AuthSession, Schemas } from '@/api/types';

import { DemoClient } from './client';
import { type Register, SHOP_LOCATIONS, SHOP_SETTINGS } from './generator/context';
import { DEMO_LOGINS, type DemoLogin } from './logins';

const OWNER_DEVICE = { id: 'd0000000-0000-4000-8000-00000000000a', name: 'Front counter' };
const STAFF_DEVICE = { id: 'd0000000-0000-4000-8000-00000000000b', name: 'Market stall' };
const BRANCH_LOCATION_ID = 'd0000000-0000-4000-8000-000000000002';

export interface DemoAccount {
  client: DemoClient;
  register: Register;
}

export interface DemoAccounts {
  shop: Schemas['Shop'];
  owner: DemoAccount;
  staff: DemoAccount;
}

/** Signs in, first creating the account and calling `joinShop` where they are missing. */
async function signInMember(
  client: DemoClient,
  login: DemoLogin,
  joinShop: () => Promise<Pick<AuthSession, 'accessToken'> & { member: Schemas['Member'] }>,
): Promise<Schemas['Member']> {
  const { email, password } = login;
  const session =
    (await client.logIn({ email, password })) ?? (await client.post('/auth/signup', login));
  client.setAccessToken(session.accessToken);
  if (session.member) return session.member;

  const { accessToken, member } = await joinShop();
  client.setAccessToken(accessToken);
  return member;
}

async function pullShop(
  client: DemoClient,
): Promise<{ shop: Schemas['Shop']; mainLocationId: string }> {
  let shop: Schemas['Shop'] | undefined;
  let mainLocationId: string | undefined;
  let cursor: string | undefined;
  for (let hasMore = true; hasMore;) {
    const page = await client.pullPage(cursor);
    shop ??= page.rows.shops[0];
    mainLocationId ??= page.rows.locations.find(({ id }) => id !== BRANCH_LOCATION_ID)?.id;
    if (shop && mainLocationId) return { shop, mainLocationId };
    ({ cursor, hasMore } = page);
  }
  throw new Error('the pull returned no shop or no location for the demo owner');
}

async function registerDevice(
  client: DemoClient,
  device: { id: string; name: string },
  { memberId, locationId }: Pick<Register, 'memberId' | 'locationId'>,
): Promise<DemoAccount> {
  const { registerCode } = await client.post('/devices', device);
  return { client, register: { deviceId: device.id, registerCode, memberId, locationId } };
}

/** Signs the owner in, creating the account and the empty shop where they are missing. */
export async function signInOwner(
  apiUrl: string,
): Promise<{ client: DemoClient; member: Schemas['Member'] }> {
  const client = new DemoClient(apiUrl);
  const { name, currency, fractionDigits, timeZone, defaultCommissionPct } = SHOP_SETTINGS;
  const member = await signInMember(client, DEMO_LOGINS.owner, () =>
    client.post('/shops', {
      name,
      currency,
      fractionDigits,
      timeZone,
      defaultCommissionPct,
      location: SHOP_LOCATIONS.main,
    }),
  );
  return { client, member };
}

/** Adds the staff member and one register for each member, where they are missing. */
export async function prepareAccounts(
  apiUrl: string,
  ownerClient: DemoClient,
  ownerMemberId: string,
): Promise<DemoAccounts> {
  const { shop, mainLocationId } = await pullShop(ownerClient);
  const staffClient = new DemoClient(apiUrl);
  const staffMember = await signInMember(staffClient, DEMO_LOGINS.staff, async () => {
    const { code } = await ownerClient.post('/invites');
    return staffClient.post('/invites/accept', { code });
  });
  return {
    shop,
    owner: await registerDevice(ownerClient, OWNER_DEVICE, {
      memberId: ownerMemberId,
      locationId: mainLocationId,
    }),
    staff: await registerDevice(staffClient, STAFF_DEVICE, {
      memberId: staffMember.id,
      locationId: BRANCH_LOCATION_ID,
    }),
  };
}
