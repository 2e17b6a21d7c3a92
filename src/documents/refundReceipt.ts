import type { RefundDetail } from '@/db/queries/saleDetail';
import type { Sale } from '@/db/schema';
import type { Formatter } from '@/domain/format';
import type { PaymentParts, RefundMethod } from '@/domain/refund';
import { t } from '@/i18n';
import type { PrintJob } from '@/platform/printer';

import { renderFacts, renderParagraph, renderTable, renderTotals } from './blocks';
import { html } from './html';
import { renderDocument, type DocumentShop } from './layout';
import { describeParts, getMarginSchemeNote, listVatRows } from './receipt';

/** The method's name or, for a split refund, its parts. */
export function describeRefundMethod(
  refund: PaymentParts & { method: RefundMethod },
  formatter: Formatter,
): string {
  return refund.method === 'split'
    ? describeParts(refund, formatter)
    : t(`checkout.methods.${refund.method}`);
}

/** Voided lines are left out: their money was never returned. */
export function renderRefundReceipt(
  { sale, refund }: { sale: Sale; refund: RefundDetail },
  shop: DocumentShop,
  formatter: Formatter,
): PrintJob {
  const { formatMoney, formatDateTime } = formatter;
  const lines = refund.lines.filter((line) => line.conflictStatus !== 'voided');
  const saleLines = lines.map((line) => line.saleLine);
  const facts = [
    { label: t('checkout.receipt.date'), value: formatDateTime(refund.createdAt) },
    { label: t('sales.refundReceipt.soldOn'), value: formatDateTime(sale.createdAt) },
    { label: t('sales.refundReceipt.refundedBy'), value: refund.memberName },
    { label: t('sales.refund.method'), value: describeRefundMethod(refund, formatter) },
  ];
  const table = renderTable(
    [
      { header: t('checkout.receipt.item'), getCell: (line) => line.saleLine.titleSnapshot },
      {
        header: t('checkout.receipt.sku'),
        kind: 'code',
        getCell: (line) => line.saleLine.skuSnapshot,
      },
      {
        header: t('checkout.receipt.amount'),
        kind: 'amount',
        getCell: (line) => formatMoney(line.amountCents),
      },
    ],
    lines,
  );
  const total = { label: t('sales.refundReceipt.total'), value: formatMoney(refund.countedCents) };
  const notes = [
    refund.reason && t('sales.refundReceipt.reason', { reason: refund.reason }),
    getMarginSchemeNote(saleLines),
  ];
  return renderDocument({
    shop,
    title: t('sales.refundReceipt.title', { number: sale.number }),
    body: html`${renderFacts(facts)} ${table}
    ${renderTotals([{ ...total, isEmphasized: true }, ...listVatRows(saleLines, formatter)])}
    ${notes.map((note) => note && renderParagraph(note))}`,
  });
}
