import { expect, test } from '../support/fixtures';
import { LONG_TITLE } from '../support/longTitle';
import { createStockedShop, sellItem } from '../support/salesSteps';
import { pressFirstButton, waitForText } from '../support/screenSteps';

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
    await pressFirstButton(page, 'Previous period');
    await expect(page.getByText(/the \w+ before$/)).toBeVisible();
    await device.capture(kind.toLowerCase());
  }

  await page.getByRole('radio', { name: 'Month' }).click();
  await expect(page.getByText(/the month before/)).toBeVisible();
  await page.getByRole('slider').click();
  await expect(page.getByText(/Before: /)).toBeVisible();
  await device.capture('month-point');

  await device.capture('earnings-and-methods', {
    scrollTo: page.getByRole('heading', { name: 'What the shop keeps' }),
  });
  await pressFirstButton(page, 'Top brands');
  await device.capture('brands-and-stock', {
    scrollTo: page.getByRole('heading', { name: 'Today’s stock by age' }),
  });

  for (const [name, buttonName, text] of [
    ['kept-lines', /^Shop keeps/, /^of €/],
    ['card-sales', /^Card, /, / · Card · /],
    ['old-stock', /^61–90 days/, /days in stock/],
  ] as const) {
    await pressFirstButton(page, buttonName);
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await device.capture(name);
    await pressFirstButton(page, 'Back to Statistics');
  }

  await page.getByRole('radio', { name: 'Custom' }).click();
  await pressFirstButton(page, 'Location');
  await page.getByRole('dialog').getByRole('radio').last().click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await device.capture('custom-at-location');

  await pressFirstButton(page, /, €/);
  await expect(page.getByRole('button', { name: 'Back to Statistics' })).toBeVisible();
  await expect(
    page
      .getByText(/ · \d+:\d\d/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await device.capture('category-lines');
});

test('empty shop', async ({ openDevice }) => {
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
  await pressFirstButton(page, 'Try again');
  await expect(page.getByText('No sales in this period')).toBeVisible();
  await device.capture('empty');

  await device.navigate('/statistics/sales');
  await waitForText(page, /choose another period or location/);
  await device.capture('sales-empty');
  await device.navigate('/statistics/stock');
  await waitForText(page, 'No items of this age');
  await device.capture('stock-empty');
});

test('largest amount and longest title', async ({ apiUrl, openDevice }) => {
  const item = { title: LONG_TITLE, priceCents: 9_999_999, isConsigned: true };
  const device = await openDevice(await createStockedShop(apiUrl, [item, item]));
  const { page } = device;
  await sellItem(device, 'VIN-A0001', 'Other');
  await device.navigate('/statistics');
  await pressFirstButton(page, 'Top items');
  await page.getByRole('radio', { name: 'Month' }).scrollIntoViewIfNeeded();
  await device.capture('large');
  await device.capture('large-breakdowns', {
    scrollTo: page.getByRole('heading', { name: 'Top items' }),
  });
  await pressFirstButton(page, /^Shop keeps/);
  await waitForText(page, /^of €/);
  await device.capture('large-kept-lines');
});
