import { buildParties, buildPayout } from '../../tests/helpers/builders';
import { renderSepaFile } from './sepaFile';

function buildBatch(transfers: [consignorName: string, amountCents: number][]) {
  const debtorIban = 'DE89370400440532013000';
  return transfers.map(([consignorName, amountCents]) =>
    buildPayout({
      amountCents,
      parties: { ...buildParties(), shopName: 'Früher & Heute', consignorName },
      iban: 'FR1420041010050500013M02606',
      batchId: '0b5c1f4e-7b3a-4c9e-8a21-6f0e9b7d4100',
      batch: { debtorIban, debtorBic: null, payoutCount: transfers.length },
      createdAt: '2027-03-15T23:30:00.000Z',
    }),
  );
}

const payouts = buildBatch([
  ['Zoé <Müller>', 10],
  ['Anna', 20],
]);

function readValues(xml: string, tagName: string) {
  return [...xml.matchAll(new RegExp(`<${tagName}\\b[^>]*>([^<]*)<`, 'g'))].map(
    (match) => match[1],
  );
}

it('uses the pain.001.001.09 namespace', () => {
  expect(renderSepaFile(payouts)).toContain(
    'xmlns="urn:iso:std:iso:20022:tech:xsd:pain.001.001.09"',
  );
});

it('writes exact amounts and control sums', () => {
  const xml = renderSepaFile(payouts);
  expect(readValues(xml, 'InstdAmt')).toEqual(['0.10', '0.20']);
  expect(readValues(xml, 'CtrlSum')).toEqual(['0.30', '0.30']);
});

it('writes names without accents or markup', () => {
  expect(readValues(renderSepaFile(payouts), 'Nm')).toEqual([
    'Frueher + Heute',
    'Frueher + Heute',
    'Zoe Mueller',
    'Anna',
  ]);
});

it('requests execution on the business date', () => {
  expect(readValues(renderSepaFile(payouts), 'Dt')).toEqual(['2027-03-15']);
});

it('derives the message id from the batch', () => {
  expect(readValues(renderSepaFile(payouts), 'MsgId')).toEqual(['7b3a4c9e8a216f0e9b7d4100']);
});

it('keeps every id within 35 characters at 2,000 transfers', () => {
  const largeBatch = buildBatch(Array.from({ length: 2000 }, () => ['Anna', 1999]));
  const ids = readValues(renderSepaFile(largeBatch), '(?:InstrId|EndToEndId)');
  expect(Math.max(...ids.map((id) => id!.length))).toBe(32);
});

it('throws instead of skipping a payout without an IBAN', () => {
  const withoutIbans = payouts.map((payout) => ({ ...payout, iban: null }));
  expect(() => renderSepaFile(withoutIbans)).toThrow('has no IBAN');
});

it('throws instead of writing part of a batch under its message id', () => {
  expect(() => renderSepaFile(payouts.slice(1))).toThrow('is not one complete batch');
});

it('writes the creation time in UTC', () => {
  expect(readValues(renderSepaFile(payouts), 'CreDtTm')).toEqual(['2027-03-15T23:30:00']);
});
