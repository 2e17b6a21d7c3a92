import type { Receipt } from '@/db/queries/receipt';
import type { Sale, SaleLine } from '@/db/schema';
import type { Formatter } from '@/domain/format';
import { joinFacts } from '@/domain/joinFacts';
import { sumCents } from '@/domain/money';
import { calculateChangeCents } from '@/domain/payment';
import { getNetCents, getPartCents, PAYMENT_METHODS, type PaymentParts } from '@/domain/refund';
import { t } from '@/i18n';
import type { PrintJob } from '@/platform/printer';

import {
  renderFacts,
  renderParagraph,
  renderTable,
  renderTotals,
  type TableColumn,
} from './blocks';
import { html } from './html';
import { renderDocument, type DocumentShop } from './layout';

type VatLine = Pick<SaleLine, 'vatScheme' | 'vatRatePct' | 'vatCents'>;

interface ReceiptRow {
  label: string;
  value: string;
}

/** One row per standard rate. VAT under the margin scheme must not be shown to the customer. */
export function listVatRows(lines: readonly VatLine[], formatter: Formatter): ReceiptRow[] {
  const standardLines = lines.filter(({ vatScheme }) => vatScheme === 'standard');
  const ratesPct = new Set(standardLines.map(({ vatRatePct }) => vatRatePct));
  return [...ratesPct].map((ratePct) => {
    const linesAtRate = standardLines.filter(({ vatRatePct }) => vatRatePct === ratePct);
    return {
      label: t('checkout.receipt.vat', { rate: formatter.formatPercentage(ratePct) }),
      value: formatter.formatMoney(sumCents(linesAtRate.map(({ vatCents }) => vatCents))),
    };
  });
}

export function getMarginSchemeNote(lines: readonly VatLine[]): string | null {
  const hasMarginLine = lines.some(({ vatScheme }) => vatScheme === 'margin');
  return hasMarginLine ? t('checkout.receipt.marginSchemeNote') : null;
}

/** For example "Cash €20.00 · Card €30.00". */
export function describeParts(parts: PaymentParts, { formatMoney }: Formatter): string {
  const texts = PAYMENT_METHODS.filter((method) => getPartCents(parts, method) > 0).map(
    (method) => `${t(`checkout.methods.${method}`)} ${formatMoney(getPartCents(parts, method))}`,
  );
  return joinFacts(...texts);
}

/** What the customer handed over by each method, then the change. */
export function listPaymentRows(sale: Sale, { formatMoney }: Formatter): ReceiptRow[] {
  return [
    { label: t('checkout.methods.card'), amountCents: sale.cardCents },
    { label: t('checkout.methods.other'), amountCents: sale.otherCents },
    { label: t('checkout.methods.cash'), amountCents: sale.cashReceivedCents ?? sale.cashCents },
    { label: t('checkout.receipt.change'), amountCents: calculateChangeCents(sale) },
  ]
    .filter(({ amountCents }) => amountCents > 0)
    .map(({ label, amountCents }) => ({ label, value: formatMoney(amountCents) }));
}

function listColumns(sale: Sale, { formatMoney }: Formatter): TableColumn<SaleLine>[] {
  const discountColumns: TableColumn<SaleLine>[] = [
    {
      header: t('checkout.receipt.price'),
      kind: 'amount',
      getCell: (line) => formatMoney(line.priceCents),
    },
    {
      header: t('checkout.receipt.discount'),
      kind: 'amount',
      getCell: (line) => line.discountCents > 0 && formatMoney(-line.discountCents),
    },
  ];
  return [
    { header: t('checkout.receipt.item'), getCell: (line) => line.titleSnapshot },
    { header: t('checkout.receipt.sku'), kind: 'code', getCell: (line) => line.skuSnapshot },
    ...(sale.discountCents > 0 ? discountColumns : []),
    {
      header: t('checkout.receipt.amount'),
      kind: 'amount',
      getCell: (line) => formatMoney(getNetCents(line)),
    },
  ];
}

export function renderReceipt(
  { sale, lines, locationName, sellerName }: Receipt,
  shop: DocumentShop,
  formatter: Formatter,
): PrintJob {
  const facts = [
    { label: t('checkout.receipt.date'), value: formatter.formatDateTime(sale.createdAt) },
    { label: t('checkout.receipt.location'), value: locationName },
    { label: t('checkout.receipt.seller'), value: sellerName },
    { label: t('checkout.receipt.cardReference'), value: sale.cardPaymentRef },
  ];
  const total = { label: t('checkout.total'), value: formatter.formatMoney(sale.totalCents) };
  const marginSchemeNote = getMarginSchemeNote(lines);
  return renderDocument({
    shop,
    title: t('checkout.receipt.title', { number: sale.number }),
    body: html`${renderFacts(facts)} ${renderTable(listColumns(sale, formatter), lines)}
    ${renderTotals([
      { ...total, isEmphasized: true },
      ...listVatRows(lines, formatter),
      ...listPaymentRows(sale, formatter),
    ])}
    ${marginSchemeNote && renderParagraph(marginSchemeNote)}`,
  });
}
