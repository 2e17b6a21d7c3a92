import { and, desc, eq, inArray, isNull, type SQL } from 'drizzle-orm';

import { normalizeBarcode } from '@/domain/barcode';

import type { Db } from '../localDatabase';
import { containers, items, type Container, type Item } from '../schema';

export type CodeMatch =
  | { kind: 'item'; item: Item }
  | { kind: 'container'; container: Container }
  | { kind: 'unknown'; barcode: string };

function findItem(db: Db, condition: SQL): Promise<Item | undefined> {
  return db
    .select()
    .from(items)
    .where(and(condition, isNull(items.deletedAt)))
    .orderBy(desc(eq(items.status, 'in_stock')), desc(items.createdAt))
    .get();
}

/** Looks a scanned or typed code up as a SKU, then as a barcode, then as a container's code. */
export async function lookUpCode(db: Db, code: string): Promise<CodeMatch> {
  const barcode = normalizeBarcode(code);
  // An imported SKU keeps its own letter case and padding.
  const spellings = [code.trim(), code.trim().toUpperCase(), barcode];
  const item =
    (await findItem(db, inArray(items.sku, spellings))) ??
    (await findItem(db, eq(items.barcode, barcode)));
  if (item) return { kind: 'item', item };

  const container = await db
    .select()
    .from(containers)
    .where(and(inArray(containers.code, spellings), isNull(containers.deletedAt)))
    .get();
  return container ? { kind: 'container', container } : { kind: 'unknown', barcode };
}
