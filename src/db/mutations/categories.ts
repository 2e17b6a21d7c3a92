import { eq, and, isNull } from 'drizzle-orm';

import { listSubtreeIds } from '@/domain/categoryTree';
import { pickChangedFields } from '@/domain/changedFields';

import { RowNotFoundError } from '../errors';
import type { Db } from '../localDatabase';
import { listCategories } from '../queries/catalog';
import { categories, type Category } from '../schema';
import {
  assertNoActiveItems,
  assertRowsExist,
  assertUniqueName,
  validateName,
} from './catalogRules';
import type { MutationContext } from './context';

export type CategoryFields = Pick<Category, 'name' | 'parentId'>;

const isNotDeleted = isNull(categories.deletedAt);

async function getCategory(db: Db, id: string): Promise<Category> {
  const category = await db
    .select()
    .from(categories)
    .where(and(eq(categories.id, id), isNotDeleted))
    .get();
  if (!category) throw new RowNotFoundError('categories', id);
  return category;
}

async function assertValidCategory(db: Db, row: CategoryFields & { id: string }): Promise<void> {
  const { id, parentId } = row;
  await assertRowsExist(db, categories, [parentId]);
  const rows = await db.select().from(categories).where(isNotDeleted);
  if (parentId !== null && listSubtreeIds(rows, id).includes(parentId)) {
    throw new Error(`parentId ${parentId} is in the subtree of category ${id}`);
  }
  const siblings = rows.filter((category) => category.parentId === parentId);
  assertUniqueName(row, siblings);
}

/** Resolves to the category's id. */
export async function createCategory(
  context: MutationContext,
  { id = context.createId(), name, parentId }: CategoryFields & { id?: string },
): Promise<string> {
  context.assertAllowed('manageCategories');
  const row = { id, name: validateName(name), parentId };
  await assertValidCategory(context.db, row);
  await context.createRow('category', row);
  return id;
}

export async function updateCategory(
  context: MutationContext,
  { id, fields }: { id: string; fields: Partial<CategoryFields> },
): Promise<void> {
  context.assertAllowed('manageCategories');
  const category = await getCategory(context.db, id);
  const name = validateName(fields.name ?? category.name);
  const edits = pickChangedFields(category, { ...fields, name });
  await assertValidCategory(context.db, { ...category, ...edits });
  await context.updateRow('category', id, edits);
}

/** Blocked while it or a subcategory holds items. Its subcategories move up one level. */
export async function deleteCategory(context: MutationContext, id: string): Promise<void> {
  const { db } = context;
  context.assertAllowed('manageCategories');
  const { parentId } = await getCategory(db, id);
  await assertNoActiveItems(db, 'categoryId', listSubtreeIds(await listCategories(db), id));
  const children = await db
    .update(categories)
    .set({ parentId })
    .where(and(eq(categories.parentId, id), isNotDeleted))
    .returning({ id: categories.id });
  await context.deleteRow('category', id, { categories: children.map((child) => child.id) });
}
