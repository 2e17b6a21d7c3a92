import type { PrintJob } from '@/platform/printer';

import { html } from './html';
import { renderDocument, type DocumentShop } from './layout';
import { renderQrCode } from './qrCode';

const STYLES = html`<style>
  .container-code {
    width: 80mm;
    padding-top: 6mm;
    font-size: 14pt;
    font-weight: 700;
    text-align: center;
  }
  .container-code svg {
    margin-bottom: 10mm;
  }
</style>`;

/** A sign for a rail, shelf or box, whose QR code holds the container's code. */
export function renderContainerLabel(
  shop: DocumentShop,
  { name, code }: { name: string; code: string },
): PrintJob {
  const body = html`<div class="container-code">${renderQrCode(code)}${code}</div>`;
  return renderDocument({ shop, title: name, body, styles: STYLES });
}
