import type { Page } from '@playwright/test';
import { subMonths } from 'date-fns';

import type { ResponseBody } from '@/api/types';

import { expect, test } from '../support/fixtures';
import { pressFirstButton } from '../support/screenSteps';

async function chooseDataSet(page: Page, name: string): Promise<void> {
  await pressFirstButton(page, /^Data/);
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('radio', { name })).toBeHidden();
}

/** Adds a device to the server's answer that has not synced for two months. */
async function addStaleDevice(page: Page, apiUrl: string): Promise<void> {
  await page.route(`${apiUrl}/devices`, async (route) => {
    const response = await route.fetch();
    const { devices } = (await response.json()) as ResponseBody<'/devices', 'get'>;
    const lastSyncedAt = subMonths(new Date(), 2).toISOString();
    const staleDevice = { ...devices[0], name: 'Market iPad', isCurrent: false, lastSyncedAt };
    await route.fulfill({ response, json: { devices: [...devices, staleDevice] } });
  });
}

test('demo shop', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page } = device;
  await device.navigate('/export');
  await expect(page.getByText('This period isn’t over yet')).toBeVisible();
  await pressFirstButton(page, 'Previous period');
  await expect(page.getByText(/^\d+ rows$/)).toBeVisible();
  await device.capture('sale-lines');
  await device.capture('vat', {
    scrollTo: page.getByRole('heading', { name: 'VAT for the period' }),
  });
  const download = page.waitForEvent('download');
  await pressFirstButton(page, 'Export CSV');
  expect((await download).suggestedFilename()).toMatch(/^relot-sale-lines-\d{4}-\d\d\.csv$/);

  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(page.getByText(/^\d,\d+ rows$/)).toBeVisible();
  // Only the chunks after the first compare with a cursor.
  await device.stallQueries(/\) > \(\?/);
  await pressFirstButton(page, 'Export CSV');
  await page.getByText('500 rows written').scrollIntoViewIfNeeded();
  await device.capture('progress');
  await device.failQueries(/\) > \(\?/);
  await expect(page.getByText(/couldn’t be exported/)).toBeVisible();
  await device.capture('failed');
  await device.restoreQueries();

  await chooseDataSet(page, 'Items');
  await expect(page.getByText(/couldn’t be exported/)).toBeHidden();
  await device.capture('items');
});

test('empty shop', async ({ apiUrl, openDevice }) => {
  const device = await openDevice('emptyShop');
  const { page } = device;
  await addStaleDevice(page, apiUrl);
  await device.navigate('/export');
  await pressFirstButton(page, 'Previous period');
  await device.capture('stale-device', { scrollTo: page.getByText(/^1 device hasn’t synced/) });

  await device.setOffline(true);
  await expect(page.getByText('Other devices couldn’t be checked')).toBeVisible();
  await device.capture('empty-offline');
  await pressFirstButton(page, /^Data/);
  await expect(page.getByRole('radio', { name: 'Payouts' }).first()).toBeVisible();
  await device.capture('data-sets');
});
