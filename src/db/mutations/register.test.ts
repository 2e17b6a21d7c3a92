import type { Sale } from '@/db/schema';
import type { SyncedRows } from '@/db/syncedTables';

import {
  buildCashMovement,
  buildMember,
  buildRegisterClosing,
  LOCATION_ID,
} from '../../../tests/helpers/builders';
import { buildRefundConflictRows, buildSaleRows, mergeRows } from '../../../tests/helpers/saleRows';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { getClosingDetail, listClosings, listClosingsInPeriod } from '../queries/registerClosings';
import { countUncountedSales, findOpenDay } from '../queries/registerDay';
import { resolveDuplicateRefund } from './refunds';
import {
  createRegisterClosing,
  openRegister,
  openRegisterRetroactively,
  recordCashMovement,
  RegisterStateError,
} from './register';

const getInstant = (time: string, date = '2027-03-15') => `${date}T${time}:00.000Z`;

/** A cash sale of 25.00. */
const buildSaleAt = (time: string, fields: Partial<Sale> = {}) =>
  buildSaleRows({ createdAt: getInstant(time, fields.businessDate), ...fields });

/** Opens at 08:00 with 100.00, and sets the clock to 18:00. */
async function startDay() {
  const shop = await createTestDatabase();
  shop.adapters.clock.setTime(getInstant('08:00'));
  await shop.putRows({
    cashMovements: [
      buildCashMovement({ kind: 'opening', amountCents: 10000, createdAt: getInstant('08:00') }),
    ],
  });
  shop.adapters.clock.setTime(getInstant('18:00'));
  return {
    ...shop,
    getTotals: async () => (await findOpenDay(shop.db, LOCATION_ID))?.totals,
    close: (countedCashCents = 10000) =>
      shop.mutate(createRegisterClosing, { countedCashCents, note: '' }),
  };
}

describe('the open day', () => {
  it('expects opening cash + cash sales − cash refunds − cash payouts ± movements', async () => {
    const { putRows, mutate, getTotals } = await startDay();
    await putRows(
      mergeRows(
        buildRefundConflictRows(),
        buildSaleAt('09:00'),
        buildSaleAt('09:10', { method: 'card' }),
        {
          cashMovements: [buildCashMovement({ kind: 'payout', amountCents: -600 })],
        },
      ),
    );
    await mutate(recordCashMovement, { kind: 'in', amountCents: 70, reason: 'Change' });
    await mutate(recordCashMovement, { kind: 'out', amountCents: 8, reason: 'Stamp' });
    expect(await getTotals()).toEqual({
      openingCashCents: 10000,
      cashSalesCents: 5000,
      cardSalesCents: 2500,
      otherSalesCents: 0,
      cashRefundsCents: 5000,
      cardRefundsCents: 0,
      otherRefundsCents: 0,
      cashPayoutsCents: 600,
      cashInCents: 70,
      cashOutCents: 8,
      expectedCashCents: 9462,
    });
  });

  it('counts each part of a split payment under its method', async () => {
    const { putRows, getTotals } = await startDay();
    await putRows(
      buildSaleAt('09:00', {
        method: 'split',
        cashCents: 1000,
        cardCents: 1500,
        cashReceivedCents: 2000,
      }),
    );
    expect(await getTotals()).toMatchObject({ cashSalesCents: 1000, cardSalesCents: 1500 });
  });

  it('leaves out a voided refund', async () => {
    const { putRows, mutate, getTotals } = await startDay();
    await putRows(buildRefundConflictRows());
    await mutate(resolveDuplicateRefund, { lineId: 'duplicate-line', resolution: 'void' });
    expect((await getTotals())?.cashRefundsCents).toBe(2500);
  });

  it.each([
    ['a sale before the opening', buildSaleAt('07:59')],
    ['a sale at another location', buildSaleAt('09:00', { locationId: 'branch' })],
    ['a second device’s opening', { cashMovements: [buildCashMovement({ kind: 'opening' })] }],
  ])('leaves out %s', async (_title, rows) => {
    const { putRows, getTotals } = await startDay();
    await putRows(rows);
    expect((await getTotals())?.expectedCashCents).toBe(10000);
  });

  it('cannot be opened again', async () => {
    const { mutate } = await startDay();
    await expect(mutate(openRegister, 5000)).rejects.toThrow(RegisterStateError);
  });
});

describe('openRegisterRetroactively', () => {
  async function getExpectedCashCents(rows: SyncedRows) {
    const { adapters, mutate, db } = await createTestDatabase(rows);
    adapters.clock.setTime(getInstant('18:00'));
    await mutate(openRegisterRetroactively, 10000);
    return (await findOpenDay(db, LOCATION_ID))?.totals.expectedCashCents;
  }

  it('counts a cash payout that preceded the first sale', async () => {
    const payout = { kind: 'payout', amountCents: -600, createdAt: getInstant('08:30') } as const;
    const rows = mergeRows(buildSaleAt('09:00'), { cashMovements: [buildCashMovement(payout)] });
    expect(await getExpectedCashCents(rows)).toBe(11900);
  });

  it('leaves out the sales of an earlier date', async () => {
    const earlierSale = buildSaleAt('09:00', { businessDate: '2027-03-14' });
    expect(await getExpectedCashCents(mergeRows(earlierSale, buildSaleAt('09:00')))).toBe(12500);
  });

  it('leaves out the sales before the last close', async () => {
    const registerClosings = [buildRegisterClosing({ createdAt: getInstant('12:00') })];
    const rows = mergeRows(buildSaleAt('09:00'), buildSaleAt('13:00'), { registerClosings });
    expect(await getExpectedCashCents(rows)).toBe(12500);
  });

  it('counts an earlier sale of that date that syncs after the opening', async () => {
    const { adapters, mutate, putRows, db } = await createTestDatabase(buildSaleAt('09:00'));
    adapters.clock.setTime(getInstant('18:00'));
    await mutate(openRegisterRetroactively, 10000);
    await putRows(buildSaleAt('08:30'));
    expect((await findOpenDay(db, LOCATION_ID))?.totals.expectedCashCents).toBe(15000);
  });
});

