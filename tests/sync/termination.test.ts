import type { Database } from '@/platform/database';

import { buildItem, buildShopRows } from '../helpers/builders';
import type { TestDevice } from '../helpers/TestDevice';
import { sellItem, startShop } from './fixtures';

/** Restarts `device` so that its database closes, without a commit, before the given statement. */
async function terminateAtStatement(device: TestDevice, statementIndex: number) {
  const { databases } = device.adapters;
  const openDatabase = databases.open.bind(databases);
  let remainingCount = Infinity;
  const countStatement = () => {
    if (remainingCount-- === 0) databases.closeConnections();
  };
  jest.spyOn(databases, 'open').mockImplementationOnce(async (name, key): Promise<Database> => {
    const connection = await openDatabase(name, key);
    return {
      ...connection,
      query: (sql, params) => (countStatement(), connection.query(sql, params)),
      executeScript: (sql) => (countStatement(), connection.executeScript(sql)),
    };
  });
  await device.restart();
  remainingCount = statementIndex;
  return { wasTerminated: () => remainingCount < 0 };
}

it.each([
  ['a sync', false],
  ['the recovery from a restore', true],
])(
  'has a sale exactly once when terminated at any statement of it or of %s',
  async (_name, isRestored) => {
    const item = buildItem();
    let statementIndex = 0;
    for (let wasTerminated = true; wasTerminated; statementIndex++) {
      const { server, device } = await startShop({ items: [item] });
      const termination = await terminateAtStatement(device, statementIndex);
      const saleId = await device.mutate(sellItem, item.id).catch(() => null);
      await device.session.syncNow();
      if (isRestored) {
        server.shop.restoreBackup(buildShopRows({ items: [item] }));
        await device.session.syncNow();
      }
      wasTerminated = termination.wasTerminated();

      await device.restart();
      await device.sync();
      const expectedSales = saleId === null ? [] : [{ id: saleId, number: 'A-000001' }];
      expect(server.shop.getRows('sales')).toMatchObject(expectedSales);
      expect(await device.listRows('sales')).toMatchObject(expectedSales);
      expect(await device.listRows('items')).toMatchObject([
        { status: saleId ? 'sold' : 'in_stock' },
      ]);
    }
    expect(statementIndex).toBeGreaterThan(20);
  },
);
