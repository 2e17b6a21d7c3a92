import type { DeviceSettings } from '@/db/schema';
import type { KeyValueStorage } from '@/platform/storage';

interface StoredCursor {
  cursor: string;
  generation: number;
}

/** The key contains the device id, so a new database never inherits a cursor. */
function getCursorKey(deviceId: string): string {
  return `syncCursor.${deviceId}`;
}

/** Returns the last stored cursor, also when a pull from the start has invalidated it. */
export async function readStoredCursor(
  storage: KeyValueStorage,
  deviceId: string,
): Promise<StoredCursor | undefined> {
  const json = await storage.getItem(getCursorKey(deviceId));
  return json === null ? undefined : (JSON.parse(json) as StoredCursor);
}

export async function readCursor(
  storage: KeyValueStorage,
  { deviceId, cursorGeneration }: DeviceSettings,
): Promise<string | undefined> {
  const stored = await readStoredCursor(storage, deviceId);
  return stored?.generation === cursorGeneration ? stored.cursor : undefined;
}

/** Call only after the page has committed. Applying a page twice is harmless. */
export function writeCursor(
  storage: KeyValueStorage,
  { deviceId, cursorGeneration }: DeviceSettings,
  cursor: string,
): Promise<void> {
  const stored: StoredCursor = { cursor, generation: cursorGeneration };
  return storage.setItem(getCursorKey(deviceId), JSON.stringify(stored));
}

export function deleteCursor(storage: KeyValueStorage, deviceId: string): Promise<void> {
  return storage.removeItem(getCursorKey(deviceId));
}
