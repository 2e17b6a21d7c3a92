import {
  placeLabels,
  type LabelLayout,
  type LabelStock,
  type PlacedLabel,
} from '@/domain/labelStock';
import { t } from '@/i18n';
import type { PageLayout, PrintJob } from '@/platform/printer';

import { html, type SafeHtml } from './html';
import { renderHtmlPage } from './layout';
import { renderQrCode } from './qrCode';

const POINTS_PER_MILLIMETRE = 72 / 25.4;
/** Also the QR code's quiet zone. */
const PADDING_MM = 2.5;
const MAX_QR_WIDTH_RATIO = 0.36;
/** The advance of a bold digit or currency sign, in em, rounded up. */
const PRICE_CHARACTER_WIDTH_EM = 0.62;

export interface Label {
  code: string;
  title: string;
  /** Formatted. Null leaves the price out. */
  price: string | null;
}

interface LabelMetrics {
  qrSizeMm: number;
  textWidthMm: number;
  fontSizeMm: number;
}

function calculateMetrics({ widthMm, heightMm }: LabelStock): LabelMetrics {
  const qrSizeMm = Math.min(heightMm - 2 * PADDING_MM, widthMm * MAX_QR_WIDTH_RATIO);
  return {
    qrSizeMm,
    textWidthMm: widthMm - qrSizeMm - 3 * PADDING_MM,
    fontSizeMm: qrSizeMm / 6.5,
  };
}

function renderStyles(stock: LabelStock, page: PageLayout): SafeHtml {
  const { qrSizeMm, textWidthMm, fontSizeMm } = calculateMetrics(stock);
  // A box as high as the page can spill onto an empty one through rounding.
  return html`<style>
    body {
      margin: 0;
      color: #000;
      font-family: 'Helvetica Neue', Helvetica, Roboto, Arial, sans-serif;
      font-size: ${fontSizeMm}mm;
      line-height: 1.15;
      -webkit-text-size-adjust: none;
    }
    .page {
      position: relative;
      width: ${page.widthPt}pt;
      height: ${page.heightPt - 1}pt;
      overflow: hidden;
    }
    .page + .page {
      page-break-before: always;
    }
    .label {
      position: absolute;
      display: flex;
      align-items: center;
      justify-content: space-evenly;
      width: ${stock.widthMm}mm;
      height: ${stock.heightMm}mm;
      overflow: hidden;
    }
    .qr {
      width: ${qrSizeMm}mm;
    }
    .text {
      width: ${textWidthMm}mm;
    }
    .title,
    .code {
      display: -webkit-box;
      -webkit-box-orient: vertical;
      -webkit-line-clamp: 2;
      overflow: hidden;
      overflow-wrap: anywhere;
    }
    .price {
      margin: 0.1em 0;
      font-weight: 700;
      white-space: nowrap;
    }
    .code {
      font-size: 0.85em;
    }
  </style>`;
}

/** A long price gets a smaller font, since a clipped one would read as another amount. */
function renderPrice(price: string, { fontSizeMm, textWidthMm }: LabelMetrics): SafeHtml {
  const sizeMm = Math.min(2 * fontSizeMm, textWidthMm / (price.length * PRICE_CHARACTER_WIDTH_EM));
  return html`<div class="price" style="font-size: ${sizeMm}mm">${price}</div>`;
}

function renderLabel({ label, leftMm, topMm }: PlacedLabel<Label>, stock: LabelStock): SafeHtml {
  return html`<div class="label" style="left: ${leftMm}mm; top: ${topMm}mm">
    <div class="qr">${renderQrCode(label.code)}</div>
    <div class="text">
      <div class="title">${label.title}</div>
      ${label.price !== null && renderPrice(label.price, calculateMetrics(stock))}
      <div class="code">${label.code}</div>
    </div>
  </div>`;
}

export function renderLabels(labels: readonly Label[], layout: LabelLayout): PrintJob {
  const { stock } = layout;
  // The print engines take whole points.
  const page: PageLayout = {
    widthPt: Math.round(stock.pageWidthMm * POINTS_PER_MILLIMETRE),
    heightPt: Math.round(stock.pageHeightMm * POINTS_PER_MILLIMETRE),
    marginPt: 0,
  };
  const body = placeLabels(labels, layout).map(
    (pageLabels) =>
      html`<div class="page">${pageLabels.map((label) => renderLabel(label, stock))}</div>`,
  );
  const styles = renderStyles(stock, page);
  return { html: renderHtmlPage({ title: t('labels.documentTitle'), styles, body }), page };
}
