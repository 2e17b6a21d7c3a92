import { buildParties, buildPayout, TEST_DATE, TEST_INSTANT } from '../../tests/helpers/builders';
import { renderSepaFile, type SepaFileInput } from './sepaFile';

function buildTransfer(consignorName: string, amountCents: number) {
  const parties = { ...buildParties(), consignorName };
  return buildPayout({ amountCents, parties, iban: 'FR1420041010050500013M02606' });
}

const input: SepaFileInput = {
  batchId: '0b5c1f4e-7b3a-4c9e-8a21-6f0e9b7d4100',
  createdAt: TEST_INSTANT,
  businessDate: TEST_DATE,
  debtor: { name: 'Früher & Heute', iban: 'DE89370400440532013000', bic: null },
  payouts: [buildTransfer('Zoé <Müller>', 10), buildTransfer('Anna', 20)],
};

function readValues(xml: string, tagName: string) {
  return [...xml.matchAll(new RegExp(`<${tagName}\\b[^>]*>([^<]*)<`, 'g'))].map(
    (match) => match[1],
  );
}

it('uses the pain.001.001.09 namespace', () => {
  expect(renderSepaFile(input)).toContain('xmlns="urn:iso:std:iso:20022:tech:xsd:pain.001.001.09"');
});

it('writes exact amounts and control sums', () => {
  const xml = renderSepaFile(input);
  expect(readValues(xml, 'InstdAmt')).toEqual(['0.10', '0.20']);
  expect(readValues(xml, 'CtrlSum')).toEqual(['0.30', '0.30']);
});

it('writes names without accents or markup', () => {
  expect(readValues(renderSepaFile(input), 'Nm')).toEqual([
    'Frueher + Heute',
    'Frueher + Heute',
    'Zoe Mueller',
    'Anna',
  ]);
});

it('requests execution on the business date', () => {
  expect(readValues(renderSepaFile(input), 'Dt')).toEqual(['2027-03-15']);
});

it('derives the message id from the batch', () => {
  expect(readValues(renderSepaFile(input), 'MsgId')).toEqual(['7b3a4c9e8a216f0e9b7d4100']);
});

it('keeps every id within 35 characters at 2,000 transfers', () => {
  const payouts = Array.from({ length: 2000 }, () => buildTransfer('Anna', 1999));
  const ids = readValues(renderSepaFile({ ...input, payouts }), '(?:InstrId|EndToEndId)');
  expect(Math.max(...ids.map((id) => id!.length))).toBe(32);
});

it('throws instead of skipping a payout without an IBAN', () => {
  expect(() => renderSepaFile({ ...input, payouts: [buildPayout()] })).toThrow('has no IBAN');
});
