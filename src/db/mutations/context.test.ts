import { buildCategory, buildMember, buildShop } from '../../../tests/helpers/builders';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { categories } from '../schema';
import { assertWithinLimit, type MutationContext } from './context';

const category = buildCategory();
const readContext = (context: MutationContext) => Promise.resolve(context);
const takeSaleNumber = (context: MutationContext) => context.incrementCounter('sale');
const createCategory = (context: MutationContext, name: string) =>
  context.createRow('category', { ...category, name });

it('rolls the row back when its change cannot be queued', async () => {
  const { db, mutate, adapters } = await createTestDatabase();
  adapters.databases.failNextWrite(/pending_changes/);
  await expect(mutate(createCategory, 'Coats')).rejects.toThrow();
  expect(await db.select().from(categories)).toEqual([]);
});

it('leaves no gap in a counter after a failed mutation', async () => {
  const { mutate, adapters } = await createTestDatabase();
  await mutate(takeSaleNumber, undefined);
  adapters.databases.failNextWrite(/device_settings/);
  await expect(mutate(takeSaleNumber, undefined)).rejects.toThrow();
  expect(await mutate(takeSaleNumber, undefined)).toBe(2);
});

it('queues only the edited fields', async () => {
  const { mutate, listQueuedChanges } = await createTestDatabase({ categories: [category] });
  await mutate(
    (context) => context.updateRow('category', category.id, { name: 'Coats' }),
    undefined,
  );
  expect((await listQueuedChanges()).map(({ payload }) => payload)).toEqual([{ name: 'Coats' }]);
});

it('keeps a deleted row as a tombstone', async () => {
  const { db, mutate } = await createTestDatabase({ categories: [category] });
  await mutate((context) => context.deleteRow('category', category.id), undefined);
  expect(await db.select().from(categories)).toEqual([
    { ...category, deletedAt: '2027-03-15T10:00:00.000Z' },
  ]);
});

it('refuses to update an unknown row', async () => {
  const { mutate } = await createTestDatabase();
  const update = mutate(
    (context) => context.updateRow('category', 'unknown', { name: 'Coats' }),
    undefined,
  );
  await expect(update).rejects.toMatchObject({ name: 'RowNotFoundError' });
});

it('never lets the time run backwards', async () => {
  const { mutate, adapters } = await createTestDatabase();
  await mutate(readContext, undefined);
  adapters.clock.setTime('2027-03-14T10:00:00Z');
  expect((await mutate(readContext, undefined)).now).toBe('2027-03-15T10:00:00.001Z');
});

it("takes the business date from the shop's time zone", async () => {
  const { mutate, adapters } = await createTestDatabase();
  adapters.clock.setTime('2027-03-31T22:30:00Z');
  expect((await mutate(readContext, undefined)).businessDate).toBe('2027-04-01');
});

it('denies an owner action to staff', async () => {
  const { mutate } = await createTestDatabase({ members: [buildMember({ role: 'staff' })] });
  const context = await mutate(readContext, undefined);
  expect(() => context.assertAllowed('refundSale')).toThrow('role_forbidden');
});

it('denies a sale after the trial has ended', async () => {
  const shop = buildShop({ plan: 'trial', trialEndsAt: '2027-03-15T09:00:00.000Z' });
  const { mutate } = await createTestDatabase({ shops: [shop] });
  const context = await mutate(readContext, undefined);
  expect(() => context.assertAllowed('createSale')).toThrow('plan_expired');
});

it('refuses a change that no push could carry', async () => {
  const { mutate } = await createTestDatabase();
  await expect(mutate(createCategory, 'x'.repeat(6_000_000))).rejects.toMatchObject({
    limitName: 'maxPushBytes',
  });
});

it('names the limit that a value exceeds', () => {
  expect(() => assertWithinLimit('maxSaleLineCount', 501)).toThrow(
    '501 exceeds maxSaleLineCount (500)',
  );
});

it('gives the changes of later mutations higher ids, so that they share index pages', async () => {
  const { mutate, listQueuedChanges } = await createTestDatabase({ categories: [category] });
  for (const name of 'ABCDEFGH') {
    await mutate((context) => context.updateRow('category', category.id, { name }), undefined);
  }
  const ids = (await listQueuedChanges()).map(({ id }) => id);
  expect(ids).toEqual([...ids].sort());
});
