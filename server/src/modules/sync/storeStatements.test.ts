import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import { expect, it } from 'vitest';
import { signUpOwner } from '../../../tests/helpers/accounts.js';
import { buildItem } from '../../../tests/helpers/changes.js';
import { pushChanges } from '../../../tests/helpers/sync.js';
import { setUpTestServer } from '../../../tests/helpers/testServer.js';
import { runClientTransaction } from '../../db/client.js';
import { items } from '../../db/schema/index.js';
import { readRows } from './storeStatements.js';

const server = setUpTestServer();

async function createShopWithItems() {
  const owner = await signUpOwner(server);
  await pushChanges(
    owner,
    Array.from({ length: 500 }, () => buildItem(owner)),
  );
  return owner.shopId;
}

async function countScannedItems(client: pg.ClientBase) {
  const { rows } = await client.query<{ rowCount: number }>(
    `SELECT seq_tup_read + idx_tup_fetch AS "rowCount"
     FROM pg_stat_xact_user_tables WHERE relname = 'items'`,
  );
  return rows[0]!.rowCount;
}

it("looks up an id without a scan in a shop that is newer than the table's statistics", async () => {
  const { db } = server.context;
  await createShopWithItems();
  await db.$client.query('ANALYZE items');
  const shopId = await createShopWithItems();

  const scannedCount = await runClientTransaction(db, 'READ WRITE', async (client) => {
    const previousCount = await countScannedItems(client);
    await readRows(client, shopId, [{ table: items, filter: { id: [randomUUID()] } }]);
    return (await countScannedItems(client)) - previousCount;
  });
  expect(scannedCount).toBe(0);
});
