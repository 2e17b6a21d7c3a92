import { draftPayout } from '@/domain/payout';

import {
  buildConsignorAdjustment,
  buildParties,
  buildPayout,
  buildSaleLine,
  buildShop,
} from '../../tests/helpers/builders';
import { readPdfPages, renderPdf } from '../../tests/helpers/pdf';
import { createDocumentFormatter } from './documentFormatter';
import { renderStatement } from './statement';

const formatter = createDocumentFormatter(buildShop(), { language: 'en', locale: 'en-GB' });

const scarf = buildSaleLine({
  titleSnapshot: 'Cashmere scarf',
  businessDate: '2027-02-10',
  commissionPct: 40,
  consignorShareCents: 1500,
});
const mugs = Array.from({ length: 60 }, (_, index) =>
  buildSaleLine({
    titleSnapshot: `Mug <${index + 1}>`,
    skuSnapshot: `VIN-A${1001 + index}`,
    priceCents: 700,
    discountCents: 55,
    commissionPct: 30,
    consignorShareCents: 452,
  }),
);
const earlierDraft = draftPayout({ lines: [scarf], adjustments: [], payouts: [] }, '2027-02-28');
const ledger = {
  lines: [{ ...scarf, refunded: true }, ...mugs],
  adjustments: [buildConsignorAdjustment({ reason: 'Dry cleaning', amountCents: -800 })],
  payouts: [buildPayout(earlierDraft)],
};
const payout = buildPayout({
  ...draftPayout(ledger, '2027-03-31'),
  businessDate: '2027-04-03',
  iban: 'FR1420041010050500013M02606',
  parties: { ...buildParties(), consignorAddress: '4 Rue Neuve\n69001 Lyon' },
});
const statement = { payout, entries: payout.entries, voidAdjustment: null };

describe('the rendered PDF', () => {
  let text: string;

  beforeAll(async () => {
    const pages = await readPdfPages(await renderPdf(renderStatement(statement, formatter)));
    text = pages.join(' ').replace(/\s+/g, ' ');
  });

  it('names the consignor and the period', () => {
    expect(text).toContain('Claire Martin 1 Mar 2027 – 31 Mar 2027');
  });

  it('shows the price, commission and share of each line on every page', () => {
    expect(text.match(/Mug <\d+> VIN-A\d+ €6\.45 30% €4\.52/g)).toHaveLength(60);
  });

  it('explains a line that was refunded after an earlier payout', () => {
    expect(text).toContain('10 Feb 2027 Cashmere scarf Refunded after payout -€15.00');
  });

  it('adds up', () => {
    expect(text).toContain(
      'Your share of items sold €271.20 Adjustments -€8.00 Corrections -€15.00 Amount paid €248.20',
    );
  });
});

it('marks a voided payout', () => {
  const voidAdjustment = buildConsignorAdjustment({ businessDate: '2027-04-05' });
  const { html } = renderStatement({ ...statement, voidAdjustment }, formatter);
  expect(html).toContain('Voided on 5 Apr 2027');
  expect(html).not.toContain('Amount paid');
});

it('is written in its own language while the app is in another', () => {
  const german = createDocumentFormatter(buildShop(), { language: 'de', locale: 'de-DE' });
  const parties = { ...payout.parties, shopTaxNumber: 'FR123' };
  const { html } = renderStatement({ ...statement, payout: { ...payout, parties } }, german);
  expect(html).toMatch(/248,20\s€/);
  expect(html).not.toMatch(/Payout statement|Amount paid|Tax number/);
});
