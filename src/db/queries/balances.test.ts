import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import { addPlainDays } from '@/domain/period';

import { buildConsignor, buildItem, TEST_DATE } from '../../../tests/helpers/builders';
import { preparePayout } from '../../../tests/helpers/payOut';
import { payForCart } from '../../../tests/helpers/sellItems';
import { createTestDatabase, type TestDatabase } from '../../../tests/helpers/testDatabase';
import { addItemToCart, setDiscount } from '../mutations/cart';
import { addAdjustment, recordPayout, voidPayout } from '../mutations/payouts';
import { createRefund } from '../mutations/refunds';
import { assignSaleLineItem, keepSaleLine } from '../mutations/saleLines';
import { payouts, saleLines } from '../schema';
import { getBalanceCents } from './balances';
import { listBankCandidates } from './bankPayouts';
import { getOpenBalance, getPayoutPreview } from './ledger';

const CONSIGNORS = [buildConsignor(), buildConsignor()];

interface ModelLine {
  id: string;
  saleId: string;
  netCents: number;
  consignorId: string | null;
  commissionBasisPoints: number;
  state: 'earning' | 'conflict' | 'refunded';
}

/** The test's own account of what happened. It uses none of the app's calculations. */
interface Model {
  dayIndex: number;
  lines: ModelLine[];
  adjustments: { consignorId: string; amountCents: number }[];
  payouts: { id: string; consignorId: string; amountCents: number; isVoided: boolean }[];
}

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...(['sell', 'sell', 'sell', 'pay', 'pay', 'refund', 'conflict', 'conflict'] as const),
    ...(['keep', 'reassign', 'adjust', 'payTwice', 'voidPayout', 'advanceDay'] as const),
  ),
  consignorId: fc.constantFrom(...CONSIGNORS.map(({ id }) => id)),
  targetIndex: fc.nat(20),
  priceCents: fc.integer({ min: 0, max: 50_000 }),
  discountPct: fc.integer({ min: 0, max: 100 }),
  commissionBasisPoints: fc.integer({ min: 0, max: 10_000 }),
  adjustmentCents: fc.integer({ min: -5000, max: 5000 }),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Action = (shop: TestDatabase, model: Model, step: Step) => Promise<void>;

function calculateExpectedBalance(model: Model, consignorId: string) {
  const amounts = [
    ...model.lines
      .filter((line) => line.state === 'earning')
      .map((line) => ({
        ...line,
        amountCents: Math.floor(
          (line.netCents * (10_000 - line.commissionBasisPoints) + 5000) / 10_000,
        ),
      })),
    ...model.adjustments,
    ...model.payouts
      .filter((payout) => !payout.isVoided)
      .map((payout) => ({ ...payout, amountCents: -payout.amountCents })),
  ];
  return sumAmounts(amounts.filter((row) => row.consignorId === consignorId));
}

function sumAmounts(rows: { amountCents: number }[]) {
  return rows.reduce((total, row) => total + row.amountCents, 0);
}

function pickLine(model: Model, { targetIndex }: Step, ...states: ModelLine['state'][]) {
  const lines = model.lines.filter((line) => states.includes(line.state));
  return lines[targetIndex % lines.length];
}

async function addItem(
  shop: TestDatabase,
  { consignorId, priceCents, commissionBasisPoints }: Step,
) {
  const item = buildItem({ consignorId, priceCents, commissionPct: commissionBasisPoints / 100 });
  await shop.putRows({ items: [item] });
  return item.id;
}

