import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { signUpOwner, signUpStaff, type TestMember } from '../../../../tests/helpers/accounts.js';
import {
  buildConsignor,
  buildDelete,
  buildItem,
  buildLine,
  buildRefund,
  buildSale,
  buildUpdate,
} from '../../../../tests/helpers/changes.js';
import { CONTACT_DETAILS, populateShop } from '../../../../tests/helpers/populatedShop.js';
import {
  formatResult,
  pullCursor,
  pullPage,
  pullRows,
  pushAccepted,
  pushChange,
  pushChanges,
  sendPush,
} from '../../../../tests/helpers/sync.js';
import { setUpTestServer } from '../../../../tests/helpers/testServer.js';
import { PULLED_TABLES } from '../pulledTables.js';

const server = setUpTestServer();
let owner: TestMember;

beforeEach(async () => {
  owner = await signUpOwner(server);
});

it('returns exactly the documented fields of every row', async () => {
  await populateShop(owner);
  const { rows } = await pullPage(owner);
  expect(Object.keys(rows).filter((key) => rows[key]?.length === 0)).toEqual(['photos']);
  for (const [key, { rowSchema }] of Object.entries(PULLED_TABLES)) {
    expect(rowSchema.array().parse(rows[key])).toEqual(rows[key]);
  }
});

it('returns instants in UTC with milliseconds', async () => {
  await pushAccepted(owner, buildItem(owner, { createdAt: '2026-03-31T23:30:00.25+02:00' }));
  expect(await pullRows(owner, 'items')).toMatchObject([{ createdAt: '2026-03-31T21:30:00.250Z' }]);
});

it('returns only what changed after the cursor', async () => {
  await pushAccepted(owner, buildItem(owner));
  const cursor = await pullCursor(owner);
  const id = await pushAccepted(owner, buildItem(owner));
  expect(Object.values((await pullPage(owner, cursor)).rows).flat()).toMatchObject([{ id }]);
});

it('returns a deleted row as a tombstone', async () => {
  const itemId = await pushAccepted(owner, buildItem(owner));
  const cursor = await pullCursor(owner);
  await pushAccepted(owner, buildDelete('item', itemId));
  expect(await pullRows(owner, 'items', cursor)).toMatchObject([
    { title: 'Wool coat', deletedAt: expect.any(String) },
  ]);
});

it('keeps a sale, its lines and its items on one page', async () => {
  const itemId = await pushAccepted(owner, buildItem(owner));
  const cursor = await pullCursor(owner);
  await pushChanges(owner, [
    buildSale(owner, [buildLine(itemId), buildLine(null)]),
    buildConsignor(),
  ]);
  expect(await pullPage(owner, cursor, 1)).toMatchObject({
    hasMore: true,
    rows: { sales: [{}], saleLines: [{}, {}], items: [{ status: 'sold' }], consignors: [] },
  });
});

it('returns the rows that follow an edit of the shop in the same push', async () => {
  const cursor = await pullCursor(owner);
  await pushChanges(owner, [buildUpdate('shop', owner.shopId, { name: 'New' }), buildItem(owner)]);
  expect((await pullPage(owner, cursor)).rows).toMatchObject({
    shops: [{ name: 'New' }],
    items: [{}],
  });
});

it('reports progress that ends at 1', async () => {
  await pushChanges(
    owner,
    Array.from({ length: 6 }, () => buildItem(owner)),
  );
  const firstPage = await pullPage(owner, undefined, 6);
  expect(firstPage).toMatchObject({ hasMore: true, progressRatio: 0.5 });
  expect(await pullPage(owner, firstPage.cursor, 6)).toMatchObject({
    hasMore: false,
    progressRatio: 1,
  });
});

