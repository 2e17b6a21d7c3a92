import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { loadPicture } from '../../dev/demo/pictures';

const DRESS_PHOTO = { id: 'photo', itemId: 'item', icon: 'dress', hueRotationDegrees: 0 };

/** Picks three portrait photos of a dress in the open item editor. */
export async function pickPhotos(page: Page): Promise<void> {
  const files = await Promise.all(
    [0, 1, 2].map(async (photoIndex) => ({
      name: `${photoIndex}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await sharp(await loadPicture({ ...DRESS_PHOTO, photoIndex }))
        .resize(1500, 2000)
        .toBuffer(),
    })),
  );
  await page.getByRole('button', { name: /^Add photos/ }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(files);
  await expect(page.getByRole('button', { name: 'Photo 3 of 3' })).toBeVisible();
}
