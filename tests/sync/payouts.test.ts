import { randomUUID } from 'node:crypto';

import { recordBankPayouts, setBankAccount } from '@/db/mutations/bankPayouts';
import { createConsignor } from '@/db/mutations/consignors';
import { createItem } from '@/db/mutations/items';
import { addAdjustment, keepDuplicatePayout, voidPayout } from '@/db/mutations/payouts';
import { getBalanceCents } from '@/db/queries/balances';
import { listBankCandidates, listBatchPayouts } from '@/db/queries/bankPayouts';
import { listOpenDuplicates } from '@/db/queries/payouts';
import { getStatement } from '@/db/queries/statement';
import { renderSepaFile } from '@/documents/sepaFile';

import { payOut } from '../helpers/payOut';
import { sellItems } from '../helpers/sellItems';
import { startServer, type TestServer } from '../helpers/startServer';
import type { TestDevice } from '../helpers/TestDevice';
import { createDevicePair, syncInTurn } from './fixtures';

const IBAN = 'DE89370400440532013000';

let server: TestServer;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

/** Two devices that both know a consignor's coat of 100.00 at 40%. */
async function startShop() {
  const [first, second] = await createDevicePair(server.apiUrl);
  const consignorId = await first.mutate(createConsignor, { name: 'Anna Weber', iban: IBAN });
  const fields = { title: 'Coat', priceCents: 10000, consignorId, commissionPct: 40 };
  const coat = await first.mutate(createItem, fields);
  const syncAll = () => syncInTurn(first, second, first);
  const getBalances = () =>
    Promise.all([first, second].map(({ db }) => getBalanceCents(db, consignorId)));
  const addCredit = (device: TestDevice, amountCents: number) =>
    device.mutate(addAdjustment, {
      adjustmentId: randomUUID(),
      consignorId,
      amountCents,
      reason: 'Lost belt',
    });
  await syncAll();
  return { first, second, consignorId, coatId: coat.id, syncAll, getBalances, addCredit };
}

async function startShopWithDuplicate() {
  const shop = await startShop();
  const { first, second, consignorId } = shop;
  await first.mutate(sellItems, [shop.coatId]);
  await shop.syncAll();
  const originalId = await first.mutate(payOut, { consignorId });
  const duplicateId = await second.mutate(payOut, { consignorId });
  await shop.syncAll();
  return { ...shop, originalId, duplicateId };
}

it('gives both devices the same statement for a line found in conflict after its payout', async () => {
  const { first, second, consignorId, coatId, syncAll, addCredit } = await startShop();
  await first.mutate(sellItems, [coatId]);
  await second.mutate(sellItems, [coatId]);
  await second.mutate(payOut, { consignorId });
  await syncAll();
  await addCredit(second, 1500);
  const payoutId = await second.mutate(payOut, { consignorId });
  const unsyncedStatement = await getStatement(second.db, payoutId);
  await syncAll();

  expect(unsyncedStatement?.entries).toMatchObject([
    { amountCents: -6000, reason: 'conflict' },
    { amountCents: 6000 },
    { amountCents: 1500 },
  ]);
  expect(await getStatement(first.db, payoutId)).toEqual(unsyncedStatement);
});

describe('a payout recorded on two devices', () => {
  it('is stored twice and shown to the owner', async () => {
    const { first, duplicateId, getBalances } = await startShopWithDuplicate();
    expect(await listOpenDuplicates(first.db)).toMatchObject([{ id: duplicateId }]);
    expect(await getBalances()).toEqual([-6000, -6000]);
  });

  it.each(['originalId', 'duplicateId'] as const)('is settled by voiding %s', async (idName) => {
    const shop = await startShopWithDuplicate();
    await shop.first.mutate(voidPayout, { payoutId: shop[idName], reason: '' });
    await shop.syncAll();
    expect(await listOpenDuplicates(shop.second.db)).toEqual([]);
    expect(await shop.getBalances()).toEqual([0, 0]);
  });

  it('counts one void when both devices void it', async () => {
    const { first, second, duplicateId, syncAll, getBalances } = await startShopWithDuplicate();
    await first.mutate(voidPayout, { payoutId: duplicateId, reason: '' });
    await second.mutate(voidPayout, { payoutId: duplicateId, reason: '' });
    await syncAll();
    expect(await getBalances()).toEqual([0, 0]);
    const movements = await second.listRows('cashMovements');
    expect(movements.reduce((total, { amountCents }) => total + amountCents, 0)).toBe(-6000);
  });

  it('is deducted from the next payout when the owner keeps both', async () => {
    const { first, second, consignorId, duplicateId, syncAll, addCredit } =
      await startShopWithDuplicate();
    await first.mutate(keepDuplicatePayout, duplicateId);
    await addCredit(first, 10000);
    const payoutId = await first.mutate(payOut, { consignorId });
    await syncAll();
    expect((await getStatement(second.db, payoutId))?.payout.amountCents).toBe(4000);
    expect(await listOpenDuplicates(second.db)).toEqual([]);
  });
});

describe('a transfer file', () => {
  const localization = { language: 'de', locale: 'de-CH' };

  async function startShopWithBatch() {
    const { first, second, coatId, syncAll } = await startShop();
    await first.mutate(sellItems, [coatId]);
    await first.mutate(setBankAccount, { iban: IBAN, bic: 'COBADEFFXXX' });
    const [batchId, periodTo] = [randomUUID(), '2099-12-31'];
    const selections = await listBankCandidates(first.db, periodTo);
    await first.mutate(recordBankPayouts, { batchId, periodTo, localization, selections });
    const originalFile = renderSepaFile(await listBatchPayouts(first.db, batchId));
    await syncAll();
    return { second, batchId, originalFile };
  }

  it("syncs with its payouts and the shop's account", async () => {
    const { second } = await startShopWithBatch();
    expect(await second.listRows('payouts')).toMatchObject([
      { amountCents: 6000, iban: IBAN, localization },
    ]);
    expect(await second.listRows('shops')).toMatchObject([{ iban: IBAN, bic: 'COBADEFFXXX' }]);
  });

  it('is the same text on another device', async () => {
    const { second, batchId, originalFile } = await startShopWithBatch();
    expect(renderSepaFile(await listBatchPayouts(second.db, batchId))).toBe(originalFile);
  });
});
