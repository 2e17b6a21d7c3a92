import { and, isNull, ne, sql } from 'drizzle-orm';

import { flattenCategoryTree, type CategoryNode } from '@/domain/categoryTree';
import { compareNames } from '@/domain/names';

import { inList } from '../bulk';
import type { Db } from '../localDatabase';
import { categories, containers, items, type Container } from '../schema';
import { sumColumn } from '../sumColumn';
import { stockCounts } from './stockCounts';

/** The item fields by which stock is organised. */
export type CatalogField = 'categoryId' | 'locationId' | 'containerId';

/** Matches the items that are physically in the shop: drafts, in stock and reserved. */
export const isActiveItem = sql`(${items.status} in ('draft', 'in_stock') and ${items.deletedAt} is null)`;

export async function listCategories(db: Db): Promise<CategoryNode[]> {
  return flattenCategoryTree(
    await db.select().from(categories).where(isNull(categories.deletedAt)),
  );
}

export async function listContainers(db: Db): Promise<Container[]> {
  const rows = await db.select().from(containers).where(isNull(containers.deletedAt));
  return rows.sort(compareNames);
}

export function countActiveItems(db: Db, field: CatalogField, ids: string[]): Promise<number> {
  return db.$count(items, and(inList(items[field], ids), isActiveItem));
}

/** Resolves to the number of active items by their value of `field`. A missing id has none. */
export async function countActiveItemsBy(
  db: Db,
  field: CatalogField,
): Promise<Record<string, number>> {
  const rows = await db
    .select({ id: stockCounts[field], itemCount: sumColumn(stockCounts.itemCount) })
    .from(stockCounts)
    .where(ne(stockCounts[field], ''))
    .groupBy(stockCounts[field]);
  return Object.fromEntries(rows.map(({ id, itemCount }) => [id, itemCount]));
}
