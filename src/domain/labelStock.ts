/** Lengths are in millimetres. Rows have no gap between them, and a roll is a 1 × 1 sheet. */
export interface LabelStock {
  name: string;
  medium: 'a4' | 'letter' | 'roll';
  pageWidthMm: number;
  pageHeightMm: number;
  widthMm: number;
  heightMm: number;
  columnCount: number;
  rowCount: number;
  leftMm: number;
  topMm: number;
  columnPitchMm: number;
}

/** Corrects a printer's misalignment. Positive values move the print right and down. */
export interface LabelOffset {
  xMm: number;
  yMm: number;
}

export interface LabelLayout {
  stock: LabelStock;
  /** The first unused label of the first sheet, counted from 0 along the rows. */
  startIndex: number;
  offset: LabelOffset;
}

export interface PlacedLabel<Label> {
  label: Label;
  leftMm: number;
  topMm: number;
}

export const NO_OFFSET: LabelOffset = { xMm: 0, yMm: 0 };

const A4 = { medium: 'a4', pageWidthMm: 210, pageHeightMm: 297 } as const;
const LETTER = { medium: 'letter', pageWidthMm: 215.9, pageHeightMm: 279.4 } as const;

function defineRoll(name: string, widthMm: number, heightMm: number): LabelStock {
  return {
    name,
    medium: 'roll',
    pageWidthMm: widthMm,
    pageHeightMm: heightMm,
    widthMm,
    heightMm,
    columnCount: 1,
    rowCount: 1,
    leftMm: 0,
    topMm: 0,
    columnPitchMm: widthMm,
  };
}

export const LABEL_STOCKS = {
  averyL7160: {
    ...A4,
    name: 'Avery L7160',
    widthMm: 63.5,
    heightMm: 38.1,
    columnCount: 3,
    rowCount: 7,
    leftMm: 7.2,
    topMm: 15.15,
    columnPitchMm: 66.04,
  },
  averyL7651: {
    ...A4,
    name: 'Avery L7651',
    widthMm: 38.1,
    heightMm: 21.2,
    columnCount: 5,
    rowCount: 13,
    leftMm: 4.7,
    topMm: 10.7,
    columnPitchMm: 40.6,
  },
  avery5160: {
    ...LETTER,
    name: 'Avery 5160',
    widthMm: 66.675,
    heightMm: 25.4,
    columnCount: 3,
    rowCount: 10,
    leftMm: 4.7625,
    topMm: 12.7,
    columnPitchMm: 69.85,
  },
  dymo11354: defineRoll('Dymo 11354', 57, 32),
  brotherDk11209: defineRoll('Brother DK-11209', 62, 29),
} satisfies Record<string, LabelStock>;

export type LabelStockId = keyof typeof LABEL_STOCKS;

export const LABEL_STOCK_IDS = Object.keys(LABEL_STOCKS) as LabelStockId[];

export function countLabelsPerPage({ columnCount, rowCount }: LabelStock): number {
  return columnCount * rowCount;
}

/** Returns the pages that `labels` fill, each with the positions of its labels. */
export function placeLabels<Label>(
  labels: readonly Label[],
  { stock, startIndex, offset }: LabelLayout,
): PlacedLabel<Label>[][] {
  const labelsPerPage = countLabelsPerPage(stock);
  const pages: PlacedLabel<Label>[][] = [];
  labels.forEach((label, labelIndex) => {
    const slotIndex = (startIndex + labelIndex) % labelsPerPage;
    if (labelIndex === 0 || slotIndex === 0) pages.push([]);
    pages.at(-1)?.push({
      label,
      leftMm: stock.leftMm + (slotIndex % stock.columnCount) * stock.columnPitchMm + offset.xMm,
      topMm: stock.topMm + Math.floor(slotIndex / stock.columnCount) * stock.heightMm + offset.yMm,
    });
  });
  return pages;
}
