import type { Page } from '@playwright/test';
import { subMonths } from 'date-fns';

import type { ResponseBody } from '@/api/types';

import { expect, test } from '../support/fixtures';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

async function chooseDataSet(page: Page, name: string): Promise<void> {
  await pressButton(page, /^Data/);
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

test('statistics', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page } = device;
  await device.navigate('/statistics');
  await expect(page.getByText(/by this time last month/)).toBeVisible();
  await device.capture('month-running');

  for (const [kind, text] of [
    ['Day', /yesterday/],
    ['Week', /last week/],
    ['Year', /last year/],
  ] as const) {
    await page.getByRole('radio', { name: kind }).click();
    await expect(page.getByText(text)).toBeVisible();
    await pressButton(page, 'Previous period');
    await expect(page.getByText(/the \w+ before$/)).toBeVisible();
    await device.capture(kind.toLowerCase());
  }

  await page.getByRole('radio', { name: 'Month' }).click();
  await expect(page.getByText(/the month before/)).toBeVisible();
  await page.getByRole('slider').click();
  await expect(page.getByText(/Previous: /)).toBeVisible();
  await device.capture('month-point');

  await scrollToHeading(page, 'What the shop keeps');
  await device.capture('earnings-and-methods');
  await pressButton(page, 'Top brands');
  await scrollToHeading(page, 'Today’s stock by age');
  await device.capture('brands-and-stock');

  for (const [name, buttonName, text] of [
    ['kept-lines', /^Shop keeps/, /^of €/],
    ['card-sales', /^Card, /, / · Card · /],
    ['old-stock', /^61–90 days/, /days in stock/],
  ] as const) {
    await pressButton(page, buttonName);
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await device.capture(name);
    await pressButton(page, 'Back to Statistics');
  }

  await page.getByRole('radio', { name: 'Custom' }).click();
  await pressButton(page, 'Location');
  await page.getByRole('dialog').getByRole('radio').last().click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await device.capture('custom-at-location');

  await pressButton(page, /, €/);
  await expect(page.getByRole('button', { name: 'Back to Statistics' })).toBeVisible();
  await expect(
    page
      .getByText(/ · \d+:\d\d/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await device.capture('category-lines');

  await device.navigate('/export');
  await expect(page.getByText('This period isn’t over yet')).toBeVisible();
  await pressButton(page, 'Previous period');
  await expect(page.getByText(/^\d+ rows$/)).toBeVisible();
  await device.capture('export');
  await scrollToHeading(page, 'VAT for the period');
  await device.capture('export-vat');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export CSV');
  expect((await download).suggestedFilename()).toMatch(/^relot-sale-lines-\d{4}-\d\d\.csv$/);

  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(page.getByText(/^\d,\d+ rows$/)).toBeVisible();
  // Only the chunks after the first compare with a cursor.
  await device.stallQueries(/\) > \(\?/);
  await pressButton(page, 'Export CSV');
  await page.getByText('500 rows written').scrollIntoViewIfNeeded();
  await device.capture('export-progress');
  await device.failQueries(/\) > \(\?/);
  await expect(page.getByText(/couldn’t be exported/)).toBeVisible();
  await device.capture('export-failed');
  await device.restoreQueries();

  await chooseDataSet(page, 'Items');
  await expect(page.getByText(/couldn’t be exported/)).toBeHidden();
  await device.capture('export-items');
});

test('empty shop', async ({ apiUrl, openDevice }) => {
  const device = await openDevice('emptyShop');
  const { page } = device;
  await device.stallQueries(/from "refunds"/);
  await device.navigate('/statistics');
  await expect(page.getByLabel('Loading').filter({ visible: true })).toBeVisible();
  await device.capture('loading');
  await device.failQueries(/monthly_line_totals/);
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await device.capture('load-error');
  await device.restoreQueries();
  await pressButton(page, 'Try again');
  await expect(page.getByText('No sales in this period')).toBeVisible();
  await device.capture('empty');

  await addStaleDevice(page, apiUrl);
  await device.navigate('/export');
  await pressButton(page, 'Previous period');
  await page.getByText(/^1 device hasn’t synced/).scrollIntoViewIfNeeded();
  await device.capture('export-stale-device');

  await device.setOffline(true);
  await expect(page.getByText('Other devices couldn’t be checked')).toBeVisible();
  await device.capture('export-empty-offline');
  await pressButton(page, /^Data/);
  await expect(page.getByRole('radio', { name: 'Payouts' }).first()).toBeVisible();
  await device.capture('export-data-sets');
});
