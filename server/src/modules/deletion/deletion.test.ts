import { readdir } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import {
  requestResetCode,
  sendLogin,
  SHOP_INPUT,
  signUpOwner,
  signUpStaff,
} from '../../../tests/helpers/accounts.js';
import { readAllTables } from '../../../tests/helpers/databases.js';
import { getOutcome } from '../../../tests/helpers/problems.js';
import { seedShop } from '../../../tests/helpers/shopData.js';
import { setUpTestServer } from '../../../tests/helpers/testServer.js';
import { shops } from '../../db/schema/index.js';
import { DAY_MS } from '../../time.js';
import { purgeDueShops, purgeExpiredRows } from './purge.js';

describe('a shop that is alone in the database', () => {
  const server = setUpTestServer();

  it('leaves nothing but a hashed tombstone', async () => {
    const owner = await signUpOwner(server);
    const [staff, formerStaff] = [
      await signUpStaff(server, owner),
      await signUpStaff(server, owner),
    ];
    await owner.client.delete(`/members/${formerStaff.memberId}`).expect(204);
    await owner.client.post('/invites').expect(201);
    await requestResetCode(server, staff.email);
    await seedShop(owner);
    await owner.client.post('/shop/deletion').expect(200);
    const tablesBefore = Object.entries(await readAllTables(server.db));
    const emptyTableNames = tablesBefore.filter(([, rows]) => !rows.length).map(([name]) => name);
    expect(emptyTableNames.sort()).toEqual(['backup_runs', 'deleted_shops']);

    server.clock.advance(30 * DAY_MS);
    await purgeDueShops(server.context);

    // Rate limit counters belong to no shop; they are keyed by a hash and expire.
    const { rate_limits, ...tables } = await readAllTables(server.db);
    const nonEmptyTables = Object.entries(tables).filter(([, rows]) => rows.length > 0);
    expect(nonEmptyTables).toEqual([
      ['deleted_shops', [expect.not.stringContaining(owner.shopId)]],
    ]);
    expect(await readdir(server.photoDirectory)).toEqual([]);
    await purgeExpiredRows(server.context);
    expect((await readAllTables(server.db)).rate_limits).toEqual([]);
  });

  it('cascades to every table that does not hold server-wide data', async () => {
    const { rows } = await server.db.$client.query(`
      select relname from pg_class
      where relkind = 'r' and relnamespace = 'public'::regnamespace and not exists (
        select from pg_constraint
        where conrelid = pg_class.oid and confdeltype = 'c'
          and confrelid in ('shops'::regclass, 'users'::regclass))
      order by relname`);
    expect(rows.map(({ relname }) => relname)).toEqual([
      'backup_runs',
      'deleted_shops',
      'rate_limits',
      'shops',
      'users',
    ]);
  });
});

const server = setUpTestServer();

async function purgeAfterDays(dayCount: number) {
  server.clock.advance(dayCount * DAY_MS);
  await purgeDueShops(server.context);
}

async function signUpOwnerWithDeletion() {
  const owner = await signUpOwner(server);
  await owner.client.post('/shop/deletion').expect(200);
  return owner;
}

const getMailTo = (email: string) => server.sentMail.filter(({ to }) => to === email);

describe('shop deletion', () => {
  it("confirms the date by email, in the request's language", async () => {
    server.clock.advance(Date.parse('2031-03-01T23:30:00Z') - Date.now());
    const owner = await signUpOwner(server);
    await owner.client.post('/shop/deletion').set('Accept-Language', 'de').expect(200);
    expect(getMailTo(owner.email)).toMatchObject([
      { text: expect.stringContaining('Vintage Corner wird am 1. April 2031 gelöscht') },
    ]);
  });

  it('keeps the first date when it is requested again', async () => {
    const owner = await signUpOwner(server);
    const first = await owner.client.post('/shop/deletion');
    server.clock.advance(60_000);
    expect((await owner.client.post('/shop/deletion')).body).toEqual(first.body);
  });

  it('is scheduled although the email fails', async () => {
    const owner = await signUpOwner(server);
    vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP timeout'));
    expect(await getOutcome(owner.client.post('/shop/deletion'))).toBe('200');
  });

  it('keeps the shop for 30 days', async () => {
    const owner = await signUpOwnerWithDeletion();
    await purgeAfterDays(29);
    expect(await getOutcome(owner.sendRefresh())).toBe('200');
  });

  it('keeps the shop after a cancellation', async () => {
    const owner = await signUpOwnerWithDeletion();
    await owner.client.delete('/shop/deletion').expect(200);
    await purgeAfterDays(31);
    expect(await getOutcome(owner.sendRefresh())).toBe('200');
  });

  it('tells the owner by email when it is done', async () => {
    const owner = await signUpOwnerWithDeletion();
    await purgeAfterDays(30);
    expect(getMailTo(owner.email).at(-1)?.subject).toBe('Your shop has been deleted from Relot');
  });

  it('tells a device to erase its copy, through either token', async () => {
    const owner = await signUpOwnerWithDeletion();
    server.clock.advance(30 * DAY_MS);
    await owner.refreshTokens();
    await purgeDueShops(server.context);
    expect(await getOutcome(owner.client.get('/sync/pull'))).toBe('403 shop_deleted');
    expect(await getOutcome(owner.sendRefresh())).toBe('403 shop_deleted');
  });

  it('does not tell a device to erase a shop that is merely missing', async () => {
    const owner = await signUpOwner(server);
    await server.db.delete(shops).where(eq(shops.id, owner.shopId));
    expect(await getOutcome(owner.sendRefresh())).toBe('401 invalid_refresh_token');
  });

  it("leaves another shop's rows and photos", async () => {
    const otherOwner = await signUpOwner(server);
    const { photoId } = await seedShop(otherOwner);
    const { rows } = (await otherOwner.client.get('/sync/pull')).body;
    await signUpOwnerWithDeletion();
    await purgeAfterDays(30);
    await otherOwner.refreshTokens();
    expect((await otherOwner.client.get('/sync/pull')).body.rows).toEqual(rows);
    expect(await getOutcome(otherOwner.client.get(`/photos/${photoId}`))).toBe('200');
  });

  it('keeps the account of a former member who now has another shop', async () => {
    const owner = await signUpOwnerWithDeletion();
    const staff = await signUpStaff(server, owner);
    await owner.client.delete(`/members/${staff.memberId}`).expect(204);
    const { accessToken } = (await sendLogin(server, staff.email)).body;
    await server.createClient(accessToken).post('/shops').send(SHOP_INPUT).expect(201);
    await purgeAfterDays(30);
    expect(await getOutcome(sendLogin(server, staff.email))).toBe('200');
  });
});

describe('account deletion', () => {
  async function deleteStaffAccount() {
    const owner = await signUpOwner(server);
    const staff = await signUpStaff(server, owner);
    await staff.client.delete('/account').expect(204);
    return { owner, staff };
  }

  it('removes the email from the database', async () => {
    const { staff } = await deleteStaffAccount();
    expect(JSON.stringify(await readAllTables(server.db))).not.toContain(staff.email);
  });

  it("tells the user's devices to erase their copy", async () => {
    const { staff } = await deleteStaffAccount();
    expect(await getOutcome(staff.sendRefresh())).toBe('403 member_removed');
  });

  it("keeps the seller's name for the shop's sales", async () => {
    const { owner } = await deleteStaffAccount();
    expect((await owner.client.get('/sync/pull')).body.rows.members).toContainEqual(
      expect.objectContaining({ displayName: 'Jonas', active: false }),
    );
  });
});
