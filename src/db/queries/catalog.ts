import { and, count, eq, isNull, sql } from 'drizzle-orm';

import { flattenCategoryTree, type CategoryNode } from '@/domain/categoryTree';
import { compareNames } from '@/domain/names';

import { inList } from '../bulk';
import type { Db } from '../localDatabase';
import { categories, containers, items, locations, type Container } from '../schema';

const TABLES_BY_FIELD = { categoryId: categories, locationId: locations, containerId: containers };

/** The item fields by which stock is organised. */
export type CatalogField = keyof typeof TABLES_BY_FIELD;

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

/** Resolves to the number of active items for each row that `field` refers to. */
export async function countActiveItemsBy(
  db: Db,
  field: CatalogField,
): Promise<Record<string, number>> {
  const table = TABLES_BY_FIELD[field];
  // A join, because SQLite does not choose the covering index for a plain GROUP BY on items.
  const rows = await db
    .select({ id: table.id, itemCount: count(items[field]) })
    .from(table)
    .leftJoin(items, and(eq(items[field], table.id), isActiveItem))
    .groupBy(table.id);
  return Object.fromEntries(rows.map(({ id, itemCount }) => [id, itemCount]));
}
