import type { PullPage } from '@/api/types';

import { startServer, type TestServer } from '../../tests/helpers/startServer';
import { prepareAccounts, signInOwner } from './accounts';
import { DemoClient } from './client';
import { generateDemoHistory, seedDemoShop } from './seedDemoShop';
import type { ShopRows } from './generator/generateShopHistory';

const OPTIONS = { seed: 1, size: { unsoldItemCount: 60, saleLineCount: 300, consignorCount: 12 } };

async function pullAllPages(client: DemoClient, since?: string): Promise<PullPage[]> {
  const page = await client.pullPage(since);
  return page.hasMore ? [page, ...(await pullAllPages(client, page.cursor))] : [page];
}

describe('seedDemoShop, resumed after an interruption', () => {
  let server: TestServer;
  let client: DemoClient;
  let pages: PullPage[];
  let expectedRows: ShopRows;

  beforeAll(async () => {
    server = await startServer();
    const upload = jest
      .spyOn(DemoClient.prototype, 'uploadPhoto')
      .mockRejectedValue(new Error('interrupted'));
    await expect(seedDemoShop(server.apiUrl, OPTIONS)).rejects.toThrow('interrupted');
    upload.mockRestore();
    await seedDemoShop(server.apiUrl, OPTIONS);
    const owner = await signInOwner(server.apiUrl);
    client = owner.client;
    const accounts = await prepareAccounts(server.apiUrl, client, owner.member.id);
    expectedRows = generateDemoHistory(accounts, OPTIONS).rows;
    pages = await pullAllPages(client);
  });

  afterAll(() => server.stop());

  it.each<keyof ShopRows>([
    'items',
    'contracts',
    'sales',
    'saleLines',
    'refunds',
    'refundLines',
    'consignorAdjustments',
    'payouts',
    'registerClosings',
  ])('leaves the generated %s on the server', (tableKey) => {
    const indexById = (rows: { id: string }[]) =>
      Object.fromEntries(rows.map((row) => [row.id, { ...row, updatedAt: null, updatedBy: null }]));
    const pulledRows = pages.flatMap((page): { id: string }[] => page.rows[tableKey]);
    expect(indexById(pulledRows)).toEqual(indexById(expectedRows[tableKey]));
  });

  it('uploads every photo that an item lists', () => {
    const photoIds = pages.flatMap((page) => page.rows.photos).map((photo) => photo.id);
    expect(new Set(photoIds)).toEqual(new Set(expectedRows.items.flatMap((item) => item.photoIds)));
  });

  it('changes nothing when called again', async () => {
    await seedDemoShop(server.apiUrl, OPTIONS);

    const page = await client.pullPage(pages.at(-1)?.cursor);
    expect(Object.values(page.rows).flat()).toEqual([]);
  });
});
