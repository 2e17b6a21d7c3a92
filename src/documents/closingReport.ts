import type { ClosingDetail } from '@/db/queries/registerClosings';
import type { MovementEntry } from '@/db/queries/registerDay';
import type { HistoryEntry } from '@/db/queries/saleHistory';
import type { Formatter } from '@/domain/format';
import { attachSign } from '@/domain/attachSign';
import { joinFacts } from '@/domain/joinFacts';
import { sumCents } from '@/domain/money';
import { PAYMENT_METHODS } from '@/domain/refund';
import { getDifferenceCents, listCashTerms, type RegisterTotals } from '@/domain/registerClosing';
import { t } from '@/i18n';
import type { PrintJob } from '@/platform/printer';

import { renderFacts, renderParagraph, renderSection, renderTable, renderTotals } from './blocks';
import { html, type SafeHtml } from './html';
import { renderDocument, type DocumentShop } from './layout';

interface ReportEntry {
  createdAt: string;
  text: string;
  amountCents: number;
}

/** Says what the late records mean for the cash count. */
export function describeLateCash({ closing, late }: ClosingDetail, formatter: Formatter): string {
  if (late.cashCents === 0) return t('register.late.withoutCash');
  const amount = formatter.formatSignedMoney(getDifferenceCents(closing) - late.cashCents);
  return t('register.late.withCash', { amount: attachSign(amount) });
}

function describeMovement({ kind, reason, createdAt, amountCents }: MovementEntry): ReportEntry {
  const text = joinFacts(t(`register.kinds.${kind}`), reason);
  return { createdAt, text, amountCents };
}

function describeHistoryEntry(entry: HistoryEntry): ReportEntry {
  const { createdAt, sale } = entry;
  const { number } = sale;
  return entry.kind === 'refund'
    ? {
        createdAt,
        text: t('sales.refundReceipt.title', { number }),
        amountCents: -entry.amountCents,
      }
    : { createdAt, text: t('sales.detail.title', { number }), amountCents: sale.totalCents };
}

function renderEntries(entries: ReportEntry[], formatter: Formatter): SafeHtml {
  return renderTable(
    [
      {
        header: t('register.report.time'),
        kind: 'code',
        getCell: (entry) => formatter.formatTime(entry.createdAt),
      },
      { header: t('register.report.entry'), getCell: (entry) => entry.text },
      {
        header: t('register.movement.amount'),
        kind: 'amount',
        getCell: (entry) => formatter.formatSignedMoney(entry.amountCents),
      },
    ],
    entries,
  );
}

function renderMethods(totals: RegisterTotals, { formatMoney }: Formatter): SafeHtml {
  const rows = PAYMENT_METHODS.map((method) => ({
    label: t(`checkout.methods.${method}`),
    salesCents: totals[`${method}SalesCents`],
    refundsCents: totals[`${method}RefundsCents`],
  }));
  const table = renderTable(
    [
      { header: t('register.report.method'), getCell: (row) => row.label },
      {
        header: t('register.report.sales'),
        kind: 'amount',
        getCell: (row) => formatMoney(row.salesCents),
      },
      {
        header: t('register.report.refunds'),
        kind: 'amount',
        getCell: (row) => formatMoney(-row.refundsCents),
      },
      {
        header: t('register.report.net'),
        kind: 'amount',
        getCell: (row) => formatMoney(row.salesCents - row.refundsCents),
      },
    ],
    rows,
  );
  const totalCents = sumCents(rows.map((row) => row.salesCents - row.refundsCents));
  const total = { label: t('register.report.total'), value: formatMoney(totalCents) };
  return html`${table} ${renderTotals([{ ...total, isEmphasized: true }])}`;
}

function renderCashCount({ closing }: ClosingDetail, formatter: Formatter): SafeHtml {
  const { formatMoney, formatSignedMoney } = formatter;
  return renderTotals([
    ...listCashTerms(closing).map(({ name, signedCents }) => ({
      label: t(`register.terms.${name}`),
      value: formatMoney(signedCents),
    })),
    {
      label: t('register.expectedCash'),
      value: formatMoney(closing.expectedCashCents),
      isEmphasized: true,
    },
    { label: t('register.countedCash'), value: formatMoney(closing.countedCashCents) },
    {
      label: t('register.difference'),
      value: formatSignedMoney(getDifferenceCents(closing)),
      isEmphasized: true,
    },
  ]);
}

export function renderClosingReport(
  detail: ClosingDetail,
  shop: DocumentShop,
  formatter: Formatter,
): PrintJob {
  const { closing, movements, late } = detail;
  const facts = [
    { label: t('checkout.receipt.location'), value: closing.locationName },
    { label: t('register.report.opened'), value: formatter.formatDateTime(closing.openedAt) },
    { label: t('register.report.closed'), value: formatter.formatDateTime(closing.createdAt) },
    { label: t('register.report.closedBy'), value: closing.memberName },
    { label: t('register.report.sales'), value: formatter.formatCount(closing.saleCount) },
  ];
  const lateEntries = [
    ...late.entries.map(describeHistoryEntry),
    ...late.movements.map(describeMovement),
  ];
  const sections = [
    renderSection(t('register.methodSection'), renderMethods(closing, formatter)),
    renderSection(t('register.cashSection'), renderCashCount(detail, formatter)),
    movements.length > 0 &&
      renderSection(
        t('register.movementSection'),
        renderEntries(movements.map(describeMovement), formatter),
      ),
    closing.note && renderSection(t('register.close.note'), renderParagraph(closing.note)),
    late.recordCount > 0 &&
      renderSection(t('register.late.notice', { count: late.recordCount }), [
        renderParagraph(describeLateCash(detail, formatter)),
        renderEntries(lateEntries, formatter),
      ]),
  ];
  return renderDocument({
    shop,
    title: t('register.report.title', { date: formatter.formatDate(closing.businessDate) }),
    body: html`${renderFacts(facts)} ${sections}`,
  });
}
