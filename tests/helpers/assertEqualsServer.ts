import assert from 'node:assert/strict';

import { pullPage } from '@/api/endpoints/sync';
import { TABLE_KEYS } from '@/db/syncedTables';

import type { TestDevice } from './TestDevice';

/** A device does not store `shopId`, and writes its own cart's leases without syncing them. */
const IGNORED_FIELDS = ['shopId', 'reservedByDeviceId', 'reservedUntil'];

function indexRows(rows: { id: string }[]): Record<string, unknown> {
  const json = JSON.stringify(Object.fromEntries(rows.map((row) => [row.id, row])), (key, value) =>
    IGNORED_FIELDS.includes(key) ? undefined : (value as unknown),
  );
  return JSON.parse(json) as Record<string, unknown>;
}

/** Compares every synced table with a pull from the start, which must fit one page. */
export async function assertEqualsServer(device: TestDevice): Promise<void> {
  const page = await pullPage(device.session.api, undefined, new AbortController().signal);
  assert.equal(page.hasMore, false);
  for (const tableKey of TABLE_KEYS) {
    const deviceRows = indexRows(await device.listRows(tableKey));
    const serverRows = indexRows(page.rows[tableKey] ?? []);
    for (const id of Object.keys({ ...deviceRows, ...serverRows })) {
      assert.deepEqual({ tableKey, row: deviceRows[id] }, { tableKey, row: serverRows[id] });
    }
  }
}
