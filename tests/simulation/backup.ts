import { MILLISECONDS_PER_DAY } from '@/domain/period';

import type { Simulation } from './Simulation';

// All seeds share one database, so this copies and restores only one shop's rows.

/** Devices keep 7 days of changes, measured by a clock whose error can change by 2 days. */
const MAX_BACKUP_AGE_MS = 4 * MILLISECONDS_PER_DAY;

export interface Backup {
  timeMs: number;
  jsonByTableName: Record<string, string>;
}

let shopTableNames: string[] | undefined;

async function listShopTableNames({ postgres }: Simulation): Promise<string[]> {
  shopTableNames ??= (
    await postgres.query<{ name: string }>(`select table_name as name
      from information_schema.columns where table_schema = 'public' and column_name = 'shop_id'`)
  ).rows.map(({ name }) => name);
  return shopTableNames;
}

export async function backUpShop(simulation: Simulation): Promise<void> {
  const { postgres, shopId } = simulation;
  const selections = ['shops', ...(await listShopTableNames(simulation))].map(
    (name) => `(select coalesce(json_agg(${name}), '[]')::text from ${name}
      where ${name === 'shops' ? 'id' : 'shop_id'} = $1) as ${name}`,
  );
  const { rows } = await postgres.query<Backup['jsonByTableName']>({
    name: 'back_up_shop',
    text: `select ${selections.join()}`,
    values: [shopId],
  });
  simulation.backup = { timeMs: simulation.now.getTime(), jsonByTableName: rows[0]! };
}

/** Returns the shop to its backup under a new epoch, unless the backup is too old to recover from. */
export async function restoreShop({ postgres, shopId, backup, now }: Simulation): Promise<void> {
  if (!backup || now.getTime() - backup.timeMs > MAX_BACKUP_AGE_MS) return;
  const id = postgres.escapeLiteral(shopId);
  const insertions = Object.entries(backup.jsonByTableName).map(
    ([name, json]) => `insert into ${name}
      select * from json_populate_recordset(null::${name}, ${postgres.escapeLiteral(json)});`,
  );
  await postgres.query(`delete from shops where id = ${id};
    ${insertions.join('\n')}
    update shops set sync_epoch = gen_random_uuid() where id = ${id}`);
}
