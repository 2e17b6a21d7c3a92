import { expect, test } from '@playwright/test';

import { findClippedMessages } from '../support/findClippedMessages';

const ELLIPSIS_STYLE = 'overflow: hidden; white-space: nowrap; text-overflow: ellipsis';

for (const [title, text, style, expectedFaults] of [
  ['a message with an ellipsis', 'Einstellungen', ELLIPSIS_STYLE, ['cut off: Einstellungen']],
  ['a message with a count', '1.200 Artikel', ELLIPSIS_STYLE, ['cut off: 1.200 Artikel']],
  [
    'a broken word',
    'Einstellungen',
    'overflow-wrap: anywhere',
    ['word broken across lines: Einstellungen'],
  ],
  [
    'a message wider than its control',
    'Einstellungen',
    'width: max-content',
    ['outside its control: Einstellungen'],
  ],
  ['nothing for a truncated item title', 'Denim jacket', ELLIPSIS_STYLE, []],
] as const) {
  test(`findClippedMessages reports ${title}`, async ({ page }) => {
    await page.setContent(
      `<div role="button" style="width: 40px"><div style="${style}">${text}</div></div>`,
    );

    expect(await findClippedMessages(page, 'de')).toEqual(expectedFaults);
  });
}
