import { normalizeBarcode } from './barcode';

/** A code counts again once the camera has not reported it for this long. */
const REPEAT_TIMEOUT_MS = 1_500;

/** Returns the trimmed code of a camera event, or null when the event is empty or a repetition. */
export type ScanFilter = (data: string, timeMs: number) => string | null;

export function createScanFilter(): ScanFilter {
  // Per code, because two codes in view are reported alternately.
  const lastSeenTimesMs = new Map<string, number>();
  return (data, timeMs) => {
    const key = normalizeBarcode(data);
    if (key === '') return null;
    const lastSeenMs = lastSeenTimesMs.get(key) ?? -Infinity;
    lastSeenTimesMs.set(key, timeMs);
    return Math.abs(timeMs - lastSeenMs) < REPEAT_TIMEOUT_MS ? null : data.trim();
  };
}
