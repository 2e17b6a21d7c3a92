import { t } from '@/i18n';
import type { PageLayout, PrintJob } from '@/platform/printer';

import { html, type HtmlValue, type SafeHtml } from './html';
import { DOCUMENT_STYLES } from './styles';

const A4_PAGE: PageLayout = { widthPt: 595, heightPt: 842, marginPt: 48 };

export interface DocumentShop {
  name: string;
  address: string;
  taxNumber: string;
}

export interface DocumentOptions {
  shop: DocumentShop;
  title: string;
  body: HtmlValue;
  /** A `<style>` element for the classes that only this document uses. */
  styles?: SafeHtml;
  /** For a document in another language than the app. */
  translate?: typeof t;
}

function renderShopHeader(
  { name, address, taxNumber }: DocumentShop,
  translate: typeof t,
): SafeHtml {
  return html`<header>
    <p class="shop-name">${name}</p>
    <div class="muted">
      <p class="multiline">${address}</p>
      ${taxNumber && html`<p>${translate('documents.taxNumber', { taxNumber })}</p>`}
    </div>
  </header>`;
}

/** Returns a complete HTML file that loads nothing from the network. */
export function renderHtmlPage({ title, body, styles }: Omit<DocumentOptions, 'shop'>): string {
  const markup = html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"
        />
        <title>${title}</title>
        ${styles}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return markup.toString();
}

/** Returns an A4 document with the shop's header, ready for `Printer`. */
export function renderDocument({
  shop,
  title,
  body,
  styles,
  translate = t,
}: DocumentOptions): PrintJob {
  const markup = renderHtmlPage({
    title,
    styles: html`${DOCUMENT_STYLES} ${styles}`,
    body: [renderShopHeader(shop, translate), html`<h1>${title}</h1>`, body],
  });
  return { html: markup, page: A4_PAGE };
}