describe('a closed day’s sale from a device whose clock ran ahead', () => {
  /** Closes at 18:00 with a sale that is dated 19:00. */
  async function closeWithFutureSale() {
    const shop = await startDay();
    await shop.putRows(buildSaleAt('19:00'));
    await shop.close();
    return shop;
  }

  it('is not offered to the next opening', async () => {
    const { db } = await closeWithFutureSale();
    const locationDate = { locationId: LOCATION_ID, businessDate: '2027-03-15', timeZone: 'UTC' };
    expect(await countUncountedSales(db, locationDate)).toBe(0);
  });

  it.each([openRegister, openRegisterRetroactively])(
    'is not counted again after %p',
    async (mutation) => {
      const { mutate, getTotals } = await closeWithFutureSale();
      await mutate(mutation, 5000);
      expect((await getTotals())?.expectedCashCents).toBe(5000);
    },
  );

  it('is not late on the next closing', async () => {
    const { mutate, close, db } = await closeWithFutureSale();
    await mutate(openRegister, 5000);
    expect((await getClosingDetail(db, await close()))?.late.recordCount).toBe(0);
  });
});

describe('createRegisterClosing', () => {
  it('refuses a second close', async () => {
    const { close } = await startDay();
    await close();
    await expect(close()).rejects.toThrow(RegisterStateError);
  });

  it('is allowed for staff', async () => {
    const { close, putRows, db } = await startDay();
    await putRows({ members: [buildMember({ role: 'staff' })] });
    await close(9900);
    expect((await listClosings(db, LOCATION_ID)).rows).toMatchObject([
      { expectedCashCents: 10000, countedCashCents: 9900 },
    ]);
  });

  it('starts the next day from its own opening cash', async () => {
    const { close, putRows, mutate, getTotals } = await startDay();
    await putRows(buildSaleAt('09:00'));
    await close();
    await mutate(openRegister, 5000);
    expect((await getTotals())?.expectedCashCents).toBe(5000);
  });

  it('dates a closing after midnight to the day of its opening', async () => {
    const { close, adapters, db } = await startDay();
    adapters.clock.setTime(getInstant('07:00', '2027-03-16'));
    await close();
    expect(await listClosingsInPeriod(db, { from: '2027-03-15', to: '2027-03-15' })).toHaveLength(
      1,
    );
  });
});

describe('a closed day', () => {
  async function getDetailAfter(...lateRows: ReturnType<typeof mergeRows>[]) {
    const { close, putRows, db } = await startDay();
    await putRows(buildSaleAt('09:00'));
    const closingId = await close(15000);
    await putRows(mergeRows(...lateRows));
    return (await getClosingDetail(db, closingId))!;
  }

  it('keeps its figures when a sale syncs late', async () => {
    const { closing } = await getDetailAfter(buildSaleAt('17:00'));
    expect(closing).toMatchObject({ expectedCashCents: 12500, saleCount: 1, lateSaleCount: 1 });
  });

  it('shows a sale that synced late, with its cash', async () => {
    const { late } = await getDetailAfter(buildSaleAt('17:00', { id: 'late' }));
    expect(late).toMatchObject({ entries: [{ id: 'late' }], cashCents: 2500 });
  });

  it('shows a sale made after the count, without adding its cash', async () => {
    const { late } = await getDetailAfter(buildSaleAt('18:30'));
    expect(late).toMatchObject({ recordCount: 1, cashCents: 0 });
  });

  it('shows a late cash payout', async () => {
    const { late } = await getDetailAfter({
      cashMovements: [buildCashMovement({ kind: 'payout', amountCents: -600 })],
    });
    expect(late).toMatchObject({ recordCount: 1, cashCents: -600 });
  });

  it('leaves a sale after the next opening to that day', async () => {
    const { late } = await getDetailAfter(buildSaleAt('19:30'), {
      cashMovements: [buildCashMovement({ kind: 'opening', createdAt: getInstant('19:00') })],
    });
    expect(late.recordCount).toBe(0);
  });

  it('shows a sale that only another device’s closing of the same day lists', async () => {
    const otherClosing = buildRegisterClosing({
      createdAt: getInstant('17:30'),
      saleIds: ['late'],
    });
    const { late } = await getDetailAfter(buildSaleAt('17:00', { id: 'late' }), {
      registerClosings: [otherClosing],
    });
    expect(late.recordCount).toBe(1);
  });

  it('does not show the next date’s sales', async () => {
    const { late } = await getDetailAfter(buildSaleAt('09:00', { businessDate: '2027-03-16' }));
    expect(late.recordCount).toBe(0);
  });
});
