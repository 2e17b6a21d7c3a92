import { flattenCategoryTree, listSubtreeIds, sumSubtreeCounts } from './categoryTree';

const CATEGORIES = [
  { id: 'wool', name: 'Wool', parentId: 'coats' },
  { id: 'coats', name: 'Coats', parentId: 'clothing' },
  { id: 'clothing', name: 'Clothing', parentId: null },
  { id: 'books', name: 'books', parentId: null },
];

it('lists each category before its descendants, with siblings by name', () => {
  expect(flattenCategoryTree(CATEGORIES).map(({ path }) => path)).toEqual([
    'books',
    'Clothing',
    'Clothing › Coats',
    'Clothing › Coats › Wool',
  ]);
});

it('orders numbers in names by value', () => {
  const rows = ['Size 10', 'Size 2'].map((name) => ({ id: name, name, parentId: null }));
  expect(flattenCategoryTree(rows).map(({ name }) => name)).toEqual(['Size 2', 'Size 10']);
});

it('puts a category whose parent is missing at the top level', () => {
  expect(flattenCategoryTree([{ id: 'a', name: 'A', parentId: 'gone' }])).toMatchObject([
    { path: 'A', depth: 0 },
  ]);
});

it('lists each member of a cycle once', () => {
  const cycle = [
    { id: 'a', name: 'A', parentId: 'b' },
    { id: 'b', name: 'B', parentId: 'a' },
  ];
  expect(flattenCategoryTree(cycle).map(({ path }) => path)).toEqual(['A', 'A › B']);
});

it('lists a subtree with its root', () => {
  expect(listSubtreeIds(CATEGORIES, 'clothing')).toEqual(['clothing', 'coats', 'wool']);
});

it('adds the counts of descendants to their ancestors', () => {
  const totals = sumSubtreeCounts(flattenCategoryTree(CATEGORIES), { wool: 2, clothing: 1 });
  expect(totals).toEqual({ wool: 2, coats: 2, clothing: 3 });
});
