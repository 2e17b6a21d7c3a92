import { QueryObserver } from '@tanstack/react-query';

import { getDatabaseKeyName, getDatabaseName } from '@/session/memberDatabase';
import { readPaymentLists } from '@/session/paymentLists';

import { buildProblem } from '../../dev/memory-server/MemoryServer';
import { buildItem, MEMBER_ID } from '../helpers/builders';
import { onTestFinished } from '../helpers/cleanup';
import { waitUntil } from '../helpers/waitUntil';
import { addItem, CREDENTIALS, sellItem, startShop } from './fixtures';

const item = buildItem();

it('starts offline from the cached session', async () => {
  const { device } = await startShop({ items: [item] });
  device.adapters.network.setOnline(false);
  await device.restart();
  expect(device.auth.getState().status).toBe('inShop');
  expect(await device.listRows('items')).toEqual([item]);
});

it('deletes exported files when the session closes', async () => {
  const { device } = await startShop();
  const uri = await device.adapters.files.writeTemporaryText(['name,iban']);
  await device.session.close();
  await expect(device.adapters.files.readBytes(uri)).rejects.toMatchObject({ code: 'ENOENT' });
});

it('sends the language with each request', async () => {
  const { server } = await startShop();
  expect(server.requests.map(({ headers }) => headers['accept-language'])).toEqual([
    'en',
    'en',
    'en',
  ]);
});

it('shares one refresh between concurrent requests', async () => {
  const { server, device } = await startShop();
  server.expireAccessTokens();
  await Promise.all([1, 2, 3].map(() => device.session.api.request({ url: '/sync/pull' })));
  expect(server.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
});

it.each([
  [
    'the refresh is refused',
    '/auth/refresh',
    buildProblem(401, 'invalid_refresh_token'),
    'signedOut',
  ],
  ['the retry gets a 401', '/sync/pull', buildProblem(401, 'unauthorized'), 'signedOut'],
  ['the refresh gets a 503', '/auth/refresh', buildProblem(503, 'service_unavailable'), 'inShop'],
])('when %s (%s), sets the expected status', async (_name, failingPath, reply, expectedStatus) => {
  const { server, device } = await startShop();
  server.expireAccessTokens();
  server.intercept = ({ path }) => (path === failingPath ? reply : undefined);
  await device.session.syncNow();
  expect(device.auth.getState().status).toBe(expectedStatus);
});

it('stays signed in when the response to a refresh is lost', async () => {
  const { server, device } = await startShop();
  server.expireAccessTokens();
  device.adapters.network.dropNextResponse(/refresh/);
  await device.session.syncNow();
  expect(device.auth.getState().status).toBe('inShop');
});

it('stays signed out when a refresh completes after the sign-out', async () => {
  const { server, device } = await startShop();
  server.expireAccessTokens();
  server.beforeReply = ({ path }) =>
    path === '/auth/refresh' ? device.auth.getState().signOut() : undefined;
  await device.session.syncNow();
  expect(device.auth.getState().status).toBe('signedOut');
});

it('keeps the queue across a sign-out', async () => {
  const { server, device } = await startShop({ items: [item] });
  await device.mutate(sellItem, item.id);
  await device.auth.getState().signOut();
  await device.logIn(CREDENTIALS);
  await device.sync();
  expect(server.shop.getRows('sales')).toHaveLength(1);
});

it('starts again from the server and reports it when the database key is gone', async () => {
  const { device } = await startShop({ items: [item] });
  await device.adapters.secureStorage.removeItem(getDatabaseKeyName(MEMBER_ID));
  await device.restart();
  await device.sync();
  expect(device.status.wasDatabaseReset).toBe(true);
  expect(await device.listRows('items')).toEqual([item]);
});

it('erases a deleted shop', async () => {
  const { server, device } = await startShop();
  server.intercept = () => buildProblem(403, 'shop_deleted');
  await device.sync();
  expect(device.adapters.databases.hasDatabase(getDatabaseName(MEMBER_ID))).toBe(false);
  expect(device.auth.getState()).toMatchObject({
    status: 'signedOut',
    signOutReason: 'shop_deleted',
  });
});

it.each([
  ['account_deleted', 1],
  ['shop_deleted', 0],
] as const)('after %s with an unsynced sale, keeps %i payment lists', async (reason, listCount) => {
  const { device } = await startShop({ items: [item] });
  await device.mutate(sellItem, item.id);
  await device.session.eraseShop(reason);
  expect(await readPaymentLists(device.adapters.keyValueStorage)).toHaveLength(listCount);
});

describe('a removed member', () => {
  async function removeMemberWithUnsyncedSale() {
    const { server, device } = await startShop({ items: [item] });
    await device.mutate(addItem, 'Scarf');
    await device.mutate(sellItem, item.id);
    await device.restart();
    server.intercept = ({ path }) =>
      path === '/sync/push' ? undefined : buildProblem(403, 'member_removed');
    return { server, device };
  }

  it('pushes the remaining sales, then erases the shop', async () => {
    const { server, device } = await removeMemberWithUnsyncedSale();
    await device.sync();
    expect(server.pushedChanges.map(({ entity }) => entity)).toEqual(['sale']);
    expect(device.adapters.databases.hasDatabase(getDatabaseName(MEMBER_ID))).toBe(false);
  });

  it('retries a sale that the plan had rejected', async () => {
    const { server, device } = await startShop({ items: [item] });
    server.shop.decideOutcome = () => ({ outcome: 'rejected', code: 'plan_limit' });
    await device.mutate(sellItem, item.id);
    await device.sync();
    server.shop.decideOutcome = () => ({ outcome: 'accepted' });
    server.intercept = ({ path }) =>
      path === '/sync/push' ? undefined : buildProblem(403, 'member_removed');
    device.session.start();
    await waitUntil(() => device.auth.getState().status === 'signedOut');
    expect(server.shop.getRows('sales')).toHaveLength(1);
  });

  it('keeps the shop until the sales are acknowledged', async () => {
    const { device } = await removeMemberWithUnsyncedSale();
    device.adapters.network.dropNextResponse(/push/);
    await device.session.syncNow();
    expect(await device.listRows('sales')).toHaveLength(1);
  });
});

it('refetches a query whose first fetch started before the commit', async () => {
  const { device } = await startShop();
  let firstWrite: Promise<string> | undefined;
  const observer = new QueryObserver(device.session.queryClient, {
    queryKey: ['itemCount'],
    meta: { tableNames: ['items'] },
    gcTime: Infinity,
    queryFn: async () => {
      const { length } = await device.listRows('items');
      await (firstWrite ??= device.mutate(addItem, 'Scarf'));
      return length;
    },
  });
  onTestFinished(observer.subscribe(() => undefined));
  await waitUntil(() => observer.getCurrentResult().isSuccess);
  expect(observer.getCurrentResult().data).toBe(1);
});
