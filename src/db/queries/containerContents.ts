import { and, count, desc, eq, isNull, sql } from 'drizzle-orm';

import type { Db } from '../localDatabase';
import { containers, items, locations, type Container, type Item } from '../schema';
import { sumColumn } from '../sumColumn';
import { isActiveItem } from './catalog';
import { createPage, PAGE_SIZE, type Page } from './page';

export interface ContainerSummary {
  container: Container;
  locationName: string;
  itemCount: number;
  /** The sum of its items' prices. */
  valueCents: number;
}

export type ContainerItemCursor = Pick<Item, 'createdAt' | 'id'>;

export async function getContainerSummary(db: Db, id: string): Promise<ContainerSummary | null> {
  const summary = await db
    .select({
      container: containers,
      locationName: locations.name,
      itemCount: count(items.containerId),
      valueCents: sumColumn(items.priceCents),
    })
    .from(containers)
    .innerJoin(locations, eq(locations.id, containers.locationId))
    .leftJoin(items, and(eq(items.containerId, containers.id), isActiveItem))
    .where(and(eq(containers.id, id), isNull(containers.deletedAt)))
    .groupBy(containers.id)
    .get();
  return summary ?? null;
}

/** The container's active items, newest first. */
export async function listContainerItems(
  db: Db,
  containerId: string,
  cursor: ContainerItemCursor | undefined,
): Promise<Page<Item, ContainerItemCursor>> {
  const isAfterCursor =
    cursor && sql`(${items.createdAt}, ${items.id}) < (${cursor.createdAt}, ${cursor.id})`;
  const rows = await db
    .select()
    .from(items)
    .where(and(eq(items.containerId, containerId), isActiveItem, isAfterCursor))
    .orderBy(desc(items.createdAt), desc(items.id))
    .limit(PAGE_SIZE);
  return createPage(rows, ({ createdAt, id }) => ({ createdAt, id }));
}
