import type { Sale, SaleLine } from '@/db/schema';
import { createFormatter } from '@/domain/format';

import { buildSale, buildSaleLine, buildShop } from '../../tests/helpers/builders';
import { readPdfPages, renderPdf } from '../../tests/helpers/pdf';
import { listPaymentRows, listVatRows, renderReceipt } from './receipt';

const shop = buildShop();
const formatter = createFormatter({ ...shop, locale: 'en-GB' });

function renderSale(lines: Partial<SaleLine>[], sale: Partial<Sale> = {}) {
  const receipt = {
    sale: buildSale(sale),
    lines: lines.map((line) => buildSaleLine(line)),
    locationName: 'High Street',
    sellerName: 'Maya',
  };
  return renderReceipt(receipt, shop, formatter);
}

it('sums standard VAT over the lines', () => {
  const line = buildSaleLine({ vatScheme: 'standard', vatRatePct: 20, vatCents: 417 });
  expect(listVatRows([line, line], formatter)).toEqual([
    { label: 'Includes 20% VAT', value: '€8.34' },
  ]);
});

it('carries a note and no VAT amount under the margin scheme', () => {
  const { html } = renderSale([{ vatScheme: 'margin', vatRatePct: 20, vatCents: 167 }]);
  expect(html).toContain('Margin scheme - Second-hand goods');
  expect(html).not.toMatch(/VAT|1\.67/);
});

it('does not mention VAT for a shop without it', () => {
  expect(renderSale([{}]).html).not.toMatch(/VAT|Margin scheme/);
});

it('lists both parts of a split payment and the change', () => {
  const sale = buildSale({
    method: 'split',
    cashCents: 1250,
    cardCents: 3000,
    cashReceivedCents: 2000,
  });
  expect(listPaymentRows(sale, formatter)).toEqual([
    { label: 'Card', value: '€30.00' },
    { label: 'Cash', value: '€20.00' },
    { label: 'Change', value: '€7.50' },
  ]);
});

it('prints a title with markup as text, beside its amounts', async () => {
  const line = { titleSnapshot: '<b>Scarf</b>', priceCents: 3000, discountCents: 500 };
  const [page] = await readPdfPages(await renderPdf(renderSale([line], { discountCents: 500 })));
  expect(page).toMatch(/<b>Scarf<\/b> +€30\.00 +-€5\.00 +€25\.00/);
}, 60_000);
