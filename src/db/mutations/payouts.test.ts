import { randomUUID } from 'node:crypto';

import {
  buildConsignor,
  buildItem,
  buildMember,
  buildSaleLine,
  buildShop,
  LOCATION_ID,
} from '../../../tests/helpers/builders';
import { payOut, preparePayout } from '../../../tests/helpers/payOut';
import { sellItems } from '../../../tests/helpers/sellItems';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { AccessDeniedError } from '../errors';
import { getBalanceCents, getPayoutsDue } from '../queries/balances';
import { PAGE_SIZE } from '../queries/page';
import { getPaidCents, listBalances } from '../queries/payouts';
import { getStatement } from '../queries/statement';
import { cashMovements, payouts, saleLines } from '../schema';
import { updateItem } from './items';
import { addAdjustment, PayoutChangedError, recordPayout, voidPayout } from './payouts';
import { createRefund } from './refunds';

const consignor = buildConsignor();
const consignorId = consignor.id;
const coat = buildItem({ title: 'Coat', priceCents: 10000, consignorId, commissionPct: 40 });
const dress = buildItem({ title: 'Dress', priceCents: 15000, consignorId, commissionPct: 40 });

/** A shop that has sold the coat: 100.00 at 40%. */
async function createShopWithSale() {
  const shop = await createTestDatabase({ consignors: [consignor], items: [coat, dress] });
  const saleId = await shop.mutate(sellItems, [coat.id]);
  const [line] = await shop.db.select().from(saleLines);
  const lines = [{ saleLineId: line!.id, removeItem: false }];
  return {
    ...shop,
    getBalance: () => getBalanceCents(shop.db, consignorId),
    refundCoat: () => shop.mutate(createRefund, { saleId, lines, method: 'cash', reason: '' }),
  };
}

describe('a balance', () => {
  it('is 60.00 after a sale of 100.00 at 40%', async () => {
    const { getBalance } = await createShopWithSale();
    expect(await getBalance()).toBe(6000);
  });

  it('is 0.00 after the refund', async () => {
    const { getBalance, refundCoat } = await createShopWithSale();
    await refundCoat();
    expect(await getBalance()).toBe(0);
  });

  it('is -60.00 after a refund that follows the payout', async () => {
    const { mutate, getBalance, refundCoat } = await createShopWithSale();
    await mutate(payOut, { consignorId });
    await refundCoat();
    expect(await getBalance()).toBe(-6000);
  });

  it('does not follow a later change of commission', async () => {
    const { mutate, getBalance } = await createShopWithSale();
    await mutate(updateItem, { id: coat.id, fields: { commissionPct: 10 } });
    expect(await getBalance()).toBe(6000);
  });

  it('drops a line that is deleted, as after a restore', async () => {
    const { database, getBalance } = await createShopWithSale();
    await database.runTransaction((db) => db.delete(saleLines));
    expect(await getBalance()).toBe(0);
  });

  it('counts an adjustment once when it is saved twice', async () => {
    const { mutate, getBalance } = await createShopWithSale();
    const input = {
      adjustmentId: randomUUID(),
      consignorId,
      amountCents: -800,
      reason: 'Cleaning',
    };
    await Promise.all([mutate(addAdjustment, input), mutate(addAdjustment, input)]);
    expect(await getBalance()).toBe(5200);
  });

  it('is listed when it is negative and the consignor is deleted', async () => {
    const { db, mutate, putRows, refundCoat } = await createShopWithSale();
    await mutate(payOut, { consignorId });
    await putRows({ consignors: [{ ...consignor, deletedAt: consignor.createdAt }] });
    await refundCoat();
    expect((await listBalances(db)).rows).toMatchObject([{ consignorId, balanceCents: -6000 }]);
  });

  it('is listed once across pages of equal balances', async () => {
    const consignors = Array.from({ length: PAGE_SIZE + 5 }, () => buildConsignor());
    const lines = consignors.map(({ id }) =>
      buildSaleLine({ consignorId: id, consignorShareCents: 1 }),
    );
    const { db } = await createTestDatabase({ consignors, saleLines: lines });
    const firstPage = await listBalances(db);
    const secondPage = await listBalances(db, firstPage.nextCursor);
    const listedIds = [...firstPage.rows, ...secondPage.rows].map((row) => row.consignorId);
    expect(listedIds.sort()).toEqual(consignors.map(({ id }) => id).sort());
  });

  it('does not reduce the total due when it is negative', async () => {
    const { db, mutate, putRows } = await createShopWithSale();
    const debtor = buildConsignor();
    await putRows({ consignors: [debtor] });
    const adjustment = { consignorId: debtor.id, amountCents: -1000, reason: 'Advance' };
    await mutate(addAdjustment, { ...adjustment, adjustmentId: randomUUID() });
    expect(await getPayoutsDue(db)).toEqual({ dueCents: 6000, consignorCount: 1 });
  });
});

