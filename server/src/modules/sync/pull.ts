import type pg from 'pg';
import type { AppContext } from '../../context.js';
import { runClientTransaction } from '../../db/client.js';
import { ApiError } from '../../errors.js';
import type { Caller } from '../../middleware/authenticate.js';
import { recordSync } from '../devices/lastSync.js';
import { formatCursor, parseCursorVersion } from './cursor.js';
import { PULLED_TABLES, type PulledTable } from './pulledTables.js';
import type { PullQuery, PullResponse } from './schemas/envelopes.js';
import type { Shop } from './shopWrite.js';
import { getColumnName, getTableSql } from './tableSql.js';

const ISO_INSTANT_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

/** Selects the wire fields of shop $1's rows with a version above $2 and at most $3. */
function buildRowsSql({ table, rowSchema }: PulledTable): string {
  const { name, instantFields, shopColumn } = getTableSql(table);
  const selectList = Object.keys(rowSchema.shape).map((field) => {
    // Formatting here is several times faster than parsing to a Date and serializing that.
    const expression = instantFields.includes(field)
      ? `to_char(${getColumnName(field)} AT TIME ZONE 'UTC', ${ISO_INSTANT_FORMAT})`
      : getColumnName(field);
    return `${expression} AS "${field}"`;
  });
  return `SELECT ${selectList.join()} FROM ${name}
    WHERE ${shopColumn} = $1 AND version > $2 AND version <= $3 ORDER BY version`;
}

/** Counts, by table, the first $3 rows of shop $1 with a version above $2. */
function buildPageSql(): string {
  const subqueries = Object.entries(PULLED_TABLES).map(([key, { table }]) => {
    const { name, shopColumn } = getTableSql(table);
    return `(SELECT '${key}' AS key, version FROM ${name}
      WHERE ${shopColumn} = $1 AND version > $2 ORDER BY version LIMIT $3)`;
  });
  return `SELECT key, count(*) AS "rowCount", max(version) AS "endVersion"
    FROM (${subqueries.join(' UNION ALL ')} ORDER BY version LIMIT $3) AS page GROUP BY key`;
}

const PAGE_SQL = buildPageSql();
const TABLE_QUERIES = Object.entries(PULLED_TABLES).map(([key, pulledTable]) => ({
  key,
  ...pulledTable,
  rowsSql: buildRowsSql(pulledTable),
}));

type ShopVersion = Pick<Shop, 'id' | 'syncEpoch' | 'lastVersion'>;

async function readShopVersion(client: pg.ClientBase, shopId: string): Promise<ShopVersion> {
  const { rows } = await client.query<ShopVersion>({
    name: 'read_shop_version',
    text: 'SELECT id, sync_epoch AS "syncEpoch", last_version AS "lastVersion" FROM shops WHERE id = $1',
    values: [shopId],
  });
  if (!rows[0]) throw new ApiError('unauthorized', `shopId ${shopId} does not exist`);
  return rows[0];
}

/** Finds the version at which the page ends, and the keys of the tables that it may draw on. */
async function findPageRange(
  client: pg.ClientBase,
  shop: ShopVersion,
  sinceVersion: number,
  rowLimit: number,
): Promise<{ endVersion: number; keys: string[] }> {
  if (sinceVersion === shop.lastVersion) return { endVersion: sinceVersion, keys: [] };
  const { rows } = await client.query<{ key: string; rowCount: number; endVersion: number }>({
    name: 'find_page_range',
    text: PAGE_SQL,
    values: [shop.id, sinceVersion, rowLimit],
  });
  if (rows.reduce((sum, { rowCount }) => sum + rowCount, 0) < rowLimit) {
    return { endVersion: shop.lastVersion, keys: rows.map(({ key }) => key) };
  }
  // The limit may have cut off rows of the last version, in any table. The page includes them.
  const endVersion = Math.max(...rows.map((row) => row.endVersion));
  return { endVersion, keys: Object.keys(PULLED_TABLES) };
}

async function readPage(
  client: pg.ClientBase,
  { shopId, role }: Caller,
  { since, limit }: PullQuery,
): Promise<Omit<PullResponse, 'serverTime'>> {
  const shop = await readShopVersion(client, shopId);
  const sinceVersion = parseCursorVersion(since, shop);
  const { endVersion, keys } = await findPageRange(client, shop, sinceVersion, limit);

  const rows: PullResponse['rows'] = {};
  for (const { key, rowsSql, isOwnerOnly, staffValues } of TABLE_QUERIES) {
    rows[key] = [];
    if (!keys.includes(key) || (isOwnerOnly && role !== 'owner')) continue;
    const result = await client.query<Record<string, unknown>>({
      name: `pull_${key}`,
      text: rowsSql,
      values: [shopId, sinceVersion, endVersion],
    });
    const isRedacted = staffValues && role !== 'owner';
    rows[key] = isRedacted ? result.rows.map((row) => ({ ...row, ...staffValues })) : result.rows;
  }

  return {
    cursor: formatCursor(shop.syncEpoch, endVersion),
    hasMore: endVersion < shop.lastVersion,
    progressRatio: endVersion / shop.lastVersion,
    role,
    rows,
  };
}

export async function pullRows(
  context: AppContext,
  caller: Caller,
  query: PullQuery,
): Promise<PullResponse> {
  const page = await runClientTransaction(
    context.db,
    'ISOLATION LEVEL REPEATABLE READ READ ONLY',
    (client) => readPage(client, caller, query),
  );
  // Every sync ends with the last page of a pull.
  if (!page.hasMore) await recordSync(context, caller);
  return { ...page, serverTime: context.clock.now().toISOString() };
}
