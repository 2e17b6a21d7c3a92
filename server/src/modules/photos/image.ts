import sharp from 'sharp';
import { createValidationError } from '../../errors.js';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

const LONG_SIDE_PX: Record<PhotoSize, number> = { full: 1600, thumbnail: 320 };
const MAX_INPUT_PIXEL_COUNT = 50_000_000;
const JPEG_QUALITY = 82;

// sharp also decodes SVG, TIFF and other formats that no phone uploads; those decoders stay off.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

/** Re-encodes as an upright JPEG. sharp writes no metadata, so the EXIF position is dropped. */
export async function encodePhoto(input: Buffer, size: PhotoSize): Promise<Buffer> {
  try {
    return await sharp(input, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true })
      .resize(LONG_SIDE_PX[size], LONG_SIDE_PX[size], { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch {
    const message = `must be a JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXEL_COUNT} pixels`;
    throw createValidationError([{ field: 'file', message }]);
  }
}
