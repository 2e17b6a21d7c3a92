import { z } from 'zod';
import { ApiError } from '../../errors.js';
import type { Shop } from './shopWrite.js';

export const cursorSchema = z
  .string()
  .regex(/^[0-9a-f-]{36}\.\d{1,15}$/, 'must be the cursor of an earlier pull')
  .meta({ description: 'Opaque. The `cursor` of the last pulled page that the device stored.' });

export function formatCursor(syncEpoch: string, version: number): string {
  return `${syncEpoch}.${version}`;
}

/** Returns the version up to which the device has pulled, or throws a 410 after a restore. */
export function parseCursorVersion(
  cursor: string | null | undefined,
  shop: Pick<Shop, 'syncEpoch' | 'lastVersion'>,
): number {
  if (!cursor) return 0;
  const [syncEpoch, versionText] = cursor.split('.');
  const version = Number(versionText);
  if (syncEpoch !== shop.syncEpoch || version > shop.lastVersion) {
    throw new ApiError(
      'cursor_expired',
      'cursor predates a restore; push again and pull without it',
    );
  }
  return version;
}
