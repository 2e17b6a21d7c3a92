import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';

test('a new shop sells an item offline, and a second device shows the sale', async ({
  openDevice,
}) => {
  const login = { email: `${randomUUID()}@shop.example`, password: randomUUID() };
  const register = await openDevice();
  const { page } = register;
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();

  await pressButton('Create shop');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Maya');
  await page.getByRole('textbox', { name: 'Email' }).fill(login.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(login.password);
  await pressButton('Continue');
  await page.getByRole('textbox', { name: 'Shop name' }).fill('Vintage Nord');
  await page.getByRole('textbox', { name: 'First location' }).fill('High Street');
  await pressButton('Create shop');

  await page.getByRole('button', { name: /^Add your first item/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Pleated midi dress');
  await page.getByRole('textbox', { name: 'Price' }).fill('32.50');
  await pressButton('Save');
  await expect(page.getByRole('button', { name: 'Add to cart' })).toBeVisible();
  const secondDevice = await openDevice(login);
  await secondDevice.page.getByRole('tab', { name: 'Sales' }).click();

  await register.setOffline(true);
  await register.navigate('/');
  await page.getByRole('tab', { name: 'Checkout' }).click();
  await register.scanCode('VIN-A0001');
  await pressButton('Charge €32.50');
  await pressButton('Confirm cash payment');
  await expect(page.getByText('A-000001', { exact: true })).toBeVisible();
  await pressButton('New sale');
  await pressButton('Close Checkout');
  await expect(page.getByText('Offline · 1 unsynced change').last()).toBeVisible();
  const saleRow = secondDevice.page.getByRole('button', { name: /Pleated midi dress.*€32\.50/ });
  await expect(saleRow).toBeHidden();

  await register.setOffline(false);
  await expect(saleRow).toBeVisible();
  await expect(page.getByText(/unsynced/)).toHaveCount(0);
});
