import { expect, test } from '../support/fixtures';

test('opens the shop from the cached session when the server is unreachable', async ({
  openDevice,
  apiUrl,
}) => {
  const { page } = await openDevice('emptyShop');
  await page.route(`${apiUrl}/**`, (route) => route.abort());

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Inventory' })).toBeVisible();
});
