import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import jsQR from 'jsqr';

const DOTS_PER_INCH = 254;
const PIXELS_PER_MILLIMETRE = DOTS_PER_INCH / 25.4;
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

interface RasterPage {
  widthMm: number;
  heightMm: number;
  widthPixels: number;
  /** One byte per pixel. */
  luminances: Buffer;
}

interface Area {
  leftMm: number;
  topMm: number;
  widthMm: number;
  heightMm: number;
}

interface DecodedQrCode {
  text: string;
  /** Relative to the top left corner of the area. */
  centerXMm: number;
  centerYMm: number;
}

export async function rasterizePdf(pdf: Buffer): Promise<RasterPage[]> {
  const execution = promisify(execFile)('pdftoppm', ['-gray', '-r', String(DOTS_PER_INCH), '-'], {
    encoding: 'buffer',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  execution.child.stdin?.end(pdf);

  // The output is one binary PGM image per page.
  const pages: RasterPage[] = [];
  let { stdout: output } = await execution;
  while (output.length > 0) {
    const [header, width, height] = /^P5\n(\d+) (\d+)\n255\n/.exec(
      output.toString('latin1', 0, 32),
    )!;
    const pageEnd = header.length + Number(width) * Number(height);
    pages.push({
      widthMm: Number(width) / PIXELS_PER_MILLIMETRE,
      heightMm: Number(height) / PIXELS_PER_MILLIMETRE,
      widthPixels: Number(width),
      luminances: output.subarray(header.length, pageEnd),
    });
    output = output.subarray(pageEnd);
  }
  return pages;
}

/** Returns the QR code inside `area`, or null when it holds none. */
export function decodeQrCode(page: RasterPage, area: Area): DecodedQrCode | null {
  const convertToPixels = (lengthMm: number): number =>
    Math.round(lengthMm * PIXELS_PER_MILLIMETRE);
  const width = convertToPixels(area.widthMm);
  const height = convertToPixels(area.heightMm);
  const firstIndex = convertToPixels(area.topMm) * page.widthPixels + convertToPixels(area.leftMm);
  const pixels = new Uint32Array(width * height).map((_, index) => {
    const sourceIndex = firstIndex + Math.floor(index / width) * page.widthPixels + (index % width);
    return (page.luminances[sourceIndex] ?? 255) * 0x01010101;
  });

  const code = jsQR(new Uint8ClampedArray(pixels.buffer), width, height, {
    inversionAttempts: 'dontInvert',
  });
  if (!code) return null;
  const { topRightCorner, bottomLeftCorner } = code.location;
  return {
    text: code.data,
    centerXMm: (topRightCorner.x + bottomLeftCorner.x) / 2 / PIXELS_PER_MILLIMETRE,
    centerYMm: (topRightCorner.y + bottomLeftCorner.y) / 2 / PIXELS_PER_MILLIMETRE,
  };
}
