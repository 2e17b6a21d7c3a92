import { sql } from 'drizzle-orm';

import { addCustomSaleLine } from '@/db/mutations/cart';
import { getDatabaseKeyName } from '@/session/memberDatabase';

import { assertEqualsServer } from '../helpers/assertEqualsServer';
import { payForCart } from '../helpers/sellItems';
import { startServer, type TestServer } from '../helpers/startServer';
import type { TestDevice } from '../helpers/TestDevice';
import { addDevice, createStockedShop, listSaleNumbers, sellItem } from './fixtures';

let server: TestServer;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

describe('a device with a full disk', () => {
  /** SQLite raises the limit to the file's size, so the next new page gives SQLITE_FULL. */
  const fillDisk = (device: TestDevice) => device.db.all(sql`pragma max_page_count = 1`);
  const freeDisk = (device: TestDevice) => device.db.all(sql`pragma max_page_count = 1000000`);

  function sellCustomLine(device: TestDevice) {
    return device.session.mutate(async (context) => {
      await addCustomSaleLine(context, { title: 'Belt', priceCents: 500, categoryId: null });
      return payForCart(context);
    });
  }

  it('refuses the sale that does not fit, and leaves no gap in the numbers', async () => {
    const { device } = await createStockedShop(server.apiUrl);
    await fillDisk(device);
    const confirmedIds: string[] = [];
    const sellUntilRefused = async () => {
      for (;;) confirmedIds.push(await sellCustomLine(device));
    };
    await expect(sellUntilRefused()).rejects.toMatchObject({
      cause: { message: expect.stringContaining('disk is full') },
    });

    await freeDisk(device);
    confirmedIds.push(await sellCustomLine(device));
    await device.sync();
    expect((await device.listRows('sales')).map(({ id }) => id)).toEqual(confirmedIds.sort());
    expect(Number((await listSaleNumbers(device)).at(-1)?.slice(2))).toBe(confirmedIds.length);
    await assertEqualsServer(device);
  });

  it('pulls the page that did not fit once space is free', async () => {
    const { device, credentials } = await createStockedShop(server.apiUrl);
    const seller = await addDevice(server.apiUrl, credentials);
    for (let index = 0; index < 40; index++) await sellCustomLine(seller);
    await seller.sync();

    await fillDisk(device);
    await device.session.syncNow();
    expect(device.status.hasSyncFailed).toBe(true);
    expect(await device.listRows('sales')).toEqual([]);

    await freeDisk(device);
    await device.sync();
    expect(await device.listRows('sales')).toHaveLength(40);
  });
});

it('starts again from the server under a new register code when the database key is gone', async () => {
  const { device, itemIds } = await createStockedShop(server.apiUrl);
  await sellItem(device, itemIds[0]);
  await device.sync();

  const memberId = device.auth.getState().member!.id;
  await device.adapters.secureStorage.removeItem(getDatabaseKeyName(memberId));
  await device.restart();
  await device.sync();
  await sellItem(device, itemIds[1]);
  await device.sync();

  expect(device.status.wasDatabaseReset).toBe(true);
  expect(await listSaleNumbers(device)).toEqual(['A-000001', 'B-000001']);
  await assertEqualsServer(device);
});
