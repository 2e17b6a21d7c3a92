import { expect } from '@playwright/test';
import type { Href } from 'expo-router';

import type { Device } from './Device';

const READ_PATTERN = /^\s*(select|with)\b/i;

/** Opens `href`, whose data must not be cached yet, and captures `NAME-error` and `NAME-loading`. */
export async function captureQueryStates(device: Device, name: string, href: Href): Promise<void> {
  const retryButton = device.page.getByRole('button', { name: 'Try again' });
  await device.failQueries(READ_PATTERN);
  await device.navigate(href);
  await expect(retryButton).toBeVisible();
  await device.capture(`${name}-error`);

  await device.stallQueries(READ_PATTERN);
  await retryButton.click();
  await expect(device.page.getByRole('progressbar')).toBeVisible();
  await device.capture(`${name}-loading`);
  await device.restoreQueries();
  await expect(device.page.getByRole('progressbar')).toBeHidden();
}
