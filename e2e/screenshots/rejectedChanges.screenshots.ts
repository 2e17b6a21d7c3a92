import { changeRole } from '@/api/endpoints/team';

import { joinShop, requestAs } from '../../tests/helpers/teamAccounts';
import { TestDevice } from '../../tests/helpers/TestDevice';
import { expect, test } from '../support/fixtures';
import { getControls } from '../support/getControls';
import { createStockedShop, sellItem } from '../support/salesSteps';

test('changes after the trial', async ({ openDevice, apiUrl }) => {
  const login = await createStockedShop(apiUrl, [{ title: 'Table radio', priceCents: 4500 }]);
  const device = await openDevice(login);
  const { page, press, fill, waitForText, capture } = getControls(device);
  await device.navigate('/sync');
  await capture('sync-up-to-date', 'Up to date');
  await press('Back');
  await device.setOffline(true);
  await requestAs(apiUrl, login, { method: 'POST', url: '/dev/trial' });

  await sellItem(device, 'VIN-A0001');
  await device.navigate('/items/new');
  await fill('Title', 'Linen dress');
  await fill('Price', '45');
  await press('Save');
  await waitForText(/^Saved as/);
  await device.setOffline(false);
  await device.navigate('/sync');
  await capture('sync-rejected', 'Not accepted');
  await device.navigate('/checkout');
  await expect(page.getByText('Not accepted')).toBeHidden();
  await device.capture('checkout-expired');
});

test('a consignor of a demoted owner', async ({ openDevice, apiUrl }) => {
  const owner = new TestDevice(apiUrl);
  const login = await joinShop(apiUrl, await owner.createShop());
  await owner.sync();
  const { id } = (await owner.listRows('members')).find(({ role }) => role === 'staff')!;
  await changeRole(owner.session.api, { id, role: 'owner' });

  const device = await openDevice(login);
  const { press, fill, waitForText, capture } = getControls(device);
  await device.setOffline(true);
  await changeRole(owner.session.api, { id, role: 'staff' });
  await owner.dispose();
  await device.navigate('/consignors/new');
  await fill('Name', 'Anna Weber');
  await press('Save');
  await waitForText('Anna Weber');
  await device.navigate('/sync');
  await device.setOffline(false);
  await capture('sync-consignor-kept', /^Sales and payouts may belong to this consignor/);
});
