import { findAccessibilityViolations } from '../support/findAccessibilityViolations';
import { expect, test } from '../support/fixtures';
import { createStockedShop, sellItem } from '../support/salesSteps';

const ROUTES = [
  '/',
  '/inventory',
  '/sales',
  '/more',
  '/checkout',
  '/items/new',
  '/consignors',
  '/payouts',
  '/statistics',
  '/export',
  '/team',
  '/settings',
] as const;

test('the main screens name every control and have enough contrast', async ({
  openDevice,
  apiUrl,
}) => {
  const device = await openDevice(
    await createStockedShop(apiUrl, [
      { title: 'Wool coat', priceCents: 4500, isConsigned: true },
      { title: 'Silk scarf', priceCents: 1200 },
    ]),
  );
  const { page } = device;
  await sellItem(device, 'VIN-A0001');

  for (const route of ROUTES) {
    await device.navigate(route);
    await expect(page).toHaveURL(route);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      expect
        .soft(await findAccessibilityViolations(page), `${route} in ${colorScheme}`)
        .toEqual([]);
    }
  }
});
