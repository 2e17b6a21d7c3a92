// The baseline of the benchmarks: Express and pg on the server's tables, without authentication,
// validation, idempotency, versioning or compression.

import express from 'express';
import pg from 'pg';
import { POOL_SIZE } from '../src/db/client.js';

const PAGE_ROW_COUNT = 2000;

type Fields = Record<string, unknown>;

interface SaleChange {
  entityId: string;
  payload: Fields & { lines: Fields[] };
}

const pool = new pg.Pool({ connectionString: process.env.DATABASE_URL, max: POOL_SIZE });

async function insertSale(
  client: pg.ClientBase,
  shopId: string,
  { entityId, payload: sale }: SaleChange,
): Promise<void> {
  const { locationId, businessDate } = sale;
  await client.query(
    `INSERT INTO sales (shop_id, id, version, location_id, member_id, device_id, number, method,
       total_cents, discount_cents, cash_cents, card_cents, other_cents, business_date, created_at)
     VALUES ($1, $2, 1, $3, $1, $1, $4, 'cash', $5, 0, $5, 0, 0, $6, now())`,
    [shopId, entityId, locationId, sale.number, sale.totalCents, businessDate],
  );
  await client.query(
    `WITH lines AS (
       INSERT INTO sale_lines (shop_id, id, version, sale_id, line_index, business_date,
         location_id, item_id, title_snapshot, price_cents, discount_cents, consignor_share_cents)
       SELECT $1, id, 1, $2, 0, $3, $4, "itemId", "titleSnapshot", "priceCents", 0, 0
       FROM json_to_recordset($5)
         AS line (id uuid, "itemId" uuid, "titleSnapshot" text, "priceCents" bigint)
       RETURNING id, item_id
     )
     UPDATE items SET status = 'sold', sold_by_line_id = lines.id, version = version + 1
     FROM lines WHERE items.shop_id = $1 AND items.id = lines.item_id AND items.id = ANY($6)`,
    [
      shopId,
      entityId,
      businessDate,
      locationId,
      JSON.stringify(sale.lines),
      sale.lines.map((line) => line.itemId),
    ],
  );
}

const app = express().set('etag', false);

app.get('/health', (_request, response) => {
  response.end();
});

app.post('/shops/:shopId/sales', express.json(), async (request, response) => {
  const { changes } = request.body as { changes: SaleChange[] };
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    for (const change of changes) await insertSale(client, request.params.shopId, change);
    await client.query('COMMIT');
    client.release();
  } catch (error) {
    client.release(true);
    throw error;
  }
  response.json({ results: changes.map(() => ({ outcome: 'accepted' })) });
});

app.get('/shops/:shopId/:table/:sinceVersion', async (request, response) => {
  const { shopId, table, sinceVersion } = request.params;
  const { rows } = await pool.query(
    `SELECT * FROM ${pg.escapeIdentifier(table)} WHERE shop_id = $1 AND version > $2
     ORDER BY version LIMIT ${PAGE_ROW_COUNT}`,
    [shopId, sinceVersion],
  );
  response.json(rows);
});

app.listen(Number(process.env.PORT), 'localhost');
