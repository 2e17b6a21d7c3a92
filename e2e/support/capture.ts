import { expect, type ElementHandle, type Locator, type Page } from '@playwright/test';

import type { Language } from '@/i18n/languages';

import { findAccessibilityViolations } from './findAccessibilityViolations';
import { findClippedMessages } from './findClippedMessages';
import { emulateScreen } from './safeArea';

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  language: Language;
  textScale: number;
}

export interface CaptureOptions {
  /**
   * The control that produces a toast or a form error. It is clicked again in each variant, because
   * such a message keeps the language that it was created in, and a toast expires.
   */
  trigger?: Locator;
  /** Scrolled to the top in each variant, because resizing the viewport loses the scroll offset. */
  scrollTo?: Locator;
}

const NARROW_VIEWPORT = { width: 320, height: 568 };
const DEFAULT_VARIANT: Variant = {
  name: 'light-390',
  colorScheme: 'light',
  viewport: { width: 390, height: 844 },
  language: 'en',
  textScale: 1,
};
const VIEWPORTS = [DEFAULT_VARIANT.viewport, NARROW_VIEWPORT, { width: 820, height: 1180 }];
const ALL_VARIANTS: Variant[] = [
  ...(['light', 'dark'] as const).flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      ...DEFAULT_VARIANT,
      name: `${colorScheme}-${viewport.width}`,
      colorScheme,
      viewport,
    })),
  ),
  { ...DEFAULT_VARIANT, name: 'large-text', textScale: 1.3 },
  { ...DEFAULT_VARIANT, name: 'de-320', viewport: NARROW_VIEWPORT, language: 'de' },
  { ...DEFAULT_VARIANT, name: 'fr-320', viewport: NARROW_VIEWPORT, language: 'fr' },
];
// The text that a phone scales to at least 130%: all but the hero figure and the tab labels.
const SCALABLE_TEXT_SELECTOR =
  ':is(.font-body, .font-strong, .font-display):not(.text-hero, [role="tab"] *)';
// Layout callbacks and list measurement take several frames after a resize.
const LAYOUT_DELAY_MS = 300;

function selectVariants(): Variant[] {
  const validNames = ALL_VARIANTS.map((variant) => variant.name);
  const names = process.env.VARIANTS?.split(',') ?? validNames;
  expect(validNames, 'VARIANTS').toEqual(expect.arrayContaining(names));
  return ALL_VARIANTS.filter((variant) => names.includes(variant.name));
}

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await emulateScreen(page, variant.viewport);
  await page.evaluate(
    ({ language, textScaleRule }) => {
      window.relotSetLanguage(language);
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(textScaleRule);
      document.adoptedStyleSheets = [styleSheet];
    },
    {
      language: variant.language,
      textScaleRule: `${SCALABLE_TEXT_SELECTOR} { zoom: ${variant.textScale} }`,
    },
  );
}

async function clickTrigger(page: Page, triggerHandle: ElementHandle): Promise<void> {
  await triggerHandle.dispatchEvent('click');
  await expect(page.locator('[role="button"][aria-busy="true"]')).toHaveCount(0);
  await expect(page.getByRole('alert').or(page.getByRole('status')).first()).toBeVisible();
}

/**
 * Saves each variant as `<pathPrefix>.<variant>.png` and checks it for clipped text. Runs axe once
 * per color scheme.
 */
export async function captureVariants(
  page: Page,
  pathPrefix: string,
  { trigger, scrollTo }: CaptureOptions = {},
): Promise<void> {
  // Resolved once, since a locator's accessible name matches only in English.
  const triggerHandle = await trigger?.elementHandle();
  const scrollHandle = await scrollTo?.elementHandle();
  const auditedColorSchemes = new Set<string>();
  for (const variant of selectVariants()) {
    const path = `${pathPrefix}.${variant.name}.png`;
    await applyVariant(page, variant);
    if (triggerHandle) await clickTrigger(page, triggerHandle);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await scrollHandle?.evaluate((element) => element.scrollIntoView());
    await page.screenshot({ path, animations: 'disabled' });
    expect
      .soft(await findClippedMessages(page, variant.language), `clipped text in ${path}`)
      .toEqual([]);
    if (auditedColorSchemes.has(variant.colorScheme)) continue;
    auditedColorSchemes.add(variant.colorScheme);
    expect.soft(await findAccessibilityViolations(page), path).toEqual([]);
  }
  await applyVariant(page, DEFAULT_VARIANT);
  if (triggerHandle) await clickTrigger(page, triggerHandle);
}
