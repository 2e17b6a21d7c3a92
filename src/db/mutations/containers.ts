import { and, eq, isNull } from 'drizzle-orm';

import { pickChangedFields } from '@/domain/changedFields';
import { formatContainerCode } from '@/domain/numbers';

import { RowNotFoundError } from '../errors';
import type { Db } from '../localDatabase';
import { isActiveItem } from '../queries/catalog';
import { containers, items, locations, type Container } from '../schema';
import {
  assertLocationTakesItems,
  assertNoActiveItems,
  assertRowsExist,
  assertUniqueName,
  validateName,
} from './catalogRules';
import type { MutationContext } from './context';

export type ContainerFields = Pick<Container, 'name' | 'locationId'>;

const isNotDeleted = isNull(containers.deletedAt);

async function assertValidContainer(db: Db, row: ContainerFields & { id: string }): Promise<void> {
  await assertRowsExist(db, locations, [row.locationId]);
  const isSibling = and(eq(containers.locationId, row.locationId), isNotDeleted);
  assertUniqueName(row, await db.select().from(containers).where(isSibling));
}

async function allocateContainerCode(context: MutationContext): Promise<string> {
  const sequence = await context.incrementCounter('container');
  const code = formatContainerCode(context.shop.skuPrefix, context.registerCode, sequence);
  const isTaken = (await context.db.$count(containers, eq(containers.code, code))) > 0;
  return isTaken ? allocateContainerCode(context) : code;
}

/** Resolves to the container's id. */
export async function createContainer(
  context: MutationContext,
  { id = context.createId(), name, locationId }: ContainerFields & { id?: string },
): Promise<string> {
  context.assertAllowed('manageContainers');
  const row = { id, name: validateName(name), locationId };
  await assertValidContainer(context.db, row);
  await context.createRow('container', { ...row, code: await allocateContainerCode(context) });
  return id;
}

/** A container takes its items with it to another location. */
export async function updateContainer(
  context: MutationContext,
  { id, fields }: { id: string; fields: Partial<ContainerFields> },
): Promise<void> {
  const { db } = context;
  context.assertAllowed('manageContainers');
  const container = await db
    .select()
    .from(containers)
    .where(and(eq(containers.id, id), isNotDeleted))
    .get();
  if (!container) throw new RowNotFoundError('containers', id);
  const name = validateName(fields.name ?? container.name);
  const edits = pickChangedFields(container, { ...fields, name });
  await assertValidContainer(db, { ...container, ...edits });

  const { locationId } = edits;
  if (locationId === undefined) return context.updateRow('container', id, edits);
  assertLocationTakesItems(context, locationId);
  const movedItems = await db
    .update(items)
    .set({ locationId })
    .where(and(eq(items.containerId, id), isActiveItem))
    .returning({ id: items.id });
  await context.updateRow('container', id, edits, { items: movedItems.map((item) => item.id) });
}

export async function deleteContainer(context: MutationContext, id: string): Promise<void> {
  context.assertAllowed('manageContainers');
  await assertNoActiveItems(context.db, 'containerId', [id]);
  await context.deleteRow('container', id);
}
