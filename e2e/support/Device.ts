import { expect, type Page } from '@playwright/test';
import type { Href } from 'expo-router';

import type { Login } from '../../tests/helpers/createShopAccount';
import { captureVariants, type CaptureOptions } from './capture';
import { setQueryFault } from './queryFaults';

const FIRST_SYNC_TIMEOUT_MS = 120_000;

/** One phone: a browser context with its own storage and database. */
export class Device {
  constructor(
    readonly page: Page,
    private readonly screenshotDirectory: string,
  ) {}

  /** Signs in through the form, waits for the first sync and accepts the proposed location. */
  async signIn({ email, password }: Login): Promise<void> {
    await this.page.getByRole('textbox', { name: 'Email' }).fill(email);
    await this.page.getByRole('textbox', { name: 'Password' }).fill(password);
    await this.page.getByRole('button', { name: 'Sign in', exact: true }).click();

    const inventoryTab = this.page.getByRole('tab', { name: 'Inventory' });
    const locationPrompt = this.page.getByText('Where are you?');
    await expect(inventoryTab.or(locationPrompt)).toBeVisible({ timeout: FIRST_SYNC_TIMEOUT_MS });
    if (await locationPrompt.isVisible()) {
      await this.page.getByRole('button', { name: 'Continue' }).click();
      await expect(inventoryTab).toBeVisible();
    }
  }

  /** Opens a route without a page load, so it also works offline. */
  async navigate(href: Href): Promise<void> {
    await this.page.evaluate((target) => window.relotRouter.navigate(target), href);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Makes every local SQL statement that matches `pattern` throw, until `restoreQueries`. */
  async failQueries(pattern: RegExp): Promise<void> {
    await setQueryFault(this.page, { kind: 'fail', pattern });
  }

  /** Holds the matching statements, and all that wait behind them, until `restoreQueries`. */
  async stallQueries(pattern: RegExp): Promise<void> {
    await setQueryFault(this.page, { kind: 'stall', pattern });
  }

  async restoreQueries(): Promise<void> {
    await setQueryFault(this.page, null);
  }

  /** Waits for an active camera, then reports `code` to it. */
  async scanCode(code: string): Promise<void> {
    await expect(this.page.getByLabel('Simulated camera')).toBeAttached();
    await this.page.evaluate((data) => window.relot.scanner.scanCode(data), code);
  }

  async capture(name: string, options?: CaptureOptions): Promise<void> {
    await captureVariants(this.page, `${this.screenshotDirectory}/${name}`, options);
  }
}
