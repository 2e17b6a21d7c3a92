import { flattenCategoryTree } from '@/domain/categoryTree';

import type { Db } from '../localDatabase';
import { categories } from '../schema';

/** By id. Includes deleted categories, which past sales still name. */
export async function getCategoryPaths(db: Db): Promise<Map<string, string>> {
  const nodes = flattenCategoryTree(await db.select().from(categories));
  return new Map(nodes.map(({ id, path }) => [id, path]));
}
