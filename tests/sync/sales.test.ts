import { addCustomSaleLine } from '@/db/mutations/cart';
import { createConsignor } from '@/db/mutations/consignors';
import { createItem } from '@/db/mutations/items';
import { createRefund, resolveDuplicateRefund } from '@/db/mutations/refunds';
import { createRegisterClosing, openRegister, recordCashMovement } from '@/db/mutations/register';
import { assignSaleLineItem, keepSaleLine } from '@/db/mutations/saleLines';
import { listOpenConflicts } from '@/db/queries/conflicts';
import { getClosingDetail } from '@/db/queries/registerClosings';
import { getSaleDetail } from '@/db/queries/saleDetail';

import { payForCart, sellItems } from '../helpers/sellItems';
import { startServer, type TestServer } from '../helpers/startServer';
import type { TestDevice } from '../helpers/TestDevice';
import { createDevicePair, syncInTurn } from './fixtures';

const TABLE_KEYS = [
  'items',
  'sales',
  'saleLines',
  'refunds',
  'refundLines',
  'cashMovements',
  'registerClosings',
] as const;

let server: TestServer;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

async function startShop() {
  const [first, second] = await createDevicePair(server.apiUrl);
  const consignorId = await first.mutate(createConsignor, { name: 'Anna' });
  const addItem = async (title: string) =>
    (await first.mutate(createItem, { title, priceCents: 6000, consignorId, commissionPct: 30 }))
      .id;
  const itemIds = { watchId: await addItem('Watch'), clockId: await addItem('Clock') };
  const syncBoth = () => syncInTurn(first, second, first);
  await syncBoth();
  return { first, second, syncBoth, ...itemIds };
}

async function getFirstLineId(device: TestDevice, saleId: string) {
  return (await getSaleDetail(device.db, saleId))!.lines[0]!.id;
}

async function refundSale(device: TestDevice, saleId: string, removeItem = false) {
  const lines = [{ saleLineId: await getFirstLineId(device, saleId), removeItem }];
  await device.mutate(createRefund, { saleId, lines, method: 'cash', reason: 'Too small' });
}

async function startWithConflict() {
  const shop = await startShop();
  await shop.first.mutate(sellItems, [shop.watchId]);
  const saleId = await shop.second.mutate(sellItems, [shop.watchId]);
  await shop.syncBoth();
  return { ...shop, saleId, lineId: await getFirstLineId(shop.first, saleId) };
}

async function readRows(device: TestDevice) {
  const tables = await Promise.all(TABLE_KEYS.map((tableKey) => device.listRows(tableKey)));
  return tables.flat().map((row) => ({ ...row, updatedAt: null }));
}

/** What `first` wrote offline is exactly what the server sends to `second`. */
async function expectServerToAgree({
  first,
  second,
  syncBoth,
}: Awaited<ReturnType<typeof startShop>>) {
  const expectedRows = await readRows(first);
  await syncBoth();
  expect(first.status).toMatchObject({ rejectedChangeCount: 0, conflictCount: 0 });
  expect(await readRows(second)).toEqual(expectedRows);
}

describe('the server stores the same rows as the device', () => {
  it.each([false, true])('for a refund with removeItem %s', async (removeItem) => {
    const shop = await startShop();
    await refundSale(
      shop.first,
      await shop.first.mutate(sellItems, [shop.watchId, shop.clockId]),
      removeItem,
    );
    await expectServerToAgree(shop);
  });

  it('for a refunded conflict', async () => {
    const shop = await startWithConflict();
    await refundSale(shop.first, shop.saleId);
    await expectServerToAgree(shop);
  });

  it('for a reassigned conflict', async () => {
    const shop = await startWithConflict();
    await shop.first.mutate(assignSaleLineItem, { lineId: shop.lineId, itemId: shop.clockId });
    await expectServerToAgree(shop);
  });

  it('for a kept conflict', async () => {
    const shop = await startWithConflict();
    await shop.first.mutate(keepSaleLine, shop.lineId);
    await expectServerToAgree(shop);
  });

  it('for a linked custom line', async () => {
    const shop = await startShop();
    await shop.first.mutate(addCustomSaleLine, {
      title: 'Clock',
      priceCents: 645,
      categoryId: null,
    });
    const lineId = await getFirstLineId(shop.first, await shop.first.mutate(payForCart, undefined));
    await shop.first.mutate(assignSaleLineItem, { lineId, itemId: shop.clockId });
    await expectServerToAgree(shop);
  });

  it('for a voided duplicate refund', async () => {
    const shop = await startShop();
    const saleId = await shop.first.mutate(sellItems, [shop.watchId]);
    await shop.syncBoth();
    await refundSale(shop.first, saleId);
    await refundSale(shop.second, saleId);
    await shop.syncBoth();
    const { lineId } = (await listOpenConflicts(shop.first.db)).conflicts[0]!;
    await shop.first.mutate(resolveDuplicateRefund, { lineId, resolution: 'void' });
    await expectServerToAgree(shop);
  });

  it('for a day with a movement and a closing', async () => {
    const shop = await startShop();
    await shop.first.mutate(openRegister, 10000);
    await shop.first.mutate(sellItems, [shop.watchId]);
    await shop.first.mutate(recordCashMovement, {
      kind: 'out',
      amountCents: 500,
      reason: 'Stamps',
    });
    await shop.first.mutate(createRegisterClosing, { countedCashCents: 15500, note: '' });
    await expectServerToAgree(shop);
  });
});

it('shows an offline sale that syncs after the closing as late', async () => {
  const { first, second, syncBoth, watchId } = await startShop();
  await first.mutate(openRegister, 10000);
  await syncBoth();
  const saleId = await second.mutate(sellItems, [watchId]);
  const closingId = await first.mutate(createRegisterClosing, {
    countedCashCents: 16000,
    note: '',
  });
  await syncBoth();
  expect((await getClosingDetail(first.db, closingId))?.late.entries).toMatchObject([
    { id: saleId },
  ]);
});
