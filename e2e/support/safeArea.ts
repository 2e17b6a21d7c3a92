import type { CDPSession, Page } from '@playwright/test';

/** The status bar and home indicator of a small phone, a phone and a tablet, by viewport width. */
const INSETS_BY_WIDTH: Record<number, { top: number; bottom: number }> = {
  320: { top: 20, bottom: 0 },
  390: { top: 47, bottom: 34 },
  820: { top: 24, bottom: 20 },
};

// An override lasts only while its DevTools session is attached.
const sessions = new WeakMap<Page, CDPSession>();

/** Resizes the page and gives it the safe area of a device of that size. */
export async function emulateScreen(
  page: Page,
  viewport: { width: number; height: number },
): Promise<void> {
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await page.setViewportSize(viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: INSETS_BY_WIDTH[viewport.width] ?? {},
  });
}
