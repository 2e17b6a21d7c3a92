import { eq } from 'drizzle-orm';

import { insertRows } from '@/db/bulk';
import type { MutationContext } from '@/db/mutations/context';
import { items, saleLines, sales, type Item } from '@/db/schema';
import type { SyncedRows } from '@/db/syncedTables';
import { formatSaleNumber, formatSku } from '@/domain/numbers';

import { MemoryServer } from '../../dev/memory-server/MemoryServer';
import { buildItem, buildSale, buildSaleLine, buildShopRows } from '../helpers/builders';
import { onTestFinished } from '../helpers/cleanup';
import { TestDevice } from '../helpers/TestDevice';

// Minimal mutations, so that tests of the engine do not depend on the rules of any feature.

export const CREDENTIALS = { email: 'olivia@example.com', password: 'correct horse battery' };

type ItemInStock = Item & { status: 'in_stock' };

async function buildNextItem(context: MutationContext, title: string): Promise<ItemInStock> {
  const sku = formatSku('VIN', context.registerCode, await context.incrementCounter('sku'));
  const locationId = await context.getLocationId();
  return { ...buildItem({ title, sku, locationId }), status: 'in_stock' };
}

export async function addItem(context: MutationContext, title: string): Promise<string> {
  const item = await buildNextItem(context, title);
  await context.createRow('item', item);
  return item.id;
}

export async function importItems(context: MutationContext, itemCount: number): Promise<string[]> {
  const locationId = await context.getLocationId();
  const rows = Array.from({ length: itemCount }, (): ItemInStock => ({
    ...buildItem({ locationId }),
    status: 'in_stock',
  }));
  await insertRows(context.db, items, rows);
  await context.queueChanges(
    rows.map((row) => ({ entity: 'item', entityId: row.id, op: 'create', payload: row })),
    { isBulk: true },
  );
  return rows.map(({ id }) => id);
}

export function editItem(
  context: MutationContext,
  { id, ...fields }: { id: string; title?: string; priceCents?: number },
): Promise<void> {
  return context.updateRow('item', id, fields);
}

export async function sellItem(context: MutationContext, itemId: string): Promise<string> {
  const { db, businessDate, deviceId } = context;
  const shared = { businessDate, locationId: await context.getLocationId() };
  const number = formatSaleNumber(context.registerCode, await context.incrementCounter('sale'));
  const sale = buildSale({ ...shared, number, deviceId, createdAt: context.now });
  const line = buildSaleLine({ ...shared, saleId: sale.id, itemId });
  await db.insert(sales).values(sale);
  await db.insert(saleLines).values(line);
  await db.update(items).set({ status: 'sold', soldByLineId: line.id }).where(eq(items.id, itemId));
  await context.queueChange({
    entity: 'sale',
    entityId: sale.id,
    op: 'create',
    payload: { ...sale, lines: [line] },
    relatedRows: { items: [itemId], saleLines: [line.id] },
  });
  return sale.id;
}

export function createDevice(apiUrl: string): TestDevice {
  const device = new TestDevice(apiUrl);
  onTestFinished(() => device.dispose());
  return device;
}

/** Two unsynced devices of the owner of a new shop on the real server. */
export async function createDevicePair(apiUrl: string): Promise<[TestDevice, TestDevice]> {
  const [first, second] = [createDevice(apiUrl), createDevice(apiUrl)];
  await second.logIn(await first.createShop());
  return [first, second];
}

export async function syncInTurn(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}

/** An in-memory server with `rows`, and a device that is signed in but has not synced. */
export async function startUnsyncedShop(
  rows?: SyncedRows,
): Promise<{ server: MemoryServer; device: TestDevice }> {
  const server = await MemoryServer.start(buildShopRows(rows));
  onTestFinished(() => server.stop());
  const device = createDevice(server.apiUrl);
  await device.logIn(CREDENTIALS);
  return { server, device };
}

export async function startShop(rows?: SyncedRows): ReturnType<typeof startUnsyncedShop> {
  const shop = await startUnsyncedShop(rows);
  await shop.device.sync();
  return shop;
}
