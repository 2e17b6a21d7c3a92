import path from 'node:path';

import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import { DEMO_LOGINS, seedDemoShop } from '../../dev/demo';
import { createShopAccount, type Login } from '../../tests/helpers/createShopAccount';
import { Device } from './Device';

/** `owner` and `staff` belong to the demo shop, which all tests of a run share. */
type Account = 'owner' | 'staff' | 'emptyShop' | Login;

interface Fixtures {
  apiUrl: string;
  /** Opens a new device, signed in to `account` when one is given. */
  openDevice: (account?: Account) => Promise<Device>;
}

async function resolveLogin(apiUrl: string, account: Account): Promise<Login> {
  if (typeof account === 'object') return account;
  if (account === 'emptyShop') return createShopAccount(apiUrl);
  await seedDemoShop(apiUrl);
  return DEMO_LOGINS[account];
}

export const test = baseTest.extend<Fixtures>({
  apiUrl: process.env.E2E_API_URL,
  baseURL: process.env.E2E_PREVIEW_URL,

  openDevice: async ({ browser, apiUrl }, use, testInfo) => {
    const featureName = path.basename(testInfo.file, '.screenshots.ts');
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await use(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript((url) => (globalThis.relotApiUrl = url), apiUrl);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto('/');
      const device = new Device(page, path.join('screenshots', featureName));
      if (account) await device.signIn(await resolveLogin(apiUrl, account));
      return device;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
