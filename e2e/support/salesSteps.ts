import { expect, type Page } from '@playwright/test';

import { createConsignor } from '@/db/mutations/consignors';
import { createItem } from '@/db/mutations/items';

import type { Login } from '../../tests/helpers/createShopAccount';
import { TestDevice } from '../../tests/helpers/TestDevice';
import type { Device } from './Device';

interface StockItem {
  title: string;
  priceCents: number;
  /** Consigned by Anna Weber at 40%. */
  isConsigned?: boolean;
}

/** Creates a shop with `stock`, whose SKUs count from `VIN-A0001`. */
export async function createStockedShop(apiUrl: string, stock: StockItem[]): Promise<Login> {
  const device = new TestDevice(apiUrl);
  try {
    const login = await device.createShop();
    const consignorId = await device.mutate(createConsignor, { name: 'Anna Weber' });
    for (const { isConsigned, ...item } of stock) {
      await device.mutate(
        createItem,
        isConsigned ? { ...item, consignorId, commissionPct: 40 } : item,
      );
    }
    await device.sync();
    return login;
  } finally {
    await device.dispose();
  }
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Presses a sheet's button and waits until the sheet has left. */
export async function submitSheet(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function startCart(device: Device, code: string): Promise<void> {
  await device.navigate('/checkout');
  await device.scanCode(code);
}

/** Charges the open cart and leaves the checkout. `Split` pays 10.00 in cash and the rest by card. */
export async function chargeCart(
  { page }: Device,
  method: 'Cash' | 'Card' | 'Other' | 'Split' = 'Cash',
): Promise<void> {
  await pressButton(page, /^Charge/);
  await page.getByRole('radio', { name: method, exact: true }).click();
  if (method === 'Split') for (const digit of '10') await pressButton(page, digit);
  await pressButton(page, /^Confirm/);
  await pressButton(page, 'New sale');
  await pressButton(page, /^Close Checkout/);
}

export async function sellItem(
  device: Device,
  code: string,
  method?: Parameters<typeof chargeCart>[1],
): Promise<void> {
  await startCart(device, code);
  await chargeCart(device, method);
}

/** Refunds the one-line sale of `title` from the history, and returns there. */
export async function refundSale(device: Device, title: string): Promise<void> {
  const { page } = device;
  await device.navigate('/sales');
  await page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .last()
    .click();
  await pressButton(page, 'Refund');
  await pressButton(page, /^Refund €/);
  await pressButton(page, 'Confirm refund');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
}

export async function openDay(device: Device, openingCash: string): Promise<void> {
  await device.navigate('/register');
  await pressButton(device.page, 'Open the day');
  await fillField(device.page, 'Opening cash', openingCash);
  await submitSheet(device.page, 'Open day');
}
