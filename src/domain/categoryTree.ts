import { compareNames } from './names';

interface CategoryRow {
  id: string;
  name: string;
  parentId: string | null;
}

export interface CategoryNode extends CategoryRow {
  /** 0 at the top level. */
  depth: number;
  /** The names from the top level down: `Clothing › Coats`. */
  path: string;
}

function groupByParent<Row extends CategoryRow>(rows: readonly Row[]): Map<string | null, Row[]> {
  const ids = new Set(rows.map(({ id }) => id));
  const childrenByParentId = new Map<string | null, Row[]>();
  for (const row of rows) {
    const parentId = row.parentId !== null && ids.has(row.parentId) ? row.parentId : null;
    const children = childrenByParentId.get(parentId) ?? [];
    children.push(row);
    childrenByParentId.set(parentId, children);
  }
  return childrenByParentId;
}

/** Returns each category followed by its descendants, with siblings in name order. */
export function flattenCategoryTree(categories: readonly CategoryRow[]): CategoryNode[] {
  const sortedCategories = [...categories].sort(compareNames);
  const childrenByParentId = groupByParent(sortedCategories);
  const nodes = new Map<string, CategoryNode>();

  function visit({ id, name, parentId }: CategoryRow, parent?: CategoryNode): void {
    if (nodes.has(id)) return;
    const path = parent ? `${parent.path} › ${name}` : name;
    const node = { id, name, parentId, path, depth: parent ? parent.depth + 1 : 0 };
    nodes.set(id, node);
    for (const child of childrenByParentId.get(id) ?? []) visit(child, node);
  }

  // Concurrent moves can form a cycle until the next sync; its members have no top-level ancestor.
  for (const root of [...(childrenByParentId.get(null) ?? []), ...sortedCategories]) visit(root);
  return [...nodes.values()];
}

/** Returns `rootId` and the ids of all categories below it. */
export function listSubtreeIds(categories: readonly CategoryRow[], rootId: string): string[] {
  const childrenByParentId = groupByParent(categories);
  const ids = new Set([rootId]);
  for (const id of ids) for (const child of childrenByParentId.get(id) ?? []) ids.add(child.id);
  return [...ids];
}

/** Adds the counts of all descendants to each category's. `nodes` must be in tree order. */
export function sumSubtreeCounts(
  nodes: readonly CategoryNode[],
  countsById: Record<string, number>,
): Record<string, number> {
  const totals = { ...countsById };
  for (const { id, parentId, depth } of [...nodes].reverse()) {
    if (depth > 0 && parentId) totals[parentId] = (totals[parentId] ?? 0) + (totals[id] ?? 0);
  }
  return totals;
}
