import type { Statement } from '@/db/queries/statement';
import type { Payout } from '@/db/schema';
import { formatIban } from '@/domain/iban';
import { joinFacts } from '@/domain/joinFacts';
import type { LedgerEntry } from '@/domain/ledger';
import {
  formatPayoutReference,
  groupEntries,
  listGroupTotals,
  type EntryGroup,
} from '@/domain/payout';
import type { PrintJob } from '@/platform/printer';

import { renderFacts, renderSection, renderTable, renderTotals, type TableColumn } from './blocks';
import type { DocumentFormatter } from './documentFormatter';
import { html, type HtmlValue, type SafeHtml } from './html';
import { renderDocument } from './layout';
import { formatConsignorAddress, getDocumentShop } from './parties';

type Column = TableColumn<LedgerEntry>;

const STATEMENT_STYLES = html`<style>
  .facts {
    grid-template-columns: 1fr auto auto;
    column-gap: 32pt;
  }
  .note {
    margin-top: -10pt;
    font-size: 8.5pt;
    break-before: avoid;
  }
  .void {
    margin-bottom: 16pt;
    padding: 8pt 10pt;
    border: 1.5pt solid;
  }
</style>`;

export function formatStatementPeriod(
  payout: Payout,
  { t, formatDate }: DocumentFormatter,
): string {
  const [from, to] = [formatDate(payout.periodFrom), formatDate(payout.periodTo)];
  return from === to ? to : t('payouts.period', { from, to });
}

function renderTitle({ title, sku }: LedgerEntry, { t }: DocumentFormatter): SafeHtml {
  return html`${title || t('payouts.entry.untitled')}
  ${sku && html`<span class="muted code">${sku}</span>`}`;
}

function createColumns(formatter: DocumentFormatter): Record<EntryGroup, Column[]> {
  const { t, formatDate, formatMoney, formatPercentage, formatSignedMoney } = formatter;
  const getTitle = (entry: LedgerEntry): SafeHtml => renderTitle(entry, formatter);
  const createColumn = (
    name: 'date' | 'item' | 'price' | 'commission' | 'share' | 'reason' | 'amount',
    kind: Column['kind'],
    getCell: Column['getCell'],
  ): Column => ({ header: t(`payouts.statement.columns.${name}`), kind, getCell });
  const date = createColumn('date', 'code', (entry) => formatDate(entry.date));
  const item = createColumn('item', 'text', getTitle);
  const amount = createColumn('amount', 'amount', (entry) => formatSignedMoney(entry.amountCents));
  return {
    sales: [
      date,
      item,
      createColumn('price', 'amount', (entry) => formatMoney(entry.netCents ?? 0)),
      createColumn('commission', 'amount', (entry) => formatPercentage(entry.commissionPct ?? 0)),
      createColumn('share', 'amount', (entry) => formatMoney(entry.amountCents)),
    ],
    adjustments: [date, createColumn('reason', 'text', getTitle), amount],
    corrections: [
      date,
      item,
      createColumn(
        'reason',
        'code',
        ({ reason }) => reason && t(`payouts.entry.reasons.${reason}`),
      ),
      amount,
    ],
  };
}

function renderEntries(entries: LedgerEntry[], formatter: DocumentFormatter): HtmlValue {
  const { t } = formatter;
  const columns = createColumns(formatter);
  const groups = groupEntries(entries);
  const notes = {
    sales: t('payouts.statement.shareExplanation'),
    adjustments: null,
    corrections: t('payouts.statement.correctionExplanation'),
  };
  return listGroupTotals(entries).map(({ group }) =>
    renderSection(t(`payouts.groups.${group}`), [
      renderTable(columns[group], groups[group]),
      notes[group] && html`<p class="note muted">${notes[group]}</p>`,
    ]),
  );
}

function renderPayoutFacts(payout: Payout, formatter: DocumentFormatter): SafeHtml {
  const { t } = formatter;
  const payment = [
    joinFacts(formatter.formatDate(payout.businessDate), t(`payouts.methods.${payout.method}`)),
    payout.iban && formatIban(payout.iban),
    `${t('payouts.statement.reference')} ${formatPayoutReference(payout.id)}`,
  ];
  return renderFacts([
    { label: t('payouts.statement.consignor'), value: formatConsignorAddress(payout.parties) },
    { label: t('payouts.statement.period'), value: formatStatementPeriod(payout, formatter) },
    { label: t('payouts.statement.paidOn'), value: payment.filter(Boolean).join('\n') },
  ]);
}

/** Reads only the payout's own record, so later edits of items, consignor or shop do not show. */
export function renderStatement(
  {
    payout,
    entries,
    voidAdjustment,
  }: Pick<Statement, 'payout' | 'voidAdjustment'> & { entries: LedgerEntry[] },
  formatter: DocumentFormatter,
): PrintJob {
  const { t, formatDate, formatMoney, formatSignedMoney } = formatter;
  const voidNotice =
    voidAdjustment &&
    html`<p class="void">
      <strong
        >${t('payouts.void.notice', { date: formatDate(voidAdjustment.businessDate) })}</strong
      >
      <br />${t('payouts.void.explanation')}
    </p>`;
  const totals = renderTotals([
    ...listGroupTotals(entries).map(({ group, amountCents }) =>
      group === 'sales'
        ? { label: t('payouts.statement.shares'), value: formatMoney(amountCents) }
        : { label: t(`payouts.groups.${group}`), value: formatSignedMoney(amountCents) },
    ),
    {
      label: t(voidAdjustment ? 'payouts.statement.voidedAmount' : 'payouts.statement.amountPaid'),
      value: formatMoney(payout.amountCents),
      isEmphasized: true,
    },
  ]);
  return renderDocument({
    shop: getDocumentShop(payout.parties),
    title: t('payouts.statement.title'),
    styles: STATEMENT_STYLES,
    translate: t,
    body: [
      voidNotice,
      renderPayoutFacts(payout, formatter),
      renderEntries(entries, formatter),
      totals,
    ],
  });
}
