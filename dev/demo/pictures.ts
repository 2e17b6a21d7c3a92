import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

import { memoize } from '@/domain/memoize';

import type { PhotoPlan } from './generator/photos';
import { getElement } from './generator/SeededRandom';

/** Rendering costs more than the rest of the seeding, so pictures are kept between runs. */
const CACHE_DIRECTORY = join(tmpdir(), `relot-demo-pictures-${userInfo().username}`);
const PICTURE_SIDE_PIXELS = 600;
/** The icons are drawn on a square grid of this size. */
const ICON_GRID_SIZE = 32;
const BACKGROUNDS = ['#F1E3DC', '#E4E4EA', '#DFE8F1', '#E9E7DA', '#EFE7D8', '#DCEBE4'];
/** The framing of an item's first, second and later photos. */
const VIEWS = [
  { scale: 0.58, rotationDegrees: 0 },
  { scale: 0.95, rotationDegrees: 0 },
  { scale: 0.6, rotationDegrees: -12 },
  { scale: 1.5, rotationDegrees: 8 },
];

interface Picture {
  icon: string;
  hue: number;
  background: string;
  scale: number;
  rotationDegrees: number;
  sidePixels: number;
}

interface IconSet {
  icons: Record<string, { body: string }>;
}

// The file has 100 MB; importing it would make TypeScript parse it too.
const loadIconSet = memoize(async (): Promise<IconSet> => {
  const path = require.resolve('@iconify-json/fluent-emoji/icons.json');
  return JSON.parse(await readFile(path, 'utf8')) as IconSet;
});

async function renderPicture(picture: Picture): Promise<Buffer> {
  const { icon, hue, background, scale, rotationDegrees, sidePixels } = picture;
  const body = (await loadIconSet()).icons[icon]?.body;
  if (body === undefined) throw new Error(`icon "${icon}" is not in fluent-emoji`);

  const viewSize = ICON_GRID_SIZE / scale;
  const center = ICON_GRID_SIZE / 2;
  const origin = center - viewSize / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePixels}" height="${sidePixels}"
    viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
    <g transform="rotate(${rotationDegrees} ${center} ${center})">${body}</g></svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background })
    .modulate({ hue })
    .jpeg({ quality: 88 })
    .toBuffer();
}

const loadOrRenderPicture = memoize(
  async (icon: string, hue: number, photoIndex: number): Promise<Buffer> => {
    const picture: Picture = {
      ...getElement(VIEWS, photoIndex),
      icon,
      hue,
      background: getElement(BACKGROUNDS, icon.length),
      sidePixels: PICTURE_SIDE_PIXELS,
    };
    const cacheKey = createHash('sha256').update(JSON.stringify(picture)).digest('hex');
    const path = join(CACHE_DIRECTORY, `${cacheKey}.jpg`);
    if (existsSync(path)) return readFile(path);

    const jpeg = await renderPicture(picture);
    // The rename keeps a concurrent run from reading a partial file.
    const temporaryPath = `${path}.${randomUUID()}`;
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(temporaryPath, jpeg);
    await rename(temporaryPath, path);
    return jpeg;
  },
);

/** Resolves to the JPEG for `photo`: its icon on a pastel background. */
export function loadPicture({ icon, hueRotationDegrees, photoIndex }: PhotoPlan): Promise<Buffer> {
  return loadOrRenderPicture(icon, hueRotationDegrees, photoIndex);
}
