import { changeRole } from '@/api/endpoints/team';

import type { Login } from '../../tests/helpers/createShopAccount';
import { joinShop, requestAs } from '../../tests/helpers/teamAccounts';
import { TestDevice } from '../../tests/helpers/TestDevice';

/** Adds a second owner to `owner`'s shop, and buys the single plan, which lets them only view. */
export async function createReadOnlyOwner(apiUrl: string, owner: Login): Promise<Login> {
  const login = await joinShop(apiUrl, owner);
  const device = new TestDevice(apiUrl);
  await device.logIn(owner);
  await device.sync();
  const { id } = (await device.listRows('members')).find(({ role }) => role === 'staff')!;
  await changeRole(device.session.api, { id, role: 'owner' });
  await device.dispose();
  const data = { plan: 'single', receipt: 'fake-receipt:single:active' };
  await requestAs(apiUrl, owner, { method: 'POST', url: '/subscription/verify', data });
  return login;
}