describe('recordPayout', () => {
  it('carries a refund after the payout into the next statement', async () => {
    const { db, mutate, refundCoat } = await createShopWithSale();
    await mutate(payOut, { consignorId });
    await refundCoat();
    await mutate(sellItems, [dress.id]);
    expect(await getStatement(db, await mutate(payOut, { consignorId }))).toMatchObject({
      payout: { amountCents: 3000 },
      entries: [
        { kind: 'reversal', title: 'Coat', amountCents: -6000, reason: 'refunded' },
        { kind: 'sale', title: 'Dress', amountCents: 9000 },
      ],
    });
  });

  it('pays once when it is called twice', async () => {
    const { db, mutate } = await createShopWithSale();
    const input = await mutate(preparePayout, { consignorId });
    await Promise.all([mutate(recordPayout, input), mutate(recordPayout, input)]);
    expect(await db.$count(payouts)).toBe(1);
  });

  it('leaves a sale that arrived after the preview to the next payout', async () => {
    const { mutate, getBalance } = await createShopWithSale();
    const input = await mutate(preparePayout, { consignorId });
    await mutate(sellItems, [dress.id]);
    await mutate(recordPayout, input);
    expect(await getBalance()).toBe(9000);
  });

  it('refuses when a previewed line was refunded meanwhile', async () => {
    const { mutate, refundCoat } = await createShopWithSale();
    await mutate(sellItems, [dress.id]);
    const input = await mutate(preparePayout, { consignorId });
    await refundCoat();
    await expect(mutate(recordPayout, input)).rejects.toThrow(PayoutChangedError);
  });

  it('refuses an amount of zero', async () => {
    const { mutate, refundCoat } = await createShopWithSale();
    await refundCoat();
    await expect(mutate(payOut, { consignorId })).rejects.toThrow(PayoutChangedError);
  });

  it('writes a cash movement that names no consignor', async () => {
    const { db, mutate } = await createShopWithSale();
    await mutate(payOut, { consignorId, method: 'cash' });
    expect(await db.select().from(cashMovements)).toMatchObject([
      { kind: 'payout', amountCents: -6000, reason: '', locationId: LOCATION_ID },
    ]);
  });

  it('writes no cash movement for a transfer', async () => {
    const { db, mutate } = await createShopWithSale();
    await mutate(payOut, { consignorId, method: 'transfer' });
    expect(await db.$count(cashMovements)).toBe(0);
  });

  it('works on an expired plan', async () => {
    const { mutate, putRows, getBalance } = await createShopWithSale();
    await putRows({ shops: [buildShop({ plan: 'expired' })] });
    await mutate(payOut, { consignorId });
    expect(await getBalance()).toBe(0);
  });

  it('refuses staff', async () => {
    const { mutate, putRows } = await createShopWithSale();
    await putRows({ members: [buildMember({ role: 'staff' })] });
    await expect(mutate(payOut, { consignorId })).rejects.toThrow(AccessDeniedError);
  });

  it("keeps the consignor's name of that day", async () => {
    const { db, mutate, putRows } = await createShopWithSale();
    const payoutId = await mutate(payOut, { consignorId });
    await putRows({ consignors: [{ ...consignor, name: 'Claire Dubois' }] });
    expect((await getStatement(db, payoutId))?.payout.parties.consignorName).toBe('Claire Martin');
  });
});

describe('voidPayout', () => {
  async function createShopWithVoidedPayout() {
    const shop = await createShopWithSale();
    const input = { payoutId: await shop.mutate(payOut, { consignorId }), reason: 'Not collected' };
    await shop.mutate(voidPayout, input);
    return { ...shop, input };
  }

  it('returns the amount to the balance once', async () => {
    const { mutate, input, getBalance } = await createShopWithVoidedPayout();
    await mutate(voidPayout, input);
    expect(await getBalance()).toBe(6000);
  });

  it('returns the cash to the drawer', async () => {
    const { db } = await createShopWithVoidedPayout();
    const movements = await db.select().from(cashMovements).orderBy(cashMovements.createdAt);
    expect(movements.map((movement) => movement.amountCents)).toEqual([-6000, 6000]);
  });

  it('takes the payout out of the total paid', async () => {
    const { db } = await createShopWithVoidedPayout();
    expect(await getPaidCents(db, consignorId)).toBe(0);
  });
});