const ACTIONS: Record<Step['action'], Action> = {
  async sell(shop, model, step) {
    const amountCents = Math.floor((step.priceCents * step.discountPct) / 100);
    await shop.mutate(addItemToCart, { itemId: await addItem(shop, step) });
    await shop.mutate(setDiscount, { lineId: null, discount: { kind: 'amount', amountCents } });
    const saleId = await shop.mutate(payForCart, undefined);
    const [line] = await shop.db.select().from(saleLines).where(eq(saleLines.saleId, saleId));
    const netCents = step.priceCents - amountCents;
    model.lines.push({ ...step, id: line!.id, saleId, netCents, state: 'earning' });
  },
  async refund(shop, model, step) {
    const line = pickLine(model, step, 'earning', 'conflict');
    if (!line) return;
    const lines = [{ saleLineId: line.id, removeItem: false }];
    await shop.mutate(createRefund, { saleId: line.saleId, lines, method: 'cash', reason: '' });
    line.state = 'refunded';
  },
  async conflict(shop, model, step) {
    const line = pickLine(model, step, 'earning');
    if (!line) return;
    const [row] = await shop.db.select().from(saleLines).where(eq(saleLines.id, line.id));
    await shop.putRows({ saleLines: [{ ...row!, conflictStatus: 'open' }] });
    line.state = 'conflict';
  },
  async keep(shop, model, step) {
    const line = pickLine(model, step, 'conflict');
    if (!line) return;
    await shop.mutate(keepSaleLine, line.id);
    Object.assign(line, { state: 'earning', consignorId: null });
  },
  async reassign(shop, model, step) {
    const line = pickLine(model, step, 'conflict');
    if (!line) return;
    await shop.mutate(assignSaleLineItem, { lineId: line.id, itemId: await addItem(shop, step) });
    const { consignorId, commissionBasisPoints } = step;
    Object.assign(line, { state: 'earning', consignorId, commissionBasisPoints });
  },
  async adjust(shop, model, { consignorId, adjustmentCents: amountCents }) {
    const adjustmentId = randomUUID();
    await shop.mutate(addAdjustment, { adjustmentId, consignorId, amountCents, reason: 'Agreed' });
    model.adjustments.push({ consignorId, amountCents });
  },
  async pay(shop, model, { consignorId, targetIndex }) {
    const daysBack = targetIndex % 2;
    const periodTo = addPlainDays(TEST_DATE, model.dayIndex - daysBack);
    const input = await shop.mutate(preparePayout, { consignorId, periodTo });
    if (input.amountCents <= 0) return;
    await shop.mutate(recordPayout, input);
    // Up to today, a payout must be the whole balance.
    const amountCents = daysBack ? input.amountCents : calculateExpectedBalance(model, consignorId);
    model.payouts.push({ id: input.payoutId, consignorId, amountCents, isVoided: false });
  },
  async payTwice(shop, model) {
    const payout = model.payouts.at(-1);
    if (!payout) return;
    const [row] = await shop.db.select().from(payouts).where(eq(payouts.id, payout.id));
    const id = randomUUID();
    await shop.putRows({ payouts: [{ ...row!, id }] });
    model.payouts.push({ ...payout, id, isVoided: false });
  },
  async voidPayout(shop, model, { targetIndex }) {
    const payout = model.payouts[targetIndex % model.payouts.length];
    if (!payout) return;
    await shop.mutate(voidPayout, { payoutId: payout.id, reason: '' });
    payout.isVoided = true;
  },
  advanceDay(shop, model) {
    model.dayIndex += 1;
    shop.adapters.clock.setTime(`${addPlainDays(TEST_DATE, model.dayIndex)}T10:00:00.000Z`);
    return Promise.resolve();
  },
};

async function expectStatementsToAddUp({ db }: TestDatabase) {
  for (const payout of await db.select().from(payouts)) {
    expect(sumAmounts(payout.entries)).toBe(payout.amountCents);
    for (const entry of payout.entries.filter(({ netCents }) => netCents !== null)) {
      const exactShareCents = (entry.netCents! * (100 - entry.commissionPct!)) / 100;
      expect(Math.abs(Math.abs(entry.amountCents) - exactShareCents)).toBeLessThan(0.501);
    }
  }
}

async function expectBankCandidatesToMatchDrafts({ db }: TestDatabase, periodTo: string) {
  const candidates = await listBankCandidates(db, periodTo);
  for (const { id } of CONSIGNORS) {
    const { amountCents, balanceCents } = (await getPayoutPreview(db, id, periodTo))!;
    const candidate = candidates.find(({ consignorId }) => consignorId === id);
    const isDue = amountCents > 0 && balanceCents > 0;
    expect(candidate?.amountCents).toBe(isDue ? amountCents : undefined);
  }
}

/** Runs random sequences of steps on new shops, and calls `checkShop` after every step. */
function checkRandomSteps(
  runCount: number,
  checkShop: (shop: TestDatabase, model: Model, isLastStep: boolean) => Promise<void>,
) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 50 }),
    async (steps) => {
      const shop = await createTestDatabase({ consignors: CONSIGNORS });
      const model: Model = { dayIndex: 0, lines: [], adjustments: [], payouts: [] };
      for (const [index, step] of steps.entries()) {
        await ACTIONS[step.action](shop, model, step);
        await checkShop(shop, model, index === steps.length - 1);
      }
    },
  );
  return fc.assert(property, { seed: 2027, numRuns: runCount, endOnFailure: true });
}

it('keeps each balance equal to an independent calculation and each statement summing up', async () => {
  await checkRandomSteps(25, async (shop, model, isLastStep) => {
    for (const { id } of CONSIGNORS) {
      const expectedCents = calculateExpectedBalance(model, id);
      expect(await getBalanceCents(shop.db, id)).toBe(expectedCents);
      expect(sumAmounts((await getOpenBalance(shop.db, id)).entries)).toBe(expectedCents);
    }
    if (isLastStep) await expectStatementsToAddUp(shop);
  });
});

it("offers each bank candidate the amount of that consignor's own payout, up to any date", async () => {
  await checkRandomSteps(15, async (shop, model) => {
    for (let dayIndex = -1; dayIndex <= model.dayIndex; dayIndex += 1) {
      await expectBankCandidatesToMatchDrafts(shop, addPlainDays(TEST_DATE, dayIndex));
    }
  });
});
