import type { ChangeCode } from '@/api/types';
import { discardChange, dismissConflicts } from '@/db/mutations/changes';
import { createConsignor } from '@/db/mutations/consignors';
import { listChanges } from '@/db/queries/changes';
import type { SyncedRows } from '@/db/syncedTables';

import type { MemoryServer } from '../../dev/memory-server/MemoryServer';
import { buildItem, buildMember, buildShop, SHOP_ID } from '../helpers/builders';
import type { TestDevice } from '../helpers/TestDevice';
import { waitUntil } from '../helpers/waitUntil';
import { addItem, editItem, sellItem, startShop } from './fixtures';

const item = buildItem();

function rejectAll(server: MemoryServer, code: ChangeCode) {
  server.shop.decideOutcome = () => ({ outcome: 'rejected', code });
}

function acceptAll(server: MemoryServer) {
  server.shop.decideOutcome = () => ({ outcome: 'accepted' });
}

async function discardOldestRejection(device: TestDevice) {
  const { rows } = await listChanges(device.db, 'rejected');
  await device.mutate(discardChange, rows.at(-1)!.id);
}

it('pushes the changes behind a rejected one', async () => {
  const { server, device } = await startShop({ items: [item] });
  server.shop.decideOutcome = ({ entity }) =>
    entity === 'item' ? { outcome: 'rejected', code: 'invalid_change' } : { outcome: 'accepted' };
  await device.mutate(addItem, 'Scarf');
  await device.mutate(sellItem, item.id);
  await device.sync();
  expect(server.shop.getRows('sales')).toHaveLength(1);
  expect(device.status).toMatchObject({ pendingChangeCount: 0, rejectedChangeCount: 1 });
});

it('keeps the local effect of a change that the plan rejects', async () => {
  const { server, device } = await startShop({ items: [item] });
  rejectAll(server, 'plan_expired');
  await device.mutate(sellItem, item.id);
  await device.sync();
  expect(await device.listRows('items')).toMatchObject([{ status: 'sold' }]);
});

it('retries rejected changes in order when an upgrade is pulled', async () => {
  const { server, device } = await startShop({ shops: [buildShop({ plan: 'expired' })] });
  rejectAll(server, 'plan_expired');
  await device.mutate(sellItem, await device.mutate(addItem, 'Scarf'));
  await device.sync();
  device.session.start();
  acceptAll(server);
  server.shop.putRows({ shops: [buildShop({ plan: 'single' })] });
  await waitUntil(() => server.shop.getRows('sales').length === 1);
  expect(server.pushedChanges.map(({ entity }) => entity)).toEqual([
    'item',
    'sale',
    'item',
    'sale',
  ]);
});

it.each([
  ['plan_expired', { shops: [buildShop({ planChangedAt: '2027-01-02T00:00:00.000Z' })] }],
  ['role_forbidden', { members: [buildMember()] }],
] as [ChangeCode, SyncedRows][])(
  'retries after %s when the access ended and returned between two pulls',
  async (code, rows) => {
    const { server, device } = await startShop({ items: [item] });
    rejectAll(server, code);
    await device.mutate(sellItem, item.id);
    await device.sync();
    device.session.start();
    acceptAll(server);
    server.shop.putRows(rows);
    await waitUntil(
      () => device.status.rejectedChangeCount + device.status.pendingChangeCount === 0,
    );
    expect(server.shop.getRows('sales')).toHaveLength(1);
  },
);

it('learns of an upgrade while an edit of the shop is rejected', async () => {
  const { server, device } = await startShop({ shops: [buildShop({ plan: 'expired' })] });
  rejectAll(server, 'invalid_change');
  await device.session.mutate((context) => context.updateRow('shop', SHOP_ID, { name: 'Encore' }));
  server.shop.putRows({ shops: [buildShop({ plan: 'single' })] });
  await device.sync();
  expect(await device.listRows('shops')).toMatchObject([{ name: 'Encore', plan: 'single' }]);
});

it('retries an unknown reference after a later pull', async () => {
  const { server, device } = await startShop();
  rejectAll(server, 'unknown_reference');
  device.session.start();
  await device.sync();
  await device.mutate(addItem, 'Scarf');
  await waitUntil(() => device.status.rejectedChangeCount === 1);
  acceptAll(server);
  server.shop.putRows({ items: [item] });
  await waitUntil(() => server.shop.getRows('items').length === 2);
  expect(server.shop.getRows('items')[1]).toMatchObject({ title: 'Scarf' });
});

it('does not resend an invalid change', async () => {
  const { server, device } = await startShop();
  rejectAll(server, 'invalid_change');
  await device.mutate(addItem, 'Scarf');
  await device.sync();
  await device.sync();
  expect(server.pushedChanges).toHaveLength(1);
});

it("ends with the server's copy when an edit is discarded", async () => {
  const { server, device } = await startShop({ items: [item] });
  rejectAll(server, 'role_forbidden');
  await device.mutate(editItem, { id: item.id, title: 'Renamed' });
  await device.sync();
  await discardOldestRejection(device);
  await device.sync();
  expect(await device.listRows('items')).toEqual([item]);
  expect(device.status).toMatchObject({ pendingChangeCount: 0, rejectedChangeCount: 0 });
});

it('removes the row and its edits when a create is discarded', async () => {
  const { server, device } = await startShop();
  rejectAll(server, 'plan_expired');
  await device.mutate(editItem, { id: await device.mutate(addItem, 'Scarf'), priceCents: 900 });
  await device.sync();
  await discardOldestRejection(device);
  await device.sync();
  expect(await device.listRows('items')).toEqual([]);
  expect(device.status.rejectedChangeCount).toBe(0);
});

it('refuses to discard a sale', async () => {
  const { server, device } = await startShop({ items: [item] });
  rejectAll(server, 'plan_expired');
  await device.mutate(sellItem, item.id);
  await device.sync();
  await expect(discardOldestRejection(device)).rejects.toThrow('cannot be discarded');
});

it('refuses to discard a new consignor, to whom payments may refer', async () => {
  const { server, device } = await startShop();
  rejectAll(server, 'plan_limit');
  await device.mutate(createConsignor, { name: 'Greta' });
  await device.sync();
  await expect(discardOldestRejection(device)).rejects.toThrow('cannot be discarded');
});

describe('an edit that ends in a conflict', () => {
  async function causeConflict() {
    const { server, device } = await startShop({ items: [item] });
    server.shop.decideOutcome = () => ({ outcome: 'conflict', code: 'row_deleted' });
    await device.mutate(editItem, { id: item.id, title: 'Renamed' });
    await device.sync();
    return { device, conflicts: (await listChanges(device.db, 'conflict')).rows };
  }

  it("is replaced by the server's copy", async () => {
    const { device } = await causeConflict();
    expect(await device.listRows('items')).toEqual([item]);
  });

  it('is recorded with its code', async () => {
    const { conflicts } = await causeConflict();
    expect(conflicts).toMatchObject([{ entityId: item.id, code: 'row_deleted' }]);
  });

  it('can be dismissed', async () => {
    const { device, conflicts } = await causeConflict();
    await device.mutate(dismissConflicts, [conflicts[0]!.id]);
    expect((await listChanges(device.db, 'conflict')).rows).toEqual([]);
  });
});
