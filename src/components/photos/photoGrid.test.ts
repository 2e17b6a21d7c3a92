import { calculatePhotoGrid, findPhotoIndex, getPhotoOffset } from './photoGrid';

const grid = { columnCount: 4, tileSize: 80 };

it('fills the width with whole tiles', () => {
  expect(calculatePhotoGrid(344)).toEqual(grid);
});

it('wraps the fourth photo to the second row, after the add button', () => {
  expect(getPhotoOffset(grid, 3)).toEqual({ x: 0, y: 88 });
});

it.each([
  ['over a photo', { x: 170, y: 10 }, 1],
  ['over the add button', { x: 0, y: 0 }, 0],
  ['right of the first row', { x: 900, y: 0 }, 2],
  ['past the last photo', { x: 900, y: 900 }, 4],
])('finds the target of a tile dropped %s', (_description, offset, expectedIndex) => {
  expect(findPhotoIndex(grid, offset, 5)).toBe(expectedIndex);
});
