import { LABEL_STOCKS, NO_OFFSET } from '@/domain/labelStock';

import { readPdfPages, renderPdf } from '../../tests/helpers/pdf';
import { decodeQrCode, rasterizePdf } from '../../tests/helpers/qrCodes';
import { renderLabels } from './labels';

const TOLERANCE_MM = 0.5;

// The manufacturers' figures, and where the template puts the centre of the code in a label.
const SHEETS = [
  {
    id: 'averyL7651',
    page: [210, 297],
    size: [38.1, 21.2],
    grid: [5, 13],
    origin: [4.7, 10.7],
    pitch: 40.6,
    codeX: 9.36,
  },
  {
    id: 'averyL7160',
    page: [210, 297],
    size: [63.5, 38.1],
    grid: [3, 7],
    origin: [7.2, 15.15],
    pitch: 66.04,
    codeX: 13.93,
  },
  {
    id: 'avery5160',
    page: [215.9, 279.4],
    size: [66.675, 25.4],
    grid: [3, 10],
    origin: [4.7625, 12.7],
    pitch: 69.85,
    codeX: 12.7,
  },
  {
    id: 'dymo11354',
    page: [57, 32],
    size: [57, 32],
    grid: [1, 1],
    origin: [0, 0],
    pitch: 0,
    codeX: 12.76,
  },
  {
    id: 'brotherDk11209',
    page: [62, 29],
    size: [62, 29],
    grid: [1, 1],
    origin: [0, 0],
    pitch: 0,
    codeX: 13.66,
  },
] as const;

function buildLabels(labelCount: number) {
  return Array.from({ length: labelCount }, (_, index) => ({
    code: `VIN-A${String(index + 1).padStart(4, '0')}`,
    title: index % 2 === 0 ? 'Camel wool coat' : 'A very long title '.repeat(11),
    price: index % 2 === 0 ? '€120.00' : '€999,999.99',
  }));
}

function getLabelArea({ size, grid, origin, pitch }: (typeof SHEETS)[number], slotIndex: number) {
  return {
    leftMm: origin[0] + (slotIndex % grid[0]) * pitch,
    topMm: origin[1] + Math.floor(slotIndex / grid[0]) * size[1],
    widthMm: size[0],
    heightMm: size[1],
  };
}

describe.each(SHEETS)('a full page of $id, and one more label', (sheet) => {
  const labelsPerPage = sheet.grid[0] * sheet.grid[1];
  const labels = buildLabels(labelsPerPage + 1);
  let pages: Awaited<ReturnType<typeof rasterizePdf>>;
  let codes: ReturnType<typeof decodeQrCode>[];

  beforeAll(async () => {
    const layout = { stock: LABEL_STOCKS[sheet.id], startIndex: 0, offset: NO_OFFSET };
    pages = await rasterizePdf(await renderPdf(renderLabels(labels, layout)));
    codes = labels.map((_, index) =>
      decodeQrCode(
        pages[Math.floor(index / labelsPerPage)]!,
        getLabelArea(sheet, index % labelsPerPage),
      ),
    );
  });

  it('prints two pages of the size of the stock', () => {
    expect(pages).toHaveLength(2);
    expect(Math.abs(pages[0]!.widthMm - sheet.page[0])).toBeLessThan(TOLERANCE_MM);
    expect(Math.abs(pages[0]!.heightMm - sheet.page[1])).toBeLessThan(TOLERANCE_MM);
  });

  it('decodes each label to its SKU', () => {
    expect(codes.map((code) => code?.text)).toEqual(labels.map(({ code }) => code));
  });

  it('places each code within 0.5 mm', () => {
    const errorsMm = codes.flatMap((code) => [
      Math.abs(code!.centerXMm - sheet.codeX),
      Math.abs(code!.centerYMm - sheet.size[1] / 2),
    ]);
    expect(Math.max(...errorsMm)).toBeLessThan(TOLERANCE_MM);
  });
});

describe('one label on a used sheet', () => {
  const sheet = SHEETS[1];
  let pdf: Buffer;

  beforeAll(async () => {
    const label = { code: 'VIN-A0041', title: '<b>Hermès</b> scarf', price: '€185.00' };
    const layout = { stock: LABEL_STOCKS[sheet.id], startIndex: 7, offset: { xMm: 2, yMm: -1.5 } };
    pdf = await renderPdf(renderLabels([label], layout));
  });

  it('prints at the start position, moved by the offset', async () => {
    const [page] = await rasterizePdf(pdf);
    const code = decodeQrCode(page!, getLabelArea(sheet, 7));
    expect(code?.text).toBe('VIN-A0041');
    expect(Math.abs(code!.centerXMm - 15.93)).toBeLessThan(TOLERANCE_MM);
    expect(Math.abs(code!.centerYMm - 17.55)).toBeLessThan(TOLERANCE_MM);
  });

  it('shows the title, price and SKU as text', async () => {
    const [text] = await readPdfPages(pdf);
    expect(text?.trim().split(/\s+/)).toEqual(['<b>Hermès</b>', 'scarf', '€185.00', 'VIN-A0041']);
  });
});
