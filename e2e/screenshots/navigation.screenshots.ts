import { expect, test } from '../support/fixtures';

test('more', async ({ openDevice }) => {
  const device = await openDevice('owner');
  await device.navigate('/more');
  await expect(device.page.getByRole('heading', { name: 'More' })).toBeVisible();
  await device.capture('more');
});
