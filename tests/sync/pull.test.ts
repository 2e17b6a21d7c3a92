import type { MutationContext } from '@/db/mutations/context';
import { TABLE_KEYS } from '@/db/syncedTables';
import { beginFullPull } from '@/sync/fullPull';

import { buildProblem } from '../../dev/memory-server/MemoryServer';
import * as builders from '../helpers/builders';
import { addItem, editItem, sellItem, startShop, startUnsyncedShop } from './fixtures';

const { buildConsignor, buildItem, buildLocation, buildMember, buildPayout, buildShopRows } =
  builders;
const item = buildItem();
const readContext = (context: MutationContext) => Promise.resolve(context);

it('stores a pulled row of every table unchanged', async () => {
  const rows = {
    shops: [builders.buildShop({ vatRatePct: 5.5 })],
    members: [buildMember()],
    devices: [builders.buildDevice()],
    locations: [buildLocation({ id: builders.LOCATION_ID, latitude: 45.764043 })],
    categories: [builders.buildCategory({ name: '007' })],
    containers: [builders.buildContainer()],
    items: [buildItem({ title: `L'été "90" 🧥\\`, photoIds: ['first', 'second'] })],
    itemEvents: [builders.buildItemEvent()],
    photos: [builders.buildPhoto()],
    consignors: [buildConsignor()],
    contracts: [builders.buildContract({ parties: builders.buildParties() })],
    sales: [builders.buildSale()],
    saleLines: [builders.buildSaleLine({ refunded: true })],
    refunds: [builders.buildRefund()],
    refundLines: [builders.buildRefundLine()],
    payouts: [buildPayout()],
    consignorAdjustments: [builders.buildConsignorAdjustment({ amountCents: -999_999_999_999 })],
    heldCarts: [builders.buildHeldCart({ cartDiscount: { kind: 'percentage', percentage: 5 } })],
    cashMovements: [builders.buildCashMovement()],
    registerClosings: [builders.buildRegisterClosing()],
  };
  const { device } = await startShop(rows);
  for (const key of TABLE_KEYS) expect(await device.listRows(key)).toEqual(rows[key]);
});

describe('an interrupted first sync', () => {
  async function interruptFirstSync() {
    const { server, device } = await startUnsyncedShop({ items: [item] });
    server.shop.pageSize = 2;
    server.intercept = ({ query }) =>
      query.has('since') ? buildProblem(500, 'internal_error') : undefined;
    await device.session.syncNow();
    server.intercept = () => undefined;
    return { server, device };
  }

  it('reports its progress', async () => {
    const { device } = await interruptFirstSync();
    expect(device.status).toMatchObject({
      isFirstSyncComplete: false,
      firstSyncProgressRatio: 0.5,
    });
  });

  it('resumes after a restart', async () => {
    const { server, device } = await interruptFirstSync();
    await device.restart();
    server.requests.length = 0;
    await device.sync();
    expect(server.requests.map(({ path }) => path)).toEqual(['/devices', '/sync/pull']);
    expect(device.status.isFirstSyncComplete).toBe(true);
  });
});

it('pulls a page again when it could not be stored', async () => {
  const { server, device } = await startShop();
  server.shop.putRows({ items: [item] });
  device.adapters.databases.failNextWrite(/"items"/);
  await expect(device.sync()).rejects.toThrow();
  await device.sync();
  expect(await device.listRows('items')).toEqual([item]);
});

it('does not overwrite a sale that was written during the pull', async () => {
  const { server, device } = await startShop({ items: [item] });
  server.shop.putRows({ items: [{ ...item, title: 'Renamed' }] });
  server.beforeReply = () => device.mutate(sellItem, item.id);
  await device.sync();
  expect(await device.listRows('items')).toMatchObject([{ status: 'sold' }]);
});

it('receives a skipped row once its change is pushed', async () => {
  const { server, device } = await startShop({ items: [item] });
  server.shop.putRows({ items: [{ ...item, title: 'Renamed' }] });
  server.beforeReply = () => device.mutate(editItem, { id: item.id, priceCents: 900 });
  await device.sync();
  server.beforeReply = () => undefined;
  await device.sync();
  expect(await device.listRows('items')).toMatchObject([{ title: 'Renamed', priceCents: 900 }]);
});

it('corrects the time of a mutation by the server clock', async () => {
  const { server, device } = await startUnsyncedShop();
  device.adapters.clock.setTime('2027-03-14T10:00:00Z');
  server.getServerTime = () => new Date('2027-03-15T10:00:00Z');
  await device.sync();
  device.adapters.clock.advanceTime(60_000);
  expect(await device.mutate(readContext, undefined)).toMatchObject({
    now: '2027-03-15T10:01:00.000Z',
    businessDate: '2027-03-15',
  });
});

it('returns to the right business date after a clock that ran a day fast', async () => {
  const { server, device } = await startUnsyncedShop();
  device.adapters.clock.setTime('2027-03-15T10:00:00Z');
  server.getServerTime = () => new Date('2027-03-15T10:00:00Z');
  await device.sync();
  device.adapters.clock.setTime('2027-03-16T10:00:00Z');
  await device.mutate(addItem, 'Scarf');
  await device.sync();
  expect(await device.mutate(readContext, undefined)).toMatchObject({
    now: '2027-03-16T10:00:00.001Z',
    businessDate: '2027-03-15',
  });
});