it('skips no row while 8 writers push concurrently', async () => {
  let isWriting = true;
  const writers = Array.from({ length: 8 }, async () => {
    for (let index = 0; index < 15; index += 1) {
      await pushChanges(owner, [buildItem(owner), buildItem(owner)]);
    }
  });
  const writing = Promise.all(writers).finally(() => (isWriting = false));

  const pulledIds: string[] = [];
  let cursor: string | undefined;
  for (let isDone = false; !isDone;) {
    const wasWriting = isWriting;
    const page = await pullPage(owner, cursor, 7);
    pulledIds.push(...(page.rows.items ?? []).map(({ id }) => id));
    cursor = page.cursor;
    isDone = !wasWriting && !page.hasMore;
  }
  await writing;
  expect([pulledIds.length, new Set(pulledIds).size]).toEqual([240, 240]);
});

it('answers a malformed cursor with 422', async () => {
  const { body } = await owner.client.get('/sync/pull?since=yesterday').expect(422);
  expect(body.errors).toMatchObject([{ field: 'since' }]);
});

it("records the device's last sync time", async () => {
  await pullPage(owner);
  const { body } = await owner.client.get('/devices').expect(200);
  expect(body.devices).toMatchObject([{ lastSyncedAt: expect.any(String) }]);
});

describe('for staff', () => {
  it('holds no contact details, IBAN or terms', async () => {
    await populateShop(owner);
    const staff = await signUpStaff(server, owner);
    const secrets = [
      ...Object.values(CONTACT_DETAILS),
      'DE02120300000000202051',
      'BYLADEM1001',
      'Private terms',
    ];
    const findSecrets = async (member: TestMember) => {
      const responseText = JSON.stringify(await pullPage(member));
      return secrets.filter((secret) => responseText.includes(secret));
    };
    expect(await findSecrets(owner)).toEqual(secrets);
    expect(await findSecrets(staff)).toEqual([]);
  });

  it('holds no payouts or adjustments, only the anonymous cash movement', async () => {
    await populateShop(owner);
    expect((await pullPage(await signUpStaff(server, owner))).rows).toMatchObject({
      payouts: [],
      consignorAdjustments: [],
      cashMovements: [{ kind: 'payout', amountCents: -6000, reason: '' }],
    });
  });

  it("holds consignors' names and contracts' commission", async () => {
    await populateShop(owner);
    expect((await pullPage(await signUpStaff(server, owner))).rows).toMatchObject({
      consignors: [{ name: 'Greta Lind' }, { name: 'Ida Berg' }],
      contracts: [{ commissionPct: 40, itemIds: [], items: null, parties: null }],
    });
  });
});

describe('after a restore', () => {
  async function getExpiredCursor() {
    const cursor = await pullCursor(owner);
    await server.db.execute(sql`update shops set sync_epoch = gen_random_uuid()`);
    return cursor;
  }

  it('answers a pull from the old epoch with 410', async () => {
    const since = await getExpiredCursor();
    const { body } = await owner.client.get('/sync/pull').query({ since }).expect(410);
    expect(body.code).toBe('cursor_expired');
  });

  it('answers a push from the old epoch with 410 and stores nothing', async () => {
    await sendPush(owner, [buildItem(owner)], await getExpiredCursor()).expect(410);
    expect(await pullRows(owner, 'items')).toEqual([]);
  });

  it('accepts a sale from a device that the backup does not know', async () => {
    owner.deviceId = randomUUID();
    expect(await pushChange(owner, buildSale(owner, [buildLine(null)]))).toBe('accepted');
  });

  it('lets a sale stand once its item arrives from another device', async () => {
    const item = buildItem(owner);
    const line = buildLine(item.entityId);
    await pushChanges(owner, [buildSale(owner, [line])]);
    await pushAccepted(owner, item);
    expect((await pullPage(owner)).rows).toMatchObject({
      saleLines: [{ conflictStatus: null }],
      items: [{ status: 'sold', soldByLineId: line.id }],
    });
  });

  it('defers a refund until its sale arrives', async () => {
    const line = buildLine(null);
    const sale = buildSale(owner, [line]);
    const refund = buildRefund(sale.entityId, [line]);
    expect((await pushChanges(owner, [refund, sale, refund])).map(formatResult)).toEqual([
      'rejected unknown_reference',
      'accepted',
      'accepted',
    ]);
  });
});
