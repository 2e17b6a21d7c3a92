import themeTokens from '@/constants/themeTokens.json';

import { html } from './html';

const { foreground, muted, border } = themeTokens.colors.light;

/** The print engine is a web view without the app's fonts, so documents use the system's. */
export const DOCUMENT_STYLES = html`<style>
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    color: ${foreground};
    font:
      10pt/1.45 'Helvetica Neue',
      Helvetica,
      Roboto,
      Arial,
      sans-serif;
    overflow-wrap: break-word;
  }
  h1,
  h2,
  p,
  dl,
  dd {
    margin: 0;
  }
  h1 {
    margin: 18pt 0 14pt;
    font-size: 26pt;
    line-height: 1.05;
    letter-spacing: -0.04em;
    text-transform: uppercase;
  }
  h2,
  th,
  dt {
    color: ${muted};
    font-size: 8pt;
    font-weight: 700;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  h2 {
    margin-bottom: 4pt;
    break-after: avoid;
  }
  header {
    display: flex;
    justify-content: space-between;
    gap: 24pt;
    padding-bottom: 10pt;
    border-bottom: 2pt solid ${foreground};
  }
  header > * {
    min-width: 0;
  }
  header > :last-child {
    text-align: right;
  }
  section,
  table,
  dl {
    margin-bottom: 16pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr,
  dl {
    break-inside: avoid;
  }
  th,
  td {
    padding: 5pt 0 5pt 12pt;
    border-bottom: 0.5pt solid ${border};
    text-align: left;
    vertical-align: top;
  }
  th {
    border-bottom: 1pt solid ${foreground};
  }
  th:first-child,
  td:first-child {
    padding-left: 0;
  }
  td.text {
    overflow-wrap: anywhere;
  }
  .code,
  .amount {
    width: 1%;
    white-space: nowrap;
  }
  .amount {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
  .shop-name {
    font-size: 13pt;
    font-weight: 700;
    letter-spacing: -0.02em;
    text-transform: uppercase;
  }
  .muted {
    color: ${muted};
  }
  .multiline {
    white-space: pre-line;
  }
  .facts {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(110pt, 1fr));
    gap: 10pt 16pt;
  }
  .totals {
    width: 55%;
    margin-left: auto;
    break-inside: avoid;
  }
  .totals td {
    padding-block: 2pt;
    border: 0;
  }
  .totals .emphasized td {
    padding-block: 6pt;
    border-top: 1pt solid ${foreground};
    font-size: 14pt;
    font-weight: 700;
  }
</style>`;