it('keeps its location when the shop gets a second one', async () => {
  const { server, device } = await startShop();
  server.shop.putRows({ locations: [buildLocation({ name: 'Annex' })] });
  await device.sync();
  const locationId = await device.session.mutate((context) => context.getLocationId());
  expect(locationId).toBe(builders.LOCATION_ID);
});

it('drops the rows that a demoted member no longer receives', async () => {
  const consignor = buildConsignor({ iban: 'FR7630006000011234567890189' });
  const { server, device } = await startShop({ consignors: [consignor], payouts: [buildPayout()] });
  const staff = buildMember({ role: 'staff' });
  const staffRows = buildShopRows({ members: [staff], consignors: [{ ...consignor, iban: null }] });
  server.shop.putRows({ members: [staff] });
  server.intercept = ({ query }) => {
    if (!query.has('since')) server.shop.restoreBackup(staffRows);
  };
  await device.sync();
  expect(await device.listRows('payouts')).toEqual([]);
  expect(await device.listRows('consignors')).toMatchObject([{ iban: null }]);
});

describe('after a restore', () => {
  it('resends an accepted sale', async () => {
    const { server, device } = await startShop({ items: [item] });
    const saleId = await device.mutate(sellItem, item.id);
    await device.sync();
    server.shop.restoreBackup(buildShopRows({ items: [item] }));
    await device.sync();
    expect(server.shop.getRows('sales')).toMatchObject([{ id: saleId }]);
    expect(await device.listRows('sales')).toMatchObject([{ id: saleId }]);
  });

  it('resends a sale when the restore interrupts a pull from the start', async () => {
    const { server, device } = await startShop({ items: [item] });
    await device.mutate(sellItem, item.id);
    await device.sync();
    await device.session.database.runTransaction(beginFullPull);
    server.shop.restoreBackup(buildShopRows({ items: [item] }));
    await device.sync();
    expect(server.shop.getRows('sales')).toHaveLength(1);
  });

  it('resends a sale when a second restore interrupts the recovery', async () => {
    const { server, device } = await startShop({ items: [item] });
    await device.mutate(sellItem, item.id);
    await device.sync();
    server.shop.restoreBackup(buildShopRows({ items: [item] }));
    device.adapters.network.dropNextResponse(/pull$/);
    await device.session.syncNow();
    server.shop.restoreBackup(buildShopRows({ items: [item] }));
    await device.sync();
    expect(server.shop.getRows('sales')).toHaveLength(1);
  });

  it('registers again with its register code', async () => {
    const { server, device } = await startShop();
    server.shop.restoreBackup(buildShopRows());
    await device.sync();
    const registrations = server.requests.filter(({ path }) => path === '/devices');
    expect(registrations.map(({ body }) => body.registerCode)).toEqual([undefined, 'A']);
  });

  describe('with a rejected sale of an item that the server no longer has', () => {
    async function acceptSaleAfterRestore() {
      const { server, device } = await startShop({ items: [item] });
      server.shop.decideOutcome = () => ({ outcome: 'rejected', code: 'plan_limit' });
      await device.mutate(sellItem, item.id);
      server.shop.restoreBackup(buildShopRows());
      await device.sync();
      server.shop.decideOutcome = () => ({ outcome: 'accepted' });
      await device.sync();
      return device;
    }

    it('deletes the item once the sale is accepted', async () => {
      expect(await (await acceptSaleAfterRestore()).listRows('items')).toEqual([]);
    });

    it('keeps the sale', async () => {
      expect(await (await acceptSaleAfterRestore()).listRows('sales')).toHaveLength(1);
    });
  });

  it('deletes rows that the server no longer has', async () => {
    const { server, device } = await startShop({ items: [item] });
    server.shop.restoreBackup(buildShopRows());
    await device.sync();
    expect(await device.listRows('items')).toEqual([]);
  });

  it('keeps the rows of a resent sale that is rejected', async () => {
    const { server, device } = await startShop({ items: [item] });
    await device.mutate(sellItem, item.id);
    await device.sync();
    server.shop.restoreBackup(buildShopRows());
    server.shop.decideOutcome = () => ({ outcome: 'rejected', code: 'unknown_reference' });
    await device.sync();
    expect(await device.listRows('saleLines')).toHaveLength(1);
  });

  it.each([
    [6, 2],
    [8, 1],
  ])(
    'has sent a change that was accepted %i days ago %i times',
    async (dayCount, expectedCount) => {
      const { server, device } = await startShop();
      await device.mutate(addItem, 'Scarf');
      await device.sync();
      server.getServerTime = () => new Date(Date.now() + dayCount * 86_400_000);
      await device.sync();
      server.shop.restoreBackup(buildShopRows());
      await device.sync();
      expect(server.pushedChanges).toHaveLength(expectedCount);
    },
  );
});
