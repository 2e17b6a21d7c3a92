import { and, getTableName, isNull } from 'drizzle-orm';

import { isSameName } from '@/domain/names';
import { canLocationTakeItems } from '@/domain/plan';

import { inList } from '../bulk';
import { DuplicateNameError, RowInUseError } from '../catalogErrors';
import { AccessDeniedError, RowNotFoundError } from '../errors';
import type { Db } from '../localDatabase';
import { countActiveItems, type CatalogField } from '../queries/catalog';
import type { categories, consignors, containers, locations } from '../schema';
import { assertWithinLimit, type MutationContext } from './context';

type ReferencedTable = typeof categories | typeof consignors | typeof containers | typeof locations;

/** Returns the trimmed `name`. Throws when it is blank or too long. */
export function validateName(name: string): string {
  const trimmedName = name.trim();
  if (trimmedName === '') throw new Error('name must not be blank');
  assertWithinLimit('maxNameLength', trimmedName.length);
  return trimmedName;
}

export function assertUniqueName(
  row: { id: string; name: string },
  siblings: readonly { id: string; name: string }[],
): void {
  if (siblings.some(({ id, name }) => id !== row.id && isSameName(name, row.name))) {
    throw new DuplicateNameError(row.name);
  }
}

/** Throws RowNotFoundError for an id that is unknown or deleted. Skips null and undefined. */
export async function assertRowsExist(
  db: Db,
  table: ReferencedTable,
  ids: readonly (string | null | undefined)[],
): Promise<void> {
  const missingIds = new Set(ids.filter((id) => typeof id === 'string'));
  if (missingIds.size === 0) return;
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(and(inList(table.id, [...missingIds]), isNull(table.deletedAt)));
  for (const { id } of rows) missingIds.delete(id);
  const [missingId] = missingIds;
  if (missingId !== undefined) throw new RowNotFoundError(getTableName(table), missingId);
}

export async function assertNoActiveItems(
  db: Db,
  field: CatalogField,
  ids: string[],
): Promise<void> {
  const itemCount = await countActiveItems(db, field, ids);
  if (itemCount > 0) throw new RowInUseError(ids, itemCount);
}

export function assertLocationTakesItems({ shop }: MutationContext, locationId: string): void {
  if (!canLocationTakeItems(shop, locationId))
    throw new AccessDeniedError('editItem', 'plan_limit');
}
