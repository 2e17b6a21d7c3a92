const MAX_TILE_SIZE = 96;
const GAP = 8;

export interface PhotoGrid {
  columnCount: number;
  tileSize: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Fills `width` with square tiles. The first cell holds the add button. */
export function calculatePhotoGrid(width: number): PhotoGrid {
  const columnCount = Math.max(1, Math.ceil((width + GAP) / (MAX_TILE_SIZE + GAP)));
  return { columnCount, tileSize: (width + GAP) / columnCount - GAP };
}

export function getPhotoOffset({ columnCount, tileSize }: PhotoGrid, photoIndex: number): Point {
  const cellIndex = photoIndex + 1;
  return {
    x: (cellIndex % columnCount) * (tileSize + GAP),
    y: Math.floor(cellIndex / columnCount) * (tileSize + GAP),
  };
}

/** Returns the index of the photo cell that is nearest to a tile at `offset`. */
export function findPhotoIndex(grid: PhotoGrid, offset: Point, photoCount: number): number {
  'worklet';
  const step = grid.tileSize + GAP;
  const lastRow = Math.floor(photoCount / grid.columnCount);
  const column = Math.min(grid.columnCount - 1, Math.max(0, Math.round(offset.x / step)));
  const row = Math.min(lastRow, Math.max(0, Math.round(offset.y / step)));
  return Math.min(photoCount - 1, Math.max(0, row * grid.columnCount + column - 1));
}
