import { randomUUID } from 'node:crypto';

import { renderSepaFile } from '@/documents/sepaFile';

import {
  buildConsignor,
  buildConsignorAdjustment,
  buildSaleLine,
  buildShop,
  TEST_DATE,
} from '../../../tests/helpers/builders';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { listBankCandidates, listBatchPayouts } from '../queries/bankPayouts';
import { payouts } from '../schema';
import { recordBankPayouts, setBankAccount, voidBankPayouts } from './bankPayouts';
import { PayoutChangedError, voidPayout } from './payouts';

const anna = buildConsignor({ name: 'Anna', iban: 'DE89370400440532013000' });
const bea = buildConsignor({ name: 'Bea', iban: 'FR1420041010050500013M02606' });
const cleo = buildConsignor({ name: 'Cleo' });

async function createShop() {
  const shop = await createTestDatabase({
    shops: [buildShop({ iban: 'DE02120300000000202051' })],
    consignors: [anna, bea, cleo],
    saleLines: [buildSaleLine({ consignorId: anna.id, consignorShareCents: 6000 })],
    consignorAdjustments: [anna, bea, cleo].map(({ id }, index) =>
      buildConsignorAdjustment({
        consignorId: id,
        amountCents: 300 - index,
        businessDate: '2027-02-01',
      }),
    ),
  });
  const candidates = await listBankCandidates(shop.db, TEST_DATE);
  const input = { batchId: randomUUID(), periodTo: TEST_DATE, selections: candidates.slice(0, 2) };
  return { ...shop, candidates, input };
}

describe('listBankCandidates', () => {
  it('lists a consignor without an IBAN with that problem', async () => {
    expect((await createShop()).candidates).toMatchObject([
      { name: 'Anna', amountCents: 6300, ibanProblem: null },
      { name: 'Bea', amountCents: 299, ibanProblem: null },
      { name: 'Cleo', amountCents: 298, ibanProblem: 'missing' },
    ]);
  });

  it('leaves out sales after periodTo', async () => {
    const { db } = await createShop();
    const candidates = await listBankCandidates(db, '2027-02-28');
    expect(candidates.map((candidate) => candidate.amountCents)).toEqual([300, 299, 298]);
  });

  it('leaves out adjustments after periodTo', async () => {
    const { db } = await createShop();
    expect(await listBankCandidates(db, '2027-01-31')).toEqual([]);
  });
});

describe('recordBankPayouts', () => {
  it('records one transfer per selection, also when it is called twice', async () => {
    const { db, mutate, input } = await createShop();
    await Promise.all([mutate(recordBankPayouts, input), mutate(recordBankPayouts, input)]);
    expect(await listBatchPayouts(db, input.batchId)).toMatchObject([
      { consignorName: 'Anna', amountCents: 6300, method: 'transfer', iban: anna.iban },
      { consignorName: 'Bea', amountCents: 299, method: 'transfer', iban: bea.iban },
    ]);
  });

  it('records nothing when one amount has changed', async () => {
    const { db, mutate, putRows, input } = await createShop();
    await putRows({ consignorAdjustments: [buildConsignorAdjustment({ consignorId: bea.id })] });
    await expect(mutate(recordBankPayouts, input)).rejects.toThrow(PayoutChangedError);
    expect(await db.$count(payouts)).toBe(0);
  });

  it('records nothing when one IBAN was removed', async () => {
    const { db, mutate, putRows, input } = await createShop();
    await putRows({ consignors: [{ ...bea, iban: null }] });
    await expect(mutate(recordBankPayouts, input)).rejects.toThrow('unusable: missing');
    expect(await db.$count(payouts)).toBe(0);
  });

  it('keeps the transfer file unchanged when the shop changes its name and account', async () => {
    const { db, mutate, putRows, input } = await createShop();
    await mutate(recordBankPayouts, input);
    const originalFile = renderSepaFile(await listBatchPayouts(db, input.batchId));
    await putRows({ shops: [buildShop({ name: 'Renamed' })] });
    await mutate(setBankAccount, { iban: 'NL91ABNA0417164300', bic: 'ABNANL2A' });
    expect(renderSepaFile(await listBatchPayouts(db, input.batchId))).toBe(originalFile);
  });

  it('refuses a shop without an IBAN', async () => {
    const { mutate, putRows, input } = await createShop();
    await putRows({ shops: [buildShop()] });
    await expect(mutate(recordBankPayouts, input)).rejects.toThrow('shop.iban is null');
  });

  it('refuses a shop that is not in euros', async () => {
    const { mutate, putRows, input } = await createShop();
    await putRows({ shops: [buildShop({ currency: 'GBP' })] });
    await expect(mutate(recordBankPayouts, input)).rejects.toThrow('currency is GBP');
  });
});

describe('voidBankPayouts', () => {
  it('makes each amount due again once, also when one payout was already voided', async () => {
    const { db, mutate, input } = await createShop();
    await mutate(recordBankPayouts, input);
    const [firstPayout] = await listBatchPayouts(db, input.batchId);
    await mutate(voidPayout, { payoutId: firstPayout!.id, reason: '' });
    await mutate(voidBankPayouts, input.batchId);
    const candidates = await listBankCandidates(db, TEST_DATE);
    expect(candidates.map((candidate) => candidate.amountCents)).toEqual([6300, 299, 298]);
  });
});
