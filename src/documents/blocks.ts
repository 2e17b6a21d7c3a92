import { html, type HtmlValue, type SafeHtml } from './html';

export interface TableColumn<Row> {
  header: string;
  /** `text` (the default) wraps; `code` stays on one line; `amount` also aligns right. */
  kind?: 'text' | 'code' | 'amount';
  getCell: (row: Row) => HtmlValue;
}

export interface LabeledValue {
  label: string;
  value: HtmlValue;
}

export interface TotalRow extends LabeledValue {
  isEmphasized?: boolean;
}

/** Renders a table whose rows never split over pages. */
export function renderTable<Row>(
  columns: readonly TableColumn<Row>[],
  rows: readonly Row[],
): SafeHtml {
  const headers = columns.map(
    ({ header, kind = 'text' }) => html`<th class="${kind}">${header}</th>`,
  );
  const renderCells = (row: Row): SafeHtml[] =>
    columns.map(({ getCell, kind = 'text' }) => html`<td class="${kind}">${getCell(row)}</td>`);
  return html`<table>
    <thead>
      <tr>
        ${headers}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${renderCells(row)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

/** Renders labeled values side by side. Keeps line breaks, and omits empty values. */
export function renderFacts(facts: readonly LabeledValue[]): SafeHtml {
  const entries = facts
    .filter(({ value }) => value)
    .map(
      ({ label, value }) =>
        html`<div>
          <dt>${label}</dt>
          <dd class="multiline">${value}</dd>
        </div>`,
    );
  return html`<dl class="facts">${entries}</dl>`;
}

/** Renders right-aligned sums that stay together on one page. */
export function renderTotals(totals: readonly TotalRow[]): SafeHtml {
  const rows = totals.map(
    ({ label, value, isEmphasized }) =>
      html`<tr class="${isEmphasized && 'emphasized'}">
        <td>${label}</td>
        <td class="amount">${value}</td>
      </tr>`,
  );
  return html`<table class="totals">
    ${rows}
  </table>`;
}

export function renderSection(heading: string, content: HtmlValue): SafeHtml {
  return html`<section>
    <h2>${heading}</h2>
    ${content}
  </section>`;
}

/** Renders free text, such as terms or a note, with its line breaks. */
export function renderParagraph(text: string): SafeHtml {
  return html`<p class="multiline">${text}</p>`;
}
