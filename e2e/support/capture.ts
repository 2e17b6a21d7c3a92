import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { emulateScreen } from './safeArea';

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [DEFAULT_VIEWPORT, { width: 320, height: 568 }, { width: 820, height: 1180 }];
const ALL_VARIANTS = (['light', 'dark'] as const).flatMap((colorScheme) =>
  VIEWPORTS.map((viewport) => ({
    name: `${colorScheme}-${viewport.width}`,
    colorScheme,
    viewport,
  })),
);
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'select-name',
];
// Layout callbacks and list measurement take several frames after a resize.
const LAYOUT_DELAY_MS = 300;

function selectVariants(): typeof ALL_VARIANTS {
  const validNames = ALL_VARIANTS.map((variant) => variant.name);
  const names = process.env.VARIANTS?.split(',') ?? validNames;
  expect(validNames, 'VARIANTS').toEqual(expect.arrayContaining(names));
  return ALL_VARIANTS.filter((variant) => names.includes(variant.name));
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.any[0]?.message ?? ''} ${node.html.slice(0, 300)}`),
  );
}

/** Saves each variant as `<pathPrefix>.<variant>.png`, and runs axe once per color scheme. */
export async function captureVariants(page: Page, pathPrefix: string): Promise<void> {
  const auditedColorSchemes = new Set<string>();
  for (const { name, colorScheme, viewport } of selectVariants()) {
    await page.emulateMedia({ colorScheme });
    await emulateScreen(page, viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `${pathPrefix}.${name}.png`, animations: 'disabled' });
    if (auditedColorSchemes.has(colorScheme)) continue;
    auditedColorSchemes.add(colorScheme);
    expect.soft(await findAccessibilityViolations(page), `${pathPrefix}.${name}`).toEqual([]);
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await emulateScreen(page, DEFAULT_VIEWPORT);
}
