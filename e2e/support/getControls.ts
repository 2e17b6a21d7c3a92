import type { Locator, Page } from '@playwright/test';

import type { Device } from './Device';
import { waitForText } from './screenSteps';

interface Controls {
  page: Page;
  /** Presses the first visible button named `name`. */
  press: (name: string | RegExp) => Promise<void>;
  choose: (name: string) => Promise<void>;
  fill: (name: string, text: string) => Promise<void>;
  waitForText: (text: string | RegExp) => Promise<void>;
  /** Captures the screen once it shows `text`. */
  capture: (name: string, text: string | RegExp) => Promise<void>;
  /** Captures the screen with `text` scrolled to the top. */
  captureFrom: (name: string, text: string | RegExp) => Promise<void>;
  /** Captures the errors that the button `buttonName` causes, in each variant's language. */
  captureErrors: (name: string, buttonName: string, text: string | RegExp) => Promise<void>;
}

/** The common steps of a screenshot test, bound to `device`. */
export function getControls(device: Device): Controls {
  const { page } = device;
  const getButton = (name: string | RegExp): Locator =>
    page.getByRole('button', { name, exact: true }).filter({ visible: true }).first();
  return {
    page,
    press: (name) => getButton(name).click(),
    choose: (name) => page.getByRole('radio', { name }).click(),
    fill: (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text),
    waitForText: (text) => waitForText(page, text),
    async capture(name, text) {
      await waitForText(page, text);
      await device.capture(name);
    },
    captureFrom: (name, text) =>
      device.capture(name, { scrollTo: page.getByText(text).filter({ visible: true }).first() }),
    async captureErrors(name, buttonName, text) {
      const trigger = getButton(buttonName);
      await trigger.click();
      await waitForText(page, text);
      await device.capture(name, { trigger });
    },
  };
}
